import { createTrackGrid } from './trackGrid';

const TRACKS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

it('fills the rows from left to right', () => {
  const rows = createTrackGrid(TRACKS, 2);

  expect(rows.map(row => row.cells.map(cell => cell.track.id))).toEqual([
    ['a', 'b'],
    ['c'],
  ]);
});

it('ends the second column one row early for an odd track count', () => {
  const cells = createTrackGrid(TRACKS, 2).flatMap(row => row.cells);

  expect(cells.map(cell => cell.isLastInColumn)).toEqual([false, true, true]);
});
