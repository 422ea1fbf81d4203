import styled from 'styled-components/native';
import { useDeckState } from '../../../hooks/audio/useEngine';
import { DECK_IDS } from '../../../models/deck';
import { useConsole } from '../ConsoleContext';
import { SECTION_GAP } from '../consoleLayout';
import type { DeckProps } from '../deckStyles';
import { DeckStatus } from './DeckStatus';
import { DeckWaveform } from './DeckWaveform';

const LANE_GAP = 1;

const Frame = styled.View`
  margin: ${SECTION_GAP}px;
  gap: ${LANE_GAP}px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  overflow: hidden;
`;

const LaneFrame = styled.View`
  background-color: ${({ theme }) => theme.colors.surface};
`;

function Lane({ deckId }: DeckProps) {
  const { layout } = useConsole();
  const track = useDeckState(deckId, state =>
    state.status === 'ready' ? state.track : null,
  );
  const width = layout.width - 2 * SECTION_GAP;
  const height = (layout.waveformsHeight - LANE_GAP) / 2;
  return (
    <LaneFrame style={{ height }}>
      {track ? (
        <DeckWaveform
          deckId={deckId}
          track={track}
          width={width}
          height={height}
        />
      ) : (
        <DeckStatus deckId={deckId} />
      )}
    </LaneFrame>
  );
}

export function WaveformStrip() {
  return (
    <Frame>
      {DECK_IDS.map(deckId => (
        <Lane key={deckId} deckId={deckId} />
      ))}
    </Frame>
  );
}
