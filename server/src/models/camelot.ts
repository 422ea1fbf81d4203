// prettier-ignore
export const CAMELOT_KEYS = [
  '1A', '2A', '3A', '4A', '5A', '6A', '7A', '8A', '9A', '10A', '11A', '12A',
  '1B', '2B', '3B', '4B', '5B', '6B', '7B', '8B', '9B', '10B', '11B', '12B',
] as const;

export type CamelotKey = (typeof CAMELOT_KEYS)[number];

export interface MusicalKey {
  /** 0 is C and 11 is B. */
  tonicPitchClass: number;
  mode: 'major' | 'minor';
}

const FIFTH_SEMITONES = 7;
/** Tonics of 1A (A-flat minor) and 1B (B major). Each further number is a fifth higher. */
const FIRST_TONIC_PITCH_CLASS = { minor: 8, major: 11 };

export function parseCamelotKey(key: CamelotKey): MusicalKey {
  const mode = key.endsWith('A') ? 'minor' : 'major';
  const fifthCount = Number.parseInt(key, 10) - 1;
  const tonicPitchClass =
    (FIRST_TONIC_PITCH_CLASS[mode] + fifthCount * FIFTH_SEMITONES) % 12;
  return { tonicPitchClass, mode };
}
