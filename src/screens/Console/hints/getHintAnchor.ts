import type { DeckId } from '../../../models/deck';
import {
  SECTION_GAP,
  STEM_PAD_HEIGHT,
  type ConsoleLayout,
} from '../consoleLayout';
import type { HintName } from './hintStore';

const STEM_PAD_COUNT = 8;
const DRUMS_PAD_INDEX = 1;
const BASS_PAD_INDEX = 2;
/** A distance from a row's edge that is inside its first button at every width. */
const FIRST_BUTTON_OFFSET = 36;

/** Returns the top centre of the control that a hint describes, from the Console's bottom left corner. */
export function getHintAnchor(
  layout: ConsoleLayout,
  hintName: HintName,
  deckId: DeckId,
): { x: number; bottom: number } {
  const { width, deckWidth, centerWidth, transportHeight } = layout;
  if (hintName === 'play') {
    const x =
      deckId === 'A' ? FIRST_BUTTON_OFFSET : width - FIRST_BUTTON_OFFSET;
    return { x, bottom: transportHeight };
  }
  if (hintName === 'transition') {
    return { x: deckWidth + FIRST_BUTTON_OFFSET, bottom: transportHeight };
  }
  const padIndex =
    (hintName === 'mute' ? DRUMS_PAD_INDEX : BASS_PAD_INDEX) +
    (deckId === 'A' ? 0 : STEM_PAD_COUNT / 2);
  return {
    x: deckWidth + ((padIndex + 0.5) * centerWidth) / STEM_PAD_COUNT,
    bottom:
      transportHeight +
      layout.padPanelsHeight +
      STEM_PAD_HEIGHT +
      2 * SECTION_GAP,
  };
}
