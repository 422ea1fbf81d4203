import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { PlayableTrack } from '../../models/PlayableTrack';
import type { BeatClock } from '../effects/Effect';
import { convertFramesToMs } from '../graph/time';
import type { Transport } from '../transport/Transport';
import type { DeckState } from './DeckState';
import { FrameGrid } from './FrameGrid';
import { LoopControl } from './LoopControl';
import { PlaybackControl } from './PlaybackControl';
import { Playhead } from './Playhead';
import { Quantizer } from './Quantizer';
import { ScratchControl } from './ScratchControl';
import { TempoControl } from './TempoControl';

export interface OtherDeckClocks {
  /** Returns the other deck's clock while it plays. */
  getOtherClock(frame: number): BeatClock | null;
  /** The same, but only while SYNC links the decks. */
  getSyncClock(frame: number): BeatClock | null;
}

/** The controls of one loaded track. They last until the deck is unloaded. */
export class DeckControls {
  readonly playhead: Playhead;
  readonly quantizer: Quantizer;
  readonly tempo: TempoControl;
  readonly scratch: ScratchControl;
  readonly loops: LoopControl;
  readonly playback: PlaybackControl;

  constructor(
    private readonly store: StoreApi<DeckState>,
    readonly transport: Transport,
    public track: PlayableTrack,
    clocks: OtherDeckClocks,
  ) {
    const grid = new FrameGrid(track, transport.playableRange.endFrame);
    this.playhead = new Playhead(transport, grid, clocks.getSyncClock);
    this.quantizer = new Quantizer(transport, clocks.getOtherClock);
    this.tempo = new TempoControl(store, transport, this.playhead);
    this.scratch = new ScratchControl(transport, this.playhead, this.tempo);
    this.loops = new LoopControl(this.playhead);
    this.playback = new PlaybackControl(
      transport,
      this.playhead,
      this.quantizer,
      this.scratch,
    );
    this.playback.setMarks(track.marks);
  }

  /** Applies an edit of the loaded track. Returns true if its grid has changed, which exits the loop. */
  updateTrack(frame: number, track: PlayableTrack): boolean {
    const hasNewGrid =
      track.bpm !== this.track.bpm ||
      track.gridOffsetMs !== this.track.gridOffsetMs;
    this.track = track;
    if (hasNewGrid) {
      this.loops.exitLoop(frame);
      this.playhead.grid = new FrameGrid(
        track,
        this.playhead.grid.trackFrameCount,
      );
      this.tempo.applyStretch(frame);
    }
    this.playback.setMarks(track.marks);
    return hasNewGrid;
  }

  /** Copies the state that follows from the timeline into the store, if it has changed. */
  publishState(frame: number): void {
    const previous = this.store.getState();
    const loop = this.loops.getLoop(frame);
    const state: DeckState = {
      ...previous,
      isPlaying: this.playback.isPlaying(frame),
      isCueHeld: this.playback.isCueHeld,
      isScratching: this.scratch.isScratching(frame),
      cuePositionMs: convertFramesToMs(this.playback.cueTrackFrame),
      loop: shallow(loop, previous.loop) ? previous.loop : loop,
      maxLoopBarCount: this.loops.getMaxBarCount(frame),
      pendingMarkId: this.quantizer.pendingStart?.markId ?? null,
    };
    if (!shallow(state, previous)) this.store.setState(state);
  }
}
