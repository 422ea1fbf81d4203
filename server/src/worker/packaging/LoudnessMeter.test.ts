import { expect, it } from 'vitest';
import { synthesizeSine } from '../../../test/support/signals.js';
import { LoudnessMeter } from './LoudnessMeter.js';

/** Each section is [level in dBFS, duration in seconds]. */
function measureSines(frequencyHz, ...sections) {
  const meter = new LoudnessMeter();
  for (const [levelDb, durationSec] of sections) {
    const samples = synthesizeSine(
      frequencyHz,
      10 ** (levelDb / 20),
      durationSec,
    );
    meter.write([samples, samples.slice()]);
  }
  return meter.getLoudnessLufs();
}

// K-weighting is -1.8 dB at 100 Hz and +3.35 dB at 10 kHz, relative to 1 kHz.
it.each([
  [100, -24.8],
  [1000, -23],
  [10000, -19.65],
])(
  'reads a %i Hz stereo sine at -23 dBFS as %f LUFS',
  (frequencyHz, expectedLufs) => {
    expect(
      Math.abs(measureSines(frequencyHz, [-23, 2]) - expectedLufs),
    ).toBeLessThan(0.1);
  },
);

it('gates out a section more than 10 LU below the average', () => {
  expect(Math.abs(measureSines(1000, [-40, 10], [-23, 20]) + 23)).toBeLessThan(
    0.1,
  );
});

it('has no loudness below the absolute gate', () => {
  expect(measureSines(1000, [-72, 2])).toBeNull();
});
