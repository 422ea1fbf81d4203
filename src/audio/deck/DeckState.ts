import { type CamelotKey, transposeKey } from '../../models/camelot';
import type { PlayableTrack } from '../../models/PlayableTrack';
import type { TrackError } from '../transport/TransportLoader';

export const TEMPO_RANGE_PCT = 8;
export const MAX_KEY_SHIFT_SEMITONES = 3;
export const SEMITONES_PER_OCTAVE = 12;
export const LOOP_BAR_COUNTS = [1, 2, 4, 8, 16] as const;

export type LoopBarCount = (typeof LOOP_BAR_COUNTS)[number];

export interface DeckLoop {
  startMs: number;
  endMs: number;
  barCount: number;
}

export interface DeckState {
  status: 'empty' | 'loading' | 'ready' | 'failed';
  track: PlayableTrack | null;
  /** Set while `status` is `failed`. */
  error: TrackError | null;
  /** Also true while waiting for a quantized start, and during a scratch that playback follows. */
  isPlaying: boolean;
  /** The deck sounds until the cue button is released. */
  isCueHeld: boolean;
  isScratching: boolean;
  /** SYNC can take it beyond `TEMPO_RANGE_PCT`. */
  tempoPct: number;
  /** The deck follows the other one. At most one deck does. */
  isSynced: boolean;
  isKeyLocked: boolean;
  keyShiftSemitones: number;
  cuePositionMs: number;
  loop: DeckLoop | null;
  /** The longest of `LOOP_BAR_COUNTS` that ends within the track, or 0. */
  maxLoopBarCount: number;
  /** The mark that is waiting for the other deck's beat. */
  pendingMarkId: string | null;
}

/** The fields that loading a track resets. */
export const EMPTY_TRACK_STATE: Omit<
  DeckState,
  'tempoPct' | 'isSynced' | 'isKeyLocked'
> = {
  status: 'empty',
  track: null,
  error: null,
  isPlaying: false,
  isCueHeld: false,
  isScratching: false,
  keyShiftSemitones: 0,
  cuePositionMs: 0,
  loop: null,
  maxLoopBarCount: 0,
  pendingMarkId: null,
};

/** Also true while the cue button or the platter is held. */
export function isDeckActive(state: DeckState): boolean {
  return state.isPlaying || state.isCueHeld || state.isScratching;
}

/** Returns track time per real time at the deck's tempo. */
export function getTempoRate({ tempoPct }: DeckState): number {
  return 1 + tempoPct / 100;
}

export function getEffectiveBpm(state: DeckState): number | null {
  return state.track && state.track.bpm * getTempoRate(state);
}

/** Returns the fractional pitch change that the tempo causes. */
export function getDetuneSemitones(state: DeckState): number {
  return state.isKeyLocked
    ? 0
    : SEMITONES_PER_OCTAVE * Math.log2(getTempoRate(state));
}

/** Returns the key nearest to what is heard, after the key shift and the tempo's pitch change. */
export function getSoundingKey(state: DeckState): CamelotKey | null {
  const semitones =
    state.keyShiftSemitones + Math.round(getDetuneSemitones(state));
  return state.track && transposeKey(state.track.key, semitones);
}
