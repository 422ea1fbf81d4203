import { STEM_NAMES } from '../../../models/stems.js';
import type { StemPcm, StereoPcm } from '../../pcm.js';
import type { Random } from '../random.js';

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
  if (gain === 0) return;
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

/** Adds the complex product of two spectra, packed as by `RealFft`, to `sum`. */
export function addSpectrumProduct(
  sum: Float32Array,
  first: Float32Array,
  second: Float32Array,
): void {
  sum[0] += first[0] * second[0];
  sum[1] += first[1] * second[1];
  for (let real = 2; real < sum.length; real += 2) {
    const imaginary = real + 1;
    sum[real] +=
      first[real] * second[real] - first[imaginary] * second[imaginary];
    sum[imaginary] +=
      first[real] * second[imaginary] + first[imaginary] * second[real];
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
    const [first, ...others] = STEM_NAMES.map(stem => stems[stem][channel]);
    const sum = first.slice();
    for (const samples of others) addSamples(sum, samples, 1);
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
