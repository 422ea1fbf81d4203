import type { StepPattern } from './stepPattern.js';

/** A sung line and the rest after it, before any half-time stretch. */
export const SUNG_LINE_BAR_COUNT = 2;

/** Seven notes each, for the syllables of a sung line. The stressed ones fall on or just before a beat. */
export const HOOK_RHYTHMS: readonly StepPattern[] = [
  'x==x ==x= ==x= x=x= | x=== ==== .... ....',
  'x=== x=x= ==x= x==x | ==x= ==== ==.. ....',
  'x=x= x==x ==x= ==x= | x=== ==== .... ....',
  '..x= x=x= ==x= x=== | x=x= ==== ==.. ....',
  'x==x ==x= x=x= ==x= | x=== ==== .... ....',
];

export const VERSE_RHYTHMS: readonly StepPattern[] = [
  '.... x=x= x=x= x=x= | x=== ==.. .... ....',
  'x=x= x=x= x=x= ==x= | ==== ==.. .... ....',
  '.... x=x= x==x ==x= | x=x= ==== .... ....',
  '..x= x=x= x=x= ==x= | x=== ==.. .... ....',
];

/** Three notes each, for the syllables of a hook's tag. */
export const TAG_RHYTHMS: readonly StepPattern[] = [
  'x==x ==x= ==== ....',
  'x=== x=x= ==== ....',
  '..x= x=x= ==== ....',
];

/** The start steps of a rapped line's ten syllables. Every third syllable is stressed. */
export const RAP_RHYTHMS: readonly (readonly number[])[] = [
  [0, 2, 3, 4, 6, 7, 8, 10, 11, 12],
  [0, 1, 2, 4, 5, 6, 8, 9, 10, 12],
  [0, 2, 3, 4, 5, 6, 8, 10, 11, 12],
  [2, 3, 4, 5, 6, 7, 8, 10, 11, 12],
  [1, 2, 3, 4, 6, 7, 8, 9, 10, 12],
];

export const TRIPLET_RAP_RHYTHM = Array.from(
  { length: 10 },
  (_, index) => (index * 4) / 3,
);
