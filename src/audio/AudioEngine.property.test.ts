import fc from 'fast-check';
import { expect, it } from 'vitest';
import { measurePeak } from '../../dev/native-audio-host/signals';
import {
  concatenatePcm,
  EngineHarness,
} from '../../dev/testing/engine/EngineHarness';
import { createCancellingStems } from '../../dev/testing/engine/stemSignals';
import { EFFECT_NAMES } from './effects/effectNames';

const SEED = 48_000;
const TRACK_MS = 20_000;

const pickItem = (items, amount) =>
  items[Math.floor(Math.abs(amount) * 0.999 * items.length)];

/** Each command receives a deck, an amount from -1 to 1, and the harness. */
const TRANSPORT_COMMANDS = {
  play: deck => deck.play(),
  togglePlay: deck => deck.togglePlay(),
  pressCue: deck => deck.pressCue(),
  releaseCue: deck => deck.releaseCue(),
  seek: (deck, amount) => deck.seek((0.5 + 0.6 * amount) * TRACK_MS),
  triggerMark: (deck, amount) =>
    deck.triggerMark(pickItem(['mark-0', 'mark-1', 'deleted'], amount)),
  shiftPosition: (deck, amount) => deck.shiftPosition(200 * amount),
  setTempoPct: (deck, amount) => deck.setTempoPct(9 * amount),
  setNudge: (deck, amount) => deck.setNudge(amount),
  toggleSync: deck => deck.toggleSync(),
  scratch: (deck, amount) => {
    deck.beginScratch();
    deck.moveScratch(300 * amount);
  },
  endScratch: deck => deck.endScratch(),
  toggleLoop: (deck, amount) =>
    deck.toggleLoop(pickItem([1, 2, 4, 8, 16], amount)),
  exitLoop: deck => deck.exitLoop(),
  jumpBars: (deck, amount) => deck.jumpBars(amount < 0 ? -1 : 1),
  setRoll: (_, amount, { engine }) =>
    engine.effects[amount < 0 ? 'releaseEffect' : 'pressEffect']('roll'),
  startTransition: (_deck, _amount, { engine }) =>
    engine.transition.startTransition(),
  editGrid: (deck, amount, { engine }) =>
    engine.updateTrack({
      ...deck.store.getState().track,
      bpm: 125 + 55 * amount,
    }),
  interrupt: (_, amount, { host }) =>
    host.emitSystemEvent('interruption', {
      type: amount < 0 ? 'began' : 'ended',
      shouldResume: true,
    }),
};

const ALL_COMMANDS = {
  ...TRANSPORT_COMMANDS,
  setKeyLock: (deck, amount) => deck.setKeyLock(amount > -0.5),
  setKeyShift: (deck, amount) => deck.setKeyShift(3 * amount),
  toggleMashup: (_deck, _amount, { engine }) => engine.mashup.toggleMashup(),
  pressEffect: (_, amount, { engine }) =>
    engine.effects.pressEffect(pickItem(EFFECT_NAMES, amount)),
  setFilter: (_, amount, { engine }) =>
    engine.mixer.channels.A.setFilterPosition(amount),
  setCrossfader: (_, amount, { engine }) =>
    engine.mixer.crossfader.setPosition(amount),
  reload: deck => deck.load(deck.store.getState().track),
};

/** Runs random sequences of `commands` and passes their output to `checkOutput`. */
function checkSequences(commands, numRuns, checkOutput) {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(commands)),
    deckId: fc.constantFrom('A', 'B'),
    amountPct: fc.integer({ min: -100, max: 100 }),
    delaySec: fc.constantFrom(0, 0.002, 0.016, 0.05, 0.3),
  });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 80, size: 'max' }),
    async steps => {
      const harness = new EngineHarness();
      try {
        await checkOutput(await renderSteps(harness, commands, steps), harness);
      } finally {
        await harness.close();
      }
    },
  );
  return fc.assert(property, {
    seed: SEED,
    numRuns,
    unbiased: true,
    endOnFailure: true,
  });
}

/** Deck A's left channel is its position in seconds modulo 1, halved. The right is silent while the stems are locked. */
async function renderSteps(harness, commands, steps) {
  const options = {
    durationMs: TRACK_MS,
    markPositionsMs: [5000, 19_000],
    right: createCancellingStems,
  };
  const left = () => ({ bass: frame => (frame % 48_000) / 96_000 });
  (
    await harness.loadDeck('A', { ...options, bpm: 174, isVocal: true, left })
  ).play();
  (
    await harness.loadDeck('B', { ...options, bpm: 93.3, gridOffsetMs: 211 })
  ).play();
  const parts = [await harness.render(0.05)];
  for (const { name, deckId, amountPct, delaySec } of steps) {
    await commands[name](
      harness.engine.decks[deckId],
      amountPct / 100,
      harness,
    );
    parts.push(await harness.render(delaySec));
  }
  return concatenatePcm(parts);
}

/** Releases every held control without moving the playhead, and checks what deck A then plays. */
async function expectLockedAtReportedPosition(harness) {
  const { decks, effects, mixer, transition } = harness.engine;
  transition.cancelTransition();
  effects.releaseEffect('roll');
  decks.B.unload();
  decks.A.endScratch();
  decks.A.setKeyLock(false);
  decks.A.setKeyShift(0);
  decks.A.play();
  mixer.channels.A.resetStems();
  harness.bypassMixer();
  await harness.render(0.15);
  // A quantized start may be up to a bar away, and the track may end meanwhile.
  while (decks.A.getRate() === 0 || decks.A.getPositionMs() % TRACK_MS === 0) {
    decks.A.play();
    await harness.render(0.15);
  }

  const positionMs = decks.A.getPositionMs();
  const [left, right] = await harness.render(0.01);

  expect(Math.abs(left[0] * 96_000 - (positionMs % 1000) * 48)).toBeLessThan(
    1.6,
  );
  expect(measurePeak(right)).toBeLessThan(1e-5);
}

it('keeps the stems sample-locked throughout random transport commands', () =>
  checkSequences(TRANSPORT_COMMANDS, 10, async ([left, right], harness) => {
    expect(measurePeak(left)).not.toBeNaN();
    expect(measurePeak(right)).toBeLessThan(1e-5);
    await expectLockedAtReportedPosition(harness);
  }));

it('renders no NaN during random commands of every kind, and is sample-locked afterwards', () =>
  checkSequences(ALL_COMMANDS, 6, async (pcm, harness) => {
    expect(Math.max(...pcm.map(measurePeak))).not.toBeNaN();
    await expectLockedAtReportedPosition(harness);
  }));
