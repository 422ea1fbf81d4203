import { getRealFft, type RealFft } from './fft.js';
import { createHannWindow } from './window.js';

/** A streaming short-time Fourier transform. Frame `n` is centred on sample `n * hopLength`. */
export class PowerSpectrogram {
  private readonly fft: RealFft;
  private readonly window: Float32Array;
  private readonly buffer: Float32Array;
  private readonly spectrum: Float32Array;
  private readonly powers: Float32Array;
  private bufferedCount: number;

  /** `onFrame` receives the power of the `fftSize / 2` bins, in an array that the next frame overwrites. */
  constructor(
    private readonly fftSize: number,
    private readonly hopLength: number,
    private readonly onFrame: (powers: Float32Array) => void,
  ) {
    this.fft = getRealFft(fftSize);
    this.window = createHannWindow(fftSize);
    this.buffer = new Float32Array(fftSize);
    this.spectrum = new Float32Array(fftSize);
    this.powers = new Float32Array(fftSize / 2);
    this.bufferedCount = fftSize / 2;
  }

  write(samples: Float32Array): void {
    for (let start = 0; start < samples.length;) {
      const freeCount = this.fftSize - this.bufferedCount;
      const block = samples.subarray(start, start + freeCount);
      this.buffer.set(block, this.bufferedCount);
      this.bufferedCount += block.length;
      start += block.length;
      if (this.bufferedCount === this.fftSize) {
        this.emitFrame();
        this.buffer.copyWithin(0, this.hopLength);
        this.bufferedCount -= this.hopLength;
      }
    }
  }

  private emitFrame(): void {
    applyWindow(this.buffer, this.window, this.spectrum);
    this.fft.forward(this.spectrum, this.spectrum);
    computePowers(this.spectrum, this.powers);
    this.onFrame(this.powers);
  }
}

function applyWindow(
  samples: Float32Array,
  window: Float32Array,
  output: Float32Array,
): void {
  for (let index = 0; index < output.length; index++) {
    output[index] = samples[index] * window[index];
  }
}

function computePowers(spectrum: Float32Array, powers: Float32Array): void {
  powers[0] = spectrum[0] * spectrum[0];
  for (let bin = 1; bin < powers.length; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    powers[bin] = real * real + imaginary * imaginary;
  }
}
