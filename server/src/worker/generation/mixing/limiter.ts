import { STEM_NAMES } from '../../../models/stems.js';
import { convertDbToGain, SAMPLE_RATE, type StemPcm } from '../../pcm.js';
import { multiplySamples, sumStems } from './signal.js';

/** Headroom below -1 dBTP for the error of the inter-sample peak estimate. */
const CEILING_AMPLITUDE = convertDbToGain(-2);
/** The gain is computed at this interval and interpolated linearly. Block lengths are multiples of it. */
const INTERVAL_FRAME_COUNT = 32;
const INTERVAL_SEC = INTERVAL_FRAME_COUNT / SAMPLE_RATE;
const ATTACK_DB_PER_SEC = 1200;
const RELEASE_SEC = 0.06;
const MAX_ATTACK_RATIO = convertDbToGain(ATTACK_DB_PER_SEC * INTERVAL_SEC);
const INNER_TAP = 0.625;
const OUTER_TAP = -0.125;

/**
 * A look-ahead limiter. Amplifies the stems by `inputGain` and applies one gain curve, derived from
 * their sum, to all four, so that they still add up to the limited mix. Modifies the blocks in place.
 */
export function* limitStems(
  blocks: Iterable<StemPcm>,
  inputGain: number,
): Generator<StemPcm> {
  let pending: { stems: StemPcm; maxGains: number[] } | undefined;
  let gain = Infinity;

  function applyLimit(stems: StemPcm, maxGains: number[]): StemPcm {
    const limits = computeBoundaryLimits(maxGains);
    const gains = new Float32Array(stems.drums[0].length);
    gain = Math.min(gain, limits[0]);
    for (let frame = 0, index = 1; frame < gains.length; index++) {
      const releasedGain =
        gain + ((inputGain - gain) * INTERVAL_SEC) / RELEASE_SEC;
      const slope =
        (Math.min(releasedGain, limits[index]) - gain) / INTERVAL_FRAME_COUNT;
      for (; frame < index * INTERVAL_FRAME_COUNT; frame++)
        gains[frame] = gain += slope;
    }
    for (const samples of STEM_NAMES.flatMap(stem => stems[stem]))
      multiplySamples(samples, gains);
    return stems;
  }

  for (const stems of blocks) {
    const maxGains = measureIntervalPeaks(stems).map(peak =>
      Math.min(inputGain, CEILING_AMPLITUDE / peak),
    );
    if (pending)
      yield applyLimit(pending.stems, [...pending.maxGains, ...maxGains]);
    pending = { stems, maxGains };
  }
  if (pending) yield applyLimit(pending.stems, pending.maxGains);
}

/** Returns the highest gain at each interval boundary from which the attack reaches every later limit. */
function computeBoundaryLimits(maxGains: number[]): number[] {
  const limits = [maxGains[0], ...maxGains];
  for (let index = maxGains.length - 1; index >= 0; index--) {
    limits[index] = Math.min(
      limits[index],
      maxGains[index],
      limits[index + 1] * MAX_ATTACK_RATIO,
    );
  }
  return limits;
}

function measureIntervalPeaks(stems: StemPcm): number[] {
  const [left, right] = sumStems(stems);
  return Array.from(
    { length: left.length / INTERVAL_FRAME_COUNT },
    (_, index) => {
      const startFrame = index * INTERVAL_FRAME_COUNT;
      return Math.max(
        estimateTruePeak(left, startFrame),
        estimateTruePeak(right, startFrame),
      );
    },
  );
}

/** Includes the midpoints between samples, from a four-tap half-band interpolator. */
function estimateTruePeak(samples: Float32Array, startFrame: number): number {
  let peak = 0;
  for (
    let frame = startFrame;
    frame < startFrame + INTERVAL_FRAME_COUNT;
    frame++
  ) {
    const magnitude = Math.abs(samples[frame]);
    if (magnitude > peak) peak = magnitude;
    if (frame === 0 || frame + 2 >= samples.length) continue;
    const midpoint = Math.abs(
      INNER_TAP * (samples[frame] + samples[frame + 1]) +
        OUTER_TAP * (samples[frame - 1] + samples[frame + 2]),
    );
    if (midpoint > peak) peak = midpoint;
  }
  return peak;
}
