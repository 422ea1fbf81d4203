import { zGenerationParams } from '../../api/generated/zod.gen';
import { TEMPO_RANGE_PCT } from '../../audio/deck/DeckState';
import { computeSyncRate } from '../../audio/deck/sync';
import { areKeysCompatible } from '../../models/camelot';
import type { PlayableTrack } from '../../models/PlayableTrack';
import { isTrackReady, type ReadyTrack, type Track } from '../../models/Track';

/** The track on the other deck, with the tempo and key that it sounds in. */
export type MatchTarget = Pick<PlayableTrack, 'id' | 'bpm' | 'key' | 'isVocal'>;

export type MatchParams = Omit<MatchTarget, 'id'>;

export interface Suggestion {
  track: ReadyTrack;
  /** The change that SYNC would apply to `track`. */
  tempoPct: number;
  /** The synced tempo relative to the target's: 0.5, 1 or 2. */
  tempoRatio: number;
  isSameKey: boolean;
}

/** A vocal track and an instrumental can form a MASHUP, which is worth this much tempo difference. */
const SAME_VOCAL_LABEL_PENALTY_PCT = 2;

const TEMPO_MULTIPLIERS = [1, 2, 0.5, 4, 0.25];

function createSuggestion(track: ReadyTrack, target: MatchTarget): Suggestion {
  const rate = computeSyncRate(track.bpm, target.bpm);
  return {
    track,
    tempoPct: (rate - 1) * 100,
    tempoRatio: Math.round((2 * rate * track.bpm) / target.bpm) / 2,
    isSameKey: track.key === target.key,
  };
}

/** Returns the tracks in a compatible key and within the tempo fader's range of `target`, best first. */
export function suggestTracks(
  tracks: readonly Track[],
  target: MatchTarget,
): Suggestion[] {
  const getCost = ({ track, tempoPct }: Suggestion) =>
    Math.abs(tempoPct) +
    (track.isVocal === target.isVocal ? SAME_VOCAL_LABEL_PENALTY_PCT : 0);
  return tracks
    .filter(isTrackReady)
    .filter(
      ({ id, key }) => id !== target.id && areKeysCompatible(key, target.key),
    )
    .map(track => createSuggestion(track, target))
    .filter(({ tempoPct }) => Math.round(Math.abs(tempoPct)) <= TEMPO_RANGE_PCT)
    .sort((first, second) => getCost(first) - getCost(second));
}

/** Returns the generation settings that complement `target`, in half or double time if its tempo is out of range. */
export function getMatchParams(target: MatchTarget): MatchParams {
  const bpm = TEMPO_MULTIPLIERS.map(multiplier =>
    Math.round(target.bpm * multiplier),
  ).find(candidate => zGenerationParams.shape.bpm.safeParse(candidate).success);
  return {
    bpm: bpm ?? Math.round(target.bpm),
    key: target.key,
    isVocal: !target.isVocal,
  };
}
