export const SAMPLE_RATE = 48_000;
export const QUANTUM_FRAMES = 128;

const FRAMES_PER_MS = SAMPLE_RATE / 1000;
// The phone truncates time * SAMPLE_RATE, which without a bias gives the previous frame 7% of the time.
const TIME_BIAS_FRAMES = 0.001;
// Delay indexes are computed in float32, so they need a larger bias.
const DELAY_BIAS_FRAMES = 0.25;

/** Returns the context time at which a source starts or stops on exactly `frame`. */
export function convertFrameToTime(frame: number): number {
  return (frame + TIME_BIAS_FRAMES) / SAMPLE_RATE;
}

/** Returns the `delayTime` that delays by `frameCount`, rounded to whole frames. */
export function convertFramesToDelayTime(frameCount: number): number {
  return (Math.round(frameCount) + DELAY_BIAS_FRAMES) / SAMPLE_RATE;
}

/** Returns the capacity for delays up to `frameCount`. On the phone, one within a quantum of the capacity wraps around. */
export function getDelayCapacitySec(frameCount: number): number {
  return (frameCount + 2 * QUANTUM_FRAMES) / SAMPLE_RATE;
}

export function convertMsToFrames(durationMs: number): number {
  return durationMs * FRAMES_PER_MS;
}

export function convertFramesToMs(frameCount: number): number {
  return frameCount / FRAMES_PER_MS;
}
