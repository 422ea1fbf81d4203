import { useStore } from 'zustand';
import type { MashupResult } from '../../../audio/Mashup';
import { useEngine, useIsDeckReady } from '../../../hooks/audio/useEngine';
import { DECK_IDS } from '../../../models/deck';
import { Pad } from '../controls/Pad';
import type { Notice } from '../notices/Notice';
import { useNotice } from '../notices/useNotice';
import { createKeyOffer } from './createKeyOffer';

const BLOCKER_MESSAGES = {
  deckEmpty: 'Load a track on both decks to use MASHUP',
  twoVocalTracks: 'Load an instrumental on one deck',
  twoInstrumentals: 'Load a vocal track on one deck',
};

export function MashupPad() {
  const { decks, mashup } = useEngine();
  const showNotice = useNotice();
  const isActive = useStore(mashup.store, state => state.vocalDeckId !== null);
  const isDeckAReady = useIsDeckReady('A');
  const isDeckBReady = useIsDeckReady('B');

  function createNotice(result: MashupResult): Notice | null {
    if (result.status === 'restored') return null;
    if (result.status === 'applied')
      return createKeyOffer(result, decks[result.vocalDeckId]);
    const vocalChoices = DECK_IDS.map(deckId => ({
      label: `Use ${deckId}'s vocal`,
      onPress: () => showNotice(createNotice(mashup.applyMashup(deckId))),
    }));
    return {
      tone: 'info',
      message: BLOCKER_MESSAGES[result.reason],
      actions: result.reason === 'twoVocalTracks' ? vocalChoices : undefined,
    };
  }

  function toggleMashup() {
    showNotice(createNotice(mashup.toggleMashup()));
  }

  return (
    <Pad
      label="Mashup"
      text="MASHUP"
      variant="outlined"
      isOn={isActive}
      isDisabled={!isDeckAReady || !isDeckBReady}
      onPress={toggleMashup}
      onDisabledPress={toggleMashup}
    />
  );
}
