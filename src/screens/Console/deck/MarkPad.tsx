import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Blink } from '../../../components/Blink';
import {
  useDeckState,
  useEngine,
  useIsDeckReady,
} from '../../../hooks/audio/useEngine';
import type { ConsoleTextVariant } from '../controls/ConsoleText';
import { Pad } from '../controls/Pad';
import { getDeckColor, type DeckProps } from '../deckStyles';
import { AddMarkPad } from './AddMarkPad';

const PENDING_BLINK_PERIOD_MS = 340;
const BORDER_AND_INSET_WIDTH = 8;

/** Letters outside the Latin blocks come from the system font, which is not condensed. */
const FALLBACK_CHARACTER_PATTERN = /[^ -\u024f]/g;
const FALLBACK_EXTRA_WIDTH = 0.6;

/** Returns the width of `word` in condensed characters. */
function estimateWordLength(word: string): number {
  const fallbackCount = word.match(FALLBACK_CHARACTER_PATTERN)?.length ?? 0;
  return word.length + fallbackCount * FALLBACK_EXTRA_WIDTH;
}

/** Returns the largest text in which the longest word of `name` is likely to fit. */
function getNameVariant(name: string, padWidth: number): ConsoleTextVariant {
  const wordLengths = name.split(' ').map(estimateWordLength);
  const characterWidth =
    (padWidth - BORDER_AND_INSET_WIDTH) / Math.max(...wordLengths);
  if (characterWidth >= 7) return 'name';
  return characterWidth >= 5.5 ? 'caption' : 'smallName';
}

interface MarkPadProps extends DeckProps {
  markIndex: number;
  width: number;
}

/** Triggers a mark, or adds one at the playhead if the slot is empty. The first mark, where MIX starts, is outlined. */
export function MarkPad({ deckId, markIndex, width }: MarkPadProps) {
  const { colors } = useTheme();
  const deck = useEngine().decks[deckId];
  const isReady = useIsDeckReady(deckId);
  const mark = useDeckState(deckId, state => state.track?.marks[markIndex]);
  const isPending = useDeckState(
    deckId,
    state => state.pendingMarkId === mark?.id,
  );
  const color = getDeckColor(deckId);

  if (!mark) return <AddMarkPad deckId={deckId} />;

  return (
    <Pad
      label={`Deck ${deckId} mark ${mark.name}${isPending ? ', waiting for the beat' : ''}`}
      text={mark.name}
      textVariant={getNameVariant(mark.name, width)}
      color={color}
      variant={markIndex === 0 || isPending ? 'outlined' : 'neutral'}
      pressedVariant="filled"
      isDisabled={!isReady}
      onPress={() => deck.triggerMark(mark.id)}
    >
      {isPending && (
        <Blink
          periodMs={PENDING_BLINK_PERIOD_MS}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: `${colors[color]}70` },
          ]}
        />
      )}
    </Pad>
  );
}
