import {
  createLaneShapes,
  createStackedShapes,
  getGridLines,
  getVisibleTileIndexes,
  PATH_UNITS_PER_POINT,
  TILE_WIDTH,
} from './tileGeometry';

const FIRST_TILE = { tileIndex: 0, pointsPerMs: 0.1 };
const STEADY_WAVEFORM = {
  peaksPerSecond: 10,
  values: Uint8Array.from(Array(100).fill([10, 40, 30, 20]).flat()),
  referenceLevels: { mixture: 100, stem: 40 },
};

function getVerticalExtent({ stem, path }) {
  const ys = path
    .match(/\d+/g)
    .filter((_, index) => index % 2 === 1)
    .map(y => y / PATH_UNITS_PER_POINT);
  return [stem, Math.min(...ys), Math.max(...ys)];
}

it('nests the stacked stems, outermost first', () => {
  const shapes = createStackedShapes(STEADY_WAVEFORM, FIRST_TILE, 44);

  expect(shapes.map(getVerticalExtent)).toEqual([
    ['melody', 2, 42],
    ['bass', 6, 38],
    ['vocal', 12, 32],
    ['drums', 14, 30],
  ]);
});

it('draws a quarter of the reference level at an eighth of the height', () => {
  const waveform = { ...STEADY_WAVEFORM, referenceLevels: { mixture: 400 } };

  const [outline] = createStackedShapes(waveform, FIRST_TILE, 44);

  expect(getVerticalExtent(outline)).toEqual(['melody', 19.5, 24.5]);
});

it('centres each stem in its own lane', () => {
  const shapes = createLaneShapes(STEADY_WAVEFORM, FIRST_TILE, 80);

  expect(shapes.map(getVerticalExtent)).toEqual([
    ['vocal', 8, 12],
    ['drums', 22, 38],
    ['bass', 44, 56],
    ['melody', 66, 74],
  ]);
});

it('draws the beats of a pickup before the first bar line', () => {
  const grid = { bpm: 120, gridOffsetMs: 1100 };

  expect(getGridLines(grid, 60_000, FIRST_TILE)).toEqual({
    barXs: [110],
    beatXs: [10, 60, 160],
  });
});

it('draws no grid line after the end of the track', () => {
  const grid = { bpm: 120, gridOffsetMs: 0 };

  expect(getGridLines(grid, 700, FIRST_TILE)).toEqual({
    barXs: [0],
    beatXs: [50],
  });
});

it('mounts one spare tile on each side of the viewport', () => {
  expect(getVisibleTileIndexes(10, 2 * TILE_WIDTH, 100 * TILE_WIDTH)).toEqual([
    8, 9, 10, 11, 12,
  ]);
});

it('mounts no tile outside the track', () => {
  expect(getVisibleTileIndexes(0, 4 * TILE_WIDTH, 1.5 * TILE_WIDTH)).toEqual([
    0, 1,
  ]);
});
