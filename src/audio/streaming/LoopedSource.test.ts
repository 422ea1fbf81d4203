import { expect, it } from 'vitest';
import { createSignalSource } from '../../../dev/testing/engine/stemSignals';
import { LoopedSource } from './LoopedSource';
import { readPcm } from './PcmSource';

const LOOP = { startTrackFrame: 1000, lengthFrames: 5000.3 };

it.each([1, 7, 1_000_001])(
  'is within half a frame of the exact position after %i passes',
  passCount => {
    const source = new LoopedSource(
      createSignalSource({ bass: frame => frame }),
      LOOP,
    );
    const unrolledFrame = Math.floor(3000 + passCount * 5000.3);

    const [[trackFrame]] = readPcm(source, 'bass', unrolledFrame, 1);

    expect(
      Math.abs(trackFrame - (unrolledFrame - passCount * 5000.3)),
    ).toBeLessThanOrEqual(0.5);
  },
);

it('returns the same samples when a read is split inside the crossfade', () => {
  const source = new LoopedSource(
    createSignalSource({ bass: frame => frame }),
    LOOP,
  );

  const [whole] = readPcm(source, 'bass', 5700, 400);
  const [head] = readPcm(source, 'bass', 5700, 200);
  const [tail] = readPcm(source, 'bass', 5900, 200);

  expect([...head, ...tail]).toEqual([...whole]);
});

it('waits for the start of the loop only when a range reaches the seam', () => {
  const source = new LoopedSource(
    { hasFrames: ({ startFrame }) => startFrame >= 2000 },
    LOOP,
  );

  expect(source.hasFrames({ startFrame: 3000, endFrame: 5000 })).toBe(true);
  expect(source.hasFrames({ startFrame: 3000, endFrame: 5900 })).toBe(false);
});
