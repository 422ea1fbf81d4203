import { describe, expect, it } from 'vitest';
import {
  measureMaxStep,
  measurePeak,
} from '../../../dev/native-audio-host/signals';
import { createHarness } from '../../../dev/testing/engine/createHarness';
import { LEAD_FRAMES } from '../../../dev/testing/engine/EngineHarness';
import {
  findFirstSound,
  measureSignalError,
} from '../../../dev/testing/engine/measurements';
import { getNoiseSample } from '../../../dev/testing/engine/stemSignals';

async function loadNoise(options = {}) {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    left: () => ({ bass: getNoiseSample }),
    ...options,
  });
  return { harness, deck };
}

/** Renders after a command, and returns how far the audio after the crossfade is from the track at `trackFrame`. */
async function measureErrorFrom(harness, trackFrame) {
  const [left] = await harness.render(0.5);
  return measureSignalError(
    left.subarray(LEAD_FRAMES + 128),
    getNoiseSample,
    trackFrame + 128,
  );
}

describe('play and pause', () => {
  it('starts 32 ms after the command and reproduces the track across segments', async () => {
    const { harness, deck } = await loadNoise();

    deck.play();
    const [left] = await harness.render(9);

    expect(findFirstSound(left)).toBe(LEAD_FRAMES);
    expect(
      measureSignalError(left.subarray(LEAD_FRAMES), getNoiseSample, 0),
    ).toBeLessThan(1e-5);
  });

  it('reports the position that is sounding', async () => {
    const { harness, deck } = await loadNoise();

    deck.play();
    await harness.render(2);

    expect(deck.getPositionMs()).toBe(2000 - 32);
    expect(deck.getRate()).toBe(1);
  });

  it('fades out on pause', async () => {
    const { harness, deck } = await loadNoise({
      left: () => ({ bass: () => 0.5 }),
    });
    deck.play();
    await harness.render(1);

    deck.togglePlay();
    const [left] = await harness.render(0.2);

    expect(measureMaxStep(left)).toBeLessThan(0.5 / 100);
    expect(measurePeak(left.subarray(LEAD_FRAMES + 144))).toBe(0);
  });

  it('resumes from the paused frame', async () => {
    const { harness, deck } = await loadNoise();
    deck.play();
    await harness.render(1);
    deck.pause();
    await harness.render(0.3);

    deck.togglePlay();

    expect(await measureErrorFrom(harness, 48_000)).toBeLessThan(1e-5);
  });

  it('stays silent when paused before its first sample', async () => {
    const { harness, deck } = await loadNoise();

    deck.play();
    deck.pause();

    expect(findFirstSound((await harness.render(0.2))[0])).toBe(-1);
  });

  it('stops at the end of the track', async () => {
    const { harness, deck } = await loadNoise({ durationMs: 2500 });

    deck.play();
    const [left] = await harness.render(3);

    const trackSamples = left.subarray(LEAD_FRAMES, LEAD_FRAMES + 120_000);
    expect(measureSignalError(trackSamples, getNoiseSample, 0)).toBeLessThan(
      1e-5,
    );
    expect(deck.store.getState().isPlaying).toBe(false);
    expect(deck.getPositionMs()).toBe(2500);
  });

  it.each([
    ['the first mark', [1500, 500], 72_000],
    ['0 without a mark', [], 0],
  ])(
    'replays an ended track from %s',
    async (_, markPositionsMs, expectedFrame) => {
      const { harness, deck } = await loadNoise({
        durationMs: 2500,
        markPositionsMs,
      });
      deck.play();
      await harness.render(3);

      deck.play();

      expect(await measureErrorFrom(harness, expectedFrame)).toBeLessThan(1e-5);
    },
  );
});

describe('seek', () => {
  it('plays on from the new position', async () => {
    const { harness, deck } = await loadNoise();
    deck.play();
    await harness.render(0.5);

    deck.seek(61_000);

    expect(await measureErrorFrom(harness, 61 * 48_000)).toBeLessThan(1e-5);
  });

  it.each([
    [-500, 0],
    [999_000, 120_000],
  ])('limits positionMs %i to %i', async (positionMs, expectedMs) => {
    const { harness, deck } = await loadNoise();

    deck.seek(positionMs);
    await harness.render(0.1);

    expect(deck.getPositionMs()).toBe(expectedMs);
  });

  it('refuses NaN and plays on', async () => {
    const { harness, deck } = await loadNoise();
    deck.play();
    await harness.render(1);

    expect(() => deck.seek(NaN)).toThrow(RangeError);

    expect(await measureErrorFrom(harness, 48_000)).toBeLessThan(1e-5);
  });
});

describe('cue', () => {
  async function holdCueAt(positionMs) {
    const { harness, deck } = await loadNoise();
    deck.seek(positionMs);
    await harness.render(0.1);
    deck.pressCue();
    return { harness, deck };
  }

  it('sets the cue point on a stopped deck and plays from it while held', async () => {
    const { harness, deck } = await holdCueAt(30_000);

    expect(await measureErrorFrom(harness, 30 * 48_000)).toBeLessThan(1e-5);
    expect(deck.store.getState()).toMatchObject({
      cuePositionMs: 30_000,
      isCueHeld: true,
      isPlaying: false,
    });
  });

  it('returns to the cue point and stops on release', async () => {
    const { harness, deck } = await holdCueAt(30_000);
    await harness.render(1);

    deck.releaseCue();
    const [left] = await harness.render(0.5);

    expect(measurePeak(left.subarray(2400))).toBe(0);
    expect(deck.getPositionMs()).toBe(30_000);
  });

  it('keeps playing after the release if play was pressed meanwhile', async () => {
    const { harness, deck } = await holdCueAt(30_000);
    await harness.render(1);

    deck.togglePlay();
    deck.releaseCue();

    expect(await measureErrorFrom(harness, 31 * 48_000)).toBeLessThan(1e-5);
  });

  it('returns a playing deck to the cue point and stops it', async () => {
    const { harness, deck } = await holdCueAt(30_000);
    deck.releaseCue();
    deck.play();
    await harness.render(1);

    deck.pressCue();
    const [left] = await harness.render(0.5);

    expect(measurePeak(left.subarray(2400))).toBe(0);
    expect(deck.getPositionMs()).toBe(30_000);
  });
});

describe('waveform drag', () => {
  it('moves a playing deck by the sum of the steps', async () => {
    const { harness, deck } = await loadNoise();
    deck.play();
    await harness.render(1);

    await harness.renderGesture(25, () => deck.shiftPosition(-4));
    await harness.render(0.6);

    expect(await measureErrorFrom(harness, 2 * 48_000 - 4800)).toBeLessThan(
      1e-5,
    );
  });

  it('moves a stopped deck silently', async () => {
    const { harness, deck } = await loadNoise();

    const [left] = await harness.renderGesture(25, () => deck.shiftPosition(4));
    await harness.render(0.1);

    expect(measurePeak(left)).toBe(0);
    expect(deck.getPositionMs()).toBe(100);
  });
});
