import { useStore } from 'zustand';
import type { DeckState } from '../../../audio/deck/DeckState';
import {
  isStemEnabled,
  type ChannelState,
} from '../../../audio/mixer/ChannelState';
import { EQ_BANDS } from '../../../audio/mixer/Equalizer';
import {
  useChannelState,
  useDeckState,
  useEngine,
} from '../../../hooks/audio/useEngine';
import { STEM_NAMES } from '../../../models/stems';
import type { PanelName } from './panelNames';

function hasAttenuatedStem(state: ChannelState): boolean {
  return STEM_NAMES.some(
    stem => state.stemGains[stem] < 1 || !isStemEnabled(state, stem),
  );
}

function hasActiveEqualizer({
  eqGainsDb,
  eqKills,
  filterPosition,
}: ChannelState): boolean {
  return (
    filterPosition !== 0 ||
    EQ_BANDS.some(band => eqKills[band] || eqGainsDb[band] !== 0)
  );
}

function useAnyChannel(predicate: (state: ChannelState) => boolean): boolean {
  return [
    useChannelState('A', predicate),
    useChannelState('B', predicate),
  ].includes(true);
}

function useAnyDeck(predicate: (state: DeckState) => boolean): boolean {
  return [useDeckState('A', predicate), useDeckState('B', predicate)].includes(
    true,
  );
}

/** Returns, for each panel, whether one of its controls is away from its default. */
export function usePanelActivity(): Record<PanelName, boolean> {
  return {
    stems: useAnyChannel(hasAttenuatedStem),
    equalizer: useAnyChannel(hasActiveEqualizer),
    marks: useAnyDeck(state => state.pendingMarkId !== null),
    loops: useAnyDeck(state => state.loop !== null),
    effects: useStore(
      useEngine().effects.store,
      state => state.heldEffects.length > 0,
    ),
  };
}
