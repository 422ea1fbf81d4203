import {
  RUNTIME_DOMAIN,
  type GraphNode,
  type ModelGraph,
} from './ModelGraph.js';

/** Larger weights saturate the 16-bit sums of the integer kernel on x86 processors without VNNI. */
const MAX_QUANTIZED_WEIGHT = 64;

/** Runs the transformer's linear layers in 8-bit integers, with one weight scale per output column. */
export function quantizeLinearLayers(graph: ModelGraph): void {
  for (const gemm of graph.findNodes('Gemm')) {
    const [input, , bias] = gemm.input;
    const { weights, scales } = addQuantizedWeights(graph, gemm);
    const omittedZeroPoint = '';
    const output = graph.addNode(
      'DynamicQuantizeMatMul',
      [input, weights, scales, omittedZeroPoint, bias],
      { domain: RUNTIME_DOMAIN },
    );
    graph.replaceValue(gemm.output[0], output);
  }
}

function addQuantizedWeights(graph: ModelGraph, gemm: GraphNode) {
  const { rowCount, columnCount, getWeight } = readWeights(graph, gemm);
  const weights = new Int8Array(rowCount * columnCount);
  const scales = new Float32Array(columnCount);
  for (let column = 0; column < columnCount; column++) {
    let maxMagnitude = Number.EPSILON;
    for (let row = 0; row < rowCount; row++) {
      maxMagnitude = Math.max(maxMagnitude, Math.abs(getWeight(row, column)));
    }
    scales[column] = maxMagnitude / MAX_QUANTIZED_WEIGHT;
    for (let row = 0; row < rowCount; row++) {
      weights[row * columnCount + column] = Math.round(
        getWeight(row, column) / scales[column],
      );
    }
  }
  return {
    weights: graph.addConstant(weights, [rowCount, columnCount]),
    scales: graph.addConstant(scales),
  };
}

/** Rows are input channels and columns are output channels, however the node stores them. */
function readWeights(graph: ModelGraph, gemm: GraphNode) {
  const values = graph.readFloats(gemm.input[1]);
  const shape = graph.getShape(gemm.input[1]);
  const isTransposed = gemm.attribute.some(
    attribute => attribute.name === 'transB' && Number(attribute.i) === 1,
  );
  const [rowCount, columnCount] = isTransposed ? shape.toReversed() : shape;
  const getWeight = (row: number, column: number) =>
    values[isTransposed ? column * rowCount + row : row * columnCount + column];
  return { rowCount, columnCount, getWeight };
}
