import { addTap, estimateTappedBpm } from './tapTempo';

function estimateFromTaps(timesMs) {
  return estimateTappedBpm(timesMs.reduce(addTap, []));
}

it('needs four taps', () => {
  expect(estimateFromTaps([0, 500, 1000])).toBeNull();
  expect(estimateFromTaps([0, 500, 1000, 1500])).toBe(120);
});

it('finds 140 BPM in three bars of taps that are up to 25 ms off', () => {
  const errorsMs = [25, -20, -10, 15, -25, 5, 20, -15, 0, 10, 20, -25];

  expect(
    estimateFromTaps(
      errorsMs.map((errorMs, index) => (index * 60_000) / 140 + errorMs),
    ),
  ).toBe(140);
});

it('starts again after a pause', () => {
  expect(estimateFromTaps([0, 500, 1000, 1500, 9000, 9400, 9800, 10_200])).toBe(
    150,
  );
});

it('does not count a missed beat as a slower tempo', () => {
  expect(estimateFromTaps([0, 500, 1000, 2000, 2500, 3000, 3500])).toBe(120);
});

it('recovers from a single stray tap', () => {
  expect(estimateFromTaps([0, 20_000, 20_500, 21_000, 21_500, 22_000])).toBe(
    120,
  );
});
