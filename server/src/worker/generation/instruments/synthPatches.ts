import type { Oscillator, SynthSound, Waveform } from './sound.js';

/** Returns detuned copies of a waveform, spread evenly in pitch and across `width` of the stereo field. */
function createUnison(
  waveform: Waveform,
  voiceCount: number,
  detuneCents: number,
  width: number,
): Oscillator[] {
  return Array.from({ length: voiceCount }, (_, index) => {
    const position = (2 * index) / (voiceCount - 1) - 1;
    return {
      waveform,
      gain: 1 / Math.sqrt(voiceCount),
      semitones: (position * detuneCents) / 100,
      pan: position * width,
    };
  });
}

export const BASS_PATCHES = {
  deep: {
    type: 'synth',
    oscillators: [
      { waveform: 'saw', gain: 0.6 },
      { waveform: 'triangle', gain: 0.4, semitones: 12 },
    ],
    filter: { cutoffHz: 480, q: 1, envelopeOctaves: 1.6, decaySec: 0.09 },
    envelope: {
      attackSec: 0.004,
      decaySec: 0.3,
      sustainLevel: 0.75,
      releaseSec: 0.03,
    },
    drive: 1.4,
    subGain: 0.3,
  },
  organ: {
    type: 'synth',
    oscillators: [
      { waveform: 'triangle', gain: 0.8, semitones: 12 },
      { waveform: 'sine', gain: 0.4, semitones: 24 },
      { waveform: 'sine', gain: 0.6, semitones: 31, decaySec: 0.14 },
    ],
    filter: { cutoffHz: 1600, q: 0.7, envelopeOctaves: 1, decaySec: 0.05 },
    envelope: {
      attackSec: 0.003,
      decaySec: 0.2,
      sustainLevel: 0.6,
      releaseSec: 0.03,
    },
    drive: 1.1,
    subGain: 0.8,
  },
  pluck: {
    type: 'synth',
    oscillators: [
      { waveform: 'square', gain: 0.6 },
      { waveform: 'saw', gain: 0.45, semitones: 12 },
    ],
    filter: { cutoffHz: 340, q: 1.6, envelopeOctaves: 3, decaySec: 0.06 },
    envelope: {
      attackSec: 0.003,
      decaySec: 0.16,
      sustainLevel: 0.55,
      releaseSec: 0.025,
    },
    drive: 1.6,
    subGain: 0.45,
  },
  acid: {
    type: 'synth',
    oscillators: [{ waveform: 'saw', gain: 0.5, semitones: 12 }],
    filter: { cutoffHz: 420, q: 6, envelopeOctaves: 2.6, decaySec: 0.11 },
    envelope: {
      attackSec: 0.003,
      decaySec: 0.25,
      sustainLevel: 0.6,
      releaseSec: 0.02,
    },
    drive: 2,
    subGain: 1.2,
  },
  tr808: {
    type: 'synth',
    oscillators: [
      { waveform: 'sine', gain: 1 },
      { waveform: 'sine', gain: 0.3, semitones: 12 },
      { waveform: 'triangle', gain: 0.4, semitones: 24, decaySec: 0.9 },
    ],
    filter: { cutoffHz: 1200, q: 0.7, envelopeOctaves: 1, decaySec: 0.05 },
    envelope: {
      attackSec: 0.003,
      decaySec: 0.8,
      sustainLevel: 0.3,
      releaseSec: 0.04,
    },
    drive: 3,
    pitchDropSemitones: 9,
  },
  reese: {
    type: 'synth',
    oscillators: createUnison('sawOvertones', 3, 24, 0.35),
    filter: { cutoffHz: 750, q: 1, envelopeOctaves: 0.8, decaySec: 0.4 },
    envelope: {
      attackSec: 0.008,
      decaySec: 1,
      sustainLevel: 0.9,
      releaseSec: 0.04,
    },
    drive: 1.3,
    subGain: 1.2,
  },
  wobble: {
    type: 'synth',
    oscillators: [
      ...createUnison('sawOvertones', 2, 30, 0.4),
      { waveform: 'square', gain: 0.5, semitones: 12 },
    ],
    filter: { cutoffHz: 650, q: 3, envelopeOctaves: 0, decaySec: 1 },
    envelope: {
      attackSec: 0.005,
      decaySec: 1,
      sustainLevel: 0.9,
      releaseSec: 0.03,
    },
    filterLfo: { octaves: 1.7, periodSteps: 3 },
    drive: 2.2,
    subGain: 2,
  },
  logDrum: {
    type: 'synth',
    oscillators: [
      { waveform: 'sine', gain: 1 },
      { waveform: 'square', gain: 0.8, semitones: 12, decaySec: 0.1 },
      { waveform: 'sine', gain: 0.9, semitones: 31, decaySec: 0.06 },
    ],
    filter: { cutoffHz: 700, q: 1.4, envelopeOctaves: 1.6, decaySec: 0.03 },
    envelope: {
      attackSec: 0.002,
      decaySec: 0.22,
      sustainLevel: 0.15,
      releaseSec: 0.05,
    },
    drive: 1.8,
    pitchDropSemitones: 4,
  },
} satisfies Record<string, SynthSound>;

