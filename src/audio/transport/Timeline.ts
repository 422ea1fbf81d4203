import { type Loop, wrapIntoLoop } from '../streaming/Loop';
import { RateCurve } from './RateCurve';

/** Continuous motion of the playhead, which lasts until the next span starts. */
export interface Span {
  motion: 'stopped' | 'playing' | 'scratching';
  /** A whole context frame. */
  startFrame: number;
  startTrackFrame: number;
  loop: Loop | null;
  /** Is heard in place of the track while the playhead moves on. */
  roll?: Loop;
  /** Starts at full gain instead of crossfading from the previous span. */
  hasHardStart?: boolean;
}

/** The playhead's track frame as a pure function of the context frame. */
export class Timeline {
  /** Track frames per context frame. A stopped span ignores it. */
  readonly rates = new RateCurve({ frame: 0, rate: 1 });
  private spans: Span[];

  constructor(startTrackFrame: number) {
    this.spans = [
      { motion: 'stopped', startFrame: 0, startTrackFrame, loop: null },
    ];
  }

  getSpan(frame: number): Span {
    return this.spans.reduce((found, span) =>
      span.startFrame <= frame ? span : found,
    );
  }

  getSpansAfter(frame: number): Span[] {
    return this.spans.filter(span => span.startFrame > frame);
  }

  /** Returns 0 while the playhead is stopped. */
  getVelocity(frame: number): number {
    return this.getSpan(frame).motion === 'stopped'
      ? 0
      : this.rates.getRate(frame);
  }

  getTrackFrame(frame: number): number {
    const { motion, loop } = this.getSpan(frame);
    return wrapIntoLoop(
      this.getUnrolledFrame(frame),
      motion === 'playing' ? loop : null,
    );
  }

  /** Returns the track frame that the playhead would have reached without the span's loop. */
  getUnrolledFrame(frame: number): number {
    const { motion, startFrame, startTrackFrame } = this.getSpan(frame);
    if (motion === 'stopped') return startTrackFrame;
    const distanceFrames =
      this.rates.getDistanceFrames(frame) -
      this.rates.getDistanceFrames(startFrame);
    return startTrackFrame + distanceFrames;
  }

  /** Replaces a span that starts on the same frame, and keeps later ones. */
  insertSpan(span: Span): void {
    this.spans = [
      ...this.spans.filter(({ startFrame }) => startFrame < span.startFrame),
      span,
      ...this.getSpansAfter(span.startFrame),
    ];
  }

  removeSpansAfter(frame: number): void {
    this.spans = this.spans.filter(span => span.startFrame <= frame);
  }

  /** Earlier frames cannot be queried afterwards. */
  discardBefore(frame: number): void {
    this.spans = [
      {
        ...this.getSpan(frame),
        startFrame: frame,
        startTrackFrame: this.getUnrolledFrame(frame),
      },
      ...this.getSpansAfter(frame),
    ];
    this.rates.discardBefore(frame);
  }
}
