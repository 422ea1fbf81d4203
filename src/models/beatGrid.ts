export const BEATS_PER_BAR = 4;

const MS_PER_MINUTE = 60_000;

export interface BeatGrid {
  bpm: number;
  /** Position of the first downbeat, which is beat 0. */
  gridOffsetMs: number;
}

export function getBeatLengthMs(bpm: number): number {
  return MS_PER_MINUTE / bpm;
}

/** Returns the fractional beat index, which is negative before the first downbeat. */
export function convertMsToBeat(grid: BeatGrid, positionMs: number): number {
  return (positionMs - grid.gridOffsetMs) / getBeatLengthMs(grid.bpm);
}

export function convertBeatToMs(grid: BeatGrid, beatIndex: number): number {
  return grid.gridOffsetMs + beatIndex * getBeatLengthMs(grid.bpm);
}
