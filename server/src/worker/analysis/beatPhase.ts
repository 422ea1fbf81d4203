import type { OnsetEnvelope } from './OnsetEnvelope.js';
import { createRange, divideOrZero, findMaxBy } from './statistics.js';

const PHASE_STEP_SEC = 0.001;
/** Half a sixteenth note: onsets that are closer than this belong to the same pulse. */
const PEAK_RADIUS_BEATS = 1 / 8;
const MIN_RELATIVE_STRENGTH = 0.5;

const EIGHTHS_PER_BEAT = 2;
/** Four bars. */
const EIGHTHS_PER_SEGMENT = 32;
const SHIFT_COUNT = 64;
const GRID_TOLERANCE_SEC = 0.015;

interface BeatPhase {
  /** The time of the first beat. */
  startSec: number;
  /** The mean onset strength on the beats. */
  strength: number;
}

/** Returns the phases at which strong onsets repeat every `beatSec`: the beat, and often the off-beat. Never empty. */
export function findBeatPhases(
  onsets: OnsetEnvelope,
  beatSec: number,
): BeatPhase[] {
  const phases = createRange(Math.ceil(beatSec / PHASE_STEP_SEC))
    .map(index => index * PHASE_STEP_SEC)
    .map(startSec => ({
      startSec,
      strength: onsets.computeCombMean(startSec, beatSec),
    }))
    .sort((first, second) => second.strength - first.strength);

  const isSamePulse = (first: BeatPhase, second: BeatPhase) => {
    const distanceBeats = Math.abs(first.startSec - second.startSec) / beatSec;
    return Math.min(distanceBeats, 1 - distanceBeats) < PEAK_RADIUS_BEATS;
  };
  return phases.filter(
    phase =>
      phase.strength >= MIN_RELATIVE_STRENGTH * phases[0].strength &&
      phase === phases.find(other => isSamePulse(phase, other)),
  );
}

/** Returns the fraction of four-bar segments whose onsets fall on the grid's eighth notes. */
export function measureGridFit(
  onsets: OnsetEnvelope,
  firstBeatSec: number,
  beatSec: number,
): number {
  const eighthSec = beatSec / EIGHTHS_PER_BEAT;
  const segmentSec = EIGHTHS_PER_SEGMENT * eighthSec;
  const segmentCount = Math.floor(
    (onsets.durationSec - firstBeatSec) / segmentSec,
  );
  const shiftsSec = createRange(SHIFT_COUNT).map(
    index => (index / SHIFT_COUNT - 0.5) * eighthSec,
  );
  const alignedSegments = createRange(segmentCount).filter(segment => {
    const startSec = firstBeatSec + segment * segmentSec;
    const bestShiftSec = findMaxBy(shiftsSec, shiftSec =>
      onsets.computeCombMean(
        startSec + shiftSec,
        eighthSec,
        EIGHTHS_PER_SEGMENT,
      ),
    );
    return Math.abs(bestShiftSec) <= GRID_TOLERANCE_SEC;
  });
  return divideOrZero(alignedSegments.length, segmentCount);
}
