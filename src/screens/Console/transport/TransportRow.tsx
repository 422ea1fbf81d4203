import { View } from 'react-native';
import styled from 'styled-components/native';
import { useConsole } from '../ConsoleContext';
import { Crossfader } from './Crossfader';
import { DeckTransport } from './DeckTransport';
import { MashupPad } from './MashupPad';
import { TransitionPad } from './TransitionPad';

const PAD_WIDTH_FRACTION = 0.19;

const Frame = styled.View`
  flex-direction: row;
`;

const Center = styled(Frame)`
  padding: 0px 4px;
  gap: 4px;
`;

export function TransportRow() {
  const { transportHeight, centerWidth } = useConsole().layout;
  const padStyle = { width: centerWidth * PAD_WIDTH_FRACTION };
  return (
    <Frame style={{ height: transportHeight }}>
      <DeckTransport deckId="A" />
      <Center style={{ width: centerWidth }}>
        <View style={padStyle}>
          <TransitionPad />
        </View>
        <Crossfader />
        <View style={padStyle}>
          <MashupPad />
        </View>
      </Center>
      <DeckTransport deckId="B" />
    </Frame>
  );
}
