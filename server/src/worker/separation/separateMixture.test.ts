import { expect, it } from 'vitest';
import { DEVELOPMENT_MODEL_SETTINGS } from '../../../dev/modelPath.js';
import {
  synthesizeChord,
  synthesizeNoise,
} from '../../../dev/signals/synthesizeTrack.js';
import { createTemporaryDirectory } from '../../../test/support/files.js';
import {
  computeSnrDb,
  findPeak,
  sumSignals,
} from '../../../test/support/signals.js';
import { separateMixture } from './separateMixture.js';

const DURATION_SEC = 6;
const BEAT_FRAME_COUNT = 22_050;

it('separates snare hits, a bass note and a chord with the real model', async () => {
  const expected = {
    drums: synthesizeNoise(DURATION_SEC).map(
      (sample, frame) =>
        0.5 * sample * Math.exp(-(frame % BEAT_FRAME_COUNT) / 2000),
    ),
    bass: synthesizeChord([33], DURATION_SEC).map(sample => 0.15 * sample),
    melody: synthesizeChord([69, 72, 76], DURATION_SEC).map(
      sample => 0.06 * sample,
    ),
  };
  const mixture = sumSignals(Object.values(expected));
  const settings = {
    ...DEVELOPMENT_MODEL_SETTINGS,
    cacheDirectory: createTemporaryDirectory(),
  };

  const chunks = [];
  for await (const chunk of separateMixture([[mixture, mixture]], settings))
    chunks.push(chunk);

  const [stems] = chunks;
  for (const channel of [0, 1]) {
    for (const [stem, samples] of Object.entries(expected)) {
      expect(computeSnrDb(samples, stems[stem][channel]), stem).toBeGreaterThan(
        15,
      );
    }
    expect(findPeak(stems.vocal[channel]).magnitude).toBeLessThan(0.05);
  }
});