export const MELODY_PATCHES = {
  stab: {
    type: 'synth',
    oscillators: [
      ...createUnison('saw', 3, 11, 0.7),
      { waveform: 'square', gain: 0.4 },
    ],
    filter: { cutoffHz: 1300, q: 1.4, envelopeOctaves: 2.6, decaySec: 0.09 },
    envelope: {
      attackSec: 0.002,
      decaySec: 0.18,
      sustainLevel: 0.35,
      releaseSec: 0.12,
    },
  },
  supersaw: {
    type: 'synth',
    oscillators: createUnison('saw', 7, 19, 0.85),
    filter: { cutoffHz: 4200, q: 0.8, envelopeOctaves: 1.2, decaySec: 0.2 },
    envelope: {
      attackSec: 0.005,
      decaySec: 0.3,
      sustainLevel: 0.65,
      releaseSec: 0.18,
    },
  },
  pluck: {
    type: 'synth',
    oscillators: [
      ...createUnison('saw', 2, 8, 0.7),
      { waveform: 'square', gain: 0.6 },
    ],
    filter: { cutoffHz: 1000, q: 1.3, envelopeOctaves: 3.3, decaySec: 0.08 },
    envelope: {
      attackSec: 0.002,
      decaySec: 0.18,
      sustainLevel: 0.12,
      releaseSec: 0.2,
    },
  },
  squareLead: {
    type: 'synth',
    oscillators: [
      { waveform: 'square', gain: 1.4 },
      ...createUnison('saw', 2, 7, 0.6),
    ],
    filter: { cutoffHz: 2300, q: 1.2, envelopeOctaves: 1.2, decaySec: 0.12 },
    envelope: {
      attackSec: 0.008,
      decaySec: 0.3,
      sustainLevel: 0.6,
      releaseSec: 0.1,
    },
    vibratoSemitones: 0.15,
  },
  bell: {
    type: 'synth',
    oscillators: [
      { waveform: 'sine', gain: 1 },
      {
        waveform: 'triangle',
        gain: 0.45,
        semitones: 12.05,
        pan: -0.5,
        decaySec: 0.5,
      },
      {
        waveform: 'sine',
        gain: 0.4,
        semitones: 23.95,
        pan: 0.5,
        decaySec: 0.3,
      },
      {
        waveform: 'sine',
        gain: 0.3,
        semitones: 29.2,
        pan: -0.3,
        decaySec: 0.08,
      },
      {
        waveform: 'sine',
        gain: 0.25,
        semitones: 37.9,
        pan: 0.3,
        decaySec: 0.04,
      },
    ],
    filter: { cutoffHz: 9000, q: 0.7, envelopeOctaves: 0, decaySec: 1 },
    envelope: {
      attackSec: 0.002,
      decaySec: 0.5,
      sustainLevel: 0,
      releaseSec: 0.5,
    },
  },
  warmPad: {
    type: 'synth',
    oscillators: createUnison('saw', 5, 13, 0.9),
    filter: { cutoffHz: 2800, q: 0.7, envelopeOctaves: -1.2, decaySec: 0.5 },
    envelope: {
      attackSec: 0.2,
      decaySec: 1,
      sustainLevel: 1,
      releaseSec: 0.45,
    },
  },
  darkPad: {
    type: 'synth',
    oscillators: [
      ...createUnison('square', 2, 9, 0.9),
      ...createUnison('saw', 3, 16, 0.6),
    ],
    filter: { cutoffHz: 1500, q: 1.8, envelopeOctaves: 0, decaySec: 1 },
    envelope: { attackSec: 0.3, decaySec: 1, sustainLevel: 1, releaseSec: 0.5 },
    filterLfo: { octaves: 0.8, periodSteps: 24 },
  },
} satisfies Record<string, SynthSound>;
