/** Limits a control's value to its range. NaN is refused, because a filter would never recover from it. */
export function clampControl(
  name: string,
  value: number,
  minimum: number,
  maximum: number,
): number {
  if (Number.isNaN(value)) {
    throw new RangeError(
      `${name} must be from ${minimum} to ${maximum}, got ${value}`,
    );
  }
  return Math.min(maximum, Math.max(minimum, value));
}
