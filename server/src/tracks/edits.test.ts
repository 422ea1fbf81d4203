import { expect, it } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import {
  CURATED_PRESETS,
  startTestServer,
} from '../../test/support/testServer.js';

const [PRESET] = CURATED_PRESETS;
const MARK = { id: 'mark-1', name: 'big drop', positionMs: 64_000, order: 0 };

async function startCatalogServer() {
  const server = await startTestServer({ catalogPresets: [PRESET] });
  return { server, client: await createClient(server) };
}

it('returns saved marks in order after a restart', async () => {
  const { server, client } = await startCatalogServer();
  const secondMark = { id: 'mark-2', name: 'intro', positionMs: 0, order: 1 };
  await client.saveEdits(PRESET.id, { marks: [secondMark, MARK] });

  await server.restart();

  expect((await client.getTrack(PRESET.id)).marks).toEqual([
    { ...MARK, trackId: PRESET.id },
    { ...secondMark, trackId: PRESET.id },
  ]);
});

it('applies edits of a catalog track only for their author', async () => {
  const { server, client } = await startCatalogServer();
  const otherUser = await createClient(server);

  await client.saveEdits(PRESET.id, { title: 'Mine' });

  expect(await client.listTracks()).toMatchObject([{ title: 'Mine' }]);
  expect(await otherUser.listTracks()).toMatchObject([{ title: PRESET.title }]);
});

it('ignores an edit that is older than the stored one', async () => {
  const { client } = await startCatalogServer();
  await client.saveEdits(PRESET.id, {
    title: 'Newer',
    editedAt: '2020-01-01T00:00:00.500Z',
  });

  const track = await client.saveEdits(PRESET.id, {
    title: 'Older',
    editedAt: '2020-01-01T00:00:00Z',
  });

  expect(track.title).toBe('Newer');
});

it('does not let an edit dated in the future block later ones', async () => {
  const { client } = await startCatalogServer();
  await client.saveEdits(PRESET.id, {
    title: 'Wrong clock',
    editedAt: '2999-01-01T00:00:00Z',
  });

  expect(await client.saveEdits(PRESET.id, { title: 'Later' })).toMatchObject({
    title: 'Later',
  });
});

it("keeps edits when the job's result arrives, and takes the other fields from it", async () => {
  const client = await createClient(await startTestServer());
  const { id } = await client.uploadTrack();
  await client.saveEdits(id, { title: 'Renamed', bpm: 93.3, marks: [MARK] });

  await client.waitForJob((await client.requestSeparation(id)).body, {
    status: 'done',
  });

  expect(await client.getTrack(id)).toMatchObject({
    title: 'Renamed',
    bpm: 93.3,
    marks: [MARK],
    key: '8A',
  });
});

it.each([
  [
    'nine marks',
    Array.from({ length: 9 }, (_, order) => ({
      ...MARK,
      id: `mark-${order}`,
      order,
    })),
  ],
  ['a 25-character name', [{ ...MARK, name: 'x'.repeat(25) }]],
  ['a blank name', [{ ...MARK, name: '  ' }]],
  ['a repeated id', [MARK, MARK]],
])('refuses %s', async (_description, marks) => {
  const { client } = await startCatalogServer();
  const edits = { marks, editedAt: '2020-01-01T00:00:00Z' };

  expect(
    await client.request('PUT', `/tracks/${PRESET.id}/edits`, edits),
  ).toEqual(matchError(400, 'invalid_request'));
});
