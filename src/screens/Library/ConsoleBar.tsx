import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TrackArt } from '../../components/tracks/TrackArt';
import { useDeckState } from '../../hooks/audio/useEngine';
import type { DeckId } from '../../models/deck';
import { Fill, Row } from '../../theme/layout';

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 8px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

function usePlayingTrack(deckId: DeckId) {
  return useDeckState(deckId, state => (state.isPlaying ? state.track : null));
}

/** Opens the Console, and shows what is playing there. */
export function ConsoleBar({ onPress }: { onPress(): void }) {
  const tracks = [usePlayingTrack('A'), usePlayingTrack('B')].filter(
    track => track !== null,
  );
  if (tracks.length === 0) {
    return (
      <Button
        variant="primary"
        icon="album"
        label="Open console"
        onPress={onPress}
      />
    );
  }
  const titles = tracks.map(track => track.title).join(' + ');
  return (
    <Frame aria-label={`Back to console, playing ${titles}`} onPress={onPress}>
      <Row $gap={4}>
        {tracks.map((track, index) => (
          <TrackArt
            key={index}
            trackId={track.id}
            size={40}
            borderRadius={20}
          />
        ))}
      </Row>
      <Fill>
        <Text variant="label" color="onFill" numberOfLines={1}>
          Playing · Back to console
        </Text>
        <Text variant="heading" color="onFill" numberOfLines={1}>
          {titles}
        </Text>
      </Fill>
      <Icon name="chevron-right" color="onFill" />
    </Frame>
  );
}
