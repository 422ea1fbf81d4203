import type { StoreApi } from 'zustand/vanilla';
import type { PlayableTrack } from '../../models/PlayableTrack';
import type { ChannelStrip } from '../mixer/ChannelStrip';
import { getCommandFrame } from '../transport/scheduling';
import {
  type TrackAccess,
  TransportLoader,
} from '../transport/TransportLoader';
import { DeckControls, type OtherDeckClocks } from './DeckControls';
import { type DeckState, EMPTY_TRACK_STATE } from './DeckState';

/** What a deck needs from the pair that it belongs to. */
interface DeckLink extends OtherDeckClocks {
  /** Runs `command` with its context frame, and then applies the consequences to both decks. */
  runCommand(command: (frame: number) => void): void;
  /** Called within a command, after a track has become ready or its grid has changed. */
  onGridChange(frame: number): void;
  /** Called within a command, after the deck's track was removed. */
  onUnload(): void;
}

/** The life cycle of a deck's track: loading, edits, the end of playback, failure and unloading. */
export class DeckLoader {
  /** Null unless the deck is ready. */
  controls: DeckControls | null = null;
  private readonly transportLoader: TransportLoader;

  constructor(
    private readonly access: TrackAccess,
    private readonly store: StoreApi<DeckState>,
    private readonly channel: ChannelStrip,
    private readonly link: DeckLink,
  ) {
    this.transportLoader = new TransportLoader(access, {
      onTick: () => this.handleTick(),
      onError: error =>
        this.resetDeck({
          status: 'failed',
          error,
          track: store.getState().track,
        }),
    });
  }

  async load(track: PlayableTrack): Promise<void> {
    this.resetDeck({ status: 'loading', track });
    await this.transportLoader.load(track.id, {
      configure: () => ({ outputs: this.channel.stemInputs }),
      onReady: (transport, manifest) => {
        this.channel.resetStems();
        this.channel.setLoudnessGainDb(manifest.loudnessGainDb);
        // The track may have been edited while it was loading.
        const currentTrack = this.store.getState().track ?? track;
        this.activateControls(
          new DeckControls(this.store, transport, currentTrack, this.link),
        );
      },
    });
  }

  unload(): void {
    this.resetDeck({});
  }

  /** Ignores a track that is not on this deck. */
  updateTrack(track: PlayableTrack): void {
    if (this.store.getState().track?.id !== track.id) return;
    this.link.runCommand(frame => {
      const hasNewGrid = this.controls?.updateTrack(frame, track);
      this.store.setState({ track });
      if (hasNewGrid) this.link.onGridChange(frame);
    });
  }

  private activateControls(controls: DeckControls): void {
    this.link.runCommand(frame => {
      this.controls = controls;
      controls.tempo.applyRate(frame);
      controls.tempo.applyStretch(frame);
      this.link.onGridChange(frame);
      this.store.setState({ status: 'ready' });
    });
  }

  private resetDeck(state: Partial<DeckState>): void {
    this.link.runCommand(() => {
      this.transportLoader.unload();
      this.controls = null;
      this.store.setState({ ...EMPTY_TRACK_STATE, ...state });
      this.link.onUnload();
    });
  }

  private handleTick(): void {
    if (!this.controls) return;
    const { playback, quantizer } = this.controls;
    const frame = getCommandFrame(this.access.backend);
    if (playback.hasFinished(frame))
      this.link.runCommand(stopFrame => playback.stop(stopFrame));
    else if (quantizer.isStartDue(frame))
      this.link.runCommand(dueFrame => quantizer.followOtherDeck(dueFrame));
    else this.controls.publishState(frame);
  }
}
