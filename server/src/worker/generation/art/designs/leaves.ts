import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CENTER,
  drawTransformed,
  drawBackground,
  drawCircle,
  drawRepeated,
  drawRotated,
  fillPath,
  offsetPoint,
  strokePath,
  type Point,
} from '../svg.js';

const LEAF_PAIR_COUNT = 9;

interface Frond {
  base: Point;
  angleDeg: number;
  length: number;
  color: string;
}

/** Paper cut-outs of palm fronds in front of a sun. */
export function drawLeaves(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const [backgroundColor, sunColor, ...colors] = random.pickItem([
    [light, ramp[3], ramp[2], ramp[1], dark],
    [dark, accent, ramp[0], ramp[1], ramp[3]],
    [ramp[2], light, ramp[3], ramp[1], dark],
  ]);
  const fronds: Frond[] = [
    { base: [-50, 330], angleDeg: -55, length: 330, color: colors[0] },
    { base: [660, 250], angleDeg: -135, length: 250, color: colors[0] },
    { base: [600, 680], angleDeg: -112, length: 340, color: colors[1] },
    { base: [130, 660], angleDeg: -72, length: 440, color: colors[2] },
  ];
  return [
    drawBackground(backgroundColor),
    drawRotated(random.pickItem([0, 0, 90, 270]), [
      drawCircle(
        [CENTER + random.nextFloat(0, 50), CENTER - 40],
        random.nextFloat(165, 195),
        sunColor,
      ),
      ...fronds.map(frond => drawFrond(random, frond)),
    ]),
  ];
}

function drawFrond(
  random: Random,
  { base, angleDeg, length, color }: Frond,
): string {
  const bendDeg = random.pickItem([-1, 1]) * random.nextFloat(3, 5);
  const nodeSpacing = length / LEAF_PAIR_COUNT;
  let node = base;
  return drawRepeated(LEAF_PAIR_COUNT, index => {
    const headingDeg = angleDeg + bendDeg * (index - LEAF_PAIR_COUNT / 2);
    const leafLength = length * (0.44 - 0.02 * index);
    const spreadDeg = 72 - 5.5 * index;
    const isTip = index === LEAF_PAIR_COUNT - 1;
    const leafAnglesDeg = isTip
      ? [-spreadDeg, 0, spreadDeg]
      : [-spreadDeg, spreadDeg];
    node = offsetPoint(node, nodeSpacing, headingDeg);
    return drawTransformed(node, headingDeg, [
      strokePath(`M2,0 H${-nodeSpacing}`, color, 7),
      ...leafAnglesDeg.map(leafAngleDeg =>
        drawLeaf(
          leafAngleDeg + random.nextFloat(-3, 3),
          leafLength * random.nextFloat(0.88, 1.05),
          color,
        ),
      ),
    ]);
  });
}

function drawLeaf(angleDeg: number, length: number, color: string): string {
  const [bulgeX, bulgeY] = [0.55 * length, 0.2 * length];
  const outline = `M-4,0 Q${bulgeX},${-bulgeY} ${length},0 Q${bulgeX},${bulgeY} -4,0Z`;
  return drawTransformed([0, 0], angleDeg, [fillPath(outline, color)]);
}
