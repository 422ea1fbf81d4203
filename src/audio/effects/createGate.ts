import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { createBeatLfo } from './createBeatLfo';
import type { Effect } from './Effect';

const PERIOD_BEATS = 0.5;
const OPEN_FRACTION = 0.5;
// Gives edges of about 3 ms.
const SMOOTHING_HZ = 200;

/** Mutes the second half of every eighth note. */
export function createGate(graph: AudioGraph, input: GraphNode): Effect {
  const output = graph.createGain(0);
  input.connect(output);
  const lfo = createBeatLfo(graph, [output.gain], {
    periodBeats: PERIOD_BEATS,
    computeValue: phase => (phase < OPEN_FRACTION ? 0 : -1),
    smoothingHz: SMOOTHING_HZ,
  });
  return { output, ...lfo };
}
