import type { FileStore } from '../../services/platform/FileStore';
import type { StereoPcm } from '../graph/nodes';
import { SAMPLE_RATE } from '../graph/time';
import { createWavHeader, encodeWavFrames, WAV_FRAME_BYTES } from './wav';

const BLOCK_BYTES = SAMPLE_RATE * WAV_FRAME_BYTES;

/**
 * Writes a WAV file one second at a time. The header is updated after each block and never counts
 * unwritten audio, so the file is valid whenever writing ends.
 */
export class WavWriter {
  private readonly block = new Uint8Array(BLOCK_BYTES);
  private blockByteCount = 0;
  private writtenFrameCount = 0;
  private writes: Promise<void> = Promise.resolve();
  private hasFailed = false;

  /** `onError` is called once, for the first write that fails. Later audio is discarded. */
  constructor(
    private readonly fileStore: FileStore,
    private readonly path: string,
    private readonly onError: () => void,
  ) {
    this.enqueueWrite(() => fileStore.appendBytes(path, createWavHeader(0)));
  }

  /** The length of `chunk` must divide `SAMPLE_RATE`. */
  appendChunk(chunk: StereoPcm): void {
    const bytes = encodeWavFrames(chunk);
    this.block.set(bytes, this.blockByteCount);
    this.blockByteCount += bytes.length;
    if (this.blockByteCount === BLOCK_BYTES) this.flushBlock();
  }

  async close(): Promise<void> {
    if (this.blockByteCount > 0) this.flushBlock();
    await this.writes;
  }

  private flushBlock(): void {
    const bytes = this.block.slice(0, this.blockByteCount);
    this.blockByteCount = 0;
    this.enqueueWrite(async () => {
      const frameCount =
        this.writtenFrameCount + bytes.length / WAV_FRAME_BYTES;
      await this.fileStore.appendBytes(this.path, bytes);
      await this.fileStore.overwriteBytes(
        this.path,
        0,
        createWavHeader(frameCount),
      );
      this.writtenFrameCount = frameCount;
    });
  }

  private enqueueWrite(write: () => Promise<void>): void {
    this.writes = this.writes
      .then(() => (this.hasFailed ? undefined : write()))
      .catch(() => {
        this.hasFailed = true;
        this.onError();
      });
  }
}
