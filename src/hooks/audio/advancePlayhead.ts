/** A larger error is a jump; a smaller one is the step size of the audio clock. */
const JUMP_THRESHOLD_MS = 45;
const CORRECTION_PER_FRAME = 0.15;
const MAX_EXTRAPOLATION_MS = 1000;

export interface PlayheadSample {
  positionMs: number;
  /** Track milliseconds per real millisecond. */
  rate: number;
  timestampMs: number;
}

/** Returns the position to draw: the last drawn one, advanced by one frame and pulled towards `sample`. */
export function advancePlayhead(
  drawnPositionMs: number,
  sample: PlayheadSample,
  nowMs: number,
  frameDurationMs: number,
): number {
  'worklet';
  if (sample.rate === 0) return sample.positionMs;

  const sampleAgeMs = Math.min(
    nowMs - sample.timestampMs,
    MAX_EXTRAPOLATION_MS,
  );
  const targetMs = sample.positionMs + sample.rate * sampleAgeMs;
  const predictedMs = drawnPositionMs + sample.rate * frameDurationMs;
  const errorMs = targetMs - predictedMs;
  if (Math.abs(errorMs) > JUMP_THRESHOLD_MS) return targetMs;
  return predictedMs + errorMs * CORRECTION_PER_FRAME;
}
