import { and, desc, eq, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { getUserRow } from '../auth/users.js';
import { isPremium } from '../billing/quota.js';
import type { Database } from '../db/database.js';
import { trackEdits, tracks, unlocks } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import { presentTrack, type TrackView } from './presentTrack.js';
import type { Track } from './schemas.js';

/** Selects only from the catalog and the user's own tracks. */
function selectTrackViews(
  database: Database,
  userId: string,
  condition?: SQL,
): TrackView[] {
  const hasPremium = isPremium(getUserRow(database, userId));
  return database
    .select({ row: tracks, edits: trackEdits.edits, unlockedAt: unlocks.at })
    .from(tracks)
    .leftJoin(
      trackEdits,
      and(eq(trackEdits.userId, userId), eq(trackEdits.trackId, tracks.id)),
    )
    .leftJoin(
      unlocks,
      and(eq(unlocks.userId, userId), eq(unlocks.trackId, tracks.id)),
    )
    .where(
      and(or(isNull(tracks.ownerId), eq(tracks.ownerId, userId)), condition),
    )
    .orderBy(
      isNotNull(tracks.ownerId),
      tracks.catalogIndex,
      desc(tracks.createdAt),
    )
    .all()
    .map(({ row, edits, unlockedAt }) => ({
      row,
      edits,
      isLocked: row.source === 'curated' && !hasPremium && !unlockedAt,
    }));
}

export function listTracks(database: Database, userId: string): Track[] {
  return selectTrackViews(database, userId).map(presentTrack);
}

/** Another user's track is reported like one that does not exist. */
export function getTrackView(
  database: Database,
  userId: string,
  trackId: string,
): TrackView {
  const view = selectTrackViews(database, userId, eq(tracks.id, trackId)).at(0);
  if (!view) throw new ApiError('not_found', `Track ${trackId} does not exist`);
  return view;
}

export function getTrack(
  database: Database,
  userId: string,
  trackId: string,
): Track {
  return presentTrack(getTrackView(database, userId, trackId));
}

export function getOwnTrack(
  database: Database,
  userId: string,
  trackId: string,
): Track {
  const track = getTrack(database, userId, trackId);
  if (track.ownerId !== userId) {
    throw new ApiError('not_found', `Track ${trackId} belongs to the catalog`);
  }
  return track;
}
