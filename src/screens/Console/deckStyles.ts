import styled from 'styled-components/native';
import type { DeckId } from '../../models/deck';
import type { ColorName } from '../../theme/themes';

export interface DeckProps {
  deckId: DeckId;
}

export function getDeckColor(deckId: DeckId): ColorName {
  return `deck${deckId}`;
}

/** Lays its children out from the deck's edge of the screen towards the centre. */
export const MirroredRow = styled.View<{ $deckId: DeckId }>`
  flex: 1;
  flex-direction: ${({ $deckId }) => ($deckId === 'A' ? 'row' : 'row-reverse')};
`;
