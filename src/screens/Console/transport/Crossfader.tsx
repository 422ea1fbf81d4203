import styled from 'styled-components/native';
import { Fader } from '../../../components/Fader';
import { useEngine } from '../../../hooks/audio/useEngine';
import { DECK_IDS, type DeckId } from '../../../models/deck';
import { getDeckColor } from '../deckStyles';
import { formatCrossfaderPosition } from '../formatControlValues';

const POSITION_RANGE = {
  min: -1,
  max: 1,
  defaultValue: 0,
  step: 0.1,
  detent: 0.03,
};

const Track = styled.View`
  flex-direction: row;
  align-self: stretch;
  margin: 0px 6px;
  border-radius: 2px;
  overflow: hidden;
`;

const TrackHalf = styled.View<{ $deckId: DeckId }>`
  flex: 1;
  height: 4px;
  background-color: ${({ theme, $deckId }) => theme.colors[getDeckColor($deckId)]};
`;

export function Crossfader() {
  const { mixer, transition } = useEngine();
  return (
    <Fader
      label="Crossfader"
      orientation="horizontal"
      range={POSITION_RANGE}
      getValue={() => mixer.crossfader.getPosition()}
      formatValue={formatCrossfaderPosition}
      onTouchStart={() => transition.cancelTransition()}
      onChange={position => mixer.crossfader.setPosition(position)}
    >
      <Track>
        {DECK_IDS.map(deckId => (
          <TrackHalf key={deckId} $deckId={deckId} />
        ))}
      </Track>
    </Fader>
  );
}
