import { GENRES } from '../genres/genres.js';
import {
  INSTRUMENT_NAMES,
  INSTRUMENTS,
  type InstrumentName,
} from '../instruments/instruments.js';
import type { Random } from '../random.js';
import {
  DRUM_ROLES,
  PITCHED_ROLES,
  type PitchedRole,
  type Role,
} from '../roles.js';
import type { TrackSpec } from '../trackSpec.js';
import { MOOD_SETTINGS } from './moods.js';
import type { InstrumentFamily, Style } from './style.js';

/** The families whose exclusion silences whole roles. */
const FAMILY_ROLES: Partial<Record<InstrumentFamily, readonly Role[]>> = {
  bass: ['bass'],
  pad: ['pad'],
  drums: [...DRUM_ROLES, 'snareRoll', 'crash', 'impact'],
  kick: ['kick'],
  snare: ['snare', 'snareRoll'],
  clap: ['clap'],
  hiHat: ['closedHat', 'openHat', 'ride'],
  percussion: ['shaker', 'highPercussion', 'lowPercussion'],
};

export function listMutedRoles({ excludedFamilies }: Style): Role[] {
  return excludedFamilies.flatMap(family => FAMILY_ROLES[family] ?? []);
}

/** Gives each requested instrument a role, and fills the other roles from the genre. */
export function chooseInstruments(
  style: Style,
  random: Random,
): TrackSpec['instruments'] {
  const allowedNames = INSTRUMENT_NAMES.filter(
    name =>
      !INSTRUMENTS[name].families.some(family =>
        style.excludedFamilies.includes(family),
      ),
  );
  const instruments: TrackSpec['instruments'] = {};
  for (const name of chooseRequestedInstruments(style, allowedNames, random)) {
    const freeRole = INSTRUMENTS[name].roles.find(role => !instruments[role]);
    if (freeRole) instruments[freeRole] = name;
  }
  for (const role of PITCHED_ROLES) {
    const unusedNames = allowedNames.filter(
      name => !Object.values(instruments).includes(name),
    );
    instruments[role] ??= chooseDefaultInstrument(
      role,
      style,
      unusedNames,
      random,
    );
  }
  return instruments;
}

/** Returns the instruments with the fewest possible roles first, so that each finds a free one. */
function chooseRequestedInstruments(
  { requestedFamilies }: Style,
  allowedNames: InstrumentName[],
  random: Random,
): InstrumentName[] {
  return (
    requestedFamilies
      // The generic `bass` family resolves to the genre's default instrument.
      .filter(family => family !== 'bass')
      .map(family =>
        allowedNames.filter(name => INSTRUMENTS[name].families[0] === family),
      )
      .filter(names => names.length > 0)
      .map(names => random.pickItem(names))
      .sort(
        (first, second) =>
          INSTRUMENTS[first].roles.length - INSTRUMENTS[second].roles.length,
      )
  );
}

function chooseDefaultInstrument(
  role: PitchedRole,
  { genre, mood }: Style,
  names: InstrumentName[],
  random: Random,
): InstrumentName | undefined {
  const namesForRole = names.filter(name =>
    INSTRUMENTS[name].roles.includes(role),
  );
  const namesForGenre = namesForRole.filter(name =>
    GENRES[genre].instruments[role].includes(name),
  );
  const namesForMood = namesForGenre.filter(
    name => !MOOD_SETTINGS[mood].avoidedInstruments.includes(name),
  );
  const candidates = [namesForMood, namesForGenre, namesForRole].find(
    list => list.length > 0,
  );
  return candidates && random.pickItem(candidates);
}
