import { mapStems, STEM_NAMES, type StemRecord } from '../../models/stems';
import type { AudioGraph } from '../AudioBackend';
import type {
  BufferSource,
  ConstantSource,
  GainNode,
  GraphNode,
  QueueSource,
} from '../graph/nodes';
import { convertFrameToTime, QUANTUM_FRAMES, SAMPLE_RATE } from '../graph/time';
import type { RateChange } from './RateCurve';

// A source reaches its finished state up to two quanta after its stop frame.
const RELEASE_DELAY_FRAMES = 3 * QUANTUM_FRAMES;

/** Four sources, one per stem, that start and stop on the same frames and follow one rate signal. */
export abstract class Voice<Source extends QueueSource | BufferSource> {
  /** The context frame from which another voice, or silence, replaces this one. */
  stopFrame = Infinity;
  private readonly faders: StemRecord<GainNode>;
  private readonly rateSignal: ConstantSource;
  private fadeInEndFrame: number;
  private fadeOutStartFrame: number | null = null;
  private releaseFrame = Infinity;

  protected constructor(
    graph: AudioGraph,
    protected readonly sources: StemRecord<Source>,
    readonly startFrame: number,
    playbackRate: number,
  ) {
    this.faders = mapStems(() => graph.createGain());
    this.rateSignal = graph.createConstantSource(playbackRate);
    this.fadeInEndFrame = startFrame;
  }

  /** Replaces the playback rate from `frame` on, which must be a quantum boundary. */
  setRate({ frame, rate }: RateChange): void {
    // Sources read the signal on the first frame of each quantum.
    const time = convertFrameToTime(frame - 0.5);
    this.rateSignal.offset.cancelScheduledValues(time);
    this.rateSignal.offset.setValueAtTime(rate, time);
  }

  /** Fades out from `frame`. A voice that has not started by then never sounds. */
  stop(frame: number, fadeFrames: number): void {
    if (frame >= this.stopFrame) return;
    this.stopFrame = frame;
    if (frame <= this.startFrame) {
      this.stopSources(this.startFrame - 1);
      return;
    }
    this.cancelFadeOut();
    this.fadeOutStartFrame = Math.max(frame, this.fadeInEndFrame);
    this.scheduleFade(this.fadeOutStartFrame, fadeFrames, 0);
    // In the quantum in which it stops, the rate signal reaches only one of the sources.
    const silenceFrame = this.fadeOutStartFrame + fadeFrames;
    this.stopSources(Math.ceil(silenceFrame / QUANTUM_FRAMES) * QUANTUM_FRAMES);
  }

  isSoundingAt(frame: number): boolean {
    return frame > this.startFrame && frame <= this.stopFrame;
  }

  /** Returns true if any of the voice is heard after `frame`, apart from its fade-out. */
  isNeededAfter(frame: number): boolean {
    return this.stopFrame > Math.max(frame, this.startFrame);
  }

  canRelease(currentFrame: number): boolean {
    return currentFrame >= this.releaseFrame;
  }

  release(): void {
    for (const stem of STEM_NAMES) {
      this.rateSignal.disconnect(this.sources[stem].playbackRate);
      this.sources[stem].disconnect();
      this.faders[stem].disconnect();
    }
  }

  protected startSources(
    outputs: StemRecord<GraphNode>,
    offsetFrames: number,
    fadeFrames: number,
  ): void {
    if (fadeFrames > 0) this.scheduleFade(this.startFrame, fadeFrames, 1);
    this.fadeInEndFrame = this.startFrame + fadeFrames;
    this.rateSignal.start();
    for (const stem of STEM_NAMES) {
      const source = this.sources[stem];
      source.playbackRate.value = 0;
      this.rateSignal.connect(source.playbackRate);
      source.connect(this.faders[stem]).connect(outputs[stem]);
      source.start(
        convertFrameToTime(this.startFrame),
        offsetFrames / SAMPLE_RATE,
      );
    }
  }

  private stopSources(frame: number): void {
    const time = convertFrameToTime(frame);
    this.rateSignal.stop(time);
    for (const stem of STEM_NAMES) this.sources[stem].stop(time);
    this.releaseFrame = frame + RELEASE_DELAY_FRAMES;
  }

  private scheduleFade(
    frame: number,
    fadeFrames: number,
    endGain: 0 | 1,
  ): void {
    for (const { gain } of Object.values(this.faders)) {
      gain.setValueAtTime(1 - endGain, getFadeStartTime(frame));
      gain.linearRampToValueAtTime(
        endGain,
        convertFrameToTime(frame + fadeFrames - 1),
      );
    }
  }

  private cancelFadeOut(): void {
    if (this.fadeOutStartFrame === null) return;
    for (const { gain } of Object.values(this.faders)) {
      gain.cancelScheduledValues(getFadeStartTime(this.fadeOutStartFrame));
    }
  }
}

/** Half a frame early, so that the fade already applies to `frame`. */
function getFadeStartTime(frame: number): number {
  return convertFrameToTime(frame - 0.5);
}
