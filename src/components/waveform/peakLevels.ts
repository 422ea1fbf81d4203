import type { WaveformPeaks } from '../../models/StemPackage';
import { STEM_NAMES, type StemName } from '../../models/stems';

const STEM_COUNT = STEM_NAMES.length;
/** Statistics use a subsample, so their cost does not depend on the track's duration. */
const REFERENCE_SAMPLE_COUNT = 997;
const SAMPLES_PER_OVERVIEW_BAR = 47;
const REFERENCE_QUANTILE = 0.99;
/** Keeps a nearly silent track from being scaled up to full height. */
const MIN_REFERENCE_LEVEL = 16;

/** The levels, in peak bytes, that are drawn at full height. */
interface ReferenceLevels {
  /** For the sum of all stems. */
  mixture: number;
  /** For one stem on its own. */
  stem: number;
}

export interface Waveform extends WaveformPeaks {
  referenceLevels: ReferenceLevels;
}

function getIntervalPeaks({ values }: WaveformPeaks, fraction: number) {
  const offset =
    Math.floor((fraction * values.length) / STEM_COUNT) * STEM_COUNT;
  return values.subarray(offset, offset + STEM_COUNT);
}

function sumLevels(levels: Uint8Array): number {
  return levels.reduce((sum, level) => sum + level, 0);
}

function getReferenceLevel(levels: Uint16Array): number {
  const index = Math.floor(levels.length * REFERENCE_QUANTILE);
  return Math.max(levels.sort()[index], MIN_REFERENCE_LEVEL);
}

export function createWaveform(peaks: WaveformPeaks): Waveform {
  const mixtureLevels = new Uint16Array(REFERENCE_SAMPLE_COUNT);
  const stemLevels = new Uint16Array(REFERENCE_SAMPLE_COUNT);
  for (let index = 0; index < REFERENCE_SAMPLE_COUNT; index++) {
    const levels = getIntervalPeaks(peaks, index / REFERENCE_SAMPLE_COUNT);
    mixtureLevels[index] = sumLevels(levels);
    stemLevels[index] = levels.reduce((max, level) => Math.max(max, level), 0);
  }
  const referenceLevels = {
    mixture: getReferenceLevel(mixtureLevels),
    stem: getReferenceLevel(stemLevels),
  };
  return { ...peaks, referenceLevels };
}

/** Returns the largest peak byte of `stem` in a time range, and 0 outside the track. */
export function getStemPeak(
  { values, peaksPerSecond }: WaveformPeaks,
  stem: StemName,
  startMs: number,
  durationMs: number,
): number {
  const stemIndex = STEM_NAMES.indexOf(stem);
  const startIndex = Math.floor((startMs * peaksPerSecond) / 1000);
  const endIndex = Math.min(
    Math.ceil(((startMs + durationMs) * peaksPerSecond) / 1000),
    values.length / STEM_COUNT,
  );
  let peak = 0;
  for (let index = Math.max(startIndex, 0); index < endIndex; index++) {
    peak = Math.max(peak, values[index * STEM_COUNT + stemIndex]);
  }
  return peak;
}

/** Returns the mean level of `barCount` equal parts of the track, scaled so that the loudest is 1. */
export function computeOverviewLevels(
  peaks: WaveformPeaks,
  barCount: number,
): number[] {
  const levels = Array.from({ length: barCount }, (_, barIndex) => {
    let sum = 0;
    for (let index = 0; index < SAMPLES_PER_OVERVIEW_BAR; index++) {
      const fraction = (barIndex + index / SAMPLES_PER_OVERVIEW_BAR) / barCount;
      sum += sumLevels(getIntervalPeaks(peaks, fraction));
    }
    return sum / SAMPLES_PER_OVERVIEW_BAR;
  });
  const maxLevel = Math.max(...levels, MIN_REFERENCE_LEVEL);
  return levels.map(level => level / maxLevel);
}
