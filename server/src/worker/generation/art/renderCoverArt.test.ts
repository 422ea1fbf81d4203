import sharp from 'sharp';
import { expect, it } from 'vitest';
import { Random } from '../random.js';
import { DESIGNS } from './designs/index.js';
import { PALETTES } from './palettes.js';
import { renderCoverArt } from './renderCoverArt.js';

const DESIGN_NAMES = Object.keys(DESIGNS);

it('renders a 600 px square JPEG from a seed alone', async () => {
  const art = await renderCoverArt({ seed: 1 });

  expect(await sharp(art).metadata()).toMatchObject({
    format: 'jpeg',
    width: 600,
    height: 600,
  });
});

it('renders the same image for the same seed', async () => {
  const art = await renderCoverArt({ seed: 7 });

  expect(art.equals(await renderCoverArt({ seed: 7 }))).toBe(true);
});

it('paints with the requested palette', async () => {
  const measureRedExcess = async palette => {
    const art = await renderCoverArt({ seed: 1, design: 'horizon', palette });
    const [red, , blue] = (await sharp(art).stats()).channels;
    return red.mean - blue.mean;
  };

  expect(await measureRedExcess('ember')).toBeGreaterThan(50);
  expect(await measureRedExcess('ocean')).toBeLessThan(-50);
});

it.each(DESIGN_NAMES)(
  '%s keeps strong contrast at the size of a list row',
  async design => {
    const art = await renderCoverArt({ seed: 1, design, palette: 'graphite' });

    const levels = (
      await sharp(art).resize(56).greyscale().raw().toBuffer()
    ).sort();

    const tailCount = Math.round(0.02 * levels.length);
    expect(levels.at(-tailCount) - levels.at(tailCount)).toBeGreaterThan(100);
  },
);

it.each(DESIGN_NAMES)(
  '%s varies its layout with the seed and has no invalid value',
  design => {
    const layouts = Array.from({ length: 20 }, (_, seed) =>
      DESIGNS[design](new Random(seed), PALETTES.sunset).join(''),
    );

    expect(new Set(layouts).size).toBeGreaterThan(10);
    expect(
      layouts.filter(svg => /NaN|undefined|Infinity/.test(svg)),
    ).toHaveLength(0);
  },
);
