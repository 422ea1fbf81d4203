import type { DrumRole, PitchedRole } from '../roles.js';
import type { Bar, SectionType } from './form.js';

type ArrangedRole = DrumRole | PitchedRole;

interface SectionRoles {
  throughout: readonly ArrangedRole[];
  firstHalf: readonly ArrangedRole[];
  secondHalf: readonly ArrangedRole[];
}

const CORE_DRUMS = ['kick', 'snare', 'clap', 'rim', 'closedHat'] as const;
const PERCUSSION = ['shaker', 'highPercussion', 'lowPercussion'] as const;

/** The intro starts and the outro ends with drums alone, so that they mix with any key. */
const SECTION_ROLES: Record<SectionType, SectionRoles> = {
  intro: {
    throughout: [...CORE_DRUMS, 'shaker'],
    firstHalf: [],
    secondHalf: [...PERCUSSION, 'openHat', 'chords'],
  },
  verse: {
    throughout: [...CORE_DRUMS, ...PERCUSSION, 'bass', 'chords', 'arpeggio'],
    firstHalf: [],
    secondHalf: ['openHat', 'lead'],
  },
  build: {
    throughout: [
      'snare',
      'clap',
      'rim',
      'closedHat',
      'shaker',
      'chords',
      'pad',
      'lead',
      'arpeggio',
    ],
    firstHalf: ['kick'],
    secondHalf: [],
  },
  drop: {
    throughout: [
      ...CORE_DRUMS,
      ...PERCUSSION,
      'openHat',
      'bass',
      'chords',
      'pad',
      'lead',
    ],
    firstHalf: [],
    secondHalf: ['ride', 'arpeggio'],
  },
  breakdown: {
    throughout: ['chords', 'pad', 'lead'],
    firstHalf: [],
    secondHalf: ['shaker', 'highPercussion'],
  },
  outro: {
    throughout: [...CORE_DRUMS, ...PERCUSSION],
    firstHalf: ['openHat', 'bass', 'chords', 'lead'],
    secondHalf: [],
  },
};

export function isRoleActive(
  role: ArrangedRole,
  { section, indexInSection }: Bar,
): boolean {
  // The kick stays out from the breakdown until the next drop.
  if (role === 'kick' && section.type === 'build' && section.repeatIndex > 0)
    return false;
  const { throughout, firstHalf, secondHalf } = SECTION_ROLES[section.type];
  // A repeated drop starts at the intensity that the first one reached.
  const isRepeatedDrop = section.type === 'drop' && section.repeatIndex > 0;
  const isSecondHalf =
    isRepeatedDrop || indexInSection >= Math.floor(section.barCount / 2);
  return (
    throughout.includes(role) ||
    (isSecondHalf ? secondHalf : firstHalf).includes(role)
  );
}
