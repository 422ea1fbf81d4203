import { EventEmitter } from 'node:events';

type Listener = (event: unknown) => void;

/** Stands in for the library's iOS and Android module, and for the app's lifecycle. */
export class FakeOperatingSystem {
  readonly events = new EventEmitter();
  hasAudioFocus = false;
  mixesWithOtherApps = false;
  notificationState: string | null = null;

  readonly appState = {
    currentState: 'active',
    addEventListener: (_: 'change', listener: Listener) =>
      this.events.on('appStateChange', listener),
  };

  readonly nativeModules: Record<string, object> = {
    AudioRoute: {
      onBecomingNoisy: (listener: Listener) =>
        this.events.on('becomingNoisy', listener),
    },
    AudioAPIModule: {
      setAudioSessionOptions: (
        _category: string,
        _mode: string,
        options: string[],
      ) => {
        this.mixesWithOtherApps = options.includes('mixWithOthers');
      },
      observeAudioInterruptions: (_focusType: string, isEnabled: boolean) => {
        this.hasAudioFocus = isEnabled;
      },
      showNotification: async (
        _type: string,
        _key: string,
        { state }: { state?: string },
      ) => {
        this.notificationState = state ?? this.notificationState;
        return {};
      },
      hideNotification: async () => {
        this.notificationState = null;
        return {};
      },
    },
  };

  setAppState(state: 'active' | 'background'): void {
    this.appState.currentState = state;
    this.events.emit('appStateChange', state);
  }
}
