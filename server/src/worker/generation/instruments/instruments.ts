import type { PitchedRole } from '../roles.js';
import type { InstrumentFamily } from '../style/style.js';
import type { Sound, SoundFontSound } from './sound.js';
import { BASS_PATCHES, MELODY_PATCHES } from './synthPatches.js';

export interface Instrument {
  sound: Sound;
  /** A request for the first family selects the instrument. Excluding any family removes it. */
  families: readonly InstrumentFamily[];
  /** The roles that it can take, best first. */
  roles: readonly PitchedRole[];
  /** Shifts the register of its melodies and arpeggios. */
  registerSemitones?: number;
}

function selectProgram(
  program: number,
  releaseSec: number,
  trebleDb: number,
): SoundFontSound {
  return { type: 'soundFont', program, releaseSec, trebleDb };
}

const FINGER_BASS = { ...selectProgram(33, 0.05, 0), drive: 3 };
const UPRIGHT_BASS = { ...selectProgram(32, 0.06, 0), drive: 5 };
/** Its lowest drawbar is an octave below the written pitch. */
const ORGAN = { ...selectProgram(17, 0.08, 4), transposeSemitones: 12 };

// prettier-ignore
const DEFINITIONS = {
  deepBass:       { sound: BASS_PATCHES.deep,           families: ['bass', 'synth'],          roles: ['bass'] },
  organBass:      { sound: BASS_PATCHES.organ,          families: ['bass', 'synth', 'organ'], roles: ['bass'] },
  pluckBass:      { sound: BASS_PATCHES.pluck,          families: ['bass', 'synth'],          roles: ['bass'] },
  acidBass:       { sound: BASS_PATCHES.acid,           families: ['acidBass', 'synth'],      roles: ['bass'] },
  bass808:        { sound: BASS_PATCHES.tr808,          families: ['bass808'],                roles: ['bass'] },
  reeseBass:      { sound: BASS_PATCHES.reese,          families: ['reeseBass', 'synth'],     roles: ['bass'] },
  wobbleBass:     { sound: BASS_PATCHES.wobble,         families: ['wobbleBass', 'synth'],    roles: ['bass'] },
  logDrum:        { sound: BASS_PATCHES.logDrum,        families: ['logDrum'],                roles: ['bass'] },
  fingerBass:     { sound: FINGER_BASS,                 families: ['bassGuitar'],             roles: ['bass'] },
  uprightBass:    { sound: UPRIGHT_BASS,                families: ['bassGuitar'],             roles: ['bass'] },

  grandPiano:     { sound: selectProgram(0, 0.35, 6),   families: ['piano'],                  roles: ['chords', 'lead', 'arpeggio'] },
  housePiano:     { sound: selectProgram(1, 0.15, 5),   families: ['piano'],                  roles: ['chords', 'lead'] },
  electricPiano:  { sound: selectProgram(4, 0.25, 6),   families: ['electricPiano', 'piano'], roles: ['chords', 'lead', 'arpeggio'] },
  organ:          { sound: ORGAN,                       families: ['organ'],                  roles: ['chords', 'lead', 'pad'] },
  nylonGuitar:    { sound: selectProgram(24, 0.3, 6),   families: ['guitar'],                 roles: ['chords', 'lead', 'arpeggio'], registerSemitones: -7 },
  electricGuitar: { sound: selectProgram(27, 0.15, 2),  families: ['guitar'],                 roles: ['chords', 'lead', 'arpeggio'], registerSemitones: -4 },
  strings:        { sound: selectProgram(48, 0.45, 3),  families: ['strings'],                roles: ['pad', 'lead', 'chords'] },
  harp:           { sound: selectProgram(46, 0.6, 6),   families: ['harp'],                   roles: ['lead', 'arpeggio'] },
  brass:          { sound: selectProgram(61, 0.15, -2), families: ['brass'],                  roles: ['lead', 'chords'], registerSemitones: -6 },
  saxophone:      { sound: selectProgram(65, 0.12, -2), families: ['saxophone', 'brass'],     roles: ['lead'], registerSemitones: -7 },
  flute:          { sound: selectProgram(73, 0.15, 3),  families: ['flute'],                  roles: ['lead', 'arpeggio'], registerSemitones: 4 },
  choir:          { sound: selectProgram(52, 0.5, 6),   families: ['choir'],                  roles: ['pad', 'chords'] },
  musicBox:       { sound: selectProgram(10, 0.6, 0),   families: ['bells'],                  roles: ['lead', 'arpeggio'], registerSemitones: 5 },
  vibraphone:     { sound: selectProgram(11, 0.5, 6),   families: ['vibraphone'],             roles: ['lead', 'arpeggio', 'chords'] },
  marimba:        { sound: selectProgram(12, 0.3, 6),   families: ['marimba'],                roles: ['lead', 'arpeggio', 'chords'] },
  kalimba:        { sound: selectProgram(108, 0.4, 6),  families: ['kalimba'],                roles: ['lead', 'arpeggio'] },
  steelDrum:      { sound: selectProgram(114, 0.3, 3),  families: ['steelDrum'],              roles: ['lead', 'arpeggio'] },

  synthStab:      { sound: MELODY_PATCHES.stab,         families: ['synth'],                  roles: ['chords', 'lead'], registerSemitones: -7 },
  supersaw:       { sound: MELODY_PATCHES.supersaw,     families: ['synth'],                  roles: ['lead', 'chords'] },
  synthPluck:     { sound: MELODY_PATCHES.pluck,        families: ['synth'],                  roles: ['lead', 'arpeggio', 'chords'] },
  squareLead:     { sound: MELODY_PATCHES.squareLead,   families: ['synth'],                  roles: ['lead', 'arpeggio'] },
  synthBell:      { sound: MELODY_PATCHES.bell,         families: ['bells', 'synth'],         roles: ['lead', 'arpeggio'], registerSemitones: 3 },
  warmPad:        { sound: MELODY_PATCHES.warmPad,      families: ['pad', 'synth'],           roles: ['pad'] },
  darkPad:        { sound: MELODY_PATCHES.darkPad,      families: ['pad', 'synth'],           roles: ['pad'] },
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof DEFINITIONS;

export const INSTRUMENTS: Record<InstrumentName, Instrument> = DEFINITIONS;
export const INSTRUMENT_NAMES = Object.keys(DEFINITIONS) as InstrumentName[];
