import { describe, expect, it } from 'vitest';
import { createTestMixer } from '../../../dev/native-audio-host/createTestMixer';
import {
  createSine,
  measureMaxError,
  measureMaxStep,
} from '../../../dev/native-audio-host/signals';
import { isEffectApplied } from './Effects';

const TONE_STEP = (0.1 * 2 * Math.PI * 300) / 48_000;

/** Plays 300 Hz with an output amplitude of 0.1: deck A on the left and deck B on the right. */
function playTone() {
  const setup = createTestMixer();
  const [tone, silence] = [createSine(300, 0.125, 160), new Float32Array(160)];
  setup.playLoop(setup.channelA.stemInputs.vocal, tone, silence);
  setup.playLoop(setup.channelB.stemInputs.vocal, silence, tone);

  /** Returns, for deck A and deck B, whether the next 400 ms differ from the dry tone. */
  async function findAlteredDecks() {
    const phaseFrames = setup.backend.getCurrentFrame() % 160;
    const dry = createSine(300, 0.1, 19_360).subarray(phaseFrames);
    const output = await setup.host.render(19_200);
    return output.map(channel => !(measureMaxError(channel, dry) < 1e-6));
  }
  return { ...setup, effects: setup.mixer.effects, findAlteredDecks };
}

it.each([
  ['bitcrush', 100],
  ['flanger', 100],
  ['phaser', 100],
  ['gate', 100],
  ['reverb', 1800],
  ['echo', 2300],
])(
  'returns from %s to the dry samples within %i ms of each release',
  async (name, tailMs) => {
    const { host, effects, findAlteredDecks } = playTone();
    for (let pressIndex = 0; pressIndex < 2; pressIndex++) {
      effects.pressEffect(name);
      expect(await findAlteredDecks()).toEqual([true, true]);
      effects.releaseEffect(name);
      await host.advance(48 * tailMs);
      expect(await findAlteredDecks()).toEqual([false, false]);
      // The library frees a node that nothing refers to, even one that drives a parameter.
      globalThis.gc();
    }
  },
);

describe.each(['echo', 'reverb', 'flanger', 'phaser', 'gate'])('%s', name => {
  it('does not click on repeated presses and releases', async () => {
    const { effects, renderActions } = playTone();
    const cycle = [
      () => effects.pressEffect(name),
      () => effects.releaseEffect(name),
    ];
    const output = await renderActions(11_008, [...cycle, ...cycle]);
    expect(measureMaxStep(output)).toBeLessThan(3 * TONE_STEP);
  });

  it('does not click when the tempo and the phase jump', async () => {
    const { effects, renderActions } = playTone();
    effects.pressEffect(name);
    const output = await renderActions(
      11_008,
      [22_111, 25_555, 20_999, 27_333].map(
        frameCount => () =>
          effects.setBeatClock('A', {
            beatLengthFrames: frameCount,
            beatFrame: 1.7 * frameCount,
          }),
      ),
    );
    expect(measureMaxStep(output)).toBeLessThan(3 * TONE_STEP);
  });
});

describe('routing', () => {
  it('sends only the target decks into the shared reverb', async () => {
    const { host, effects, channelB, findAlteredDecks } = playTone();
    channelB.setStemGain('vocal', 0);
    await host.advance(4800);
    effects.toggleTargetDeck('A');
    effects.pressEffect('reverb');
    expect((await findAlteredDecks())[0]).toBe(false);

    effects.toggleTargetDeck('A');
    expect((await findAlteredDecks())[0]).toBe(true);
  });

  it('leaves a deck dry when it stops being a target of a held effect', async () => {
    const { host, effects, findAlteredDecks } = playTone();
    effects.pressEffect('gate');
    effects.toggleTargetDeck('A');
    await host.advance(4800);
    expect(await findAlteredDecks()).toEqual([false, true]);
  });

  it('targets the other deck when the only target is turned off', () => {
    const { effects } = playTone();
    effects.toggleTargetDeck('A');
    effects.toggleTargetDeck('B');
    expect(effects.store.getState().targetDecks).toEqual({ A: true, B: false });
  });

  it('keeps one effect sounding when another is released', async () => {
    const { host, effects, findAlteredDecks } = playTone();
    effects.pressEffect('gate');
    effects.pressEffect('phaser');
    effects.releaseEffect('phaser');
    await host.advance(9600);
    expect(await findAlteredDecks()).toEqual([true, true]);
  });

  it('reports roll for the target decks without processing their audio', async () => {
    const { effects, findAlteredDecks } = playTone();
    effects.toggleTargetDeck('B');
    effects.pressEffect('roll');

    const state = effects.store.getState();
    expect(
      ['A', 'B'].map(deckId => isEffectApplied(state, 'roll', deckId)),
    ).toEqual([true, false]);
    expect(await findAlteredDecks()).toEqual([false, false]);
  });
});
