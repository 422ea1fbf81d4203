import { useMemo } from 'react';
import { getEffectiveBpm, getSoundingKey } from '../../audio/deck/DeckState';
import { useDeckState } from '../../hooks/audio/useEngine';
import type { DeckId } from '../../models/deck';
import type { PlayableTrack } from '../../models/PlayableTrack';

/** Returns the deck's track with the tempo fader and the key shift applied to its `bpm` and `key`. */
export function useSoundingTrack(deckId: DeckId): PlayableTrack | null {
  const track = useDeckState(deckId, state => state.track);
  const bpm = useDeckState(deckId, getEffectiveBpm);
  const key = useDeckState(deckId, getSoundingKey);
  return useMemo(
    () =>
      track && bpm !== null && key !== null ? { ...track, bpm, key } : null,
    [track, bpm, key],
  );
}
