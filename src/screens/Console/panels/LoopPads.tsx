import { LOOP_BAR_COUNTS } from '../../../audio/deck/DeckState';
import {
  useDeckState,
  useEngine,
  useIsDeckReady,
} from '../../../hooks/audio/useEngine';
import { Pad } from '../controls/Pad';
import { PadGrid } from '../controls/PadGrid';
import { getDeckColor, type DeckProps } from '../deckStyles';

export function LoopPads({ deckId }: DeckProps) {
  const deck = useEngine().decks[deckId];
  const isReady = useIsDeckReady(deckId);
  const activeBarCount = useDeckState(deckId, state => state.loop?.barCount);
  const maxBarCount = useDeckState(deckId, state => state.maxLoopBarCount);
  const isKeyLocked = useDeckState(deckId, state => state.isKeyLocked);
  const padProps = {
    color: getDeckColor(deckId),
    textVariant: 'smallLabel',
    isDisabled: !isReady,
  } as const;

  return (
    <PadGrid>
      {LOOP_BAR_COUNTS.map(barCount => (
        <Pad
          key={barCount}
          {...padProps}
          label={`Deck ${deckId} ${barCount}-bar loop`}
          heading={String(barCount)}
          text={barCount === 1 ? 'BAR' : 'BARS'}
          isOn={barCount === activeBarCount}
          isDisabled={!isReady || barCount > maxBarCount}
          onPress={() => deck.toggleLoop(barCount)}
        />
      ))}
      <Pad
        {...padProps}
        label={`Deck ${deckId} exit loop`}
        text="EXIT"
        isDisabled={activeBarCount === undefined}
        onPress={() => deck.exitLoop()}
      />
      <Pad
        {...padProps}
        label={`Deck ${deckId} jump back 4 bars`}
        icon="chevron-double-left"
        pressedVariant="filled"
        onPress={() => deck.jumpBars(-1)}
      />
      <Pad
        {...padProps}
        label={`Deck ${deckId} key lock`}
        icon={isKeyLocked ? 'lock' : 'lock-open-variant-outline'}
        iconSize={16}
        text="KEY"
        isOn={isKeyLocked}
        onPress={() => deck.setKeyLock(!isKeyLocked)}
      />
      <Pad
        {...padProps}
        label={`Deck ${deckId} jump forward 4 bars`}
        icon="chevron-double-right"
        pressedVariant="filled"
        onPress={() => deck.jumpBars(1)}
      />
    </PadGrid>
  );
}
