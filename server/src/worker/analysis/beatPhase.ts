import type { OnsetEnvelope } from './OnsetEnvelope.js';
import { computeMean, createRange, divideOrZero } from './statistics.js';

const PHASE_STEP_SEC = 0.001;
/** Half a sixteenth note: onsets that are closer than this belong to the same pulse. */
const PEAK_RADIUS_BEATS = 1 / 8;
const MIN_RELATIVE_STRENGTH = 0.5;

const SEGMENT_BEAT_COUNT = 16;
const SHIFTS_PER_SIDE = 8;

export interface BeatPhase {
  /** The time of the first beat. */
  startSec: number;
  /** The mean onset strength on the beats. */
  strength: number;
}

/** Returns the phases at which strong onsets repeat every `beatSec`: the beat, and often the off-beat. Never empty. */
export function findBeatPhases(onsets: OnsetEnvelope, beatSec: number): BeatPhase[] {
  const phases = createRange(Math.ceil(beatSec / PHASE_STEP_SEC))
    .map(index => index * PHASE_STEP_SEC)
    .map(startSec => ({ startSec, strength: onsets.computeCombMean(startSec, beatSec) }))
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

/**
 * Compares the onset strength on one constant grid with that on a grid which is realigned every four bars.
 * Returns 1 for a steady tempo and about 0 for a drifting one.
 */
export function measureGridFit(
  onsets: OnsetEnvelope,
  firstBeatSec: number,
  beatSec: number,
): number {
  const segmentSec = SEGMENT_BEAT_COUNT * beatSec;
  const shiftsSec = createRange(2 * SHIFTS_PER_SIDE + 1).map(
    index => (index / SHIFTS_PER_SIDE - 1) * PEAK_RADIUS_BEATS * beatSec,
  );
  const segmentCount = Math.floor((onsets.durationSec - firstBeatSec) / segmentSec);
  let constantContrast = 0;
  let realignedContrast = 0;
  for (const segment of createRange(segmentCount)) {
    const strengths = shiftsSec.map(shiftSec => {
      const startSec = firstBeatSec + segment * segmentSec + shiftSec;
      return onsets.computeCombMean(startSec, beatSec, SEGMENT_BEAT_COUNT);
    });
    const meanStrength = computeMean(strengths);
    constantContrast += strengths[SHIFTS_PER_SIDE] - meanStrength;
    realignedContrast += Math.max(...strengths) - meanStrength;
  }
  return divideOrZero(constantContrast, realignedContrast);
}
