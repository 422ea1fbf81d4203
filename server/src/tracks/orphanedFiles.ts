import { ne } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { tracks } from '../db/schema.js';
import { listTrackIds } from './queries.js';

/**
 * A database that has been used holds at least the catalog, so this must run before the catalog is
 * seeded. With a missing or empty database file, every user's stems would count as orphaned.
 */
export function assertDatabaseMatchesMedia({
  database,
  media,
}: AppContext): void {
  const hasTracks = database.select().from(tracks).limit(1).all().length > 0;
  if (!hasTracks && media.hasTrackFiles()) {
    throw new Error(
      `The database ${database.$client.name} has no tracks, but ${media.mediaDirectory} has track files. Restore the database, or move that directory to start with no data.`,
    );
  }
}

/** Removes what a crash left behind. No upload or job may be in progress. */
export function removeOrphanedFiles({ database, media }: AppContext): void {
  const trackIds = listTrackIds(database);
  media.removeEntriesExcept('tmp', []);
  media.removeEntriesExcept('art', trackIds);
  media.removeEntriesExcept('packages', trackIds);
  media.removeEntriesExcept(
    'uploads',
    listTrackIds(database, ne(tracks.status, 'ready')),
  );
}
