import {
  createAttribute,
  type GraphNode,
  type ModelGraph,
} from './ModelGraph.js';

/** The end of a residual branch: 1x1 convolution, GroupNorm, gated linear unit, LayerScale. */
// prettier-ignore
const BRANCH_OP_TYPES = [
  'Conv',
  'Reshape', 'InstanceNormalization', 'Reshape', 'Mul', 'Add',
  'Split', 'Mul',
  'Mul',
];
const GROUP_NORM_EPSILON = 1e-5;
/** Tensors here are [batch, row, column]: channels by frames, or output by input channels. */
const ROW_AXIS = 1;
const COLUMN_AXIS = 2;

/**
 * The convolution makes its input X 16 times larger, and every later operator traverses that
 * result. This rewrite derives GroupNorm's statistics from X instead, and applies the
 * normalization and LayerScale to the convolution's small weight matrix W.
 */
export function foldGroupNorm(graph: ModelGraph): void {
  for (const branch of graph.findChains(BRANCH_OP_TYPES)) {
    foldBranch(graph, branch);
  }
}

function foldBranch(graph: ModelGraph, branch: GraphNode[]): void {
  const [convolution, , , reshape, gamma, beta, , , layerScale] = branch;
  const [, rowCount, frameCount] = graph.readIntegers(reshape.input[1]);
  const { input, weights, biasMask } = addMatrixForm(graph, convolution);
  const { mean, deviation } = addStatistics(
    graph,
    weights,
    input,
    rowCount * frameCount,
  );

  // GroupNorm(WX) = scale * WX + shift = (scale * W + shift * biasMask) X
  const scale = graph.addNode('Div', [gamma.input[1], deviation]);
  const shift = graph.addNode('Sub', [
    beta.input[1],
    graph.addNode('Mul', [scale, mean]),
  ]);
  const foldedWeights = graph.addNode('Add', [
    graph.addNode('Mul', [scale, weights]),
    graph.addNode('Mul', [shift, biasMask]),
  ]);

  const valueWeights = graph.addNode('Mul', [
    layerScale.input[0],
    addRowSlice(graph, foldedWeights, 0, rowCount / 2),
  ]);
  const gateWeights = addRowSlice(graph, foldedWeights, rowCount / 2, rowCount);
  const output = graph.addNode('Mul', [
    graph.addNode('MatMul', [valueWeights, input]),
    graph.addNode('Sigmoid', [graph.addNode('MatMul', [gateWeights, input])]),
  ]);
  graph.replaceValue(layerScale.output[0], output);
}

/** Expresses the convolution as WX: the bias is W's last column, and X gains a row of ones. */
function addMatrixForm(graph: ModelGraph, convolution: GraphNode) {
  const [input, kernel, bias] = convolution.input;
  const [rowCount, columnCount] = graph.getShape(kernel);
  const columns = [kernel, bias].map(constant =>
    graph.addNode('Reshape', [constant, graph.addIntegers([rowCount, -1])]),
  );
  const padding = graph.addIntegers([0, 0, 0, 0, 1, 0]);
  return {
    input: graph.addNode('Pad', [input, padding, graph.addScalar(1)]),
    weights: graph.addNode('Concat', columns, {
      attribute: [createAttribute('axis', 1)],
    }),
    biasMask: graph.addConstant(
      new Float32Array(columnCount + 1).fill(1, columnCount),
    ),
  };
}

/**
 * Computes the mean and standard deviation of WX's `elementCount` elements without forming WX.
 * Their sum of squares is the sum of (WG) * W, elementwise, where G is X's Gram matrix.
 */
function addStatistics(
  graph: ModelGraph,
  weights: string,
  input: string,
  elementCount: number,
) {
  const meanColumn = graph.addNode('MatMul', [
    weights,
    addMean(graph, input, COLUMN_AXIS),
  ]);
  const mean = addMean(graph, meanColumn, ROW_AXIS);

  const transposedInput = graph.addNode('Transpose', [input], {
    attribute: [createAttribute('perm', [0, COLUMN_AXIS, ROW_AXIS])],
  });
  const gram = graph.addNode('MatMul', [input, transposedInput]);
  const sumOfSquares = graph.addNode('ReduceSum', [
    graph.addNode('Mul', [graph.addNode('MatMul', [weights, gram]), weights]),
    graph.addIntegers([ROW_AXIS, COLUMN_AXIS]),
  ]);
  const variance = graph.addNode('Sub', [
    graph.addNode('Div', [sumOfSquares, graph.addScalar(elementCount)]),
    graph.addNode('Mul', [mean, mean]),
  ]);
  // Rounding can make the difference slightly negative.
  const positiveVariance = graph.addNode('Add', [
    graph.addNode('Relu', [variance]),
    graph.addScalar(GROUP_NORM_EPSILON),
  ]);
  return { mean, deviation: graph.addNode('Sqrt', [positiveVariance]) };
}

function addMean(graph: ModelGraph, value: string, axis: number): string {
  return graph.addNode('ReduceMean', [value], {
    attribute: [createAttribute('axes', [axis])],
  });
}

function addRowSlice(
  graph: ModelGraph,
  value: string,
  startRow: number,
  endRow: number,
): string {
  const range = [startRow, endRow, ROW_AXIS].map(index =>
    graph.addIntegers([index]),
  );
  return graph.addNode('Slice', [value, ...range]);
}
