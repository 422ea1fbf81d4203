import type { CamelotKey } from '../models/camelot.js';
import { convertBarsToMs } from '../worker/generation/timing.js';
import { AFROBEATS_PAIR } from './presets/afrobeatsPair.js';
import { CURATED_DEFINITIONS } from './presets/curated.js';
import { DRUM_AND_BASS_PAIR } from './presets/drumAndBassPair.js';
import { HIP_HOP_PAIR } from './presets/hipHopPair.js';
import { HOUSE_PAIR } from './presets/housePair.js';
import type { PresetDefinition } from './presets/presetDefinition.js';
import { TECH_HOUSE_PAIR } from './presets/techHousePair.js';
import { TRAP_PAIR } from './presets/trapPair.js';

export interface CatalogPreset extends PresetDefinition {
  source: 'factory' | 'curated';
  pairId: string | null;
  /** Display text. */
  genre: string;
  bpm: number;
  key: CamelotKey;
  isVocal: boolean;
  durationMs: number;
}

export const FACTORY_PAIRS = [
  HOUSE_PAIR,
  TECH_HOUSE_PAIR,
  AFROBEATS_PAIR,
  HIP_HOP_PAIR,
  TRAP_PAIR,
  DRUM_AND_BASS_PAIR,
];

/** In render and display order. */
export const CATALOG_PRESETS: readonly CatalogPreset[] = [
  ...FACTORY_PAIRS.flatMap(({ id, vocal, instrumental }) => [
    createPreset(vocal, id),
    createPreset(instrumental, id),
  ]),
  ...CURATED_DEFINITIONS.map(definition => createPreset(definition, null)),
];

function createPreset(
  definition: PresetDefinition,
  pairId: string | null,
): CatalogPreset {
  const { genre, bpm, key, vocal, barCount } = definition.spec;
  return {
    ...definition,
    source: pairId === null ? 'curated' : 'factory',
    pairId,
    genre: genre.displayName,
    bpm,
    key,
    isVocal: vocal !== null,
    durationMs: convertBarsToMs(barCount, bpm),
  };
}
