import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { IdentityProvider } from '../services/platform/IdentityProvider';
import type { BuildConfig } from './buildConfig';

function isAppleCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === appleAuth.Error.CANCELED
  );
}

async function requestAppleToken(): Promise<string | null> {
  try {
    const { identityToken } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple returned no identityToken');
    return identityToken;
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

async function requestGoogleToken(config: BuildConfig): Promise<string | null> {
  GoogleSignin.configure({
    webClientId: config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // The app keeps its own session. Google's would skip the account chooser at the next sign-in.
  await GoogleSignin.signOut();
  if (!response.data.idToken) throw new Error('Google returned no idToken');
  return response.data.idToken;
}

/** Returns the providers that the platform supports and `config` enables. */
export function createIdentityProviders(
  config: BuildConfig,
): IdentityProvider[] {
  const providers: IdentityProvider[] = [];
  if (config.SIGN_IN_WITH_APPLE && appleAuth.isSupported) {
    providers.push({ name: 'apple', requestIdentityToken: requestAppleToken });
  }
  // Google identifies the Android app by its signature, so only iOS has a client id of its own.
  if (
    config.GOOGLE_WEB_CLIENT_ID &&
    (Platform.OS === 'android' || config.GOOGLE_IOS_CLIENT_ID)
  ) {
    providers.push({
      name: 'google',
      requestIdentityToken: () => requestGoogleToken(config),
    });
  }
  return providers;
}
