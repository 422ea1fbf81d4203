import type { AudioBackend } from '../AudioBackend';
import { BranchGain } from '../graph/BranchGain';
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
  gain: BranchGain;
  /** From 0 (open) to 1 (closed). */
  depth: number;
}

/** A low-pass below position 0, a high-pass above it, and an exact bypass at 0. */
export class BipolarFilter {
  readonly output: GraphNode;
  private readonly bypass: SmoothedGain;
  private readonly branches: Branch[];

  constructor(
    private readonly backend: AudioBackend,
    input: GraphNode,
  ) {
    this.output = backend.createBus();
    this.bypass = new SmoothedGain(backend, 1);
    input.connect(this.bypass.node).connect(this.output);
    this.branches = SWEEPS.map(({ type, direction, openHz, closedHz }) => {
      const filter = backend.createFilter({
        type,
        frequency: openHz,
        Q: RESONANCE_DB,
      });
      const gain = new BranchGain(backend, input.connect(filter), this.output);
      const rangeCents = CENTS_PER_OCTAVE * Math.log2(closedHz / openHz);
      return { direction, rangeCents, filter, gain, depth: 0 };
    });
  }

  setPosition(position: number): void {
    const frame = this.backend.getCurrentFrame();
    this.bypass.setAudible(position === 0);
    for (const branch of this.branches) {
      const depth = Math.max(0, position * branch.direction);
      if (depth === branch.depth) continue;
      branch.depth = depth;
      branch.gain.setGain(depth > 0 ? 1 : 0);
      const cents = depth * branch.rangeCents;
      smoothParam(branch.filter.detune, cents, frame, CUTOFF_TIME_CONSTANT_SEC);
    }
  }
}
