import type { Deck } from '../../../audio/deck/Deck';
import type { MashupResult } from '../../../audio/Mashup';
import { formatSigned } from '../../../formatting/values';
import type { Notice } from '../notices/Notice';

type AppliedMashup = Extract<MashupResult, { status: 'applied' }>;

/** Returns the offer that brings the vocal in tune with the instrumental, or null if it already is. */
export function createKeyOffer(
  { suggestedKeyShift, shouldSuggestKeyLock }: AppliedMashup,
  vocalDeck: Deck,
): Notice | null {
  function acceptOffer() {
    if (shouldSuggestKeyLock) vocalDeck.setKeyLock(true);
    if (suggestedKeyShift !== null) vocalDeck.setKeyShift(suggestedKeyShift);
  }

  if (suggestedKeyShift !== null) {
    const label =
      suggestedKeyShift === 0
        ? "Undo the vocal's shift"
        : `Shift the vocal ${formatSigned(suggestedKeyShift)}`;
    return {
      tone: 'warning',
      message: 'These keys clash',
      actions: [{ label, onPress: acceptOffer }],
    };
  }
  if (!shouldSuggestKeyLock) return null;
  return {
    tone: 'warning',
    message: 'The new tempo puts the vocal out of tune',
    actions: [{ label: 'Turn on key lock', onPress: acceptOffer }],
  };
}
