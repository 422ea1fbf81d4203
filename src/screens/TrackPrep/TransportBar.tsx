import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useEngine } from '../../hooks/audio/useEngine';
import { useSampledState } from '../../hooks/audio/useSampledState';
import { Row } from '../../theme/layout';
import { useEditor } from './EditorContext';
import { AddMarkButton } from './marks/AddMarkButton';
import { formatPosition } from './numberText';
import { PlayButton } from './PlayButton';

/** Limits the renders of a moving position, whose last digit cannot be read anyway. */
const MOVING_RESOLUTION_MS = 100;

const MetronomeButton = styled(IconButton)`
  width: 48px;
  height: 48px;
`;

const PositionText = styled(Text)`
  flex-grow: 1;
  font-size: 20px;
`;

function PositionReadout() {
  const { scrubber } = useEditor();
  const positionText = useSampledState(() => {
    const stepMs = scrubber.getRate() === 0 ? 1 : MOVING_RESOLUTION_MS;
    return formatPosition(
      Math.round(scrubber.getPositionMs() / stepMs) * stepMs,
    );
  });
  return (
    <PositionText
      variant="number"
      role="timer"
      align="center"
      maxFontSizeMultiplier={1.2}
    >
      {positionText}
    </PositionText>
  );
}

export function TransportBar() {
  const { prepPlayer } = useEngine();
  const isMetronomeOn = useStore(
    prepPlayer.store,
    state => state.isMetronomeOn,
  );
  return (
    <Row $gap={6}>
      <PlayButton />
      <MetronomeButton
        role="switch"
        aria-checked={isMetronomeOn}
        variant={isMetronomeOn ? 'primary' : 'neutral'}
        icon="metronome"
        label="Metronome"
        onPress={() => prepPlayer.setMetronome(!isMetronomeOn)}
      />
      <PositionReadout />
      <AddMarkButton />
    </Row>
  );
}
