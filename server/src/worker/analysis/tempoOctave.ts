import { BASS_BANDS, SNARE_BANDS } from './BandExtractor.js';
import type { FeatureSeries } from './FeatureSeries.js';
import { OnsetEnvelope } from './OnsetEnvelope.js';
import { Periodicity } from './Periodicity.js';
import {
  computeMovingAverage,
  divideOrZero,
  standardizeValues,
} from './statistics.js';

const MIN_BPM = 69.5;
const PREFERRED_BPM = 120;
const PREFERENCE_WIDTH_OCTAVES = 0.8;
/** The evidence that the faster tempo needs when both are equally far from `PREFERRED_BPM`. */
const MIN_EVIDENCE = 0.35;
/** A kick's onset is measured up to this much later than a snare's. */
const SMOOTHING_RADIUS_SEC = 0.025;

/**
 * Returns whether listeners would count half of `bpm`. Two things show that a pulse is the beat and not the eighth
 * note: it is subdivided, and kick and snare alternate on it.
 */
export function isDoubleTempo(
  bands: FeatureSeries,
  periodicity: Periodicity,
  bpm: number,
): boolean {
  if (bpm / 2 < MIN_BPM) return false;
  const beatSec = 60 / bpm;
  const evidence =
    measureSubdivision(periodicity, beatSec) + measureBackbeat(bands, beatSec);
  return (
    evidence * computePreference(bpm) <
    MIN_EVIDENCE * computePreference(bpm / 2)
  );
}

/** Returns about 1 when the eighth notes are as regular as the beats, and about 0 when there are none. */
function measureSubdivision(periodicity: Periodicity, beatSec: number): number {
  return divideOrZero(
    periodicity.getAutocorrelation(beatSec / 2),
    Math.max(
      periodicity.getAutocorrelation(beatSec),
      periodicity.getAutocorrelation(2 * beatSec),
    ),
  );
}

/** Returns a positive value when kick and snare alternate every beat, and a negative one when every second beat. */
function measureBackbeat(bands: FeatureSeries, beatSec: number): number {
  const kick = standardizeValues(new OnsetEnvelope(bands, BASS_BANDS).values);
  const snare = standardizeValues(new OnsetEnvelope(bands, SNARE_BANDS).values);
  const contrast = computeMovingAverage(
    kick.map((strength, frame) => strength - snare[frame]),
    Math.round(SMOOTHING_RADIUS_SEC * bands.frameRate),
  );
  const periodicity = new Periodicity(contrast, bands.frameRate);
  return (
    periodicity.getAutocorrelation(2 * beatSec) -
    periodicity.getAutocorrelation(beatSec)
  );
}

/** A log-normal prior on the tempo at which listeners tap. */
function computePreference(bpm: number): number {
  const deviation = Math.log2(bpm / PREFERRED_BPM) / PREFERENCE_WIDTH_OCTAVES;
  return Math.exp(-0.5 * deviation ** 2);
}
