import { Biquad } from '../../dsp/Biquad.js';
import { createStereoPcm, type StereoPcm } from '../../pcm.js';

const FEEDBACK_GAIN = 0.55;
/** The echoes keep only the midrange, which leaves the dry signal in front. */
const BAND_CENTER_HZ = 1300;
const BAND_Q = 0.35;

/** A delay whose echoes alternate between the left and right channels. */
export class PingPongDelay {
  private readonly lines: StereoPcm;
  private readonly inputFilter = new Biquad('bandpass', BAND_CENTER_HZ, BAND_Q);
  private position = 0;

  constructor(delayFrameCount: number) {
    this.lines = createStereoPcm(delayFrameCount);
  }

  /** Adds the echoes of `input` to `output`. Overwrites `input`. */
  processBlock(
    input: Float32Array,
    [leftOutput, rightOutput]: StereoPcm,
  ): void {
    const [leftLine, rightLine] = this.lines;
    let { position } = this;
    this.inputFilter.processBlock(input);
    for (let frame = 0; frame < input.length; frame++) {
      const left = leftLine[position];
      const right = rightLine[position];
      leftOutput[frame] += left;
      rightOutput[frame] += right;
      leftLine[position] = input[frame] + FEEDBACK_GAIN * right;
      rightLine[position] = FEEDBACK_GAIN * left;
      if (++position === leftLine.length) position = 0;
    }
    this.position = position;
  }
}
