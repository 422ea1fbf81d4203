import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CANVAS_SIZE,
  CENTER,
  defineGradient,
  drawCircle,
  drawGroup,
  drawPolygon,
  drawRect,
  drawRepeated,
  type Point,
} from '../svg.js';

const REFLECTION_COUNT = 9;

/** A low sun over the sea. */
export function drawHorizon(random: Random, palette: Palette): string[] {
  const { dark, light, ramp } = palette;
  const horizonY = random.nextInt(340, 385);
  const sunRadius = random.nextFloat(115, 150);
  const sun: Point = [
    CENTER + random.nextFloat(-50, 50),
    horizonY - sunRadius * random.nextFloat(0.35, 0.75),
  ];
  return [
    defineGradient('sky', [ramp[0], ramp[1], ramp[2]]),
    defineGradient('sun', [light, ramp[3]]),
    defineGradient('sea', [ramp[0], dark]),
    drawRect([0, 0], [CANVAS_SIZE, horizonY], 'url(#sky)'),
    drawGroup(
      { 'fill-opacity': 0.13 },
      [1.3, 1.65, 2.1].map(scale =>
        drawCircle(sun, scale * sunRadius, ramp[3]),
      ),
    ),
    drawCircle(sun, sunRadius, 'url(#sun)'),
    drawCloud(
      random,
      [sun[0] - sunRadius, sun[1] + random.nextFloat(-70, 0)],
      ramp[1],
    ),
    drawCloud(
      random,
      [sun[0] + sunRadius, sun[1] + random.nextFloat(-130, -50)],
      ramp[2],
    ),
    drawRect([0, horizonY], [CANVAS_SIZE, CANVAS_SIZE - horizonY], 'url(#sea)'),
    drawRepeated(REFLECTION_COUNT, index => {
      const width =
        sunRadius * (2 - 0.19 * index) * random.nextFloat(0.75, 1.05);
      const x = sun[0] - width / 2 + random.nextFloat(-22, 22);
      const color = ramp[3 - Math.floor(index / 3)];
      return drawRect([x, horizonY + 12 + 22 * index], [width, 11], color, 5.5);
    }),
    drawHeadland(random, horizonY + 4, dark),
  ];
}

function drawCloud(random: Random, [x, y]: Point, color: string): string {
  return drawRepeated(2, index => {
    const width = random.nextFloat(130, 220);
    const left = x - width / 2 + random.nextFloat(-45, 45);
    return drawRect([left, y + 17 * index], [width, 18], color, 9);
  });
}

function drawHeadland(random: Random, baseY: number, color: string): string {
  const [edgeX, direction] = random.nextBoolean() ? [0, 1] : [CANVAS_SIZE, -1];
  const outline = [95, 80, 48, 36, 12, 0].map((height, index): Point => [
    edgeX + direction * 32 * index,
    baseY - height * random.nextFloat(0.8, 1.1),
  ]);
  return drawPolygon([[edgeX, baseY], ...outline], color);
}
