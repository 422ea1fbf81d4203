import { Biquad } from '../../dsp/Biquad.js';
import { SAMPLE_RATE, type StereoPcm } from '../../pcm.js';
import {
  addSamples,
  applyFadeOut,
  createNoise,
  interpolateFrequency,
  mapChannels,
  multiplySamples,
} from '../mixing/signal.js';
import { SweptFilter } from '../mixing/SweptFilter.js';
import type { Random } from '../random.js';
import { convertSecToFrames } from '../timing.js';
import type { NoiseSound } from './sound.js';

interface NoisePatch {
  /** Defaults to the note's duration. */
  lengthSec?: number;
  highPassHz: number;
  lowPassHz: [start: number, end: number];
  q: number;
  /** Level of the side signal relative to the mid signal. */
  width: number;
  getGain(progress: number, timeSec: number): number;
}

const END_FADE_SEC = 0.01;
const CLAP = {
  burstCount: 3,
  burstIntervalSec: 0.009,
  burstDecaySec: 0.004,
  tailDecaySec: 0.05,
};

/** A drum machine's clap: short bursts, as of several hands, and then a tail. */
function getClapGain(_progress: number, timeSec: number): number {
  const tailSec = timeSec - (CLAP.burstCount - 1) * CLAP.burstIntervalSec;
  return tailSec < 0
    ? Math.exp(-(timeSec % CLAP.burstIntervalSec) / CLAP.burstDecaySec)
    : Math.exp(-tailSec / CLAP.tailDecaySec);
}

const NOISE_PATCHES: Record<NoiseSound['name'], NoisePatch> = {
  clap: {
    lengthSec: 0.25,
    highPassHz: 850,
    lowPassHz: [3600, 1500],
    q: 0.6,
    width: 0.45,
    getGain: getClapGain,
  },
  riser: {
    highPassHz: 300,
    lowPassHz: [500, 13000],
    q: 3,
    width: 0.8,
    getGain: progress => progress ** 1.2,
  },
  downlifter: {
    highPassHz: 400,
    lowPassHz: [11000, 700],
    q: 2,
    width: 0.9,
    getGain: progress => (1 - progress) ** 2,
  },
  tapeHiss: {
    highPassHz: 400,
    lowPassHz: [7000, 7000],
    q: 0.4,
    width: 0.6,
    getGain: () => 1,
  },
  impact: {
    lengthSec: 2.2,
    highPassHz: 30,
    lowPassHz: [160, 35],
    q: 3,
    width: 0.1,
    getGain: progress => (1 - progress) ** 3,
  },
};

/** Renders white noise through a swept resonant filter and an envelope. */
export function renderNoiseSound(
  { name }: NoiseSound,
  durationSec: number,
  random: Random,
): StereoPcm {
  const {
    lengthSec = durationSec,
    highPassHz,
    lowPassHz,
    q,
    width,
    getGain,
  } = NOISE_PATCHES[name];
  const frameCount = convertSecToFrames(lengthSec);
  const mid = createNoise(frameCount, random);
  const side = createNoise(frameCount, random);
  const gains = mid.map((_, frame) =>
    getGain(frame / frameCount, frame / SAMPLE_RATE),
  );
  applyFadeOut(gains, convertSecToFrames(END_FADE_SEC));
  return mapChannels(channel => {
    const samples = mid.slice();
    addSamples(samples, side, channel === 0 ? width : -width);
    new Biquad('highpass', highPassHz).processBlock(samples);
    new SweptFilter('lowpass', q).processBlock(samples, frame =>
      interpolateFrequency(...lowPassHz, frame / frameCount),
    );
    multiplySamples(samples, gains);
    return samples;
  });
}
