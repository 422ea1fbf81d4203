import type { StemName } from '../../models/stems';
import type { StereoPcm } from '../graph/nodes';
import type { Segment } from './decodeSegment';
import { type FrameRange, getPcmView, type PcmSource } from './PcmSource';

// The phone has four decoder threads, which two decks share.
const MAX_CONCURRENT_DECODES = 2;

interface SegmentCacheOptions {
  segmentFrameCount: number;
  /** Segments outside this range are silent and never decoded. */
  playableRange: FrameRange;
  decodeSegment(segmentIndex: number): Promise<Segment>;
  onSegmentSettled(): void;
}

/** Returns the indexes of the segments that overlap `range`. */
export function getSegmentIndexes(
  { startFrame, endFrame }: FrameRange,
  segmentFrameCount: number,
): number[] {
  if (endFrame <= startFrame) return [];
  const firstIndex = Math.floor(startFrame / segmentFrameCount);
  const length = Math.ceil(endFrame / segmentFrameCount) - firstIndex;
  return Array.from({ length }, (_, index) => firstIndex + index);
}

/** Holds the decoded segments of the retained ranges and no others. An unreadable segment is silent. */
export class SegmentCache implements PcmSource {
  private readonly segments = new Map<number, Segment>();
  private readonly decodes = new Map<number, Promise<void>>();
  private readonly unreadableIndexes = new Set<number>();
  private retainedIndexes = new Set<number>();

  constructor(private readonly options: SegmentCacheOptions) {}

  /** Decodes `ranges` in the given order and evicts everything else. */
  retainRanges(ranges: readonly FrameRange[]): void {
    this.retainedIndexes = new Set(
      ranges.flatMap(range => this.getIndexes(range)),
    );
    for (const index of this.segments.keys()) {
      if (!this.retainedIndexes.has(index)) this.segments.delete(index);
    }
    this.startDecodes();
  }

  /** Resolves when every segment of the retained `range` is decoded or known to be unreadable. */
  async waitForRange(range: FrameRange): Promise<void> {
    const indexes = this.getIndexes(range).filter(
      index => !this.isSettled(index),
    );
    await Promise.all(indexes.map(index => this.startDecode(index)));
  }

  isUnreadableAt(frame: number): boolean {
    return this.unreadableIndexes.has(
      Math.floor(frame / this.options.segmentFrameCount),
    );
  }

  hasFrames(range: FrameRange): boolean {
    return this.getIndexes(range).every(index => this.isSettled(index));
  }

  readFrames(stem: StemName, startFrame: number, target: StereoPcm): void {
    const { segmentFrameCount } = this.options;
    const endFrame = startFrame + target[0].length;
    for (const index of getSegmentIndexes(
      { startFrame, endFrame },
      segmentFrameCount,
    )) {
      const segmentStartFrame = index * segmentFrameCount;
      const firstFrame = Math.max(startFrame, segmentStartFrame);
      const frameCount =
        Math.min(endFrame, segmentStartFrame + segmentFrameCount) - firstFrame;
      const segment = this.segments.get(index);
      const pcm =
        segment &&
        getPcmView(segment[stem], firstFrame - segmentStartFrame, frameCount);
      getPcmView(target, firstFrame - startFrame, frameCount).forEach(
        (channel, channelIndex) =>
          pcm ? channel.set(pcm[channelIndex]) : channel.fill(0),
      );
    }
  }

  private getIndexes(range: FrameRange): number[] {
    const { playableRange, segmentFrameCount } = this.options;
    const startFrame = Math.max(range.startFrame, playableRange.startFrame);
    const endFrame = Math.min(range.endFrame, playableRange.endFrame);
    return getSegmentIndexes({ startFrame, endFrame }, segmentFrameCount);
  }

  private isSettled(index: number): boolean {
    return this.segments.has(index) || this.unreadableIndexes.has(index);
  }

  private startDecodes(): void {
    for (const index of this.retainedIndexes) {
      if (this.decodes.size >= MAX_CONCURRENT_DECODES) return;
      if (!this.isSettled(index)) void this.startDecode(index);
    }
  }

  private startDecode(index: number): Promise<void> {
    const decode = this.decodes.get(index) ?? this.loadSegment(index);
    this.decodes.set(index, decode);
    return decode;
  }

  private async loadSegment(index: number): Promise<void> {
    const segment = await this.options.decodeSegment(index).catch(() => null);
    this.decodes.delete(index);
    if (!segment) this.unreadableIndexes.add(index);
    else if (this.retainedIndexes.has(index)) this.segments.set(index, segment);
    this.startDecodes();
    this.options.onSegmentSettled();
  }
}
