import styled from 'styled-components/native';
import {
  useDeckState,
  useEngine,
  useIsDeckReady,
} from '../../../hooks/audio/useEngine';
import { getOtherDeckId } from '../../../models/deck';
import { useConsole } from '../ConsoleContext';
import { Pad } from '../controls/Pad';
import { getDeckColor, MirroredRow, type DeckProps } from '../deckStyles';
import { completeHint } from '../hints/hintStore';
import { useNotice } from '../notices/useNotice';

const WidePadFrame = styled.View`
  flex: 1.3;
`;

export function DeckTransport({ deckId }: DeckProps) {
  const deck = useEngine().decks[deckId];
  const { hintStore } = useConsole();
  const showNotice = useNotice();
  const isReady = useIsDeckReady(deckId);
  const isPlaying = useDeckState(deckId, state => state.isPlaying);
  const isSynced = useDeckState(deckId, state => state.isSynced);
  const padProps = { color: getDeckColor(deckId), isDisabled: !isReady };

  function togglePlay() {
    deck.togglePlay();
    completeHint(hintStore, 'play');
  }

  function toggleSync() {
    if (deck.toggleSync() !== 'otherDeckEmpty') return;
    showNotice({
      tone: 'info',
      message: `Load a track on deck ${getOtherDeckId(deckId)} to sync to`,
    });
  }

  return (
    <MirroredRow $deckId={deckId}>
      <WidePadFrame>
        <Pad
          {...padProps}
          label={`${isPlaying ? 'Pause' : 'Play'} deck ${deckId}`}
          icon={isPlaying ? 'pause' : 'play'}
          iconSize={28}
          variant={isPlaying ? 'filled' : 'outlined'}
          contentColor={padProps.color}
          onPress={togglePlay}
        />
      </WidePadFrame>
      <Pad
        {...padProps}
        label={`Deck ${deckId} cue`}
        text="CUE"
        pressedVariant="filled"
        onPress={() => deck.pressCue()}
        onRelease={() => deck.releaseCue()}
      />
      <Pad
        {...padProps}
        label={`Deck ${deckId} sync`}
        text="SYNC"
        isOn={isSynced}
        onPress={toggleSync}
      />
    </MirroredRow>
  );
}
