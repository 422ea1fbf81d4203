import { rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import {
  measureAmplitude,
  measurePeak,
} from '../../../dev/native-audio-host/signals';
import { createHarness } from '../../../dev/testing/engine/createHarness';
import { LEAD_FRAMES } from '../../../dev/testing/engine/EngineHarness';
import {
  findAudibleStems,
  measureSignalError,
} from '../../../dev/testing/engine/measurements';
import {
  createStemTones,
  createTone,
  getNoiseSample,
} from '../../../dev/testing/engine/stemSignals';

it('plays FLAC segments without a gap, to 16 bits', async () => {
  const harness = createHarness();
  const deck = harness.engine.decks.A;
  await deck.load(
    harness.library.addFlacTrack({
      durationMs: 5000,
      right: () => ({ melody: getNoiseSample }),
    }),
  );

  deck.play();
  const [, right] = await harness.render(5);

  expect(
    measureSignalError(right.subarray(LEAD_FRAMES), getNoiseSample, 0),
  ).toBeLessThan(2 ** -15);
});

it.each([
  ['missing', filePath => rmSync(filePath)],
  [
    'truncated',
    filePath => truncateSync(filePath, Math.floor(statSync(filePath).size / 2)),
  ],
  [
    'not audio',
    filePath => writeFileSync(filePath, '{"error":"unauthorized"}'),
  ],
])(
  'stops only the deck that reaches a segment that is %s',
  async (_, damageFile) => {
    const harness = createHarness();
    const deck = harness.engine.decks.A;
    const track = harness.library.addFlacTrack({
      durationMs: 4000,
      left: createStemTones,
    });
    damageFile(harness.library.getSegmentPath(track.id, 1));
    await deck.load(track);
    const otherDeck = await harness.loadDeck('B', {
      right: () => ({ bass: getNoiseSample }),
    });
    deck.seek(1500);

    deck.play();
    otherDeck.play();
    const [left, right] = await harness.render(1);

    expect(findAudibleStems(left.subarray(0, 24_000))).toHaveLength(4);
    expect(deck.store.getState()).toMatchObject({
      status: 'failed',
      error: 'segmentUnreadable',
      isPlaying: false,
      track,
    });
    expect(
      measureSignalError(right.subarray(LEAD_FRAMES), getNoiseSample, 0),
    ).toBeLessThan(1e-5);
  },
);

it('fails to load a track whose first segment is missing', async () => {
  const { engine, library } = createHarness();
  const track = library.addFlacTrack({ durationMs: 1000 });
  rmSync(library.getSegmentPath(track.id, 0));

  await engine.decks.A.load(track);

  expect(engine.decks.A.store.getState()).toMatchObject({
    status: 'failed',
    error: 'segmentUnreadable',
  });
});

it('fails to load a track without a manifest', async () => {
  const { engine, library } = createHarness();

  await engine.decks.A.load({ ...library.addTrack(), id: 'removed' });

  expect(engine.decks.A.store.getState()).toMatchObject({
    status: 'failed',
    error: 'manifestUnreadable',
  });
});

it('plays the later of two overlapping loads', async () => {
  const harness = createHarness();
  const deck = harness.engine.decks.A;
  const resumeDecoding = harness.library.suspendDecoding();
  const firstLoad = deck.load(
    harness.library.addTrack({ left: createStemTones }),
  );
  await harness.host.settle();
  const secondLoad = deck.load(
    harness.library.addTrack({ right: createStemTones }),
  );
  resumeDecoding();
  await Promise.all([firstLoad, secondLoad]);

  deck.play();
  const [left, right] = await harness.render(0.2);

  expect(measurePeak(left)).toBe(0);
  expect(findAudibleStems(right)).toHaveLength(4);
});

it('stops the previous track', async () => {
  const harness = createHarness();
  (await harness.loadDeck('A', { left: createStemTones })).play();
  await harness.render(0.1);

  await harness.loadDeck('A', { left: createStemTones });
  const [left] = await harness.render(0.2);

  expect(measurePeak(left.subarray(LEAD_FRAMES + 144))).toBe(0);
});

it('resets the stems, the loop and the key shift', async () => {
  const harness = createHarness();
  const deck = await harness.loadDeck('A');
  harness.engine.mixer.channels.A.toggleStemMute('vocal');
  harness.engine.mixer.channels.A.setStemGain('bass', 0);
  deck.toggleLoop(1);
  deck.setKeyShift(3);

  await harness.loadDeck('A', { left: createStemTones });
  deck.play();

  expect(findAudibleStems((await harness.render(0.2))[0])).toHaveLength(4);
  expect(deck.store.getState()).toMatchObject({
    loop: null,
    keyShiftSemitones: 0,
  });
});

it("applies the manifest's loudness gain", async () => {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    loudnessGainDb: -20,
    left: () => ({ vocal: createTone(1000) }),
  });

  deck.play();
  const [left] = await harness.render(0.2);

  expect(measureAmplitude(left.subarray(4800), 1000)).toBeCloseTo(0.01, 4);
});

it('keeps an edit that arrives while the track is loading', async () => {
  const harness = createHarness();
  const deck = harness.engine.decks.A;
  const track = harness.library.addTrack();

  const load = deck.load(track);
  harness.engine.updateTrack({ ...track, bpm: 60 });
  await load;
  deck.toggleLoop(1);

  expect(deck.store.getState().loop).toMatchObject({ endMs: 4000 });
});
