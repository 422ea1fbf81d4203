import { createStore } from 'zustand/vanilla';
import { DECK_IDS, type DeckId } from '../../models/deck';
import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { AutomatedFader, type FaderCurve } from './AutomatedFader';
import { clampControl } from './clampControl';

/** The position at which only that deck is audible. */
export const CROSSFADER_POSITIONS: Record<DeckId, number> = { A: -1, B: 1 };

// Follows the curve within 0.2% and fits in a parameter's queue of 64 events.
const RAMP_SEGMENT_COUNT = 32;

/** Unity gain from the deck's own side to the centre, then a quarter sine down to silence. */
function createDiplessCurve(deckId: DeckId): FaderCurve {
  return {
    segmentCount: RAMP_SEGMENT_COUNT,
    computeGain: position => {
      const distanceFromSilence = 1 + position * CROSSFADER_POSITIONS[deckId];
      return Math.sin((Math.PI / 2) * Math.min(1, distanceFromSilence));
    },
  };
}

/** Positions run from -1 (deck A) to 1 (deck B). */
export class Crossfader {
  /** During a ramp, `position` is where the ramp ends. */
  readonly store = createStore(() => ({ position: 0 }));
  private readonly faders: Record<DeckId, AutomatedFader>;

  constructor(graph: AudioGraph) {
    this.faders = {
      A: new AutomatedFader(graph, createDiplessCurve('A'), 0),
      B: new AutomatedFader(graph, createDiplessCurve('B'), 0),
    };
  }

  getNode(deckId: DeckId): GraphNode {
    return this.faders[deckId].node;
  }

  /** Returns the position that is sounding now. */
  getPosition(): number {
    return this.faders.A.getPosition();
  }

  isRamping(): boolean {
    return this.faders.A.isRamping();
  }

  /** Cancels a ramp. */
  setPosition(requestedPosition: number): void {
    const position = clampControl('position', requestedPosition, -1, 1);
    for (const deckId of DECK_IDS) this.faders[deckId].setPosition(position);
    this.store.setState({ position });
  }

  /** Moves linearly from the current position, replacing an earlier ramp. A past `startFrame` means now. */
  rampToPosition(position: number, startFrame: number, endFrame: number): void {
    for (const deckId of DECK_IDS) {
      this.faders[deckId].rampToPosition(position, startFrame, endFrame);
    }
    this.store.setState({ position });
  }

  cancelRamp(): void {
    this.setPosition(this.getPosition());
  }
}
