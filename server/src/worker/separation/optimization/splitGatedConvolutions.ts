import type { ModelGraph } from './ModelGraph.js';

/**
 * A gated linear unit computes one convolution and copies its halves apart. Two convolutions with
 * half of the filters each give the same halves without the double-size tensor.
 */
export function splitGatedConvolutions(graph: ModelGraph): void {
  for (const [convolution, split] of graph.findChains(['Conv', 'Split'])) {
    const [input, kernel, bias] = convolution.input;
    for (const [halfIndex, output] of split.output.entries()) {
      const filters = [kernel, bias].map(constant =>
        addHalf(graph, constant, halfIndex),
      );
      const { attribute } = convolution;
      graph.replaceValue(
        output,
        graph.addNode('Conv', [input, ...filters], { attribute }),
      );
    }
  }
}

function addHalf(
  graph: ModelGraph,
  constant: string,
  halfIndex: number,
): string {
  const [filterCount, ...filterShape] = graph.getShape(constant);
  const values = graph.readFloats(constant);
  const halfLength = values.length / 2;
  return graph.addConstant(
    values.slice(halfIndex * halfLength, (halfIndex + 1) * halfLength),
    [filterCount / 2, ...filterShape],
  );
}
