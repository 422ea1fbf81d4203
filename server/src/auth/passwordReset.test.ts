import { expect, it } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import {
  setSystemTime,
  startTestServer,
} from '../../test/support/testServer.js';

const email = 'dj@example.com';
const INVALID_CODE_ERROR = matchError(400, 'invalid_reset_code');

async function requestCode({ anonymousClient, mailer }) {
  await anonymousClient.post('/auth/password-reset', { email });
  return /\d{8}/.exec(mailer.findLastMessage(email).text)[0];
}

async function startReset() {
  const server = await startTestServer();
  const client = await createClient(server, {
    email,
    password: 'old password',
  });
  return { server, client, code: await requestCode(server) };
}

function confirmReset({ anonymousClient }, code, fields = {}) {
  return anonymousClient.request('POST', '/auth/password-reset/confirm', {
    email,
    code,
    password: 'new password',
    ...fields,
  });
}

it('replaces the password', async () => {
  const { server, code } = await startReset();
  const signIn = password =>
    server.anonymousClient.request('POST', '/auth/sign-in', {
      email,
      password,
    });

  await confirmReset(server, code);

  expect((await signIn('new password')).status).toBe(200);
  expect((await signIn('old password')).status).toBe(401);
});

it('revokes existing tokens', async () => {
  const { server, client, code } = await startReset();

  await confirmReset(server, code);

  expect(await client.request('GET', '/me')).toEqual(
    matchError(401, 'unauthorized'),
  );
});

it('accepts a code once', async () => {
  const { server, code } = await startReset();

  const responses = await Promise.all(
    [1, 2].map(() => confirmReset(server, code)),
  );

  expect(responses.filter(({ status }) => status !== 200)).toEqual([
    INVALID_CODE_ERROR,
  ]);
});

it('refuses a code after 15 minutes', async () => {
  const { server, code } = await startReset();

  setSystemTime(Date.now() + 15 * 60_000);

  expect(await confirmReset(server, code)).toEqual(INVALID_CODE_ERROR);
});

it('refuses a code after five wrong guesses', async () => {
  const { server, code } = await startReset();
  const wrongCode = code === '00000000' ? '11111111' : '00000000';

  for (let count = 0; count < 5; count++) await confirmReset(server, wrongCode);

  expect(await confirmReset(server, code)).toEqual(INVALID_CODE_ERROR);
});

it('refuses a code that a newer one replaced', async () => {
  const { server, code } = await startReset();

  await requestCode(server);

  expect(await confirmReset(server, code)).toEqual(INVALID_CODE_ERROR);
});

it("refuses another account's code", async () => {
  const { server, code } = await startReset();
  await createClient(server, { email: 'other@example.com' });

  expect(
    await confirmReset(server, code, { email: 'other@example.com' }),
  ).toEqual(INVALID_CODE_ERROR);
});

it('succeeds without sending mail for an unknown address', async () => {
  const { anonymousClient, mailer } = await startTestServer();

  await anonymousClient.post('/auth/password-reset', { email });

  expect(mailer.findLastMessage(email)).toBeUndefined();
});
