import { StackActions, useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { DeckHeader } from './DeckHeader';
import { MasterLevel } from './MasterLevel';
import { RecordButton } from './RecordButton';

const Frame = styled.View`
  flex-direction: row;
  padding: 0px 2px;
`;

export function ConsoleHeader() {
  const navigation = useNavigation();
  const { layout, store } = useConsole();
  return (
    <Frame style={{ height: layout.headerHeight }}>
      <DeckHeader deckId="A" />
      <Row $gap={layout.isExpanded ? 12 : 0}>
        <IconButton
          icon="playlist-music"
          label="Library"
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
        <RecordButton />
        <MasterLevel />
        <IconButton
          icon="dots-horizontal"
          label="More"
          onPress={() => store.setState({ openPopover: 'menu' })}
        />
      </Row>
      <DeckHeader deckId="B" />
    </Frame>
  );
}
