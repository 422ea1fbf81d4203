import { expect, it } from 'vitest';
import { createStereoPcm } from '../../pcm.js';
import { PingPongDelay } from './PingPongDelay.js';

it('echoes on the left after one delay and on the right after two', () => {
  const output = createStereoPcm(300);
  new PingPongDelay(100).processBlock(
    new Float32Array(300).fill(1, 0, 1),
    output,
  );

  expect(
    output.map(samples => samples.findIndex(sample => sample > 0.01)),
  ).toEqual([100, 200]);
});
