import type { Manifest } from '../../api/generated/types.gen';
import type { StemPackageReader } from '../../models/StemPackage';
import type { StemRecord } from '../../models/stems';
import type { AudioBackend } from '../AudioBackend';
import type { GraphNode } from '../graph/nodes';
import { convertFramesToMs, convertMsToFrames } from '../graph/time';
import { clampControl } from '../mixer/clampControl';
import { decodeSegment } from '../streaming/decodeSegment';
import type { FrameRange, PcmSource } from '../streaming/PcmSource';
import { SegmentCache } from '../streaming/SegmentCache';
import type { Stretch } from '../stretch/StretchMap';
import { getRetainedRanges, getStartRange } from './getRetainedRanges';
import type { RateChange } from './RateCurve';
import { getCommandFrame, UPDATE_INTERVAL_MS } from './scheduling';
import { type Span, Timeline } from './Timeline';
import { VoiceScheduler } from './VoiceScheduler';

// A gesture edits the timeline on every touch event, but replaces the voices at most this often.
const THROTTLE_FRAMES = convertMsToFrames(100);
// A changed stretch is applied once the tempo has been steady for this long.
const STRETCH_DEBOUNCE_FRAMES = convertMsToFrames(100);

export interface TransportOptions {
  backend: AudioBackend;
  packageReader: Pick<StemPackageReader, 'readManifest' | 'getFileUri'>;
  trackId: string;
  manifest: Manifest;
  outputs: StemRecord<GraphNode>;
  /** The playhead starts at its beginning. Defaults to the whole track. */
  playableRange?: FrameRange;
  /** Processes the decoded audio before it is played. */
  wrapSource?(source: PcmSource): PcmSource;
  /** Called periodically until `dispose`. */
  onTick(): void;
}

/**
 * Plays one track's four stems from its segment files. Edits change the timeline at once, and reach the
 * audio graph on the next `update`.
 */
export class Transport {
  /** For queries. Edit it through the methods of this class. */
  readonly timeline: Timeline;
  readonly playableRange: FrameRange;
  /** Track frames at which playback must be able to start without waiting for a decode. */
  pinnedTrackFrames: readonly number[] = [];
  private readonly backend: AudioBackend;
  private readonly cache: SegmentCache;
  private readonly voices: VoiceScheduler;
  private readonly stopTimer: () => void;
  /** The context frame by which the voices must follow a throttled edit. */
  private refreshDeadlineFrame = Infinity;
  private debounceEndFrame = Infinity;
  private isDisposed = false;

  constructor(options: TransportOptions) {
    const { backend, packageReader, trackId, manifest } = options;
    this.backend = backend;
    this.playableRange = options.playableRange ?? {
      startFrame: 0,
      endFrame: manifest.frameCount,
    };
    this.timeline = new Timeline(this.playableRange.startFrame);
    this.cache = new SegmentCache({
      segmentFrameCount: manifest.segmentFrameCount,
      playableRange: this.playableRange,
      decodeSegment: async index =>
        decodeSegment(
          backend,
          manifest,
          packageReader.getFileUri(trackId, manifest.segments[index].fileName),
        ),
      onSegmentSettled: () => this.update(),
    });
    const source = options.wrapSource?.(this.cache) ?? this.cache;
    this.voices = new VoiceScheduler(
      backend,
      this.timeline,
      source,
      options.outputs,
    );
    this.stopTimer = backend.startTimer(UPDATE_INTERVAL_MS, () => {
      this.update();
      if (!this.isDisposed) options.onTick();
      else if (!this.voices.hasVoices()) this.stopTimer();
    });
  }

  /** Resolves when playback can start at the playhead, or `isAudioUnreadable`. */
  waitUntilReady(): Promise<void> {
    this.update();
    return this.cache.waitForRange(getStartRange(this.getCurrentTrackFrame()));
  }

  /** Returns true when the playhead is in a missing or damaged segment. */
  isAudioUnreadable(): boolean {
    return this.cache.isUnreadableAt(this.getCurrentTrackFrame());
  }

