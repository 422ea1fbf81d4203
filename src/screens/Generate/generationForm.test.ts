import {
  countPromptCharacters,
  DEFAULT_VALUES,
  validateForm,
} from './generationForm';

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
