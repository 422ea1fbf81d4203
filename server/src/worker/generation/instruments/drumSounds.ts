import type { Sound } from './sound.js';

const STANDARD_KIT_PROGRAM = 0;
const TR808_KIT_PROGRAM = 25;

function selectSample(
  name: string,
  lengthSec: number,
  fundamentalHz?: number,
): Sound {
  return { type: 'sample', name, lengthSec, fundamentalHz };
}

function selectDrum(
  program: number,
  midiNote: number,
  lengthSec: number,
): Sound {
  return { type: 'soundFontDrum', program, midiNote, lengthSec };
}

export const KICKS = {
  house: selectSample('bd_haus', 0.22, 55),
  techno: selectSample('bd_tek', 0.22, 64),
  club: selectSample('bd_sone', 0.26, 47),
  round: selectSample('bd_fat', 0.22, 57),
  acoustic: selectSample('drum_heavy_kick', 0.25),
  punchy: selectSample('bd_zome', 0.2),
  tight: selectSample('bd_zum', 0.13),
};

export const SNARES = {
  acoustic: selectSample('drum_snare_hard', 0.3),
  soft: selectSample('drum_snare_soft', 0.25),
  fat: selectSample('sn_dolf', 0.25),
  bright: selectSample('sn_dub', 0.24),
  loose: selectSample('sn_generic', 0.3),
  electronic: selectSample('elec_hi_snare', 0.16),
  tr808: selectDrum(TR808_KIT_PROGRAM, 38, 0.25),
};

export const CLAPS = {
  hand: selectDrum(STANDARD_KIT_PROGRAM, 39, 0.3),
  wide: { type: 'noise', name: 'clap' },
  fingerSnap: selectSample('perc_snap', 0.2),
} satisfies Record<string, Sound>;

export const CLOSED_HATS = {
  acoustic: selectSample('drum_cymbal_closed', 0.14),
  crisp: selectSample('hat_star', 0.1),
  electronic: selectSample('hat_zap', 0.11),
  dry: selectSample('hat_cab', 0.12),
  airy: selectSample('hat_gnu', 0.14),
  tr808: selectDrum(TR808_KIT_PROGRAM, 42, 0.1),
};

export const OPEN_HATS = {
  acoustic: selectSample('drum_cymbal_open', 0.3),
  bright: selectSample('hat_cats', 0.26),
  short: selectSample('hat_psych', 0.2),
  tr808: selectDrum(TR808_KIT_PROGRAM, 46, 0.32),
};

export const CYMBALS = {
  ride: selectSample('ride_tri', 0.7),
  crash: selectSample('drum_splash_hard', 2.4),
};

export const PERCUSSION = {
  sideStick: selectDrum(STANDARD_KIT_PROGRAM, 37, 0.15),
  tambourine: selectDrum(STANDARD_KIT_PROGRAM, 54, 0.22),
  highBongo: selectDrum(STANDARD_KIT_PROGRAM, 60, 0.2),
  lowBongo: selectDrum(STANDARD_KIT_PROGRAM, 61, 0.22),
  mutedConga: selectDrum(STANDARD_KIT_PROGRAM, 62, 0.16),
  openConga: selectDrum(STANDARD_KIT_PROGRAM, 63, 0.25),
  lowConga: selectDrum(STANDARD_KIT_PROGRAM, 64, 0.28),
  cabasa: selectDrum(STANDARD_KIT_PROGRAM, 69, 0.16),
  maracas: selectDrum(STANDARD_KIT_PROGRAM, 70, 0.14),
  claves: selectDrum(STANDARD_KIT_PROGRAM, 75, 0.12),
  woodBlock: selectDrum(STANDARD_KIT_PROGRAM, 76, 0.12),
  shaker: selectDrum(STANDARD_KIT_PROGRAM, 82, 0.16),
  rim808: selectDrum(TR808_KIT_PROGRAM, 37, 0.1),
  conga808: selectDrum(TR808_KIT_PROGRAM, 63, 0.16),
  tap: selectSample('tbd_perc_tap_2', 0.1),
  tom: selectSample('drum_tom_mid_hard', 0.3),
};
