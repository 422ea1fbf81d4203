import type { StoreApi } from 'zustand/vanilla';
import type { DeckId } from '../../models/deck';
import type { PlayableTrack } from '../../models/PlayableTrack';
import type { AudioGraph } from '../AudioBackend';
import { convertMsToFrames } from '../graph/time';
import { clampControl } from '../mixer/clampControl';
import type { DeckControls } from './DeckControls';
import type { DeckPair } from './DeckPair';
import {
  type DeckState,
  type LoopBarCount,
  MAX_KEY_SHIFT_SEMITONES,
  TEMPO_RANGE_PCT,
} from './DeckState';

/** One deck as the screens see it. The controls do nothing unless its status is `ready`. */
export class Deck {
  readonly store: StoreApi<DeckState>;

  constructor(
    private readonly id: DeckId,
    private readonly pair: DeckPair,
    private readonly graph: AudioGraph,
  ) {
    this.store = pair.stores[id];
  }

  /** Resets the stems, loop, cue point and key shift. Never rejects: a failure sets the status. */
  load(track: PlayableTrack): Promise<void> {
    return this.pair.loaders[this.id].load(track);
  }

  unload(): void {
    this.pair.loaders[this.id].unload();
  }

  getPositionMs(): number {
    return this.pair.getControls(this.id)?.transport.getPositionMs() ?? 0;
  }

  /** Returns track time per real time: 0 when stopped, and negative during a backward scratch. */
  getRate(): number {
    const timeline = this.pair.getControls(this.id)?.transport.timeline;
    return timeline?.getVelocity(this.graph.getCurrentFrame()) ?? 0;
  }

  /** At the end of the track, restarts from the first mark. After an interruption, resumes both decks. */
  play(): void {
    this.runCommand((controls, frame) => {
      this.pair.interruptions.resumeWith(controls, frame);
      controls.playback.play(frame);
    });
  }

  pause(): void {
    this.runCommand(({ playback }, frame) => playback.pause(frame));
  }

  togglePlay(): void {
    if (this.store.getState().isPlaying) this.pause();
    else this.play();
  }

  pressCue(): void {
    this.runCommand(({ playback }, frame) => playback.pressCue(frame));
  }

  releaseCue(): void {
    this.runCommand(({ playback }, frame) => playback.releaseCue(frame));
  }

  seek(positionMs: number): void {
    this.runCommand(({ playback }, frame) =>
      playback.seek(frame, convertMsToFrames(positionMs)),
    );
  }

  /** Plays from the beat nearest to the mark, starting on the other deck's next beat if that deck plays. */
  triggerMark(markId: string): void {
    this.runCommand(({ playback }, frame) =>
      playback.triggerMark(frame, markId, 1),
    );
  }

  /** One step of dragging the waveform. Turns SYNC off. */
  shiftPosition(deltaMs: number): void {
    this.runCommand(({ playhead, scratch }, frame) => {
      if (scratch.isScratching(frame)) return;
      playhead.shiftBy(frame, convertMsToFrames(deltaMs));
      this.pair.sync.disableSync(this.id);
    });
  }

  /** Turns SYNC off. A tempo that SYNC has left beyond the fader's range can only move toward that range. */
  setTempoPct(tempoPct: number): void {
    const currentPct = this.store.getState().tempoPct;
    const minPct = Math.min(-TEMPO_RANGE_PCT, currentPct);
    const maxPct = Math.max(TEMPO_RANGE_PCT, currentPct);
    this.runCommand(({ tempo }, frame) => {
      tempo.setTempoPct(
        frame,
        clampControl('tempoPct', tempoPct, minPct, maxPct),
      );
      this.pair.sync.disableSync(this.id);
    });
  }

  /** Bends the speed while the rim is moved. `amount` is from -1 to 1, and 0 ends the nudge. */
  setNudge(amount: number): void {
    this.runCommand(({ tempo }, frame) => tempo.setNudge(frame, amount));
  }

  /** Returns the reason if SYNC cannot be turned on. */
  toggleSync(): 'otherDeckEmpty' | null {
    const { isSynced, status } = this.store.getState();
    if (status === 'ready' && !this.pair.getBothControls())
      return 'otherDeckEmpty';
    this.runCommand((_, frame) =>
      isSynced
        ? this.pair.sync.disableSync(this.id)
        : this.pair.sync.enableSync(this.id, frame),
    );
    return null;
  }

  beginScratch(): void {
    this.runCommand(({ playback }, frame) => playback.beginScratch(frame));
  }

  /** `deltaMs` is the signed track time that the touch has moved since the previous call. */
  moveScratch(deltaMs: number): void {
    this.runCommand(({ scratch }, frame) =>
      scratch.moveBy(frame, convertMsToFrames(deltaMs)),
    );
  }

  endScratch(): void {
    this.runCommand(({ scratch }, frame) => scratch.end(frame));
  }

  toggleLoop(barCount: LoopBarCount): void {
    this.runCommand(({ loops }, frame) => loops.toggleLoop(frame, barCount));
  }

  exitLoop(): void {
    this.runCommand(({ loops }, frame) => loops.exitLoop(frame));
  }

  jumpBars(direction: -1 | 1): void {
    this.runCommand(({ loops, scratch }, frame) => {
      scratch.end(frame);
      loops.jumpBars(frame, direction);
    });
  }

  setKeyLock(isKeyLocked: boolean): void {
    this.setPitch({ isKeyLocked });
  }

  setKeyShift(semitones: number): void {
    const limit = MAX_KEY_SHIFT_SEMITONES;
    this.setPitch({
      keyShiftSemitones: clampControl(
        'semitones',
        Math.round(semitones),
        -limit,
        limit,
      ),
    });
  }

  private setPitch(change: Partial<DeckState>): void {
    this.runCommand(({ tempo }, frame) => {
      this.store.setState(change);
      tempo.applyStretch(frame);
    });
  }

  private runCommand(
    command: (controls: DeckControls, frame: number) => void,
  ): void {
    const controls = this.pair.getControls(this.id);
    if (controls) this.pair.runCommand(frame => command(controls, frame));
  }
}
