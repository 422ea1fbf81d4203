import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CENTER,
  drawBackground,
  drawPolygon,
  drawRepeated,
  offsetPoint,
  type Point,
} from '../svg.js';

const STACK_RADIUS = 255;

/** A large isometric cube with blocks carved from its nearest corner. */
export function drawCubes(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const [ground, ...faceColors] = random.pickItem([
    [dark, ramp[3], ramp[1], ramp[0]],
    [light, ramp[2], ramp[1], dark],
    [ramp[2], light, ramp[1], dark],
  ]);
  const blocksPerSide = random.nextInt(3, 4);
  const edge = STACK_RADIUS / blocksPerSide;
  const columns = pickColumnHeights(random, blocksPerSide).flatMap(
    (heights, row) =>
      heights.map((height, column) => {
        const base = offsetPoint(
          offsetPoint([CENTER, CENTER], column * edge, 30),
          row * edge,
          150,
        );
        const colors = random.nextBoolean(0.2)
          ? faceColors.with(0, accent)
          : faceColors;
        return drawRepeated(height, level =>
          drawBlock(offsetPoint(base, (level + 1) * edge, -90), edge, colors),
        );
      }),
  );
  return [drawBackground(ground), ...columns];
}

/** Heights never increase towards the viewer, so every column's top stays visible. */
function pickColumnHeights(random: Random, blocksPerSide: number): number[][] {
  const heights: number[][] = [];
  for (let row = 0; row < blocksPerSide; row++) {
    heights.push([]);
    for (let column = 0; column < blocksPerSide; column++) {
      const maxHeight = Math.min(
        heights[row - 1]?.[column] ?? blocksPerSide,
        heights[row][column - 1] ?? blocksPerSide,
      );
      const isLower = row + column > 0 && random.nextBoolean(0.55);
      heights[row].push(Math.max(1, isLower ? maxHeight - 1 : maxHeight));
    }
  }
  return heights;
}

/** The top, right and left faces meet at `corner`. Blocks are undersized, which leaves joints. */
function drawBlock(corner: Point, edge: number, faceColors: string[]): string {
  return drawRepeated(3, face => {
    const vertices = [210, 270, 330].map(angleDeg =>
      offsetPoint(corner, 0.9 * edge, angleDeg + 120 * face),
    );
    return drawPolygon([corner, ...vertices], faceColors[face]);
  });
}
