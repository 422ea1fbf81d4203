import { createStore } from 'zustand/vanilla';
import { BEATS_PER_BAR } from '../models/beatGrid';
import { DECK_IDS, type DeckId, getOtherDeckId } from '../models/deck';
import type { AudioBackend } from './AudioBackend';
import type { DeckControls } from './deck/DeckControls';
import type { DeckPair } from './deck/DeckPair';
import { type Crossfader, CROSSFADER_POSITIONS } from './mixer/Crossfader';
import { UPDATE_INTERVAL_MS } from './transport/scheduling';

const TRANSITION_BEATS = 8 * BEATS_PER_BAR;

export type TransitionBlocker =
  'deckEmpty' | 'noDeckPlaying' | 'bothDecksPlaying' | 'incomingHasNoMark';

interface TransitionState {
  /** Null unless a transition is running. */
  incomingDeckId: DeckId | null;
  /** Why a transition cannot start now. */
  blocker: TransitionBlocker | null;
}

interface Crossfade {
  incomingDeckId: DeckId;
  outgoing: DeckControls;
  startFrame: number;
  endFrame: number;
  /** The outgoing deck's beat, in context frames. */
  beatLengthFrames: number;
  stopTimer(): void;
}

/** MIX: syncs the stopped deck, starts it from its first mark on the next bar and crossfades for eight bars. */
export class Transition {
  readonly store = createStore<TransitionState>(() => ({
    incomingDeckId: null,
    blocker: 'deckEmpty',
  }));
  private crossfade: Crossfade | null = null;

  constructor(
    private readonly backend: AudioBackend,
    private readonly pair: DeckPair,
    private readonly crossfader: Crossfader,
  ) {
    pair.addCommandListener(frame => this.followDecks(frame));
    crossfader.store.subscribe(() => {
      if (!crossfader.isRamping()) this.clearCrossfade();
    });
  }

  /** Returns the reason if the transition cannot start. */
  startTransition(): TransitionBlocker | null {
    const blocker = this.getBlocker();
    const decks = this.pair.getBothControls();
    if (blocker || !decks) return blocker;
    this.pair.runCommand(frame =>
      this.startCrossfade(decks, this.getStoppedDeckIds()[0], frame),
    );
    return null;
  }

  /** Leaves the crossfader where it is and both decks playing. */
  cancelTransition(): void {
    if (!this.crossfade) return;
    this.clearCrossfade();
    this.crossfader.cancelRamp();
  }

  private getStoppedDeckIds(): DeckId[] {
    return DECK_IDS.filter(
      deckId => !this.pair.stores[deckId].getState().isPlaying,
    );
  }

  private getBlocker(): TransitionBlocker | null {
    const decks = this.pair.getBothControls();
    if (!decks) return 'deckEmpty';
    const stoppedDeckIds = this.getStoppedDeckIds();
    if (stoppedDeckIds.length === 0) return 'bothDecksPlaying';
    if (stoppedDeckIds.length > 1) return 'noDeckPlaying';
    return decks[stoppedDeckIds[0]].track.marks.length === 0
      ? 'incomingHasNoMark'
      : null;
  }

  private startCrossfade(
    decks: Record<DeckId, DeckControls>,
    incomingDeckId: DeckId,
    frame: number,
  ): void {
    const outgoingDeckId = getOtherDeckId(incomingDeckId);
    const { playback, quantizer, track } = decks[incomingDeckId];
    this.pair.sync.enableSync(incomingDeckId, frame);
    playback.triggerMark(frame, track.marks[0].id, BEATS_PER_BAR);
    this.crossfader.setPosition(CROSSFADER_POSITIONS[outgoingDeckId]);

    const startFrame = quantizer.pendingStart?.startFrame ?? frame;
    const beatLengthFrames = decks[outgoingDeckId].tempo.getBeatLengthFrames();
    this.scheduleCrossfade({
      incomingDeckId,
      outgoing: decks[outgoingDeckId],
      startFrame,
      endFrame: startFrame + TRANSITION_BEATS * beatLengthFrames,
      beatLengthFrames,
      stopTimer: this.backend.startTimer(UPDATE_INTERVAL_MS, () =>
        this.finishIfDue(),
      ),
    });
    this.store.setState({ incomingDeckId });
  }

  private scheduleCrossfade(crossfade: Crossfade): void {
    const { incomingDeckId, startFrame, endFrame } = crossfade;
    this.crossfade = crossfade;
    this.crossfader.rampToPosition(
      CROSSFADER_POSITIONS[incomingDeckId],
      startFrame,
      endFrame,
    );
  }

  private followDecks(frame: number): void {
    const blocker = this.getBlocker();
    if (blocker !== this.store.getState().blocker)
      this.store.setState({ blocker });
    if (!this.crossfade) return;
    const incoming = this.pair.getControls(this.crossfade.incomingDeckId);
    if (incoming?.playback.isPlaying(frame))
      this.retimeCrossfade(this.crossfade, incoming, frame);
    else this.cancelTransition();
  }

  /** Keeps the crossfade eight bars long when the tempo changes or the incoming start moves. */
  private retimeCrossfade(
    crossfade: Crossfade,
    incoming: DeckControls,
    frame: number,
  ): void {
    if (frame >= crossfade.endFrame || !this.isOutgoingLoaded(crossfade))
      return;
    const beatLengthFrames = crossfade.outgoing.tempo.getBeatLengthFrames();
    const startFrame =
      frame < crossfade.startFrame
        ? (incoming.quantizer.pendingStart?.startFrame ?? frame)
        : crossfade.startFrame;
    if (
      startFrame === crossfade.startFrame &&
      beatLengthFrames === crossfade.beatLengthFrames
    )
      return;
    const remainingBeats =
      (crossfade.endFrame - Math.max(frame, crossfade.startFrame)) /
      crossfade.beatLengthFrames;
    const endFrame =
      Math.max(frame, startFrame) + remainingBeats * beatLengthFrames;
    this.scheduleCrossfade({
      ...crossfade,
      startFrame,
      endFrame,
      beatLengthFrames,
    });
  }

  private finishIfDue(): void {
    const { crossfade } = this;
    if (!crossfade || this.backend.getCurrentFrame() < crossfade.endFrame)
      return;
    this.clearCrossfade();
    // Otherwise the stopped deck's tempo fader would change the deck that is being heard.
    this.pair.sync.disableSync(crossfade.incomingDeckId);
    if (this.isOutgoingLoaded(crossfade))
      this.pair.runCommand(frame => crossfade.outgoing.playback.pause(frame));
  }

  private isOutgoingLoaded({ incomingDeckId, outgoing }: Crossfade): boolean {
    return this.pair.getControls(getOtherDeckId(incomingDeckId)) === outgoing;
  }

  private clearCrossfade(): void {
    if (!this.crossfade) return;
    this.crossfade.stopTimer();
    this.crossfade = null;
    this.store.setState({ incomingDeckId: null });
  }
}
