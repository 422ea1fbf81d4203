import type { OnsetEnvelope } from './OnsetEnvelope.js';
import { createRange, findMaxBy } from './statistics.js';

const PHASE_STEP_SEC = 0.001;

/** Returns the time of the first beat. */
export function findFirstBeatSec(
  onsets: OnsetEnvelope,
  beatSec: number,
): number {
  const phasesSec = createRange(Math.ceil(beatSec / PHASE_STEP_SEC)).map(
    index => index * PHASE_STEP_SEC,
  );
  return findMaxBy(phasesSec, phaseSec =>
    onsets.computeCombMean(phaseSec, beatSec),
  );
}
