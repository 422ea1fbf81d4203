import type { StemPcm, StereoPcm } from '../pcm.js';
import type { ModelSettings } from '../task.js';
import { createSession } from './createSession.js';
import { DemucsModel } from './DemucsModel.js';
import { getOptimizedModelPath } from './optimization/modelCache.js';
import { separateInChunks } from './separateInChunks.js';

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
