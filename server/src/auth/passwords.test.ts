import { expect, it } from 'vitest';
import {
  ApiClient,
  createClient,
  matchError,
} from '../../test/support/ApiClient.js';
import {
  setSystemTime,
  startTestServer,
} from '../../test/support/testServer.js';
import { sessions, users } from '../db/schema.js';

const CREDENTIALS = { email: 'dj@example.com', password: 'correct horse' };

it('creates a free account without credits', async () => {
  setSystemTime('2030-03-17T12:00:00Z');
  const client = await createClient(await startTestServer(), CREDENTIALS);

  expect(await client.getMe()).toEqual({
    id: expect.any(String),
    email: 'dj@example.com',
    premium: false,
    premiumUntil: null,
    credits: 0,
    freeSeparationsUsed: 0,
    freeSeparationLimit: 3,
    periodStart: '2030-03-01',
  });
});

it('ignores the case and surrounding spaces of an e-mail address', async () => {
  const server = await startTestServer();
  const { userId } = await createClient(server, CREDENTIALS);

  const { user } = await server.anonymousClient.post('/auth/sign-in', {
    ...CREDENTIALS,
    email: ' DJ@Example.com ',
  });

  expect(user.id).toBe(userId);
});

it('accepts a password in either Unicode composition', async () => {
  const server = await startTestServer();
  const { userId } = await createClient(server, {
    ...CREDENTIALS,
    password: 'caf\u00e9 au lait',
  });

  const { user } = await server.anonymousClient.post('/auth/sign-in', {
    ...CREDENTIALS,
    password: 'cafe\u0301 au lait',
  });

  expect(user.id).toBe(userId);
});

it('creates one account from concurrent sign-ups with one address', async () => {
  const { anonymousClient } = await startTestServer();

  const responses = await Promise.all(
    [1, 2].map(() =>
      anonymousClient.request('POST', '/auth/sign-up', CREDENTIALS),
    ),
  );

  expect(responses.filter(({ status }) => status !== 201)).toEqual([
    matchError(409, 'email_taken'),
  ]);
});

it.each([{ email: 'dj@' }, { password: '1234567' }])(
  'refuses a sign-up with %o',
  async fields => {
    const { anonymousClient } = await startTestServer();

    expect(
      await anonymousClient.request('POST', '/auth/sign-up', {
        ...CREDENTIALS,
        ...fields,
      }),
    ).toEqual(matchError(400, 'invalid_request'));
  },
);

it.each([{ password: 'wrong horse' }, { email: 'other@example.com' }])(
  'answers 401 to a sign-in with %o',
  async fields => {
    const server = await startTestServer();
    await createClient(server, CREDENTIALS);

    expect(
      await server.anonymousClient.request('POST', '/auth/sign-in', {
        ...CREDENTIALS,
        ...fields,
      }),
    ).toEqual(matchError(401, 'invalid_credentials'));
  },
);

it('stores only hashes of the password and the token', async () => {
  const server = await startTestServer();
  const { token } = await createClient(server, CREDENTIALS);

  const rows = JSON.stringify(
    [users, sessions].map(table =>
      server.context.database.select().from(table).all(),
    ),
  );

  expect(rows).toContain('$argon2id$');
  expect(rows).not.toContain(CREDENTIALS.password);
  expect(rows).not.toContain(token);
});

it('revokes only the token that signs out', async () => {
  const server = await startTestServer();
  const firstDevice = await createClient(server, CREDENTIALS);
  const { token } = await server.anonymousClient.post(
    '/auth/sign-in',
    CREDENTIALS,
  );

  await firstDevice.post('/auth/sign-out');

  expect(await firstDevice.request('GET', '/me')).toEqual(
    matchError(401, 'unauthorized'),
  );
  expect(await new ApiClient(server, token).getMe()).toMatchObject({
    id: firstDevice.userId,
  });
});

it('expires a token after 180 days', async () => {
  setSystemTime('2030-01-01T00:00:00Z');
  const client = await createClient(await startTestServer());

  setSystemTime('2030-06-29T23:59:00Z');
  expect((await client.request('GET', '/me')).status).toBe(200);
  setSystemTime('2030-06-30T00:01:00Z');
  expect(await client.request('GET', '/me')).toEqual(
    matchError(401, 'unauthorized'),
  );
});

it('rate-limits the auth routes and no others', async () => {
  const server = await startTestServer({
    environment: { AUTH_RATE_LIMIT: '2' },
  });
  const client = await createClient(server, CREDENTIALS);
  await server.anonymousClient.post('/auth/sign-in', CREDENTIALS);

  expect(
    await server.anonymousClient.request('POST', '/auth/sign-in', CREDENTIALS),
  ).toEqual(matchError(429, 'rate_limited'));
  expect((await client.request('GET', '/me')).status).toBe(200);
});
