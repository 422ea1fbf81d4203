import { convertSecToFrames } from '../timing.js';
import { multiplySamples } from './signal.js';
import type { BusEffect } from './clip.js';

/** The gain starts to fall before the kick, so that it is down when the transient arrives. */
const ATTACK_SEC = 0.006;
const HOLD_SEC = 0.03;

/** Returns an effect that lowers the gain by `depth`, from 0 to 1, at each of `kickFrames`. */
export function createSidechain(
  kickFrames: number[],
  depth: number,
  releaseSec: number,
): BusEffect {
  const attackFrameCount = convertSecToFrames(ATTACK_SEC);
  const releaseFrameCount = convertSecToFrames(releaseSec);
  const frameCount =
    attackFrameCount + convertSecToFrames(HOLD_SEC) + releaseFrameCount;
  const gains = Float32Array.from({ length: frameCount }, (_, frame) => {
    const amount = Math.min(
      1,
      frame / attackFrameCount,
      (frameCount - frame) / releaseFrameCount,
    );
    return 1 - (depth * (1 - Math.cos(Math.PI * amount))) / 2;
  });
  return ({ pcm, startFrame }) => {
    for (const kickFrame of kickFrames) {
      const offset = kickFrame - attackFrameCount - startFrame;
      if (offset >= pcm[0].length || offset + frameCount <= 0) continue;
      for (const samples of pcm) {
        multiplySamples(
          samples.subarray(Math.max(0, offset), offset + frameCount),
          gains.subarray(Math.max(0, -offset)),
        );
      }
    }
  };
}
