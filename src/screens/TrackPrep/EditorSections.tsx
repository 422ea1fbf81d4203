import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useIsWaveformUnreadable } from '../../components/waveform/useWaveform';
import { useEngine } from '../../hooks/audio/useEngine';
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

/** The waveform does not scroll away, so it shows each edit and shares no gesture with the list. */
export function EditorSections() {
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
          <MarksSection />
          <DetailsSection />
        </Sections>
      </ScrollView>
    </>
  );
}
