import type { ApiClient } from './ApiClient';
import type {
  PasswordResetConfirmation,
  PlatformSignInRequest,
  Session,
  SignInRequest,
  SignUpRequest,
} from './generated/types.gen';
import { zSession } from './generated/zod.gen';

function createSession(
  client: ApiClient,
  url: string,
  data: object,
): Promise<Session> {
  return client.fetchJson(zSession, { method: 'POST', url, data });
}

export function signUp(client: ApiClient, request: SignUpRequest) {
  return createSession(client, '/auth/sign-up', request);
}

export function signIn(client: ApiClient, request: SignInRequest) {
  return createSession(client, '/auth/sign-in', request);
}

export function signInWithPlatform(
  client: ApiClient,
  request: PlatformSignInRequest,
) {
  return createSession(client, '/auth/platform', request);
}

export function confirmPasswordReset(
  client: ApiClient,
  confirmation: PasswordResetConfirmation,
) {
  return createSession(client, '/auth/password-reset/confirm', confirmation);
}

export async function requestPasswordReset(client: ApiClient, email: string) {
  await client.sendRequest({
    method: 'POST',
    url: '/auth/password-reset',
    data: { email },
  });
}

export async function revokeToken(client: ApiClient) {
  await client.sendRequest({ method: 'POST', url: '/auth/sign-out' });
}
