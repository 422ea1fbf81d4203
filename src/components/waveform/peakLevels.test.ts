import {
  computeOverviewLevels,
  createWaveform,
  getStemPeak,
} from './peakLevels';

/** Each interval is [vocal, drums, bass, melody] and lasts 100 ms. */
function createPeaks(intervals) {
  return { peaksPerSecond: 10, values: Uint8Array.from(intervals.flat()) };
}

const PEAKS = createPeaks([
  [10, 90, 0, 0],
  [30, 70, 0, 0],
  [20, 5, 0, 0],
  [25, 0, 0, 0],
]);

it('returns the largest peak of one stem in a time range', () => {
  expect(getStemPeak(PEAKS, 'drums', 100, 200)).toBe(70);
});

it.each([-500, 400])('returns no peak at %d ms, outside the track', startMs => {
  expect(getStemPeak(PEAKS, 'vocal', startMs, 100)).toBe(0);
});

it('scales the overview to its loudest bar', () => {
  expect(computeOverviewLevels(PEAKS, 2)).toEqual([1, 0.25]);
});

it('gives a track without peaks a flat overview', () => {
  expect(computeOverviewLevels(createPeaks([]), 2)).toEqual([0, 0]);
});

it('ignores a single transient in the reference levels', () => {
  const intervals = Array(200).fill([10, 40, 30, 20]);
  intervals[50] = [255, 255, 255, 255];

  expect(createWaveform(createPeaks(intervals)).referenceLevels).toEqual({
    mixture: 100,
    stem: 40,
  });
});
