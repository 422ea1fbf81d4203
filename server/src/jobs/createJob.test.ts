import { expect, it } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import {
  createSeededClient,
  startTestServer,
} from '../../test/support/testServer.js';

it.each([
  [120, 10],
  [121, 15],
])('charges a generation of %i s %i credits', async (lengthSec, creditCost) => {
  const client = await createClient(await startTestServer(), { credits: 20 });

  expect(await client.createGenerationJob({ lengthSec })).toMatchObject({
    creditCost,
  });
  expect(await client.getMe()).toMatchObject({ credits: 20 - creditCost });
});

it('debits and creates nothing when the balance is too low', async () => {
  const client = await createSeededClient(await startTestServer(), {
    credits: 9,
  });

  expect(await client.requestGeneration()).toEqual(
    matchError(402, 'insufficient_credits'),
  );
  expect(await client.listLedgerDeltas()).toEqual([9]);
  expect(await client.listTracks()).toEqual([]);
});

it('does not overspend under 20 concurrent requests', async () => {
  const client = await createSeededClient(await startTestServer(), {
    credits: 35,
  });

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => client.requestGeneration()),
  );

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
  expect(await client.getMe()).toMatchObject({ credits: 5 });
});

it('debits once for 20 concurrent requests with one idempotency key', async () => {
  const client = await createClient(await startTestServer(), { credits: 20 });

  const jobs = await Promise.all(
    Array.from({ length: 20 }, () =>
      client.createGenerationJob({ idempotencyKey: 'key' }),
    ),
  );

  expect(new Set(jobs.map(job => job.id)).size).toBe(1);
  expect(await client.getMe()).toMatchObject({ credits: 10 });
});

it('counts a separation once when its request is repeated after a restart', async () => {
  const server = await startTestServer();
  const client = await createClient(server);
  const track = await client.uploadTrack();
  const first = await client.requestSeparation(track.id, 'key');

  await server.restart();
  const second = await client.requestSeparation(track.id, 'key');

  expect(second).toMatchObject({ status: 201, body: { id: first.body.id } });
  expect(await client.getMe()).toMatchObject({ freeSeparationsUsed: 1 });
});

it('refuses an idempotency key that was used with another body', async () => {
  const client = await createClient(await startTestServer(), { credits: 20 });
  await client.createGenerationJob({ idempotencyKey: 'key', key: '8A' });

  expect(
    await client.requestGeneration({ idempotencyKey: 'key', key: '9A' }),
  ).toEqual(matchError(409, 'idempotency_conflict'));
});

it('scopes an idempotency key to its user', async () => {
  const server = await startTestServer();
  const clients = [
    await createClient(server, { credits: 10 }),
    await createClient(server, { credits: 10 }),
  ];

  const jobs = await Promise.all(
    clients.map(client =>
      client.createGenerationJob({ idempotencyKey: 'key' }),
    ),
  );

  expect(jobs[0].id).not.toBe(jobs[1].id);
});

it('refuses a second job for a track that has not failed', async () => {
  const client = await createClient(await startTestServer());
  const { trackId } = await client.createSeparationJob();

  expect(await client.requestSeparation(trackId)).toEqual(
    matchError(409, 'job_conflict'),
  );
});

it('refuses to generate into an imported track', async () => {
  const client = await createClient(await startTestServer(), { credits: 10 });
  const { id: trackId } = await client.uploadTrack();

  expect(await client.requestGeneration({ trackId })).toEqual(
    matchError(409, 'job_conflict'),
  );
});

it('refuses a 21st unfinished job', async () => {
  const server = await startTestServer();
  const client = await createSeededClient(server, { credits: 210 });
  server.dispatcher.holdNextJob(client.userId);
  await Promise.all(
    Array.from({ length: 20 }, () => client.createGenerationJob()),
  );

  expect(await client.requestGeneration()).toEqual(
    matchError(429, 'too_many_jobs'),
  );
  expect(await client.getMe()).toMatchObject({ credits: 10 });
});

it.each([
  { prompt: ' 9 letters ' },
  { prompt: 'x'.repeat(301) },
  { bpm: 69 },
  { bpm: 181 },
  { lengthSec: 59 },
  { lengthSec: 181 },
  { key: '13A' },
])('refuses a generation with %o', async fields => {
  const client = await createClient(await startTestServer());

  expect(await client.requestGeneration(fields)).toEqual(
    matchError(400, 'invalid_request'),
  );
});
