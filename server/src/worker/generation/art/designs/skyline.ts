import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CANVAS_SIZE,
  CENTER,
  defineGradient,
  drawTransformed,
  drawBackground,
  drawCircle,
  drawRect,
  drawRepeated,
  fillPath,
} from '../svg.js';

const WINDOW_PITCH_X = 17;
const WINDOW_PITCH_Y = 23;

interface Row {
  minHeight: number;
  maxHeight: number;
  wallColor: string;
  windowColors: string[];
}

/** A city at night under a large moon. */
export function drawSkyline(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const rows: Row[] = [
    {
      minHeight: 230,
      maxHeight: 370,
      wallColor: ramp[1],
      windowColors: [ramp[1]],
    },
    {
      minHeight: 150,
      maxHeight: 330,
      wallColor: ramp[0],
      windowColors: [ramp[1], ramp[2]],
    },
    {
      minHeight: 70,
      maxHeight: 230,
      wallColor: dark,
      windowColors: [accent, accent, light],
    },
  ];
  return [
    defineGradient('sky', [dark, ...ramp]),
    defineGradient('moon', [light, ramp[3]]),
    drawBackground('url(#sky)'),
    drawCircle(
      [CENTER + random.nextFloat(-70, 70), random.nextFloat(200, 235)],
      random.nextFloat(125, 160),
      'url(#moon)',
    ),
    ...rows.map(row => drawRow(random, row)),
  ];
}

function drawRow(random: Random, row: Row): string {
  const buildings: string[] = [];
  let x = random.nextInt(-40, 0);
  while (x < CANVAS_SIZE) {
    const columnCount = random.nextInt(2, 4);
    const width = (columnCount + 1) * WINDOW_PITCH_X;
    const height = random.nextInt(row.minHeight, row.maxHeight);
    buildings.push(
      drawTransformed([x, CANVAS_SIZE - height], 0, [
        drawRect([0, 0], [width, height], row.wallColor),
        fillPath(pickRoof(random, width), row.wallColor),
        drawWindows(random, columnCount, height, row.windowColors),
      ]),
    );
    x += width + random.pickItem([0, 0, 6]);
  }
  return buildings.join('');
}

function pickRoof(random: Random, width: number): string {
  return random.pickItem([
    `M8,1 V-12 H${width - 20} V1Z`,
    `M0,1 V-26 L${width},0 V1Z`,
    `M10,1 V-18 H${width / 2 - 4} l4,-55 l4,55 H${width - 10} V1Z`,
    `M0,1 V-2 H${width} V1Z`,
  ]);
}

function drawWindows(
  random: Random,
  columnCount: number,
  height: number,
  colors: string[],
): string {
  const floorCount = Math.floor(height / WINDOW_PITCH_Y);
  return drawRepeated(columnCount * floorCount, index => {
    const x = 13 + (index % columnCount) * WINDOW_PITCH_X;
    const y = 16 + Math.floor(index / columnCount) * WINDOW_PITCH_Y;
    const isLit = random.nextBoolean(0.36);
    return isLit ? drawRect([x, y], [8, 12], random.pickItem(colors)) : '';
  });
}
