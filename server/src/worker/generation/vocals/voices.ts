import type { VoiceName } from '../style/style.js';

export interface Voice {
  fliteVoice: 'rms' | 'slt';
  /** The constant pitch of the analysed speech. A low one samples the formants densely. */
  speechHz: number;
  /** MIDI pitches around which each kind of line lies. */
  hookPitch: number;
  versePitch: number;
  rapPitch: number;
}

export const VOICES: Record<VoiceName, Voice> = {
  female: {
    fliteVoice: 'slt',
    speechHz: 125,
    hookPitch: 63,
    versePitch: 59,
    rapPitch: 54,
  },
  male: {
    fliteVoice: 'rms',
    speechHz: 100,
    hookPitch: 53,
    versePitch: 50,
    rapPitch: 45,
  },
};
