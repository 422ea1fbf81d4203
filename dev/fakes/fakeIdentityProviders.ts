import type { IdentityProvider } from '../../src/services/platform/IdentityProvider';

function createFakeProvider(name: IdentityProvider['name']): IdentityProvider {
  return {
    name,
    requestIdentityToken: async () => `fake-identity:${name}@splitwax.test`,
  };
}

/** Only the development server accepts their tokens. */
export const fakeIdentityProviders = [
  createFakeProvider('apple'),
  createFakeProvider('google'),
];
