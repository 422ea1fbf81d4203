import type { StemRecord } from '../../models/stems';
import type { AudioGraph } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { QUANTUM_FRAMES } from '../graph/time';
import { LoopedSource } from '../streaming/LoopedSource';
import type { PcmSource } from '../streaming/PcmSource';
import type { Stretch } from '../stretch/StretchMap';
import { QueueVoice } from './QueueVoice';
import type { RateChange } from './RateCurve';
import { getCommandFrame } from './scheduling';
import { ScratchVoice } from './ScratchVoice';
import type { Timeline } from './Timeline';

/** 2.7 ms. Commands are at least a quantum apart, so consecutive fades do not overlap. */
export const FADE_FRAMES = QUANTUM_FRAMES;
// Stretched stems are out of phase with the unstretched ones that follow them, and need a longer crossfade.
const STRETCH_EXIT_FADE_FRAMES = 6 * QUANTUM_FRAMES;
// Each late start gives the next attempt more time, so that a slow phone recovers too.
const RETRY_STEP_FRAMES = 12 * QUANTUM_FRAMES;
const MAX_RETRY_DELAY_FRAMES = 8 * RETRY_STEP_FRAMES;

/** Keeps the audio graph playing what a timeline describes, with a new voice for every discontinuity. */
export class VoiceScheduler {
  /** Applies to voices that are created later. */
  stretch: Stretch | null = null;
  private voices: (QueueVoice | ScratchVoice)[] = [];
  /** The first context frame at which the voices differ from the timeline. */
  private staleFrame = Infinity;
  private retryDelayFrames = 0;
  /** Where the last retry joins the timeline. An earlier rate change makes its position wrong. */
  private retryFrame = 0;

  constructor(
    private readonly graph: AudioGraph,
    private readonly timeline: Timeline,
    private readonly source: PcmSource,
    private readonly outputs: StemRecord<GraphNode>,
  ) {}

  hasVoices(): boolean {
    return this.voices.length > 0;
  }

  /** Makes the next `startVoices` replace the voices from `frame` on. */
  invalidateFrom(frame: number): void {
    this.staleFrame = Math.min(this.staleFrame, frame);
  }

  setRate(change: RateChange): void {
    // A queue source reads out of bounds at a negative rate, so a scratch's rates must not reach one.
    const isScratchRate =
      this.timeline.getSpan(change.frame).motion === 'scratching';
    for (const voice of this.getVoicesAfter(change.frame)) {
      const isScratchVoice = voice instanceof ScratchVoice;
      if (isScratchVoice === isScratchRate) voice.setRate(change);
    }
    if (this.isLate(change.frame) || change.frame < this.retryFrame)
      this.invalidateFrom(change.frame);
  }

  /**
   * Replaces the stale voices. If audio is not decoded yet or a command comes too late, the previous voice
   * plays on, and a later call joins the timeline at the frame that it has reached by then.
   */
  startVoices(): void {
    const commandFrame = getCommandFrame(this.graph);
    if (this.hasExhaustedVoice(commandFrame)) this.invalidateFrom(commandFrame);

    while (this.staleFrame < Infinity) {
      const isRetry = this.isLate(this.staleFrame);
      const frame = isRetry
        ? commandFrame + this.retryDelayFrames
        : this.staleFrame;
      if (!this.replaceVoices(frame)) return;
      if (isRetry) this.retryFrame = frame;
      if (this.isLate(frame)) {
        this.retryDelayFrames = Math.min(
          this.retryDelayFrames + RETRY_STEP_FRAMES,
          MAX_RETRY_DELAY_FRAMES,
        );
        return;
      }
      this.retryDelayFrames = 0;
      this.staleFrame =
        this.timeline.getSpansAfter(frame)[0]?.startFrame ?? Infinity;
    }
  }

  /** Fills the queues and releases the voices that have ended. */
  maintainVoices(): void {
    const currentFrame = this.graph.getCurrentFrame();
    for (const voice of this.getVoicesAfter(currentFrame)) {
      if (
        voice instanceof QueueVoice &&
        !voice.hasUnderrun(getCommandFrame(this.graph))
      ) {
        voice.fillQueue(currentFrame);
      }
    }
    for (const voice of this.voices) {
      if (voice.canRelease(currentFrame)) voice.release();
    }
    this.voices = this.voices.filter(voice => !voice.canRelease(currentFrame));
  }

  private getVoicesAfter(frame: number): (QueueVoice | ScratchVoice)[] {
    return this.voices.filter(voice => voice.isNeededAfter(frame));
  }

  private isLate(frame: number): boolean {
    return this.graph.getCurrentFrame() + QUANTUM_FRAMES > frame;
  }

  private hasExhaustedVoice(frame: number): boolean {
    return this.getVoicesAfter(frame).some(voice =>
      voice instanceof QueueVoice
        ? voice.hasUnderrun(frame)
        : voice.isNearWindowEdge(this.timeline.getTrackFrame(frame)),
    );
  }

  /** Returns false, and changes nothing, while the audio at `frame` is not decoded. */
  private replaceVoices(frame: number): boolean {
    const span = this.timeline.getSpan(frame);
    if (span.motion === 'stopped') {
      this.stopVoices(frame, FADE_FRAMES);
      return true;
    }
    const isHardStart = span.hasHardStart && frame === span.startFrame;
    const displacementFrames = isHardStart
      ? undefined
      : this.getDisplacementFrames(frame);
    const voice = this.createVoice(frame, displacementFrames);
    if (!voice) return false;

    const fadeFrames =
      displacementFrames && !this.stretch
        ? STRETCH_EXIT_FADE_FRAMES
        : FADE_FRAMES;
    voice.start(this.outputs, isHardStart ? 0 : fadeFrames);
    for (const change of this.timeline.rates.getChangesAfter(frame))
      voice.setRate(change);
    this.stopVoices(frame, fadeFrames);
    this.voices.push(voice);
    return true;
  }

  private getDisplacementFrames(frame: number): StemRecord<number> | undefined {
    const voice = this.voices.find(candidate => candidate.isSoundingAt(frame));
    return voice instanceof QueueVoice
      ? voice.getDisplacementFrames(frame)
      : undefined;
  }

  private createVoice(
    startFrame: number,
    displacementFrames?: StemRecord<number>,
  ): QueueVoice | ScratchVoice | null {
    const { graph, timeline, source, stretch } = this;
    const span = timeline.getSpan(startFrame);
    const start = {
      startFrame,
      sourceFrame: timeline.getUnrolledFrame(startFrame),
      rate: timeline.rates.getRate(startFrame),
    };
    if (span.motion === 'scratching')
      return ScratchVoice.create(graph, { ...start, source });
    const loop = span.roll ?? span.loop;
    return QueueVoice.create(graph, {
      ...start,
      source: loop ? new LoopedSource(source, loop) : source,
      stretch,
      displacementFrames,
    });
  }

  private stopVoices(frame: number, fadeFrames: number): void {
    for (const voice of this.voices) voice.stop(frame, fadeFrames);
  }
}
