import { CATALOG_PRESETS } from '../../src/catalog/presets.js';
import { Biquad } from '../../src/worker/dsp/Biquad.js';
import { SAMPLE_RATE } from '../../src/worker/pcm.js';

export function getPresetSpec(catalogId, overrides = {}) {
  return {
    ...CATALOG_PRESETS.find(({ id }) => id === catalogId).spec,
    ...overrides,
  };
}

export function findNotes(score, role) {
  return score.parts.find(part => part.role === role)?.notes ?? [];
}

export function computeRms(samples) {
  return Math.sqrt(
    samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length,
  );
}

/** Returns the level above 250 Hz, which a phone speaker can play, relative to the whole signal. */
export function measurePhoneBandDb(samples) {
  const band = samples.slice();
  new Biquad('highpass', 250).processBlock(band);
  new Biquad('highpass', 250).processBlock(band);
  return 20 * Math.log10(computeRms(band) / computeRms(samples));
}

export function sliceSeconds(samples, startSec, endSec) {
  return samples.subarray(
    Math.round(startSec * SAMPLE_RATE),
    Math.round(endSec * SAMPLE_RATE),
  );
}

/** Returns the amplitude of the component at `frequencyHz`, under a Hann window. */
export function measureAmplitude(samples, frequencyHz) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, frame) => {
    const windowed =
      sample * (1 - Math.cos((2 * Math.PI * frame) / samples.length));
    const angle = (2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE;
    real += windowed * Math.cos(angle);
    imaginary += windowed * Math.sin(angle);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/**
 * Returns the distance in cents from the MIDI note `pitch` to the period of `samples`: the lag
 * within half an octave of it that has the smallest squared difference.
 */
export function measurePitchErrorCents(samples, pitch) {
  const expectedLag = SAMPLE_RATE / (440 * 2 ** ((pitch - 69) / 12));
  const maxLag = Math.ceil(expectedLag * Math.SQRT2);
  const computeDifference = lag => {
    let sum = 0;
    for (let frame = 0; frame < samples.length - maxLag - 1; frame++) {
      const difference = samples[frame] - samples[frame + lag];
      sum += difference * difference;
    }
    return sum;
  };
  let best = { lag: 0, difference: Infinity };
  for (let lag = Math.floor(expectedLag / Math.SQRT2); lag <= maxLag; lag++) {
    const difference = computeDifference(lag);
    if (difference < best.difference) best = { lag, difference };
  }
  const [before, after] = [best.lag - 1, best.lag + 1].map(computeDifference);
  const lag =
    best.lag + (before - after) / (2 * (before - 2 * best.difference + after));
  return Math.abs(1200 * Math.log2(lag / expectedLag));
}
