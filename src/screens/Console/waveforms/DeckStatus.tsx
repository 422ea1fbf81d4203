import styled from 'styled-components/native';
import type { DeckState } from '../../../audio/deck/DeckState';
import { Icon } from '../../../components/Icon';
import { useDeckState } from '../../../hooks/audio/useEngine';
import type { DeckId } from '../../../models/deck';
import { Row } from '../../../theme/layout';
import { ConsoleText } from '../controls/ConsoleText';
import type { DeckProps } from '../deckStyles';

const Frame = styled(Row)`
  flex: 1;
  justify-content: center;
`;

function getStatusMessage(
  { status, error }: DeckState,
  deckId: DeckId,
): string {
  if (status === 'empty') return `Load a track on deck ${deckId}`;
  if (error === 'segmentUnreadable') {
    return `Deck ${deckId} stopped: part of this track can’t be read. Retry, or load another track.`;
  }
  if (error === 'manifestUnreadable') {
    return `Deck ${deckId} can’t open this track. Retry, or load another track.`;
  }
  return `Loading deck ${deckId}…`;
}

/** Replaces the waveform while a deck is empty, loading or failed. */
export function DeckStatus({ deckId }: DeckProps) {
  const message = useDeckState(deckId, state =>
    getStatusMessage(state, deckId),
  );
  const hasFailed = useDeckState(deckId, state => state.status === 'failed');
  return (
    <Frame role={hasFailed ? 'alert' : undefined} aria-live="polite">
      {hasFailed && (
        <Icon name="alert-circle-outline" color="error" size={18} />
      )}
      <ConsoleText
        variant="message"
        color={hasFailed ? 'text' : 'textSecondary'}
      >
        {message}
      </ConsoleText>
    </Frame>
  );
}
