import { convertValueToFraction, offsetValue } from './controlRange';

const RANGE = { min: -8, max: 8, defaultValue: 0, step: 1 };

it.each([
  [-8, 0],
  [4, 0.75],
  [20, 1],
])('converts the value %d to the fraction %d', (value, expected) => {
  expect(convertValueToFraction(RANGE, value)).toBe(expected);
});

it('limits an offset value to the range', () => {
  expect(offsetValue(RANGE, 6, 5)).toBe(8);
});

it('moves a start value outside the range without a jump', () => {
  expect(offsetValue(RANGE, 20, -1)).toBe(19);
});

it('snaps to the default value only inside the detent', () => {
  const range = { ...RANGE, detent: 0.5 };

  expect(offsetValue(range, 3, -2.75)).toBe(0);
  expect(offsetValue(range, 3, -2.25)).toBe(0.75);
});
