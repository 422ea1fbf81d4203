import { createTrack } from '../../../dev/testing/library/fixtures';
import { getMatchParams, suggestTracks } from './suggestTracks';

const TARGET = { id: 'playing', bpm: 120, key: '12A', isVocal: true };

function getSuggestedIds(tracks) {
  return suggestTracks(
    tracks.map(fields => createTrack({ ...TARGET, ...fields })),
    TARGET,
  ).map(({ track }) => track.id);
}

it('suggests neighbouring and relative keys only', () => {
  const tracks = ['11A', '1A', '12B', '2A', '1B'].map(key => ({
    id: key,
    key,
  }));

  expect(getSuggestedIds(tracks)).toEqual(['11A', '1A', '12B']);
});

it('suggests tempos within 8%, the nearest first', () => {
  const tracks = [112, 135, 121, 100].map(bpm => ({ id: String(bpm), bpm }));

  expect(getSuggestedIds(tracks)).toEqual(['121', '112']);
});

it('prefers an instrumental for a vocal track', () => {
  const tracks = [{ id: 'vocal' }, { id: 'instrumental', isVocal: false }];

  expect(getSuggestedIds(tracks)).toEqual(['instrumental', 'vocal']);
});

it('excludes the playing track and unfinished tracks', () => {
  expect(getSuggestedIds([{}, { id: 'new', status: 'separating' }])).toEqual(
    [],
  );
});

it('matches 87 BPM to 174 BPM in half time', () => {
  const track = createTrack({ bpm: 87, key: '12A' });

  expect(suggestTracks([track], { ...TARGET, bpm: 174 })).toMatchObject([
    { tempoPct: 0, tempoRatio: 0.5 },
  ]);
});

it.each([
  [123.6, 124],
  [62, 124],
  [188, 94],
  [127.6, 128],
  [187.9, 94],
  [180.4, 180],
  [20, 80],
])(
  'asks for a match to %d BPM at %d BPM with the opposite Vocal choice',
  (bpm, expectedBpm) => {
    expect(getMatchParams({ ...TARGET, bpm })).toEqual({
      bpm: expectedBpm,
      key: '12A',
      isVocal: false,
    });
  },
);
