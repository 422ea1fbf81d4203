import { appendFileSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { PackageFile } from '../../models/manifest.js';
import { encodeSegments } from './encodeSegments.js';
import { describePackageFile, getSegmentFileName } from './packageFormat.js';

/** Starting ffmpeg costs as much as encoding two segments. */
const SEGMENTS_PER_BATCH = 15;
const MAX_CONCURRENT_BATCHES = 2;

/**
 * Encodes segments in batches, one ffmpeg process each. A batch is passed as a file, not through
 * a pipe, so that ffmpeg keeps working while inference or rendering blocks the event loop.
 */
export class SegmentEncoder {
  private readonly batches: Promise<PackageFile[]>[] = [];
  private pendingFileNames: string[] = [];
  private segmentCount = 0;

  constructor(private readonly outputDirectory: string) {}

  /** `samples` is one segment at 44.1 kHz: four blocks of interleaved stereo. */
  async write(samples: Float32Array): Promise<void> {
    appendFileSync(this.getPendingBatchPath(), new Uint8Array(samples.buffer));
    this.pendingFileNames.push(getSegmentFileName(this.segmentCount++));
    if (this.pendingFileNames.length === SEGMENTS_PER_BATCH) {
      await this.startBatch();
    }
  }

  async finish(): Promise<PackageFile[]> {
    if (this.pendingFileNames.length > 0) await this.startBatch();
    return (await Promise.all(this.batches)).flat();
  }

  private getPendingBatchPath(): string {
    return join(this.outputDirectory, `batch-${this.batches.length}.pcm`);
  }

  private async startBatch(): Promise<void> {
    await this.batches.at(-MAX_CONCURRENT_BATCHES);
    const batch = this.encodeBatch(
      this.getPendingBatchPath(),
      this.pendingFileNames,
    );
    // A later write or finish rethrows the failure; until then it must not count as unhandled.
    batch.catch(() => {});
    this.batches.push(batch);
    this.pendingFileNames = [];
  }

  private async encodeBatch(
    batchPath: string,
    fileNames: string[],
  ): Promise<PackageFile[]> {
    const paths = fileNames.map(name => join(this.outputDirectory, name));
    await encodeSegments(batchPath, paths);
    await rm(batchPath);
    const contents = await Promise.all(paths.map(path => readFile(path)));
    return fileNames.map((fileName, index) =>
      describePackageFile(fileName, contents[index]),
    );
  }
}
