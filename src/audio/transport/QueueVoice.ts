import { mapStems, STEM_NAMES, type StemRecord } from '../../models/stems';
import type { AudioGraph } from '../AudioBackend';
import type {
  GraphNode,
  PcmBuffer,
  QueueSource,
  StereoPcm,
} from '../graph/nodes';
import { convertMsToFrames } from '../graph/time';
import { getStereoPcm, type PcmSource } from '../streaming/PcmSource';
import type { Stretch } from '../stretch/StretchMap';
import { TimeStretcher } from '../stretch/TimeStretcher';
import { type RateChange, RateCurve } from './RateCurve';
import { FRAME_EPSILON } from './scheduling';
import { Voice } from './Voice';

const CHUNK_FRAMES = convertMsToFrames(250);
// Queued at once, to outlast a 1 s stall of the JavaScript thread.
const MIN_LOOKAHEAD_FRAMES = convertMsToFrames(1100);
// Approached by one chunk per update, which spreads the cost of stretching.
const MAX_LOOKAHEAD_FRAMES = convertMsToFrames(4000);

interface QueueVoiceOptions {
  source: PcmSource;
  startFrame: number;
  /** The fractional frame of `source` that sounds at `startFrame`. */
  sourceFrame: number;
  rate: number;
  stretch: Stretch | null;
  /** Those of the voice that this one continues. */
  displacementFrames?: StemRecord<number>;
}

/** Streams a source forward. With a stretch, the playback rate supplies only the rest of the deck's rate. */
export class QueueVoice extends Voice<QueueSource> {
  private readonly chunkBuffer: PcmBuffer;
  private readonly chunkPcm: StereoPcm;
  private readonly playbackRates: RateCurve;
  private readonly stretchRatio: number;
  private readonly offsetFrames: number;
  private enqueuedFrames = 0;
  private lookaheadFrames = MIN_LOOKAHEAD_FRAMES;

  /** Returns null while the first chunk is not decoded. */
  static create(
    graph: AudioGraph,
    options: QueueVoiceOptions,
  ): QueueVoice | null {
    const { source, sourceFrame, stretch, displacementFrames } = options;
    const firstFrame = Math.floor(sourceFrame + FRAME_EPSILON);
    const stream = stretch
      ? new TimeStretcher(source, stretch, firstFrame, displacementFrames)
      : source;
    return hasChunk(stream, firstFrame)
      ? new QueueVoice(graph, stream, firstFrame, options)
      : null;
  }

  private constructor(
    graph: AudioGraph,
    private readonly stream: PcmSource,
    private readonly firstStreamFrame: number,
    { startFrame, sourceFrame, rate, stretch }: QueueVoiceOptions,
  ) {
    const stretchRatio = stretch?.ratio ?? 1;
    super(
      graph,
      mapStems(() => graph.createQueueSource()),
      startFrame,
      rate / stretchRatio,
    );
    this.stretchRatio = stretchRatio;
    this.playbackRates = new RateCurve({
      frame: startFrame,
      rate: rate / stretchRatio,
    });
    this.offsetFrames = Math.max(0, sourceFrame - firstStreamFrame);
    this.chunkBuffer = graph.createBuffer(2, CHUNK_FRAMES);
    this.chunkPcm = getStereoPcm(this.chunkBuffer);
  }

  start(outputs: StemRecord<GraphNode>, fadeFrames: number): void {
    this.enqueueChunk();
    this.startSources(outputs, this.offsetFrames, fadeFrames);
  }

  override setRate({ frame, rate }: RateChange): void {
    const playbackRate = Math.fround(rate) / this.stretchRatio;
    super.setRate({ frame, rate: playbackRate });
    this.playbackRates.setRate({
      frame: Math.max(frame, this.startFrame),
      rate: playbackRate,
    });
  }

  /** Returns true if the queue runs empty by `frame`. It would resume late, so the voice must be replaced. */
  hasUnderrun(frame: number): boolean {
    return this.getConsumedFrames(frame) >= this.enqueuedFrames;
  }

  /** Returns undefined unless the voice is playing stretched audio at `frame`. */
  getDisplacementFrames(frame: number): StemRecord<number> | undefined {
    if (!(this.stream instanceof TimeStretcher) || this.hasUnderrun(frame))
      return undefined;
    return this.stream.getDisplacementFrames(
      this.firstStreamFrame + this.getConsumedFrames(frame),
    );
  }

  fillQueue(currentFrame: number): void {
    this.playbackRates.discardBefore(currentFrame);
    const endFrame = Math.min(
      currentFrame + this.lookaheadFrames,
      this.stopFrame + CHUNK_FRAMES,
    );
    while (
      this.hasUnderrun(endFrame) &&
      hasChunk(this.stream, this.firstStreamFrame + this.enqueuedFrames)
    ) {
      this.enqueueChunk();
    }
    // lookaheadFrames must not grow during a wait for a decode, or the next update would stretch all of it at once.
    if (!this.hasUnderrun(endFrame)) {
      this.lookaheadFrames = Math.min(
        this.lookaheadFrames + CHUNK_FRAMES,
        MAX_LOOKAHEAD_FRAMES,
      );
    }
  }

  private getConsumedFrames(frame: number): number {
    return this.offsetFrames + this.playbackRates.getDistanceFrames(frame);
  }

  private enqueueChunk(): void {
    for (const stem of STEM_NAMES) {
      this.stream.readFrames(
        stem,
        this.firstStreamFrame + this.enqueuedFrames,
        this.chunkPcm,
      );
      this.sources[stem].enqueueBuffer(this.chunkBuffer);
    }
    this.enqueuedFrames += CHUNK_FRAMES;
  }
}

function hasChunk(stream: PcmSource, startFrame: number): boolean {
  return stream.hasFrames({ startFrame, endFrame: startFrame + CHUNK_FRAMES });
}
