import type { AudioGraph } from '../AudioBackend';
import type { GainNode } from './nodes';

/**
 * Returns a gain without the initial event that the phone would evaluate on every frame. Its first event,
 * if it ever has one, must start in the current quantum: a later one blocks every event before it.
 */
export function createUnscheduledGain(
  graph: AudioGraph,
  gain: number,
): GainNode {
  const node = graph.createGain(gain);
  node.gain.cancelScheduledValues(0);
  return node;
}
