import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../services/platform/TokenStore';

const ENTRY = { service: 'session' };

export const tokenStore: TokenStore = {
  async readToken() {
    const credentials = await Keychain.getGenericPassword(ENTRY);
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    await Keychain.setGenericPassword('token', token, {
      ...ENTRY,
      // Both leave the token readable while the screen is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeToken() {
    await Keychain.resetGenericPassword(ENTRY);
  },
};
