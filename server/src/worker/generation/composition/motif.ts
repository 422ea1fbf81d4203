import type { Random } from '../random.js';
import type { StepRange } from './score.js';
import { parseStepPattern, type StepPattern } from './stepPattern.js';

interface MotifNote extends StepRange {
  /** Distance from the anchor pitch, in notes of the pentatonic scale. */
  scaleOffset: number;
  /** A cadence prefers the tonic. */
  isCadence?: boolean;
}

/** A rhythm and a contour, independent of key and chord. */
export type Motif = MotifNote[];

/** Mostly repeated notes and steps around one peak, which makes a line singable. */
// prettier-ignore
const CONTOURS = [
  [2, 2, 1, 0, 1, 0, 1, 2],
  [0, 0, 1, 2, 2, 1, 2, 1],
  [2, 1, 0, 1, 0, 1, 2, 2],
  [0, 2, 1, 0, 0, 2, 1, 0],
  [1, 1, 0, 1, 1, 2, 1, 2],
  [0, -1, 0, 1, 0, 2, 1, 1],
  [1, 2, 1, 0, -1, 0, 1, 0],
  [0, 0, -1, 0, 1, 2, 1, 0],
  [-1, 0, 1, 1, 2, 1, 1, 2],
  [2, 0, 2, 0, 1, 0, 1, 2],
  [-2, -1, 0, 0, 1, 0, 1, 2],
];
const CADENCE_NOTE_COUNT = 3;

export function createMotif(rhythm: StepPattern, random: Random): Motif {
  const { hits } = parseStepPattern(rhythm);
  const contour = random.pickItem(CONTOURS);
  return hits.map(({ startStep, stepCount }, index) => ({
    startStep,
    stepCount,
    scaleOffset: contour[index % contour.length],
  }));
}

/** Returns the response to a call: the same opening, then a stepwise descent. */
export function resolveMotif(motif: Motif): Motif {
  return motif.map((note, index) => {
    const remainingCount = motif.length - 1 - index;
    return remainingCount < CADENCE_NOTE_COUNT
      ? {
          ...note,
          scaleOffset: remainingCount - 1,
          isCadence: remainingCount === 0,
        }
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
