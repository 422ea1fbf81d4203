import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../../services/createPersistedStore';
import type { KeyValueStore } from '../../services/platform/KeyValueStore';
import { type DeckState, EMPTY_TRACK_STATE } from './DeckState';

/** Returns the store of an empty deck, whose key lock is remembered under `storageKey`. */
export function createDeckStore(
  keyValueStore: KeyValueStore,
  storageKey: string,
): StoreApi<DeckState> {
  const settings = createPersistedStore(keyValueStore, storageKey, {
    isKeyLocked: false,
  });
  const store = createStore<DeckState>(() => ({
    ...EMPTY_TRACK_STATE,
    ...settings.getState(),
    tempoPct: 0,
    isSynced: false,
  }));
  store.subscribe(({ isKeyLocked }, previous) => {
    if (isKeyLocked !== previous.isKeyLocked)
      settings.setState({ isKeyLocked });
  });
  return store;
}
