import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CANVAS_SIZE,
  CENTER,
  defineGradient,
  drawTransformed,
  drawBackground,
  drawCircle,
  drawClipped,
  drawRect,
  drawRepeated,
  fillPath,
  type Point,
} from '../svg.js';

const FLOOR_Y = 490;
const STEP_COUNT = 5;
const STEP_HEIGHT = 24;

/** Nested arches around a staircase that leads to an open sky. */
export function drawPortal(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const isNight = random.nextBoolean();
  const [wallColor, ...archColors] = isNight
    ? [light, ...ramp.toReversed()]
    : [dark, ...ramp];
  const openingRadius = random.nextFloat(88, 108);
  const archWidth = random.nextFloat(28, 38);
  const sun: Point = [
    CENTER + random.nextFloat(-35, 35),
    random.nextFloat(265, 295),
  ];
  return [
    defineGradient('floor', [ramp[2], ramp[0]]),
    drawBackground(wallColor),
    ...archColors.map((color, index) =>
      drawArch(openingRadius + (archColors.length - index) * archWidth, color),
    ),
    drawClipped('opening', drawArch(openingRadius, dark), [
      drawBackground(isNight ? dark : light),
      drawCircle(sun, 44, isNight ? accent : ramp[1]),
    ]),
    drawRect([0, FLOOR_Y], [CANVAS_SIZE, CANVAS_SIZE - FLOOR_Y], 'url(#floor)'),
    drawRepeated(STEP_COUNT + 2, index =>
      drawStep(openingRadius, index, palette),
    ),
  ];
}

function drawArch(radius: number, color: string): string {
  const arc = `a${radius},${radius} 0 0 1 ${2 * radius},0`;
  return fillPath(
    `M${CENTER - radius},${FLOOR_Y} V285 ${arc} V${FLOOR_Y}Z`,
    color,
  );
}

/** Each step is wider than the one behind it, which gives the perspective. */
function drawStep(
  topHalfWidth: number,
  index: number,
  { dark, light }: Palette,
): string {
  const back = topHalfWidth + 20 * index;
  const front = back + 20;
  const treadDepth = 11;
  const y = FLOOR_Y + (index + 1 - STEP_COUNT) * STEP_HEIGHT;
  return drawTransformed([CENTER, y], 0, [
    fillPath(`M${-back},0 H${back} L${front},${treadDepth} H${-front}Z`, light),
    drawRect([-front, treadDepth], [2 * front, STEP_HEIGHT - treadDepth], dark),
  ]);
}
