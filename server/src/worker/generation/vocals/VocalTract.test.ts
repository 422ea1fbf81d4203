import { expect, it } from 'vitest';
import { SAMPLE_RATE } from '../../pcm.js';
import { SPEECH_SAMPLE_RATE } from './speech.js';
import { RESPONSE_SIZE, VocalTract } from './VocalTract.js';

function computeCentroidHz(response) {
  let totalPower = 0;
  let weightedPower = 0;
  for (let bin = 1; bin < RESPONSE_SIZE / 2; bin++) {
    const power = response[2 * bin] ** 2 + response[2 * bin + 1] ** 2;
    totalPower += power;
    weightedPower += (power * bin * SAMPLE_RATE) / RESPONSE_SIZE;
  }
  return weightedPower / totalPower;
}

it.each([
  { formantRatio: 1, expectedHz: 3000 },
  { formantRatio: 0.9, expectedHz: 2700 },
])(
  'places a 3000 Hz formant at $expectedHz Hz with formantRatio $formantRatio',
  ({ formantRatio, expectedHz }) => {
    const samples = Float32Array.from(
      { length: SPEECH_SAMPLE_RATE },
      (_, index) => Math.sin((2 * Math.PI * 3000 * index) / SPEECH_SAMPLE_RATE),
    );
    const tract = new VocalTract(
      { samples, phonemes: [], pitchHz: 125 },
      formantRatio,
    );

    const centroidHz = computeCentroidHz(tract.getFrame(0.5).response);

    expect(Math.abs(centroidHz - expectedHz)).toBeLessThan(10);
  },
);
