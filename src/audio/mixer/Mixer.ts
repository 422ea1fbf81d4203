import { createStore } from 'zustand/vanilla';
import { DECK_IDS, type DeckId } from '../../models/deck';
import type { AudioBackend } from '../AudioBackend';
import { Effects } from '../effects/Effects';
import type { GraphNode } from '../graph/nodes';
import { ChannelStrip } from './ChannelStrip';
import { clampControl } from './clampControl';
import { Crossfader } from './Crossfader';
import { LevelMeter } from './LevelMeter';
import { OutputRouter } from './OutputRouter';
import { HEADROOM_GAIN, SoftClipper } from './SoftClipper';

export const DEFAULT_MASTER_VOLUME = 0.7;

interface MixerState {
  /** The knob's position, from 0 to 1. */
  masterVolume: number;
  isSplitCueOn: boolean;
}

/** A square-law taper. The top of the range is 6 dB above the default. */
function computeMasterGain(volume: number): number {
  return HEADROOM_GAIN * (volume / DEFAULT_MASTER_VOLUME) ** 2;
}

/** The signal path from the decks' stems to the output. */
export class Mixer {
  readonly store = createStore<MixerState>(() => ({
    masterVolume: DEFAULT_MASTER_VOLUME,
    isSplitCueOn: false,
  }));
  readonly channels: Record<DeckId, ChannelStrip>;
  readonly crossfader: Crossfader;
  readonly effects: Effects;
  /** Joins the decks before the master volume. */
  readonly masterInput: GraphNode;
  /** The finished stereo mix, without the preview and cue buses. */
  readonly masterOutput: GraphNode;
  /** For players that are heard but never recorded. */
  readonly previewInput: GraphNode;
  private readonly masterClipper: SoftClipper;
  private readonly masterMeter: LevelMeter;
  private readonly router: OutputRouter;

  constructor(backend: AudioBackend) {
    this.masterClipper = new SoftClipper(backend);
    this.masterMeter = new LevelMeter(backend);
    this.masterInput = this.masterClipper.input;
    this.masterOutput = this.masterClipper.output
      .connect(this.masterMeter.node)
      .connect(backend.createBus());
    this.previewInput = backend.createGain();
    backend.keepAlive(this.previewInput);

    this.channels = {
      A: new ChannelStrip(backend),
      B: new ChannelStrip(backend),
    };
    this.router = new OutputRouter(backend, {
      master: this.masterOutput,
      preview: this.previewInput,
      cues: { A: this.channels.A.cueOutput, B: this.channels.B.cueOutput },
    });
    this.crossfader = new Crossfader(backend);
    this.effects = new Effects(backend, this.masterInput);
    for (const deckId of DECK_IDS) {
      this.channels[deckId].output
        .connect(this.crossfader.getNode(deckId))
        .connect(this.effects.getInput(deckId));
      this.channels[deckId].store.subscribe(() => this.updateRouting());
    }
  }

  /** Returns the meter reading of the finished mix, from 0 to 1. */
  getMasterLevel(): number {
    return this.masterMeter.getLevel();
  }

  setMasterVolume(volume: number): void {
    const masterVolume = clampControl('volume', volume, 0, 1);
    const gain = computeMasterGain(masterVolume);
    this.masterClipper.setGain(gain);
    this.router.setPreviewGain(gain);
    this.store.setState({ masterVolume });
  }

  setSplitCue(isSplitCueOn: boolean): void {
    this.store.setState({ isSplitCueOn });
    this.updateRouting();
  }

  dispose(): void {
    this.effects.dispose();
    this.router.disconnect();
  }

  private updateRouting(): void {
    this.router.setRouting(
      this.store.getState().isSplitCueOn,
      deckId => this.channels[deckId].store.getState().isCued,
    );
  }
}
