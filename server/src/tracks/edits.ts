import type { Database } from '../db/database.js';
import { trackEdits } from '../db/schema.js';
import { getTrackView } from './queries.js';
import type { TrackEdits } from './schemas.js';

/** A stored time in the future comes from a wrong device clock, and must not block later edits. */
function isSuperseded(edits: TrackEdits, storedEdits: TrackEdits): boolean {
  const storedTimeMs = Date.parse(storedEdits.editedAt);
  return (
    Date.parse(edits.editedAt) < storedTimeMs && storedTimeMs <= Date.now()
  );
}

export function saveTrackEdits(
  database: Database,
  userId: string,
  trackId: string,
  edits: TrackEdits,
): void {
  const storedEdits = getTrackView(database, userId, trackId).edits;
  if (storedEdits && isSuperseded(edits, storedEdits)) return;
  database
    .insert(trackEdits)
    .values({ userId, trackId, edits })
    .onConflictDoUpdate({
      target: [trackEdits.userId, trackEdits.trackId],
      set: { edits },
    })
    .run();
}
