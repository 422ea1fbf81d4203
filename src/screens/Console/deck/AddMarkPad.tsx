import { useAccountServices } from '../../../contexts/AccountServicesContext';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { SAVE_FAILURE_MESSAGE } from '../../../formatting/errorMessages';
import { useIsDeckReady } from '../../../hooks/audio/useEngine';
import { Pad } from '../controls/Pad';
import type { DeckProps } from '../deckStyles';
import { useNotice } from '../notices/useNotice';

export function AddMarkPad({ deckId }: DeckProps) {
  const { engine, library } = useAccountServices();
  const { crashReporter } = usePlatform();
  const showNotice = useNotice();
  const isReady = useIsDeckReady(deckId);

  function addMark() {
    const deck = engine.decks[deckId];
    const { track } = deck.store.getState();
    if (!track) return;
    try {
      library.editor.addMark(track.id, deck.getPositionMs());
    } catch (error) {
      crashReporter.reportError(error, 'addMark');
      showNotice({ tone: 'warning', message: SAVE_FAILURE_MESSAGE });
    }
  }

  return (
    <Pad
      label={`Deck ${deckId} add mark`}
      icon="plus"
      iconSize={16}
      contentColor="textSecondary"
      isDisabled={!isReady}
      onPress={addMark}
    />
  );
}
