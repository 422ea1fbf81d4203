import { expect, it } from 'vitest';
import { getTitleFromFileName, normalizeText } from './trackText.js';

it.each([
  ['Song.MP3', 'Song'],
  ['Mr. Blue feat. Red', 'Mr. Blue feat. Red'],
  ['E\u0301te\u0301.aif', '\u00c9t\u00e9'],
  [' .wav', 'Untitled'],
])('titles the file %j as %j', (fileName, expected) => {
  expect(getTitleFromFileName(fileName)).toBe(expected);
});

it('joins lines and drops control characters', () => {
  expect(normalizeText('First\r\nSecond\0')).toBe('First Second');
});

it('truncates long text without splitting an emoji', () => {
  expect(normalizeText(`${'a'.repeat(199)}🎧`)).toBe('a'.repeat(199));
});
