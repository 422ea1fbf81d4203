import type { StereoPcm } from '../graph/nodes';

// The coarse search tries every 8th lag, which resolves the fundamentals of voices and instruments.
const COARSE_LAG_FRAMES = 8;
// A correlation is estimated from a subset of the frames. The strides are coprime, so no tone defeats both.
const COARSE_STRIDE_FRAMES = 2 * COARSE_LAG_FRAMES;
const FINE_STRIDE_FRAMES = 11;
const ENERGY_FLOOR = 1e-12;

/**
 * Returns the index in `candidates` at which they resemble `reference` most, by normalized
 * cross-correlation: a coarse search of every lag, and then a bisection around the best one.
 */
export function findBestLag(
  reference: StereoPcm,
  candidates: StereoPcm,
): number {
  const maxLag = candidates[0].length - reference[0].length;
  const referencePoints = sampleMono(
    reference,
    0,
    reference[0].length,
    FINE_STRIDE_FRAMES,
  );
  const scoreLag = (lag: number) => {
    if (lag < 0 || lag > maxLag) return -Infinity;
    const points = sampleMono(
      candidates,
      lag,
      reference[0].length,
      FINE_STRIDE_FRAMES,
    );
    return computeCorrelation(referencePoints, points, 0, 1);
  };

  let bestLag = findCoarseLag(reference, candidates);
  let bestScore = scoreLag(bestLag);
  for (let step = COARSE_LAG_FRAMES / 2; step >= 1; step /= 2) {
    for (const lag of [bestLag - step, bestLag + step]) {
      const score = scoreLag(lag);
      if (score > bestScore) {
        bestScore = score;
        bestLag = lag;
      }
    }
  }
  return bestLag;
}

function findCoarseLag(reference: StereoPcm, candidates: StereoPcm): number {
  const referencePoints = sampleMono(
    reference,
    0,
    reference[0].length,
    COARSE_STRIDE_FRAMES,
  );
  const points = sampleMono(
    candidates,
    0,
    candidates[0].length,
    COARSE_LAG_FRAMES,
  );
  const stride = COARSE_STRIDE_FRAMES / COARSE_LAG_FRAMES;
  const lastIndex = Math.floor(
    (candidates[0].length - reference[0].length) / COARSE_LAG_FRAMES,
  );
  // In silence no lag scores above 0, and the middle one is on time.
  let bestIndex = Math.floor(lastIndex / 2);
  let bestScore = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const score = computeCorrelation(referencePoints, points, index, stride);
    if (score > bestScore) {
      bestScore = score;
      bestIndex = index;
    }
  }
  return bestIndex * COARSE_LAG_FRAMES;
}

/** Returns the sum of both channels at every `stride`th frame. */
function sampleMono(
  [left, right]: StereoPcm,
  startIndex: number,
  frameCount: number,
  stride: number,
): Float32Array {
  const pointCount = Math.floor(frameCount / stride);
  const points = new Float32Array(pointCount);
  for (
    let point = 0, index = startIndex;
    point < pointCount;
    point++, index += stride
  ) {
    points[point] = left[index] + right[index];
  }
  return points;
}

function computeCorrelation(
  reference: Float32Array,
  points: Float32Array,
  startIndex: number,
  stride: number,
): number {
  const pointCount = reference.length;
  let product = 0;
  let energy = ENERGY_FLOOR;
  for (
    let point = 0, index = startIndex;
    point < pointCount;
    point++, index += stride
  ) {
    const sample = points[index];
    product += sample * reference[point];
    energy += sample * sample;
  }
  return product / Math.sqrt(energy);
}
