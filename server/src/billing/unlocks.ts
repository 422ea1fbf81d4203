import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { tracks, unlocks } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import { getTrack, listTrackIds } from '../tracks/queries.js';
import { consumeReceipt } from './receipts.js';
import type { UnlockRequest } from './schemas.js';

export function unlockCuratedTracks(database: Database, userId: string): void {
  const trackIds = listTrackIds(
    database,
    and(isNull(tracks.ownerId), eq(tracks.source, 'curated')),
  );
  for (const trackId of trackIds) {
    database
      .insert(unlocks)
      .values({ userId, trackId })
      .onConflictDoNothing()
      .run();
  }
}

/** A track that is not locked consumes no receipt, so the request is safe to repeat. */
export async function redeemReward(
  { database, rewardVerifier }: AppContext,
  userId: string,
  { trackId, receipt }: UnlockRequest,
): Promise<void> {
  if (!rewardVerifier) {
    throw new ApiError(
      'rewards_unavailable',
      'No RewardVerifier is configured',
    );
  }
  const reward = await rewardVerifier.verifyReward(receipt, userId);
  if (!reward) {
    throw new ApiError(
      'invalid_receipt',
      'The ad provider did not confirm receipt',
    );
  }
  if (!getTrack(database, userId, trackId).locked) return;

  database.transaction(() => {
    consumeReceipt(database, {
      type: 'reward',
      transactionId: reward.transactionId,
      userId,
    });
    database.insert(unlocks).values({ userId, trackId }).run();
  });
}
