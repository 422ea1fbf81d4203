export const GENRE_NAMES = [
  'house',
  'techHouse',
  'afrobeats',
  'hipHop',
  'trap',
  'drumAndBass',
] as const;
export const MOODS = [
  'uplifting',
  'mellow',
  'melancholic',
  'dark',
  'aggressive',
] as const;
export const ENERGIES = ['low', 'medium', 'high'] as const;
export const THEMES = [
  'love',
  'heartbreak',
  'night',
  'dance',
  'summer',
  'ambition',
  'freedom',
  'space',
  'rain',
  'ocean',
  'home',
  'darkness',
] as const;
export const VOICE_NAMES = ['female', 'male'] as const;
export const DELIVERIES = ['sung', 'rap'] as const;

/** The groups of sounds that a description can request or exclude. */
export const INSTRUMENT_FAMILIES = [
  'piano',
  'electricPiano',
  'organ',
  'guitar',
  'strings',
  'harp',
  'brass',
  'saxophone',
  'flute',
  'choir',
  'bells',
  'marimba',
  'vibraphone',
  'kalimba',
  'steelDrum',
  'synth',
  'pad',
  'acidBass',
  'bass808',
  'reeseBass',
  'wobbleBass',
  'logDrum',
  'bassGuitar',
  'bass',
  'drums',
  'kick',
  'snare',
  'clap',
  'hiHat',
  'percussion',
] as const;

export type GenreName = (typeof GENRE_NAMES)[number];
export type Mood = (typeof MOODS)[number];
export type Energy = (typeof ENERGIES)[number];
export type Theme = (typeof THEMES)[number];
export type VoiceName = (typeof VOICE_NAMES)[number];
export type Delivery = (typeof DELIVERIES)[number];
export type InstrumentFamily = (typeof INSTRUMENT_FAMILIES)[number];

/** What a description asks for. */
export interface Style {
  genre: GenreName;
  mood: Mood;
  energy: Energy;
  theme: Theme;
  voice: VoiceName;
  delivery: Delivery;
  requestedFamilies: InstrumentFamily[];
  excludedFamilies: InstrumentFamily[];
}
