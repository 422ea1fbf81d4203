import { onTestFinished } from 'vitest';
import { EngineHarness } from './EngineHarness';

/** The deck settings under which each acceptance test runs. */
export const TEMPO_CASES = [
  { tempoPct: 0, isKeyLocked: false },
  { tempoPct: 5.3, isKeyLocked: false },
  { tempoPct: -8, isKeyLocked: true },
  { tempoPct: 8, isKeyLocked: true },
  { tempoPct: 20, isKeyLocked: true },
];

/** Returns a harness that closes when the current test finishes. */
export function createHarness(): EngineHarness {
  const harness = new EngineHarness();
  onTestFinished(() => harness.close());
  return harness;
}

/** Sets deck A's tempo by syncing it to a silent track on deck B, which also reaches beyond the fader's range. */
export async function setTempoBySync(
  harness: EngineHarness,
  tempoPct: number,
): Promise<void> {
  const deck = harness.engine.decks.A;
  const { track } = deck.store.getState();
  if (!track) throw new Error('Deck A must have a track');
  await harness.loadDeck('B', { bpm: track.bpm * (1 + tempoPct / 100) });
  deck.toggleSync();
  deck.toggleSync();
}
