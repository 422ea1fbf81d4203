export const DECK_IDS = ['A', 'B'] as const;

export type DeckId = (typeof DECK_IDS)[number];

export function getOtherDeckId(deckId: DeckId): DeckId {
  return deckId === 'A' ? 'B' : 'A';
}
