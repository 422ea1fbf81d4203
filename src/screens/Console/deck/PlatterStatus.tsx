import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { useDeckState, useEngine } from '../../../hooks/audio/useEngine';
import type { ColorName } from '../../../theme/themes';
import { useConsole } from '../ConsoleContext';
import { ConsoleText } from '../controls/ConsoleText';
import { getDeckColor, type DeckProps } from '../deckStyles';
import { ProgressRing } from './ProgressRing';

const ICON_SIZE_FRACTION = 0.19;

const Frame = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

const Label = styled.View<{ $color: ColorName }>`
  width: 45%;
  height: 45%;
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** The label of a platter that is empty, loading or failed. Pressing it takes the next step. */
export function PlatterStatus({ deckId, size }: DeckProps & { size: number }) {
  const navigation = useNavigation();
  const { isExpanded } = useConsole().layout;
  const deck = useEngine().decks[deckId];
  const isLoading = useDeckState(deckId, state => state.status === 'loading');
  const failedTrack = useDeckState(deckId, state =>
    state.status === 'failed' ? state.track : null,
  );

  function loadDeck() {
    if (failedTrack) void deck.load(failedTrack);
    else navigation.navigate('DeckLoad', { deckId });
  }

  return (
    <Frame
      aria-label={
        failedTrack
          ? `Retry deck ${deckId}`
          : `Choose a track for deck ${deckId}`
      }
      aria-busy={isLoading}
      onPress={loadDeck}
    >
      <ProgressRing deckId={deckId} size={size} />
      {isLoading ? (
        <Label $color="surfaceElevated">
          <Spinner color={getDeckColor(deckId)} />
        </Label>
      ) : (
        <Label $color={failedTrack ? 'error' : getDeckColor(deckId)}>
          <Icon
            name={failedTrack ? 'refresh' : 'plus'}
            size={Math.round(size * ICON_SIZE_FRACTION)}
            color="onFill"
          />
          <ConsoleText variant={isExpanded ? 'number' : 'label'} color="onFill">
            {failedTrack ? 'RETRY' : 'LOAD'}
          </ConsoleText>
        </Label>
      )}
    </Frame>
  );
}
