import { expect, it, vi } from 'vitest';
import { findOnsets, measurePeak } from '../../dev/native-audio-host/signals';
import { createHarness } from '../../dev/testing/engine/createHarness';
import { findAudibleStems } from '../../dev/testing/engine/measurements';
import { createStemTones } from '../../dev/testing/engine/stemSignals';

const ALL_STEMS = ['vocal', 'drums', 'bass', 'melody'];

/** Deck A is on the left channel and deck B on the right. */
async function playBothDecks() {
  const harness = createHarness();
  (await harness.loadDeck('A', { left: createStemTones })).play();
  (await harness.loadDeck('B', { right: createStemTones })).play();
  await harness.render(0.1);
  return harness;
}

async function renderAudibleStems(harness, durationSec = 0.2) {
  const [left, right] = await harness.render(durationSec);
  return { A: findAudibleStems(left), B: findAudibleStems(right) };
}

it("mutes deck A's drums with one tap and restores them with another", async () => {
  const harness = await playBothDecks();
  const channel = harness.engine.mixer.channels.A;

  channel.toggleStemMute('drums');
  expect(await renderAudibleStems(harness)).toEqual({
    A: ['vocal', 'bass', 'melody'],
    B: ALL_STEMS,
  });

  channel.toggleStemMute('drums');
  expect(await renderAudibleStems(harness)).toEqual({
    A: ALL_STEMS,
    B: ALL_STEMS,
  });
});

it("plays only deck A's bass while it is held, and restores the mutes on release", async () => {
  const harness = await playBothDecks();
  const channel = harness.engine.mixer.channels.A;
  channel.toggleStemMute('vocal');

  channel.setStemSolo('bass', true);
  expect(await renderAudibleStems(harness, 1)).toEqual({
    A: ['bass'],
    B: ALL_STEMS,
  });

  channel.setStemSolo('bass', false);
  expect(await renderAudibleStems(harness)).toEqual({
    A: ['drums', 'bass', 'melody'],
    B: ALL_STEMS,
  });
});

it("keeps the gate on a deck's grid after a tempo change and a seek", async () => {
  const harness = createHarness();
  const deck = await harness.loadDeck('A', {
    gridOffsetMs: 70,
    left: () => ({ melody: () => 0.5 }),
  });
  deck.play();
  harness.engine.effects.pressEffect('gate');
  await harness.render(0.2);

  deck.setTempoPct(8);
  deck.seek(10_000);
  await harness.render(0.2);
  const openingFrames = findOnsets((await harness.render(1))[0], 0.25).filter(
    frame => frame > 0,
  );

  expect(openingFrames.length).toBeGreaterThan(3);
  for (const frame of openingFrames) {
    const sixteenthCount = (10_000 + (200 - 32 + frame / 48) * 1.08 - 70) / 125;
    expect(
      Math.abs(sixteenthCount - Math.round(sixteenthCount)) * 125,
    ).toBeLessThan(3);
  }
});

it('changes no store during steady playback', async () => {
  const harness = await playBothDecks();
  const { engine } = harness;
  engine.decks.A.toggleLoop(1);
  engine.decks.B.toggleSync();
  const listener = vi.fn();
  for (const { store } of [
    engine,
    engine.decks.A,
    engine.decks.B,
    engine.transition,
    engine.mashup,
  ]) {
    store.subscribe(listener);
  }

  await harness.render(2.5);

  expect(listener).not.toHaveBeenCalled();
});

it('holds the audio session until the last deck stops', async () => {
  const harness = createHarness();
  let holdCount = 0;
  vi.spyOn(harness.backend.session, 'acquirePlayback').mockImplementation(
    () => {
      holdCount++;
      return () => holdCount--;
    },
  );
  const decks = [await harness.loadDeck('A'), await harness.loadDeck('B')];
  decks.forEach(deck => deck.play());

  decks[0].pause();
  expect(holdCount).toBe(1);

  decks[1].pause();
  expect(holdCount).toBe(0);
});

it('unloads a track only from the deck that holds it', async () => {
  const harness = await playBothDecks();
  const { store } = harness.engine.decks.A;

  harness.engine.unloadTrack(store.getState().track.id);

  expect(await renderAudibleStems(harness)).toEqual({ A: [], B: ALL_STEMS });
  expect(store.getState()).toMatchObject({ status: 'empty', track: null });
});

it('is silent after dispose', async () => {
  const harness = await playBothDecks();

  await harness.restartEngine();

  expect((await harness.render(0.1)).map(measurePeak)).toEqual([0, 0]);
});
