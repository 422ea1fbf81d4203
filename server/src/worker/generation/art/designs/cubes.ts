import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CENTER,
  drawBackground,
  drawGroup,
  drawPolygon,
  drawRepeated,
  offsetPoint,
  type Point,
} from '../svg.js';

const STACK_RADIUS = 240;

/** A large isometric cube with blocks carved from its nearest corner. */
export function drawCubes(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const [backgroundColor, ...faceColors] = random.pickItem([
    [dark, light, ramp[2], ramp[1]],
    [light, ramp[2], ramp[1], dark],
    [ramp[2], light, ramp[1], dark],
  ]);
  const blocksPerSide = random.nextInt(4, 5);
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
          drawBlock(offsetPoint(base, level * edge, -90), edge, colors),
        );
      }),
  );
  const hexagons = drawRepeated(6, index =>
    drawHexagon([CENTER, CENTER], STACK_RADIUS + 30 + 38 * index, ramp[1]),
  );
  return [
    drawBackground(backgroundColor),
    drawGroup({ 'fill-opacity': 0.09 }, [hexagons]),
    ...columns,
  ];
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

/** The top, right and left faces meet at `corner`. */
function drawBlock(corner: Point, edge: number, faceColors: string[]): string {
  return drawRepeated(3, face => {
    const vertices = [210, 270, 330].map(angleDeg =>
      offsetPoint(corner, edge, angleDeg + 120 * face),
    );
    // The stroke covers the antialiased seams between blocks.
    return drawGroup({ stroke: faceColors[face] }, [
      drawPolygon([corner, ...vertices], faceColors[face]),
    ]);
  });
}

function drawHexagon(center: Point, radius: number, color: string): string {
  const vertices = [30, 90, 150, 210, 270, 330].map(angleDeg =>
    offsetPoint(center, radius, angleDeg),
  );
  return drawPolygon(vertices, color);
}
