import { mapStems, type StemName, type StemRecord } from '../../models/stems';
import type { StereoPcm } from '../graph/nodes';
import type { FrameRange, PcmSource } from '../streaming/PcmSource';
import { readSlices } from '../streaming/readSlices';
import { SlicePlanner } from './SlicePlanner';
import { type Stretch, StretchMap } from './StretchMap';

// How far planning reads around the ideal source frame, in grid steps.
const LOOKBEHIND_STEPS = 1.5;
const LOOKAHEAD_STEPS = 2.75;

/** Changes the duration of `source` but not its pitch, by splicing each stem along the beat grid. */
export class TimeStretcher implements PcmSource {
  private readonly map: StretchMap;
  private readonly planners: StemRecord<SlicePlanner>;

  /**
   * Output is read forward from `anchorFrame`, where it equals the source frame. `displacementFrames` are those
   * of the stretcher that this one continues.
   */
  constructor(
    private readonly source: PcmSource,
    stretch: Stretch,
    anchorFrame: number,
    displacementFrames?: StemRecord<number>,
  ) {
    this.map = new StretchMap(stretch, anchorFrame);
    this.planners = mapStems(
      stem =>
        new SlicePlanner(
          source,
          stem,
          this.map,
          displacementFrames?.[stem] ?? 0,
        ),
    );
  }

  /** Returns by how many frames each stem is ahead of the ideal source frame at `outputFrame`. */
  getDisplacementFrames(outputFrame: number): StemRecord<number> {
    const idealOffsetFrames =
      this.map.getSourceFrame(outputFrame) - outputFrame;
    return mapStems(stem =>
      Math.round(
        this.planners[stem].getSlice(outputFrame).offsetFrames -
          idealOffsetFrames,
      ),
    );
  }

  hasFrames({ startFrame, endFrame }: FrameRange): boolean {
    const { map } = this;
    return this.source.hasFrames({
      startFrame:
        map.getSourceFrame(startFrame) - LOOKBEHIND_STEPS * map.stepFrames,
      endFrame: map.getSourceFrame(endFrame) + LOOKAHEAD_STEPS * map.stepFrames,
    });
  }

  readFrames(stem: StemName, startFrame: number, target: StereoPcm): void {
    readSlices(this.source, stem, startFrame, target, frame =>
      this.planners[stem].getSlice(frame),
    );
  }
}
