import { expect, it } from 'vitest';
import { SAMPLE_RATE } from '../pcm.js';
import { Biquad } from './Biquad.js';

function measureGain(filter, frequencyHz) {
  const samples = Float32Array.from({ length: SAMPLE_RATE }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  filter.processBlock(samples);
  return Math.max(...samples.subarray(SAMPLE_RATE / 2));
}

it.each([
  ['lowpass', 50, 1],
  ['lowpass', 500, Math.SQRT1_2],
  ['lowpass', 5000, 0.01],
  ['highpass', 50, 0.01],
  ['highpass', 500, Math.SQRT1_2],
  ['highpass', 5000, 1],
  ['bandpass', 50, 0.14],
  ['bandpass', 500, 1],
])('a 500 Hz %s passes %i Hz with gain %f', (type, frequencyHz, expected) => {
  expect(measureGain(new Biquad(type, 500), frequencyHz)).toBeCloseTo(expected);
});

it('rejects a frequency above the Nyquist frequency', () => {
  expect(() => new Biquad('lowpass', 23000)).toThrow(RangeError);
});
