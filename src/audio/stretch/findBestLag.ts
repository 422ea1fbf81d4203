import type { StereoPcm } from '../graph/nodes';

// The coarse search runs at 6 kHz, which covers the fundamentals of voices and instruments.
const DECIMATION_FACTOR = 8;
const REFINEMENT_STRIDE = 4;
const ENERGY_FLOOR = 1e-12;

interface LagSearch {
  /** Wins a tie, as in silence. */
  centerLag: number;
  radius: number;
  stride: number;
}

/**
 * Returns the index in `candidates` at which they resemble `reference` most, by normalized
 * cross-correlation: first on decimated audio, then at full resolution around the best lag.
 */
export function findBestLag(
  reference: StereoPcm,
  candidates: StereoPcm,
): number {
  const referenceMix = mixDown(reference);
  const candidateMix = mixDown(candidates);
  const radius = Math.ceil(
    (candidateMix.decimated.length - referenceMix.decimated.length) / 2,
  );
  const coarseLag = searchLags(referenceMix.decimated, candidateMix.decimated, {
    centerLag: radius,
    radius,
    stride: 1,
  });
  return searchLags(referenceMix.mono, candidateMix.mono, {
    centerLag: coarseLag * DECIMATION_FACTOR,
    radius: DECIMATION_FACTOR - 1,
    stride: REFINEMENT_STRIDE,
  });
}

function mixDown([left, right]: StereoPcm): {
  mono: Float32Array;
  decimated: Float32Array;
} {
  const blockCount = Math.floor(left.length / DECIMATION_FACTOR);
  const mono = new Float32Array(blockCount * DECIMATION_FACTOR);
  const decimated = new Float32Array(blockCount);
  for (let blockIndex = 0, index = 0; blockIndex < blockCount; blockIndex++) {
    let sum = 0;
    for (
      const endIndex = index + DECIMATION_FACTOR;
      index < endIndex;
      index++
    ) {
      const sample = left[index] + right[index];
      mono[index] = sample;
      sum += sample;
    }
    decimated[blockIndex] = sum;
  }
  return { mono, decimated };
}

function searchLags(
  reference: Float32Array,
  candidates: Float32Array,
  { centerLag, radius, stride }: LagSearch,
): number {
  const lastLag = Math.min(
    centerLag + radius,
    candidates.length - reference.length,
  );
  let bestLag = centerLag;
  let bestScore = computeCorrelation(reference, candidates, centerLag, stride);
  for (let lag = Math.max(0, centerLag - radius); lag <= lastLag; lag++) {
    const score = computeCorrelation(reference, candidates, lag, stride);
    if (score > bestScore) {
      bestScore = score;
      bestLag = lag;
    }
  }
  return bestLag;
}

function computeCorrelation(
  reference: Float32Array,
  candidates: Float32Array,
  lag: number,
  stride: number,
): number {
  const sampleCount = reference.length;
  let product = 0;
  let energy = ENERGY_FLOOR;
  for (let index = 0; index < sampleCount; index += stride) {
    const sample = candidates[index + lag];
    product += sample * reference[index];
    energy += sample * sample;
  }
  return product / Math.sqrt(energy);
}
