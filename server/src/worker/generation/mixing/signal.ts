import { mapStems } from '../../../models/stems.js';
import type { StemPcm, StereoPcm } from '../../pcm.js';
import type { Random } from '../random.js';

/** Keeps a filter's state from decaying into denormal numbers, which are slow, during silence. */
export const DENORMAL_OFFSET = 1e-20;

/** Uniform noise of this amplitude has unit power. */
const UNIT_NOISE_AMPLITUDE = Math.sqrt(3);

/** Returns white noise of unit power. */
export function createNoise(frameCount: number, random: Random): Float32Array {
  const noise = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    noise[frame] = random.nextFloat(
      -UNIT_NOISE_AMPLITUDE,
      UNIT_NOISE_AMPLITUDE,
    );
  }
  return noise;
}

export function mapChannels(
  getSamples: (channel: number) => Float32Array,
): StereoPcm {
  return [getSamples(0), getSamples(1)];
}

/** Adds `gain` times `source` to the start of `target`. */
export function addSamples(
  target: Float32Array,
  source: Float32Array,
  gain: number,
): void {
  const frameCount = Math.min(target.length, source.length);
  for (let frame = 0; frame < frameCount; frame++)
    target[frame] += gain * source[frame];
}

export function multiplySamples(
  target: Float32Array,
  gains: Float32Array,
): void {
  for (let frame = 0; frame < target.length; frame++)
    target[frame] *= gains[frame];
}

/** Fades the last `frameCount` samples to zero along a raised cosine. */
export function applyFadeOut(samples: Float32Array, frameCount: number): void {
  for (
    let remaining = 0;
    remaining < Math.min(frameCount, samples.length);
    remaining++
  ) {
    samples[samples.length - 1 - remaining] *=
      (1 - Math.cos((Math.PI * remaining) / frameCount)) / 2;
  }
}

export function measurePeak(pcm: StereoPcm): number {
  let peak = 0;
  for (const samples of pcm) {
    for (let frame = 0; frame < samples.length; frame++)
      peak = Math.max(peak, Math.abs(samples[frame]));
  }
  return peak;
}

/** Returns constant-power left and right gains, both 1 at the centre, for `pan` from -1 to 1. */
export function computePanGains(pan: number): [number, number] {
  return [Math.sqrt(1 - pan), Math.sqrt(1 + pan)];
}

/** Multiplies two spectra that are packed as by `RealFft`. `product` may be either of them. */
export function multiplySpectra(
  first: Float32Array,
  second: Float32Array,
  product: Float32Array,
): void {
  product[0] = first[0] * second[0];
  product[1] = first[1] * second[1];
  for (let index = 2; index < product.length; index += 2) {
    const firstReal = first[index];
    const firstImaginary = first[index + 1];
    const secondReal = second[index];
    const secondImaginary = second[index + 1];
    product[index] = firstReal * secondReal - firstImaginary * secondImaginary;
    product[index + 1] =
      firstReal * secondImaginary + firstImaginary * secondReal;
  }
}

/** Interpolates on a logarithmic scale, for `progress` from 0 to 1. */
export function interpolateFrequency(
  startHz: number,
  endHz: number,
  progress: number,
): number {
  return startHz * (endHz / startHz) ** progress;
}

export function sumStems(stems: StemPcm): StereoPcm {
  return mapChannels(channel => {
    const { vocal, drums, bass, melody } = mapStems(
      stem => stems[stem][channel],
    );
    const sum = new Float32Array(drums.length);
    for (let frame = 0; frame < sum.length; frame++) {
      sum[frame] = vocal[frame] + drums[frame] + bass[frame] + melody[frame];
    }
    return sum;
  });
}

export function convertSemitonesToRatio(semitones: number): number {
  return 2 ** (semitones / 12);
}

export function applySaturation(samples: Float32Array, drive: number): void {
  for (let frame = 0; frame < samples.length; frame++)
    samples[frame] = Math.tanh(drive * samples[frame]);
}
