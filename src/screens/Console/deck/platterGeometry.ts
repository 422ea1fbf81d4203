import type { TouchPoint } from '../../../components/controls/useTouchGesture';

/** 33⅓ revolutions per minute. */
export const MS_PER_DEGREE = 1800 / 360;

export const RIM_RADIUS_FRACTION = 0.8;
/** Inside this radius a small movement is a large angle, so it is ignored. */
const DEAD_ZONE_RADIUS_FRACTION = 0.1;

function convertToPolar({ x, y }: TouchPoint, platterSize: number) {
  const radius = platterSize / 2;
  return {
    radiusFraction: Math.hypot(x - radius, y - radius) / radius,
    angleDeg: (Math.atan2(y - radius, x - radius) * 180) / Math.PI,
  };
}

export function isOnRim(point: TouchPoint, platterSize: number): boolean {
  return (
    convertToPolar(point, platterSize).radiusFraction > RIM_RADIUS_FRACTION
  );
}

/** Returns the shorter rotation from `start` to `end`; clockwise is positive. */
export function getRotationDeg(
  start: TouchPoint,
  end: TouchPoint,
  platterSize: number,
): number {
  const from = convertToPolar(start, platterSize);
  const to = convertToPolar(end, platterSize);
  if (
    Math.min(from.radiusFraction, to.radiusFraction) < DEAD_ZONE_RADIUS_FRACTION
  )
    return 0;
  return ((to.angleDeg - from.angleDeg + 540) % 360) - 180;
}
