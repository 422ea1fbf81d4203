import { expect, it } from 'vitest';
import { measurePeak } from '../../../dev/native-audio-host/signals';
import { createHarness } from '../../../dev/testing/engine/createHarness';
import { measureBeatErrorFrames } from '../../../dev/testing/engine/measurements';
import { createPulses } from '../../../dev/testing/engine/stemSignals';

const CALL_BEGAN = ['interruption', { type: 'began' }];
const CALL_ENDED = ['interruption', { type: 'ended', shouldResume: true }];
const HEADPHONES_UNPLUGGED = [
  'routeChange',
  { reason: 'OldDeviceUnavailable' },
];

/** Both decks are in phase without SYNC, which would otherwise hide a phase error. */
async function interruptDecks(event = CALL_BEGAN) {
  const harness = createHarness();
  const deckA = await harness.loadDeck('A', { left: createPulses });
  const deckB = await harness.loadDeck('B', {
    right: createPulses,
    markPositionsMs: [0],
  });
  deckA.play();
  deckB.play();
  await harness.render(0.2);
  harness.host.emitSystemEvent(...event);
  await harness.render(0.2);
  return { harness, deckA, deckB };
}

it.each([
  ['a call', CALL_BEGAN],
  ['unplugged headphones', HEADPHONES_UNPLUGGED],
])('pauses both decks on one frame for %s', async (_, event) => {
  const { harness, deckA, deckB } = await interruptDecks(event);

  expect((await harness.render(0.6)).map(measurePeak)).toEqual([0, 0]);
  expect([deckA.getPositionMs(), deckB.getPositionMs()]).toEqual([200, 200]);
});

it('resumes both decks in phase when the call ends', async () => {
  const { harness } = await interruptDecks();

  harness.host.emitSystemEvent(...CALL_ENDED);

  expect(measureBeatErrorFrames(...(await harness.render(0.6)))).toBe(0);
});

it('resumes both decks in phase on play when no end event arrives', async () => {
  const { harness, deckB } = await interruptDecks();

  deckB.togglePlay();

  expect(measureBeatErrorFrames(...(await harness.render(0.6)))).toBe(0);
});

it('does not resume a deck after the user has started the other from a mark', async () => {
  const { deckA, deckB } = await interruptDecks();
  deckB.triggerMark('mark-0');
  deckB.pause();

  deckB.play();

  expect(deckA.store.getState().isPlaying).toBe(false);
});

it('plays synced decks in phase when one has been moved since the interruption', async () => {
  const { harness, deckA, deckB } = await interruptDecks(HEADPHONES_UNPLUGGED);
  deckB.toggleSync();
  deckB.seek(1370);

  deckA.play();
  deckB.play();

  expect(measureBeatErrorFrames(...(await harness.render(0.6)))).toBeLessThan(
    1,
  );
});

it('does not resume decks that were paused before the call', async () => {
  const { harness } = await interruptDecks(HEADPHONES_UNPLUGGED);
  await harness.engine.audition.play(harness.library.addTrack());

  harness.host.emitSystemEvent(...CALL_BEGAN);
  harness.host.emitSystemEvent(...CALL_ENDED);

  expect(harness.engine.store.getState().isAnyDeckPlaying).toBe(false);
});
