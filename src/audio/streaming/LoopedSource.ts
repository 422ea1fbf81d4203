import type { StemName } from '../../models/stems';
import type { StereoPcm } from '../graph/nodes';
import { convertMsToFrames } from '../graph/time';
import type { Loop } from './Loop';
import type { FrameRange, PcmSource } from './PcmSource';
import { readSlices, type Slice } from './readSlices';

// The crossfade ends at the loop start, so a transient there keeps its attack.
const SEAM_FADE_FRAMES = convertMsToFrames(4);

/** Unrolls a loop: frames past its end repeat it indefinitely. */
export class LoopedSource implements PcmSource {
  constructor(
    private readonly source: PcmSource,
    private readonly loop: Loop,
  ) {}

  hasFrames(range: FrameRange): boolean {
    // The crossfade reads from the next pass before that pass begins.
    const endFrame = range.endFrame + SEAM_FADE_FRAMES;
    for (let frame = Math.floor(range.startFrame); frame < endFrame;) {
      const pass = this.getPass(frame);
      const hasPass = this.source.hasFrames({
        startFrame: frame + pass.offsetFrames - SEAM_FADE_FRAMES,
        endFrame: Math.min(pass.endFrame, endFrame) + pass.offsetFrames,
      });
      if (!hasPass) return false;
      frame = pass.endFrame;
    }
    return true;
  }

  readFrames(stem: StemName, startFrame: number, target: StereoPcm): void {
    readSlices(this.source, stem, startFrame, target, frame =>
      this.getPass(frame),
    );
  }

  /** Rounds the cumulative length, so the error stays within half a frame after any number of passes. */
  private getPass(frame: number): Slice {
    const { startTrackFrame, lengthFrames } = this.loop;
    const firstFrame = Math.floor(startTrackFrame);
    const getTotalFrames = (passCount: number) =>
      Math.round(passCount * lengthFrames);
    let passIndex = Math.max(
      0,
      Math.floor((frame - firstFrame - 1) / lengthFrames),
    );
    if (firstFrame + getTotalFrames(passIndex + 1) <= frame) passIndex++;
    return {
      endFrame: firstFrame + getTotalFrames(passIndex + 1),
      offsetFrames: -getTotalFrames(passIndex),
      nextOffsetFrames: -getTotalFrames(passIndex + 1),
      fadeFrames: SEAM_FADE_FRAMES,
    };
  }
}
