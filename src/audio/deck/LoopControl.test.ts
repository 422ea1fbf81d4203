import { describe, expect, it } from 'vitest';
import { measureMaxStep } from '../../../dev/native-audio-host/signals';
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
  findPulseIndexes,
  findPulses,
  measureSignalError,
  measureSpacingErrorFrames,
} from '../../../dev/testing/engine/measurements';
import {
  createPulses,
  createTone,
  getNoiseSample,
} from '../../../dev/testing/engine/stemSignals';

/** Plays for 0.6 s. At 120 BPM, the next command acts 100 ms after beat 1. */
async function playDeck(options = {}) {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', { left: createPulses, ...options });
  deck.play();
  await harness.render(0.6);
  return { harness, deck };
}

describe.each(TEMPO_CASES)(
  'at $tempoPct% with isKeyLocked $isKeyLocked',
  ({ tempoPct, isKeyLocked }) => {
    it('repeats exactly 4 bars from the nearest beat', async () => {
      const harness = createHarness();
      const deck = await harness.loadDeck('A', {
        bpm: 174,
        gridOffsetMs: 60,
        left: createPulses,
      });
      await setTempoBySync(harness, tempoPct);
      deck.setKeyLock(isKeyLocked);
      deck.play();
      await harness.render(0.3);

      deck.toggleLoop(4);
      const pulses = findPulses((await harness.render(7))[0]);

      const loopIndexes = Array.from({ length: 16 }, (_, index) => 1 + index);
      expect(pulses.slice(0, 18).map(({ index }) => index)).toEqual([
        ...loopIndexes,
        1,
        2,
      ]);
      const beatFrames = (60 * 48_000) / (174 * (1 + tempoPct / 100));
      expect(measureSpacingErrorFrames(pulses, beatFrames)).toBeLessThan(
        isKeyLocked ? 2 : 1,
      );
    });
  },
);

describe('loop', () => {
  it('publishes its region', async () => {
    const { deck } = await playDeck();

    deck.toggleLoop(16);

    expect(deck.store.getState().loop).toEqual({
      startMs: 500,
      endMs: 32_500,
      barCount: 16,
    });
  });

  it('wraps at the end of 16 bars', async () => {
    const { harness, deck } = await playDeck();
    deck.toggleLoop(16);

    deck.seek(31_800);
    const [left] = await harness.render(1.4);

    expect(findPulseIndexes(left)).toEqual([64, 1, 2]);
  });

  it('exits when the active length is pressed again', async () => {
    const { harness, deck } = await playDeck();
    deck.toggleLoop(1);
    await harness.render(2.5);

    deck.toggleLoop(1);
    const [left] = await harness.render(2);

    expect(findPulseIndexes(left)).toEqual([3, 4, 5, 6]);
  });

  it('leaves the audio unchanged when entered and exited within one pass', async () => {
    const { harness, deck } = await playDeck({
      left: () => ({ vocal: getNoiseSample }),
    });

    deck.toggleLoop(2);
    const loopPcm = await harness.render(0.2);
    deck.exitLoop();
    const [left] = concatenatePcm([loopPcm, await harness.render(0.2)]);

    expect(
      measureSignalError(left, getNoiseSample, 28_800 - LEAD_FRAMES),
    ).toBeLessThan(1e-5);
  });

  it('keeps its start and phase when shortened past the playhead', async () => {
    const { harness, deck } = await playDeck();
    deck.toggleLoop(4);
    const initialPcm = await harness.render(4.5);

    deck.toggleLoop(1);
    const pulses = findPulses(
      concatenatePcm([initialPcm, await harness.render(2)])[0],
    );

    expect(pulses.slice(-5).map(({ index }) => index)).toEqual([
      10, 3, 4, 1, 2,
    ]);
    expect(measureSpacingErrorFrames(pulses, 24_000)).toBeLessThan(0.01);
  });

  it('does not click on a sine, with the seam at every offset in a quantum', async () => {
    // A bar is 32 quanta and 1 frame, or 8.5 cycles of the sine.
    const bpm = (4 * 60 * 48_000) / 4097;
    const { harness, deck } = await playDeck({
      bpm,
      left: () => ({ bass: createTone(100) }),
    });
    harness.bypassMixer();
    await harness.render(0.1);

    deck.toggleLoop(1);
    const [left] = await harness.render((130 * 4097) / 48_000);

    // The sine's own step is 0.1 * 2π * 100 / 48000 = 0.0013. A hard splice steps by up to 0.2.
    expect(measureMaxStep(left)).toBeGreaterThan(0.0012);
    expect(measureMaxStep(left)).toBeLessThan(0.0025);
  });

  it("refuses a length that would pass the track's end", async () => {
    const { deck } = await playDeck({ durationMs: 9000 });

    deck.toggleLoop(8);

    expect(deck.store.getState()).toMatchObject({
      loop: null,
      maxLoopBarCount: 4,
    });
  });

  it('rejects a length that is not a power of two', async () => {
    const { deck } = await playDeck();

    expect(() => deck.toggleLoop(3)).toThrow(
      'barCount must be one of 1, 2, 4, 8, 16, got 3',
    );
  });
});

