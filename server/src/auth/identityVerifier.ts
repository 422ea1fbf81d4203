import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import type { Config } from '../config.js';
import { ApiError } from '../http/ApiError.js';
import { emailSchema, type PlatformProvider } from './schemas.js';

export interface PlatformIdentity {
  provider: PlatformProvider;
  subject: string;
  email: string;
}

export interface IdentityVerifier {
  /** Rejects with an `ApiError` when the token is invalid or the provider is unavailable. */
  verifyIdentity(
    provider: PlatformProvider,
    identityToken: string,
  ): Promise<PlatformIdentity>;
}

const ISSUERS = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

const REMOTE_KEY_SETS = {
  apple: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
  google: createRemoteJWKSet(
    new URL('https://www.googleapis.com/oauth2/v3/certs'),
  ),
};

const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

const claimsSchema = z.object({ sub: z.string().min(1), email: emailSchema });

function convertVerificationError(error: unknown): ApiError {
  const isTokenInvalid =
    error instanceof z.ZodError ||
    (error instanceof errors.JOSEError &&
      !KEY_SET_ERROR_CODES.includes(error.code));
  return isTokenInvalid
    ? new ApiError(
        'invalid_identity_token',
        `identityToken is invalid: ${error}`,
      )
    : new ApiError(
        'platform_unavailable',
        `The key set is unavailable: ${error}`,
      );
}

export function createIdentityVerifier(
  config: Config,
  keySets: Record<PlatformProvider, JWTVerifyGetKey> = REMOTE_KEY_SETS,
): IdentityVerifier {
  const audiences = {
    apple: config.APPLE_CLIENT_IDS,
    google: config.GOOGLE_CLIENT_IDS,
  };
  return {
    async verifyIdentity(provider, identityToken) {
      if (audiences[provider].length === 0) {
        throw new ApiError(
          'platform_unavailable',
          `No client id is configured for provider ${provider}`,
        );
      }
      try {
        const { payload } = await jwtVerify(identityToken, keySets[provider], {
          algorithms: ['RS256'],
          issuer: ISSUERS[provider],
          audience: audiences[provider],
          requiredClaims: ['exp'],
        });
        const { sub, email } = claimsSchema.parse(payload);
        return { provider, subject: sub, email };
      } catch (error) {
        throw convertVerificationError(error);
      }
    },
  };
}
