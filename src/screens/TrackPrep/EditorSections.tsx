import { ScrollView, StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useIsWaveformUnreadable } from '../../components/waveform/useWaveform';
import { useEngine } from '../../hooks/audio/useEngine';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Column, SCREEN_PADDING } from '../../theme/layout';
import { DamagedDownload } from './DamagedDownload';
import { DetailsSection } from './details/DetailsSection';
import { useEditor } from './EditorContext';
import { GridCheckBanner } from './grid/GridCheckBanner';
import { GridPanel } from './grid/GridPanel';
import { MarksSection } from './marks/MarksSection';
import { TransportBar } from './TransportBar';
import { WaveformSection } from './waveform/WaveformSection';

const Sections = styled(Column)`
  padding: 0px ${SCREEN_PADDING}px 12px;
`;

const styles = StyleSheet.create({
  tabletRow: { flexDirection: 'row' },
  tabletColumn: { flex: 1 },
});

/** The waveform does not scroll away, so it shows each edit and shares no gesture with the list. */
export function EditorSections() {
  const isTablet = useIsTablet();
  const { track } = useEditor();
  const isAudioUnreadable = useStore(
    useEngine().prepPlayer.store,
    state => state.status === 'failed',
  );
  const isWaveformUnreadable = useIsWaveformUnreadable(track.id);
  if (isAudioUnreadable || isWaveformUnreadable) return <DamagedDownload />;

  return (
    <>
      <Sections $gap={12}>
        <WaveformSection />
        <TransportBar />
      </Sections>
      {/* A dialog is a React child of this list, which would take its first tap to close the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled">
        <Sections $gap={16}>
          <Column>
            <GridCheckBanner />
            <GridPanel />
          </Column>
          <Column $gap={16} style={isTablet && styles.tabletRow}>
            <View style={isTablet && styles.tabletColumn}>
              <MarksSection />
            </View>
            <View style={isTablet && styles.tabletColumn}>
              <DetailsSection />
            </View>
          </Column>
        </Sections>
      </ScrollView>
    </>
  );
}
