import { CAMELOT_KEYS } from '../../models/camelot';
import { getWheelSegment } from './wheelGeometry';

it.each([
  ['12B', 0],
  ['3A', 90],
  ['8A', 240],
])('rotates %s by 30 degrees for each wheel number', (key, expectedDegrees) => {
  expect(getWheelSegment(key, 150).rotationDegrees).toBe(expectedDegrees);
});

it('places a minor key inside its relative major', () => {
  expect(getWheelSegment('8A', 150).centerRadius).toBeLessThan(
    getWheelSegment('8B', 150).centerRadius,
  );
});

it('gives every key a 44 pt target on a 300 pt wheel', () => {
  const sizes = CAMELOT_KEYS.map(key => getWheelSegment(key, 150)).flatMap(
    ({ width, height }) => [width, height],
  );

  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(44);
});
