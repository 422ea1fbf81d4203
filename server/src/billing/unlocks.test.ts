import { expect, it } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import {
  CURATED_PRESETS,
  setSystemTime,
  startTestServer,
} from '../../test/support/testServer.js';

const UNLOCK = {
  trackId: CURATED_PRESETS[0].id,
  receipt: 'fake-reward:video-1',
};

async function startCatalogServer() {
  const server = await startTestServer({ catalogPresets: CURATED_PRESETS });
  return { server, client: await createClient(server) };
}

async function listLockStates(client) {
  return (await client.listTracks()).map(track => track.locked);
}

it('unlocks one curated track for one user', async () => {
  const { server, client } = await startCatalogServer();

  await client.post('/unlocks', UNLOCK);

  expect(await listLockStates(client)).toEqual([false, true]);
  expect(await listLockStates(await createClient(server))).toEqual([
    true,
    true,
  ]);
});

it('keeps the track locked without a valid receipt', async () => {
  const { client } = await startCatalogServer();

  const response = await client.request('POST', '/unlocks', {
    ...UNLOCK,
    receipt: 'closed early',
  });

  expect(response).toEqual(matchError(400, 'invalid_receipt'));
  expect(await listLockStates(client)).toEqual([true, true]);
});

it('accepts a repeated request', async () => {
  const { client } = await startCatalogServer();
  await client.post('/unlocks', UNLOCK);

  expect(await client.post('/unlocks', UNLOCK)).toMatchObject({
    locked: false,
  });
});

it('does not unlock a second track with the same receipt', async () => {
  const { client } = await startCatalogServer();
  await client.post('/unlocks', UNLOCK);

  const response = await client.request('POST', '/unlocks', {
    ...UNLOCK,
    trackId: CURATED_PRESETS[1].id,
  });

  expect(response).toEqual(matchError(409, 'receipt_already_used'));
  expect(await listLockStates(client)).toEqual([false, true]);
});

it("does not unlock with another user's receipt", async () => {
  const { server, client } = await startCatalogServer();
  await client.post('/unlocks', UNLOCK);
  const otherUser = await createClient(server);

  expect(await otherUser.request('POST', '/unlocks', UNLOCK)).toEqual(
    matchError(409, 'receipt_already_used'),
  );
  expect(await listLockStates(otherUser)).toEqual([true, true]);
});

it('keeps the tracks that Premium unlocked after it expires', async () => {
  const { client } = await startCatalogServer();
  const { premiumUntil } = await client.purchaseProduct('premium_monthly');

  setSystemTime(premiumUntil);

  expect(await listLockStates(client)).toEqual([false, false]);
});
