import { createPersistedStore } from '../../src/services/createPersistedStore';
import type { KeyValueStore } from '../../src/services/platform/KeyValueStore';

export const OUTCOME_OPTIONS = {
  billing: ['succeed', 'pending', 'cancel', 'fail', 'unavailable'],
  ads: ['succeed', 'cancel', 'fail'],
  jobs: ['succeed', 'fail'],
  /** `fail` drops every request while the phone believes that it is online. */
  network: ['succeed', 'fail', 'offline'],
} as const;

export type ControlName = keyof typeof OUTCOME_OPTIONS;

export type Outcomes = {
  [Name in ControlName]: (typeof OUTCOME_OPTIONS)[Name][number];
};

export function createControlStore(keyValueStore: KeyValueStore) {
  return createPersistedStore<Outcomes & { isPanelOpen: boolean }>(
    keyValueStore,
    'developmentControls',
    {
      billing: 'succeed',
      ads: 'succeed',
      jobs: 'succeed',
      network: 'succeed',
      isPanelOpen: false,
    },
  );
}

export type ControlStore = ReturnType<typeof createControlStore>;
