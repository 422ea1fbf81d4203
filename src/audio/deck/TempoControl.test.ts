import { describe, expect, it } from 'vitest';
import {
  measureMaxError,
  measureMaxStep,
  measurePeak,
} from '../../../dev/native-audio-host/signals';
import {
  createHarness,
  setTempoBySync,
} from '../../../dev/testing/engine/createHarness';
import {
  concatenatePcm,
  LEAD_FRAMES,
} from '../../../dev/testing/engine/EngineHarness';
import {
  findPulses,
  measureBeatErrorFrames,
  measurePitchCents,
  measureSpacingErrorFrames,
} from '../../../dev/testing/engine/measurements';
import {
  createPulses,
  createTone,
  getNoiseSample,
} from '../../../dev/testing/engine/stemSignals';
import { getSoundingKey } from './DeckState';

async function playLocked(tempoPct, options) {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    bpm: 126,
    gridOffsetMs: 50,
    ...options,
  });
  await setTempoBySync(harness, tempoPct);
  deck.setKeyLock(true);
  deck.play();
  return { harness, deck };
}

/** Pulses over a quiet tone, which gives the splice search something to align. */
function createPulsesOverTone(grid) {
  const { melody } = createPulses(grid, 'melody', 4);
  const tone = createTone(220);
  return { melody: frame => melody(frame) + tone(frame) / 10 };
}

it('changes pitch with the tempo while key lock is off', async () => {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    left: () => ({ vocal: createTone(500) }),
  });

  deck.setTempoPct(8);
  deck.play();
  const [left] = await harness.render(0.5);

  expect(Math.abs(measurePitchCents(left, 540))).toBeLessThan(0.5);
});

it.each([
  [0, 12, 8],
  [20, 19, 19],
  [20, 25, 20],
])(
  'moves from tempoPct %i toward %i as far as %i',
  async (startPct, requestedPct, expectedPct) => {
    const { deck } = await playLocked(startPct, {});

    deck.setTempoPct(requestedPct);

    expect(deck.store.getState().tempoPct).toBeCloseTo(expectedPct, 9);
  },
);

describe.each([-8, 8, 20])('key lock at tempoPct %i', tempoPct => {
  it('keeps the pitch of a bass and a vocal tone within 5 cents', async () => {
    const { harness } = await playLocked(tempoPct, {
      left: () => ({ bass: createTone(55) }),
      right: () => ({ vocal: createTone(659.3) }),
    });

    const [left, right] = await harness.render(2);

    expect(Math.abs(measurePitchCents(left, 55))).toBeLessThan(5);
    expect(Math.abs(measurePitchCents(right, 659.3))).toBeLessThan(5);
  });

  it.each([33, 41])(
    'keeps the pitch of a sub-bass of %i Hz within 5 cents',
    async frequencyHz => {
      const { harness } = await playLocked(tempoPct, {
        left: () => ({ bass: createTone(frequencyHz) }),
      });

      const [left] = await harness.render(1.5);

      expect(Math.abs(measurePitchCents(left, frequencyHz))).toBeLessThan(5);
    },
  );

  it('plays each sixteenth of the drums once, within 2 ms of the grid', async () => {
    const { harness } = await playLocked(tempoPct, {
      left: grid => createPulses(grid, 'drums', 4),
    });

    const pulses = findPulses((await harness.render(3.2))[0]).slice(0, 24);

    expect(pulses.map(({ index }) => index)).toEqual(
      Array.from({ length: 24 }, (_, index) => index),
    );
    for (const { frame, index } of pulses) {
      const expectedFrame =
        LEAD_FRAMES + (2400 + (index * 720_000) / 126) / (1 + tempoPct / 100);
      expect(Math.abs(frame - expectedFrame)).toBeLessThan(96);
    }
  });

  it('plays each onset of a tonal stem once, within 10 ms of the drums', async () => {
    const { harness } = await playLocked(tempoPct, {
      durationMs: 2000,
      left: grid => createPulses(grid, 'drums', 4),
      right: createPulsesOverTone,
    });

    const [drums, melody] = await harness.render(2.4);

    expect(findPulses(melody)).toHaveLength(17);
    expect(measureBeatErrorFrames(drums, melody)).toBeLessThan(480);
  });
});

