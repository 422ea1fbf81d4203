import type { Random } from '../random.js';
import { STEPS_PER_BEAT } from '../timing.js';
import { findNearestPitch, TRIAD_INTERVALS, type Harmony } from './Harmony.js';
import type { Note, StepRange } from './score.js';
import { parseStepPattern, type StepPattern } from './stepPattern.js';

interface MotifNote extends StepRange {
  /** Distance from the anchor pitch, in notes of the pentatonic scale. */
  scaleOffset: number;
}

/** A rhythm and a contour, independent of key and chord. */
export type Motif = MotifNote[];

/** Mostly repeated notes and steps around one peak, which makes a line singable. */
// prettier-ignore
const CONTOURS = [
  [2, 2, 1, 0, 1, 0, -1, 1],
  [0, 0, 1, 2, 2, 1, 0, 1],
  [2, 1, 1, 0, 1, 0, -1, -1],
  [0, 2, 1, 0, 0, 2, 1, -1],
  [1, 1, 1, 0, 1, 2, 1, 2],
  [0, -1, 0, 1, 0, 2, 1, 1],
  [1, 2, 1, 0, -1, 0, 0, 1],
  [0, 0, 0, -1, 0, 1, 0, -2],
  [-1, 0, 1, 1, 2, 1, 0, 2],
  [2, 0, 2, 0, 1, 0, -1, 1],
  [-2, -1, 0, 0, 1, 0, 1, 2],
];
const WEAK_NOTE_VELOCITY = 0.82;

export function createMotif(rhythm: StepPattern, random: Random): Motif {
  const { hits } = parseStepPattern(rhythm);
  const contour = random.pickItem(CONTOURS);
  return hits.map(({ startStep, stepCount }, index) => ({
    startStep,
    stepCount,
    scaleOffset:
      contour[Math.round((index * (contour.length - 1)) / (hits.length - 1))],
  }));
}

/** Returns the response to a call: the same opening, then a stepwise descent to the anchor pitch. */
export function resolveMotif(motif: Motif): Motif {
  const cadenceNoteCount = 3;
  return motif.map((note, index) => {
    const remainingCount = motif.length - 1 - index;
    return remainingCount < cadenceNoteCount
      ? { ...note, scaleOffset: remainingCount }
      : note;
  });
}

export function transposeMotif(motif: Motif, scaleOffset: number): Motif {
  return motif.map(note => ({
    ...note,
    scaleOffset: note.scaleOffset + scaleOffset,
  }));
}

/** Mirrors the contour within its own range. */
export function invertMotif(motif: Motif): Motif {
  const offsets = motif.map(note => note.scaleOffset);
  const axis = Math.min(...offsets) + Math.max(...offsets);
  return motif.map(note => ({ ...note, scaleOffset: axis - note.scaleOffset }));
}

export function stretchMotif(motif: Motif, timeScale: number): Motif {
  return motif.map(note => ({
    ...note,
    startStep: note.startStep * timeScale,
    stepCount: note.stepCount * timeScale,
  }));
}

/** Returns the tones of the triad on `degree` that are in the key's pentatonic scale. */
export function getStablePitchClasses(
  harmony: Harmony,
  degree: number,
): number[] {
  return harmony
    .getChordPitchClasses(degree, TRIAD_INTERVALS)
    .filter(pitchClass => harmony.pentatonicPitchClasses.includes(pitchClass));
}

/**
 * Turns a motif into pentatonic notes around `centerPitch`. The first, last and long notes, and any
 * note a semitone from a chord tone move to the nearest chord tone.
 */
export function realizeMotif(
  motif: Motif,
  startStep: number,
  centerPitch: number,
  harmony: Harmony,
): Note[] {
  const anchorPitch = findNearestPitch(
    getStablePitchClasses(harmony, 1),
    centerPitch,
  );
  return motif.map((motifNote, index) => {
    const range = {
      startStep: startStep + motifNote.startStep,
      stepCount: motifNote.stepCount,
    };
    const degree = harmony.getNoteDegree(range);
    const pitch = harmony.transposePentatonic(
      anchorPitch,
      motifNote.scaleOffset,
    );
    const isStrong =
      index === 0 ||
      index === motif.length - 1 ||
      range.stepCount >= STEPS_PER_BEAT;
    const nearestTriadPitch = findNearestPitch(
      harmony.getChordPitchClasses(degree, TRIAD_INTERVALS),
      pitch,
    );
    const isDissonant = Math.abs(nearestTriadPitch - pitch) === 1;
    return {
      ...range,
      pitch:
        isStrong || isDissonant
          ? findNearestPitch(getStablePitchClasses(harmony, degree), pitch)
          : pitch,
      velocity: isStrong ? 1 : WEAK_NOTE_VELOCITY,
    };
  });
}
