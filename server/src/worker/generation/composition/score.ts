import type { Sound } from '../instruments/sound.js';
import type { Role } from '../roles.js';
import type { Delivery } from '../style/style.js';
import type { Section } from './form.js';

export interface StepRange {
  startStep: number;
  stepCount: number;
}

export interface Note extends StepRange {
  /** MIDI note number; for a drum, a transposition in semitones. */
  pitch: number;
  /** Linear gain from 0 to 1. */
  velocity: number;
  glideFromPitch?: number;
}

export interface Part {
  role: Role;
  sound: Sound;
  /** Ordered by `startStep`. */
  notes: Note[];
}

export type VocalLayer =
  'lead' | 'leftDouble' | 'rightDouble' | 'highHarmony' | 'lowHarmony';

export interface VocalLine {
  text: string;
  delivery: Delivery;
  layer: VocalLayer;
  /** Level relative to the hook in a drop. */
  gainDb: number;
  /** One note per syllable. Each lasts until the next. */
  notes: Note[];
}

export interface Score {
  sections: Section[];
  parts: Part[];
  vocalLines: VocalLine[];
}

export function getEndStep({ startStep, stepCount }: StepRange): number {
  return startStep + stepCount;
}

/** Returns the part of `range` before `endStep`, if there is any. */
export function truncateAtStep<Range extends StepRange>(
  range: Range,
  endStep: number,
): Range[] {
  const stepCount = Math.min(range.stepCount, endStep - range.startStep);
  return stepCount > 0 ? [{ ...range, stepCount }] : [];
}
