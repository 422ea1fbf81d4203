import { createStore } from 'zustand/vanilla';
import { DECK_IDS, type DeckId } from '../../models/deck';
import type { AudioBackend } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import type { BeatClock } from './Effect';
import { EffectChain } from './EffectChain';
import type { EffectName } from './effectNames';
import { SharedReverb } from './SharedReverb';

// Also limits how often a moving tempo fader retimes the effects.
const UPDATE_INTERVAL_MS = 50;

interface EffectsState {
  heldEffects: readonly EffectName[];
  /** The decks that held effects apply to. At least one is true. */
  targetDecks: Record<DeckId, boolean>;
}

export function isEffectApplied(
  state: EffectsState,
  name: EffectName,
  deckId: DeckId,
): boolean {
  return state.targetDecks[deckId] && state.heldEffects.includes(name);
}

/** The momentary effects of both decks. */
export class Effects {
  readonly store = createStore<EffectsState>(() => ({
    heldEffects: [],
    targetDecks: { A: true, B: true },
  }));
  private readonly chains: Record<DeckId, EffectChain>;
  private readonly reverb: SharedReverb;
  private readonly stopTimer: () => void;

  constructor(backend: AudioBackend, output: GraphNode) {
    this.chains = { A: new EffectChain(backend), B: new EffectChain(backend) };
    this.reverb = new SharedReverb(backend, this.chains);
    this.reverb.output.connect(output);
    this.stopTimer = backend.startTimer(UPDATE_INTERVAL_MS, () => {
      for (const deckId of DECK_IDS) this.chains[deckId].update();
      this.reverb.update();
    });
  }

  getInput(deckId: DeckId): GraphNode {
    return this.chains[deckId].input;
  }

  setBeatClock(deckId: DeckId, clock: BeatClock): void {
    this.chains[deckId].clock = clock;
  }

  pressEffect(name: EffectName): void {
    const { heldEffects } = this.store.getState();
    if (heldEffects.includes(name)) return;
    this.applyChange({ heldEffects: [...heldEffects, name] });
  }

  releaseEffect(name: EffectName): void {
    const { heldEffects } = this.store.getState();
    this.applyChange({
      heldEffects: heldEffects.filter(held => held !== name),
    });
  }

  /** Turning off the only target turns the other deck on. */
  toggleTargetDeck(deckId: DeckId): void {
    const previous = this.store.getState().targetDecks;
    const toggled = { ...previous, [deckId]: !previous[deckId] };
    const swapped = { A: previous.B, B: previous.A };
    this.applyChange({
      targetDecks: toggled.A || toggled.B ? toggled : swapped,
    });
  }

  dispose(): void {
    this.stopTimer();
  }

  private applyChange(change: Partial<EffectsState>): void {
    const state = { ...this.store.getState(), ...change };
    for (const deckId of DECK_IDS) {
      this.chains[deckId].setHeldEffects(name =>
        isEffectApplied(state, name, deckId),
      );
    }
    this.reverb.setHeldDecks(deckId =>
      isEffectApplied(state, 'reverb', deckId),
    );
    this.store.setState(state);
  }
}
