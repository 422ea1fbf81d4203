import type { StemName } from '../../models/stems';
import { convertMsToFrames } from '../graph/time';
import { type PcmSource, readPcm } from '../streaming/PcmSource';
import type { Slice } from '../streaming/readSlices';
import { findBestLag } from './findBestLag';
import { findQuietestWindow } from './findQuietestWindow';
import { isSustainedSubBass } from './isSustainedSubBass';
import type { StretchMap } from './StretchMap';

// No splice touches the source this close before a grid line, so an onset there plays exactly once.
const ONSET_GUARD_FRAMES = convertMsToFrames(2);
const DRUM_ATTACK_FRAMES = convertMsToFrames(20);
const DRUM_FADE_FRAMES = convertMsToFrames(8);
const TONAL_FADE_FRAMES = convertMsToFrames(16);
// Twice this covers one period down to 53 Hz, and onsets stay within 10 ms of the drums.
const TONAL_TOLERANCE_FRAMES = convertMsToFrames(9.5);
// Twice this covers one period of B0, 30.9 Hz.
const SUB_BASS_TOLERANCE_FRAMES = convertMsToFrames(16.5);
// One period that the slice may replay, and one before it as the reference level.
const SUB_BASS_LOOKBEHIND_FRAMES =
  4 * SUB_BASS_TOLERANCE_FRAMES + ONSET_GUARD_FRAMES;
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

  /** Takes the exact offset, and skips or repeats the quietest part of the step, which preserves off-grid hits. */
  private planDrumSlice(lineFrame: number): Slice {
    const { source, stem, offsetFrames } = this;
    const nextOffsetFrames = this.map.getIdealOffsetFrames(lineFrame);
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
    const idealOffsetFrames = this.map.getIdealOffsetFrames(lineFrame);
    const toleranceFrames = this.getToleranceFrames(lineFrame);
    const minOffsetFrames = idealOffsetFrames - toleranceFrames;
    const maxOffsetFrames = idealOffsetFrames + toleranceFrames;
    const fadeFrames = TONAL_FADE_FRAMES;
    const endFrame =
      lineFrame - ONSET_GUARD_FRAMES - Math.max(offsetFrames, maxOffsetFrames);
    if (offsetFrames >= minOffsetFrames && offsetFrames <= maxOffsetFrames) {
      return {
        endFrame,
        offsetFrames,
        nextOffsetFrames: offsetFrames,
        fadeFrames,
      };
    }
    const fadeStartFrame = endFrame - fadeFrames;
    const lagFrames = findBestLag(
      readPcm(source, stem, fadeStartFrame + offsetFrames, fadeFrames),
      readPcm(
        source,
        stem,
        fadeStartFrame + minOffsetFrames,
        fadeFrames + maxOffsetFrames - minOffsetFrames,
      ),
    );
    return {
      endFrame,
      offsetFrames,
      nextOffsetFrames: minOffsetFrames + lagFrames,
      fadeFrames,
    };
  }

  /** Timing is audible only at an onset, so a slice without one can move by the long period of a sub-bass note. */
  private getToleranceFrames(lineFrame: number): number {
    if (this.stem !== 'bass') return TONAL_TOLERANCE_FRAMES;
    const startFrame = lineFrame - SUB_BASS_LOOKBEHIND_FRAMES;
    const endFrame = this.map.getNextLineFrame(lineFrame) - ONSET_GUARD_FRAMES;
    const pcm = readPcm(this.source, 'bass', startFrame, endFrame - startFrame);
    return isSustainedSubBass(pcm)
      ? SUB_BASS_TOLERANCE_FRAMES
      : TONAL_TOLERANCE_FRAMES;
  }
}
