import { parseCamelotKey, type CamelotKey } from '../../models/camelot';

const SEGMENT_DEGREES = 30;
/** The inner and outer radius of each ring, as fractions of the wheel's radius. */
const RING_RADII = { A: [0.4, 0.7], B: [0.7, 1] };

/** A ring segment at twelve o'clock, relative to the wheel's centre, and its clockwise rotation. */
interface WheelSegment {
  rotationDegrees: number;
  path: string;
  /** The distance from the wheel's centre to the segment's centre. */
  centerRadius: number;
  /** The size of the rectangle that approximates the segment. */
  width: number;
  height: number;
}

export function getWheelSegment(
  key: CamelotKey,
  wheelRadius: number,
): WheelSegment {
  const { wheelNumber, letter } = parseCamelotKey(key);
  const [innerRadius, outerRadius] = RING_RADII[letter].map(
    fraction => fraction * wheelRadius,
  );
  const centerRadius = (innerRadius + outerRadius) / 2;
  const halfAngle = (SEGMENT_DEGREES / 2) * (Math.PI / 180);

  function formatCorner(radius: number, side: -1 | 1): string {
    return `${side * radius * Math.sin(halfAngle)} ${-radius * Math.cos(halfAngle)}`;
  }

  return {
    rotationDegrees: (wheelNumber * SEGMENT_DEGREES) % 360,
    path: [
      `M${formatCorner(outerRadius, -1)}`,
      `A${outerRadius} ${outerRadius} 0 0 1 ${formatCorner(outerRadius, 1)}`,
      `L${formatCorner(innerRadius, 1)}`,
      `A${innerRadius} ${innerRadius} 0 0 0 ${formatCorner(innerRadius, -1)}Z`,
    ].join(''),
    centerRadius,
    width: 2 * centerRadius * Math.tan(halfAngle),
    height: outerRadius - innerRadius,
  };
}
