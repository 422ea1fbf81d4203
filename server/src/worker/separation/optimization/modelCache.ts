import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { optimizeModel, OPTIMIZER_VERSION } from './optimizeModel.js';

const PARTIAL_ENTRY_PREFIX = 'partial-';
/** A younger entry may belong to a worker that is still writing it. */
const MAX_PARTIAL_ENTRY_AGE_MS = 60 * 60_000;

/** Returns the path of the optimized model, which the first call for a given model creates. */
export async function getOptimizedModelPath(
  modelPath: string,
  cacheDirectory: string,
): Promise<string> {
  await mkdir(cacheDirectory, { recursive: true });
  await removeStalePartialEntries(cacheDirectory);
  const fileName = `${await hashFile(modelPath)}-v${OPTIMIZER_VERSION}.onnx`;
  const cachedPath = join(cacheDirectory, fileName);
  if (existsSync(cachedPath)) return cachedPath;

  // The rename is atomic, so no worker reads a partly written model.
  const temporaryDirectory = await mkdtemp(
    join(cacheDirectory, PARTIAL_ENTRY_PREFIX),
  );
  try {
    const temporaryPath = join(temporaryDirectory, fileName);
    await optimizeModel(modelPath, temporaryPath);
    await rename(temporaryPath, cachedPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
  return cachedPath;
}

/** A worker that is killed during optimization leaves a copy of the model behind. */
async function removeStalePartialEntries(
  cacheDirectory: string,
): Promise<void> {
  for (const entry of await readdir(cacheDirectory)) {
    if (!entry.startsWith(PARTIAL_ENTRY_PREFIX)) continue;
    const entryPath = join(cacheDirectory, entry);
    const stats = statSync(entryPath, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > MAX_PARTIAL_ENTRY_AGE_MS) {
      await rm(entryPath, { recursive: true, force: true });
    }
  }
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(path)) hash.update(bytes);
  return hash.digest('hex');
}
