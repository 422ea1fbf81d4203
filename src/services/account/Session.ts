import type { StoreApi } from 'zustand/vanilla';
import { ApiClient } from '../../api/ApiClient';
import { revokeToken } from '../../api/auth';
import type {
  Session as SessionResponse,
  User,
} from '../../api/generated/types.gen';
import { createPersistedStore } from '../createPersistedStore';
import type { PlatformServices } from '../platform/PlatformServices';

interface SessionState {
  /** The account as last fetched, so that the app opens offline. */
  user: User | null;
  /** The server refused the token. The account stays open, so that playback continues. */
  isExpired: boolean;
}

const SIGNED_OUT_STATE: SessionState = { user: null, isExpired: false };

export class Session {
  readonly store: StoreApi<SessionState>;
  readonly apiClient: ApiClient;

  constructor(private readonly platform: PlatformServices) {
    this.store = createPersistedStore(
      platform.keyValueStore,
      'session',
      SIGNED_OUT_STATE,
    );
    this.apiClient = new ApiClient({
      baseUrl: platform.apiUrl,
      adapter: platform.httpAdapter,
      onUnauthorized: () =>
        this.store.setState(({ user }) => ({ isExpired: user !== null })),
    });
  }

  async restoreToken(): Promise<void> {
    try {
      this.apiClient.setToken(await this.platform.tokenStore.readToken());
    } catch (error) {
      // Without a token the first request marks the session as expired.
      this.platform.crashReporter.reportError(error, 'readToken');
    }
  }

  async start({ token, user }: SessionResponse): Promise<void> {
    await this.platform.tokenStore.writeToken(token);
    this.apiClient.setToken(token);
    this.store.setState({ user, isExpired: false });
  }

  /** Ignores a response that arrives after its account was signed out. */
  updateUser(user: User): void {
    if (this.store.getState().user?.id === user.id) {
      this.store.setState({ user, isExpired: false });
    }
  }

  /** Works offline: the phone forgets the token whether or not the server revokes it. */
  async signOut(): Promise<void> {
    revokeToken(this.apiClient).catch(() => {});
    await this.end();
  }

  async end(): Promise<void> {
    this.apiClient.setToken(null);
    this.store.setState(SIGNED_OUT_STATE);
    await this.platform.tokenStore.removeToken();
  }
}
