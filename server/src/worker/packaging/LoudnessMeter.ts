import { computeMean } from '../analysis/statistics.js';
import { Biquad } from '../dsp/Biquad.js';
import { SAMPLE_RATE, type StereoPcm } from '../pcm.js';

/** Gating blocks last 400 ms and start every 100 ms. */
const STEP_FRAME_COUNT = SAMPLE_RATE / 10;
const STEPS_PER_BLOCK = 4;
const LOUDNESS_OFFSET_DB = -0.691;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

/** Measures the integrated loudness (ITU-R BS.1770-4) of a stereo stream. */
export class LoudnessMeter {
  private readonly channelFilters = [createKWeighting(), createKWeighting()];
  private readonly stepPowers: number[] = [];
  private stepEnergy = 0;
  private stepFrameCount = 0;

  /** Overwrites `pcm` with its K-weighted form. */
  write(pcm: StereoPcm): void {
    this.channelFilters.forEach((filters, channel) => {
      for (const filter of filters) filter.processBlock(pcm[channel]);
    });
    const [left, right] = pcm;
    for (let frame = 0; frame < left.length; frame++) {
      this.stepEnergy +=
        left[frame] * left[frame] + right[frame] * right[frame];
      if (++this.stepFrameCount === STEP_FRAME_COUNT) {
        this.stepPowers.push(this.stepEnergy / STEP_FRAME_COUNT);
        this.stepEnergy = 0;
        this.stepFrameCount = 0;
      }
    }
  }

  /** Returns null if the stream is silent or shorter than one gating block. */
  getLoudnessLufs(): number | null {
    const audiblePowers = this.stepPowers
      .slice(STEPS_PER_BLOCK - 1)
      .map((_, index) =>
        computeMean(this.stepPowers.slice(index, index + STEPS_PER_BLOCK)),
      )
      .filter(power => convertPowerToLufs(power) > ABSOLUTE_GATE_LUFS);
    if (audiblePowers.length === 0) return null;
    const gateLufs =
      convertPowerToLufs(computeMean(audiblePowers)) + RELATIVE_GATE_LU;
    const gatedPowers = audiblePowers.filter(
      power => convertPowerToLufs(power) > gateLufs,
    );
    return convertPowerToLufs(computeMean(gatedPowers));
  }
}

/** These parameters reproduce the coefficients that the standard lists for 48 kHz. */
function createKWeighting(): Biquad[] {
  return [
    new Biquad('highshelf', 1681.97, 0.7072, 4),
    new Biquad('highpass', 38.135, 0.5003),
  ];
}

function convertPowerToLufs(power: number): number {
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(power);
}
