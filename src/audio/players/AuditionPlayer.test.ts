import { expect, it } from 'vitest';
import { measurePeak } from '../../../dev/native-audio-host/signals';
import { createHarness } from '../../../dev/testing/engine/createHarness';
import { LEAD_FRAMES } from '../../../dev/testing/engine/EngineHarness';
import {
  findPulseIndexes,
  measureSignalError,
} from '../../../dev/testing/engine/measurements';
import {
  createPulses,
  getNoiseSample,
} from '../../../dev/testing/engine/stemSignals';
import { getAuditionSegments } from './AuditionPlayer';

async function startAudition(options = {}, harness = createHarness()) {
  const track = harness.library.addTrack({
    gridOffsetMs: 100,
    left: createPulses,
    ...options,
  });
  await harness.engine.audition.play(track);
  return { harness, track, audition: harness.engine.audition };
}

it('plays 30 s from the first mark, from only the segments that it names', async () => {
  const { harness, track, audition } = await startAudition({
    markPositionsMs: [41_000, 10_000],
  });

  const [left] = await harness.render(30.5);

  expect(findPulseIndexes(left)).toEqual(
    Array.from({ length: 60 }, (_, index) => 82 + index),
  );
  expect(audition.store.getState()).toEqual({ trackId: null, status: 'idle' });
  const segments = getAuditionSegments(
    track,
    await harness.library.readManifest(track.id),
  );
  expect(harness.library.decodedFileNames).toEqual(
    segments.map(({ fileName }) => fileName),
  );
});

it.each([
  ['has no mark', []],
  ['has its mark at the very end', [120_000]],
])('starts from 0:00 when the track %s', async (_, markPositionsMs) => {
  const { harness } = await startAudition({ markPositionsMs });

  expect(findPulseIndexes((await harness.render(0.3))[0])).toEqual([0]);
});

it('stops at the end of a track that has less than 30 s left', async () => {
  const { harness, audition } = await startAudition({
    durationMs: 2000,
    markPositionsMs: [1000],
  });

  const [left] = await harness.render(1.1);

  expect(findPulseIndexes(left)).toEqual([2, 3]);
  expect(audition.store.getState().status).toBe('idle');
});

it('does not affect a playing deck', async () => {
  const harness = createHarness();
  (
    await harness.loadDeck('A', { right: () => ({ bass: getNoiseSample }) })
  ).play();

  await startAudition({}, harness);
  const [left, right] = await harness.render(0.3);

  expect(findPulseIndexes(left)).toEqual([0]);
  expect(
    measureSignalError(right.subarray(LEAD_FRAMES), getNoiseSample, 0),
  ).toBeLessThan(1e-5);
});

it('stops when a deck starts, also beside one that was already playing', async () => {
  const harness = createHarness();
  (await harness.loadDeck('A')).play();
  const deck = await harness.loadDeck('B');
  await startAudition({}, harness);
  await harness.render(0.2);

  deck.play();

  expect(measurePeak((await harness.render(0.6))[0])).toBe(0);
});

it('replaces the previous audition', async () => {
  const { harness } = await startAudition();
  await harness.render(0.2);

  await startAudition({ markPositionsMs: [10_000] }, harness);

  expect(findPulseIndexes((await harness.render(0.8))[0])).toEqual([20, 21]);
});

it('fails for a track without files', async () => {
  const { engine, library } = createHarness();

  await engine.audition.play({ ...library.addTrack(), id: 'removed' });

  expect(engine.audition.store.getState()).toEqual({
    trackId: 'removed',
    status: 'failed',
  });
});
