import type { StemName } from '../../models/stems';
import { convertMsToFrames } from '../graph/time';
import { type PcmSource, readPcm } from '../streaming/PcmSource';
import type { Slice } from '../streaming/readSlices';
import { findBestLag } from './findBestLag';
import { findQuietestWindow } from './findQuietestWindow';
import type { StretchMap } from './StretchMap';

// No splice touches the source this close before a grid line, so an onset there plays exactly once.
const ONSET_GUARD_FRAMES = convertMsToFrames(2);
const DRUM_ATTACK_FRAMES = convertMsToFrames(20);
const DRUM_FADE_FRAMES = convertMsToFrames(8);
const TONAL_FADE_FRAMES = convertMsToFrames(16);
// Twice this covers one period down to 53 Hz, and the stems stay within 10 ms of the drums.
const TONAL_TOLERANCE_FRAMES = convertMsToFrames(9.5);
// Longer than a voice's queue, so the slice that is sounding can still be looked up.
const HISTORY_FRAMES = convertMsToFrames(8000);

/** Chooses one stem's splices: one before each grid line, which puts that line on time. */
export class SlicePlanner {
  private readonly slices: Slice[] = [];
  private previousLineFrame: number;

  constructor(
    private readonly source: PcmSource,
    private readonly stem: StemName,
    private readonly map: StretchMap,
    private offsetFrames: number,
  ) {
    this.previousLineFrame = map.anchorFrame;
  }

  getSlice(outputFrame: number): Slice {
    let slice = this.slices.find(({ endFrame }) => endFrame > outputFrame);
    while (!slice || slice.endFrame <= outputFrame) slice = this.appendSlice();
    return slice;
  }

  private appendSlice(): Slice {
    const lineFrame = this.map.getNextLineFrame(this.previousLineFrame);
    const slice =
      this.stem === 'drums'
        ? this.planDrumSlice(lineFrame)
        : this.planTonalSlice(lineFrame);
    this.previousLineFrame = lineFrame;
    this.offsetFrames = slice.nextOffsetFrames;
    this.slices.push(slice);
    if (this.slices[0].endFrame < slice.endFrame - HISTORY_FRAMES)
      this.slices.shift();
    return slice;
  }

  /** Takes the exact offset, and skips or repeats the quietest part of the step, which spares off-grid hits. */
  private planDrumSlice(lineFrame: number): Slice {
    const { source, stem, offsetFrames } = this;
    const nextOffsetFrames = this.map.getIdealOffset(lineFrame);
    const searchEndFrame = lineFrame - ONSET_GUARD_FRAMES;
    const searchStartFrame = Math.min(
      this.previousLineFrame + DRUM_ATTACK_FRAMES,
      searchEndFrame,
    );
    const windowEndIndex = findQuietestWindow(
      readPcm(
        source,
        stem,
        searchStartFrame,
        searchEndFrame - searchStartFrame,
      ),
      DRUM_FADE_FRAMES + Math.abs(nextOffsetFrames - offsetFrames),
    );
    return {
      endFrame:
        searchStartFrame +
        windowEndIndex -
        Math.max(offsetFrames, nextOffsetFrames),
      offsetFrames,
      nextOffsetFrames,
      fadeFrames: DRUM_FADE_FRAMES,
    };
  }

  /** WSOLA: takes the offset within the tolerance at which the waveform continues best. */
  private planTonalSlice(lineFrame: number): Slice {
    const { source, stem, offsetFrames } = this;
    const idealOffset = this.map.getIdealOffset(lineFrame);
    const minOffset = idealOffset - TONAL_TOLERANCE_FRAMES;
    const maxOffset = idealOffset + TONAL_TOLERANCE_FRAMES;
    const fadeFrames = TONAL_FADE_FRAMES;
    const endFrame =
      lineFrame - ONSET_GUARD_FRAMES - Math.max(offsetFrames, maxOffset);
    if (offsetFrames >= minOffset && offsetFrames <= maxOffset) {
      return {
        endFrame,
        offsetFrames,
        nextOffsetFrames: offsetFrames,
        fadeFrames,
      };
    }
    const fadeStartFrame = endFrame - fadeFrames;
    const lag = findBestLag(
      readPcm(source, stem, fadeStartFrame + offsetFrames, fadeFrames),
      readPcm(
        source,
        stem,
        fadeStartFrame + minOffset,
        fadeFrames + maxOffset - minOffset,
      ),
    );
    return {
      endFrame,
      offsetFrames,
      nextOffsetFrames: minOffset + lag,
      fadeFrames,
    };
  }
}
