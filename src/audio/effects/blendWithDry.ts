import type { AudioGraph } from '../AudioBackend';
import { connectAll } from '../graph/connectAll';
import { createUnscheduledGain } from '../graph/createUnscheduledGain';
import type { GraphNode } from '../graph/nodes';
import type { Effect } from './Effect';

// Equal parts give full-depth notches, and this gain keeps the power of broadband audio.
const BLEND_GAIN = Math.SQRT1_2;

/** Returns the effect that leaves equal parts of the dry signal and the sum of `wetSignals`, which process `input`. */
export function blendWithDry(
  graph: AudioGraph,
  input: GraphNode,
  wetSignals: GraphNode[],
): Effect {
  const dryCorrection = input.connect(
    createUnscheduledGain(graph, 1 - 1 / BLEND_GAIN),
  );
  return {
    sendGain: BLEND_GAIN,
    output: connectAll([dryCorrection, ...wetSignals], graph.createBus()),
  };
}
