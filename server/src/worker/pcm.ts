import type { StemRecord } from '../models/stems.js';

/** Sample rate of all PCM inside the worker. Packaging resamples to 48 kHz. */
export const SAMPLE_RATE = 44100;

/** Left and right channels of equal length. */
export type StereoPcm = [Float32Array, Float32Array];

export type StemPcm = StemRecord<StereoPcm>;

export function createStereoPcm(frameCount: number): StereoPcm {
  return [new Float32Array(frameCount), new Float32Array(frameCount)];
}

export function convertDbToGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}
