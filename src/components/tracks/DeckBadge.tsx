import styled from 'styled-components/native';
import { useDeckState } from '../../hooks/audio/useEngine';
import type { DeckId } from '../../models/deck';
import { Text } from '../Text';

const Frame = styled.View<{ $deckId: DeckId }>`
  padding: 0px 5px;
  border-radius: ${({ theme }) => theme.radii.small}px;
  background-color: ${({ theme, $deckId }) => theme.colors[`deck${$deckId}`]};
`;

interface DeckBadgeProps {
  deckId: DeckId;
  trackId: string;
}

/** Visible while the deck holds the track. */
export function DeckBadge({ deckId, trackId }: DeckBadgeProps) {
  const isLoaded = useDeckState(deckId, state => state.track?.id === trackId);
  if (!isLoaded) return null;
  return (
    <Frame $deckId={deckId}>
      <Text variant="badge" color="onFill">
        {deckId}
      </Text>
    </Frame>
  );
}
