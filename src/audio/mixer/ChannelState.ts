import {
  mapStems,
  STEM_NAMES,
  type StemName,
  type StemRecord,
} from '../../models/stems';
import type { EqBand } from './Equalizer';

export interface ChannelState {
  /** Linear, from 0 to 1. During a ramp, where the ramp ends. */
  stemGains: StemRecord<number>;
  stemMutes: StemRecord<boolean>;
  stemSolos: StemRecord<boolean>;
  eqGainsDb: Record<EqBand, number>;
  eqKills: Record<EqBand, boolean>;
  /** From -1 (low-pass closed) through 0 (bypass) to 1 (high-pass closed). */
  filterPosition: number;
  /** Whether the deck is sent to the headphones in split-cue mode. */
  isCued: boolean;
}

export const INITIAL_CHANNEL_STATE: ChannelState = {
  stemGains: mapStems(() => 1),
  stemMutes: mapStems(() => false),
  stemSolos: mapStems(() => false),
  eqGainsDb: { low: 0, mid: 0, high: 0 },
  eqKills: { low: false, mid: false, high: false },
  filterPosition: 0,
  isCued: false,
};

/** Applies mutes and solos, but not the fader. Solo overrides mute. */
export function isStemEnabled(state: ChannelState, stem: StemName): boolean {
  const hasSolo = STEM_NAMES.some(name => state.stemSolos[name]);
  return hasSolo ? state.stemSolos[stem] : !state.stemMutes[stem];
}
