import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { jobs, tracks, users } from '../db/schema.js';
import { listUnfinishedJobs } from '../jobs/queries.js';
import { refundJob } from '../jobs/transitions.js';
import { getOwnTrack, listTrackIds } from './queries.js';

/** Runs after the rows are deleted, so a crash can leave only orphaned files. */
async function releaseTrackResources(
  { scheduler, media }: AppContext,
  trackIds: string[],
): Promise<void> {
  await scheduler.cancelAttempts(trackIds);
  for (const trackId of trackIds) {
    await media.removeTrackFiles(trackId);
  }
}

export async function deleteTrack(
  context: AppContext,
  userId: string,
  trackId: string,
): Promise<void> {
  const { database } = context;
  const track = getOwnTrack(database, userId, trackId);
  database.transaction(() => {
    for (const job of listUnfinishedJobs(
      database,
      eq(jobs.trackId, track.id),
    )) {
      refundJob(database, job);
    }
    database.delete(tracks).where(eq(tracks.id, track.id)).run();
  });
  await releaseTrackResources(context, [track.id]);
}

export async function deleteAccount(
  context: AppContext,
  userId: string,
): Promise<void> {
  const { database } = context;
  const trackIds = listTrackIds(database, eq(tracks.ownerId, userId));
  database.delete(users).where(eq(users.id, userId)).run();
  await releaseTrackResources(context, trackIds);
}
