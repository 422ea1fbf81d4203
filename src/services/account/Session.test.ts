import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { FakeTokenStore } from '../../../dev/fakes/FakeTokenStore';
import { Session } from './Session';

const USER = { id: 'user-1', email: 'dj@splitwax.test' };
const UNAUTHORIZED_RESPONSE = {
  status: 401,
  data: { code: 'unauthorized', message: 'The token has expired' },
};

async function createSignedInSession() {
  const platform = {
    apiUrl: 'https://api.splitwax.test',
    httpAdapter: jest.fn(async () => ({ status: 204 })),
    keyValueStore: new FakeKeyValueStore(),
    tokenStore: new FakeTokenStore(new FakeKeyValueStore()),
  };
  const session = new Session(platform);
  await session.start({ token: 'first-token', user: USER });
  return { session, platform };
}

it('sends the saved token after a restart', async () => {
  const { platform } = await createSignedInSession();
  const session = new Session(platform);

  await session.restoreToken();
  await session.apiClient.sendRequest({ url: '/me' });

  const [{ headers }] = platform.httpAdapter.mock.lastCall;
  expect(headers.Authorization).toBe('Bearer first-token');
});

it('keeps the token out of the key-value store', async () => {
  const { keyValueStore } = (await createSignedInSession()).platform;

  const values = keyValueStore.getKeys().map(key => keyValueStore.getItem(key));

  expect(values.join()).not.toContain('first-token');
});

it('keeps the account open when the token expires', async () => {
  const { session, platform } = await createSignedInSession();
  platform.httpAdapter.mockResolvedValue(UNAUTHORIZED_RESPONSE);

  await session.apiClient.sendRequest({ url: '/me' }).catch(() => {});

  expect(session.store.getState()).toEqual({ user: USER, isExpired: true });
});

it('ignores a late refusal of a replaced token', async () => {
  const { session, platform } = await createSignedInSession();
  platform.httpAdapter.mockImplementation(async () => {
    await session.start({ token: 'second-token', user: USER });
    return UNAUTHORIZED_RESPONSE;
  });

  await session.apiClient.sendRequest({ url: '/me' }).catch(() => {});

  expect(session.store.getState().isExpired).toBe(false);
});

it('revokes the token on sign-out', async () => {
  const { session, platform } = await createSignedInSession();

  await session.signOut();

  expect(platform.httpAdapter.mock.lastCall[0]).toMatchObject({
    url: '/auth/sign-out',
    headers: { Authorization: 'Bearer first-token' },
  });
});

it('signs out while the server is unreachable', async () => {
  const { session, platform } = await createSignedInSession();
  platform.httpAdapter.mockRejectedValue(new Error('Network Error'));

  await session.signOut();

  expect(await platform.tokenStore.readToken()).toBeNull();
});

it("reads a proxy's error page as server_unreachable", async () => {
  const { session, platform } = await createSignedInSession();
  platform.httpAdapter.mockResolvedValue({ status: 502, data: 'Bad Gateway' });

  await expect(
    session.apiClient.sendRequest({ url: '/me' }),
  ).rejects.toMatchObject({ code: 'server_unreachable' });
});