  getPositionMs(): number {
    return convertFramesToMs(this.clampTrackFrame(this.getCurrentTrackFrame()));
  }

  clampTrackFrame(trackFrame: number): number {
    const { startFrame, endFrame } = this.playableRange;
    return clampControl('trackFrame', trackFrame, startFrame, endFrame);
  }

  isAtEnd(frame: number): boolean {
    return this.timeline.getTrackFrame(frame) >= this.playableRange.endFrame;
  }

  insertSpan(span: Span): void {
    this.timeline.insertSpan(span);
    this.voices.invalidateFrom(span.startFrame);
  }

  /** Like `insertSpan`, for a gesture: the audio joins the timeline shortly afterwards. */
  insertSpanThrottled(span: Span): void {
    this.timeline.insertSpan(span);
    this.limitRefreshDeadline(span.startFrame + THROTTLE_FRAMES);
  }

  cancelSpansAfter(frame: number): void {
    if (this.timeline.getSpansAfter(frame).length === 0) return;
    this.timeline.removeSpansAfter(frame);
    this.voices.invalidateFrom(frame);
  }

  /** Replaces the spans after `frame` with `span`. The voices follow before any of them starts. */
  rescheduleSpan(frame: number, span: Span): void {
    this.limitRefreshDeadline(frame + THROTTLE_FRAMES);
    for (const { startFrame } of [
      span,
      ...this.timeline.getSpansAfter(frame),
    ]) {
      this.limitRefreshDeadline(startFrame - THROTTLE_FRAMES);
    }
    this.timeline.removeSpansAfter(frame);
    this.timeline.insertSpan(span);
  }

  /** Replaces the queued audio, after the wrapped source has changed. */
  refreshAudio(frame: number): void {
    this.limitRefreshDeadline(frame + THROTTLE_FRAMES);
  }

  setRate(change: RateChange): void {
    this.timeline.rates.setRate(change);
    this.voices.setRate(change);
  }

  setStretch(frame: number, stretch: Stretch | null): void {
    this.voices.stretch = stretch;
    this.debounceEndFrame = frame;
  }

  /** Like `setStretch`, for a moving fader: until it rests, the playback rate supplies the difference. */
  setStretchDebounced(frame: number, stretch: Stretch | null): void {
    this.setStretch(
      this.voices.hasVoices() ? frame + STRETCH_DEBOUNCE_FRAMES : frame,
      stretch,
    );
  }

  /** The time-critical part of `update`. */
  startVoices(): void {
    const frame = getCommandFrame(this.backend);
    if (frame >= Math.min(this.refreshDeadlineFrame, this.debounceEndFrame)) {
      this.refreshDeadlineFrame = Infinity;
      this.debounceEndFrame = Infinity;
      this.voices.invalidateFrom(frame);
    }
    this.voices.startVoices();
  }

  update(): void {
    this.startVoices();
    const currentFrame = this.backend.getCurrentFrame();
    this.timeline.discardBefore(currentFrame);
    this.cache.retainRanges(
      this.isDisposed
        ? []
        : getRetainedRanges(
            this.timeline,
            currentFrame,
            this.pinnedTrackFrames,
          ),
    );
    this.voices.maintainVoices();
  }

  /** Fades out. The timer runs on until the voices are released. */
  dispose(): void {
    const startFrame = getCommandFrame(this.backend);
    this.isDisposed = true;
    this.cancelSpansAfter(startFrame);
    this.insertSpan({
      motion: 'stopped',
      startFrame,
      startTrackFrame: 0,
      loop: null,
    });
    this.update();
  }

  private getCurrentTrackFrame(): number {
    return this.timeline.getTrackFrame(this.backend.getCurrentFrame());
  }

  private limitRefreshDeadline(frame: number): void {
    this.refreshDeadlineFrame = Math.min(this.refreshDeadlineFrame, frame);
  }
}
