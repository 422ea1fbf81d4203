import { expect, it } from 'vitest';
import {
  computeSnrDb,
  sumSignals,
  synthesizeSine,
} from '../../../test/support/signals.js';
import { addInverseStft, computeStft, SPECTROGRAM_LENGTH } from './stft.js';

const CHUNK_SEC = 7.8;

function createSpectrogram(samples) {
  const spectrogram = new Float32Array(SPECTROGRAM_LENGTH);
  computeStft(samples, spectrogram);
  return spectrogram;
}

it("stores a sine at its bin with the model's scale and phase", () => {
  const bin = 65;
  const step = 100;
  const spectrogram = createSpectrogram(
    synthesizeSine((bin * 44100) / 4096, 1, CHUNK_SEC),
  );

  // A Hann window gives a magnitude of 4096 / 4, and the scale is 1 / 64.
  const startPhase = (2 * Math.PI * bin * (step * 1024 - 1536)) / 4096;
  expect(spectrogram[bin * 336 + step]).toBeCloseTo(16 * Math.sin(startPhase));
  expect(spectrogram[(2048 + bin) * 336 + step]).toBeCloseTo(
    -16 * Math.cos(startPhase),
  );
});

it('pads both ends by reflection, so a constant has the same level in every step', () => {
  const spectrogram = createSpectrogram(new Float32Array(343_980).fill(1));

  for (const dcValue of spectrogram.subarray(0, 336))
    expect(dcValue).toBeCloseTo(32);
});

it('adds the original signal back wherever four windows overlap', () => {
  const expected = sumSignals([
    synthesizeSine(97, 0.4, CHUNK_SEC),
    synthesizeSine(9001, 0.4, CHUNK_SEC),
  ]);
  const actual = expected.map(sample => sample / 4);

  addInverseStft(
    createSpectrogram(expected.map(sample => (3 * sample) / 4)),
    actual,
  );

  expect(
    computeSnrDb(expected.subarray(1536, -1536), actual.subarray(1536)),
  ).toBeGreaterThan(100);
});
