import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { optimizeModel, OPTIMIZER_VERSION } from './optimizeModel.js';

/** Returns the path of the optimized model, which the first call for a given model creates. */
export async function getOptimizedModelPath(
  modelPath: string,
  cacheDirectory: string,
): Promise<string> {
  const fileName = `${await hashFile(modelPath)}-v${OPTIMIZER_VERSION}.onnx`;
  const cachedPath = join(cacheDirectory, fileName);
  if (existsSync(cachedPath)) return cachedPath;

  // The rename is atomic, so a killed or concurrent worker never leaves a partial entry.
  await mkdir(cacheDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(join(cacheDirectory, 'partial-'));
  try {
    const temporaryPath = join(temporaryDirectory, fileName);
    await optimizeModel(modelPath, temporaryPath);
    await rename(temporaryPath, cachedPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
  return cachedPath;
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(path)) hash.update(bytes);
  return hash.digest('hex');
}
