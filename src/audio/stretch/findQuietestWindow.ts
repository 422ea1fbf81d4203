import type { StereoPcm } from '../graph/nodes';

const STRIDE_FRAMES = 8;

/**
 * Returns the end index of the window of `windowFrames` that has the least transient energy, and the
 * latest such window in a tie. The first difference weights a quiet hi-hat above a loud kick's tail.
 */
export function findQuietestWindow(
  [left, right]: StereoPcm,
  windowFrames: number,
): number {
  const frameCount = left.length;
  const pointCount = Math.floor(frameCount / STRIDE_FRAMES);
  // Accumulated backward from the last frame.
  const cumulativeEnergy = new Float64Array(pointCount + 1);
  for (let point = 1; point <= pointCount; point++) {
    const index = frameCount - point * STRIDE_FRAMES;
    const slope =
      left[index + 1] - left[index] + right[index + 1] - right[index];
    cumulativeEnergy[point] = cumulativeEnergy[point - 1] + slope * slope;
  }

  const windowPoints = Math.ceil(windowFrames / STRIDE_FRAMES);
  let bestPoint = 0;
  let leastEnergy = Infinity;
  for (let point = 0; point + windowPoints <= pointCount; point++) {
    const energy =
      cumulativeEnergy[point + windowPoints] - cumulativeEnergy[point];
    if (energy < leastEnergy) {
      leastEnergy = energy;
      bestPoint = point;
    }
  }
  return frameCount - bestPoint * STRIDE_FRAMES;
}
