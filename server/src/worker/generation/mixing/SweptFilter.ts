import { SAMPLE_RATE } from '../../pcm.js';
import { DENORMAL_OFFSET } from './signal.js';

export type FilterType = 'lowpass' | 'highpass';

const CONTROL_INTERVAL_FRAMES = 32;
const MAX_CUTOFF_HZ = 20000;

/** A trapezoidal state-variable filter. Unlike a biquad, it does not click when its cutoff jumps. */
export class SweptFilter {
  private bandState = 0;
  private lowState = 0;

  constructor(
    private readonly type: FilterType,
    private readonly q: number,
  ) {}

  /** Filters `samples` in place. `getCutoffHz` receives an index into `samples`. */
  processBlock(
    samples: Float32Array,
    getCutoffHz: (frame: number) => number,
  ): void {
    const damping = 1 / this.q;
    const isLowPass = this.type === 'lowpass';
    let { bandState, lowState } = this;
    for (
      let startFrame = 0;
      startFrame < samples.length;
      startFrame += CONTROL_INTERVAL_FRAMES
    ) {
      const gain = Math.tan(
        (Math.PI * Math.min(MAX_CUTOFF_HZ, getCutoffHz(startFrame))) /
          SAMPLE_RATE,
      );
      const normalization = 1 / (1 + gain * (gain + damping));
      const endFrame = Math.min(
        samples.length,
        startFrame + CONTROL_INTERVAL_FRAMES,
      );
      bandState += DENORMAL_OFFSET;
      for (let frame = startFrame; frame < endFrame; frame++) {
        const high =
          (samples[frame] - (gain + damping) * bandState - lowState) *
          normalization;
        const band = gain * high + bandState;
        const low = gain * band + lowState;
        bandState = gain * high + band;
        lowState = gain * band + low;
        samples[frame] = isLowPass ? low : high;
      }
    }
    this.bandState = bandState;
    this.lowState = lowState;
  }
}
