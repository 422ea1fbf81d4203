import { BEATS_PER_BAR } from '../../models/beatGrid';
import type { Mark } from '../../models/Mark';
import { convertMsToFrames } from '../graph/time';
import type { Transport } from '../transport/Transport';
import type { Playhead } from './Playhead';
import type { QuantizedStart, Quantizer } from './Quantizer';
import type { ScratchControl } from './ScratchControl';

/** Starts and stops a deck: play, pause, cue, seek, marks and touching the platter. */
export class PlaybackControl {
  isCueHeld = false;
  cueTrackFrame = 0;
  private marks: readonly Mark[] = [];

  constructor(
    private readonly transport: Transport,
    private readonly playhead: Playhead,
    private readonly quantizer: Quantizer,
    private readonly scratch: ScratchControl,
  ) {}

  /** Call again after the grid has changed, because marks snap to it. */
  setMarks(marks: readonly Mark[]): void {
    this.marks = marks;
    this.pinStartFrames();
  }

  isPlaying(frame: number): boolean {
    if (this.quantizer.pendingStart) return true;
    if (this.scratch.isScratching(frame)) return this.scratch.shouldResume;
    return this.playhead.getSpan(frame).motion === 'playing' && !this.isCueHeld;
  }

  /** Pressed during a held cue, it keeps the deck playing after the release. */
  play(frame: number): void {
    if (this.isPlaying(frame)) return;
    if (this.scratch.isScratching(frame)) {
      this.scratch.shouldResume = true;
      return;
    }
    if (!this.isCueHeld) this.startAt(frame, this.getResumeTrackFrame(frame));
    this.isCueHeld = false;
    this.playhead.alignPhase(frame);
  }

  /** Continues exactly where the deck was paused, whatever the other deck's phase. */
  resume(frame: number): void {
    this.playhead.applyChange(frame, { motion: 'playing' });
  }

  /** During a scratch, it takes effect when the platter is released. */
  pause(frame: number): void {
    if (this.scratch.isScratching(frame)) this.scratch.shouldResume = false;
    else this.stop(frame);
  }

  stop(frame: number): void {
    this.cancelGestures(frame);
    this.playhead.applyChange(frame, { motion: 'stopped' });
  }

  /** While playing or at the end, returns to the cue point. Otherwise sets it and plays until `releaseCue`. */
  pressCue(frame: number): void {
    if (this.isCueHeld) return;
    if (this.isPlaying(frame) || this.transport.isAtEnd(frame)) {
      this.returnToCue(frame);
      return;
    }
    this.cancelGestures(frame);
    this.cueTrackFrame = this.transport.clampTrackFrame(
      this.playhead.getTrackFrame(frame),
    );
    this.isCueHeld = true;
    this.pinStartFrames();
    this.startAt(frame, this.cueTrackFrame);
  }

  releaseCue(frame: number): void {
    if (this.isCueHeld) this.returnToCue(frame);
  }

  seek(frame: number, trackFrame: number): void {
    this.scratch.end(frame);
    this.playhead.jumpTo(frame, trackFrame);
    this.quantizer.cancelStart(frame);
    this.playhead.alignPhase(frame);
  }

  beginScratch(frame: number): void {
    if (this.scratch.isScratching(frame)) return;
    const wasPlaying = this.isPlaying(frame);
    this.cancelGestures(frame);
    this.scratch.begin(frame, wasPlaying);
  }

  /** Ignores a mark that has been deleted. */
  triggerMark(frame: number, markId: string, periodBeats: number): void {
    const mark = this.marks.find(({ id }) => id === markId);
    if (!mark) return;
    this.startQuantized(frame, {
      trackFrame: this.getMarkTrackFrame(mark),
      periodBeats,
      markId,
    });
  }

  /** Starts a stopped deck from its nearest downbeat, on the other deck's next one. */
  playOnNextBar(frame: number): void {
    if (this.isPlaying(frame)) return;
    const trackFrame = this.playhead.grid.getNearestLineFrame(
      this.getResumeTrackFrame(frame),
      BEATS_PER_BAR,
    );
    this.startQuantized(frame, {
      trackFrame,
      periodBeats: BEATS_PER_BAR,
      markId: null,
    });
  }

  /** Returns true when the playhead is past the track's end without a loop, a held cue or a pending start. */
  hasFinished(frame: number): boolean {
    const { motion, loop } = this.playhead.getSpan(frame);
    return (
      motion === 'playing' &&
      !loop &&
      !this.isCueHeld &&
      !this.quantizer.pendingStart &&
      this.transport.isAtEnd(frame)
    );
  }

  private startAt(frame: number, startTrackFrame: number): void {
    this.playhead.applyChange(frame, {
      motion: 'playing',
      startTrackFrame,
      hasHardStart: true,
    });
  }

  private startQuantized(frame: number, start: QuantizedStart): void {
    this.cancelGestures(frame);
    this.quantizer.scheduleStart(frame, start);
  }

  private returnToCue(frame: number): void {
    this.stop(frame);
    this.playhead.jumpTo(frame, this.cueTrackFrame);
  }

  private cancelGestures(frame: number): void {
    this.isCueHeld = false;
    this.quantizer.cancelStart(frame);
    this.scratch.end(frame);
  }

  private getResumeTrackFrame(frame: number): number {
    return this.transport.isAtEnd(frame)
      ? this.getReplayTrackFrame()
      : this.playhead.getTrackFrame(frame);
  }

  private getReplayTrackFrame(): number {
    return this.marks.length > 0 ? this.getMarkTrackFrame(this.marks[0]) : 0;
  }

  private getMarkTrackFrame({ positionMs }: Mark): number {
    return this.playhead.grid.getNearestLineFrame(
      convertMsToFrames(positionMs),
      1,
    );
  }

  private pinStartFrames(): void {
    this.transport.pinnedTrackFrames = [
      this.getReplayTrackFrame(),
      ...this.marks.map(mark => this.getMarkTrackFrame(mark)),
      this.cueTrackFrame,
    ];
  }
}
