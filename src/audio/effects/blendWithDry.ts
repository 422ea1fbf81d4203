import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';

// Equal parts give full-depth notches, and this gain keeps the power of broadband audio.
const BLEND_GAIN = Math.SQRT1_2;

/** Returns the signal that, added to `dry`, gives equal parts of `dry` and the sum of `wetSignals`. */
export function blendWithDry(
  graph: AudioGraph,
  dry: GraphNode,
  wetSignals: GraphNode[],
): GraphNode {
  const output = graph.createGain(BLEND_GAIN);
  dry.connect(graph.createGain(1 - 1 / BLEND_GAIN)).connect(output);
  for (const wet of wetSignals) wet.connect(output);
  return output;
}
