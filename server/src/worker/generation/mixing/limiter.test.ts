import { expect, it } from 'vitest';
import { mapStems } from '../../../models/stems.js';
import { limitStems } from './limiter.js';

const BLOCK_FRAME_COUNT = 16384;
const LEVELS = { vocal: 0.01, drums: 0.02, bass: 0.03, melody: 0.04 };

/** Limits three blocks of constant stems, with one drum sample of `peak` at the start of the second. */
function limitPeak(peak) {
  const blocks = [0, 1, 2].map(() =>
    mapStems(stem =>
      [0, 1].map(() => new Float32Array(BLOCK_FRAME_COUNT).fill(LEVELS[stem])),
    ),
  );
  blocks[1].drums[0][0] = peak;
  const output = [...limitStems(blocks, 2)];
  return mapStems(stem => output.flatMap(block => [...block[stem][0]]));
}

it('only applies the input gain below the ceiling', () => {
  expect(new Set(limitPeak(0.1).vocal)).toEqual(new Set([Math.fround(0.02)]));
});

it('holds the sum of the stems just below -1 dBFS', () => {
  const peak = Object.values(limitPeak(1)).reduce(
    (sum, samples) => sum + samples[BLOCK_FRAME_COUNT],
    0,
  );

  expect(peak).toBeGreaterThan(0.75);
  expect(peak).toBeLessThan(0.89);
});

it('applies the same gain to every stem', () => {
  const { vocal, drums, bass } = limitPeak(1);

  expect(vocal[BLOCK_FRAME_COUNT] / 0.01).toBeCloseTo(
    drums[BLOCK_FRAME_COUNT],
    5,
  );
  expect(bass[BLOCK_FRAME_COUNT] / 0.03).toBeCloseTo(
    drums[BLOCK_FRAME_COUNT],
    5,
  );
});

it('changes the gain gradually, across a block boundary', () => {
  const { vocal } = limitPeak(1);
  const changes = vocal
    .slice(1)
    .map((sample, frame) => Math.abs(sample / vocal[frame] - 1));

  expect(Math.max(...changes)).toBeLessThan(0.005);
});

it('recovers after a peak', () => {
  expect(limitPeak(1).vocal.at(-1)).toBeCloseTo(0.02, 5);
});
