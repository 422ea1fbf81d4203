import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CENTER,
  defineGradient,
  drawTransformed,
  drawBackground,
  drawCircle,
  drawClipped,
  drawRepeated,
  fillPath,
  offsetPoint,
  strokePath,
} from '../svg.js';

const DOT_PITCH = 17;
const DOTS_PER_SIDE = 25;

/** A ringed planet, shaded with a printer's dot screen. */
export function drawHalftone(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const [backgroundColor, dotColor, ringColor] = random.pickItem([
    [dark, ramp[0], accent],
    [ramp[1], dark, light],
    [light, dark, ramp[1]],
  ]);
  const radius = random.nextFloat(160, 185);
  const planet = drawCircle([0, 0], radius, 'url(#planet)');
  return [
    defineGradient('planet', [ramp[3], ramp[2], ramp[1]]),
    drawBackground(backgroundColor),
    drawRepeated(14, () => drawStar(random, ringColor)),
    drawTransformed(
      [CENTER, CENTER],
      random.pickItem([-1, 1]) * random.nextFloat(18, 38),
      [
        drawHalfRings(radius, 1, ringColor),
        drawClipped('disc', planet, [planet, drawDotScreen(radius, dotColor)]),
        drawHalfRings(radius, 0, ringColor),
      ],
    ),
  ];
}

/** Dots grow with their distance from a highlight at the upper left. */
function drawDotScreen(radius: number, color: string): string {
  const centerIndex = (DOTS_PER_SIDE - 1) / 2;
  const dots = drawRepeated(DOTS_PER_SIDE ** 2, index => {
    const x = ((index % DOTS_PER_SIDE) - centerIndex) * DOT_PITCH;
    const y = (Math.floor(index / DOTS_PER_SIDE) - centerIndex) * DOT_PITCH;
    const shade = Math.hypot(x / radius + 0.6, y / radius + 0.15) - 0.38;
    return shade > 0 ? drawCircle([x, y], 0.55 * shade * DOT_PITCH, color) : '';
  });
  return drawTransformed([0, 0], 45, [dots]);
}

/** Sweep flag 1 draws the halves behind the planet, and 0 those in front. */
function drawHalfRings(
  planetRadius: number,
  sweepFlag: 0 | 1,
  color: string,
): string {
  const traceArc = (scale: number, direction: number, flag: number) => {
    const radius = scale * planetRadius;
    return `${-direction * radius},0 A${radius},${0.3 * radius} 0 0 ${flag} ${direction * radius},0`;
  };
  const traceRing = (inner: number, outer: number) =>
    `M${traceArc(outer, 1, sweepFlag)} L${traceArc(inner, -1, 1 - sweepFlag)}Z`;
  const outline = traceRing(1.22, 1.52) + traceRing(1.6, 1.68);
  // The stroke covers the antialiased seam between the halves.
  return fillPath(outline, color) + strokePath(outline, color, 1);
}

function drawStar(random: Random, color: string): string {
  const size = random.nextFloat(5, 17);
  const position = offsetPoint(
    [CENTER, CENTER],
    random.nextFloat(220, 380),
    random.nextFloat(0, 360),
  );
  const outline = `M${-size},0 Q0,0 0,${-size} Q0,0 ${size},0 Q0,0 0,${size} Q0,0 ${-size},0Z`;
  return drawTransformed(position, 0, [fillPath(outline, color)]);
}
