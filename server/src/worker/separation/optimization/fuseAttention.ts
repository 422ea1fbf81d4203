import {
  createAttribute,
  RUNTIME_DOMAIN,
  type ModelGraph,
} from './ModelGraph.js';

const HEAD_COUNT = 8;
const HEAD_SIZE = 64;

/**
 * Replaces each MatMul-Softmax-MatMul with MultiHeadAttention, which works in tiles and so never
 * stores the score matrix (231 MB in the largest layer).
 */
export function fuseAttention(graph: ModelGraph): void {
  const opTypes = ['MatMul', 'Softmax', 'MatMul', 'Transpose', 'Reshape'];
  for (const [scores, , context, , mergeHeads] of graph.findChains(opTypes)) {
    const [query, key] = scores.input;
    const value = context.input[1];
    const attention = graph.addNode(
      'MultiHeadAttention',
      [query, key, value].map(heads => addSequenceView(graph, heads)),
      {
        domain: RUNTIME_DOMAIN,
        attribute: [createAttribute('num_heads', HEAD_COUNT)],
      },
    );
    graph.replaceValue(
      mergeHeads.output[0],
      graph.addNode('Reshape', [attention, mergeHeads.input[1]]),
    );
  }
}

/** Follows `heads` back to before it was split and scaled, and returns that as [1, token, channel]. */
function addSequenceView(graph: ModelGraph, heads: string): string {
  const { opType, input } = graph.getProducer(heads);
  const [, headCount, headSize] =
    opType === 'Reshape' ? graph.readIntegers(input[1]) : [];
  const isHeadSplit = headCount === HEAD_COUNT && headSize === HEAD_SIZE;
  if (!isHeadSplit) return addSequenceView(graph, input[0]);
  const shape = graph.addIntegers([1, -1, HEAD_COUNT * HEAD_SIZE]);
  return graph.addNode('Reshape', [input[0], shape]);
}
