import { expect, it } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import {
  setSystemTime,
  startTestServer,
} from '../../test/support/testServer.js';

const PURCHASE = { receipt: 'fake-purchase:credits_50:transaction-1' };

it('credits a purchase and records it in the ledger', async () => {
  const client = await createClient(await startTestServer());

  expect(await client.post('/purchases', PURCHASE)).toMatchObject({
    credits: 50,
  });
  expect((await client.get('/me/ledger')).entries).toMatchObject([
    { delta: 50, reason: 'purchase', jobId: null },
  ]);
});

it('credits a receipt once when it is sent 20 times concurrently', async () => {
  const client = await createClient(await startTestServer());

  await Promise.all(
    Array.from({ length: 20 }, () => client.post('/purchases', PURCHASE)),
  );

  expect(await client.getMe()).toMatchObject({ credits: 50 });
});

it("grants nothing for another user's receipt", async () => {
  const server = await startTestServer();
  await (await createClient(server)).post('/purchases', PURCHASE);
  const otherUser = await createClient(server);

  expect(await otherUser.request('POST', '/purchases', PURCHASE)).toEqual(
    matchError(409, 'receipt_already_used'),
  );
  expect(await otherUser.getMe()).toMatchObject({ credits: 0 });
});

it("grants nothing for a deleted account's receipt", async () => {
  const server = await startTestServer();
  const buyer = await createClient(server);
  await buyer.post('/purchases', PURCHASE);
  await buyer.delete('/me');
  const newUser = await createClient(server);

  expect(await newUser.request('POST', '/purchases', PURCHASE)).toEqual(
    matchError(409, 'receipt_already_used'),
  );
});

it('refuses a receipt that the verifier rejects', async () => {
  const client = await createClient(await startTestServer());

  expect(
    await client.request('POST', '/purchases', { receipt: 'forged' }),
  ).toEqual(matchError(400, 'invalid_receipt'));
});

it('ends Premium at premiumUntil', async () => {
  setSystemTime('2030-04-01T00:00:00Z');
  const client = await createClient(await startTestServer());
  expect(await client.purchaseProduct('premium_monthly')).toMatchObject({
    premium: true,
    premiumUntil: '2030-05-01T00:00:00.000Z',
  });

  setSystemTime('2030-05-01T00:00:00Z');

  expect(await client.getMe()).toMatchObject({ premium: false });
});

it('does not shorten Premium when an older renewal is restored', async () => {
  const verifyPurchase = async date => ({
    transactionId: date,
    productId: 'premium_monthly',
    expiresAt: new Date(date),
  });
  const client = await createClient(
    await startTestServer({ purchaseVerifier: { verifyPurchase } }),
  );
  await client.post('/purchases', { receipt: '2030-06-01' });

  const user = await client.post('/purchases', { receipt: '2030-05-01' });

  expect(user.premiumUntil).toBe('2030-06-01T00:00:00.000Z');
});
