import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createIdentityProviders } from './identityProviders';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const FULL_CONFIG = {
  SIGN_IN_WITH_APPLE: true,
  GOOGLE_WEB_CLIENT_ID: 'web',
  GOOGLE_IOS_CLIENT_ID: 'ios',
};

function createProviders(platform, config) {
  Platform.OS = platform;
  appleAuth.isSupported = platform === 'ios';
  return createIdentityProviders(config);
}

function requestToken(providerName) {
  return createProviders('ios', FULL_CONFIG)
    .find(({ name }) => name === providerName)
    .requestIdentityToken();
}

function createAppleError(code) {
  return Object.assign(new Error('Authorization failed'), { code });
}

beforeEach(() => jest.resetAllMocks());

it.each([
  ['ios', FULL_CONFIG, ['apple', 'google']],
  ['android', FULL_CONFIG, ['google']],
  ['ios', { GOOGLE_WEB_CLIENT_ID: 'web' }, []],
  ['android', { GOOGLE_WEB_CLIENT_ID: 'web' }, ['google']],
  ['android', {}, []],
])('on %s with %j offers %j', (platform, config, expectedNames) => {
  const names = createProviders(platform, config).map(({ name }) => name);

  expect(names).toEqual(expectedNames);
});

it('returns null when the Apple sheet is cancelled', async () => {
  appleAuth.performRequest.mockRejectedValue(createAppleError('1001'));

  expect(await requestToken('apple')).toBeNull();
});

it('rejects when the Apple request fails', async () => {
  appleAuth.performRequest.mockRejectedValue(createAppleError('1004'));

  await expect(requestToken('apple')).rejects.toThrow('Authorization failed');
});

it('returns null when the Google sheet is cancelled', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestToken('google')).toBeNull();
});

it('returns the Google token and keeps no Google session', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'jwt' },
  });

  expect(await requestToken('google')).toBe('jwt');
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});
