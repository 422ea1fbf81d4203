import { Biquad } from '../../src/worker/dsp/Biquad.js';
import { SAMPLE_RATE, type StereoPcm } from '../../src/worker/pcm.js';

const BEATS_PER_BAR = 4;
/** One chord a bar, in semitones above the tonic: I-IV-V-I and i-iv-v-i. */
// prettier-ignore
const PROGRESSIONS = {
  major: [[0, 4, 7], [5, 9, 12], [7, 11, 14], [0, 4, 7]],
  minor: [[0, 3, 7], [5, 8, 12], [7, 10, 14], [0, 3, 7]],
};
const HARMONIC_COUNT = 4;
const RELEASE_SEC = 0.02;

interface TrackOptions {
  bpm: number;
  durationSec: number;
  /** The silence before the first beat. */
  startSec?: number;
  /** The beats before the first downbeat. */
  pickupBeatCount?: number;
  /** A MIDI note number; a fraction detunes the track. */
  tonicNote?: number;
  mode?: keyof typeof PROGRESSIONS;
  offBeatHatGain?: number;
}

/** Synthesizes a backbeat with eighth-note hi-hats, a bass and chords, on an exactly known grid. */
export function synthesizeTrack({
  bpm,
  durationSec,
  startSec = 0,
  pickupBeatCount = 0,
  tonicNote = 57,
  mode = 'minor',
  offBeatHatGain = 0.05,
}: TrackOptions): StereoPcm {
  const beatSec = 60 / bpm;
  const samples = new Float32Array(Math.round(durationSec * SAMPLE_RATE));
  const kick = synthesizeKick();
  const snare = synthesizeNoiseBurst(new Biquad('bandpass', 1800), 0.04);
  const hat = synthesizeNoiseBurst(new Biquad('highpass', 7000), 0.02);
  const chords = PROGRESSIONS[mode].map(intervals => {
    const notes = intervals.map(interval => tonicNote + interval);
    return synthesizeChord([notes[0] - 24, ...notes], BEATS_PER_BAR * beatSec);
  });

  for (let beat = 0; startSec + beat * beatSec < durationSec; beat++) {
    const timeSec = startSec + beat * beatSec;
    const barBeat = beat - pickupBeatCount;
    addSound(samples, barBeat % 2 === 0 ? kick : snare, timeSec, 0.5);
    addSound(samples, hat, timeSec, 0.05);
    addSound(samples, hat, timeSec + beatSec / 2, offBeatHatGain);
    if (barBeat % BEATS_PER_BAR === 0) {
      const chord = chords[(barBeat / BEATS_PER_BAR) % chords.length];
      addSound(samples, chord, timeSec, 0.06);
    }
  }
  return [samples, samples];
}

/** Returns the same white noise on every call, from a Park-Miller generator. */
export function synthesizeNoise(durationSec: number): Float32Array {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return renderSignal(durationSec, () => {
    state = (state * 48271) % modulus;
    return (2 * state) / modulus - 1;
  });
}

export function synthesizeChord(
  notes: number[],
  durationSec: number,
): Float32Array {
  const frequenciesHz = notes.map(note => 440 * 2 ** ((note - 69) / 12));
  return renderSignal(durationSec, timeSec => {
    let sample = 0;
    for (const frequencyHz of frequenciesHz) {
      for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
        sample +=
          Math.sin(2 * Math.PI * harmonic * frequencyHz * timeSec) / harmonic;
      }
    }
    return sample * Math.min(1, (durationSec - timeSec) / RELEASE_SEC);
  });
}

/** A decaying sine that sweeps from 150 Hz down to 50 Hz. */
function synthesizeKick(): Float32Array {
  return renderSignal(0.3, timeSec => {
    const cycleCount = 50 * timeSec + 3 * (1 - Math.exp(-timeSec / 0.03));
    return Math.sin(2 * Math.PI * cycleCount) * Math.exp(-timeSec / 0.05);
  });
}

function synthesizeNoiseBurst(filter: Biquad, decaySec: number): Float32Array {
  return synthesizeNoise(8 * decaySec).map((sample, frame) =>
    filter.processSample(sample * Math.exp(-frame / SAMPLE_RATE / decaySec)),
  );
}

function renderSignal(
  durationSec: number,
  getSample: (timeSec: number) => number,
): Float32Array {
  return new Float32Array(Math.round(durationSec * SAMPLE_RATE)).map(
    (_, frame) => getSample(frame / SAMPLE_RATE),
  );
}

function addSound(
  output: Float32Array,
  sound: Float32Array,
  startSec: number,
  gain: number,
): void {
  const startFrame = Math.round(startSec * SAMPLE_RATE);
  const frameCount = Math.min(sound.length, output.length - startFrame);
  for (let frame = 0; frame < frameCount; frame++) {
    output[startFrame + frame] += gain * sound[frame];
  }
}
