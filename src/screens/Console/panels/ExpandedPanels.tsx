import { View } from 'react-native';
import styled from 'styled-components/native';
import { Divider } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { ConsoleText } from '../controls/ConsoleText';
import { PadRow } from '../controls/PadGrid';
import { PanelContent, PanelFrame, PANELS } from './PanelContent';

const PAD_PANEL_NAMES = ['marks', 'effects', 'loops'] as const;

const EqualizerFrame = styled.View`
  height: 108px;
`;

const Title = styled(ConsoleText)`
  margin-top: 6px;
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

/** The tablet's row of the remaining panels. */
export function PadPanels() {
  const { padPanelsHeight } = useConsole().layout;
  return (
    <View style={{ height: padPanelsHeight }}>
      <PadRow>
        {PAD_PANEL_NAMES.map(name => (
          <PanelFrame key={name}>
            <Title
              variant="label"
              color="textSecondary"
              align="center"
              role="heading"
            >
              {PANELS[name].title.toUpperCase()}
            </Title>
            <PanelContent name={name} />
          </PanelFrame>
        ))}
      </PadRow>
    </View>
  );
}
