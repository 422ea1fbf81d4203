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
  drawGroup,
  drawRect,
  drawRepeated,
  drawRotated,
  type Point,
} from '../svg.js';

const DISC_RADIUS = 245;

/** A record cut into strips that have slipped apart. */
export function drawSlices(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const [backgroundColor, vinylColor, grooveColor] = random.pickItem([
    [dark, 'url(#ramp)', dark],
    [ramp[2], dark, ramp[1]],
    ['url(#ramp)', dark, ramp[1]],
  ]);
  const center: Point = [CENTER, CENTER];
  const record = [
    drawCircle(center, DISC_RADIUS, vinylColor),
    drawGroup({ stroke: grooveColor, 'stroke-width': 2.5 }, [
      drawRepeated(9, index => drawCircle(center, 100 + 16 * index, 'none')),
    ]),
    drawCircle(center, 82, light),
    drawCircle(center, 74, accent),
    drawCircle(center, 11, dark),
  ];
  const stripCount = random.pickItem([5, 7, 9]);
  const stripHeight = (2 * DISC_RADIUS) / stripCount;
  const strips = drawRepeated(stripCount, index => {
    const top = CENTER - DISC_RADIUS + index * stripHeight;
    const isMiddle = 2 * index + 1 === stripCount;
    const shift = isMiddle ? 0 : (-1) ** index * random.nextFloat(10, 38);
    const strip = drawRect([0, top], [CANVAS_SIZE, stripHeight - 3], dark);
    return drawClipped(`strip${index}`, strip, [
      drawTransformed([shift, 0], 0, record),
    ]);
  });
  return [
    defineGradient('ramp', [ramp[3], ramp[2], ramp[1]]),
    drawBackground(backgroundColor),
    drawRotated(random.pickItem([-45, -20, 0, 30, 90]), [strips]),
  ];
}
