import type { AudioBackend, AudioGraph } from '../AudioBackend';
import { BranchGain } from '../graph/BranchGain';
import { BUTTERWORTH_Q_DB } from '../graph/decibels';
import type { GraphNode } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';

export const EQ_BANDS = ['low', 'mid', 'high'] as const;
export const EQ_RANGE_DB = 12;

export type EqBand = (typeof EQ_BANDS)[number];

const LOW_CROSSOVER_HZ = 250;
const HIGH_CROSSOVER_HZ = 2500;

/**
 * A three-band isolator with fourth-order Linkwitz-Riley crossovers. Their sum shifts the phase,
 * which raises the peaks of a limited master, so a flat setting bypasses them.
 */
export class Equalizer {
  readonly output: GraphNode;
  private readonly bypass: SmoothedGain;
  private readonly bands: Record<EqBand, BranchGain>;

  constructor(backend: AudioBackend, input: GraphNode) {
    this.output = backend.createBus();
    this.bypass = new SmoothedGain(backend, 1);
    input.connect(this.bypass.node).connect(this.output);
    const { low, mid, high } = splitBands(backend, input);
    this.bands = {
      low: new BranchGain(backend, low, this.output),
      mid: new BranchGain(backend, mid, this.output),
      high: new BranchGain(backend, high, this.output),
    };
  }

  setGains(getGain: (band: EqBand) => number): void {
    const isFlat = EQ_BANDS.every(band => getGain(band) === 1);
    this.bypass.setAudible(isFlat);
    for (const band of EQ_BANDS) {
      this.bands[band].setGain(isFlat ? 0 : getGain(band));
    }
  }
}

function splitBands(
  graph: AudioGraph,
  input: GraphNode,
): Record<EqBand, GraphNode> {
  function addCrossover(
    source: GraphNode,
    type: 'lowpass' | 'highpass',
    frequency: number,
  ): GraphNode {
    const options = { type, frequency, Q: BUTTERWORTH_Q_DB };
    return source
      .connect(graph.createFilter(options))
      .connect(graph.createFilter(options));
  }
  // Gives the low band the phase shift that the high crossover gives the other two.
  const phaseCompensation = graph.createFilter({
    type: 'allpass',
    frequency: HIGH_CROSSOVER_HZ,
    Q: Math.SQRT1_2,
  });
  const low = addCrossover(input, 'lowpass', LOW_CROSSOVER_HZ);
  const aboveLow = addCrossover(input, 'highpass', LOW_CROSSOVER_HZ);
  return {
    low: low.connect(phaseCompensation),
    mid: addCrossover(aboveLow, 'lowpass', HIGH_CROSSOVER_HZ),
    high: addCrossover(aboveLow, 'highpass', HIGH_CROSSOVER_HZ),
  };
}
