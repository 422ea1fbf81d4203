import { BEATS_PER_BAR } from '../../models/beatGrid';
import type { BeatClock } from '../effects/Effect';
import { isInsideLoop, wrapIntoLoop } from '../streaming/Loop';
import type { Span } from '../transport/Timeline';
import type { Transport } from '../transport/Transport';
import type { FrameGrid } from './FrameGrid';
import { computePhaseCorrectionBeats } from './sync';

// A smaller phase error is not worth a new voice.
const PHASE_TOLERANCE_FRAMES = 0.25;

/** The edits to a deck's timeline that its controls share. Every `frame` is a command's context frame. */
export class Playhead {
  constructor(
    private readonly transport: Transport,
    public grid: FrameGrid,
    /** Returns the other deck's clock while it plays and SYNC links the decks. */
    private readonly getSyncClock: (frame: number) => BeatClock | null,
  ) {}

  getSpan(frame: number): Span {
    return this.transport.timeline.getSpan(frame);
  }

  getTrackFrame(frame: number): number {
    return this.transport.timeline.getTrackFrame(frame);
  }

  /** Returns null unless the deck is playing at `frame`. */
  getBeatClock(frame: number): BeatClock | null {
    if (this.getSpan(frame).motion !== 'playing') return null;
    const rate = this.transport.timeline.getVelocity(frame);
    const trackFrame = this.getTrackFrame(frame);
    const elapsedFrames =
      trackFrame - this.grid.getPreviousLineFrame(trackFrame, BEATS_PER_BAR);
    return {
      beatLengthFrames: this.grid.beatLengthFrames / rate,
      beatFrame: frame - elapsedFrames / rate,
    };
  }

  /** Starts a span that differs from the current motion, position and loop by `change`. It has no roll. */
  applyChange(frame: number, change: Partial<Span>): void {
    this.transport.insertSpan({ ...this.getContinuation(frame), ...change });
  }

  /** Moves to `trackFrame`, and exits the loop unless that is inside it. */
  jumpTo(frame: number, trackFrame: number): void {
    const { loop } = this.getSpan(frame);
    const startTrackFrame = this.transport.clampTrackFrame(trackFrame);
    this.applyChange(frame, {
      startTrackFrame,
      loop: loop && isInsideLoop(startTrackFrame, loop) ? loop : null,
    });
  }

  /** Moves by one step of a drag gesture. */
  shiftBy(frame: number, deltaFrames: number): void {
    const span = this.getContinuation(frame);
    const startTrackFrame = this.transport.clampTrackFrame(
      wrapIntoLoop(span.startTrackFrame + deltaFrames, span.loop),
    );
    this.transport.insertSpanThrottled({ ...span, startTrackFrame });
  }

  /** Moves to the nearest position that is in phase with the other deck, if SYNC links them and both play. */
  alignPhase(frame: number): void {
    const clock = this.getBeatClock(frame);
    const reference = this.getSyncClock(frame);
    if (!clock || !reference) return;
    const correctionFrames =
      computePhaseCorrectionBeats(clock, reference, frame) *
      this.grid.beatLengthFrames;
    if (Math.abs(correctionFrames) < PHASE_TOLERANCE_FRAMES) return;
    this.applyChange(frame, {
      startTrackFrame: this.getTrackFrame(frame) + correctionFrames,
      hasHardStart: false,
    });
  }

  private getContinuation(frame: number): Span {
    const { motion, loop, startFrame, hasHardStart } = this.getSpan(frame);
    return {
      motion,
      loop,
      startFrame: frame,
      startTrackFrame: Math.min(
        this.getTrackFrame(frame),
        this.grid.trackFrameCount,
      ),
      hasHardStart: hasHardStart && startFrame === frame,
    };
  }
}
