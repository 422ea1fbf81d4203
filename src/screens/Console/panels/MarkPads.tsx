import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/Touchable';
import { useDeckState } from '../../../hooks/audio/useEngine';
import { MAX_MARK_COUNT } from '../../../models/Mark';
import { useConsole } from '../ConsoleContext';
import { PadFace } from '../controls/PadFace';
import { PadGrid } from '../controls/PadGrid';
import { MarkPad } from '../deck/MarkPad';
import type { DeckProps } from '../deckStyles';

const PANEL_COLUMN_COUNT = 6;

const EditButton = styled(Touchable)`
  flex: 1;
`;

export function MarkPads({ deckId }: DeckProps) {
  const navigation = useNavigation();
  const { isExpanded, deckWidth, centerWidth } = useConsole().layout;
  const padWidth = (isExpanded ? deckWidth : centerWidth) / PANEL_COLUMN_COUNT;
  const track = useDeckState(deckId, state => state.track);
  return (
    <PadGrid>
      {Array.from({ length: MAX_MARK_COUNT }, (_, markIndex) => (
        <MarkPad
          key={markIndex}
          deckId={deckId}
          markIndex={markIndex}
          width={padWidth}
        />
      ))}
      <EditButton
        aria-label={`Edit deck ${deckId} marks`}
        disabled={!track}
        onPress={() =>
          track && navigation.navigate('TrackPrep', { trackId: track.id })
        }
      >
        <PadFace
          variant="plain"
          icon="pencil-outline"
          iconSize={16}
          text="EDIT"
          textVariant="smallLabel"
          contentColor="textSecondary"
        />
      </EditButton>
    </PadGrid>
  );
}
