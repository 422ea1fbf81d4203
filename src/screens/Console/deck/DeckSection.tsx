import { View } from 'react-native';
import styled from 'styled-components/native';
import { Fill } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { MirroredRow, type DeckProps } from '../deckStyles';
import { MarkPad } from './MarkPad';
import { Platter } from './Platter';
import { TempoColumn } from './TempoColumn';

const VISIBLE_MARK_INDEXES = [0, 1, 2];

const PlatterArea = styled(Fill)`
  align-items: center;
  justify-content: center;
`;

const MarkRow = styled.View`
  flex-direction: row;
`;

export function DeckSection({ deckId }: DeckProps) {
  const { deckWidth, markRowHeight } = useConsole().layout;
  return (
    <View style={{ width: deckWidth }}>
      <MirroredRow $deckId={deckId}>
        <TempoColumn deckId={deckId} />
        <PlatterArea>
          <Platter deckId={deckId} />
        </PlatterArea>
      </MirroredRow>
      <MarkRow style={{ height: markRowHeight }}>
        {VISIBLE_MARK_INDEXES.map(markIndex => (
          <MarkPad
            key={markIndex}
            deckId={deckId}
            markIndex={markIndex}
            width={deckWidth / VISIBLE_MARK_INDEXES.length}
          />
        ))}
      </MarkRow>
    </View>
  );
}
