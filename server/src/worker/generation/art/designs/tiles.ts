import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CANVAS_SIZE,
  drawTransformed,
  drawGroup,
  drawRect,
  drawRepeated,
  fillPath,
  type Point,
} from '../svg.js';

/** Each shape fills the square from -1 to 1. */
const SHAPES = [
  'M-1,-1 H1 A2,2 0 0 1 -1,1Z',
  'M1,-1 A2,2 0 0 1 -1,1 V0 A1,1 0 0 0 0,-1Z',
  'M-1,1 A2,2 0 0 1 1,-1 A2,2 0 0 1 -1,1Z',
  'M-1,0 A1,1 0 0 1 1,0Z M-1,1 A1,1 0 0 1 1,1Z',
  'M-1,-1 A1,1 0 0 0 1,-1Z M-1,1 A1,1 0 0 1 1,1Z',
  'M-1,0 A1,1 0 0 1 1,0 A1,1 0 0 1 -1,0Z M-.3,0 A.3,.3 0 0 0 .3,0 A.3,.3 0 0 0 -.3,0Z',
  'M-1,-1 H1 L-1,1Z',
  'M-1,-1 H1 V-.6 H-1Z M-1,-.2 H1 V.2 H-1Z M-1,.6 H1 V1 H-1Z',
];

/** A Bauhaus grid of quarter circles, discs and bars. */
export function drawTiles(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const columnCount = random.pickItem([3, 3, 4]);
  const tileSize = CANVAS_SIZE / columnCount;
  const shapes = random.shuffleItems(SHAPES);
  const tiles = drawRepeated(columnCount ** 2, index => {
    const [column, row] = [
      index % columnCount,
      Math.floor(index / columnCount),
    ];
    const colors = [
      random.pickItem([dark, ramp[0], ramp[1]]),
      random.pickItem([light, light, ramp[2], ramp[3], accent]),
    ];
    const [backgroundColor, shapeColor] =
      (column + row) % 2 === 0 ? colors : colors.toReversed();
    const center: Point = [(column + 0.5) * tileSize, (row + 0.5) * tileSize];
    return drawTransformed(center, 90 * random.nextInt(0, 3), [
      drawGroup({ transform: `scale(${tileSize / 2})` }, [
        drawRect([-1, -1], [2, 2], backgroundColor),
        fillPath(shapes[(index + row) % shapes.length], shapeColor),
      ]),
    ]);
  });
  return [tiles];
}
