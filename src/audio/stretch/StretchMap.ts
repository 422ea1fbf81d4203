import { type BeatGrid, getBeatLengthMs } from '../../models/beatGrid';
import { convertMsToFrames } from '../graph/time';

// A step is a sixteenth note from 94 to 187 BPM, and halves or doubles outside that range.
const MAX_STEP_MS = 160;

export interface Stretch {
  /** Source frames per output frame. */
  ratio: number;
  grid: BeatGrid;
}

/** The ideal mapping between source and output frames, and the grid lines that must follow it. */
export class StretchMap {
  /** The distance between two grid lines, in source frames. */
  readonly stepFrames: number;
  private readonly originFrame: number;
  private readonly ratio: number;

  /** Source and output frames are equal at `anchorFrame`. */
  constructor(
    { ratio, grid }: Stretch,
    readonly anchorFrame: number,
  ) {
    const beatLengthMs = getBeatLengthMs(grid.bpm);
    const stepsPerBeat = 2 ** Math.ceil(Math.log2(beatLengthMs / MAX_STEP_MS));
    this.stepFrames = convertMsToFrames(beatLengthMs / stepsPerBeat);
    this.originFrame = convertMsToFrames(grid.gridOffsetMs);
    this.ratio = ratio;
  }

  getSourceFrame(outputFrame: number): number {
    return this.anchorFrame + (outputFrame - this.anchorFrame) * this.ratio;
  }

  /** Returns the slice offset that plays `sourceFrame` exactly on time. */
  getIdealOffsetFrames(sourceFrame: number): number {
    return Math.round((sourceFrame - this.anchorFrame) * (1 - 1 / this.ratio));
  }

  /** Returns the first grid line after the whole frame `sourceFrame`, rounded to a whole frame. */
  getNextLineFrame(sourceFrame: number): number {
    const lineIndex =
      Math.floor((sourceFrame + 1 - this.originFrame) / this.stepFrames) + 1;
    return Math.round(this.originFrame + lineIndex * this.stepFrames);
  }
}
