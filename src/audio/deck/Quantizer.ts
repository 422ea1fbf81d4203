import type { BeatClock } from '../effects/Effect';
import { FRAME_EPSILON } from '../transport/scheduling';
import type { Span } from '../transport/Timeline';
import type { Transport } from '../transport/Transport';
import { getNextBoundaryFrame } from './sync';

export interface QuantizedStart {
  trackFrame: number;
  /** 1 waits for the other deck's next beat, and 4 for its next bar. */
  periodBeats: number;
  markId: string | null;
}

interface PendingStart extends QuantizedStart {
  startFrame: number;
}

/** Starts a deck on a beat of the other deck, or at once if that one is not playing. */
export class Quantizer {
  pendingStart: PendingStart | null = null;

  constructor(
    private readonly transport: Transport,
    private readonly getOtherClock: (frame: number) => BeatClock | null,
  ) {}

  scheduleStart(frame: number, start: QuantizedStart): void {
    this.cancelStart(frame);
    const span = this.createSpan(frame, start);
    this.transport.insertSpan(span);
    this.pendingStart = { ...start, startFrame: span.startFrame };
  }

  cancelStart(frame: number): void {
    this.transport.cancelSpansAfter(frame);
    this.pendingStart = null;
  }

  isStartDue(frame: number): boolean {
    return this.pendingStart !== null && this.pendingStart.startFrame <= frame;
  }

  /** Keeps a pending start on the beat after the other deck has changed its tempo or position. */
  followOtherDeck(frame: number): void {
    const start = this.pendingStart;
    if (start && !this.isStartDue(frame) && this.getOtherClock(frame)) {
      const span = this.createSpan(frame, start);
      if (span.startFrame !== start.startFrame)
        this.transport.rescheduleSpan(frame, span);
      start.startFrame = span.startFrame;
    }
    if (this.isStartDue(frame)) this.pendingStart = null;
  }

  /** Sources start on whole frames, so the span starts as far past `trackFrame` as it is past the beat. */
  private createSpan(
    frame: number,
    { trackFrame, periodBeats }: QuantizedStart,
  ): Span {
    const clock = this.getOtherClock(frame);
    const beatFrame = clock
      ? getNextBoundaryFrame(clock, periodBeats, frame)
      : frame;
    const startFrame = Math.max(frame, Math.ceil(beatFrame - FRAME_EPSILON));
    const rate = this.transport.timeline.rates.getRate(startFrame);
    return {
      motion: 'playing',
      startFrame,
      startTrackFrame: trackFrame + (startFrame - beatFrame) * rate,
      loop: null,
      hasHardStart: true,
    };
  }
}
