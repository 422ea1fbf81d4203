import { createTrack } from '../../../dev/testing/library/fixtures';
import { searchTracks } from './searchTracks';

const TRACKS = [
  {
    title: 'Golden Hour',
    artist: 'Mara Solene',
    genre: 'House',
    bpm: 124,
    key: '8A',
  },
  { title: 'Été indien', artist: 'Zoé', bpm: 123.98, key: '11A' },
  { title: 'Ночной микс', bpm: 174, key: '1A' },
  { title: '東京の夜', bpm: 128, key: '8B' },
  { title: 'Don’t Stop 1999', bpm: 90, key: '6B' },
  { title: 'Only a Minor Thing', bpm: null, key: null },
].map(createTrack);

it.each([
  ['part of a title', 'gold', ['Golden Hour']],
  ['an artist and a title', ' Solene - HOUR ', ['Golden Hour']],
  ['a genre', 'house', ['Golden Hour']],
  ['a misspelled title', 'goldan hoir', ['Golden Hour']],
  ['a title with two swapped letters', 'gloden', ['Golden Hour']],
  ['a title without its accents', 'ete', ['Été indien']],
  ['a title with another apostrophe', "don't", ['Don’t Stop 1999']],
  ['Cyrillic in another case', 'НОЧНОЙ', ['Ночной микс']],
  ['Japanese', '東京', ['東京の夜']],
  ['a tempo, as it is displayed', '124', ['Golden Hour', 'Été indien']],
  ['a partly typed tempo', '17', ['Ночной микс']],
  ['a tempo with its unit', '128 BPM', ['東京の夜']],
  ['a tempo with decimals', '127.9', ['東京の夜']],
  ['a tempo range', '125-180', ['Ночной микс', '東京の夜']],
  ['a number in a title', '1999', ['Don’t Stop 1999']],
  ['a Camelot key, exactly', '1a', ['Ночной микс']],
  ['a sharp key', 'F# minor', ['Été indien']],
  ['a flat key', 'Bb maj', ['Don’t Stop 1999']],
  [
    'a key name that is also in a title',
    'a minor',
    ['Golden Hour', 'Only a Minor Thing'],
  ],
  ['a tempo and a key together', '124 8A', ['Golden Hour']],
])('finds %s', (_, query, expectedTitles) => {
  expect(searchTracks(TRACKS, query).map(track => track.title)).toEqual(
    expectedTitles,
  );
});

it.each(['xylophone', '.*', '(', '3B'])('finds nothing for %s', query => {
  expect(searchTracks(TRACKS, query)).toEqual([]);
});
