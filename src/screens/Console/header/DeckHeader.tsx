import styled from 'styled-components/native';
import { useDeckState } from '../../../hooks/audio/useEngine';
import { Fill } from '../../../theme/layout';
import { ConsoleText } from '../controls/ConsoleText';
import { MirroredRow, type DeckProps } from '../deckStyles';
import { LoadButton } from './LoadButton';
import { TempoKeyButton } from './TempoKeyButton';
import { TrackSummary } from './TrackSummary';

const Summary = styled(Fill)`
  justify-content: center;
  margin: 0px 8px;
`;

export function DeckHeader({ deckId }: DeckProps) {
  const track = useDeckState(deckId, state => state.track);
  return (
    <MirroredRow $deckId={deckId}>
      <LoadButton deckId={deckId} />
      <Summary>
        {track ? (
          <TrackSummary deckId={deckId} track={track} />
        ) : (
          <ConsoleText
            variant="title"
            color="textSecondary"
            align={deckId === 'A' ? 'left' : 'right'}
          >
            Deck {deckId} is empty
          </ConsoleText>
        )}
      </Summary>
      <TempoKeyButton deckId={deckId} />
    </MirroredRow>
  );
}
