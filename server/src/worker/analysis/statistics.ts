type Vector = readonly number[] | Float32Array;

export function computeSum(values: Vector): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

/** Returns 0 when `denominator` is 0, as it is for silence. */
export function divideOrZero(numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : numerator / denominator;
}

export function computeMean(values: Vector): number {
  return divideOrZero(computeSum(values), values.length);
}

/** Returns the mean of the values within `radius` of each index. */
export function computeMovingAverage(
  values: Vector,
  radius: number,
): Float32Array {
  const prefixSums = new Float64Array(values.length + 1);
  for (let index = 0; index < values.length; index++) {
    prefixSums[index + 1] = prefixSums[index] + values[index];
  }
  return new Float32Array(values.length).map((_, index) => {
    const start = Math.max(0, index - radius);
    const end = Math.min(values.length, index + radius + 1);
    return (prefixSums[end] - prefixSums[start]) / (end - start);
  });
}

/** Returns z-scores: zero mean and unit variance, or all zeros for a constant input. */
export function standardizeValues(values: Vector): Float32Array {
  const mean = computeMean(values);
  const deviations = Float32Array.from(values).map(value => value - mean);
  const variance = computeMean(deviations.map(deviation => deviation ** 2));
  return deviations.map(deviation =>
    divideOrZero(deviation, Math.sqrt(variance)),
  );
}

/** Returns the Pearson correlation coefficient. */
export function computeCorrelation(
  first: readonly number[],
  second: readonly number[],
): number {
  const secondScores = standardizeValues(second);
  return computeMean(
    standardizeValues(first).map((score, index) => score * secondScores[index]),
  );
}

/** Returns the index of the first maximum, or 0 for an empty input. */
export function findMaxIndex(values: Vector): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) maxIndex = index;
  }
  return maxIndex;
}

/** Returns the first item with the highest score. `items` must not be empty. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item {
  return items[findMaxIndex(items.map(getScore))];
}

/** Returns the integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Returns the value at a fractional index by linear interpolation, or 0 outside `values`. */
export function interpolateValue(values: Vector, position: number): number {
  const index = Math.floor(position);
  if (index < 0 || index + 1 >= values.length) return 0;
  return (
    values[index] + (values[index + 1] - values[index]) * (position - index)
  );
}
