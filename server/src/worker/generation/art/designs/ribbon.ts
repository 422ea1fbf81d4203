import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import { drawBackground, drawRotated, strokePath, type Point } from '../svg.js';

const STRIPE_WIDTH = 30;

/**
 * Each route returns the path of a stripe that runs `offset` units beside its centre line.
 * A later section passes over an earlier one.
 */
const ROUTES: ((offset: number) => string[])[] = [
  offset => [
    `M-200,${375 + offset} H355 ${formatArc(130 + offset, 0, [0, -2])} h-1`,
    `M355,${115 - offset} ${formatArc(130 + offset, 0, [-1, 1])} V800`,
  ],
  offset => [
    `M-200,${140 - offset} H385 ${formatArc(80 + offset, 1, [0, 2])} H215 ${formatArc(80 - offset, 0, [0, 2])} H800`,
  ],
  offset => [
    `M${120 - offset},800 V300 ${formatArc(180 + offset, 1, [2, 0])} v90 ${formatArc(95 + offset, 1, [-2, 0])} v-1`,
    `M${290 - offset},390 V-200`,
  ],
];

/** A 1970s supergraphic: four parallel stripes that loop across the sleeve. */
export function drawRibbon(random: Random, palette: Palette): string[] {
  const traceRoute = random.pickItem(ROUTES);
  const stripes = palette.ramp.map((color, index) =>
    traceRoute((index - 1.5) * STRIPE_WIDTH).map(section =>
      strokePath(section, color, STRIPE_WIDTH + 1),
    ),
  );
  const sections = stripes[0].flatMap((_, index) =>
    stripes.map(stripe => stripe[index]),
  );
  return [
    drawBackground(random.pickItem([palette.light, palette.dark])),
    drawRotated(45 * random.nextInt(0, 7), sections),
  ];
}

/** The arc's end is relative to its start, in radii. */
function formatArc(
  radius: number,
  sweepFlag: 0 | 1,
  [endX, endY]: Point,
): string {
  return `a${radius},${radius} 0 0 ${sweepFlag} ${endX * radius},${endY * radius}`;
}
