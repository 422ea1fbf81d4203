import { mkdir, readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../../test/support/files.js';
import { getOptimizedModelPath } from './modelCache.js';
import { optimizeModel } from './optimizeModel.js';

vi.mock('./optimizeModel.js');

let cacheDirectory;

beforeEach(() => {
  cacheDirectory = path.join(createTemporaryDirectory(), 'cache');
  optimizeModel
    .mockReset()
    .mockImplementation(async (modelPath, outputPath) => {
      await writeFile(outputPath, `optimized ${await readFile(modelPath)}`);
    });
});

async function loadThroughCache(modelContent) {
  const modelPath = path.join(createTemporaryDirectory(), 'model.onnx');
  await writeFile(modelPath, modelContent);
  return readFile(
    await getOptimizedModelPath(modelPath, cacheDirectory),
    'utf8',
  );
}

it('optimizes equal content once, whatever its path', async () => {
  await loadThroughCache('weights');

  expect(await loadThroughCache('weights')).toBe('optimized weights');
  expect(optimizeModel).toHaveBeenCalledOnce();
});

it('optimizes again when the content changes', async () => {
  await loadThroughCache('old weights');

  expect(await loadThroughCache('new weights')).toBe('optimized new weights');
});

it('caches nothing when optimization fails midway', async () => {
  optimizeModel.mockImplementationOnce(async (_, outputPath) => {
    await writeFile(outputPath, 'partial');
    throw new Error('ENOSPC');
  });

  await expect(loadThroughCache('weights')).rejects.toThrow('ENOSPC');
  expect(await readdir(cacheDirectory)).toEqual([]);
});

it("removes a killed worker's partial entry and keeps a running worker's", async () => {
  await mkdir(path.join(cacheDirectory, 'partial-killed'), { recursive: true });
  await utimes(path.join(cacheDirectory, 'partial-killed'), 0, 0);
  await mkdir(path.join(cacheDirectory, 'partial-running'));

  await loadThroughCache('weights');

  expect((await readdir(cacheDirectory)).sort()).toEqual([
    expect.stringMatching(/\.onnx$/),
    'partial-running',
  ]);
});
