import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CENTER,
  defineGradient,
  drawTransformed,
  drawBackground,
  drawCircle,
  fillPath,
  type Point,
} from '../svg.js';

const CREST_HEIGHTS = [275, 330, 420];

/** Desert dunes, each divided by its ridge into a lit and a shaded face. */
export function drawDunes(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const isNight = random.nextBoolean();
  const side = random.pickItem([-1, 1]);
  return [
    defineGradient(
      'sky',
      isNight ? [dark, ramp[1], ramp[2]] : [accent, light, light],
    ),
    defineGradient('lit', [ramp[3], ramp[2], ramp[1], ramp[1]]),
    defineGradient('shaded', [ramp[0], dark]),
    drawBackground('url(#sky)'),
    drawCircle(
      [CENTER - side * random.nextFloat(40, 100), random.nextFloat(150, 185)],
      random.nextFloat(62, 88),
      isNight ? light : ramp[1],
    ),
    ...CREST_HEIGHTS.map((y, index) => {
      const offsetX = side * (-1) ** index * random.nextFloat(90, 170);
      return drawDune(random, [
        CENTER + offsetX,
        y + random.nextFloat(-15, 15),
      ]);
    }),
  ];
}

function drawDune(random: Random, crest: Point): string {
  const amplitude = random.nextFloat(50, 95);
  const ridge = `M0,0 C${amplitude},45 ${-amplitude},60 ${-amplitude / 2},115 S${1.6 * amplitude},210 ${-2 * amplitude},360`;
  return drawTransformed(crest, 0, [
    fillPath('M-520,170 C-240,150 -90,20 0,0 L90,110 V360 H-520Z', 'url(#lit)'),
    fillPath(`${ridge} H520 V190 C240,160 90,20 0,0Z`, 'url(#shaded)'),
  ]);
}
