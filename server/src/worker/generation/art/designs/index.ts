import { drawBloom } from './bloom.js';
import { drawCubes } from './cubes.js';
import { drawDunes } from './dunes.js';
import { drawEclipse } from './eclipse.js';
import { drawHalftone } from './halftone.js';
import { drawHorizon } from './horizon.js';
import { drawLeaves } from './leaves.js';
import { drawPortal } from './portal.js';
import { drawRibbon } from './ribbon.js';
import { drawSkyline } from './skyline.js';
import { drawSlices } from './slices.js';
import { drawTextile } from './textile.js';
import { drawTiles } from './tiles.js';
import { drawWaves } from './waves.js';

/** Each design returns SVG elements, back to front, and keeps its subject inside a platter's round label. */
export const DESIGNS = {
  bloom: drawBloom,
  cubes: drawCubes,
  dunes: drawDunes,
  eclipse: drawEclipse,
  halftone: drawHalftone,
  horizon: drawHorizon,
  leaves: drawLeaves,
  portal: drawPortal,
  ribbon: drawRibbon,
  skyline: drawSkyline,
  slices: drawSlices,
  textile: drawTextile,
  tiles: drawTiles,
  waves: drawWaves,
};

export type DesignName = keyof typeof DESIGNS;
