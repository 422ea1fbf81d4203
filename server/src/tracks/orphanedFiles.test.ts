import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { createClient } from '../../test/support/ApiClient.js';
import {
  createTemporaryDirectory,
  listMediaEntries,
} from '../../test/support/files.js';
import {
  CURATED_PRESETS,
  startTestServer,
} from '../../test/support/testServer.js';

it('removes orphaned files at startup and keeps the others', async () => {
  const server = await startTestServer();
  const client = await createClient(server, { credits: 10 });
  const upload = await client.uploadTrack();
  const { trackId } = await client.waitForJob(
    await client.createGenerationJob(),
    { status: 'done' },
  );
  for (const subdirectory of ['art', 'packages', 'tmp', 'uploads']) {
    await writeFile(server.context.media.getPath(subdirectory, 'orphan'), '');
  }

  await server.restart();

  expect(listMediaEntries(server)).toEqual([
    `art/${trackId}.jpg`,
    `packages/${trackId}`,
    `uploads/${upload.id}`,
  ]);
});

it('refuses every start, and keeps the stems, when the database is lost', async () => {
  const dataDirectory = createTemporaryDirectory();
  await mkdir(path.join(dataDirectory, 'media/packages/track-1'), {
    recursive: true,
  });
  const options = { dataDirectory, catalogPresets: CURATED_PRESETS };

  // The first start finds no database file, and the second finds an empty database.
  await expect(startTestServer(options)).rejects.toThrow('has no tracks');
  await expect(startTestServer(options)).rejects.toThrow('has no tracks');

  expect(listMediaEntries({ dataDirectory })).toEqual(['packages/track-1']);
});
