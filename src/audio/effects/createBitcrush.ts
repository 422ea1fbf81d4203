import type { AudioGraph } from '../AudioBackend';
import { createShaperCurve } from '../graph/createShaperCurve';
import type { GraphNode } from '../graph/nodes';
import type { Effect } from './Effect';

const BIT_DEPTH = 5;
const STEP_AMPLITUDE = 2 / 2 ** BIT_DEPTH;

/** Reduces the bit depth by adding the quantization error. */
export function createBitcrush(graph: AudioGraph, input: GraphNode): Effect {
  const errorCurve = createShaperCurve(
    sample => Math.round(sample / STEP_AMPLITUDE) * STEP_AMPLITUDE - sample,
  );
  return { output: input.connect(graph.createWaveShaper(errorCurve)) };
}
