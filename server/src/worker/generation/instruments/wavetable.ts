import { getRealFft } from '../../dsp/fft.js';
import type { Waveform } from './sound.js';

export const WAVETABLE_SIZE = 4096;

/** Low enough that vibrato does not raise a harmonic above the Nyquist frequency. */
const MAX_HARMONIC_HZ = 18000;
/** Linear interpolation is accurate only for harmonics that span many table entries. */
const MAX_HARMONIC_COUNT = WAVETABLE_SIZE / 32;

const HARMONIC_AMPLITUDES: Record<Waveform, (harmonic: number) => number> = {
  sine: harmonic => (harmonic === 1 ? 1 : 0),
  triangle: harmonic => Math.sin((Math.PI * harmonic) / 2) / harmonic ** 2,
  saw: harmonic => 1 / harmonic,
  square: harmonic => (harmonic % 2) / harmonic,
  // Detuned copies of this waveform beat without making the fundamental waver.
  sawOvertones: harmonic => (harmonic === 1 ? 0 : 1 / harmonic),
};

/** Returns one band-limited cycle for playback up to `maxFrequencyHz`, followed by a copy of its first entry. */
export function createWavetable(
  waveform: Waveform,
  maxFrequencyHz: number,
): Float32Array {
  const table = new Float32Array(WAVETABLE_SIZE + 1);
  const cycle = table.subarray(0, WAVETABLE_SIZE);
  const harmonicCount = Math.min(
    MAX_HARMONIC_COUNT,
    MAX_HARMONIC_HZ / maxFrequencyHz,
  );
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    cycle[2 * harmonic + 1] = -HARMONIC_AMPLITUDES[waveform](harmonic) / 2;
  }
  getRealFft(WAVETABLE_SIZE).inverse(cycle, cycle);
  table[WAVETABLE_SIZE] = table[0];
  return table;
}
