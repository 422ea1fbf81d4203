import { expect, it } from 'vitest';
import { computeBarCount } from './timing.js';

it('rounds a length to the nearest bar', () => {
  // A bar lasts 1.875 s at 128 BPM.
  expect(
    [90, 91, 92].map(lengthSec => computeBarCount(lengthSec, 128)),
  ).toEqual([48, 49, 49]);
});

it('rounds up where the nearest bar would end before 60 s', () => {
  // 18.25 bars
  expect(computeBarCount(60, 73)).toBe(19);
});

it('rounds down where the nearest bar would end after 180 s', () => {
  // 54.75 bars
  expect(computeBarCount(180, 73)).toBe(54);
});
