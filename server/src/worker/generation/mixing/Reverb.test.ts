import { expect, it } from 'vitest';
import {
  computeRms,
  sliceSeconds,
} from '../../../../test/support/generation.js';
import { computeCorrelation } from '../../analysis/statistics.js';
import { createStereoPcm } from '../../pcm.js';
import { BLOCK_FRAME_COUNT, Reverb } from './Reverb.js';

/** Returns the block after one that ends with an impulse. */
function renderTail(decaySec) {
  const reverb = new Reverb(decaySec);
  const tail = createStereoPcm(BLOCK_FRAME_COUNT);
  reverb.processBlock(
    new Float32Array(BLOCK_FRAME_COUNT).fill(1, -1),
    createStereoPcm(BLOCK_FRAME_COUNT),
  );
  reverb.processBlock(new Float32Array(BLOCK_FRAME_COUNT), tail);
  return tail;
}

it('decays by 30 dB in half of decaySec, plus about 3 dB of damping', () => {
  const [left] = renderTail(2);
  const ratio =
    computeRms(sliceSeconds(left, 1.1, 1.3)) /
    computeRms(sliceSeconds(left, 0.1, 0.3));

  expect(Math.abs(20 * Math.log10(ratio) + 33)).toBeLessThan(1);
});

it('has uncorrelated channels', () => {
  expect(Math.abs(computeCorrelation(...renderTail(2)))).toBeLessThan(0.1);
});
