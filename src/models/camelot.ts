const WHEEL_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

/** A is minor and B is major. */
type CamelotLetter = 'A' | 'B';
export type CamelotKey = `${(typeof WHEEL_NUMBERS)[number]}${CamelotLetter}`;

// prettier-ignore
const TONIC_NAMES = {
  A: ['A♭', 'E♭', 'B♭', 'F', 'C', 'G', 'D', 'A', 'E', 'B', 'F♯', 'C♯'],
  B: ['B', 'F♯', 'D♭', 'A♭', 'E♭', 'B♭', 'F', 'C', 'G', 'D', 'A', 'E'],
};

/** One step on the wheel is a fifth, and seven fifths are one semitone modulo the octave. */
const WHEEL_STEPS_PER_SEMITONE = 7;

export const CAMELOT_KEYS: readonly CamelotKey[] = WHEEL_NUMBERS.flatMap(
  wheelNumber => [`${wheelNumber}A`, `${wheelNumber}B`] as const,
);

export function parseCamelotKey(key: CamelotKey): {
  wheelNumber: number;
  letter: CamelotLetter;
} {
  return {
    wheelNumber: Number.parseInt(key, 10),
    letter: key.endsWith('A') ? 'A' : 'B',
  };
}

function rotateKey(key: CamelotKey, stepCount: number): CamelotKey {
  const { wheelNumber, letter } = parseCamelotKey(key);
  const index = (((wheelNumber - 1 + stepCount) % 12) + 12) % 12;
  return `${WHEEL_NUMBERS[index]}${letter}`;
}

export function transposeKey(key: CamelotKey, semitones: number): CamelotKey {
  return rotateKey(key, semitones * WHEEL_STEPS_PER_SEMITONE);
}

/** True for the same key, its relative major or minor, and its two neighbours on the wheel. */
export function areKeysCompatible(
  first: CamelotKey,
  second: CamelotKey,
): boolean {
  return (
    parseCamelotKey(first).wheelNumber ===
      parseCamelotKey(second).wheelNumber ||
    rotateKey(first, 1) === second ||
    rotateKey(first, -1) === second
  );
}

/** Returns the musical name, such as "A minor" for 8A. */
export function getKeyName(key: CamelotKey): string {
  const { wheelNumber, letter } = parseCamelotKey(key);
  const mode = letter === 'A' ? 'minor' : 'major';
  return `${TONIC_NAMES[letter][wheelNumber - 1]} ${mode}`;
}
