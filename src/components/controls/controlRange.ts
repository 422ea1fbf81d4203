import { clamp } from 'react-native-reanimated';

export interface ControlRange {
  min: number;
  max: number;
  /** The value after a double tap. */
  defaultValue: number;
  /** The change for one screen reader increment. */
  step: number;
  /** A dragged value at most this far from `defaultValue` snaps to it. */
  detent?: number;
}

/** Maps `min` to 0 and `max` to 1, and clamps. */
export function convertValueToFraction(
  { min, max }: Pick<ControlRange, 'min' | 'max'>,
  value: number,
): number {
  return clamp((value - min) / (max - min), 0, 1);
}

/**
 * Returns `startValue + offset`, limited to the range. A `startValue` outside the range, such as
 * a synced tempo, extends it, so the value never jumps.
 */
export function offsetValue(
  range: ControlRange,
  startValue: number,
  offset: number,
): number {
  const value = clamp(
    startValue + offset,
    Math.min(range.min, startValue),
    Math.max(range.max, startValue),
  );
  const isInDetent =
    Math.abs(value - range.defaultValue) <= (range.detent ?? 0);
  return isInDetent ? range.defaultValue : value;
}
