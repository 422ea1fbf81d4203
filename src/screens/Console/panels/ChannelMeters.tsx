import { View } from 'react-native';
import styled from 'styled-components/native';
import { useEngine } from '../../../hooks/audio/useEngine';
import { DECK_IDS } from '../../../models/deck';
import { LevelMeter } from '../controls/LevelMeter';
import { getDeckColor } from '../deckStyles';

const Frame = styled.View`
  flex-direction: row;
  margin: 0px 4px;
  gap: 2px;
`;

export function ChannelMeters() {
  const { channels } = useEngine().mixer;
  return (
    <Frame>
      {DECK_IDS.map(deckId => (
        <View key={deckId}>
          <LevelMeter
            width={4}
            color={getDeckColor(deckId)}
            getLevel={() => channels[deckId].getLevel()}
          />
        </View>
      ))}
    </Frame>
  );
}
