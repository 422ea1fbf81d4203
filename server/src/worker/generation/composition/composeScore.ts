import { INSTRUMENTS, type Instrument } from '../instruments/instruments.js';
import { Random } from '../random.js';
import { PITCHED_ROLES, type PitchedRole } from '../roles.js';
import { STEPS_PER_BAR, STEPS_PER_BEAT } from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import { composeBassNotes } from './bassPart.js';
import {
  composeArpeggioNotes,
  composeChordNotes,
  composePadNotes,
  composeTapeHissPart,
} from './chordParts.js';
import type { CompositionContext } from './context.js';
import { composeDrumParts } from './drumParts.js';
import { listBars, planSections, type Section } from './form.js';
import { Harmony } from './Harmony.js';
import { composeHookLines } from './hookLines.js';
import { composeLeadNotes } from './leadPart.js';
import {
  getEndStep,
  truncateAtStep,
  type Note,
  type Part,
  type Score,
  type VocalLine,
} from './score.js';
import { composeTransitionParts } from './transitionParts.js';
import { composeVerseLines } from './verseLines.js';

type NoteComposer = (
  context: CompositionContext,
  instrument: Instrument,
) => Note[];

const GAIN_DURING_RAP = 0.65;

const NOTE_COMPOSERS: Record<PitchedRole, NoteComposer> = {
  bass: composeBassNotes,
  chords: composeChordNotes,
  lead: composeLeadNotes,
  pad: composePadNotes,
  arpeggio: composeArpeggioNotes,
};

/** Composes every note and lyric of a track. */
export function composeScore(spec: TrackSpec): Score {
  const sections = planSections(spec.barCount, spec.bpm);
  const bars = listBars(sections);
  const context = {
    spec,
    sections,
    bars,
    harmony: new Harmony(spec, bars),
    random: new Random(spec.seed),
  };
  const vocalLines = spec.vocal
    ? [
        ...composeHookLines(context, spec.vocal),
        ...composeVerseLines(context, spec.vocal),
      ]
    : [];
  const { swingSteps } = spec.groove;
  const swungParts = [
    ...composeDrumParts(context),
    ...composePitchedParts(context, vocalLines),
  ].map(part => applySwing(part, swingSteps));
  return {
    sections,
    parts: [
      ...swungParts,
      ...composeTransitionParts(context),
      composeTapeHissPart(context),
    ].filter(
      ({ role, notes }) => notes.length > 0 && !spec.mutedRoles?.includes(role),
    ),
    vocalLines: vocalLines.map(line => applySwing(line, swingSteps)),
  };
}

function composePitchedParts(
  context: CompositionContext,
  vocalLines: VocalLine[],
): Part[] {
  return PITCHED_ROLES.flatMap(role => {
    const name = context.spec.instruments[role];
    if (!name) return [];
    const instrument = INSTRUMENTS[name];
    const notes = NOTE_COMPOSERS[role](context, instrument)
      .flatMap(note =>
        role === 'lead' ? attenuateDuringVocal(note, vocalLines) : note,
      )
      .flatMap(note => truncateBeforeDrop(note, context.sections));
    return [{ role, sound: instrument.sound, notes }];
  });
}

/** The lead rests while the voice sings, so that it answers each line, and plays softly under a rap. */
function attenuateDuringVocal(note: Note, vocalLines: VocalLine[]): Note[] {
  const line = vocalLines.find(
    ({ notes }) =>
      note.startStep >= notes[0].startStep &&
      note.startStep < getEndStep(notes[notes.length - 1]),
  );
  if (!line) return [note];
  return line.delivery === 'rap'
    ? [{ ...note, velocity: note.velocity * GAIN_DURING_RAP }]
    : [];
}

/** Clears the last beat before a drop, which makes the drop's first beat stand out. */
function truncateBeforeDrop(note: Note, sections: Section[]): Note[] {
  const nextDrop = sections.find(
    ({ type, startBar }) =>
      type === 'drop' && startBar * STEPS_PER_BAR > note.startStep,
  );
  if (!nextDrop) return [note];
  return truncateAtStep(
    note,
    nextDrop.startBar * STEPS_PER_BAR - STEPS_PER_BEAT,
  );
}

/** Delays every second sixteenth note. Triplets and rolls between the steps stay straight. */
function applySwing<Voice extends { notes: Note[] }>(
  voice: Voice,
  swingSteps: number,
): Voice {
  const getDelay = (step: number) => (step % 2 === 1 ? swingSteps : 0);
  const notes = voice.notes.map(note => ({
    ...note,
    startStep: note.startStep + getDelay(note.startStep),
    stepCount:
      note.stepCount + getDelay(getEndStep(note)) - getDelay(note.startStep),
  }));
  return { ...voice, notes };
}
