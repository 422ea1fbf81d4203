import type { KeyValueStore } from '../../src/services/platform/KeyValueStore';
import type { TokenStore } from '../../src/services/platform/TokenStore';

const TOKEN_KEY = 'fakeKeychainToken';

export class FakeTokenStore implements TokenStore {
  constructor(private readonly keyValueStore: KeyValueStore) {}

  async readToken() {
    return this.keyValueStore.getItem(TOKEN_KEY);
  }

  async writeToken(token: string) {
    this.keyValueStore.setItem(TOKEN_KEY, token);
  }

  async removeToken() {
    this.keyValueStore.removeItem(TOKEN_KEY);
  }
}
