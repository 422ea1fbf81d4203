import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  createTemporaryDirectory,
  listMediaEntries,
} from '../../test/support/files.js';
import { MediaStore } from './MediaStore.js';

async function failFileSync() {
  const file = await open(import.meta.filename);
  const sync = vi
    .spyOn(Object.getPrototypeOf(file), 'sync')
    .mockRejectedValue(new Error('EIO'));
  onTestFinished(() => sync.mockRestore());
  await file.close();
}

it('does not publish a package that could not be flushed to disk', async () => {
  const dataDirectory = createTemporaryDirectory();
  const media = new MediaStore(path.join(dataDirectory, 'media'));
  const outputDirectory = createTemporaryDirectory();
  await writeFile(path.join(outputDirectory, 'segment-0000.opus'), 'audio');
  await failFileSync();

  await expect(
    media.publishPackage('track-1', outputDirectory),
  ).rejects.toThrow('EIO');
  expect(listMediaEntries({ dataDirectory })).toEqual([]);
});
