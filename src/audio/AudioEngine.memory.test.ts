import { expect, it } from 'vitest';
import { createHarness } from '../../dev/testing/engine/createHarness';

// Each mark is on a segment boundary, so it keeps two segments decoded.
const LONG_TRACK = {
  durationMs: 900_000,
  markPositionsMs: [1, 2, 3, 4, 5, 6, 7, 8].map(index => index * 100_000),
};

async function reloadAndTriggerMarks(harness, reloadCount) {
  for (let reloadIndex = 0; reloadIndex < reloadCount; reloadIndex++) {
    const deck = await harness.loadDeck(
      reloadIndex % 2 === 0 ? 'A' : 'B',
      LONG_TRACK,
    );
    deck.play();
    for (let markIndex = 0; markIndex < 7; markIndex++) {
      deck.triggerMark(`mark-${markIndex}`);
      await harness.render(0.08);
    }
  }
  await harness.render(1);
}

it('stays under 200 MB and does not grow over 30 reloads of 15-minute tracks and 210 mark triggers', async () => {
  const harness = createHarness();
  harness.bypassMixer();
  const emptyMb = await harness.measureMemoryMb();

  await reloadAndTriggerMarks(harness, 4);
  const earlyMb = await harness.measureMemoryMb();
  await reloadAndTriggerMarks(harness, 26);
  const lateMb = await harness.measureMemoryMb();

  expect(lateMb - emptyMb).toBeGreaterThan(100);
  expect(lateMb - emptyMb).toBeLessThan(200);
  expect(lateMb - earlyMb).toBeLessThan(15);
});

it('frees the audio of scratches and decks on dispose', async () => {
  const harness = createHarness();
  const emptyMb = await harness.measureMemoryMb();
  const deck = await harness.loadDeck('A', LONG_TRACK);
  deck.play();
  for (let index = 0; index < 10; index++) {
    deck.beginScratch();
    await harness.renderGesture(3, () => deck.moveScratch(10));
    deck.endScratch();
    await harness.render(0.05);
  }

  harness.engine.dispose();

  await expect
    .poll(async () => (await harness.measureMemoryMb()) - emptyMb, {
      timeout: 10_000,
    })
    .toBeLessThan(3);
});
