import {
  createLocalJWKSet,
  errors,
  exportJWK,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { expect, it } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import { startTestServer } from '../../test/support/testServer.js';
import { createIdentityVerifier } from './identityVerifier.js';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const LOCAL_KEY_SET = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });
const APPLE_CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'apple-client',
  sub: 'subject-1',
  email: 'dj@example.com',
  exp: Math.floor(Date.now() / 1000) + 3600,
};
const GOOGLE_CLAIMS = {
  ...APPLE_CLAIMS,
  iss: 'https://accounts.google.com',
  aud: 'google-client',
};
const INVALID_TOKEN_ERROR = matchError(401, 'invalid_identity_token');

function startPlatformServer(keySet = LOCAL_KEY_SET) {
  const config = {
    APPLE_CLIENT_IDS: ['apple-client'],
    GOOGLE_CLIENT_IDS: ['google-client'],
  };
  return startTestServer({
    identityVerifier: createIdentityVerifier(config, {
      apple: keySet,
      google: keySet,
    }),
  });
}

function signToken(claims, key = privateKey) {
  return new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(key);
}

function signIn({ anonymousClient }, identityToken, provider = 'apple') {
  return anonymousClient.request('POST', '/auth/platform', {
    provider,
    identityToken,
  });
}

it.each([
  ['apple', APPLE_CLAIMS],
  ['google', GOOGLE_CLAIMS],
])(
  'finds the same %s account after its e-mail changes',
  async (provider, claims) => {
    const server = await startPlatformServer();

    const first = await signIn(server, await signToken(claims), provider);
    const second = await signIn(
      server,
      await signToken({ ...claims, email: 'New@example.com' }),
      provider,
    );

    expect(second.body.user).toMatchObject({
      id: first.body.user.id,
      email: 'new@example.com',
    });
  },
);

it.each([
  ['another issuer', { iss: GOOGLE_CLAIMS.iss }],
  ['another audience', { aud: GOOGLE_CLAIMS.aud }],
  ['a past expiry', { exp: 1_000_000_000 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('refuses a token with %s', async (_description, claims) => {
  const token = await signToken({ ...APPLE_CLAIMS, ...claims });

  expect(await signIn(await startPlatformServer(), token)).toEqual(
    INVALID_TOKEN_ERROR,
  );
});

it('refuses a token signed by another key', async () => {
  const token = await signToken(
    APPLE_CLAIMS,
    (await generateKeyPair('RS256')).privateKey,
  );

  expect(await signIn(await startPlatformServer(), token)).toEqual(
    INVALID_TOKEN_ERROR,
  );
});

it('refuses an unsigned token', async () => {
  const token = new UnsecuredJWT(APPLE_CLAIMS).encode();

  expect(await signIn(await startPlatformServer(), token)).toEqual(
    INVALID_TOKEN_ERROR,
  );
});

it('reports an unreachable key set as unavailable', async () => {
  const server = await startPlatformServer(() =>
    Promise.reject(new errors.JWKSTimeout()),
  );

  expect(await signIn(server, await signToken(APPLE_CLAIMS))).toEqual(
    matchError(501, 'platform_unavailable'),
  );
});

it('does not take over a password account with the same e-mail', async () => {
  const server = await startPlatformServer();
  const { userId } = await createClient(server, { email: APPLE_CLAIMS.email });

  const { body } = await signIn(server, await signToken(APPLE_CLAIMS));

  expect(body.user.id).not.toBe(userId);
});

it('is not taken over by a sign-up with the same e-mail', async () => {
  const server = await startPlatformServer();
  const { body } = await signIn(server, await signToken(APPLE_CLAIMS));

  const { userId } = await createClient(server, { email: APPLE_CLAIMS.email });

  expect(userId).not.toBe(body.user.id);
});

it('sends no password reset code to a platform account', async () => {
  const server = await startPlatformServer();
  await signIn(server, await signToken(APPLE_CLAIMS));

  await server.anonymousClient.post('/auth/password-reset', {
    email: APPLE_CLAIMS.email,
  });

  expect(server.mailer.findLastMessage(APPLE_CLAIMS.email)).toBeUndefined();
});
