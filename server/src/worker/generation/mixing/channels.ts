import type { StemName } from '../../../models/stems.js';
import type { Role } from '../roles.js';
import type { Energy } from '../style/style.js';
import type { TrackSpec } from '../trackSpec.js';

export interface ChannelSettings {
  stem: StemName;
  /** The part's loudness while it plays, relative to the whole mix in a drop. */
  levelDb: number;
  /** Leaves the range below to the kick and the bass. */
  highPassHz: number;
  pan: number;
  /** Pitched notes are panned by up to this much more, according to their pitch. */
  spread: number;
  reverbSend: number;
  delaySend: number;
  /** The largest random deviation from the grid, and the delay between a chord's notes. */
  timingMs: number;
}

// prettier-ignore
export const CHANNELS: Record<Role, ChannelSettings> = {
  kick:           { stem: 'drums',  levelDb: -4.5,  highPassHz: 20,  pan: 0,     spread: 0,    reverbSend: 0,    delaySend: 0,    timingMs: 0 },
  snare:          { stem: 'drums',  levelDb: -12,   highPassHz: 130, pan: 0,     spread: 0,    reverbSend: 0.2,  delaySend: 0,    timingMs: 1 },
  clap:           { stem: 'drums',  levelDb: -12,   highPassHz: 300, pan: 0,     spread: 0,    reverbSend: 0.3,  delaySend: 0,    timingMs: 1.5 },
  rim:            { stem: 'drums',  levelDb: -18,   highPassHz: 250, pan: -0.15, spread: 0,    reverbSend: 0.3,  delaySend: 0,    timingMs: 2 },
  closedHat:      { stem: 'drums',  levelDb: -17,   highPassHz: 900, pan: 0.25,  spread: 0,    reverbSend: 0.1,  delaySend: 0,    timingMs: 2 },
  openHat:        { stem: 'drums',  levelDb: -15.5, highPassHz: 900, pan: -0.1,  spread: 0,    reverbSend: 0.18, delaySend: 0,    timingMs: 1 },
  ride:           { stem: 'drums',  levelDb: -20,   highPassHz: 1200, pan: 0.45, spread: 0,    reverbSend: 0.1,  delaySend: 0,    timingMs: 2 },
  shaker:         { stem: 'drums',  levelDb: -19,   highPassHz: 900, pan: -0.45, spread: 0,    reverbSend: 0.2,  delaySend: 0,    timingMs: 3 },
  highPercussion: { stem: 'drums',  levelDb: -19,   highPassHz: 200, pan: 0.55,  spread: 0,    reverbSend: 0.3,  delaySend: 0,    timingMs: 4 },
  lowPercussion:  { stem: 'drums',  levelDb: -18,   highPassHz: 130, pan: -0.4,  spread: 0,    reverbSend: 0.25, delaySend: 0,    timingMs: 4 },
  tom:            { stem: 'drums',  levelDb: -11,   highPassHz: 80,  pan: 0,     spread: 0.4,  reverbSend: 0.3,  delaySend: 0,    timingMs: 2 },
  snareRoll:      { stem: 'drums',  levelDb: -12,   highPassHz: 200, pan: 0,     spread: 0,    reverbSend: 0.4,  delaySend: 0,    timingMs: 1 },
  crash:          { stem: 'drums',  levelDb: -14,   highPassHz: 500, pan: 0,     spread: 0,    reverbSend: 0.4,  delaySend: 0,    timingMs: 0 },
  riser:          { stem: 'drums',  levelDb: -13,   highPassHz: 200, pan: 0,     spread: 0,    reverbSend: 0.3,  delaySend: 0,    timingMs: 0 },
  downlifter:     { stem: 'drums',  levelDb: -18,   highPassHz: 300, pan: 0,     spread: 0,    reverbSend: 0,    delaySend: 0,    timingMs: 0 },
  impact:         { stem: 'drums',  levelDb: -10,   highPassHz: 30,  pan: 0,     spread: 0,    reverbSend: 0.5,  delaySend: 0,    timingMs: 0 },
  bass:           { stem: 'bass',   levelDb: -4.5,  highPassHz: 15,  pan: 0,     spread: 0,    reverbSend: 0,    delaySend: 0,    timingMs: 1 },
  chords:         { stem: 'melody', levelDb: -7.5,  highPassHz: 190, pan: 0,     spread: 0.55, reverbSend: 0.3,  delaySend: 0.16, timingMs: 4 },
  lead:           { stem: 'melody', levelDb: -7,    highPassHz: 220, pan: 0,     spread: 0.1,  reverbSend: 0.33, delaySend: 0.3,  timingMs: 3 },
  pad:            { stem: 'melody', levelDb: -13,   highPassHz: 260, pan: 0,     spread: 0.6,  reverbSend: 0.5,  delaySend: 0,    timingMs: 6 },
  arpeggio:       { stem: 'melody', levelDb: -14,   highPassHz: 320, pan: 0,     spread: 0.8,  reverbSend: 0.35, delaySend: 0.4,  timingMs: 3 },
  tapeHiss:       { stem: 'melody', levelDb: -29,   highPassHz: 400, pan: 0,     spread: 0,    reverbSend: 0,    delaySend: 0,    timingMs: 0 },
};

const ENERGY_OFFSETS_DB: Record<Energy, Partial<Record<Role, number>>> = {
  low: {
    snare: -1,
    clap: -1.5,
    // Soft instruments have little treble, so the cymbals and the shaker have to supply it.
    closedHat: 1,
    ride: 2,
    shaker: 3,
    crash: -4,
    riser: -3,
    downlifter: -4,
    impact: -3,
    chords: -1,
    lead: -1,
  },
  medium: {},
  high: {
    snare: 0.5,
    clap: 1,
    closedHat: 1,
    openHat: 1,
    ride: 1.5,
    riser: 1,
    arpeggio: 1,
  },
};

/** Attenuates the parts that would mask a vocal in the midrange. */
const VOCAL_OFFSETS_DB: Partial<Record<Role, number>> = {
  chords: -1.5,
  pad: -1,
  arpeggio: -1.5,
};

export function computeLevelDb(
  role: Role,
  { genre, energy, vocal }: TrackSpec,
): number {
  const offsets = [
    genre.levelOffsetsDb,
    ENERGY_OFFSETS_DB[energy],
    vocal ? VOCAL_OFFSETS_DB : {},
  ];
  return offsets.reduce(
    (levelDb, offsetsDb) => levelDb + (offsetsDb[role] ?? 0),
    CHANNELS[role].levelDb,
  );
}
