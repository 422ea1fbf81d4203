import type { FileStore } from '../../services/platform/FileStore';
import type { AudioBackend } from '../AudioBackend';
import type { GraphNode, PcmBuffer, QueueSource } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';
import {
  convertFrameToTime,
  convertMsToFrames,
  SAMPLE_RATE,
} from '../graph/time';
import { HEADROOM_GAIN } from '../mixer/SoftClipper';
import { getStereoPcm } from '../streaming/PcmSource';
import { decodeWavFrames, WAV_FRAME_BYTES, WAV_HEADER_BYTES } from './wav';

const CHUNK_FRAMES = SAMPLE_RATE / 2;
const LOOKAHEAD_FRAMES = 3 * SAMPLE_RATE;
const FADE_OUT_FRAMES = convertMsToFrames(50);
// A recording already has the master's headroom, so this undoes the preview bus's.
const PLAYBACK_GAIN = 1 / HEADROOM_GAIN;

export interface StreamDependencies {
  backend: AudioBackend;
  fileStore: FileStore;
  output: GraphNode;
}

/** Plays a range of a WAV file once, holding only a few seconds of it. */
export class RecordingStream {
  private readonly source: QueueSource;
  private readonly fader: SmoothedGain;
  private chunk: PcmBuffer | null = null;
  private queuedFileFrame: number;
  /** The context frame at which the queue runs empty, or null before the first chunk. */
  private queueEndFrame: number | null = null;
  private isReading = false;
  private isStopped = false;

  constructor(
    private readonly dependencies: StreamDependencies,
    private readonly path: string,
    startFileFrame: number,
    private readonly endFileFrame: number,
  ) {
    const { backend, output } = dependencies;
    this.source = backend.createQueueSource();
    this.fader = new SmoothedGain(backend, 0);
    this.source.connect(this.fader.node).connect(output);
    this.queuedFileFrame = startFileFrame;
  }

  getFileFrame(): number {
    return this.queuedFileFrame - this.countQueuedFrames();
  }

  hasEnded(): boolean {
    return this.getFileFrame() >= this.endFileFrame;
  }

  /** Reads ahead, and starts playing with the first chunk. Rejects if the file is missing or short. */
  async fillQueue(): Promise<void> {
    if (this.isReading) return;
    this.isReading = true;
    while (
      this.queuedFileFrame < this.endFileFrame &&
      this.countQueuedFrames() < LOOKAHEAD_FRAMES
    ) {
      const chunk = await this.readChunk();
      if (this.isStopped) return;
      this.enqueueChunk(chunk);
    }
    this.isReading = false;
  }

  stop(): void {
    const { backend } = this.dependencies;
    this.isStopped = true;
    this.fader.setGain(0);
    // The source processes its stop only while it has audio queued.
    this.source.enqueueBuffer(backend.createBuffer(2, 2 * FADE_OUT_FRAMES));
    this.source.stop(
      convertFrameToTime(backend.getCurrentFrame() + FADE_OUT_FRAMES),
    );
  }

  private countQueuedFrames(): number {
    const frame = this.dependencies.backend.getCurrentFrame();
    return Math.max(0, (this.queueEndFrame ?? frame) - frame);
  }

  private async readChunk(): Promise<PcmBuffer> {
    const { backend, fileStore } = this.dependencies;
    const frameCount = Math.min(
      CHUNK_FRAMES,
      this.endFileFrame - this.queuedFileFrame,
    );
    const byteOffset =
      WAV_HEADER_BYTES + this.queuedFileFrame * WAV_FRAME_BYTES;
    const byteCount = frameCount * WAV_FRAME_BYTES;
    const bytes = await fileStore.readByteRange(
      this.path,
      byteOffset,
      byteCount,
    );
    if (bytes.length < byteCount) {
      throw new RangeError(
        `${this.path} must have ${byteCount} bytes at ${byteOffset}, got ${bytes.length}`,
      );
    }
    // Hermes does not count a buffer's memory, so one per chunk would accumulate between collections.
    if (this.chunk?.length !== frameCount)
      this.chunk = backend.createBuffer(2, frameCount);
    const { chunk } = this;
    decodeWavFrames(bytes, getStereoPcm(chunk));
    return chunk;
  }

  private enqueueChunk(chunk: PcmBuffer): void {
    this.source.enqueueBuffer(chunk);
    if (this.queueEndFrame === null) {
      this.fader.setGain(PLAYBACK_GAIN);
      this.source.start(0, 0);
    }
    const frame = this.dependencies.backend.getCurrentFrame();
    this.queueEndFrame =
      Math.max(frame, this.queueEndFrame ?? 0) + chunk.length;
    this.queuedFileFrame += chunk.length;
  }
}
