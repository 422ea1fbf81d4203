import sharp, { type OverlayOptions } from 'sharp';
import { ART_SIZE_PX } from '../../../models/manifest.js';
import { Random } from '../random.js';
import { DESIGNS, type DesignName } from './designs/index.js';
import { PALETTES, type Palette, type PaletteName } from './palettes.js';
import { CANVAS_SIZE, createElement } from './svg.js';

/** The seed chooses the design and the palette unless they are given. */
export interface CoverArtOptions {
  seed: number;
  design?: DesignName;
  palette?: PaletteName;
}

const GRAIN_TILE_PX = 150;
const GRAIN_AMPLITUDE = 14;
const NEUTRAL_GRAY = 128;

/** Returns a square JPEG. Equal options give equal images. */
export async function renderCoverArt({
  seed,
  design,
  palette,
}: CoverArtOptions): Promise<Buffer> {
  const random = new Random(seed).fork('art');
  const drawDesign = design
    ? DESIGNS[design]
    : random.pickItem(Object.values(DESIGNS));
  const colors: Palette = palette
    ? PALETTES[palette]
    : random.pickItem(Object.values(PALETTES));
  const svg = createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: ART_SIZE_PX,
      height: ART_SIZE_PX,
      viewBox: `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`,
    },
    drawDesign(random.fork('layout'), colors),
  );
  return sharp(Buffer.from(svg))
    .composite([createGrain(random.fork('grain'))])
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Grain gives flat colour the look of print and hides banding in gradients. */
function createGrain(random: Random): OverlayOptions {
  const pixels = Array.from(
    { length: GRAIN_TILE_PX ** 2 },
    () => NEUTRAL_GRAY + random.nextInt(-GRAIN_AMPLITUDE, GRAIN_AMPLITUDE),
  );
  return {
    input: Buffer.from(pixels),
    raw: { width: GRAIN_TILE_PX, height: GRAIN_TILE_PX, channels: 1 },
    tile: true,
    blend: 'overlay',
  };
}
