import type { Random } from '../../random.js';
import type { Palette } from '../palettes.js';
import {
  CANVAS_SIZE,
  CENTER,
  drawTransformed,
  drawBackground,
  drawGroup,
  drawRect,
  drawRepeated,
  drawRotated,
  fillPath,
} from '../svg.js';

/** Each motif fills a unit square. */
const MOTIFS = [
  'M0,1 L.5,0 L1,1Z',
  'M0,.55 L.5,.1 L1,.55 V.9 L.5,.45 L0,.9Z',
  'M0,0 H.5 V1 H1 V.5 H0Z',
  'M0,0 H.25 V1 H0Z M.5,0 H.75 V1 H.5Z',
  'M0,1 V.75 H.17 V.5 H.33 V.2 H.67 V.5 H.83 V.75 H1 V1Z',
  'M.18,.5 a.32,.32 0 0 1 .64,0 a.32,.32 0 0 1 -.64,0Z',
];
const MEDALLION_RADIUS = 120;
const BAND_HEIGHTS = [40, 75, 50];
const SEAM_HEIGHT = 8;

/** Woven bands, mirrored about a row of stepped diamonds. */
export function drawTextile(random: Random, palette: Palette): string[] {
  const bands = drawBands(random, palette);
  const { dark, light, ramp, accent } = palette;
  const sideColors = [accent, dark, ramp[3]];
  const centerColors = [
    ...random.shuffleItems([ramp[3], ramp[1], light]),
    dark,
    ramp[2],
  ];
  return [
    drawBackground(dark),
    drawRotated(random.pickItem([0, 90]), [
      bands,
      drawRotated(180, [bands]),
      drawMedallion(CENTER - 2 * MEDALLION_RADIUS, sideColors),
      drawMedallion(CENTER + 2 * MEDALLION_RADIUS, sideColors),
      drawMedallion(CENTER, centerColors),
    ]),
  ];
}

function drawBands(random: Random, { dark, light, ramp }: Palette): string {
  const motifs = random.shuffleItems(MOTIFS);
  const colorPairs = random.shuffleItems([
    [ramp[1], light],
    [ramp[3], dark],
    [ramp[0], ramp[2]],
  ]);
  let nextY = CENTER + MEDALLION_RADIUS;
  return drawRepeated(BAND_HEIGHTS.length, index => {
    const height = BAND_HEIGHTS[index];
    const [backgroundColor, motifColor] = colorPairs[index];
    const y = nextY + SEAM_HEIGHT;
    nextY = y + height;
    const pattern = drawRepeated(CANVAS_SIZE / height, column =>
      drawGroup(
        { transform: `translate(${column * height},${y}) scale(${height})` },
        [fillPath(motifs[index], motifColor)],
      ),
    );
    return drawRect([0, y], [CANVAS_SIZE, height], backgroundColor) + pattern;
  });
}

/** Nested diamonds whose edges are stepped, as on a loom. */
function drawMedallion(centerX: number, colors: string[]): string {
  const stepSize = MEDALLION_RADIUS / 10;
  const diamonds = colors.map((color, index) => {
    const stepCount = Math.round(10 * (1 - index / colors.length));
    return drawRepeated(stepCount, step => {
      const halfWidth = (step + 1) * stepSize;
      const halfHeight = (stepCount - step) * stepSize;
      return drawRect(
        [-halfWidth, -halfHeight],
        [2 * halfWidth, 2 * halfHeight],
        color,
      );
    });
  });
  return drawTransformed([centerX, CENTER], 0, diamonds);
}
