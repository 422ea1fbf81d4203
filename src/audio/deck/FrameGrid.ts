import { type BeatGrid, getBeatLengthMs } from '../../models/beatGrid';
import { convertMsToFrames } from '../graph/time';

/** A track's beat grid in fractional track frames. */
export class FrameGrid {
  readonly beatLengthFrames: number;
  private readonly downbeatTrackFrame: number;

  constructor(
    readonly beatGrid: BeatGrid,
    readonly trackFrameCount: number,
  ) {
    this.beatLengthFrames = convertMsToFrames(getBeatLengthMs(beatGrid.bpm));
    this.downbeatTrackFrame = convertMsToFrames(beatGrid.gridOffsetMs);
  }

  /** Returns the last multiple of `periodBeats` at or before `trackFrame`. It may precede the track. */
  getPreviousLineFrame(trackFrame: number, periodBeats: number): number {
    const periodFrames = periodBeats * this.beatLengthFrames;
    const periodCount = Math.floor(
      (trackFrame - this.downbeatTrackFrame) / periodFrames,
    );
    return this.downbeatTrackFrame + periodCount * periodFrames;
  }

  /** Returns the nearest multiple of `periodBeats` within the track, or 0 if it has none. */
  getNearestLineFrame(trackFrame: number, periodBeats: number): number {
    const periodFrames = periodBeats * this.beatLengthFrames;
    const lineFrame = this.getPreviousLineFrame(
      Math.min(
        Math.max(0, trackFrame) + periodFrames / 2,
        this.trackFrameCount - 1,
      ),
      periodBeats,
    );
    if (lineFrame >= 0) return lineFrame;
    return lineFrame + periodFrames < this.trackFrameCount
      ? lineFrame + periodFrames
      : 0;
  }
}
