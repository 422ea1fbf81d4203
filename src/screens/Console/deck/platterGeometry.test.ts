import { getRotationDeg, isOnRim } from './platterGeometry';

const PLATTER_SIZE = 200;

it('measures a clockwise quarter turn as 90 degrees', () => {
  expect(
    getRotationDeg({ x: 100, y: 40 }, { x: 160, y: 100 }, PLATTER_SIZE),
  ).toBeCloseTo(90);
});

it('returns the smaller rotation across the 180-degree boundary', () => {
  expect(
    getRotationDeg({ x: 50, y: 50 }, { x: 50, y: 150 }, PLATTER_SIZE),
  ).toBeCloseTo(-90);
});

it('ignores a finger that crosses the spindle', () => {
  expect(
    getRotationDeg({ x: 97, y: 100 }, { x: 103, y: 100 }, PLATTER_SIZE),
  ).toBe(0);
});

it('distinguishes the rim from the top', () => {
  expect(isOnRim({ x: 195, y: 100 }, PLATTER_SIZE)).toBe(true);
  expect(isOnRim({ x: 170, y: 100 }, PLATTER_SIZE)).toBe(false);
});
