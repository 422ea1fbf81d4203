import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Panel } from '../../../theme/layout';
import { PAD_INSET } from '../controls/PadFace';
import { PadRow } from '../controls/PadGrid';
import { ChannelMeters } from './ChannelMeters';
import { EffectPads } from './EffectPads';
import { EqualizerControls } from './EqualizerControls';
import { LoopPads } from './LoopPads';
import { MarkPads } from './MarkPads';
import type { PanelName } from './panelNames';
import { SamplerPads } from './SamplerPads';
import { StemControls } from './StemControls';

export const PanelFrame = styled(Panel)`
  flex: 1;
  margin: ${PAD_INSET}px;
`;

const Frame = styled(PadRow)`
  padding: ${PAD_INSET}px;
`;

const Separator = styled.View`
  width: 1px;
  margin: 6px 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

interface PanelDefinition {
  title: string;
  left: ReactNode;
  center?: ReactNode;
  right: ReactNode;
}

export const PANELS: Record<PanelName, PanelDefinition> = {
  stems: {
    title: 'Layers',
    left: <StemControls deckId="A" />,
    right: <StemControls deckId="B" />,
  },
  equalizer: {
    title: 'EQ',
    left: <EqualizerControls deckId="A" />,
    center: <ChannelMeters />,
    right: <EqualizerControls deckId="B" />,
  },
  marks: {
    title: 'Marks',
    left: <MarkPads deckId="A" />,
    right: <MarkPads deckId="B" />,
  },
  loops: {
    title: 'Loops',
    left: <LoopPads deckId="A" />,
    right: <LoopPads deckId="B" />,
  },
  effects: { title: 'FX · Kit', left: <EffectPads />, right: <SamplerPads /> },
};

export function PanelContent({ name }: { name: PanelName }) {
  const { left, center = <Separator />, right } = PANELS[name];
  return (
    <Frame>
      {left}
      {center}
      {right}
    </Frame>
  );
}
