import type { AudioGraph } from '../AudioBackend';
import type { FilterNode, GraphNode } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';
import { smoothParam } from '../graph/smoothing';

const SWEEPS = [
  { type: 'lowpass', direction: -1, openHz: 18_000, closedHz: 100 },
  { type: 'highpass', direction: 1, openHz: 20, closedHz: 8000 },
] as const;
const RESONANCE_DB = 2;
const CENTS_PER_OCTAVE = 1200;
// The cutoff changes once per quantum, so it needs a slower glide than a gain.
const CUTOFF_TIME_CONSTANT_SEC = 0.02;

interface Branch {
  direction: number;
  rangeCents: number;
  filter: FilterNode;
  gain: SmoothedGain;
}

/** A low-pass below position 0, a high-pass above it, and an exact bypass at 0. */
export class BipolarFilter {
  readonly output: GraphNode;
  private readonly bypass: SmoothedGain;
  private readonly branches: Branch[];

  constructor(
    private readonly graph: AudioGraph,
    input: GraphNode,
  ) {
    this.output = graph.createBus();
    this.bypass = new SmoothedGain(graph, 1);
    input.connect(this.bypass.node).connect(this.output);
    this.branches = SWEEPS.map(({ type, direction, openHz, closedHz }) => {
      const filter = graph.createFilter({
        type,
        frequency: openHz,
        Q: RESONANCE_DB,
      });
      const gain = new SmoothedGain(graph, 0);
      input.connect(filter).connect(gain.node).connect(this.output);
      const rangeCents = CENTS_PER_OCTAVE * Math.log2(closedHz / openHz);
      return { direction, rangeCents, filter, gain };
    });
  }

  setPosition(position: number): void {
    const frame = this.graph.getCurrentFrame();
    this.bypass.setAudible(position === 0);
    for (const { direction, rangeCents, filter, gain } of this.branches) {
      const depth = Math.max(0, position * direction);
      gain.setAudible(depth > 0);
      smoothParam(
        filter.detune,
        depth * rangeCents,
        frame,
        CUTOFF_TIME_CONSTANT_SEC,
      );
    }
  }
}
