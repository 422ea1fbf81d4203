import {
  BEATS_PER_BAR,
  convertBeatToMs,
  convertMsToBeat,
  getBeatLengthMs,
  type BeatGrid,
} from '../../../models/beatGrid';
import type { Fling } from '../Scrubber';

export const RULER_HEIGHT = 22;

/** Distances are in points, and velocities in points per second. */
const MIN_LINE_SPACING = 12;
const SNAP_DISTANCE = 5;
const MIN_FLING_VELOCITY = 150;
const FLING_DURATION_MS = 900;
const SNAP_DURATION_MS = 80;

/** Returns the number of beats between grid lines, a power of four, at which the lines stay apart. */
export function getBeatsPerLine(bpm: number, pointsPerMs: number): number {
  let beatCount = 1;
  while (beatCount * getBeatLengthMs(bpm) * pointsPerMs < MIN_LINE_SPACING) {
    beatCount *= BEATS_PER_BAR;
  }
  return beatCount;
}

/** Returns a label for every fourth grid line in a time range. The first downbeat is bar 1. */
export function getBarLabels(
  grid: BeatGrid,
  pointsPerMs: number,
  startMs: number,
  endMs: number,
): { barNumber: number; positionMs: number }[] {
  const barsPerLabel = getBeatsPerLine(grid.bpm, pointsPerMs);
  const beatsPerLabel = barsPerLabel * BEATS_PER_BAR;
  const firstIndex = Math.max(
    Math.ceil(convertMsToBeat(grid, startMs) / beatsPerLabel),
    0,
  );
  const lastIndex = Math.floor(convertMsToBeat(grid, endMs) / beatsPerLabel);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => ({
    barNumber: (firstIndex + offset) * barsPerLabel + 1,
    positionMs: convertBeatToMs(grid, (firstIndex + offset) * beatsPerLabel),
  }));
}

/** Returns the position of the beat that is `beatCount` beats from the one nearest to `positionMs`. */
export function stepByBeats(
  grid: BeatGrid,
  positionMs: number,
  beatCount: number,
): number {
  return convertBeatToMs(
    grid,
    Math.round(convertMsToBeat(grid, positionMs)) + beatCount,
  );
}

/** Returns the nearest beat when it is within `SNAP_DISTANCE` on screen, and otherwise `positionMs`. */
export function snapToNearbyBeat(
  grid: BeatGrid,
  positionMs: number,
  pointsPerMs: number,
): number {
  const beatMs = stepByBeats(grid, positionMs, 0);
  return Math.abs(beatMs - positionMs) * pointsPerMs <= SNAP_DISTANCE
    ? beatMs
    : positionMs;
}

/** Returns the motion of a waveform that is released at `velocityX`. */
export function computeFling(
  grid: BeatGrid,
  positionMs: number,
  pointsPerMs: number,
  velocityX: number,
): Fling {
  const isFast = Math.abs(velocityX) >= MIN_FLING_VELOCITY;
  // A cubic ease-out starts at three times its mean velocity.
  const distance = isFast ? (velocityX / 3) * (FLING_DURATION_MS / 1000) : 0;
  return {
    targetMs: snapToNearbyBeat(
      grid,
      positionMs - distance / pointsPerMs,
      pointsPerMs,
    ),
    durationMs: isFast ? FLING_DURATION_MS : SNAP_DURATION_MS,
  };
}
