import { memo } from 'react';
import styled from 'styled-components/native';
import { useConsole } from './ConsoleContext';
import { DeckSection } from './deck/DeckSection';
import { ConsoleHeader } from './header/ConsoleHeader';
import { HeaderPopover } from './header/HeaderPopover';
import { HintCallout } from './hints/HintCallout';
import { NoticeBar } from './notices/NoticeBar';
import { MixerPanels, PadPanels } from './panels/ExpandedPanels';
import { TabbedPanels } from './panels/TabbedPanels';
import { TransportRow } from './transport/TransportRow';
import { WaveformStrip } from './waveforms/WaveformStrip';

const DeckRow = styled.View`
  flex-direction: row;
`;

export const ConsoleSections = memo(function ConsoleSectionsContent() {
  const { isExpanded, deckHeight } = useConsole().layout;
  return (
    <>
      <ConsoleHeader />
      <WaveformStrip />
      <DeckRow style={{ height: deckHeight }}>
        <DeckSection deckId="A" />
        {isExpanded ? <MixerPanels /> : <TabbedPanels />}
        <DeckSection deckId="B" />
      </DeckRow>
      {isExpanded && <PadPanels />}
      <TransportRow />
      <HintCallout />
      <NoticeBar />
      <HeaderPopover />
    </>
  );
});
