import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import {
  CURATED_PRESETS,
  startTestServer,
  waitForReadyTracks,
} from '../../test/support/testServer.js';

// At 120 BPM the fixture's first mark is at 2 s, so the audition is segments 1 to 15.
const PRESET = CURATED_PRESETS.find(preset => preset.bpm === 120);
const STEMS_PATH = `/tracks/${PRESET.id}/stems`;

async function createCatalogClient() {
  const client = await createClient(
    await startTestServer({ catalogPresets: [PRESET] }),
  );
  await waitForReadyTracks(client);
  return client;
}

async function getSegmentStatuses(client, indices) {
  const { manifest } = await client.get(STEMS_PATH);
  const responses = await Promise.all(
    indices.map(index =>
      client.request(
        'GET',
        `${STEMS_PATH}/${manifest.segments[index].fileName}`,
      ),
    ),
  );
  return responses.map(response => response.status);
}

it("serves every file of an unlocked track with the manifest's checksum", async () => {
  const client = await createCatalogClient();
  await client.post('/unlocks', {
    trackId: PRESET.id,
    receipt: 'fake-reward:1',
  });

  const { manifest, ...range } = await client.get(STEMS_PATH);

  expect(range).toEqual({
    firstSegmentIndex: 0,
    segmentCount: manifest.segments.length,
    lockedAuditionStartMs: null,
  });
  for (const { fileName, sha256 } of [manifest.peaks, ...manifest.segments]) {
    expect(hash('sha256', await client.get(`${STEMS_PATH}/${fileName}`))).toBe(
      sha256,
    );
  }
});

it('serves only the 30 s after the first mark of a locked track', async () => {
  const client = await createCatalogClient();

  expect(await client.get(STEMS_PATH)).toMatchObject({
    firstSegmentIndex: 1,
    segmentCount: 15,
    lockedAuditionStartMs: 2000,
  });
  expect(await getSegmentStatuses(client, [0, 1, 15, 16])).toEqual([
    403, 200, 200, 403,
  ]);
});

it('does not move the audition of a locked track when its marks are edited', async () => {
  const client = await createCatalogClient();

  await client.saveEdits(PRESET.id, {
    marks: [{ id: 'mark', name: 'Later', positionMs: 36_000, order: 0 }],
  });

  expect(await getSegmentStatuses(client, [1, 18])).toEqual([200, 403]);
});

it('refuses a file name with a path separator', async () => {
  const client = await createCatalogClient();
  await client.purchaseProduct('premium_monthly');
  const fileName = encodeURIComponent('../../../splitwax.sqlite');

  expect(await client.request('GET', `${STEMS_PATH}/${fileName}`)).toEqual(
    matchError(400, 'invalid_request'),
  );
});

it('answers track_not_ready for the stems of an unseparated track', async () => {
  const client = await createClient(await startTestServer());
  const { id } = await client.uploadTrack();

  expect(await client.request('GET', `/tracks/${id}/stems`)).toEqual(
    matchError(409, 'track_not_ready'),
  );
});

it('answers not_found for missing art', async () => {
  const client = await createClient(await startTestServer());
  const { id } = await client.uploadTrack();

  expect(await client.request('GET', `/tracks/${id}/art`)).toEqual(
    matchError(404, 'not_found'),
  );
});
