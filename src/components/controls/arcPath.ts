/** Returns an SVG coordinate pair on a circle around the origin. Angles run clockwise from the top. */
export function formatPolarPoint(radius: number, angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  const x = radius * Math.sin(angleRad);
  const y = -radius * Math.cos(angleRad);
  return `${Number(x.toFixed(2))} ${Number(y.toFixed(2))}`;
}

/** Returns the SVG path of the arc between two angles that are less than 360 degrees apart. */
export function createArcPath(
  radius: number,
  firstAngleDeg: number,
  secondAngleDeg: number,
): string {
  const startDeg = Math.min(firstAngleDeg, secondAngleDeg);
  const endDeg = Math.max(firstAngleDeg, secondAngleDeg);
  const largeArcFlag = endDeg - startDeg > 180 ? 1 : 0;
  const start = formatPolarPoint(radius, startDeg);
  const end = formatPolarPoint(radius, endDeg);
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}
