import { describe, expect, it } from 'vitest';
import { createHarness } from '../../dev/testing/engine/createHarness';
import { LEAD_FRAMES } from '../../dev/testing/engine/EngineHarness';
import {
  findFirstSound,
  findPulses,
  measureSpacingErrorFrames,
} from '../../dev/testing/engine/measurements';
import { createPulses } from '../../dev/testing/engine/stemSignals';

const createConstant = () => ({ melody: () => 0.5 });
// Deck A has played for 1.6 s when the transition starts, so its second bar is 0.4 s away.
const NEXT_BAR_FRAME = LEAD_FRAMES + 19_200;

/** Deck A, at 120 BPM, is a constant on the left channel, which therefore shows its crossfader gain. */
async function playOutgoingDeck(incomingOptions = {}) {
  const harness = createHarness();
  const outgoing = await harness.loadDeck('A', { left: createConstant });
  const incoming = await harness.loadDeck('B', {
    bpm: 126,
    markPositionsMs: [60_000],
    right: createConstant,
    ...incomingOptions,
  });
  outgoing.seek(1400);
  outgoing.play();
  await harness.render(0.2);
  return {
    harness,
    outgoing,
    incoming,
    transition: harness.engine.transition,
    crossfader: harness.engine.mixer.crossfader,
  };
}

it.each([
  { bpm: 126, isKeyLocked: false },
  { bpm: 120 / 0.92, isKeyLocked: true },
  { bpm: 120 / 1.08, isKeyLocked: true },
  { bpm: 120 / 1.2, isKeyLocked: true },
])(
  'brings in $bpm BPM at 120 BPM from its mark on a bar, over 16 s, with isKeyLocked $isKeyLocked',
  async ({ bpm, isKeyLocked }) => {
    const markPositionsMs = [Math.round((64 * 60_000) / bpm)];
    const { harness, outgoing, incoming, transition } = await playOutgoingDeck({
      bpm,
      markPositionsMs,
      right: createPulses,
    });
    incoming.setKeyLock(isKeyLocked);

    transition.startTransition();
    const [left, right] = await harness.render(16.6);

    // The incoming deck has full gain from the centre on, which is 16 beats after its start.
    const pulses = findPulses(
      right.subarray(NEXT_BAR_FRAME + 16 * 24_000 - 100),
    );
    expect(pulses[0].index).toBe(64 + 16);
    expect(Math.abs(pulses[0].frame - 100)).toBeLessThan(1);
    expect(measureSpacingErrorFrames(pulses, 24_000)).toBeLessThan(2);
    expect(
      Math.abs(left.indexOf(0) - (NEXT_BAR_FRAME + 16 * 48_000)),
    ).toBeLessThan(48);
    expect(outgoing.store.getState().isPlaying).toBe(false);
    expect(transition.store.getState().incomingDeckId).toBeNull();
  },
);

it('moves the crossfader linearly from the outgoing side', async () => {
  const { harness, transition, crossfader } = await playOutgoingDeck();

  transition.startTransition();
  await harness.render(0.432);
  expect(crossfader.getPosition()).toBe(-1);

  await harness.render(2);
  expect(crossfader.getPosition()).toBeCloseTo(-0.75, 6);
});

it('moves its start to the bar when the tempo changes before it', async () => {
  const { harness, outgoing, transition } = await playOutgoingDeck();
  transition.startTransition();

  outgoing.setTempoPct(-4);
  const [, right] = await harness.render(0.6);

  // The fade-in takes a few frames to rise above the detection threshold.
  expect(
    Math.abs(findFirstSound(right) - (LEAD_FRAMES + 19_200 / 0.96)),
  ).toBeLessThan(10);
});

it('keeps its length in bars when the tempo changes during it', async () => {
  const { harness, outgoing, transition, crossfader } =
    await playOutgoingDeck();
  transition.startTransition();
  await harness.render(1.4);

  outgoing.setTempoPct(8);
  await harness.render(2.032);

  expect(crossfader.getPosition()).toBeCloseTo(-1 + (1 + 2 * 1.08) / 8, 3);
});

it('leaves the incoming tempo independent of the stopped deck once it ends', async () => {
  const { harness, outgoing, incoming, transition } = await playOutgoingDeck();
  transition.startTransition();
  await harness.render(16.6);

  outgoing.setTempoPct(8);
  await harness.render(0.1);

  expect(incoming.getRate()).toBeCloseTo(120 / 126, 6);
});

describe('cancelling', () => {
  it.each([
    ['cancelTransition', ({ transition }) => transition.cancelTransition()],
    ['moving the crossfader', ({ crossfader }) => crossfader.setPosition(-0.5)],
  ])(
    'by %s holds the levels and leaves both decks playing',
    async (_, cancel) => {
      const decks = await playOutgoingDeck();
      decks.transition.startTransition();
      await decks.harness.render(1.5);

      cancel(decks);
      const [left, right] = await decks.harness.render(1);

      expect(left[47_999]).toBeCloseTo(0.5, 5);
      expect(right[4800]).toBeGreaterThan(0.05);
      expect(right[47_999]).toBe(right[4800]);
      expect(decks.transition.store.getState().incomingDeckId).toBeNull();
    },
  );

  it('happens when the incoming deck is paused', async () => {
    const { harness, incoming, transition, crossfader } =
      await playOutgoingDeck();
    transition.startTransition();

    incoming.pause();
    await harness.render(1);

    expect(crossfader.getPosition()).toBe(-1);
  });
});

it.each([
  ['deckEmpty', ({ incoming }) => incoming.unload()],
  ['noDeckPlaying', ({ outgoing }) => outgoing.pause()],
  ['bothDecksPlaying', ({ incoming }) => incoming.play()],
  ['incomingHasNoMark', ({ harness }) => harness.loadDeck('B')],
])('is blocked by %s', async (expectedBlocker, prepare) => {
  const decks = await playOutgoingDeck();
  await prepare(decks);

  expect(decks.transition.startTransition()).toBe(expectedBlocker);
  expect(decks.transition.store.getState()).toEqual({
    incomingDeckId: null,
    blocker: expectedBlocker,
  });
});
