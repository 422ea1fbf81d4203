import { expect, it } from 'vitest';
import { getRealFft } from './fft.js';

function createCosine(size, bin) {
  return Float32Array.from({ length: size }, (_, index) =>
    Math.cos((2 * Math.PI * bin * index) / size),
  );
}

it('puts a unit cosine in the real part of its bin, at half the size', () => {
  const spectrum = new Float32Array(64);

  getRealFft(64).forward(createCosine(64, 5), spectrum);

  spectrum.forEach((value, index) =>
    expect(value).toBeCloseTo(index === 10 ? 32 : 0, 4),
  );
});

it('multiplies the samples by size on a round trip', () => {
  const samples = Float32Array.from({ length: 32 }, (_, index) => index);

  getRealFft(32).forward(samples, samples);
  getRealFft(32).inverse(samples, samples);

  samples.forEach((value, index) => expect(value).toBeCloseTo(32 * index, 3));
});

it('keeps working after a larger FFT grows the WebAssembly memory', () => {
  const fft = getRealFft(64);
  const spectrum = new Float32Array(64);

  getRealFft(2 ** 21);
  fft.forward(createCosine(64, 5), spectrum);

  expect(spectrum[10]).toBeCloseTo(32, 4);
});

it.each([16, 1000])('rejects size %i', size => {
  expect(() => getRealFft(size)).toThrow(RangeError);
});
