import { findMaxBy } from '../../analysis/statistics.js';
import { STEPS_PER_BEAT } from '../timing.js';
import {
  findNearestPitch,
  OCTAVE_SEMITONES,
  TRIAD_INTERVALS,
  type Harmony,
} from './Harmony.js';
import type { Motif } from './motif.js';
import type { Note, StepRange } from './score.js';

/** The range of a melody, in notes of the pentatonic scale from its anchor. */
const SCALE_OFFSETS = [-2, -1, 0, 1, 2, 3];
const MAX_SINGABLE_INTERVAL = 2;
const WEAK_NOTE_VELOCITY = 0.82;

const COSTS = {
  perOffsetError: 0.4,
  perIntervalError: 0.7,
  changedDirection: 1,
  wideLeap: 3,
  strongNoteOffChord: 1.6,
  lastNoteOffChord: 20,
  cadenceOffTonic: 2.5,
  semitoneAboveChordTone: 20,
};

interface Path {
  scaleOffsets: number[];
  cost: number;
}

interface PositionedNote extends StepRange {
  isStrong: boolean;
  isLast: boolean;
  isCadence?: boolean;
}

/**
 * Turns a motif into pentatonic notes around `centerPitch`. A Viterbi search finds the melody that
 * best keeps the motif's contour while its strong notes land on tones of the current chord.
 */
export function realizeMotif(
  motif: Motif,
  startStep: number,
  centerPitch: number,
  harmony: Harmony,
): Note[] {
  const anchorPitch = findNearestPitch(
    harmony.getStablePitchClasses(1),
    centerPitch,
  );
  const getPitch = (scaleOffset: number) =>
    harmony.transposePentatonic(anchorPitch, scaleOffset);
  const notes = motif.map((note, index) => {
    const isLast = index === motif.length - 1;
    const isStrong = index === 0 || isLast || note.stepCount >= STEPS_PER_BEAT;
    return { ...note, startStep: startStep + note.startStep, isStrong, isLast };
  });

  let paths: Path[] = [{ scaleOffsets: [], cost: 0 }];
  for (const note of notes) {
    paths = SCALE_OFFSETS.map(scaleOffset => {
      const { scaleOffsets, cost } = findMinCostPath(
        paths.map(path => extendPath(path, scaleOffset, motif)),
      );
      return {
        scaleOffsets,
        cost: cost + computeHarmonicCost(note, getPitch(scaleOffset), harmony),
      };
    });
  }

  return findMinCostPath(paths).scaleOffsets.map((scaleOffset, index) => ({
    startStep: notes[index].startStep,
    stepCount: notes[index].stepCount,
    pitch: getPitch(scaleOffset),
    velocity: notes[index].isStrong ? 1 : WEAK_NOTE_VELOCITY,
  }));
}

function findMinCostPath(paths: Path[]): Path {
  return findMaxBy(paths, path => -path.cost);
}

/** Appends a note and adds the cost of its deviation from the motif's contour. */
function extendPath(path: Path, scaleOffset: number, motif: Motif): Path {
  const index = path.scaleOffsets.length;
  let cost =
    path.cost +
    COSTS.perOffsetError * Math.abs(scaleOffset - motif[index].scaleOffset);
  if (index > 0) {
    const interval = scaleOffset - path.scaleOffsets[index - 1];
    const motifInterval =
      motif[index].scaleOffset - motif[index - 1].scaleOffset;
    cost += COSTS.perIntervalError * Math.abs(interval - motifInterval);
    if (Math.sign(interval) !== Math.sign(motifInterval))
      cost += COSTS.changedDirection;
    if (Math.abs(interval) > MAX_SINGABLE_INTERVAL) cost += COSTS.wideLeap;
  }
  return { scaleOffsets: [...path.scaleOffsets, scaleOffset], cost };
}

function computeHarmonicCost(
  note: PositionedNote,
  pitch: number,
  harmony: Harmony,
): number {
  const triad = harmony.getChordPitchClasses(
    harmony.getNoteDegree(note),
    TRIAD_INTERVALS,
  );
  const [tonic] = harmony.pentatonicPitchClasses;
  const pitchClass = pitch % OCTAVE_SEMITONES;
  if (triad.includes(pitchClass))
    return note.isCadence && pitchClass !== tonic ? COSTS.cadenceOffTonic : 0;
  if (triad.includes((pitch - 1) % OCTAVE_SEMITONES))
    return COSTS.semitoneAboveChordTone;
  if (note.isLast) return COSTS.lastNoteOffChord;
  return note.isStrong ? COSTS.strongNoteOffChord : 0;
}
