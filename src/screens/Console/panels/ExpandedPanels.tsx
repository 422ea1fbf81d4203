import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Divider, Fill } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { ConsoleText } from '../controls/ConsoleText';
import { PAD_INSET } from '../controls/PadFace';
import { PadRow } from '../controls/PadGrid';
import { MirroredRow, type DeckProps } from '../deckStyles';
import { EffectPads } from './EffectPads';
import { LoopPads } from './LoopPads';
import { MarkPads } from './MarkPads';
import { PanelContent, PanelFrame } from './PanelContent';
import { SamplerPads } from './SamplerPads';

const EqualizerFrame = styled.View`
  height: 108px;
`;

const TitledContent = styled(Fill)`
  padding: 6px ${PAD_INSET}px ${PAD_INSET}px;
  gap: 2px;
`;

/** The tablet's centre: the EQ above the layers, as on a hardware mixer. */
export function MixerPanels() {
  return (
    <PanelFrame>
      <EqualizerFrame>
        <PanelContent name="equalizer" />
      </EqualizerFrame>
      <Divider />
      <PanelContent name="stems" />
    </PanelFrame>
  );
}

function TitledPanel({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <PanelFrame>
      <TitledContent>
        <ConsoleText
          variant="label"
          color="textSecondary"
          align="center"
          role="heading"
        >
          {title}
        </ConsoleText>
        {children}
      </TitledContent>
    </PanelFrame>
  );
}

function DeckPadPanels({ deckId }: DeckProps) {
  return (
    <MirroredRow $deckId={deckId}>
      <TitledPanel title="MARKS">
        <MarkPads deckId={deckId} />
      </TitledPanel>
      <TitledPanel title="LOOPS">
        <LoopPads deckId={deckId} />
      </TitledPanel>
    </MirroredRow>
  );
}

/** The tablet's row of pads, with each deck's marks and loops under its platter. */
export function PadPanels() {
  const { padPanelsHeight, centerWidth } = useConsole().layout;
  return (
    <View style={{ height: padPanelsHeight }}>
      <PadRow>
        <DeckPadPanels deckId="A" />
        <View style={{ width: centerWidth }}>
          <PadRow>
            <TitledPanel title="FX">
              <EffectPads />
            </TitledPanel>
            <TitledPanel title="KIT">
              <SamplerPads />
            </TitledPanel>
          </PadRow>
        </View>
        <DeckPadPanels deckId="B" />
      </PadRow>
    </View>
  );
}
