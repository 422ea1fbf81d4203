import { Midi } from 'tonal';
import type { DrumPatterns } from '../genres/genre.js';
import type { Sound } from '../instruments/sound.js';
import type { Random } from '../random.js';
import { DRUM_ROLES, type DrumRole } from '../roles.js';
import { STEPS_PER_BAR } from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import { isRoleActive } from './arrangement.js';
import type { CompositionContext } from './context.js';
import type { Bar } from './form.js';
import { findNearestPitch, TRIAD_INTERVALS, type Harmony } from './Harmony.js';
import type { Note, Part } from './score.js';
import { getBarHits, type Hit } from './stepPattern.js';
import { hasSnareRoll } from './transitionParts.js';

const GHOST_NOTE_SYMBOL = '-';
const GHOST_NOTE_PROBABILITY = 0.85;
const MIN_VELOCITY_FACTOR = 0.86;
/** The toms of a fill descend by this interval across the bar. */
const TOM_RANGE_SEMITONES = 16;
const TOM_START_SEMITONES = 12;

const STROKES: Record<string, { velocity: number; stepOffsets: number[] }> = {
  x: { velocity: 1, stepOffsets: [0] },
  o: { velocity: 0.62, stepOffsets: [0] },
  [GHOST_NOTE_SYMBOL]: { velocity: 0.3, stepOffsets: [0] },
  2: { velocity: 0.6, stepOffsets: [0, 1 / 2] },
  3: { velocity: 0.5, stepOffsets: [0, 1 / 3, 2 / 3] },
  t: { velocity: 0.7, stepOffsets: [0, 2 / 3, 4 / 3] },
};

export function composeDrumParts(context: CompositionContext): Part[] {
  const { spec, bars, harmony } = context;
  const random = context.random.fork('drums');
  const barPatterns = bars.map(bar => selectPatterns(spec, bar, random));
  return DRUM_ROLES.map(role => {
    const sound = spec.kit[role];
    const tuningSemitones = computeTuning(sound, harmony);
    const notes = bars
      .flatMap((bar, index) => {
        const pattern = barPatterns[index][role];
        return pattern ? getBarHits(pattern, bar) : [];
      })
      .filter(
        hit =>
          hit.symbol !== GHOST_NOTE_SYMBOL ||
          random.nextBoolean(GHOST_NOTE_PROBABILITY),
      )
      .flatMap(hit => createNotes(role, hit, tuningSemitones, random));
    return { role, sound, notes };
  });
}

function selectPatterns(
  spec: TrackSpec,
  bar: Bar,
  random: Random,
): DrumPatterns {
  const patterns: DrumPatterns = {};
  for (const role of DRUM_ROLES) {
    if (isRoleActive(role, bar)) patterns[role] = spec.groove.drums[role];
  }
  if (bar.section.type === 'build' && hasSnareRoll(spec)) {
    return bar.isBeforeDrop ? {} : { ...patterns, snare: undefined };
  }
  return hasFill(bar)
    ? { ...patterns, ...random.pickItem(spec.genre.fills) }
    : patterns;
}

function hasFill({ section, isPhraseEnd, isBeforeDrop }: Bar): boolean {
  return isBeforeDrop || (isPhraseEnd && section.type !== 'breakdown');
}

/** Returns the transposition that moves a pitched drum to the nearest note of the tonic chord. */
function computeTuning(sound: Sound, harmony: Harmony): number {
  if (sound.type !== 'sample' || !sound.fundamentalHz) return 0;
  const pitch = Midi.freqToMidi(sound.fundamentalHz);
  return (
    findNearestPitch(harmony.getChordPitchClasses(1, TRIAD_INTERVALS), pitch) -
    pitch
  );
}

function createNotes(
  role: DrumRole,
  hit: Hit,
  tuningSemitones: number,
  random: Random,
): Note[] {
  const { velocity, stepOffsets } = STROKES[hit.symbol];
  const barFraction = (hit.startStep % STEPS_PER_BAR) / STEPS_PER_BAR;
  return stepOffsets.map(stepOffset => ({
    startStep: hit.startStep + stepOffset,
    stepCount: 1,
    pitch:
      role === 'tom'
        ? TOM_START_SEMITONES - TOM_RANGE_SEMITONES * barFraction
        : tuningSemitones,
    velocity:
      role === 'kick'
        ? velocity
        : velocity * random.nextFloat(MIN_VELOCITY_FACTOR, 1),
  }));
}
