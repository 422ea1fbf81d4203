import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../../../services/createPersistedStore';
import type { KeyValueStore } from '../../../services/platform/KeyValueStore';

export const HINT_NAMES = ['play', 'mute', 'solo', 'transition'] as const;

export type HintName = (typeof HINT_NAMES)[number];

export interface HintState {
  /** The first one is shown. */
  pendingHints: readonly HintName[];
}

export function createHintStore(
  keyValueStore: KeyValueStore,
): StoreApi<HintState> {
  return createPersistedStore<HintState>(keyValueStore, 'consoleHints', {
    pendingHints: HINT_NAMES,
  });
}

/** Records that the user has performed the hint's action, in whatever order. */
export function completeHint(store: StoreApi<HintState>, name: HintName): void {
  const { pendingHints } = store.getState();
  if (!pendingHints.includes(name)) return;
  store.setState({ pendingHints: pendingHints.filter(hint => hint !== name) });
}

export function dismissHints(store: StoreApi<HintState>): void {
  store.setState({ pendingHints: [] });
}

export function restartHints(store: StoreApi<HintState>): void {
  store.setState({ pendingHints: HINT_NAMES });
}
