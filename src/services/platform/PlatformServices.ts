import type { AxiosAdapter } from 'axios';
import type { AudioBackend } from '../../audio/AudioBackend';
import type { AdService } from './AdService';
import type { BillingService } from './BillingService';
import type { CrashReporter } from './CrashReporter';
import type { Device } from './Device';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { IdentityProvider } from './IdentityProvider';
import type { KeyValueStore } from './KeyValueStore';
import type { LibraryStore } from './LibraryStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { TokenStore } from './TokenStore';

/** Everything that an entry point passes to `App`. */
export interface PlatformServices {
  apiUrl: string;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  audioBackend: AudioBackend;
  crashReporter: CrashReporter;
  device: Device;
  filePicker: FilePicker;
  fileStore: FileStore;
  identityProviders: IdentityProvider[];
  keyValueStore: KeyValueStore;
  libraryStore: LibraryStore;
  networkMonitor: NetworkMonitor;
  tokenStore: TokenStore;
  /** Without a provider the app says that videos are unavailable. */
  adService: AdService | null;
  /** Without a provider the app says that purchases are unavailable. */
  billingService: BillingService | null;
}
