import { Midi } from 'tonal';
import { createStereoPcm, SAMPLE_RATE, type StereoPcm } from '../../pcm.js';
import {
  applyFadeOut,
  applySaturation,
  computePanGains,
  convertSemitonesToRatio,
  multiplySamples,
} from '../mixing/signal.js';
import { SweptFilter } from '../mixing/SweptFilter.js';
import type { Random } from '../random.js';
import { convertSecToFrames } from '../timing.js';
import type {
  Envelope,
  NoteParameters,
  Oscillator,
  SynthSound,
} from './sound.js';
import { createWavetable, WAVETABLE_SIZE } from './wavetable.js';

const PITCH_INTERVAL_FRAMES = 32;
const PITCH_DROP_SEC = 0.012;
const GLIDE_SEC = 0.05;
const VIBRATO_HZ = 5.5;
const VIBRATO_FADE_SEC = 0.4;
const SOFT_NOTE_OCTAVES = -0.5;

interface SynthSettings {
  stepSec: number;
  brightnessOctaves: number;
  /** Decides the start phases of detuned oscillators. */
  random: Random;
}

export function renderSynthNote(
  sound: SynthSound,
  note: NoteParameters,
  settings: SynthSettings,
): StereoPcm {
  const frameCount = convertSecToFrames(
    note.durationSec + sound.envelope.releaseSec,
  );
  const frequenciesHz = computeFrequencies(sound, note, frameCount);
  const pcm = createStereoPcm(frameCount);
  for (const oscillator of sound.oscillators) {
    // Tuned oscillators start in phase, which gives every bass note the same attack.
    const startPhase = Number.isInteger(oscillator.semitones ?? 0)
      ? 0
      : settings.random.nextFloat();
    addOscillator(pcm, oscillator, frequenciesHz, startPhase);
  }
  for (const samples of pcm) {
    new SweptFilter('lowpass', sound.filter.q).processBlock(samples, frame =>
      computeCutoffHz(sound, note, settings, frame / SAMPLE_RATE),
    );
    if (sound.drive) applySaturation(samples, sound.drive);
  }
  if (sound.subGain)
    addOscillator(
      pcm,
      { waveform: 'sine', gain: sound.subGain },
      frequenciesHz,
      0,
    );
  const gains = computeEnvelope(sound.envelope, frameCount);
  for (const samples of pcm) multiplySamples(samples, gains);
  return pcm;
}

/** Returns the fundamental frequency for each interval of `PITCH_INTERVAL_FRAMES`. */
function computeFrequencies(
  sound: SynthSound,
  { pitch, glideFromPitch = pitch }: NoteParameters,
  frameCount: number,
): number[] {
  const { pitchDropSemitones = 0, vibratoSemitones = 0 } = sound;
  const [offsetSemitones, settleSec] =
    glideFromPitch === pitch
      ? [pitchDropSemitones, PITCH_DROP_SEC]
      : [glideFromPitch - pitch, GLIDE_SEC];
  return Array.from(
    { length: Math.ceil(frameCount / PITCH_INTERVAL_FRAMES) },
    (_, index) => {
      const timeSec = (index * PITCH_INTERVAL_FRAMES) / SAMPLE_RATE;
      const vibrato =
        Math.min(1, timeSec / VIBRATO_FADE_SEC) *
        Math.sin(2 * Math.PI * VIBRATO_HZ * timeSec);
      return Midi.midiToFreq(
        pitch +
          offsetSemitones * Math.exp(-timeSec / settleSec) +
          vibratoSemitones * vibrato,
      );
    },
  );
}

function addOscillator(
  pcm: StereoPcm,
  oscillator: Oscillator,
  frequenciesHz: number[],
  startPhase: number,
): void {
  const { waveform, semitones = 0, pan = 0, decaySec = Infinity } = oscillator;
  const ratio = convertSemitonesToRatio(semitones);
  const table = createWavetable(
    waveform,
    ratio * Math.max(frequenciesHz[0], frequenciesHz[frequenciesHz.length - 1]),
  );
  const [left, right] = pcm;
  const [leftGain, rightGain] = computePanGains(pan);
  const decayPerFrame = Math.exp(-1 / (decaySec * SAMPLE_RATE));
  let { gain } = oscillator;
  let position = startPhase * WAVETABLE_SIZE;
  let frame = 0;
  for (const frequencyHz of frequenciesHz) {
    const increment = (ratio * frequencyHz * WAVETABLE_SIZE) / SAMPLE_RATE;
    for (
      const endFrame = Math.min(left.length, frame + PITCH_INTERVAL_FRAMES);
      frame < endFrame;
      frame++
    ) {
      const index = Math.floor(position);
      const sample =
        gain *
        (table[index] + (position - index) * (table[index + 1] - table[index]));
      left[frame] += leftGain * sample;
      right[frame] += rightGain * sample;
      gain *= decayPerFrame;
      position += increment;
      if (position >= WAVETABLE_SIZE) position -= WAVETABLE_SIZE;
    }
  }
}

function computeCutoffHz(
  { filter, filterLfo }: SynthSound,
  { isSoft }: NoteParameters,
  settings: SynthSettings,
  timeSec: number,
): number {
  const envelopeOctaves =
    filter.envelopeOctaves * Math.exp(-timeSec / filter.decaySec);
  const lfoOctaves = filterLfo
    ? filterLfo.octaves *
      Math.sin(
        (2 * Math.PI * timeSec) / (filterLfo.periodSteps * settings.stepSec),
      )
    : 0;
  return (
    filter.cutoffHz *
    2 **
      (settings.brightnessOctaves +
        envelopeOctaves +
        lfoOctaves +
        (isSoft ? SOFT_NOTE_OCTAVES : 0))
  );
}

function computeEnvelope(
  { attackSec, decaySec, sustainLevel, releaseSec }: Envelope,
  frameCount: number,
): Float32Array {
  const gains = new Float32Array(frameCount);
  const attackFrameCount = convertSecToFrames(attackSec);
  const decayPerFrame = Math.exp(-1 / (decaySec * SAMPLE_RATE));
  let excess = 1 - sustainLevel;
  for (let frame = 0; frame < frameCount; frame++) {
    gains[frame] =
      Math.min(1, frame / attackFrameCount) * (sustainLevel + excess);
    excess *= decayPerFrame;
  }
  applyFadeOut(gains, convertSecToFrames(releaseSec));
  return gains;
}
