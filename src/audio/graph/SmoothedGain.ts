import type { AudioGraph } from '../AudioBackend';
import { createUnscheduledGain } from './createUnscheduledGain';
import type { GainNode } from './nodes';
import { smoothParam } from './smoothing';

/** A gain node that changes without a click. */
export class SmoothedGain {
  readonly node: GainNode;

  constructor(
    private readonly graph: AudioGraph,
    private gain: number,
  ) {
    this.node = createUnscheduledGain(graph, gain);
  }

  setGain(gain: number): void {
    if (gain === this.gain) return;
    this.gain = gain;
    smoothParam(this.node.gain, gain, this.graph.getCurrentFrame());
  }

  setAudible(isAudible: boolean): void {
    this.setGain(isAudible ? 1 : 0);
  }
}
