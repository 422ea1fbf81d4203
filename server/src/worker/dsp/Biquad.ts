import { convertDbToGain, SAMPLE_RATE } from '../pcm.js';

type BiquadType = 'lowpass' | 'highpass' | 'bandpass' | 'highshelf';

/**
 * A second-order filter for one channel at `SAMPLE_RATE`, with Audio EQ Cookbook coefficients
 * in transposed direct form II. The bandpass has unity gain at its centre. The high shelf has
 * its poles at `frequencyHz` and rises to `shelfGainDb`.
 */
export class Biquad {
  private b0 = 0;
  private b1 = 0;
  private b2 = 0;
  private a1 = 0;
  private a2 = 0;
  private state1 = 0;
  private state2 = 0;

  constructor(
    private readonly type: BiquadType,
    frequencyHz: number,
    private readonly q = Math.SQRT1_2,
    private readonly shelfGainDb = 0,
  ) {
    this.setFrequency(frequencyHz);
  }

  /** Keeps the filter's state, so it can be called during a sweep. */
  setFrequency(frequencyHz: number): void {
    if (!(frequencyHz > 0 && frequencyHz < SAMPLE_RATE / 2)) {
      throw new RangeError(
        `frequencyHz must be between 0 and ${SAMPLE_RATE / 2}, got ${frequencyHz}`,
      );
    }
    const omega = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const cosine = Math.cos(omega);
    const alpha = Math.sin(omega) / (2 * this.q);
    const a0 = 1 + alpha;
    const [b0, b1, b2] = computeNumerator(
      this.type,
      cosine,
      alpha,
      this.shelfGainDb,
    );
    this.b0 = b0 / a0;
    this.b1 = b1 / a0;
    this.b2 = b2 / a0;
    this.a1 = (-2 * cosine) / a0;
    this.a2 = (1 - alpha) / a0;
  }

  processSample(input: number): number {
    const output = this.b0 * input + this.state1;
    this.state1 = this.b1 * input - this.a1 * output + this.state2;
    this.state2 = this.b2 * input - this.a2 * output;
    return output;
  }

  /** Filters `samples` in place. Faster than `processSample`, because the state stays in registers. */
  processBlock(samples: Float32Array): void {
    const { b0, b1, b2, a1, a2 } = this;
    let { state1, state2 } = this;
    for (let index = 0; index < samples.length; index++) {
      const input = samples[index];
      const output = b0 * input + state1;
      state1 = b1 * input - a1 * output + state2;
      state2 = b2 * input - a2 * output;
      samples[index] = output;
    }
    this.state1 = state1;
    this.state2 = state2;
  }
}

function computeNumerator(
  type: BiquadType,
  cosine: number,
  alpha: number,
  shelfGainDb: number,
): [number, number, number] {
  switch (type) {
    case 'lowpass':
      return [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2];
    case 'highpass':
      return [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2];
    case 'bandpass':
      return [alpha, 0, -alpha];
    case 'highshelf': {
      const low = (1 - cosine) / 2;
      const band = alpha * convertDbToGain(shelfGainDb / 2);
      const high = ((1 + cosine) / 2) * convertDbToGain(shelfGainDb);
      return [low + band + high, 2 * (low - high), low - band + high];
    }
  }
}
