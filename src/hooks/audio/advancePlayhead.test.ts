import { advancePlayhead } from './advancePlayhead';

const SAMPLE = { positionMs: 5000, rate: 1, timestampMs: 100 };

it('draws a stopped playhead exactly', () => {
  expect(advancePlayhead(4990, { ...SAMPLE, rate: 0 }, 900, 16)).toBe(5000);
});

it('keeps moving at the playback rate while no sample arrives', () => {
  const sample = { ...SAMPLE, rate: 1.25 };

  expect(advancePlayhead(5480, sample, 500, 16)).toBeCloseTo(5500);
});

it('stops one second after the last sample', () => {
  expect(advancePlayhead(7000, SAMPLE, 10_000, 16)).toBe(6000);
});

it('follows a jump within one frame', () => {
  expect(advancePlayhead(60_000, SAMPLE, 100, 16)).toBe(5000);
});

it('smooths an audio clock that advances in steps of 23 ms', () => {
  let drawnMs = 0;
  for (let nowMs = 16; nowMs < 2000; nowMs += 16) {
    const sample = {
      positionMs: nowMs - (nowMs % 23),
      rate: 1,
      timestampMs: nowMs,
    };
    const nextMs = advancePlayhead(drawnMs, sample, nowMs, 16);

    expect(Math.abs(nextMs - drawnMs - 16)).toBeLessThan(3);
    drawnMs = nextMs;
  }
});
