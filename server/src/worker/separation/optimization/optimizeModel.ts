import { readFile, writeFile } from 'node:fs/promises';
import { createSession } from '../createSession.js';
import { foldGroupNorm } from './foldGroupNorm.js';
import { fuseAttention } from './fuseAttention.js';
import { hideBatchSize } from './hideBatchSize.js';
import { ModelGraph } from './ModelGraph.js';
import { quantizeLinearLayers } from './quantizeLinearLayers.js';

/** Part of the cache key. Increase it when a rewrite changes. */
export const OPTIMIZER_VERSION = 2;

export async function optimizeModel(
  modelPath: string,
  outputPath: string,
): Promise<void> {
  await foldConstants(modelPath, outputPath);
  const graph = new ModelGraph(await readFile(outputPath));
  fuseAttention(graph);
  foldGroupNorm(graph);
  quantizeLinearLayers(graph);
  hideBatchSize(graph);
  await writeFile(outputPath, graph.encode());
}

/** The exported model computes its tensor shapes at run time; the rewrites need them as constants. */
export async function foldConstants(
  modelPath: string,
  outputPath: string,
): Promise<void> {
  const session = await createSession(modelPath, {
    intraOpNumThreads: 1,
    graphOptimizationLevel: 'basic',
    optimizedModelFilePath: outputPath,
  });
  await session.release();
}
