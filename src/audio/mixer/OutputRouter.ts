import { DECK_IDS, type DeckId } from '../../models/deck';
import type { AudioBackend } from '../AudioBackend';
import { BranchGain } from '../graph/BranchGain';
import { connectAll } from '../graph/connectAll';
import type { GraphNode } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';
import { SoftClipper } from './SoftClipper';

// A hard pan adds both channels into one.
const MONO_SUM_GAIN = 0.5;

interface RouterInputs {
  master: GraphNode;
  preview: GraphNode;
  cues: Record<DeckId, GraphNode>;
}

/**
 * Plays the master and preview buses in stereo. In split-cue mode the left channel has the master,
 * and the right channel has the cued decks and the preview bus.
 */
export class OutputRouter {
  private readonly output: GraphNode;
  private readonly previewClipper: SoftClipper;
  private readonly cueSends: Record<DeckId, SmoothedGain>;
  private readonly stereoGain: SmoothedGain;
  private readonly splitGain: BranchGain;

  constructor(backend: AudioBackend, { master, preview, cues }: RouterInputs) {
    this.output = backend.createBus();
    this.output.connect(backend.destination);

    this.previewClipper = new SoftClipper(backend);
    this.stereoGain = new SmoothedGain(backend, 1);
    preview.connect(this.previewClipper.input);
    connectAll(
      [master, this.previewClipper.output],
      this.stereoGain.node,
    ).connect(this.output);

    // The phone attenuates both channels when either exceeds full scale, which would duck the master.
    const headphones = new SoftClipper(backend);
    this.cueSends = {
      A: new SmoothedGain(backend, 0),
      B: new SmoothedGain(backend, 0),
    };
    preview.connect(headphones.input);
    for (const deckId of DECK_IDS) {
      cues[deckId]
        .connect(this.cueSends[deckId].node)
        .connect(headphones.input);
    }
    const splitBus = backend.createBus();
    master.connect(backend.createPanner(-1)).connect(splitBus);
    headphones.output.connect(backend.createPanner(1)).connect(splitBus);
    this.splitGain = new BranchGain(backend, splitBus, this.output);
  }

  /** Applies to the stereo output. In split-cue mode the headphones keep their level. */
  setPreviewGain(gain: number): void {
    this.previewClipper.setGain(gain);
  }

  setRouting(isSplit: boolean, isCued: (deckId: DeckId) => boolean): void {
    this.stereoGain.setAudible(!isSplit);
    this.splitGain.setGain(isSplit ? MONO_SUM_GAIN : 0);
    // The sends must not be automated while their branch is disconnected.
    for (const deckId of DECK_IDS) {
      this.cueSends[deckId].setAudible(isSplit && isCued(deckId));
    }
  }

  disconnect(): void {
    this.output.disconnect();
  }
}
