import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getEffectiveBpm, getSoundingKey } from '../../audio/deck/DeckState';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import type { DeckId } from '../../models/deck';
import type { PlayableTrack } from '../../models/PlayableTrack';

/** Returns the deck's track with the tempo fader and the key shift applied to its `bpm` and `key`. */
export function useSoundingTrack(deckId: DeckId): PlayableTrack | null {
  const { store } = useAccountServices().engine.decks[deckId];
  const track = useStore(store, state => state.track);
  const bpm = useStore(store, getEffectiveBpm);
  const key = useStore(store, getSoundingKey);
  return useMemo(
    () =>
      track && bpm !== null && key !== null ? { ...track, bpm, key } : null,
    [track, bpm, key],
  );
}
