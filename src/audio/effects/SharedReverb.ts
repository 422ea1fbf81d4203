import { DECK_IDS, type DeckId } from '../../models/deck';
import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';
import { createReverb } from './createReverb';
import { type EffectChain, INITIAL_CLOCK } from './EffectChain';
import { EffectSlot } from './EffectSlot';

/** Sums the decks and adds the reverb. It is linear and follows no beat, so one instance serves both. */
export class SharedReverb {
  readonly output: GraphNode;
  private readonly slot: EffectSlot;
  private readonly sends: Record<DeckId, SmoothedGain>;

  constructor(graph: AudioGraph, chains: Record<DeckId, EffectChain>) {
    const dryBus = graph.createBus();
    const sendBus = graph.createBus();
    this.sends = {
      A: new SmoothedGain(graph, 0),
      B: new SmoothedGain(graph, 0),
    };
    for (const deckId of DECK_IDS) {
      chains[deckId].output.connect(dryBus);
      chains[deckId].output.connect(this.sends[deckId].node).connect(sendBus);
    }
    this.slot = new EffectSlot(graph, dryBus, createReverb, sendBus);
    this.output = this.slot.output;
  }

  setHeldDecks(isHeld: (deckId: DeckId) => boolean): void {
    if (DECK_IDS.some(isHeld)) this.slot.hold(INITIAL_CLOCK);
    else this.slot.release();
    for (const deckId of DECK_IDS)
      this.sends[deckId].setAudible(isHeld(deckId));
  }

  update(): void {
    this.slot.update(INITIAL_CLOCK);
  }
}
