import type { Delivery } from '../../style/style.js';

type Couplet = readonly [string, string];

export interface Hook {
  couplet: Couplet;
  /** Three syllables of the couplet, repeated on their own. */
  tag: string;
}

/**
 * All lines of a delivery share one meter, so that any line fits any rhythm with its stresses on
 * the beats. A sung line has seven syllables and stresses every second, from the first. A rapped
 * line has ten and stresses every third.
 */
export interface ThemeLyrics {
  hooks: readonly Hook[];
  verses: Record<Delivery, readonly Couplet[]>;
}
