import { expect, it } from 'vitest';
import { measureMaxStep } from '../../../dev/native-audio-host/signals';
import { createHarness } from '../../../dev/testing/engine/createHarness';

it('fades out on a pause that precedes the stop scheduled for a pending mark', async () => {
  const harness = createHarness();
  (await harness.loadDeck('B')).play();
  const deck = await harness.loadDeck('A', {
    markPositionsMs: [10_000],
    left: () => ({ bass: () => 0.128 }),
  });
  deck.play();
  await harness.render(0.1);
  deck.triggerMark('mark-0');
  await harness.render(0.1);

  deck.pause();
  const [left] = await harness.render(0.1);

  // The fade has 128 equal steps.
  expect(measureMaxStep(left)).toBeCloseTo(0.001, 4);
});
