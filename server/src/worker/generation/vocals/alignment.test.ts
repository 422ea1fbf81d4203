import { expect, it } from 'vitest';
import { alignPhonemes } from './alignment.js';

/** "city", with 0.1 s for each phoneme. */
const PHONEMES = ['s', 'ih', 't', 'iy'].map((name, index) => ({
  name,
  startSec: index / 10,
  endSec: (index + 1) / 10,
}));

function listStartsMs(notes) {
  const segments = alignPhonemes(PHONEMES, notes);
  return PHONEMES.map(({ name }) =>
    Math.round(
      1000 * segments.find(({ source }) => source.name === name).startSec,
    ),
  );
}

it('starts each vowel on its note, with its consonant before it', () => {
  expect(
    listStartsMs([
      { startSec: 1, endSec: 1.5 },
      { startSec: 1.5, endSec: 3 },
    ]),
  ).toEqual([900, 1000, 1400, 1500]);
});

it('shortens a consonant that would take most of a short note', () => {
  expect(
    listStartsMs([
      { startSec: 1, endSec: 1.1 },
      { startSec: 1.1, endSec: 1.2 },
    ]),
  ).toEqual([900, 1000, 1045, 1100]);
});

it('rejects a note count that differs from the syllable count', () => {
  expect(() => alignPhonemes(PHONEMES, [{ startSec: 1, endSec: 2 }])).toThrow(
    'got 1 for 2 syllables',
  );
});
