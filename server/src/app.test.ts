import { readFileSync } from 'node:fs';
import { pino } from 'pino';
import { expect, it } from 'vitest';
import { createClient, matchError } from '../test/support/ApiClient.js';
import { startTestServer } from '../test/support/testServer.js';

const { paths } = JSON.parse(
  readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'),
);
const OPERATIONS = Object.entries(paths).flatMap(([path, methods]) =>
  Object.keys(methods).map(method => ({ method: method.toUpperCase(), path })),
);

it('reports health without a token', async () => {
  const { anonymousClient } = await startTestServer();

  expect(await anonymousClient.get('/health')).toEqual({ status: 'ok' });
});

it('requires a token on every route except health and sign-in', async () => {
  const { anonymousClient } = await startTestServer();

  const publicPaths = [];
  for (const { method, path } of OPERATIONS) {
    const { body } = await anonymousClient.request(method, path);
    if (body.code !== 'unauthorized') publicPaths.push(path);
  }

  expect(publicPaths).toEqual([
    '/health',
    '/auth/sign-up',
    '/auth/sign-in',
    '/auth/platform',
    '/auth/password-reset',
    '/auth/password-reset/confirm',
  ]);
});

it("answers not_found on every route with another user's id in its path", async () => {
  const server = await startTestServer();
  const owner = await createClient(server, { credits: 10 });
  const otherUser = await createClient(server);
  const job = await owner.waitForJob(await owner.createGenerationJob(), {
    status: 'done',
  });
  const ids = { trackId: job.trackId, jobId: job.id, fileName: 'peaks.bin' };
  const operations = OPERATIONS.filter(({ path }) => path.includes('{'));
  // The owner's deletion must come after the owner's other requests.
  operations.sort((first, second) => second.method.localeCompare(first.method));

  expect(operations).toHaveLength(7);
  for (const { method, path } of operations) {
    const url = path.replaceAll(/\{(\w+)\}/g, (_, name) => ids[name]);
    const body =
      method === 'PUT' ? { editedAt: new Date().toISOString() } : undefined;
    expect(await otherUser.request(method, url, body), path).toEqual(
      matchError(404, 'not_found'),
    );
    expect((await owner.request(method, url, body)).status, path).toBeLessThan(
      300,
    );
  }
});

it("answers not_found on every route with another user's id in its body", async () => {
  const server = await startTestServer();
  const { id: trackId } = await (await createClient(server)).uploadTrack();
  const otherUser = await createClient(server, { credits: 10 });

  const responses = [
    await otherUser.requestSeparation(trackId),
    await otherUser.requestGeneration({ trackId }),
    await otherUser.request('POST', '/unlocks', {
      trackId,
      receipt: 'fake-reward:1',
    }),
  ];

  expect(responses).toEqual(Array(3).fill(matchError(404, 'not_found')));
});

it("lists none of another user's tracks, jobs or ledger entries", async () => {
  const server = await startTestServer();
  await (await createClient(server, { credits: 10 })).createGenerationJob();
  const otherUser = await createClient(server);

  expect(await otherUser.listTracks()).toEqual([]);
  expect(await otherUser.listJobs()).toEqual([]);
  expect(await otherUser.listLedgerDeltas()).toEqual([]);
});

it('uses the error format for an unknown route', async () => {
  const { anonymousClient } = await startTestServer();

  expect(await anonymousClient.request('GET', '/missing')).toEqual(
    matchError(404, 'not_found'),
  );
});

it('uses the error format for malformed JSON', async () => {
  const { anonymousClient } = await startTestServer();

  const response = await anonymousClient.request(
    'POST',
    '/auth/sign-in',
    Buffer.from('{"email":'),
    {
      'content-type': 'application/json',
    },
  );

  expect(response).toEqual(matchError(400, 'invalid_request'));
});

it('keeps the message of an unexpected error out of the response', async () => {
  const server = await startTestServer({
    purchaseVerifier: {
      verifyPurchase: () => Promise.reject(new Error('secret')),
    },
  });
  const client = await createClient(server);

  expect(
    await client.request('POST', '/purchases', { receipt: 'any' }),
  ).toEqual({
    status: 500,
    body: { code: 'internal_error', message: 'Unexpected server error' },
  });
});

it('logs no token, password, file name or prompt', async () => {
  let log = '';
  const logger = pino({ level: 'debug' }, { write: line => (log += line) });
  const client = await createClient(await startTestServer({ logger }), {
    password: 'private password',
    credits: 10,
  });

  await client.uploadTrack({ fileName: 'private.wav' });
  await client.waitForJob(
    await client.createGenerationJob({ prompt: 'private prompt' }),
    { status: 'done' },
  );

  expect(log).toContain('"path":"/tracks"');
  expect(log).not.toContain('private');
  expect(log).not.toContain(client.token);
});
