import { useStore } from 'zustand';
import type { AudioEngine } from '../../audio/AudioEngine';
import type { DeckState } from '../../audio/deck/DeckState';
import type { ChannelState } from '../../audio/mixer/ChannelState';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import type { DeckId } from '../../models/deck';

export function useEngine(): AudioEngine {
  return useAccountServices().engine;
}

export function useDeckState<Value>(
  deckId: DeckId,
  selector: (state: DeckState) => Value,
): Value {
  return useStore(useEngine().decks[deckId].store, selector);
}

export function useIsDeckReady(deckId: DeckId): boolean {
  return useDeckState(deckId, state => state.status === 'ready');
}

export function useChannelState<Value>(
  deckId: DeckId,
  selector: (state: ChannelState) => Value,
): Value {
  return useStore(useEngine().mixer.channels[deckId].store, selector);
}
