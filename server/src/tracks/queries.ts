import {
  and,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { getUserRow } from '../auth/users.js';
import { isPremium } from '../billing/quota.js';
import { cacheStatement, type Database } from '../db/database.js';
import {
  trackEdits,
  type TrackRow,
  tracks,
  unlocks,
  type UserRow,
} from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import { presentTrack, type TrackView } from './presentTrack.js';
import type { Track, TrackEdits } from './schemas.js';

/** Selects only from the catalog and the tracks of the `userId` parameter. */
function selectVisibleTracks(database: Database, condition?: SQL) {
  const userId = sql.placeholder('userId');
  return database
    .select({
      ...getTableColumns(tracks),
      edits: trackEdits.edits,
      unlockedAt: unlocks.at,
    })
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
    );
}

const getTrackListStatement = cacheStatement(database =>
  selectVisibleTracks(database)
    .orderBy(
      isNotNull(tracks.ownerId),
      tracks.catalogIndex,
      desc(tracks.createdAt),
    )
    .prepare(),
);

const getTrackStatement = cacheStatement(database =>
  selectVisibleTracks(
    database,
    eq(tracks.id, sql.placeholder('trackId')),
  ).prepare(),
);

function createTrackView(
  row: TrackRow & { edits: TrackEdits | null; unlockedAt: Date | null },
  user: UserRow,
): TrackView {
  return {
    row,
    edits: row.edits,
    isLocked: row.source === 'curated' && !row.unlockedAt && !isPremium(user),
  };
}

export function listTracks(database: Database, userId: string): Track[] {
  const user = getUserRow(database, userId);
  return getTrackListStatement(database)
    .all({ userId })
    .map(row => presentTrack(createTrackView(row, user)));
}

/** Another user's track is reported like one that does not exist. */
export function getTrackView(
  database: Database,
  userId: string,
  trackId: string,
): TrackView {
  const user = getUserRow(database, userId);
  const row = getTrackStatement(database).get({ userId, trackId });
  if (!row) throw new ApiError('not_found', `Track ${trackId} does not exist`);
  return createTrackView(row, user);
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

/** Covers every user's tracks and the catalog. */
export function listTrackIds(database: Database, condition?: SQL): string[] {
  return database
    .select({ id: tracks.id })
    .from(tracks)
    .where(condition)
    .all()
    .map(track => track.id);
}
