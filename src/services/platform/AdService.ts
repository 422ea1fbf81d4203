export type RewardResult =
  { status: 'completed'; receipt: string } | { status: 'dismissed' };

/** An advertising provider. Each method resolves when the ad closes and rejects when none loads. */
export interface AdService {
  showInterstitial(): Promise<void>;
  showRewarded(): Promise<RewardResult>;
}
