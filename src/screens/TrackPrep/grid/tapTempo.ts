const MS_PER_MINUTE = 60_000;
const MIN_TAP_COUNT = 4;
const MAX_TAP_COUNT = 32;
/** An interval that differs from the mean by more than this factor is a pause, a missed beat or a double tap. */
const MAX_INTERVAL_RATIO = 1.6;

/** Appends a tap to the series, or starts a new series when the tap breaks its rhythm. */
export function addTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): number[] {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return [...tapTimesMs, timeMs];
  const lastTimeMs = tapTimesMs[intervalCount];
  const meanIntervalMs = (lastTimeMs - tapTimesMs[0]) / intervalCount;
  const ratio = (timeMs - lastTimeMs) / meanIntervalMs;
  const isInRhythm =
    ratio < MAX_INTERVAL_RATIO && ratio > 1 / MAX_INTERVAL_RATIO;
  return isInRhythm ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs];
}

/** Returns the whole BPM of the least-squares line through the taps, or null for too few taps. */
export function estimateTappedBpm(
  tapTimesMs: readonly number[],
): number | null {
  if (tapTimesMs.length < MIN_TAP_COUNT) return null;
  const meanIndex = (tapTimesMs.length - 1) / 2;
  let covariance = 0;
  let variance = 0;
  tapTimesMs.forEach((timeMs, index) => {
    covariance += (index - meanIndex) * (timeMs - tapTimesMs[0]);
    variance += (index - meanIndex) ** 2;
  });
  return Math.round(MS_PER_MINUTE / (covariance / variance));
}
