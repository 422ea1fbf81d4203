import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { type TrackRow, tracks } from '../db/schema.js';
import type { TaskResult, TrackMetadata } from '../worker/task.js';

export function updateTrack(
  database: Database,
  trackId: string,
  columns: Partial<TrackRow>,
): void {
  database.update(tracks).set(columns).where(eq(tracks.id, trackId)).run();
}

export function saveTrackMetadata(
  database: Database,
  trackId: string,
  metadata: TrackMetadata,
): void {
  updateTrack(database, trackId, {
    title: metadata.title,
    artist: metadata.artist,
    genre: metadata.genre,
    durationMs: Math.round(metadata.durationMs),
    bpm: metadata.bpm,
    key: metadata.key,
    gridOffsetMs: Math.round(metadata.gridOffsetMs),
    isGridConfident: metadata.isGridConfident,
    // A catalog track keeps the art that it was seeded with.
    ...(metadata.hasArt && { hasArt: true }),
  });
}

export function saveTrackResult(
  database: Database,
  trackId: string,
  result: TaskResult,
): void {
  saveTrackMetadata(database, trackId, result);
  updateTrack(database, trackId, {
    status: 'ready',
    isVocal: result.isVocal,
    stemLevels: result.stemLevels,
    marks: result.marks.map(({ name, positionMs }, order) => ({
      id: randomUUID(),
      name,
      positionMs: Math.round(positionMs),
      order,
    })),
  });
}
