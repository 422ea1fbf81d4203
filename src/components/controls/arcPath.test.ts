import { createArcPath } from './arcPath';

it('draws clockwise from the smaller angle', () => {
  expect(createArcPath(10, 90, 0)).toBe('M0 -10A10 10 0 0 1 10 0');
});

it('sets the large-arc flag above 180 degrees', () => {
  expect(createArcPath(10, 0, 270)).toBe('M0 -10A10 10 0 1 1 -10 0');
});
