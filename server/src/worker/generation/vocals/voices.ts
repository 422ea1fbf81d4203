import type { VoiceName } from '../style/style.js';

export interface Voice {
  fliteVoice: 'rms' | 'slt';
  /** The constant pitch of the analysed speech. A low one samples the formants densely. */
  speechHz: number;
  /** Scales the speech's formant frequencies. */
  formantRatio: number;
  /** MIDI pitches around which each kind of line lies. */
  hookPitch: number;
  versePitch: number;
  rapPitch: number;
}

export const VOICES: Record<VoiceName, Voice> = {
  female: {
    fliteVoice: 'slt',
    speechHz: 125,
    // Slightly lower formants make this voice's sung words more intelligible.
    formantRatio: 0.95,
    hookPitch: 63,
    versePitch: 59,
    rapPitch: 54,
  },
  male: {
    fliteVoice: 'rms',
    speechHz: 100,
    formantRatio: 1,
    hookPitch: 53,
    versePitch: 50,
    rapPitch: 45,
  },
};
