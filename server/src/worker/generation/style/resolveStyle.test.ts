import { expect, it } from 'vitest';
import { Random } from '../random.js';
import { resolveStyle } from './resolveStyle.js';

const resolvePrompt = (prompt, bpm = 124) =>
  resolveStyle(prompt, bpm, new Random(1));

it('takes every attribute from keywords', async () => {
  expect(
    await resolvePrompt(
      'sad, high energy trap about the sea, sung by a woman, with harp',
    ),
  ).toEqual({
    genre: 'trap',
    mood: 'melancholic',
    energy: 'high',
    theme: 'ocean',
    voice: 'female',
    delivery: 'sung',
    requestedFamilies: ['harp'],
    excludedFamilies: [],
  });
});

it('keeps a named genre at an unusual tempo', async () => {
  expect(await resolvePrompt('drum and bass', 90)).toMatchObject({
    genre: 'drumAndBass',
  });
});

it('avoids a negated genre at its typical tempo', async () => {
  expect((await resolvePrompt('anything but hip hop', 88)).genre).not.toBe(
    'hipHop',
  );
});

it.each([
  ['weeping alone after the funeral', { mood: 'melancholic' }],
  ['zombies crawling out of a crypt', { mood: 'dark', theme: 'darkness' }],
  ['dolphins around a coral reef', { theme: 'ocean' }],
  ['monks praying in an old chapel', { requestedFamilies: ['choir'] }],
])('understands "%s" without a keyword', async (prompt, expected) => {
  expect(await resolvePrompt(prompt)).toMatchObject(expected);
});

it.each([
  ['🦄🦄🦄🦄🦄', 85, 'hipHop'],
  ['موسيقى للرقص طوال الليل', 105, 'afrobeats'],
  ['एक सुंदर गाना बनाओ', 145, 'trap'],
  ['?!?!?!?!?!', 175, 'drumAndBass'],
])(
  'takes the genre of "%s" from its tempo of %i BPM',
  async (prompt, bpm, genre) => {
    expect(await resolvePrompt(prompt, bpm)).toMatchObject({ genre });
  },
);
