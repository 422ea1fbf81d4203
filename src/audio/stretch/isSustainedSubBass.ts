import type { StereoPcm } from '../graph/nodes';
import { convertMsToFrames, SAMPLE_RATE } from '../graph/time';

const MAX_SUB_BASS_HZ = 56;
// One period of 30 Hz, so the peak of a steady note does not depend on its phase.
const BLOCK_FRAMES = convertMsToFrames(33);
const STRIDE_FRAMES = 16;
// A rise of 2 dB from one block to the next.
const ONSET_POWER_RATIO = 1.6;

/**
 * Returns true if `pcm` has the zero-crossing rate of a sub-bass note and its peak level does not rise.
 * The first 33 ms only set the reference level.
 */
export function isSustainedSubBass([left, right]: StereoPcm): boolean {
  const frameCount = left.length;
  const maxCrossingCount = (2 * MAX_SUB_BASS_HZ * frameCount) / SAMPLE_RATE;
  let crossingCount = 0;
  let previousSample = 0;
  let previousPeakPower = Infinity;
  for (
    let startIndex = 0;
    startIndex < frameCount;
    startIndex += BLOCK_FRAMES
  ) {
    const endIndex = Math.min(startIndex + BLOCK_FRAMES, frameCount);
    let peakPower = 0;
    for (let index = startIndex; index < endIndex; index += STRIDE_FRAMES) {
      const sample = left[index] + right[index];
      if (sample * sample > peakPower) peakPower = sample * sample;
      if (sample * previousSample < 0) crossingCount++;
      previousSample = sample;
    }
    const hasOnset = peakPower > ONSET_POWER_RATIO * previousPeakPower;
    if (hasOnset || crossingCount > maxCrossingCount) return false;
    previousPeakPower = peakPower;
  }
  return true;
}
