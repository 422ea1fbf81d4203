import { getRealFft } from '../dsp/fft.js';
import {
  computeMovingAverage,
  divideOrZero,
  interpolateValue,
} from './statistics.js';

const DETREND_RADIUS_SEC = 0.25;
/** Zero padding samples the spectrum densely enough to interpolate its peaks. */
const PADDING_FACTOR = 4;
const MIN_FFT_SIZE = 2 ** 16;

/** The spectrum and the autocorrelation of a whole track's onset envelope. */
export class Periodicity {
  private readonly magnitudes: Float32Array;
  private readonly autocorrelation: Float32Array;

  constructor(
    values: Float32Array,
    private readonly frameRate: number,
  ) {
    const minSize = Math.max(MIN_FFT_SIZE, PADDING_FACTOR * values.length);
    const size = 2 ** Math.ceil(Math.log2(minSize));
    const fft = getRealFft(size);
    const trend = computeMovingAverage(
      values,
      Math.round(DETREND_RADIUS_SEC * frameRate),
    );
    const spectrum = new Float32Array(size);
    spectrum.set(values.map((value, frame) => value - trend[frame]));
    fft.forward(spectrum, spectrum);

    this.magnitudes = new Float32Array(size / 2);
    this.autocorrelation = new Float32Array(size);
    for (let bin = 1; bin < size / 2; bin++) {
      const power = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
      this.magnitudes[bin] = Math.sqrt(power);
      this.autocorrelation[2 * bin] = power;
    }
    // Wiener-Khinchin: the autocorrelation is the inverse transform of the power spectrum.
    fft.inverse(this.autocorrelation, this.autocorrelation);
  }

  getMagnitude(frequencyHz: number): number {
    const binWidthHz = this.frameRate / (2 * this.magnitudes.length);
    return interpolateValue(this.magnitudes, frequencyHz / binWidthHz);
  }

  /** Returns a coefficient from -1 to 1. */
  getAutocorrelation(lagSec: number): number {
    return divideOrZero(
      interpolateValue(this.autocorrelation, lagSec * this.frameRate),
      this.autocorrelation[0],
    );
  }
}
