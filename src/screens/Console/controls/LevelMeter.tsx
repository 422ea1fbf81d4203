import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useSampledValue } from '../../../hooks/audio/useSampledValue';
import { useViewSize } from '../../../hooks/useViewSize';
import type { ColorName } from '../../../theme/themes';

const SEGMENT_PITCH = 3;
const SEGMENT_DASHES = [SEGMENT_PITCH - 1, 1];

/** An unlit segment keeps a trace of its colour, which identifies a silent meter. */
const COVER_OPACITY = 0.78;

export const VerticalTrack = styled.View<{ $width: number }>`
  flex: 1;
  width: ${({ $width }) => $width}px;
  margin: 4px 0px;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.surfaceElevated};
  overflow: hidden;
`;

interface LevelMeterProps {
  width: number;
  color: ColorName;
  /** Returns the height of the bar, from 0 to 1. */
  getLevel(): number;
}

/** A segmented bar. The segments are static; a cover slides over the unlit ones. */
export function LevelMeter({ width, color, getLevel }: LevelMeterProps) {
  const { colors } = useTheme();
  const { height, onLayout } = useViewSize();
  const litSegmentCount = useSampledValue(() =>
    Math.round((getLevel() * height) / SEGMENT_PITCH),
  );
  const coverStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -litSegmentCount.get() * SEGMENT_PITCH }],
  }));

  return (
    <VerticalTrack $width={width} onLayout={onLayout}>
      <Svg style={StyleSheet.absoluteFill} width={width} height={height}>
        <Path
          d={`M${width / 2} ${height}V0`}
          stroke={colors[color]}
          strokeWidth={width}
          strokeDasharray={SEGMENT_DASHES}
        />
      </Svg>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.surfaceElevated, opacity: COVER_OPACITY },
          coverStyle,
        ]}
      />
    </VerticalTrack>
  );
}
