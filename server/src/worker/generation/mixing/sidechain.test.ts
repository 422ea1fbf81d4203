import { expect, it } from 'vitest';
import { createSidechain } from './sidechain.js';

function renderGains(startFrame, frameCount) {
  const pcm = [0, 1].map(() => new Float32Array(frameCount).fill(1));
  createSidechain([1000], 0.75, 0.1)({ pcm, startFrame });
  return pcm[0];
}

it('lowers the gain by its depth at a kick and restores it afterwards', () => {
  const gains = renderGains(0, 10_000);

  expect([gains[0], gains[1000], gains[9000]]).toEqual([1, 0.25, 1]);
});

it('continues a release into the next block', () => {
  expect(renderGains(3000, 7000)).toEqual(renderGains(0, 10_000).slice(3000));
});
