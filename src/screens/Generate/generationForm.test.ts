import {
  countPromptCharacters,
  DEFAULT_VALUES,
  getMatchingBpm,
  validateForm,
} from './generationForm';

it.each([
  [127.6, 128],
  [62, 124],
  [187.9, 94],
  [180.4, 180],
  [20, 80],
])('matches a deck at %d BPM with %d BPM', (deckBpm, expectedBpm) => {
  expect(getMatchingBpm(deckBpm)).toBe(expectedBpm);
});

it.each([
  [9, false],
  [10, true],
  [300, true],
  [301, false],
])(
  'counts and validates %d emoji between spaces alike',
  (characterCount, isValid) => {
    const prompt = ` ${'🎹'.repeat(characterCount)} `;

    expect(countPromptCharacters(prompt)).toBe(characterCount);
    expect(
      validateForm({ ...DEFAULT_VALUES, prompt }).prompt === undefined,
    ).toBe(isValid);
  },
);
