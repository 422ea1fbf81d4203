import { SAMPLE_RATE, type StereoPcm } from '../pcm.js';
import { PEAKS_PER_SECOND } from './packageFormat.js';

/** 220.5, so intervals alternate between 221 and 220 frames. */
const FRAMES_PER_PEAK = SAMPLE_RATE / PEAKS_PER_SECOND;

/** Measures a stereo stream's RMS level and the peak of each waveform interval. */
export class LevelMeter {
  /** Linear; the last interval can be incomplete. */
  readonly peaks: number[] = [];
  private frameCount = 0;
  private sumOfSquares = 0;

  write([left, right]: StereoPcm): void {
    let frame = 0;
    while (frame < left.length) {
      const index = Math.floor((this.frameCount + frame) / FRAMES_PER_PEAK);
      const intervalEnd = Math.ceil((index + 1) * FRAMES_PER_PEAK);
      const endFrame = Math.min(left.length, intervalEnd - this.frameCount);
      let peak = this.peaks.at(index) ?? 0;
      let sumOfSquares = 0;
      for (; frame < endFrame; frame++) {
        peak = Math.max(peak, Math.abs(left[frame]), Math.abs(right[frame]));
        sumOfSquares += left[frame] * left[frame] + right[frame] * right[frame];
      }
      this.peaks[index] = peak;
      this.sumOfSquares += sumOfSquares;
    }
    this.frameCount += left.length;
  }

  getPeak(): number {
    return this.peaks.reduce((maxPeak, peak) => Math.max(maxPeak, peak), 0);
  }

  getRms(): number {
    return Math.sqrt(this.sumOfSquares / (2 * this.frameCount));
  }
}
