import { areKeysCompatible, getKeyName, transposeKey } from './camelot';

it.each([
  ['8A', 'A minor'],
  ['8B', 'C major'],
  ['1A', 'A♭ minor'],
  ['12B', 'E major'],
])('names %s as %s', (key, expectedName) => {
  expect(getKeyName(key)).toBe(expectedName);
});

it.each([
  [1, 'B♭ minor'],
  [-2, 'G minor'],
  [12, 'A minor'],
])('transposes A minor by %i semitones to %s', (semitones, expectedName) => {
  expect(getKeyName(transposeKey('8A', semitones))).toBe(expectedName);
});

it.each(['12A', '12B', '11A', '1A'])('accepts %s beside 12A', key => {
  expect(areKeysCompatible('12A', key)).toBe(true);
});

it.each(['2A', '1B', '6A'])('rejects %s beside 12A', key => {
  expect(areKeysCompatible('12A', key)).toBe(false);
});
