import { scaleZoom } from './zoom';

const ZOOM = { pointsPerMs: 0.1, tilePointsPerMs: 0.1 };

it('stretches the tiles for a small pinch', () => {
  expect(scaleZoom(ZOOM, 1.25)).toEqual({
    pointsPerMs: 0.125,
    tilePointsPerMs: 0.1,
  });
});

it('redraws the tiles for a large pinch', () => {
  expect(scaleZoom(ZOOM, 0.5)).toEqual({
    pointsPerMs: 0.05,
    tilePointsPerMs: 0.05,
  });
});

it('stops at both limits', () => {
  expect(scaleZoom(ZOOM, 0).pointsPerMs).toBe(0.005);
  expect(scaleZoom(ZOOM, 100).pointsPerMs).toBe(0.64);
});
