import { expect, it } from 'vitest';
import {
  measureMaxStep,
  measurePeak,
} from '../../../dev/native-audio-host/signals';
import { createHarness } from '../../../dev/testing/engine/createHarness';
import {
  concatenatePcm,
  LEAD_FRAMES,
} from '../../../dev/testing/engine/EngineHarness';
import {
  findPulseIndexes,
  findPulses,
  measurePitchCents,
} from '../../../dev/testing/engine/measurements';
import {
  createPulses,
  createTone,
} from '../../../dev/testing/engine/stemSignals';

/** The deck is stopped at 20.1 s, with pulses on the left channel and a 400 Hz tone on the right. */
async function loadDeck() {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    left: createPulses,
    right: () => ({ melody: createTone(400) }),
  });
  deck.seek(20_100);
  await harness.render(0.1);
  return { harness, deck };
}

it('holds a playing deck silent and still while touched', async () => {
  const { harness, deck } = await loadDeck();
  deck.play();
  await harness.render(0.2);

  deck.beginScratch();
  const [, right] = await harness.render(0.3);

  expect(measurePeak(right.subarray(LEAD_FRAMES + 144))).toBe(0);
  expect(deck.getPositionMs()).toBe(20_300);
});

it('does not click when a playing deck is touched', async () => {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    left: () => ({ bass: () => 0.5 }),
  });
  deck.play();
  await harness.render(0.2);

  deck.beginScratch();

  expect(measureMaxStep((await harness.render(0.1))[0])).toBeLessThan(
    0.5 / 100,
  );
});

it('plays on forward while the audio for a backward scratch is not decoded', async () => {
  const { harness, deck } = await loadDeck();
  deck.play();
  await harness.render(0.1);
  harness.library.suspendDecoding();
  deck.seek(90_000);

  deck.beginScratch();
  const [, right] = await harness.renderGesture(20, () =>
    deck.moveScratch(-40),
  );

  expect(Math.abs(measurePitchCents(right, 400))).toBeLessThan(1);
});

it.each([
  ['backward', -40, [40, 39, 38, 37, 36, 35, 34, 33, 32, 31]],
  ['forward', 40, [41, 42, 43, 44, 45, 46, 47, 48, 49, 50]],
])(
  'plays every beat of a 5 s %s spin once',
  async (_, stepMs, expectedIndexes) => {
    const { harness, deck } = await loadDeck();

    deck.beginScratch();
    const gesturePcm = await harness.renderGesture(125, () =>
      deck.moveScratch(stepMs),
    );
    const [left] = concatenatePcm([gesturePcm, await harness.render(0.1)]);

    expect(findPulseIndexes(left)).toEqual(expectedIndexes);
    expect(deck.getPositionMs()).toBeCloseTo(20_100 + 125 * stepMs, 2);
  },
);

it('sounds at the speed of the touch, also with key lock on', async () => {
  const { harness, deck } = await loadDeck();
  deck.setKeyLock(true);
  deck.setTempoPct(8);

  deck.beginScratch();
  const [, right] = await harness.renderGesture(50, () => deck.moveScratch(-8));

  expect(Math.abs(measurePitchCents(right.subarray(19_200), 200))).toBeLessThan(
    5,
  );
});

it('stops without a click when touch events stall', async () => {
  const { harness, deck } = await loadDeck();
  deck.beginScratch();
  await harness.renderGesture(20, () => deck.moveScratch(8.03));

  const [, right] = harness.renderStalled(0.5);

  expect(measurePeak(right.subarray(4800))).toBe(0);
  // The tone's own step at half speed is 0.1 * 2π * 200 / 48000 = 0.0026.
  expect(measureMaxStep(right)).toBeLessThan(0.004);
});

it('plays on from the release position', async () => {
  const { harness, deck } = await loadDeck();
  deck.play();
  deck.beginScratch();
  await harness.renderGesture(20, () => deck.moveScratch(-10));
  await harness.render(0.1);

  deck.endScratch();
  const [left] = await harness.render(0.3);

  const [pulse] = findPulses(left);
  expect(pulse.index).toBe(40);
  expect(Math.abs(pulse.frame - (LEAD_FRAMES + 4800))).toBeLessThanOrEqual(1);
});

it('leaves a stopped deck stopped at the release position', async () => {
  const { harness, deck } = await loadDeck();
  deck.beginScratch();
  await harness.renderGesture(20, () => deck.moveScratch(10));

  deck.endScratch();
  await harness.render(0.3);

  expect(deck.getPositionMs()).toBeCloseTo(20_300, 2);
});

it("does not move past the track's start", async () => {
  const { harness, deck } = await loadDeck();
  deck.seek(50);
  deck.beginScratch();
  await harness.renderGesture(20, () => deck.moveScratch(-20));

  deck.moveScratch(30);
  await harness.render(0.1);

  expect(deck.getPositionMs()).toBeCloseTo(30, 2);
});
