import { crc32 } from 'node:zlib';
import type { TrackRow } from '../db/schema.js';
import type { Track, TrackEdits } from './schemas.js';

const LABEL_COLORS = [
  '#c8553d',
  '#d98e32',
  '#5b8c5a',
  '#2f8f9d',
  '#3f6fb5',
  '#7a5cc2',
  '#b5508f',
  '#8c6f56',
];

export interface TrackView {
  row: TrackRow;
  edits: TrackEdits | null;
  isLocked: boolean;
}

/** Returns the track as one user sees it, with that user's edits applied. */
export function presentTrack({ row, edits, isLocked }: TrackView): Track {
  const {
    title = row.title,
    bpm = row.bpm,
    key = row.key,
    gridOffsetMs = row.gridOffsetMs,
    isVocal = row.isVocal,
    marks = row.marks,
  } = edits ?? {};
  const isGridEdited = bpm !== row.bpm || gridOffsetMs !== row.gridOffsetMs;
  return {
    id: row.id,
    ownerId: row.ownerId,
    source: row.source,
    status: row.status,
    title,
    artist: row.artist,
    genre: row.genre,
    durationMs: row.durationMs,
    bpm,
    key,
    isVocal,
    gridOffsetMs,
    isGridConfident: row.isGridConfident || isGridEdited,
    stemLevels: row.stemLevels,
    marks: marks
      .map(mark => ({ ...mark, trackId: row.id }))
      .sort((first, second) => first.order - second.order),
    artUri: row.hasArt ? `/tracks/${row.id}/art` : null,
    labelColor: LABEL_COLORS[crc32(row.id) % LABEL_COLORS.length],
    pairId: row.pairId,
    locked: isLocked,
    editedAt: edits?.editedAt ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
