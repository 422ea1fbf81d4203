import type { ModelGraph } from './ModelGraph.js';

/** In a Reshape's target, the size that the other axes leave over. */
const INFERRED_SIZE = -1;

/**
 * ONNX Runtime keeps a dead tensor's buffer if it can prove that a later tensor has the same
 * shape, so the encoder's buffers (650 MB) stay allocated until the decoder. With the first axis
 * unknown until run time it has no such proof, and frees each buffer after its last use.
 */
export function hideBatchSize(graph: ModelGraph): void {
  graph.makeBatchAxisDynamic();
  for (const { input, output } of graph.findNodes('Reshape')) {
    const shape = graph.readIntegers(input[1]);
    if (shape.includes(INFERRED_SIZE)) continue;
    const dynamicShape = graph.addIntegers(shape.with(0, INFERRED_SIZE));
    graph.replaceValue(
      output[0],
      graph.addNode('Reshape', [input[0], dynamicShape]),
    );
  }
}
