import type { GenreName } from '../style/style.js';
import { AFROBEATS } from './afrobeats.js';
import { DRUM_AND_BASS } from './drumAndBass.js';
import type { Genre } from './genre.js';
import { HIP_HOP } from './hipHop.js';
import { HOUSE } from './house.js';
import { TECH_HOUSE } from './techHouse.js';
import { TRAP } from './trap.js';

export const GENRES: Record<GenreName, Genre> = {
  house: HOUSE,
  techHouse: TECH_HOUSE,
  afrobeats: AFROBEATS,
  hipHop: HIP_HOP,
  trap: TRAP,
  drumAndBass: DRUM_AND_BASS,
};
