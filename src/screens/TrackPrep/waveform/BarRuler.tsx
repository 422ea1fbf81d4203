import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Text } from '../../../components/Text';
import { TILE_WIDTH } from '../../../components/waveform/tileGeometry';
import { useSampledState } from '../../../hooks/audio/useSampledState';
import { useEditor } from '../EditorContext';
import { getBarLabels, RULER_HEIGHT } from './timelineGeometry';
import { usePositionStyle, type Viewport } from './usePositionStyle';

/** Starts at its grid line, so the flag of a mark on that line covers all of it. */
const BarLabel = styled.View`
  position: absolute;
  top: 4px;
  bottom: 0px;
  width: 40px;
  padding-left: 4px;
  border-left-width: 1px;
  border-color: ${({ theme }) => theme.colors.textSecondary};
`;

/** Renders only the bar numbers near the playhead. */
export function BarRuler({ viewport }: { viewport: Viewport }) {
  const { track, draft, scrubber } = useEditor();
  const { width, pointsPerMs } = viewport;
  const scrollStyle = usePositionStyle(viewport, 0);
  const tileMs = TILE_WIDTH / pointsPerMs;
  const centerMs = useSampledState(
    () => Math.floor(scrubber.getPositionMs() / tileMs) * tileMs,
  );
  const marginMs = width / 2 / pointsPerMs + 2 * tileMs;
  const labels = getBarLabels(
    draft.values,
    pointsPerMs,
    centerMs - marginMs,
    Math.min(centerMs + marginMs, track.durationMs),
  );

  return (
    <Animated.View aria-hidden style={[{ height: RULER_HEIGHT }, scrollStyle]}>
      {labels.map(({ barNumber, positionMs }) => (
        <BarLabel
          key={barNumber}
          style={{ left: positionMs * pointsPerMs - 0.5 }}
        >
          <Text variant="badge" color="textSecondary" allowFontScaling={false}>
            {barNumber}
          </Text>
        </BarLabel>
      ))}
    </Animated.View>
  );
}