describe('key lock', () => {
  // A 100 Hz tone's own step at +8% is 0.1 * 2π * 108 / 48000 = 0.0014. A hard splice steps by up to 0.2.
  const MAX_STEP = 0.0016;
  const createBassTone = () => ({ bass: createTone(100) });

  it('is identical to key lock off at 0%', async () => {
    const { harness } = await playLocked(0, {
      left: () => ({ vocal: getNoiseSample }),
    });
    (
      await harness.loadDeck('B', { right: () => ({ vocal: getNoiseSample }) })
    ).play();

    const [locked, unlocked] = await harness.render(1);

    expect(measurePeak(locked)).toBeGreaterThan(0.09);
    expect(measureMaxError(locked, unlocked)).toBe(0);
  });

  it('does not click when toggled', async () => {
    const { harness, deck } = await playLocked(8, { left: createBassTone });

    const parts = [];
    for (let index = 0; index < 12; index++) {
      parts.push(await harness.render(0.19));
      deck.setKeyLock(index % 2 === 1);
    }

    expect(measureMaxStep(concatenatePcm(parts)[0])).toBeLessThan(MAX_STEP);
  });

  it('does not click while the tempo fader moves or when it rests', async () => {
    const { harness, deck } = await playLocked(0, { left: createBassTone });

    const parts = [];
    for (const [startPct, endPct] of [
      [0, 8],
      [8, -8],
      [-8, 0],
    ]) {
      parts.push(
        await harness.renderGesture(25, progress =>
          deck.setTempoPct(startPct + (endPct - startPct) * progress),
        ),
      );
      parts.push(await harness.render(0.35));
    }

    expect(measureMaxStep(concatenatePcm(parts)[0])).toBeLessThan(MAX_STEP);
  });

  it('restores the pitch within 150 ms of the last tempo change', async () => {
    const { harness, deck } = await playLocked(0, { left: createBassTone });
    await harness.renderGesture(20, progress =>
      deck.setTempoPct(-6 * progress),
    );
    await harness.render(0.15);

    const [left] = await harness.render(0.5);

    expect(Math.abs(measurePitchCents(left, 100))).toBeLessThan(5);
  });

  it("keeps a tone's phase when a loop is entered and exited", async () => {
    const { harness, deck } = await playLocked(8, { left: createBassTone });

    const parts = [];
    for (let index = 0; index < 10; index++) {
      parts.push(await harness.render(0.11));
      deck.toggleLoop(4);
    }

    expect(
      Math.abs(measurePitchCents(concatenatePcm(parts)[0], 100)),
    ).toBeLessThan(1);
  });

  it('is off at first and is remembered for each deck', async () => {
    const harness = createHarness();
    (await harness.loadDeck('B')).setKeyLock(true);

    await harness.restartEngine();

    const { A, B } = harness.engine.decks;
    expect([
      A.store.getState().isKeyLocked,
      B.store.getState().isKeyLocked,
    ]).toEqual([false, true]);
  });
});

describe('key shift', () => {
  it.each([
    [3, '5A'],
    [-2, '6A'],
  ])(
    'transposes 8A by %i semitones to %s and keeps the tempo',
    async (semitones, expectedKey) => {
      const { harness, deck } = await playLocked(5, {
        left: () => ({ vocal: createTone(440) }),
        right: createPulses,
      });

      deck.setKeyShift(semitones);
      const [left, right] = await harness.render(2);

      expect(
        Math.abs(measurePitchCents(left, 440) - 100 * semitones),
      ).toBeLessThan(5);
      expect(
        measureSpacingErrorFrames(findPulses(right), 2_880_000 / (126 * 1.05)),
      ).toBeLessThan(2);
      expect(getSoundingKey(deck.store.getState())).toBe(expectedKey);
    },
  );

  it("adds to the tempo's pitch change while key lock is off", async () => {
    const { harness, deck } = await playLocked(6, {
      left: () => ({ vocal: createTone(440) }),
    });
    deck.setKeyLock(false);

    deck.setKeyShift(1);
    const [left] = await harness.render(1);

    expect(Math.abs(measurePitchCents(left, 440 * 1.06) - 100)).toBeLessThan(5);
    expect(getSoundingKey(deck.store.getState())).toBe('10A');
  });

  it('is limited to 3 semitones', async () => {
    const deck = await createHarness().loadDeck('A');

    deck.setKeyShift(-4);

    expect(deck.store.getState().keyShiftSemitones).toBe(-3);
  });
});
