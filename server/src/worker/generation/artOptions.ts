import type { CoverArtOptions } from './art/renderCoverArt.js';
import { Random } from './random.js';
import type { Mood, Style, Theme } from './style/style.js';

const THEME_DESIGNS: Record<Theme, CoverArtOptions['design'][]> = {
  love: ['bloom', 'ribbon', 'leaves'],
  heartbreak: ['slices', 'portal', 'eclipse'],
  night: ['skyline', 'eclipse', 'slices'],
  dance: ['tiles', 'ribbon', 'slices', 'textile'],
  summer: ['horizon', 'leaves', 'bloom'],
  ambition: ['cubes', 'portal', 'skyline'],
  freedom: ['dunes', 'horizon', 'ribbon'],
  space: ['eclipse', 'halftone', 'portal'],
  rain: ['waves', 'skyline', 'leaves'],
  ocean: ['waves', 'horizon'],
  home: ['textile', 'tiles', 'dunes'],
  darkness: ['eclipse', 'slices', 'portal'],
};

const MOOD_PALETTES: Record<Mood, CoverArtOptions['palette'][]> = {
  uplifting: ['sunset', 'tropic', 'candy', 'primary', 'savanna'],
  mellow: ['dusk', 'rose', 'forest', 'ocean', 'savanna'],
  melancholic: ['glacier', 'dusk', 'ocean', 'midnight'],
  dark: ['midnight', 'graphite', 'neon', 'gold'],
  aggressive: ['ember', 'acid', 'neon', 'graphite'],
};

/** The theme decides the cover's design, and the mood its colours. */
export function chooseArtOptions(
  { theme, mood }: Style,
  seed: number,
): CoverArtOptions {
  const random = new Random(seed).fork('art');
  return {
    seed,
    design: random.pickItem(THEME_DESIGNS[theme]),
    palette: random.pickItem(MOOD_PALETTES[mood]),
  };
}
