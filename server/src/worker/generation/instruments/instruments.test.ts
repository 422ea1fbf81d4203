import { beforeAll, describe, expect, it } from 'vitest';
import {
  getPresetSpec,
  measureAmplitude,
  measurePhoneBandDb,
  measurePitchErrorCents,
  sliceSeconds,
} from '../../../../test/support/generation.js';
import { GENRES } from '../genres/genres.js';
import { measurePeak } from '../mixing/signal.js';
import { createNoteRenderer } from './createNoteRenderer.js';
import { INSTRUMENTS } from './instruments.js';
import { SoundFontPlayer } from './SoundFontPlayer.js';

const DRUM_SOUNDS = new Set(
  Object.values(GENRES).flatMap(({ kits }) =>
    Object.values(kits).flatMap(Object.values),
  ),
);

let soundFont;
beforeAll(async () => {
  soundFont = await SoundFontPlayer.load();
});

async function renderNote(sound, pitch) {
  const render = await createNoteRenderer(
    { role: 'lead', sound },
    getPresetSpec('house-vocal'),
    soundFont,
  );
  return render({ pitch, durationSec: 0.6, isSoft: false });
}

describe.each(Object.entries(INSTRUMENTS))('%s', (_, { sound, roles }) => {
  const pitch = roles.includes('bass') ? 36 : 69;
  let samples;
  beforeAll(async () => {
    const [left, right] = await renderNote(sound, pitch);
    samples = left.map((sample, frame) => sample + right[frame]);
  });

  it('is in tune', () => {
    expect(
      measurePitchErrorCents(sliceSeconds(samples, 0.1, 0.5), pitch),
    ).toBeLessThan(15);
  });

  if (roles.includes('bass')) {
    it('has harmonics within 20 dB in the range of a phone speaker', () => {
      expect(measurePhoneBandDb(samples)).toBeGreaterThan(-20);
    });
  }

  it('starts and ends without a click', () => {
    const edgeLevel = Math.max(Math.abs(samples[0]), Math.abs(samples.at(-1)));

    expect(edgeLevel).toBeLessThan(0.02 * measurePeak([samples, samples]));
  });
});

it.each([...DRUM_SOUNDS])('starts the drum %j within 10 ms', async sound => {
  const pcm = await renderNote(sound, 0);

  expect(
    measurePeak(pcm.map(samples => sliceSeconds(samples, 0, 0.01))),
  ).toBeGreaterThan(0.05 * measurePeak(pcm));
});

it('renders a high sawtooth without aliasing', async () => {
  const sound = {
    type: 'synth',
    oscillators: [{ waveform: 'saw', gain: 1 }],
    filter: { cutoffHz: 20000, q: 0.7, envelopeOctaves: 0, decaySec: 1 },
    envelope: {
      attackSec: 0.001,
      decaySec: 1,
      sustainLevel: 1,
      releaseSec: 0.01,
    },
  };
  const [samples] = await renderNote(sound, 105);

  // A7 is 3520 Hz. Its ninth harmonic would fold to 44100 - 31680 Hz.
  expect(measureAmplitude(samples, 2 * 3520)).toBeCloseTo(1 / 2, 1);
  expect(measureAmplitude(samples, 12420)).toBeLessThan(1e-4);
});
