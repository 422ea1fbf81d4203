import { CYMBALS } from '../instruments/drumSounds.js';
import { STEPS_PER_BAR, STEPS_PER_BEAT } from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import type { CompositionContext } from './context.js';
import { BARS_PER_PHRASE, type Section } from './form.js';
import type { Note, Part } from './score.js';

const DOWNLIFTER_BAR_COUNT = 2;
/** Length of the riser into a drop that has no build before it. */
const SHORT_RISER_BAR_COUNT = 2;
const ROLL_START_VELOCITY = 0.3;
const ROLL_RISE_SEMITONES = 6;
/** Steps between the hits of a snare roll, for each eighth of the build. */
const ROLL_INTERVAL_STEPS = [4, 4, 2, 2, 1, 1, 1, 0.5];

export function hasSnareRoll({ genre, energy }: TrackSpec): boolean {
  return genre.hasSnareRoll && energy !== 'low';
}

/** Composes the rolls, risers, crashes and impacts that announce and mark section changes. */
export function composeTransitionParts({
  spec,
  sections,
  bars,
}: CompositionContext): Part[] {
  const builds = sections.filter(({ type }) => type === 'build');
  const drops = sections.filter(({ type }) => type === 'drop');
  const breakdowns = sections.filter(({ type }) => type === 'breakdown');
  const preDropSections = drops.map(
    drop => sections[sections.indexOf(drop) - 1],
  );
  const crashBarIndices = [
    ...bars.flatMap(({ section, indexInSection }, index) =>
      section.type === 'drop' && indexInSection % BARS_PER_PHRASE === 0
        ? [index]
        : [],
    ),
    ...drops.map(drop => drop.startBar + drop.barCount),
  ].sort((first, second) => first - second);
  return [
    {
      role: 'snareRoll',
      sound: spec.kit.snare,
      notes: hasSnareRoll(spec) ? builds.flatMap(composeSnareRoll) : [],
    },
    {
      role: 'crash',
      sound: CYMBALS.crash,
      notes: crashBarIndices.map(barIndex => createNote(barIndex, 1)),
    },
    {
      role: 'riser',
      sound: { type: 'noise', name: 'riser' },
      notes: preDropSections.map(composeRiser),
    },
    {
      role: 'downlifter',
      sound: { type: 'noise', name: 'downlifter' },
      notes: drops.map(drop => createNote(drop.startBar, DOWNLIFTER_BAR_COUNT)),
    },
    {
      role: 'impact',
      sound: { type: 'noise', name: 'impact' },
      notes: breakdowns.map(({ startBar }) => createNote(startBar, 1)),
    },
  ];
}

function createNote(startBar: number, barCount: number): Note {
  return {
    startStep: startBar * STEPS_PER_BAR,
    stepCount: barCount * STEPS_PER_BAR,
    pitch: 0,
    velocity: 1,
  };
}

function composeRiser({ type, startBar, barCount }: Section): Note {
  const riserBarCount = type === 'build' ? barCount : SHORT_RISER_BAR_COUNT;
  return createNote(startBar + barCount - riserBarCount, riserBarCount);
}

/** The roll gets faster, louder and higher, and stops a beat before the drop. */
function composeSnareRoll({ startBar, barCount }: Section): Note[] {
  const stepCount = barCount * STEPS_PER_BAR;
  const notes: Note[] = [];
  for (let step = 0; step <= stepCount - STEPS_PER_BEAT;) {
    const progress = step / stepCount;
    notes.push({
      startStep: startBar * STEPS_PER_BAR + step,
      stepCount: 1,
      pitch: Math.round(ROLL_RISE_SEMITONES * progress ** 2),
      velocity: ROLL_START_VELOCITY + (1 - ROLL_START_VELOCITY) * progress,
    });
    step +=
      ROLL_INTERVAL_STEPS[Math.floor(progress * ROLL_INTERVAL_STEPS.length)];
  }
  return notes;
}
