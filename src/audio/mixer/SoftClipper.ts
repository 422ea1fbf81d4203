import type { AudioGraph } from '../AudioBackend';
import { createShaperCurve } from '../graph/createShaperCurve';
import type { GraphNode } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';

const KNEE_AMPLITUDE = 0.8;
const CEILING_AMPLITUDE = 0.98;
// A curve covers inputs from -1 to 1, so the signal is scaled into it. The output is flat beyond this.
const MAX_INPUT_AMPLITUDE = 2;

/**
 * The gain from any input to the output with every control at its default. It puts full scale at the knee.
 * A levelled track peaks near 0.7, so the sum of two rarely exceeds that.
 */
export const HEADROOM_GAIN = KNEE_AMPLITUDE;

function clipSample(sample: number): number {
  const excess = Math.abs(sample) - KNEE_AMPLITUDE;
  if (excess <= 0) return sample;
  const range = CEILING_AMPLITUDE - KNEE_AMPLITUDE;
  return (
    Math.sign(sample) * (KNEE_AMPLITUDE + range * Math.tanh(excess / range))
  );
}

/** A gain followed by a tanh clipper with a linear region. Oversampling would add 71 ms on the phone. */
export class SoftClipper {
  readonly input: GraphNode;
  readonly output: GraphNode;
  private readonly inputGain: SmoothedGain;

  constructor(graph: AudioGraph) {
    const curve = createShaperCurve(value =>
      clipSample(value * MAX_INPUT_AMPLITUDE),
    );
    this.inputGain = new SmoothedGain(
      graph,
      HEADROOM_GAIN / MAX_INPUT_AMPLITUDE,
    );
    this.input = this.inputGain.node;
    this.output = this.input.connect(graph.createWaveShaper(curve));
  }

  /** Replaces the initial `HEADROOM_GAIN`. */
  setGain(gain: number): void {
    this.inputGain.setGain(gain / MAX_INPUT_AMPLITUDE);
  }
}
