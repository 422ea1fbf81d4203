import type { StemPcm, StereoPcm } from '../pcm.js';
import { createSession } from './createSession.js';
import { DemucsModel } from './DemucsModel.js';
import { getOptimizedModelPath } from './optimization/modelCache.js';
import { separateInChunks } from './separateInChunks.js';

export interface ModelSettings {
  modelPath: string;
  /** Holds the optimized copy of the model. Created if it is missing. */
  cacheDirectory: string;
  threadCount: number;
}

/** Loads the model for one mixture. Loading takes under a second, and an idle session would hold 500 MB. */
export async function* separateMixture(
  mixture: AsyncIterable<StereoPcm>,
  { modelPath, cacheDirectory, threadCount }: ModelSettings,
): AsyncGenerator<StemPcm> {
  const optimizedPath = await getOptimizedModelPath(modelPath, cacheDirectory);
  const session = await createSession(optimizedPath, {
    intraOpNumThreads: threadCount,
  });
  try {
    yield* separateInChunks(new DemucsModel(session), mixture);
  } finally {
    await session.release();
  }
}
