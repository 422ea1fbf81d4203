import type { Track } from '../../models/Track';

export interface TrackCell {
  track: Track;
  isFirstInColumn: boolean;
  isLastInColumn: boolean;
}

/** Arranges `tracks` in reading order. The last row can have fewer than `columnCount` cells. */
export function createTrackGrid(
  tracks: readonly Track[],
  columnCount: number,
): { key: string; cells: TrackCell[] }[] {
  const cells = tracks.map((track, index) => ({
    track,
    isFirstInColumn: index < columnCount,
    isLastInColumn: index + columnCount >= tracks.length,
  }));
  return cells.flatMap(({ track }, index) =>
    index % columnCount === 0
      ? { key: track.id, cells: cells.slice(index, index + columnCount) }
      : [],
  );
}
