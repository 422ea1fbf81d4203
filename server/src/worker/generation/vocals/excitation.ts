import { Midi } from 'tonal';
import { Biquad } from '../../dsp/Biquad.js';
import { SAMPLE_RATE } from '../../pcm.js';
import { createNoise } from '../mixing/signal.js';
import { Random } from '../random.js';
import { convertSecToFrames } from '../timing.js';
import type { Segment } from './alignment.js';

const UNVOICED_PHONEMES = ['p', 't', 'k', 'f', 'th', 's', 'sh', 'ch', 'hh'];
const VOICED_FRICATIVES = ['z', 'zh', 'jh', 'v', 'dh'];
/** Gains of the glottal pulses, of full-band noise and of high-passed breath noise. */
const SOURCE_GAINS = {
  voiced: { pulse: 1, noise: 0, breath: 0.35 },
  voicedFricative: { pulse: 0.75, noise: 0, breath: 0.9 },
  unvoiced: { pulse: 0, noise: 1, breath: 0 },
};
const NOISE_FRAME_COUNT = 2 ** 16;
const FRICATIVE_NOISE = createFilteredNoise(450);
const BREATH_NOISE = createFilteredNoise(3500);
/** Per-frame coefficient of the crossfade between sources; a time constant of 4.5 ms. */
const GAIN_SMOOTHING = 0.005;
const SINC_RADIUS = 6;

/** Returns the source of a source-filter model: pulses at the pitch, or noise, with a flat spectrum of unit power. */
export function createExcitation(
  segments: Segment[],
  getPitch: (timeSec: number) => number,
  random: Random,
): Float32Array {
  const frameCount = convertSecToFrames(segments[segments.length - 1].endSec);
  const excitation = createPulseTrain(frameCount, getPitch);
  const noiseOffset = random.nextInt(0, NOISE_FRAME_COUNT);
  const gains = { pulse: 0, noise: 0, breath: 0 };
  let frame = convertSecToFrames(segments[0].startSec);
  excitation.fill(0, 0, frame);
  for (const { source, endSec } of segments) {
    const target = getSourceGains(source.name);
    for (
      const endFrame = convertSecToFrames(endSec);
      frame < endFrame;
      frame++
    ) {
      gains.pulse += GAIN_SMOOTHING * (target.pulse - gains.pulse);
      gains.noise += GAIN_SMOOTHING * (target.noise - gains.noise);
      gains.breath += GAIN_SMOOTHING * (target.breath - gains.breath);
      const noiseFrame = (frame + noiseOffset) % NOISE_FRAME_COUNT;
      excitation[frame] =
        gains.pulse * excitation[frame] +
        gains.noise * FRICATIVE_NOISE[noiseFrame] +
        gains.breath * BREATH_NOISE[noiseFrame];
    }
  }
  return excitation;
}

function createFilteredNoise(highPassHz: number): Float32Array {
  const noise = createNoise(NOISE_FRAME_COUNT, new Random(highPassHz));
  new Biquad('highpass', highPassHz).processBlock(noise);
  return noise;
}

function getSourceGains(phonemeName: string) {
  if (UNVOICED_PHONEMES.includes(phonemeName)) return SOURCE_GAINS.unvoiced;
  return VOICED_FRICATIVES.includes(phonemeName)
    ? SOURCE_GAINS.voicedFricative
    : SOURCE_GAINS.voiced;
}

/** Each pulse is a windowed sinc at a fractional frame, so the pitch is exact and does not alias. */
function createPulseTrain(
  frameCount: number,
  getPitch: (timeSec: number) => number,
): Float32Array {
  const pulses = new Float32Array(frameCount);
  for (let position = SINC_RADIUS; position < frameCount - SINC_RADIUS;) {
    const periodFrames =
      SAMPLE_RATE / Midi.midiToFreq(getPitch(position / SAMPLE_RATE));
    for (
      let frame = Math.ceil(position - SINC_RADIUS);
      frame < position + SINC_RADIUS;
      frame++
    ) {
      const angle = Math.PI * (frame - position);
      const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
      pulses[frame] +=
        (Math.sqrt(periodFrames) * sinc * (1 + Math.cos(angle / SINC_RADIUS))) /
        2;
    }
    position += periodFrames;
  }
  return pulses;
}
