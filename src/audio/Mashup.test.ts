import { describe, expect, it } from 'vitest';
import { measurePeak } from '../../dev/native-audio-host/signals';
import {
  createHarness,
  TEMPO_CASES,
} from '../../dev/testing/engine/createHarness';
import {
  findAudibleStems,
  findPulseIndexes,
  measureBeatErrorFrames,
} from '../../dev/testing/engine/measurements';
import {
  createPulses,
  createStemTones,
} from '../../dev/testing/engine/stemSignals';

/** The vocal track is on deck A and the left channel, and the instrumental on deck B and the right. */
async function loadDecks(vocalOptions = {}, instrumentalOptions = {}) {
  const harness = createHarness();
  const vocal = await harness.loadDeck('A', {
    isVocal: true,
    left: createStemTones,
    ...vocalOptions,
  });
  const instrumental = await harness.loadDeck('B', {
    right: createStemTones,
    ...instrumentalOptions,
  });
  return {
    harness,
    vocal,
    instrumental,
    mashup: harness.engine.mashup,
    mixer: harness.engine.mixer,
  };
}

function loadPulseDecks() {
  return loadDecks(
    { bpm: 126, left: grid => createPulses(grid, 'vocal') },
    { gridOffsetMs: 100, right: createPulses },
  );
}

describe.each(TEMPO_CASES)(
  'at $tempoPct% with isKeyLocked $isKeyLocked',
  ({ tempoPct, isKeyLocked }) => {
    it("leaves only A's vocal and B's drums, bass and melody audible", async () => {
      const rate = 1 + tempoPct / 100;
      const { harness, vocal, instrumental, mashup } = await loadDecks(
        {},
        { bpm: 120 * rate },
      );
      vocal.setKeyLock(isKeyLocked);
      vocal.play();
      instrumental.play();

      mashup.toggleMashup();
      const [left, right] = await harness.render(0.5);

      expect(findAudibleStems(left, isKeyLocked ? 1 : rate)).toEqual(['vocal']);
      expect(findAudibleStems(right)).toEqual(['drums', 'bass', 'melody']);
      expect(vocal.store.getState().tempoPct).toBeCloseTo(tempoPct, 9);
    });
  },
);

it('clears mutes', async () => {
  const { harness, mashup, mixer } = await loadDecks();
  mixer.channels.A.toggleStemMute('vocal');

  mashup.toggleMashup();

  expect(findAudibleStems((await harness.render(0.4))[0])).toEqual(['vocal']);
});

it('never sounds a muted stem that it fades out', async () => {
  const { harness, mashup, mixer } = await loadDecks({
    left: () => ({ drums: () => 0.5 }),
  });
  mixer.channels.A.toggleStemMute('drums');
  await harness.render(0.1);

  mashup.toggleMashup();

  expect(measurePeak((await harness.render(0.4))[0])).toBeLessThan(1e-4);
});

it('centres the crossfader over one bar', async () => {
  const { harness, mashup, mixer } = await loadDecks();
  mixer.crossfader.setPosition(1);

  mashup.toggleMashup();
  await harness.render(1.032);
  expect(mixer.crossfader.getPosition()).toBeCloseTo(0.5, 6);

  await harness.render(1);
  expect(mixer.crossfader.getPosition()).toBe(0);
});

it("starts a stopped deck from its nearest downbeat on the other deck's next bar", async () => {
  const { harness, vocal, instrumental, mashup } = await loadPulseDecks();
  vocal.seek(4000);
  instrumental.play();
  await harness.render(1.2);

  mashup.toggleMashup();
  const [left, right] = await harness.render(1.6);

  expect(findPulseIndexes(right)).toEqual([3, 4, 5]);
  expect(findPulseIndexes(left)).toEqual([8, 9]);
  expect(measureBeatErrorFrames(left, right)).toBeLessThan(1);
});

it('starts two stopped decks on one downbeat', async () => {
  const { harness, mashup } = await loadPulseDecks();

  mashup.toggleMashup();
  const [left, right] = await harness.render(0.6);

  expect([findPulseIndexes(left), findPulseIndexes(right)]).toEqual([
    [0, 1],
    [0, 1],
  ]);
  expect(measureBeatErrorFrames(left, right)).toBeLessThan(1);
});

it('restores the previous gains on a second press', async () => {
  const { harness, mashup, mixer } = await loadDecks();
  mixer.channels.B.setStemGain('bass', 0);
  mashup.toggleMashup();
  await harness.render(0.3);

  expect(mashup.toggleMashup()).toEqual({ status: 'restored' });
  const [left, right] = await harness.render(0.4);

  expect(findAudibleStems(left)).toEqual(['vocal', 'drums', 'bass', 'melody']);
  expect(findAudibleStems(right)).toEqual(['vocal', 'drums', 'melody']);
});

it.each([
  ['twoVocalTracks', true],
  ['twoInstrumentals', false],
])('changes nothing with %s', async (reason, isVocal) => {
  const { harness, vocal, mashup } = await loadDecks({ isVocal }, { isVocal });
  vocal.play();

  expect(mashup.toggleMashup()).toEqual({ status: 'blocked', reason });
  const [left, right] = await harness.render(0.4);

  expect(findAudibleStems(left)).toHaveLength(4);
  expect(measurePeak(right)).toBe(0);
});

it('takes the vocal from the chosen deck of two vocal tracks', async () => {
  const { harness, mashup } = await loadDecks({}, { isVocal: true });

  mashup.applyMashup('B');
  const [left, right] = await harness.render(0.4);

  expect([findAudibleStems(left), findAudibleStems(right)]).toEqual([
    ['drums', 'bass', 'melody'],
    ['vocal'],
  ]);
});

it('ends when a deck is unloaded', async () => {
  const { instrumental, mashup } = await loadDecks();
  mashup.toggleMashup();

  instrumental.unload();

  expect(mashup.store.getState().vocalDeckId).toBeNull();
  expect(mashup.toggleMashup()).toEqual({
    status: 'blocked',
    reason: 'deckEmpty',
  });
});

it.each([
  ['nothing for neighbouring keys at one tempo', { key: '9A' }, null, false],
  ['one semitone down for B♭ minor over A minor', { key: '3A' }, -1, false],
  [
    'key lock when syncing slows the vocal by 84 cents',
    { bpm: 126 },
    null,
    true,
  ],
  [
    'both, with the shift computed for the locked pitch',
    { bpm: 126, key: '1A' },
    1,
    true,
  ],
])(
  'suggests %s',
  async (_, vocalOptions, suggestedKeyShift, shouldSuggestKeyLock) => {
    const { mashup } = await loadDecks(
      { ...vocalOptions, left: undefined },
      { key: '8A', right: undefined },
    );

    expect(mashup.toggleMashup()).toEqual({
      status: 'applied',
      vocalDeckId: 'A',
      suggestedKeyShift,
      shouldSuggestKeyLock,
    });
  },
);
