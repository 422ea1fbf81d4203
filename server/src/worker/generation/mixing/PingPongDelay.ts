import { createStereoPcm, type StereoPcm } from '../../pcm.js';
import { DENORMAL_OFFSET } from './signal.js';

const FEEDBACK_GAIN = 0.55;
/** A one-pole low-pass near 3.6 kHz, which darkens each round of echoes. */
const DAMPING_COEFFICIENT = 0.4;

/** A delay whose echoes alternate between the left and right channels. */
export class PingPongDelay {
  private readonly lines: StereoPcm;
  private dampedSample = 0;
  private position = 0;

  constructor(delayFrameCount: number) {
    this.lines = createStereoPcm(delayFrameCount);
  }

  /** Adds the echoes of `input` to `output`. */
  processBlock(
    input: Float32Array,
    [leftOutput, rightOutput]: StereoPcm,
  ): void {
    const [leftLine, rightLine] = this.lines;
    let { position, dampedSample } = this;
    for (let frame = 0; frame < input.length; frame++) {
      const left = leftLine[position];
      const right = rightLine[position];
      leftOutput[frame] += left;
      rightOutput[frame] += right;
      const sample = input[frame] + FEEDBACK_GAIN * right + DENORMAL_OFFSET;
      dampedSample += DAMPING_COEFFICIENT * (sample - dampedSample);
      leftLine[position] = dampedSample;
      rightLine[position] = FEEDBACK_GAIN * left;
      if (++position === leftLine.length) position = 0;
    }
    this.position = position;
    this.dampedSample = dampedSample;
  }
}
