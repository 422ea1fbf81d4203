import { Session } from './account/Session';
import { createPersistedStore } from './createPersistedStore';
import type { PlatformServices } from './platform/PlatformServices';

interface Settings {
  themeName: 'dark' | 'light';
}

/** Creates the services that outlive a sign-out. */
export function createAppServices(platform: PlatformServices) {
  const session = new Session(platform);
  const settingsStore = createPersistedStore<Settings>(
    platform.keyValueStore,
    'settings',
    { themeName: 'dark' },
  );
  return { platform, session, apiClient: session.apiClient, settingsStore };
}

export type AppServices = ReturnType<typeof createAppServices>;
