import { BEATS_PER_BAR } from '../../models/beatGrid';
import { convertFramesToMs } from '../graph/time';
import { type Loop, wrapIntoLoop } from '../streaming/Loop';
import { FRAME_EPSILON } from '../transport/scheduling';
import { type DeckLoop, LOOP_BAR_COUNTS, type LoopBarCount } from './DeckState';
import type { Playhead } from './Playhead';

const JUMP_BAR_COUNT = 4;
const ROLL_BEATS = 0.5;

/** Loops, beat jumps and the roll effect. All of them keep the beat's phase. */
export class LoopControl {
  constructor(private readonly playhead: Playhead) {}

  getLoop(frame: number): DeckLoop | null {
    const { loop } = this.playhead.getSpan(frame);
    return (
      loop && {
        startMs: convertFramesToMs(loop.startTrackFrame),
        endMs: convertFramesToMs(loop.startTrackFrame + loop.lengthFrames),
        barCount: Math.round(loop.lengthFrames / this.getBarLengthFrames()),
      }
    );
  }

  getMaxBarCount(frame: number): number {
    return Math.max(
      0,
      ...LOOP_BAR_COUNTS.filter(barCount =>
        this.isWithinTrack(this.createLoop(frame, barCount)),
      ),
    );
  }

  /** Starts a loop on the nearest beat, resizes the active one, or exits it if it has this length. */
  toggleLoop(frame: number, barCount: LoopBarCount): void {
    if (!LOOP_BAR_COUNTS.includes(barCount)) {
      throw new RangeError(
        `barCount must be one of ${LOOP_BAR_COUNTS.join(', ')}, got ${barCount}`,
      );
    }
    if (this.getLoop(frame)?.barCount === barCount) {
      this.exitLoop(frame);
      return;
    }
    const loop = this.createLoop(frame, barCount);
    if (!this.isWithinTrack(loop)) return;
    const startTrackFrame = wrapIntoLoop(
      this.playhead.getTrackFrame(frame),
      loop,
    );
    this.playhead.applyChange(frame, { loop, startTrackFrame });
  }

  exitLoop(frame: number): void {
    if (this.playhead.getSpan(frame).loop)
      this.playhead.applyChange(frame, { loop: null });
  }

  /** Moves the playhead and its loop by four bars, or by as many whole bars as the track has left. */
  jumpBars(frame: number, direction: -1 | 1): void {
    const { loop } = this.playhead.getSpan(frame);
    const trackFrame = this.playhead.getTrackFrame(frame);
    const remainingFrames =
      direction < 0
        ? trackFrame
        : this.playhead.grid.trackFrameCount - trackFrame;
    const barCount = Math.min(
      JUMP_BAR_COUNT,
      Math.floor(remainingFrames / this.getBarLengthFrames()),
    );
    if (barCount <= 0) return;
    const deltaFrames = direction * barCount * this.getBarLengthFrames();
    const movedLoop = loop && {
      ...loop,
      startTrackFrame: loop.startTrackFrame + deltaFrames,
    };
    this.playhead.applyChange(frame, {
      startTrackFrame: trackFrame + deltaFrames,
      loop: movedLoop && this.isWithinTrack(movedLoop) ? movedLoop : null,
    });
  }

  /** A roll repeats the current half beat, and ends where the track would have been. */
  setRoll(frame: number, isRolling: boolean): void {
    const { playhead } = this;
    const span = playhead.getSpan(frame);
    if (span.motion !== 'playing' || isRolling === Boolean(span.roll)) return;
    const roll = {
      startTrackFrame: playhead.grid.getPreviousLineFrame(
        playhead.getTrackFrame(frame) + FRAME_EPSILON,
        ROLL_BEATS,
      ),
      lengthFrames: ROLL_BEATS * playhead.grid.beatLengthFrames,
    };
    playhead.applyChange(frame, isRolling ? { roll } : {});
  }

  private createLoop(frame: number, barCount: number): Loop {
    const { playhead } = this;
    return {
      startTrackFrame:
        playhead.getSpan(frame).loop?.startTrackFrame ??
        playhead.grid.getNearestLineFrame(playhead.getTrackFrame(frame), 1),
      lengthFrames: barCount * this.getBarLengthFrames(),
    };
  }

  private getBarLengthFrames(): number {
    return BEATS_PER_BAR * this.playhead.grid.beatLengthFrames;
  }

  private isWithinTrack({ startTrackFrame, lengthFrames }: Loop): boolean {
    return (
      Math.ceil(startTrackFrame) >= 0 &&
      Math.floor(startTrackFrame + lengthFrames) <=
        this.playhead.grid.trackFrameCount
    );
  }
}
