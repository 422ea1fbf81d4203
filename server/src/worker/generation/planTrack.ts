import { CATALOG_PRESETS } from '../../catalog/presets.js';
import { parseCamelotKey } from '../../models/camelot.js';
import type { GenerationRequest } from '../task.js';
import type { CoverArtOptions } from './art/renderCoverArt.js';
import { chooseArtOptions } from './artOptions.js';
import { listProgressions } from './composition/progressions.js';
import { GENRES } from './genres/genres.js';
import { Random } from './random.js';
import {
  chooseInstruments,
  listMutedRoles,
} from './style/chooseInstruments.js';
import { resolveStyle } from './style/resolveStyle.js';
import type { Style } from './style/style.js';
import { computeBarCount } from './timing.js';
import { createTitle } from './titles.js';
import type { TrackSpec } from './trackSpec.js';
import { LYRICS } from './vocals/lyrics/lyrics.js';

export interface TrackPlan {
  title: string;
  artist: string | null;
  art: CoverArtOptions;
  spec: TrackSpec;
}

export function getCatalogPlan(catalogId: string): TrackPlan {
  const preset = CATALOG_PRESETS.find(({ id }) => id === catalogId);
  if (!preset)
    throw new RangeError(
      `catalogId must name a catalog preset, got "${catalogId}"`,
    );
  return preset;
}

export async function planRequestedTrack(
  request: GenerationRequest,
): Promise<TrackPlan> {
  const random = new Random(request.seed);
  const style = await resolveStyle(
    request.prompt,
    request.bpm,
    random.fork('style'),
  );
  return {
    title: createTitle(style.theme, random.fork('title')),
    artist: null,
    art: chooseArtOptions(style, request.seed),
    spec: chooseTrackSpec(request, style, random.fork('spec')),
  };
}

function chooseTrackSpec(
  { seed, bpm, key, lengthSec, isVocal }: GenerationRequest,
  style: Style,
  random: Random,
): TrackSpec {
  const { mood, energy, voice, delivery, theme } = style;
  const genre = GENRES[style.genre];
  const groove = random.pickItem(
    Object.values(genre.grooves).filter(
      candidate => candidate.energy === energy,
    ),
  );
  const hookIndex = random.nextInt(0, LYRICS[theme].hooks.length - 1);
  return {
    seed,
    bpm,
    key,
    barCount: computeBarCount(lengthSec, bpm),
    genre,
    mood,
    energy,
    groove,
    kit: random.pickItem(Object.values(genre.kits)),
    bassLine: random.pickItem(groove.bassLines),
    progression: random.pickItem(
      listProgressions(parseCamelotKey(key).mode, genre.harmonicStyle, mood),
    ),
    chordShape: random.pickItem(genre.chordShapes),
    chordRhythm: random.pickItem(Object.values(genre.chordRhythms)),
    instruments: chooseInstruments(style, random),
    mutedRoles: listMutedRoles(style),
    vocal: isVocal ? { voice, delivery, theme, hookIndex } : null,
  };
}
