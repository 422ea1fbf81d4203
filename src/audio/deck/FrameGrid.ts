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
  getPreviousLine(trackFrame: number, periodBeats: number): number {
    const periodFrames = periodBeats * this.beatLengthFrames;
    const periodCount = Math.floor(
      (trackFrame - this.downbeatTrackFrame) / periodFrames,
    );
    return this.downbeatTrackFrame + periodCount * periodFrames;
  }

  /** Returns the nearest multiple of `periodBeats` within the track, or 0 if it has none. */
  getNearestLine(trackFrame: number, periodBeats: number): number {
    const periodFrames = periodBeats * this.beatLengthFrames;
    const line = this.getPreviousLine(
      Math.min(
        Math.max(0, trackFrame) + periodFrames / 2,
        this.trackFrameCount - 1,
      ),
      periodBeats,
    );
    if (line >= 0) return line;
    return line + periodFrames < this.trackFrameCount ? line + periodFrames : 0;
  }
}
