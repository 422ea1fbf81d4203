import { formatPosition, parseBpm, parsePosition } from './numberText';

it.each([
  ['140', 140],
  ['93,3', 93.3],
  [' 128.50 BPM ', 128.5],
  ['１２４．５', 124.5],
  ['٩٣٫٣', 93.3],
])('reads the tempo "%s"', (text, expectedBpm) => {
  expect(parseBpm(text)).toBe(expectedBpm);
});

it.each(['', 'fast', '-120', '1e2', '12.3.4'])(
  'refuses the tempo "%s"',
  text => {
    expect(parseBpm(text)).toBeNaN();
  },
);

it.each([
  ['1:04', 64_000],
  ['1:04,25', 64_250],
  ['64.5', 64_500],
  ['14:59.99', 899_990],
])('reads the position "%s"', (text, expectedMs) => {
  expect(parsePosition(text)).toBe(expectedMs);
});

it.each(['', '1:', '1:60', '-4', '1:02:03'])(
  'refuses the position "%s"',
  text => {
    expect(parsePosition(text)).toBeNaN();
  },
);

it.each([
  [64_050, '1:04.05'],
  [59_999, '0:59.99'],
])('formats %d ms as %s', (positionMs, expectedText) => {
  expect(formatPosition(positionMs)).toBe(expectedText);
});
