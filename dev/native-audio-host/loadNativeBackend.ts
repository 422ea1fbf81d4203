import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';
import type { AudioBackend } from '../../src/audio/AudioBackend';
import { buildAddon } from './buildAddon';
import type { FakeOperatingSystem } from './FakeOperatingSystem';

interface Addon {
  /** Renders the most recently created context into whole quanta of two float buffers. */
  renderFrames(
    left: ArrayBufferLike,
    right: ArrayBufferLike,
    startIndex: number,
    endIndex: number,
  ): void;
  getAllocatedBytes(): number;
}

interface AudioEventEmitter {
  addAudioEventListener(name: string, listener: () => void): string;
}

const ADAPTER_DIRECTORY = path.join(__dirname, '../../src/native/audio');
const LIBRARY_ENTRY = path.join(
  __dirname,
  '../../node_modules/react-native-audio-api/src/api.ts',
);

const requireModule = createRequire(LIBRARY_ENTRY);

/** Loading it installs the library's bindings on the global object. */
export const addon: Addon = requireModule(buildAddon());

const addonEmitter: AudioEventEmitter = Reflect.get(
  globalThis,
  'AudioEventEmitter',
);

/** The phone's adapter and the library's TypeScript as one CommonJS module. */
const evaluateBundle = compileFunction(
  buildSync({
    entryPoints: [path.join(ADAPTER_DIRECTORY, 'createNativeAudioBackend.ts')],
    alias: { 'react-native-audio-api': LIBRARY_ENTRY },
    packages: 'external',
    external: ['*.wav'],
    loader: { '.png': 'empty' },
    define: { __DEV__: 'false' },
    tsconfigRaw: {},
    format: 'cjs',
    bundle: true,
    write: false,
    logLevel: 'error',
  }).outputFiles[0].text,
  ['module', 'require'],
);

function createStubModules(
  system: FakeOperatingSystem,
): Record<string, object> {
  const returnArgument = (argument: unknown) => argument;
  return {
    // The library's React components are defined on import, and never rendered here.
    react: {
      createContext: returnArgument,
      forwardRef: returnArgument,
      memo: returnArgument,
    },
    'react-native': {
      AppState: system.appState,
      Platform: { OS: 'ios', select: ({ ios }: { ios: unknown }) => ios },
      StyleSheet: { create: returnArgument },
      TurboModuleRegistry: {
        get: (name: string) => system.nativeModules[name],
      },
    },
    'react-native-worklets': {
      createWorkletRuntime: () => ({}),
      makeShareableCloneRecursive: returnArgument,
      scheduleOnRN: (
        callback: (argument: unknown) => void,
        argument: unknown,
      ) => queueMicrotask(() => callback(argument)),
    },
  };
}

/** Runs the phone's own `createNativeAudioBackend` on the addon, with `system` as the platform. */
export function loadNativeBackend(system: FakeOperatingSystem): AudioBackend {
  // The audio thread's events come from the addon, and all others from `system`.
  const emitter: AudioEventEmitter = {
    addAudioEventListener(name, listener) {
      if (name === 'bufferEnded') {
        return addonEmitter.addAudioEventListener(name, listener);
      }
      system.events.on(name, listener);
      return name;
    },
  };
  Reflect.set(globalThis, 'AudioEventEmitter', emitter);

  const stubModules = createStubModules(system);
  const bundle = {
    exports: {} as { createNativeAudioBackend(): AudioBackend },
  };
  evaluateBundle(bundle, (name: string) =>
    name.endsWith('.wav')
      ? pathToFileURL(path.join(ADAPTER_DIRECTORY, name)).href
      : (stubModules[name] ?? requireModule(name)),
  );
  return bundle.exports.createNativeAudioBackend();
}
