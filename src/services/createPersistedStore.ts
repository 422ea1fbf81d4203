import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from './platform/KeyValueStore';

const STORAGE_FORMAT_VERSION = 1;

/** Returns a store that starts from the state saved under `key` and saves every change. */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
