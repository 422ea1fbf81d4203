import { createStereoPcm, type StereoPcm } from './pcm.js';

/** Regroups a stereo stream into windows of `frameCount` frames that start `hopFrameCount` apart. */
export class SlidingWindow {
  /** The current window. Frames from `filledFrameCount` onward are zero. */
  readonly pcm: StereoPcm;
  filledFrameCount = 0;

  constructor(
    private readonly frameCount: number,
    private readonly hopFrameCount: number,
  ) {
    this.pcm = createStereoPcm(frameCount);
  }

  get freeFrameCount(): number {
    return this.frameCount - this.filledFrameCount;
  }

  /** `chunk` must have at most `freeFrameCount` frames. */
  append(chunk: StereoPcm): void {
    this.pcm[0].set(chunk[0], this.filledFrameCount);
    this.pcm[1].set(chunk[1], this.filledFrameCount);
    this.filledFrameCount += chunk[0].length;
  }

  advance(): void {
    for (const samples of this.pcm) {
      samples.copyWithin(0, this.hopFrameCount);
      samples.fill(0, this.frameCount - this.hopFrameCount);
    }
    this.filledFrameCount = Math.max(
      0,
      this.filledFrameCount - this.hopFrameCount,
    );
  }
}
