import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { TrackArt } from '../../../components/tracks/TrackArt';
import { useDeckState } from '../../../hooks/audio/useEngine';
import type { ColorName } from '../../../theme/themes';
import { useConsole } from '../ConsoleContext';
import { ConsoleText } from '../controls/ConsoleText';
import { getDeckColor, type DeckProps } from '../deckStyles';

const CAPTION_HEIGHT = 14;

const Frame = styled(Touchable)`
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme }) => theme.colors.surfaceElevated};
  overflow: hidden;
`;

const Placeholder = styled.View`
  flex: 1;
  margin-bottom: ${CAPTION_HEIGHT}px;
  align-items: center;
  justify-content: center;
`;

const Caption = styled.View<{ $color: ColorName }>`
  position: absolute;
  bottom: 0px;
  width: 100%;
  height: ${CAPTION_HEIGHT}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export function LoadButton({ deckId }: DeckProps) {
  const navigation = useNavigation();
  const size = useConsole().layout.headerHeight;
  const trackId = useDeckState(deckId, state => state.track?.id);
  return (
    <Frame
      aria-label={`Load deck ${deckId}`}
      style={{ width: size }}
      onPress={() => navigation.navigate('DeckLoad', { deckId })}
    >
      {trackId === undefined ? (
        <Placeholder>
          <Icon name="music-note-plus" size={20} />
        </Placeholder>
      ) : (
        <TrackArt trackId={trackId} size={size} />
      )}
      <Caption $color={getDeckColor(deckId)}>
        <ConsoleText variant="caption" color="onFill" align="center">
          LOAD {deckId}
        </ConsoleText>
      </Caption>
    </Frame>
  );
}
