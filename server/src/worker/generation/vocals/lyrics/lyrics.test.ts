import { describe, expect, it } from 'vitest';
import { isVowel, synthesizeSpeech } from '../speech.js';
import { COMMON_VERSES } from './commonVerses.js';
import { LYRICS } from './lyrics.js';

/** Flite's diphone voice has the same lexicon as the singing voices and is much faster. */
const FAST_VOICE = { fliteVoice: 'kal', speechHz: 100 };

/** Speaks all lines at once and separates them at the pauses. */
async function findSyllableCountMismatches(lines, expectedCount) {
  const { phonemes } = await synthesizeSpeech(lines.join('; '), FAST_VOICE);
  const syllableCounts = [];
  phonemes.forEach((phoneme, index) => {
    if (phoneme.startSec !== phonemes[index - 1]?.endSec)
      syllableCounts.push(0);
    if (isVowel(phoneme)) syllableCounts[syllableCounts.length - 1]++;
  });
  return lines.filter((_, index) => syllableCounts[index] !== expectedCount);
}

describe.each([
  ...Object.entries(LYRICS),
  ['common', { hooks: [], verses: COMMON_VERSES }],
])('the %s lyrics', (_, { hooks, verses }) => {
  it('have seven syllables in each sung line', async () => {
    const lines = [
      ...hooks.map(({ couplet }) => couplet),
      ...verses.sung,
    ].flat();

    expect(await findSyllableCountMismatches(lines, 7)).toEqual([]);
  });

  it('have ten syllables in each rapped line', async () => {
    expect(await findSyllableCountMismatches(verses.rap.flat(), 10)).toEqual(
      [],
    );
  });
});

it('has three syllables in each tag', async () => {
  const tags = Object.values(LYRICS).flatMap(({ hooks }) =>
    hooks.map(({ tag }) => tag),
  );

  expect(await findSyllableCountMismatches(tags, 3)).toEqual([]);
});
