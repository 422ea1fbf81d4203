import { expect, it, vi } from 'vitest';
import { FakeDispatcher } from '../../dev/fakes/FakeDispatcher.js';
import { createClient } from '../../test/support/ApiClient.js';
import {
  CURATED_PRESETS,
  startTestServer,
  waitForReadyTracks,
} from '../../test/support/testServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { CATALOG_PRESETS } from './presets.js';

const [PRESET] = CURATED_PRESETS;

it('lists every preset in order, with art, before any is rendered', async () => {
  const dispatcher = new FakeDispatcher({ workerCount: 0, stageDurationMs: 0 });
  const client = await createClient(
    await startTestServer({ dispatcher, catalogPresets: CATALOG_PRESETS }),
  );

  expect(await client.listTracks()).toMatchObject(
    CATALOG_PRESETS.map(({ id, title, bpm, key, source }) => ({
      id,
      title,
      bpm,
      key,
      status: 'rendering',
      artUri: `/tracks/${id}/art`,
      locked: source === 'curated',
    })),
  );
});

it('does not render a ready track again after a restart', async () => {
  const server = await startTestServer({ catalogPresets: [PRESET] });
  const runTask = vi.spyOn(server.dispatcher, 'runTask');
  const client = await createClient(server);
  const tracks = await waitForReadyTracks(client);
  runTask.mockClear();

  await server.restart();

  expect(await waitForReadyTracks(client)).toEqual(tracks);
  expect(runTask).not.toHaveBeenCalled();
});

it('renders a failed track again after a restart', async () => {
  const dispatcher = new FakeDispatcher({ workerCount: 1, stageDurationMs: 0 });
  const runTask = vi
    .spyOn(dispatcher, 'runTask')
    .mockRejectedValue(new Error('Render failed'));
  const server = await startTestServer({
    dispatcher,
    catalogPresets: [PRESET],
  });
  const client = await createClient(server);
  await waitUntil(async () =>
    expect((await client.getTrack(PRESET.id)).status).toBe('failed'),
  );
  runTask.mockRestore();

  await server.restart();

  expect(await waitForReadyTracks(client)).toHaveLength(1);
});

it('lists a track without art when its art fails', async () => {
  const preset = { ...PRESET, art: { seed: 1, design: 'missing' } };
  const client = await createClient(
    await startTestServer({ catalogPresets: [preset] }),
  );

  expect(await client.listTracks()).toMatchObject([
    { id: PRESET.id, artUri: null },
  ]);
});
