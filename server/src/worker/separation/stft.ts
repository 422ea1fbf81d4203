import { getRealFft } from '../dsp/fft.js';
import { createHannWindow } from '../dsp/window.js';

/** The model's fixed input length, 7.8 s. */
export const CHUNK_FRAME_COUNT = 343980;

const FFT_SIZE = 4096;
const HOP_LENGTH = 1024;
/** The first window starts this far before the chunk. */
const PADDING_LENGTH = 1536;
const FFT_SCALE = 1 / Math.sqrt(FFT_SIZE);
/** The sum of squared Hann windows that overlap by 75%. */
const WINDOW_POWER_SUM = 1.5;
/** Where a packed spectrum keeps the Nyquist bin, which the model omits. */
const NYQUIST_INDEX = 1;

export const BIN_COUNT = FFT_SIZE / 2;
export const STEP_COUNT = Math.ceil(CHUNK_FRAME_COUNT / HOP_LENGTH);
const PLANE_LENGTH = BIN_COUNT * STEP_COUNT;
/** One channel's spectrogram is a real plane, then an imaginary plane, each [bin, step]. */
export const SPECTROGRAM_LENGTH = 2 * PLANE_LENGTH;

/** Transposing 16 steps together uses whole cache lines of the planes. Divides `STEP_COUNT`. */
const STEPS_PER_TILE = 16;

const fft = getRealFft(FFT_SIZE);
const analysisWindow = createHannWindow(FFT_SIZE).map(
  value => value * FFT_SCALE,
);
const synthesisWindow = analysisWindow.map(value => value / WINDOW_POWER_SUM);
const tile = Array.from(
  { length: STEPS_PER_TILE },
  () => new Float32Array(FFT_SIZE),
);

/** Writes the short-time Fourier transform of one chunk channel, with reflect padding. */
export function computeStft(
  samples: Float32Array,
  spectrogram: Float32Array,
): void {
  for (let firstStep = 0; firstStep < STEP_COUNT; firstStep += STEPS_PER_TILE) {
    for (const [index, spectrum] of tile.entries()) {
      analyzeStep(samples, firstStep + index, spectrum);
    }
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const offset = bin * STEP_COUNT + firstStep;
      for (let index = 0; index < STEPS_PER_TILE; index++) {
        spectrogram[offset + index] = tile[index][2 * bin];
        spectrogram[PLANE_LENGTH + offset + index] = tile[index][2 * bin + 1];
      }
    }
  }
}

/** Adds the inverse transform of `spectrogram` to one chunk channel. */
export function addInverseStft(
  spectrogram: Float32Array,
  samples: Float32Array,
): void {
  for (let firstStep = 0; firstStep < STEP_COUNT; firstStep += STEPS_PER_TILE) {
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const offset = bin * STEP_COUNT + firstStep;
      for (let index = 0; index < STEPS_PER_TILE; index++) {
        tile[index][2 * bin] = spectrogram[offset + index];
        tile[index][2 * bin + 1] = spectrogram[PLANE_LENGTH + offset + index];
      }
    }
    for (const [index, spectrum] of tile.entries()) {
      synthesizeStep(spectrum, firstStep + index, samples);
    }
  }
}

function analyzeStep(
  samples: Float32Array,
  step: number,
  spectrum: Float32Array,
): void {
  const startFrame = step * HOP_LENGTH - PADDING_LENGTH;
  const lastFrame = CHUNK_FRAME_COUNT - 1;
  for (let index = 0; index < FFT_SIZE; index++) {
    const frame = Math.abs(startFrame + index);
    const reflectedFrame = Math.min(frame, 2 * lastFrame - frame);
    spectrum[index] = samples[reflectedFrame] * analysisWindow[index];
  }
  fft.forward(spectrum, spectrum);
  spectrum[NYQUIST_INDEX] = 0;
}

/** Overwrites `spectrum`. */
function synthesizeStep(
  spectrum: Float32Array,
  step: number,
  samples: Float32Array,
): void {
  spectrum[NYQUIST_INDEX] = 0;
  fft.inverse(spectrum, spectrum);
  const startFrame = step * HOP_LENGTH - PADDING_LENGTH;
  const endIndex = Math.min(FFT_SIZE, CHUNK_FRAME_COUNT - startFrame);
  for (let index = Math.max(0, -startFrame); index < endIndex; index++) {
    samples[startFrame + index] += spectrum[index] * synthesisWindow[index];
  }
}
