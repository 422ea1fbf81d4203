import { PowerSpectrogram } from '../dsp/PowerSpectrogram.js';
import { SAMPLE_RATE } from '../pcm.js';
import { FeatureSeries } from './FeatureSeries.js';
import { createRange } from './statistics.js';

export const PITCH_CLASS_COUNT = 12;
/** Three bins a semitone are enough to measure the tuning. Bin 0 is C at A = 440 Hz. */
const BINS_PER_SEMITONE = 3;
const CHROMA_SIZE = PITCH_CLASS_COUNT * BINS_PER_SEMITONE;
const C0_HZ = 16.3516;

const INPUT_RATE = SAMPLE_RATE / 4;
const FFT_SIZE = 2048;
const HOP_LENGTH = 512;
const BIN_WIDTH_HZ = INPUT_RATE / FFT_SIZE;
const MIN_FREQUENCY_HZ = 40;
const MAX_FREQUENCY_HZ = 2000;
const MIN_BIN = Math.round(MIN_FREQUENCY_HZ / BIN_WIDTH_HZ);
const MAX_BIN = Math.round(MAX_FREQUENCY_HZ / BIN_WIDTH_HZ);
/** Keeps logarithms finite. */
const MIN_POWER = 1e-12;

/** Reduces 11,025 Hz mono audio to a pitch class profile of its spectral peaks, every 46 ms. */
export class ChromaExtractor {
  private readonly chroma = new FeatureSeries(
    CHROMA_SIZE,
    INPUT_RATE / HOP_LENGTH,
  );
  private readonly profile = new Float32Array(CHROMA_SIZE);
  private readonly spectrogram = new PowerSpectrogram(
    FFT_SIZE,
    HOP_LENGTH,
    powers => this.appendFrame(powers),
  );

  write(samples: Float32Array): void {
    this.spectrogram.write(samples);
  }

  /** Returns 12 pitch classes a frame, starting at C, in the track's own tuning. */
  finish(): FeatureSeries {
    const { chroma } = this;
    const tuningBins = estimateTuningBins(chroma.computeMean());
    const lowerOffset = Math.floor(tuningBins);
    const fraction = tuningBins - lowerOffset;
    const tuned = new FeatureSeries(PITCH_CLASS_COUNT, chroma.frameRate);
    const lowerBins = createRange(PITCH_CLASS_COUNT).map(
      pitchClass => pitchClass * BINS_PER_SEMITONE + lowerOffset + CHROMA_SIZE,
    );
    for (let frame = 0; frame < chroma.frameCount; frame++) {
      tuned.appendFrame(
        lowerBins.map(
          bin =>
            chroma.getValue(frame, bin % CHROMA_SIZE) * (1 - fraction) +
            chroma.getValue(frame, (bin + 1) % CHROMA_SIZE) * fraction,
        ),
      );
    }
    return tuned;
  }

  private appendFrame(powers: Float32Array): void {
    this.profile.fill(0);
    for (let bin = MIN_BIN; bin <= MAX_BIN; bin++) {
      if (powers[bin] > Math.max(powers[bin - 1], powers[bin + 1], MIN_POWER)) {
        const frequencyHz = interpolatePeakBin(powers, bin) * BIN_WIDTH_HZ;
        this.addPeak(frequencyHz, Math.sqrt(powers[bin]));
      }
    }
    this.chroma.appendFrame(this.profile);
  }

  private addPeak(frequencyHz: number, weight: number): void {
    const position = CHROMA_SIZE * Math.log2(frequencyHz / C0_HZ);
    const index = Math.floor(position);
    const fraction = position - index;
    this.profile[index % CHROMA_SIZE] += weight * (1 - fraction);
    this.profile[(index + 1) % CHROMA_SIZE] += weight * fraction;
  }
}

/** Returns the fractional position of the peak at `bin`, by parabolic interpolation of log power. */
function interpolatePeakBin(powers: Float32Array, bin: number): number {
  const left = Math.log(Math.max(powers[bin - 1], MIN_POWER) / powers[bin]);
  const right = Math.log(Math.max(powers[bin + 1], MIN_POWER) / powers[bin]);
  return bin + (left - right) / (2 * (left + right));
}

/** Returns the offset from standard tuning in bins: the circular mean of the position within a semitone. */
function estimateTuningBins(profile: number[]): number {
  let real = 0;
  let imaginary = 0;
  profile.forEach((weight, bin) => {
    const angle = (2 * Math.PI * bin) / BINS_PER_SEMITONE;
    real += weight * Math.cos(angle);
    imaginary += weight * Math.sin(angle);
  });
  return (BINS_PER_SEMITONE * Math.atan2(imaginary, real)) / (2 * Math.PI);
}
