import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';
import type {
  AdService,
  RewardResult,
} from '../../src/services/platform/AdService';
import type { ControlStore } from '../controls/controlStore';

export interface FakeAd {
  title: string;
  durationSec: number;
  close(isComplete: boolean): void;
}

/** `FakeAdView` shows the ad in `store`. */
export class FakeAdService implements AdService {
  readonly store = createStore<{ ad: FakeAd | null }>(() => ({ ad: null }));

  constructor(private readonly controlStore: ControlStore) {}

  async showInterstitial(): Promise<void> {
    await this.showAd('Test interstitial', 3);
  }

  async showRewarded(): Promise<RewardResult> {
    return (await this.showAd('Test video', 5))
      ? { status: 'completed', receipt: `fake-reward:${nanoid()}` }
      : { status: 'dismissed' };
  }

  /** Resolves to true when the ad played to its end. */
  private async showAd(title: string, durationSec: number): Promise<boolean> {
    const { ads } = this.controlStore.getState();
    if (ads === 'fail') throw new Error('The ads outcome is set to fail');
    if (ads === 'cancel') return false;
    const isComplete = await new Promise<boolean>(close =>
      this.store.setState({ ad: { title, durationSec, close } }),
    );
    this.store.setState({ ad: null });
    return isComplete;
  }
}
