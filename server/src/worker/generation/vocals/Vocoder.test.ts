import { beforeAll, describe, expect, it } from 'vitest';
import {
  computeRms,
  measurePitchErrorCents,
  sliceSeconds,
} from '../../../../test/support/generation.js';
import { Biquad } from '../../dsp/Biquad.js';
import { Random } from '../random.js';
import { synthesizeSpeech } from './speech.js';
import { Vocoder } from './Vocoder.js';
import { VOICES } from './voices.js';

describe.each(Object.entries(VOICES))('the %s voice', (_, voice) => {
  const notes = [-5, 0, 7].map((semitones, index) => ({
    startSec: 0.5 * (index + 1),
    endSec: 0.5 * (index + 2),
    pitch: voice.hookPitch + semitones,
    velocity: 1,
  }));
  let samples;
  beforeAll(async () => {
    const vocoder = new Vocoder(
      await synthesizeSpeech('see so far', voice),
      voice.formantRatio,
    );
    samples = vocoder.renderPerformance(
      { notes, delivery: 'sung', detuneSemitones: 0 },
      new Random(1),
    );
  });

  it('sings each note of an octave range within 3 cents', () => {
    for (const { startSec, pitch } of notes) {
      expect(
        measurePitchErrorCents(
          sliceSeconds(samples, startSec + 0.1, startSec + 0.2),
          pitch,
        ),
      ).toBeLessThan(3);
    }
  });

  it('starts each vowel within 20 ms of its note', () => {
    const voicedBand = samples.slice();
    new Biquad('lowpass', 800).processBlock(voicedBand);

    for (const { startSec } of notes) {
      const [before, after] = [-0.04, 0.02].map(offsetSec =>
        computeRms(
          sliceSeconds(
            voicedBand,
            startSec + offsetSec,
            startSec + offsetSec + 0.02,
          ),
        ),
      );
      expect(after).toBeGreaterThan(3 * before);
    }
  });
});
