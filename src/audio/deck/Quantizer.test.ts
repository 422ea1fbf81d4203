import { describe, expect, it } from 'vitest';
import {
  measureMaxStep,
  measurePeak,
} from '../../../dev/native-audio-host/signals';
import {
  createHarness,
  setTempoBySync,
  TEMPO_CASES,
} from '../../../dev/testing/engine/createHarness';
import {
  concatenatePcm,
  LEAD_FRAMES,
} from '../../../dev/testing/engine/EngineHarness';
import {
  findFirstSound,
  findPulseIndexes,
  findPulses,
  measureBeatErrorFrames,
} from '../../../dev/testing/engine/measurements';
import { createPulses } from '../../../dev/testing/engine/stemSignals';
import { mapStems } from '../../models/stems';

/** Deck B plays pulses on the right channel. Deck A, at 120 BPM, has a mark 100 ms after beat 64. */
async function playOtherDeck(
  markedOptions = {},
  otherOptions = {},
  tempoPct = 0,
) {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    markPositionsMs: [32_100, 60_000],
    left: createPulses,
    ...markedOptions,
  });
  await setTempoBySync(harness, tempoPct);
  const otherDeck = await harness.loadDeck('B', {
    bpm: 124,
    gridOffsetMs: 37,
    right: createPulses,
    ...otherOptions,
  });
  otherDeck.play();
  await harness.render(0.6);
  return { harness, deck, otherDeck };
}

describe.each(TEMPO_CASES)(
  'at $tempoPct% with isKeyLocked $isKeyLocked',
  ({ tempoPct, isKeyLocked }) => {
    it("starts a mark within 1 frame of the other deck's next beat, with gain 1 on the first sample", async () => {
      const { harness, deck } = await playOtherDeck(
        { left: () => ({ melody: () => 0.5 }) },
        {},
        tempoPct,
      );
      deck.setKeyLock(isKeyLocked);

      deck.triggerMark('mark-0');
      const [left, right] = await harness.render(0.6);

      const startFrame = findFirstSound(left);
      expect(
        Math.abs(startFrame - findPulses(right)[0].frame),
      ).toBeLessThanOrEqual(1);
      expect(left[startFrame]).toBeCloseTo(0.5, 5);
    });
  },
);

it('snaps the mark to the nearest beat of its own grid', async () => {
  const { harness, deck } = await playOtherDeck();

  deck.triggerMark('mark-0');
  const [left, right] = await harness.render(0.6);

  expect(findPulseIndexes(left)).toEqual([64]);
  expect(measureBeatErrorFrames(left, right)).toBeLessThanOrEqual(1);
});

it('starts at once when the other deck is stopped', async () => {
  const { harness, deck, otherDeck } = await playOtherDeck();
  otherDeck.pause();

  deck.triggerMark('mark-0');
  const [left] = await harness.render(0.1);

  expect(findPulses(left)).toEqual([
    { index: 64, frame: expect.closeTo(LEAD_FRAMES) },
  ]);
});

it('reports the mark as pending until its beat', async () => {
  const { harness, deck } = await playOtherDeck();

  deck.triggerMark('mark-0');
  await harness.render(0.3);
  expect(deck.store.getState().pendingMarkId).toBe('mark-0');

  await harness.render(0.2);
  expect(deck.store.getState().pendingMarkId).toBeNull();
});

it('lands on the beat from every phase at 87 against 174 BPM', async () => {
  const { harness, deck } = await playOtherDeck({ bpm: 87 }, { bpm: 174 });

  for (let phaseIndex = 0; phaseIndex < 12; phaseIndex++) {
    deck.triggerMark('mark-0');
    const [left, right] = await harness.render(0.4);
    expect(measureBeatErrorFrames(left, right)).toBeLessThanOrEqual(1);
    deck.pause();
    await harness.render(0.088);
  }
});

it.each([-8, 8])(
  'stays on the beat when the other deck moves to tempoPct %i while the mark is pending',
  async tempoPct => {
    const { harness, deck, otherDeck } = await playOtherDeck();

    deck.triggerMark('mark-0');
    const [left, right] = await harness.renderGesture(40, progress =>
      otherDeck.setTempoPct(tempoPct * progress),
    );

    expect(findPulseIndexes(left)).toEqual([64]);
    expect(measureBeatErrorFrames(left, right)).toBeLessThanOrEqual(1);
  },
);

it('plays only the later of two pending marks', async () => {
  const { harness, deck } = await playOtherDeck();

  deck.triggerMark('mark-0');
  const initialPcm = await harness.render(0.1);
  deck.triggerMark('mark-1');
  const [left] = concatenatePcm([initialPcm, await harness.render(0.5)]);

  expect(findPulseIndexes(left)).toEqual([120]);
});

it('cancels a pending mark on pause', async () => {
  const { harness, deck } = await playOtherDeck({
    left: () => ({ melody: () => 0.5 }),
  });
  deck.triggerMark('mark-0');
  await harness.render(0.1);

  deck.pause();
  const [left] = await harness.render(0.6);

  expect(measurePeak(left)).toBe(0);
});

it('plays the outgoing audio up to the beat and ramps it out within 3 ms', async () => {
  const { harness, deck } = await playOtherDeck({
    left: () => mapStems(() => frame => (frame < 480_000 ? 0.125 : 0)),
  });
  deck.play();
  await harness.render(0.1);

  deck.triggerMark('mark-0');
  const [left, right] = await harness.render(0.5);

  const beatFrame = Math.ceil(findPulses(right)[0].frame);
  expect(left[beatFrame - 1]).toBeCloseTo(0.5, 5);
  expect(measureMaxStep(left)).toBeLessThan(0.5 / 100);
  expect(measurePeak(left.subarray(beatFrame + 144))).toBe(0);
});

it('exits a loop', async () => {
  const { harness, deck } = await playOtherDeck({ markPositionsMs: [1000] });
  deck.toggleLoop(1);

  deck.triggerMark('mark-0');
  const [left] = await harness.render(2);

  expect(findPulseIndexes(left)).toEqual([2, 3, 4, 5]);
  expect(deck.store.getState().loop).toBeNull();
});

it.each([
  ['past the end', { durationMs: 3000, markPositionsMs: [9000] }],
  [
    'before the first beat',
    { durationMs: 3000, gridOffsetMs: 490, markPositionsMs: [0] },
  ],
  [
    'on a track too short for a beat',
    { durationMs: 100, gridOffsetMs: 300, markPositionsMs: [50] },
  ],
])(
  'keeps the position within a silent track for a mark %s',
  async (_, options) => {
    const harness = createHarness();
    const deck = await harness.loadDeck('A', options);

    deck.triggerMark('mark-0');
    await harness.render(0.064);

    expect(deck.getPositionMs()).toBeGreaterThan(0);
    expect(deck.getPositionMs()).toBeLessThan(options.durationMs);
  },
);
