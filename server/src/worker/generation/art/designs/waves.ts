import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CANVAS_SIZE,
  CENTER,
  defineGradient,
  drawBackground,
  drawCircle,
  drawClipped,
  drawPolygon,
  drawRotated,
  type Point,
} from '../svg.js';

/** The stripes extend this far past each edge, so that they fill the canvas at any rotation. */
const MARGIN = 200;
const FIELD_SIZE = CANVAS_SIZE + 2 * MARGIN;
const POINT_SPACING = 4;

/** Op art: rippling stripes that swell into a sphere. */
export function drawWaves(random: Random, palette: Palette): string[] {
  const { dark, light, ramp } = palette;
  const sphereRadius = random.nextFloat(175, 205);
  const sphere = drawCircle([CENTER, CENTER], sphereRadius, 'url(#sphere)');
  const stripes = traceStripes(random);
  return [
    defineGradient('field', [ramp[2], ramp[1], ramp[0]]),
    defineGradient('sphere', [light, light, ramp[3], ramp[2]]),
    drawBackground('url(#field)'),
    drawRotated(random.pickItem([-45, -20, 0, 20, 45]), [
      ...stripes.map(points => drawPolygon(points, dark)),
      drawClipped('lens', sphere, [
        sphere,
        ...stripes.map(points =>
          drawPolygon(
            points.map(point => projectOnSphere(point, sphereRadius)),
            dark,
          ),
        ),
      ]),
    ]),
  ];
}

function traceStripes(random: Random): Point[][] {
  const pitch = random.nextFloat(34, 44);
  const amplitude = random.nextFloat(16, 26);
  const wavelength = random.nextFloat(190, 280);
  const cyclesPerStripe = random.nextFloat(0.04, 0.075);
  const traceEdge = (position: number) =>
    Array.from({ length: FIELD_SIZE / POINT_SPACING }, (_, index): Point => {
      const x = index * POINT_SPACING - MARGIN;
      const phase = 2 * Math.PI * (x / wavelength + position * cyclesPerStripe);
      return [x, position * pitch - MARGIN + amplitude * Math.sin(phase)];
    });
  return Array.from({ length: Math.ceil(FIELD_SIZE / pitch) }, (_, index) => [
    ...traceEdge(index),
    ...traceEdge(index + 0.48).reverse(),
  ]);
}

/** Magnifies the centre and compresses the rest of the plane towards the sphere's edge. */
function projectOnSphere([x, y]: Point, radius: number): Point {
  const scale = radius / Math.hypot(x - CENTER, y - CENTER, 0.68 * radius);
  return [
    CENTER + 1.12 * scale * (x - CENTER),
    CENTER + 1.12 * scale * (y - CENTER),
  ];
}
