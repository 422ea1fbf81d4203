const POINTS_PER_POLARITY = 4096;

/** Samples `computeOutput` from -1 to 1. One point is at exactly 0, so silence stays silent. */
export function createShaperCurve(
  computeOutput: (input: number) => number,
): Float32Array<ArrayBuffer> {
  return Float32Array.from(
    { length: 2 * POINTS_PER_POLARITY + 1 },
    (_, index) => computeOutput(index / POINTS_PER_POLARITY - 1),
  );
}
