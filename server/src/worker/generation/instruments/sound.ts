export type Waveform = 'sine' | 'triangle' | 'saw' | 'square' | 'sawOvertones';

export interface Oscillator {
  waveform: Waveform;
  gain: number;
  /** Offset from the note's pitch. */
  semitones?: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
  /** Time constant of this oscillator's own decay, for the partials of struck sounds. */
  decaySec?: number;
}

export interface Envelope {
  attackSec: number;
  /** Time constant of the decay toward `sustainLevel`. */
  decaySec: number;
  sustainLevel: number;
  releaseSec: number;
}

/** A subtractive synthesizer: oscillators, low-pass filter, saturation, sub oscillator, envelope. */
export interface SynthSound {
  type: 'synth';
  oscillators: readonly Oscillator[];
  /** The cutoff starts `envelopeOctaves` above `cutoffHz` and decays to it. */
  filter: {
    cutoffHz: number;
    q: number;
    envelopeOctaves: number;
    decaySec: number;
  };
  envelope: Envelope;
  filterLfo?: { octaves: number; periodSteps: number };
  drive?: number;
  /** Gain of a centred sine that bypasses the filter and the saturation. */
  subGain?: number;
  /** The note starts this far above its pitch and falls within a few cycles, like a drum head. */
  pitchDropSemitones?: number;
  vibratoSemitones?: number;
}

export interface SoundFontSound {
  type: 'soundFont';
  /** General MIDI program, from 0. */
  program: number;
  releaseSec: number;
  /** Corrects a program that does not sound at its written pitch. */
  transposeSemitones?: number;
  /** A high shelf for programs that sound dull beside synthesizers. */
  trebleDb: number;
  /** Saturation at the peak of a note, which gives a bass harmonics and sustain. */
  drive?: number;
}

export interface SoundFontDrumSound {
  type: 'soundFontDrum';
  /** General MIDI drum kit program. */
  program: number;
  midiNote: number;
  lengthSec: number;
}

interface SampleSound {
  type: 'sample';
  name: string;
  lengthSec: number;
  /** Fundamental of a sample that is tuned to the track's key. */
  fundamentalHz?: number;
}

export interface NoiseSound {
  type: 'noise';
  name: 'clap' | 'riser' | 'downlifter' | 'impact' | 'tapeHiss';
}

export type Sound =
  SynthSound | SoundFontSound | SoundFontDrumSound | SampleSound | NoiseSound;

/** Everything about a note that changes its waveform. */
export interface NoteParameters {
  /** MIDI note number; for a drum, a transposition in semitones. */
  pitch: number;
  durationSec: number;
  /** A soft note is darker. Its level is the mixer's concern. */
  isSoft: boolean;
  glideFromPitch?: number;
}