describe('beat jump', () => {
  it('skips four bars in phase', async () => {
    const { harness, deck } = await playDeck();
    const initialPcm = await harness.render(0.5);

    deck.jumpBars(1);
    const pulses = findPulses(
      concatenatePcm([initialPcm, await harness.render(1)])[0],
    );

    expect(pulses.map(({ index }) => index)).toEqual([2, 19, 20]);
    expect(measureSpacingErrorFrames(pulses, 24_000)).toBeLessThan(0.01);
  });

  it('goes back by whole bars only as far as the start', async () => {
    const { harness, deck } = await playDeck();
    deck.seek(4600);

    deck.jumpBars(-1);

    expect(findPulseIndexes((await harness.render(0.5))[0])).toEqual([2]);
  });

  it('moves the loop along', async () => {
    const { deck } = await playDeck();
    deck.toggleLoop(1);

    deck.jumpBars(1);

    expect(deck.store.getState().loop).toEqual({
      startMs: 8500,
      endMs: 10_500,
      barCount: 1,
    });
  });
});

describe('roll', () => {
  it('repeats the current half beat while held', async () => {
    const { harness } = await playDeck();

    harness.engine.effects.pressEffect('roll');
    const pulses = findPulses((await harness.render(1))[0]);

    expect(pulses.map(({ index }) => index)).toEqual([1, 1, 1, 1]);
    expect(measureSpacingErrorFrames(pulses, 12_000)).toBeLessThan(0.01);
  });

  it('follows a tempo change', async () => {
    const { harness, deck } = await playDeck();
    harness.engine.effects.pressEffect('roll');
    await harness.render(0.5);

    deck.setTempoPct(8);
    const pulses = findPulses((await harness.render(1))[0]);

    expect(measureSpacingErrorFrames(pulses, 12_000 / 1.08)).toBeLessThan(0.1);
  });

  it('resumes where the track would have been', async () => {
    const { harness } = await playDeck({
      left: () => ({ vocal: getNoiseSample }),
    });
    harness.engine.effects.pressEffect('roll');
    await harness.render(1.4);

    harness.engine.effects.releaseEffect('roll');
    const [left] = await harness.render(0.3);

    expect(
      measureSignalError(
        left.subarray(LEAD_FRAMES + 128),
        getNoiseSample,
        96_128,
      ),
    ).toBeLessThan(1e-5);
  });

  it.each([
    ['a loop starts', deck => deck.toggleLoop(4), 1],
    ['a beat jump', deck => deck.jumpBars(1), 17],
    ['a mark', deck => deck.triggerMark('mark-0'), 20],
  ])(
    'continues while held after %s',
    async (_, runCommand, expectedBeatIndex) => {
      const { harness, deck } = await playDeck({ markPositionsMs: [10_000] });
      harness.engine.effects.pressEffect('roll');

      runCommand(deck);
      const [left] = await harness.render(1);

      expect(findPulseIndexes(left)).toEqual(Array(4).fill(expectedBeatIndex));
    },
  );

  it('repeats a mark whose beat is not a whole frame', async () => {
    const markPositionsMs = [3, 4, 5, 6, 7, 8, 9, 10].map(
      beatIndex => 13 + (beatIndex * 60_000) / 123.37,
    );
    const { harness, deck } = await playDeck({
      bpm: 123.37,
      gridOffsetMs: 13,
      markPositionsMs,
    });
    harness.engine.effects.pressEffect('roll');

    for (const markIndex of markPositionsMs.keys()) {
      deck.triggerMark(`mark-${markIndex}`);
      const [left] = await harness.render(0.35);

      expect(findPulseIndexes(left)).toEqual([markIndex + 3, markIndex + 3]);
    }
  });

  it('ignores a deck that the effects do not target', async () => {
    const { harness } = await playDeck();
    harness.engine.effects.toggleTargetDeck('A');

    harness.engine.effects.pressEffect('roll');

    expect(findPulseIndexes((await harness.render(1))[0])).toEqual([2, 3]);
  });
});
