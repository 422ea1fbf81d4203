import { expect, it } from 'vitest';
import { Description } from './Description.js';
import { GENRE_KEYWORDS, INSTRUMENT_KEYWORDS } from './keywords.js';
import { GENRE_NAMES, INSTRUMENT_FAMILIES } from './style.js';

it.each([
  ['house with piano', ['piano'], []],
  ['No Piano', [], ['piano']],
  ['without any cheesy pianos', [], ['piano']],
  ['I don’t want a piano', [], ['piano']],
  ['do not use the piano', [], ['piano']],
  ['piano-free house', [], ['piano']],
  ['drumless ballad', [], ['drums']],
  ['no piano, guitar or strings', [], ['piano', 'guitar', 'strings']],
  ['no piano/guitar', [], ['piano', 'guitar']],
  ['no piano, just guitar', ['guitar'], ['piano']],
  ['no piano and lots of guitar', ['guitar'], ['piano']],
  ['guitar instead of piano', ['guitar'], ['piano']],
  ['no vocals just piano', ['piano'], []],
  ['no vocals or piano', [], ['piano']],
  ['no worries. piano all night', ['piano'], []],
  ['not too dark piano', ['piano'], []],
  ['no bass guitar', [], ['bassGuitar']],
  ['drum and bass with steel drums', ['steelDrum'], []],
  ['guitarra, sin piano', ['guitar'], ['piano']],
  ['без пианино', [], ['piano']],
  ['ピアノなし、ギター', ['guitar'], ['piano']],
  ['🎷🚫🎹', ['saxophone'], ['piano']],
  ['organic (.* \\ $1', [], []],
])('reads the instruments of "%s"', (prompt, requested, excluded) => {
  expect(
    new Description(prompt).findLabels(
      INSTRUMENT_FAMILIES,
      INSTRUMENT_KEYWORDS,
    ),
  ).toEqual({ requested, excluded });
});

it.each([
  ['Tech-House', ['techHouse'], []],
  ['drum & bass', ['drumAndBass'], []],
  ['ＨＩＰ  ＨＯＰ', ['hipHop'], []],
  ['a haunted house', [], []],
  ['hip hop, not trap', ['hipHop'], ['trap']],
])('reads the genres of "%s"', (prompt, requested, excluded) => {
  expect(
    new Description(prompt).findLabels(GENRE_NAMES, GENRE_KEYWORDS),
  ).toEqual({ requested, excluded });
});

it('removes negated phrases from the text to embed', () => {
  expect(new Description('not sad at all').affirmedText.trim()).toBe('at all');
});
