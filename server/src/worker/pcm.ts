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

/** Returns a view that shares its samples with `pcm`. */
export function sliceStereoPcm(
  pcm: StereoPcm,
  startFrame: number,
  endFrame?: number,
): StereoPcm {
  return [
    pcm[0].subarray(startFrame, endFrame),
    pcm[1].subarray(startFrame, endFrame),
  ];
}

export function concatenateStereoPcm(chunks: StereoPcm[]): StereoPcm {
  const frameCount = chunks.reduce((sum, [left]) => sum + left.length, 0);
  const pcm = createStereoPcm(frameCount);
  let startFrame = 0;
  for (const [left, right] of chunks) {
    pcm[0].set(left, startFrame);
    pcm[1].set(right, startFrame);
    startFrame += left.length;
  }
  return pcm;
}

export function interleaveStereoPcm(
  [left, right]: StereoPcm,
  output = new Float32Array(2 * left.length),
): Float32Array {
  for (let frame = 0; frame < left.length; frame++) {
    output[2 * frame] = left[frame];
    output[2 * frame + 1] = right[frame];
  }
  return output;
}
