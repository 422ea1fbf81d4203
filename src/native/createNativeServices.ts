import type { PlatformServices } from '../services/platform/PlatformServices';
import { createNativeAudioBackend } from './audio/createNativeAudioBackend';
import type { BuildConfig } from './buildConfig';
import { createCrashReporter } from './crashReporting/createCrashReporter';
import { device } from './device';
import { filePicker } from './filePicker';
import { removeSharedCopy } from './fileSharing';
import { fileStore } from './fileStore';
import { createIdentityProviders } from './identityProviders';
import { networkMonitor } from './networkMonitor';
import type { RealmStores } from './realm/realmStores';
import { tokenStore } from './tokenStore';

type NativeServices = Omit<
  PlatformServices,
  'apiUrl' | 'adService' | 'billingService' | keyof RealmStores
>;

/** Returns the services that debug and release builds share. Call once per process. */
export function createNativeServices(config: BuildConfig): NativeServices {
  const crashReporter = createCrashReporter(config.SENTRY_DSN);
  removeSharedCopy().catch(error =>
    crashReporter.reportError(error, 'removeSharedCopy'),
  );
  return {
    audioBackend: createNativeAudioBackend(),
    crashReporter,
    device,
    filePicker,
    fileStore,
    identityProviders: createIdentityProviders(config),
    networkMonitor,
    tokenStore,
  };
}
