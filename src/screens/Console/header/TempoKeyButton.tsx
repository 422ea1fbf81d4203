import styled from 'styled-components/native';
import { getEffectiveBpm, getSoundingKey } from '../../../audio/deck/DeckState';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useDeckState } from '../../../hooks/audio/useEngine';
import { Row } from '../../../theme/layout';
import type { ColorName } from '../../../theme/themes';
import { useConsole } from '../ConsoleContext';
import { ConsoleText } from '../controls/ConsoleText';
import { getDeckColor, type DeckProps } from '../deckStyles';

const Frame = styled(Touchable)`
  width: 46px;
  justify-content: center;
  gap: 2px;
`;

const KeyBadge = styled(Row)<{ $color: ColorName }>`
  height: 18px;
  justify-content: center;
  gap: 2px;
  border-radius: ${({ theme }) => theme.radii.small}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** Shows the tempo and key that are sounding, and opens the key controls. */
export function TempoKeyButton({ deckId }: DeckProps) {
  const { store } = useConsole();
  const bpm = useDeckState(deckId, state => getEffectiveBpm(state)?.toFixed(1));
  const key = useDeckState(deckId, getSoundingKey);
  const isKeyLocked = useDeckState(deckId, state => state.isKeyLocked);
  const isShifted = useDeckState(
    deckId,
    state => state.keyShiftSemitones !== 0,
  );
  if (key === null) return null;

  const deckColor = getDeckColor(deckId);
  return (
    <Frame
      aria-label={`Deck ${deckId} key ${key}, ${bpm} BPM`}
      onPress={() => store.setState({ openPopover: deckId })}
    >
      <ConsoleText variant="number" color={deckColor} align="center">
        {bpm}
      </ConsoleText>
      <KeyBadge $color={isShifted ? deckColor : 'surfaceElevated'}>
        <ConsoleText variant="value" color={isShifted ? 'onFill' : 'text'}>
          {key}
        </ConsoleText>
        <Icon
          name={isKeyLocked ? 'lock' : 'chevron-down'}
          size={11}
          color={isShifted ? 'onFill' : 'textSecondary'}
        />
      </KeyBadge>
    </Frame>
  );
}
