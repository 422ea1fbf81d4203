import type { StereoPcm } from '../../src/audio/graph/nodes';
import { SAMPLE_RATE } from '../../src/audio/graph/time';
import {
  createWavHeader,
  encodeWavFrames,
} from '../../src/audio/recording/wav';

export function createSine(
  frequencyHz: number,
  amplitude: number,
  frameCount: number,
): Float32Array {
  return Float32Array.from(
    { length: frameCount },
    (_, frame) =>
      amplitude * Math.sin((2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE),
  );
}

/** Returns a 16-bit WAV file. Samples must be below full scale. */
export function encodeWav(pcm: StereoPcm): Buffer {
  return Buffer.concat([createWavHeader(pcm[0].length), encodeWavFrames(pcm)]);
}

/** Returns NaN if any sample is NaN. */
export function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measureRms(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length);
}

/** Returns the amplitude of the component at `frequencyHz`, from a Hann-windowed single-bin DFT. */
export function measureAmplitude(
  samples: Float32Array,
  frequencyHz: number,
): number {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, frame) => {
    const weight = Math.sin((Math.PI * frame) / samples.length) ** 2;
    const angle = (2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE;
    real += weight * sample * Math.cos(angle);
    imaginary += weight * sample * Math.sin(angle);
  });
  // The window's mean is 1/2, and half of a sine's amplitude is at the negative frequency.
  return (4 * Math.hypot(real, imaginary)) / samples.length;
}

/** Returns the largest difference between `actual` and `expected` over the length of `actual`. */
export function measureMaxError(
  actual: Float32Array,
  expected: Float32Array,
): number {
  return measurePeak(actual.map((sample, frame) => sample - expected[frame]));
}

/** Returns the largest difference between adjacent samples. A click shows as a step above the signal's own. */
export function measureMaxStep(samples: Float32Array): number {
  return measureMaxError(samples.subarray(1), samples);
}

/** Returns the frames at which the magnitude rises above `threshold`. */
export function findOnsets(samples: Float32Array, threshold: number): number[] {
  const onsetFrames: number[] = [];
  let wasAbove = false;
  samples.forEach((sample, frame) => {
    const isAbove = Math.abs(sample) > threshold;
    if (isAbove && !wasAbove) onsetFrames.push(frame);
    wasAbove = isAbove;
  });
  return onsetFrames;
}
