import { BEATS_PER_BAR } from '../../models/beatGrid';
import { DECK_IDS, type DeckId } from '../../models/deck';
import { type BeatClock, getCyclePhase } from '../effects/Effect';
import { type Effects, isEffectApplied } from '../effects/Effects';
import type { DeckPair } from './DeckPair';

// About one frame of a bar.
const BAR_PHASE_TOLERANCE = 1e-5;

/** Keeps the effects on each deck's beat, and makes the decks play the roll effect. */
export function connectEffects(pair: DeckPair, effects: Effects): void {
  for (const deckId of DECK_IDS) forwardBeatClock(pair, effects, deckId);
  effects.store.subscribe(state =>
    pair.setRollDeckIds(
      DECK_IDS.filter(deckId => isEffectApplied(state, 'roll', deckId)),
    ),
  );
}

function forwardBeatClock(
  pair: DeckPair,
  effects: Effects,
  deckId: DeckId,
): void {
  let previousClock: BeatClock | null = null;
  pair.addCommandListener(frame => {
    const controls = pair.getControls(deckId);
    if (!controls) return;
    const clock = controls.playhead.getBeatClock(frame) ?? {
      beatLengthFrames: controls.tempo.getBeatLengthFrames(),
      beatFrame: previousClock?.beatFrame ?? frame,
    };
    if (previousClock && areClocksEqual(clock, previousClock)) return;
    previousClock = clock;
    effects.setBeatClock(deckId, clock);
  });
}

function areClocksEqual(first: BeatClock, second: BeatClock): boolean {
  const phase = getCyclePhase(first, BEATS_PER_BAR, second.beatFrame);
  return (
    first.beatLengthFrames === second.beatLengthFrames &&
    Math.min(phase, 1 - phase) < BAR_PHASE_TOLERANCE
  );
}
