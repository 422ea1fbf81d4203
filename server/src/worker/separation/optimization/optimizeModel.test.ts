import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import onnxProto from 'onnx-proto';
import { Tensor } from 'onnxruntime-node';
import { expect, it } from 'vitest';
import { DEVELOPMENT_MODEL_PATH } from '../../../../dev/modelPath.js';
import { synthesizeNoise } from '../../../../dev/signals/synthesizeTrack.js';
import { createTemporaryDirectory } from '../../../../test/support/files.js';
import { computeSnrDb } from '../../../../test/support/signals.js';
import { createSession } from '../createSession.js';
import { foldGroupNorm } from './foldGroupNorm.js';
import { fuseAttention } from './fuseAttention.js';
import { hideBatchSize } from './hideBatchSize.js';
import { ModelGraph } from './ModelGraph.js';
import { foldConstants } from './optimizeModel.js';
import { quantizeLinearLayers } from './quantizeLinearLayers.js';

const { ModelProto, TensorProto } = onnxProto.onnx;
/** An exact rewrite differs only by float rounding, in sums of up to 8 million elements. */
const EXACT_SNR_DB = 60;
const QUANTIZED_SNR_DB = 25;

let foldedModel;

async function loadFoldedModel() {
  const foldedPath = path.join(createTemporaryDirectory(), 'folded.onnx');
  await foldConstants(DEVELOPMENT_MODEL_PATH, foldedPath);
  return ModelProto.decode(await readFile(foldedPath));
}

/** Returns the part of the real model from the outputs of `inputNodeNames` to that of `outputNodeName`. */
async function extractSubgraph(inputNodeNames, outputNodeName) {
  foldedModel ??= await loadFoldedModel();
  const { graph } = foldedModel;
  const describeOutput = nodeName => ({
    name: graph.node.find(({ name }) => name === nodeName).output[0],
    type: { tensorType: { elemType: TensorProto.DataType.FLOAT } },
  });
  const subgraph = {
    ...graph,
    node: graph.node.filter(({ name }) => !inputNodeNames.includes(name)),
    input: inputNodeNames.map(describeOutput),
    output: [describeOutput(outputNodeName)],
  };
  const unprunedBytes = ModelProto.encode({
    ...foldedModel,
    graph: subgraph,
  }).finish();
  return new ModelGraph(new ModelGraph(unprunedBytes).encode());
}

async function runOnNoise(graph, inputShapes) {
  const modelPath = path.join(createTemporaryDirectory(), 'subgraph.onnx');
  await writeFile(modelPath, graph.encode());
  const session = await createSession(modelPath, { intraOpNumThreads: 1 });
  const feeds = inputShapes.map((shape, index) => {
    const elementCount = shape.reduce((product, size) => product * size);
    return [
      session.inputNames[index],
      new Tensor(synthesizeNoise(elementCount / 44100), shape),
    ];
  });
  const [output] = Object.values(await session.run(Object.fromEntries(feeds)));
  await session.release();
  return output.data;
}

it.each([
  [
    'fuseAttention preserves self-attention',
    {
      rewrite: fuseAttention,
      inputs: {
        '/crosstransformer/layers_t.0/norm1/LayerNormalization': [1, 1344, 512],
      },
      output: '/crosstransformer/layers_t.0/self_attn/Gemm',
      removedOpType: 'Softmax',
    },
  ],
  [
    'fuseAttention preserves cross-attention',
    {
      rewrite: fuseAttention,
      inputs: {
        '/crosstransformer/layers.1/norm1/LayerNormalization': [1, 2688, 512],
        '/crosstransformer/layers.1/norm2/LayerNormalization': [1, 1344, 512],
      },
      output: '/crosstransformer/layers.1/cross_attn/Gemm',
      removedOpType: 'Softmax',
    },
  ],
  [
    'foldGroupNorm preserves a branch of the spectrogram encoder',
    {
      rewrite: foldGroupNorm,
      inputs: { '/encoder.1/dconv/layers.0/layers.0.2/Mul_1': [128, 12, 336] },
      output: '/encoder.1/dconv/layers.0/layers.0.6/Mul',
      removedOpType: 'InstanceNormalization',
    },
  ],
  [
    'foldGroupNorm preserves a branch of the waveform decoder',
    {
      rewrite: foldGroupNorm,
      inputs: { '/tdecoder.3/dconv/layers.1/layers.1.2/Mul_1': [1, 6, 85995] },
      output: '/tdecoder.3/dconv/layers.1/layers.1.6/Mul',
      removedOpType: 'InstanceNormalization',
    },
  ],
  [
    'quantizeLinearLayers approximates a layer',
    {
      rewrite: quantizeLinearLayers,
      inputs: {
        '/crosstransformer/layers_t.0/norm2/LayerNormalization': [1, 1344, 512],
      },
      output: '/crosstransformer/layers_t.0/linear1/MatMul/MatMulAddFusion',
      removedOpType: 'Gemm',
      minSnrDb: QUANTIZED_SNR_DB,
    },
  ],
  [
    'quantizeLinearLayers approximates a layer with transposed weights',
    {
      rewrite: quantizeLinearLayers,
      inputs: { '/crosstransformer/layers.0/self_attn/Reshape_9': [64, 512] },
      output: '/crosstransformer/layers.0/self_attn/Gemm',
      removedOpType: 'Gemm',
      minSnrDb: QUANTIZED_SNR_DB,
    },
  ],
])(
  '%s',
  async (
    _,
    { rewrite, inputs, output, removedOpType, minSnrDb = EXACT_SNR_DB },
  ) => {
    const graph = await extractSubgraph(Object.keys(inputs), output);
    const expected = await runOnNoise(graph, Object.values(inputs));
    expect(graph.findNodes(removedOpType)).toHaveLength(1);

    rewrite(graph);

    const actual = await runOnNoise(graph, Object.values(inputs));
    expect(
      new ModelGraph(graph.encode()).findNodes(removedOpType),
    ).toHaveLength(0);
    expect(computeSnrDb(expected, actual)).toBeGreaterThan(minSnrDb);
  },
);

it('hideBatchSize preserves an encoder layer and leaves no fixed shape', async () => {
  const graph = await extractSubgraph(['/encoder.3/Mul_1'], '/encoder.3/Mul_2');
  const inputShapes = [[1, 384, 8, 336]];
  const expected = await runOnNoise(graph, inputShapes);

  hideBatchSize(graph);

  const actual = await runOnNoise(graph, inputShapes);
  for (const { input } of graph.findNodes('Reshape')) {
    expect(graph.readIntegers(input[1])).toContain(-1);
  }
  expect(computeSnrDb(expected, actual)).toBeGreaterThan(EXACT_SNR_DB);
});
