import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CENTER,
  drawTransformed,
  drawBackground,
  drawCircle,
  drawGroup,
  drawRepeated,
  fillPath,
  offsetPoint,
} from '../svg.js';

const GOLDEN_ANGLE_DEG = 137.508;
const SEED_DOT_COUNT = 55;

/** A dahlia of two-tone petals. */
export function drawBloom(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const colors = [...ramp, light];
  const petalCount = random.pickItem([8, 10, 12, 14]);
  const outerLength = random.nextFloat(290, 390);
  const center = offsetPoint(
    [CENTER, CENTER],
    outerLength - 290,
    random.nextFloat(0, 360),
  );
  const layers = ramp.map((color, layer) =>
    drawRepeated(petalCount, index => {
      const length = outerLength * (1 - 0.19 * layer);
      const width = (3.4 * length) / petalCount;
      const traceHalf = (side: number) =>
        `M0,0 C${0.45 * length},${side * width} ${0.8 * length},${0.8 * side * width} ${length},0Z`;
      return drawTransformed([0, 0], (360 * (index + layer / 2)) / petalCount, [
        fillPath(traceHalf(1) + traceHalf(-1), color),
        drawGroup({ 'fill-opacity': 0.4 }, [
          fillPath(traceHalf(1), colors[layer + 1]),
        ]),
      ]);
    }),
  );
  return [
    drawBackground(random.pickItem([dark, light, accent])),
    drawTransformed(center, random.nextFloat(0, 360), [
      ...layers,
      drawCircle([0, 0], 66, dark),
      drawRepeated(SEED_DOT_COUNT, index =>
        drawCircle(
          offsetPoint(
            [0, 0],
            7.5 * Math.sqrt(index + 0.5),
            index * GOLDEN_ANGLE_DEG,
          ),
          4,
          accent,
        ),
      ),
    ]),
  ];
}
