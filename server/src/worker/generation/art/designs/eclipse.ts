import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CENTER,
  createElement,
  drawTransformed,
  drawBackground,
  drawCircle,
  drawGroup,
  drawRepeated,
  fillPath,
  type Point,
} from '../svg.js';

const RAY_COUNT = 150;
const FLARE_PATH = 'M-85,0 L-7,-7 0,-170 7,-7 110,0 7,7 0,170 -7,7Z';

/** A total eclipse with a coloured corona and one bright bead on its rim. */
export function drawEclipse(random: Random, palette: Palette): string[] {
  const { dark, light, ramp, accent } = palette;
  const radius = random.nextFloat(125, 160);
  const bead: Point = [radius, 0];
  return [
    drawBackground(dark),
    drawTransformed([CENTER, CENTER], random.nextFloat(0, 360), [
      drawBlurred('corona', 42, [
        drawCircle([0, 0], radius + 115, ramp[0]),
        drawCircle([15, 30], radius + 65, ramp[1]),
        drawCircle([-65, -35], radius - 15, accent),
        drawCircle([55, 0], radius + 15, ramp[2]),
      ]),
      drawGroup({ opacity: 0.4 }, [
        drawRepeated(RAY_COUNT, index => {
          const tipX = radius + 25 + 130 * random.nextFloat() ** 2;
          const ray = fillPath(
            `M${radius - 5},-2 L${tipX},0 L${radius - 5},2Z`,
            ramp[3],
          );
          return drawTransformed([0, 0], (360 * index) / RAY_COUNT, [ray]);
        }),
      ]),
      drawBlurred('rim', 7, [drawCircle([7, 0], radius + 7, light)]),
      drawCircle([0, 0], radius, dark),
      drawBlurred('flare', 14, [drawCircle(bead, 34, light)]),
      drawTransformed(bead, 0, [fillPath(FLARE_PATH, light)]),
    ]),
  ];
}

function drawBlurred(
  id: string,
  stdDeviation: number,
  children: string[],
): string {
  const region = { x: -0.6, y: -0.6, width: 2.2, height: 2.2 };
  const blur = createElement('feGaussianBlur', { stdDeviation });
  return (
    createElement(
      'filter',
      { id, ...region, 'color-interpolation-filters': 'sRGB' },
      [blur],
    ) + drawGroup({ filter: `url(#${id})` }, children)
  );
}
