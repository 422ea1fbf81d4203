import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { useEngine } from '../../hooks/audio/useEngine';
import { SCREEN_PADDING } from '../../theme/layout';
import { RecordingCard } from './RecordingCard';
import { RecordingsPlaceholder } from './RecordingsPlaceholder';

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, padding: SCREEN_PADDING, paddingTop: 4 },
});

export function RecordingsScreen() {
  const { library, player } = useEngine().recorder;
  const recordings = useStore(library.store, state => state.recordings);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRecording =
    recordings.find(({ id }) => id === selectedId) ?? recordings[0];

  useEffect(() => {
    void library.refresh();
    return () => player.stop();
  }, [library, player]);

  return (
    <Screen title="Recordings" isScrollable={false}>
      <FlatList
        data={recordings}
        keyExtractor={recording => recording.id}
        renderItem={({ item }) => (
          <RecordingCard
            recording={item}
            isSelected={item === selectedRecording}
            onSelect={() => setSelectedId(item.id)}
          />
        )}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={RecordingsPlaceholder}
      />
    </Screen>
  );
}
