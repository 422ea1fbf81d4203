import {
  computeFling,
  getBarLabels,
  snapToNearbyBeat,
} from './timelineGeometry';

const GRID = { bpm: 120, gridOffsetMs: 100 };

it('numbers bars from the first downbeat', () => {
  expect(getBarLabels(GRID, 0.08, -5000, 3000)).toEqual([
    { barNumber: 1, positionMs: 100 },
    { barNumber: 2, positionMs: 2100 },
  ]);
});

it('labels every fourth bar when the beats are too dense to draw', () => {
  const labels = getBarLabels(GRID, 0.01, 880_000, 900_000);

  expect(labels.map(label => label.barNumber)).toEqual([441, 445, 449]);
});

it('snaps by distance on screen, so zooming in allows any position', () => {
  expect(snapToNearbyBeat(GRID, 630, 0.08)).toBe(600);
  expect(snapToNearbyBeat(GRID, 630, 0.64)).toBe(630);
});

it('keeps its position after a slow release', () => {
  expect(computeFling(GRID, 5300, 0.1, 100).targetMs).toBe(5300);
});

it('continues later into the track after a fast release to the left', () => {
  expect(computeFling(GRID, 5300, 0.1, -1000).targetMs).toBeCloseTo(8300);
});
