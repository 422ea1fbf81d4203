import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../createPersistedStore';
import type { AdService } from '../platform/AdService';
import type { KeyValueStore } from '../platform/KeyValueStore';

const MIN_INTERVAL_MS = 10 * 60_000;

interface InterstitialSchedulerOptions {
  adService: AdService | null;
  keyValueStore: KeyValueStore;
  isAudioActive(): boolean;
}

export class InterstitialScheduler {
  private readonly store: StoreApi<{ intervalStartMs: number | null }>;

  constructor(private readonly options: InterstitialSchedulerOptions) {
    this.store = createPersistedStore<{ intervalStartMs: number | null }>(
      options.keyValueStore,
      'interstitials',
      { intervalStartMs: null },
    );
    if (this.store.getState().intervalStartMs === null) this.restartInterval();
  }

  async showIfDue({ premium }: { premium: boolean }): Promise<void> {
    const { adService, isAudioActive } = this.options;
    const elapsedMs = Date.now() - (this.store.getState().intervalStartMs ?? 0);
    if (elapsedMs < MIN_INTERVAL_MS || premium || isAudioActive()) return;

    this.restartInterval();
    // An ad that fails to load needs no action.
    await adService?.showInterstitial().catch(() => {});
  }

  private restartInterval(): void {
    this.store.setState({ intervalStartMs: Date.now() });
  }
}
