import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { ListRow } from '../../../components/ListRow';
import { useEngine } from '../../../hooks/audio/useEngine';
import { Divider } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { restartHints } from '../hints/hintStore';
import { SwitchRow } from './SwitchRow';

export function ConsoleMenu({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const { mixer } = useEngine();
  const { hintStore } = useConsole();
  const isSplitCueOn = useStore(mixer.store, state => state.isSplitCueOn);
  return (
    <>
      <ListRow
        icon="record-circle-outline"
        title="Recordings"
        onPress={() => {
          onClose();
          navigation.navigate('Recordings');
        }}
      />
      <Divider />
      <SwitchRow
        icon="headphones"
        title="Split cue"
        detail="For a splitter cable: speakers left, headphones right"
        isOn={isSplitCueOn}
        onChange={isOn => mixer.setSplitCue(isOn)}
      />
      <Divider />
      <ListRow
        icon="lightbulb-outline"
        title="Show tips"
        onPress={() => {
          onClose();
          restartHints(hintStore);
        }}
      />
    </>
  );
}
