export const DRUM_ROLES = [
  'kick',
  'snare',
  'clap',
  'rim',
  'closedHat',
  'openHat',
  'ride',
  'shaker',
  'highPercussion',
  'lowPercussion',
  'tom',
] as const;

export const PITCHED_ROLES = [
  'bass',
  'chords',
  'lead',
  'pad',
  'arpeggio',
] as const;

export type DrumRole = (typeof DRUM_ROLES)[number];
export type PitchedRole = (typeof PITCHED_ROLES)[number];
type TransitionRole = 'snareRoll' | 'crash' | 'riser' | 'downlifter' | 'impact';

/** A part's function in the arrangement, which decides when it plays and how it is mixed. */
export type Role = DrumRole | PitchedRole | TransitionRole | 'tapeHiss';
