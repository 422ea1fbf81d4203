import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { createArcPath } from '../../../components/controls/arcPath';
import { useDeckState, useEngine } from '../../../hooks/audio/useEngine';
import { useSampledState } from '../../../hooks/audio/useSampledState';
import { getDeckColor, type DeckProps } from '../deckStyles';
import { RIM_RADIUS_FRACTION } from './platterGeometry';
import type { PlatterZone } from './usePlatterGesture';
import { PLATTER_VIEW_BOX, PLATTER_VIEW_BOX_SIZE } from './VinylDisc';

const TOP_RADIUS = (RIM_RADIUS_FRACTION * PLATTER_VIEW_BOX_SIZE) / 2;
const RING_RADIUS = 97;
const RING_WIDTH_POINTS = 3;
const MAX_ANGLE_DEG = 359;

interface ProgressRingProps extends DeckProps {
  size: number;
  touchedZone?: PlatterZone | null;
}

/** The platter's rim, which shows how much of the track has played and where it is touched. */
export function ProgressRing({ deckId, size, touchedZone }: ProgressRingProps) {
  const { colors } = useTheme();
  const deck = useEngine().decks[deckId];
  const durationMs = useDeckState(deckId, state => state.track?.durationMs);
  const angleDeg = useSampledState(() =>
    durationMs
      ? Math.round(
          Math.min(deck.getPositionMs() / durationMs, 1) * MAX_ANGLE_DEG,
        )
      : 0,
  );
  const color = colors[getDeckColor(deckId)];

  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width={size}
      height={size}
      viewBox={PLATTER_VIEW_BOX}
      fill="none"
      strokeWidth={(RING_WIDTH_POINTS * PLATTER_VIEW_BOX_SIZE) / size}
    >
      {touchedZone === 'top' && (
        <Circle r={TOP_RADIUS} fill={color} fillOpacity={0.1} />
      )}
      {touchedZone === 'rim' && (
        <Circle
          r={(TOP_RADIUS + RING_RADIUS) / 2}
          stroke={color}
          strokeWidth={RING_RADIUS - TOP_RADIUS}
          strokeOpacity={0.25}
        />
      )}
      <Circle r={RING_RADIUS} stroke={colors.surfaceElevated} />
      {angleDeg > 0 && (
        <Path
          d={createArcPath(RING_RADIUS, 0, angleDeg)}
          stroke={color}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
