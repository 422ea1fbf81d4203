import { describe, expect, it, vi } from 'vitest';
import { measurePeak } from '../../../dev/native-audio-host/signals';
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
  measureSignalError,
} from '../../../dev/testing/engine/measurements';
import {
  createCancellingStems,
  createPulses,
  getNoiseSample,
} from '../../../dev/testing/engine/stemSignals';

/** Plays for 1 s. The left channel identifies the position, and the right is silent while the stems are locked. */
async function playDeck(options = {}) {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    markPositionsMs: [60_000],
    left: () => ({ bass: getNoiseSample }),
    right: createCancellingStems,
    ...options,
  });
  deck.play();
  await harness.render(1);
  return { harness, deck };
}

async function expectLockedPlaybackFrom(harness, trackFrame) {
  const [left, right] = await harness.render(0.2);
  expect(measureSignalError(left, getNoiseSample, trackFrame)).toBeLessThan(
    1e-5,
  );
  expect(measurePeak(right)).toBeLessThan(1e-5);
}

describe('a stall of the JavaScript thread', () => {
  it('causes no dropout when it lasts 1 s, again and again', async () => {
    const { harness } = await playDeck();

    const parts = [];
    for (let index = 0; index < 6; index++)
      parts.push(harness.renderStalled(1), await harness.render(0.1));

    expect(
      measureSignalError(
        concatenatePcm(parts)[0],
        getNoiseSample,
        48_000 - LEAD_FRAMES,
      ),
    ).toBeLessThan(1e-5);
  });

  it.each([false, true])(
    'causes no dropout directly after a mark at tempoPct 20 with isKeyLocked %s',
    async isKeyLocked => {
      const harness = createHarness();
      // The mark is 1.5 s before the end of a segment.
      const deck = await harness.loadDeck('A', {
        markPositionsMs: [60_500],
        left: () => ({ bass: () => 0.5 }),
      });
      await setTempoBySync(harness, 20);
      deck.setKeyLock(isKeyLocked);

      deck.triggerMark('mark-0');
      const [left] = concatenatePcm([
        harness.renderStalled(1),
        await harness.render(0.5),
      ]);

      expect(
        measureSignalError(left.subarray(LEAD_FRAMES), () => 0.5, 0),
      ).toBeLessThan(1e-5);
    },
  );

  it('causes no dropout when it lasts 2 s and follows a series of shorter ones', async () => {
    const { harness } = await playDeck();
    for (let index = 0; index < 10; index++) {
      harness.renderStalled(0.592);
      await harness.render(0.008);
    }

    const [left] = harness.renderStalled(2);

    expect(
      measureSignalError(left, getNoiseSample, 7 * 48_000 - LEAD_FRAMES),
    ).toBeLessThan(1e-5);
  });

  it('recovers in phase when it outlasts the queue', async () => {
    const { harness } = await playDeck();

    harness.renderStalled(5);
    await harness.render(0.2);

    await expectLockedPlaybackFrom(harness, 6.2 * 48_000 - LEAD_FRAMES);
  });
});

describe('a late command', () => {
  it('recovers in phase when only some stems have started in time', async () => {
    const { harness, deck } = await playDeck();
    const { createQueueSource } = harness.backend;
    vi.spyOn(harness.backend, 'createQueueSource').mockImplementationOnce(
      () => {
        const source = createQueueSource();
        const start = source.start.bind(source);
        source.start = (time, offsetSec) => {
          start(time, offsetSec);
          harness.renderStalled(0.2);
        };
        return source;
      },
    );

    deck.triggerMark('mark-0');
    await harness.render(0.2);

    await expectLockedPlaybackFrom(harness, 60.4 * 48_000 - LEAD_FRAMES);
  });

  it('recovers in phase when building any voice takes longer than the lead', async () => {
    const { harness, deck } = await playDeck();
    const { createConstantSource, getCurrentFrame } = harness.backend;
    vi.spyOn(harness.backend, 'createConstantSource').mockImplementation(
      offset => {
        harness.renderStalled(0.08);
        return createConstantSource(offset);
      },
    );

    deck.triggerMark('mark-0');
    await harness.render(0.3);

    await expectLockedPlaybackFrom(
      harness,
      59 * 48_000 + getCurrentFrame() - LEAD_FRAMES,
    );
  });

  it('recovers the position that a tempo change would have reached', async () => {
    const { harness, deck } = await playDeck({ left: createPulses });
    vi.spyOn(harness.backend, 'getCurrentFrame').mockImplementationOnce(() => {
      harness.renderStalled(0.2);
      return 48_000;
    });

    deck.setTempoPct(8);
    const [pulse] = findPulses((await harness.render(0.4))[0]);

    // The change was due on beat 2, and rendering resumes 0.2 s after the command.
    expect(pulse).toEqual({
      index: 3,
      frame: expect.closeTo(LEAD_FRAMES + 24_000 / 1.08 - 9600, 1),
    });
  });
});

it('plays on until the target of a seek is decoded, and then joins it in phase', async () => {
  const { harness, deck } = await playDeck();
  const resumeDecoding = harness.library.suspendDecoding();

  deck.seek(90_000);
  await expectLockedPlaybackFrom(harness, 48_000 - LEAD_FRAMES);
  resumeDecoding();
  await harness.render(0.2);

  await expectLockedPlaybackFrom(harness, 90.4 * 48_000 - LEAD_FRAMES);
});
