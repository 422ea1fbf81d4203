import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MANIFEST_FILE_NAME, type Manifest } from '../../models/manifest.js';
import { mapStems, STEM_NAMES, type StemRecord } from '../../models/stems.js';
import {
  createStereoPcm,
  interleaveStereoPcm,
  SAMPLE_RATE,
  sliceStereoPcm,
  type StemPcm,
} from '../pcm.js';
import { SlidingWindow } from '../SlidingWindow.js';
import {
  BLOCK_MS,
  convertMsToFrames,
  describePackageFile,
  GUARD_MS,
  PACKAGE_SAMPLE_RATE,
  PEAKS_FILE_NAME,
  PEAKS_PER_SECOND,
  SEGMENT_MS,
} from './packageFormat.js';
import { SegmentEncoder } from './SegmentEncoder.js';
import { StemMeter } from './StemMeter.js';

interface StemPackage {
  manifest: Manifest;
  /** Each stem's RMS level relative to the loudest stem, from 0 to 1. */
  stemLevels: StemRecord<number>;
}

const SEGMENT_FRAME_COUNT = convertMsToFrames(SEGMENT_MS, SAMPLE_RATE);
const GUARD_FRAME_COUNT = convertMsToFrames(GUARD_MS, SAMPLE_RATE);
const BLOCK_FRAME_COUNT = convertMsToFrames(BLOCK_MS, SAMPLE_RATE);
const BLOCK_SAMPLE_COUNT = 2 * BLOCK_FRAME_COUNT;

/** Streams four stems into `outputDirectory` as Opus segments, waveform peaks and a manifest. */
export class StemPackager {
  private readonly blocks = mapStems(
    () => new SlidingWindow(BLOCK_FRAME_COUNT, SEGMENT_FRAME_COUNT),
  );
  private readonly segmentSamples = new Float32Array(
    STEM_NAMES.length * BLOCK_SAMPLE_COUNT,
  );
  private readonly meter = new StemMeter();
  private readonly encoder: SegmentEncoder;
  private frameCount = 0;

  constructor(private readonly outputDirectory: string) {
    this.encoder = new SegmentEncoder(outputDirectory);
    const leadingGuard = createStereoPcm(GUARD_FRAME_COUNT);
    for (const stem of STEM_NAMES) this.blocks[stem].append(leadingGuard);
  }

  /** Appends stems of any equal length, at unity gain. Await each call before the next. */
  async write(stems: StemPcm): Promise<void> {
    const frameCount = stems.vocal[0].length;
    let startFrame = 0;
    while (startFrame < frameCount) {
      const endFrame = startFrame + this.blocks.vocal.freeFrameCount;
      const chunk = mapStems(stem =>
        sliceStereoPcm(stems[stem], startFrame, endFrame),
      );
      this.meter.write(chunk);
      for (const stem of STEM_NAMES) this.blocks[stem].append(chunk[stem]);
      if (this.blocks.vocal.freeFrameCount === 0) await this.writeSegment();
      startFrame = endFrame;
    }
    this.frameCount += frameCount;
  }

  /** Writes the remaining files. The manifest comes last, so it marks a complete package. */
  async finish(): Promise<StemPackage> {
    while (this.blocks.vocal.filledFrameCount > GUARD_FRAME_COUNT) {
      await this.writeSegment();
    }
    const peakBytes = this.meter.getPeakBytes();
    const manifest: Manifest = {
      version: 1,
      sampleRate: PACKAGE_SAMPLE_RATE,
      frameCount: Math.ceil(
        (this.frameCount * PACKAGE_SAMPLE_RATE) / SAMPLE_RATE,
      ),
      segmentFrameCount: convertMsToFrames(SEGMENT_MS, PACKAGE_SAMPLE_RATE),
      guardFrameCount: convertMsToFrames(GUARD_MS, PACKAGE_SAMPLE_RATE),
      loudnessGainDb: this.meter.getLoudnessGainDb(),
      peaksPerSecond: PEAKS_PER_SECOND,
      peaks: describePackageFile(PEAKS_FILE_NAME, peakBytes),
      segments: await this.encoder.finish(),
    };
    await writeFile(join(this.outputDirectory, PEAKS_FILE_NAME), peakBytes);
    await writeFile(
      join(this.outputDirectory, MANIFEST_FILE_NAME),
      JSON.stringify(manifest),
    );
    return { manifest, stemLevels: this.meter.getStemLevels() };
  }

  private async writeSegment(): Promise<void> {
    STEM_NAMES.forEach((stem, index) => {
      const output = this.segmentSamples.subarray(index * BLOCK_SAMPLE_COUNT);
      interleaveStereoPcm(this.blocks[stem].pcm, output);
      this.blocks[stem].advance();
    });
    await this.encoder.write(this.segmentSamples);
  }
}
