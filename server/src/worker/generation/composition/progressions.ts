import type { MusicalKey } from '../../../models/camelot.js';
import type { Mood } from '../style/style.js';

/** Chord roots as scale degrees, where 1 is the tonic. */
export type Progression = readonly number[];

/** `changes` moves on every chord. A `vamp` stays near the tonic. */
export type HarmonicStyle = 'changes' | 'vamp';

type ProgressionGroup = 'bright' | 'smooth' | 'vamp';

/**
 * Each starts on the tonic and omits the diminished chord. A minor one spends at least half its
 * time on the tonic; with less, it is heard in the relative major key.
 */
// prettier-ignore
const PROGRESSIONS: Record<MusicalKey['mode'], Record<ProgressionGroup, readonly Progression[]>> = {
  minor: {
    bright: [[1, 6, 7, 1], [1, 1, 6, 7], [1, 3, 4, 1], [1, 7, 1, 5]],
    smooth: [[1, 4, 1, 5], [1, 6, 5, 1], [1, 4, 5, 1], [1, 1, 4, 5], [1, 5, 4, 1]],
    vamp:   [[1, 1, 1, 4], [1, 1, 6, 5], [1, 1, 1, 7], [1, 6, 1, 5], [1, 1, 1, 5]],
  },
  major: {
    bright: [[1, 5, 6, 4], [1, 4, 1, 5], [1, 4, 5, 1], [1, 6, 4, 5]],
    smooth: [[1, 6, 2, 5], [1, 3, 4, 5], [1, 2, 5, 1], [1, 4, 2, 5]],
    vamp:   [[1, 1, 1, 4], [1, 1, 4, 5], [1, 1, 2, 5], [1, 4, 1, 5]],
  },
};

const MOOD_GROUPS: Record<Mood, ProgressionGroup> = {
  uplifting: 'bright',
  mellow: 'smooth',
  melancholic: 'smooth',
  dark: 'vamp',
  aggressive: 'vamp',
};

export function listProgressions(
  mode: MusicalKey['mode'],
  harmonicStyle: HarmonicStyle,
  mood: Mood,
): readonly Progression[] {
  return PROGRESSIONS[mode][
    harmonicStyle === 'vamp' ? 'vamp' : MOOD_GROUPS[mood]
  ];
}
