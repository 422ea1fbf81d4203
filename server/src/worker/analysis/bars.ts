import { mapStems, STEM_NAMES, type StemRecord } from '../../models/stems.js';
import { convertDbToGain } from '../pcm.js';
import type { TrackMetadata } from '../task.js';
import type { FeatureSeries } from './FeatureSeries.js';
import { computeSum, createRange, divideOrZero } from './statistics.js';

export const BEATS_PER_BAR = 4;
const SILENCE_LEVEL = convertDbToGain(-30);
/** Below this, the last bars are the decay of the final note. */
const TAIL_LEVEL = convertDbToGain(-15);

export type BeatGrid = Pick<TrackMetadata, 'bpm' | 'gridOffsetMs'>;

/** Levels are RMS, relative to the RMS of the whole track's mixture. */
export interface Bar {
  startMs: number;
  mixtureLevel: number;
  stemLevels: StemRecord<number>;
}

/** Divides a track into bars, without its leading and trailing silence. `stemPowers` is in `STEM_NAMES` order. */
export function measureBars(
  stemPowers: FeatureSeries,
  { bpm, gridOffsetMs }: BeatGrid,
): Bar[] {
  const barSec = (BEATS_PER_BAR * 60) / bpm;
  const offsetSec = gridOffsetMs / 1000;
  const barCount = Math.ceil((stemPowers.durationSec - offsetSec) / barSec);
  const trackPower = computeSum(stemPowers.computeMean());
  const convertPowerToLevel = (power: number) =>
    Math.sqrt(divideOrZero(power, trackPower));

  const bars = createRange(barCount).map(index => {
    const startSec = offsetSec + index * barSec;
    const powers = stemPowers.computeMean(startSec, startSec + barSec);
    return {
      startMs: Math.round(startSec * 1000),
      mixtureLevel: convertPowerToLevel(computeSum(powers)),
      stemLevels: mapStems(stem =>
        convertPowerToLevel(powers[STEM_NAMES.indexOf(stem)]),
      ),
    };
  });
  return bars.slice(
    bars.findIndex(bar => bar.mixtureLevel > SILENCE_LEVEL),
    bars.findLastIndex(bar => bar.mixtureLevel > TAIL_LEVEL) + 1,
  );
}
