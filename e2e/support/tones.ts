import { HEADROOM_GAIN } from '../../src/audio/mixer/SoftClipper';
import { expect } from './test';

/** Each stem of a fixture track is one sine. */
const STEM_TONES_HZ = {
  vocal: 880,
  drums: 1760,
  bass: 110,
  melody: 440,
};

const SAMPLE_RATE = 48_000;
const WINDOW_FRAMES = 9600;
/** Longer than a beat, because the drums sound only on the beat. */
const CAPTURE_FRAMES = 3 * WINDOW_FRAMES;
/** -44 dBFS before the master gain, which is `HEADROOM_GAIN` by default. */
const AUDIBLE_AMPLITUDE = 0.006 * HEADROOM_GAIN;

/** Returns the largest Hann-windowed DFT magnitude at `frequencyHz` over half-overlapping windows. */
function measureToneAmplitude(samples, frequencyHz) {
  let amplitude = 0;
  for (
    let start = 0;
    start + WINDOW_FRAMES <= samples.length;
    start += WINDOW_FRAMES / 2
  ) {
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < WINDOW_FRAMES; index++) {
      const sample =
        samples[start + index] *
        Math.sin((Math.PI * index) / WINDOW_FRAMES) ** 2;
      const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE;
      real += sample * Math.cos(phase);
      imaginary += sample * Math.sin(phase);
    }
    amplitude = Math.max(
      amplitude,
      (4 * Math.hypot(real, imaginary)) / WINDOW_FRAMES,
    );
  }
  return amplitude;
}

export function findAudibleTones(samples, tonesHz = STEM_TONES_HZ) {
  return Object.keys(tonesHz).filter(
    name => measureToneAmplitude(samples, tonesHz[name]) > AUDIBLE_AMPLITUDE,
  );
}

function captureChannel(page, frameCount, channelIndex) {
  return page.evaluate(
    async ([count, index]) =>
      (await window.previewServices.audioBackend.captureOutput(count))[index],
    [frameCount, channelIndex],
  );
}

/** Returns the peak amplitude of the next 100 ms of the left output channel. */
export async function measureOutputPeak(page) {
  return Math.max(...(await captureChannel(page, SAMPLE_RATE / 10, 0)));
}

/** Waits until exactly the tones named in `expectedNames` reach the speakers. */
export async function expectAudibleTones(
  page,
  expectedNames,
  { tonesHz = STEM_TONES_HZ, channelIndex = 0 } = {},
) {
  async function captureTones() {
    const samples = await captureChannel(page, CAPTURE_FRAMES, channelIndex);
    return findAudibleTones(samples, tonesHz);
  }
  await expect.poll(captureTones, { intervals: [0] }).toEqual(expectedNames);
}
