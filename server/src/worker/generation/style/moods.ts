import type { InstrumentName } from '../instruments/instruments.js';
import type { Energy, Mood } from './style.js';

interface MoodSettings {
  /** Shifts the filter cutoff of every synthesizer. */
  brightnessOctaves: number;
  /** Time in which the reverb of the melody and vocal stems decays by 60 dB. */
  reverbDecaySec: number;
  typicalEnergy: Energy;
  /** Used only when the description requests them. */
  avoidedInstruments: readonly InstrumentName[];
}

export const MOOD_SETTINGS: Record<Mood, MoodSettings> = {
  uplifting: {
    brightnessOctaves: 0.3,
    reverbDecaySec: 2,
    typicalEnergy: 'medium',
    avoidedInstruments: ['darkPad', 'wobbleBass', 'musicBox'],
  },
  mellow: {
    brightnessOctaves: -0.3,
    reverbDecaySec: 2.3,
    typicalEnergy: 'low',
    avoidedInstruments: ['supersaw', 'acidBass', 'wobbleBass', 'brass'],
  },
  melancholic: {
    brightnessOctaves: -0.2,
    reverbDecaySec: 2.8,
    typicalEnergy: 'medium',
    avoidedInstruments: ['steelDrum', 'brass', 'acidBass', 'wobbleBass'],
  },
  dark: {
    brightnessOctaves: -0.25,
    reverbDecaySec: 2.6,
    typicalEnergy: 'medium',
    avoidedInstruments: [
      'steelDrum',
      'marimba',
      'saxophone',
      'housePiano',
      'warmPad',
    ],
  },
  aggressive: {
    brightnessOctaves: 0.4,
    reverbDecaySec: 1.5,
    typicalEnergy: 'high',
    avoidedInstruments: [
      'kalimba',
      'nylonGuitar',
      'vibraphone',
      'electricPiano',
      'uprightBass',
      'warmPad',
    ],
  },
};
