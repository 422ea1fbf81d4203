import { createTrack } from '../../../dev/testing/library/fixtures';
import { sortTracks } from './sortTracks';

const TRACKS = [
  {
    title: 'Zebra',
    artist: 'ann',
    bpm: 90,
    key: '10A',
    createdAt: '2025-01-01T00:00:00Z',
  },
  {
    title: 'apple',
    artist: null,
    bpm: null,
    key: null,
    createdAt: '2025-01-02T00:00:00Z',
  },
  {
    title: 'Été',
    artist: 'Bo',
    bpm: 124,
    key: '2B',
    createdAt: '2025-01-03T00:00:00Z',
  },
].map(createTrack);

it.each([
  ['default', 'newest first', ['Été', 'apple', 'Zebra']],
  ['title', 'ignoring case and accents', ['apple', 'Été', 'Zebra']],
  ['artist', 'unknown last', ['Zebra', 'Été', 'apple']],
  ['bpm', 'as numbers', ['Zebra', 'Été', 'apple']],
  ['key', 'around the wheel', ['Été', 'Zebra', 'apple']],
])('sorts by %s, %s', (order, _, expectedTitles) => {
  expect(sortTracks(TRACKS, order).map(track => track.title)).toEqual(
    expectedTitles,
  );
});
