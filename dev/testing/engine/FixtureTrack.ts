import type { Manifest } from '../../../src/api/generated/types.gen';
import type { StereoPcm } from '../../../src/audio/graph/nodes';
import { SAMPLE_RATE } from '../../../src/audio/graph/time';
import type { BeatGrid } from '../../../src/models/beatGrid';
import type { PlayableTrack } from '../../../src/models/PlayableTrack';
import { STEM_NAMES } from '../../../src/models/stems';
import type { StemSignals } from './stemSignals';

const SEGMENT_FRAMES = 2 * SAMPLE_RATE;
const GUARD_FRAMES = 1920;
const FRAMES_PER_STEM = SEGMENT_FRAMES + 2 * GUARD_FRAMES;

export interface FixtureOptions extends Partial<
  Pick<PlayableTrack, 'bpm' | 'gridOffsetMs' | 'durationMs' | 'key' | 'isVocal'>
> {
  /** The marks get the ids `mark-0`, `mark-1` and so on. */
  markPositionsMs?: number[];
  loudnessGainDb?: number;
  left?(grid: BeatGrid): StemSignals;
  right?(grid: BeatGrid): StemSignals;
}

function createPackageFile(fileName: string) {
  return { fileName, byteCount: 1, sha256: '0'.repeat(64) };
}

/** A track whose stems are computed from signals. */
export class FixtureTrack {
  readonly track: PlayableTrack;
  readonly manifest: Manifest;
  private readonly channelSignals: StemSignals[];

  constructor(id: string, options: FixtureOptions) {
    const {
      markPositionsMs = [],
      loudnessGainDb = 0,
      left,
      right,
      ...fields
    } = options;
    this.track = {
      id,
      title: id,
      artist: null,
      durationMs: 120_000,
      bpm: 120,
      gridOffsetMs: 0,
      key: '8A',
      isVocal: false,
      marks: markPositionsMs.map((positionMs, order) => ({
        id: `mark-${order}`,
        name: 'Mark',
        positionMs,
        order,
      })),
      ...fields,
    };
    const frameCount = (this.track.durationMs * SAMPLE_RATE) / 1000;
    this.manifest = {
      version: 1,
      sampleRate: SAMPLE_RATE,
      frameCount,
      segmentFrameCount: SEGMENT_FRAMES,
      guardFrameCount: GUARD_FRAMES,
      loudnessGainDb,
      peaksPerSecond: 1,
      peaks: createPackageFile('peaks.bin'),
      segments: Array.from(
        { length: Math.ceil(frameCount / SEGMENT_FRAMES) },
        (_, index) => createPackageFile(`${index}.flac`),
      ),
    };
    this.channelSignals = [left?.(this.track) ?? {}, right?.(this.track) ?? {}];
  }

  /** Returns the contents of a segment file: the four stems in sequence, each between guard frames. */
  renderSegment(segmentIndex: number): StereoPcm {
    const [left, right] = this.channelSignals.map(signals =>
      this.renderChannel(signals, segmentIndex),
    );
    return [left, right];
  }

  private renderChannel(
    signals: StemSignals,
    segmentIndex: number,
  ): Float32Array {
    const samples = new Float32Array(STEM_NAMES.length * FRAMES_PER_STEM);
    const firstFrame = segmentIndex * SEGMENT_FRAMES - GUARD_FRAMES;
    const endFrame = Math.min(
      firstFrame + FRAMES_PER_STEM,
      this.manifest.frameCount,
    );
    STEM_NAMES.forEach((stem, stemIndex) => {
      const signal = signals[stem];
      if (!signal) return;
      for (let frame = Math.max(0, firstFrame); frame < endFrame; frame++) {
        samples[stemIndex * FRAMES_PER_STEM + frame - firstFrame] =
          signal(frame);
      }
    });
    return samples;
  }
}
