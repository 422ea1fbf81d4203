import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { formatDuration } from '../../formatting/values';
import { useSampledState } from '../../hooks/audio/useSampledState';
import { useViewSize } from '../../hooks/useViewSize';
import type { Mark } from '../../models/Mark';
import type { WaveformPeaks } from '../../models/StemPackage';
import { TOUCH_TARGET_SIZE } from '../../theme/layout';
import type { ColorName } from '../../theme/themes';
import { getSliderAccessibilityProps } from '../controls/getSliderAccessibilityProps';
import { useTouchGesture, type TouchPoint } from '../controls/useTouchGesture';
import { computeOverviewLevels } from './peakLevels';

const BAR_PITCH = 2.5;
const BAR_WIDTH = 1.5;
const MARK_SIZE = 2.5;
const SEEK_STEP_MS = 10_000;

function createBarPaths(peaks: WaveformPeaks, width: number, height: number) {
  const levels = computeOverviewLevels(peaks, Math.floor(width / BAR_PITCH));
  return levels.map((level, barIndex) => {
    const x = (barIndex + 0.5) * BAR_PITCH;
    const barHeight = Math.max(level * (height - 2 * MARK_SIZE), 1);
    return `M${x} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`;
  });
}

function createMarkPath(x: number): string {
  return `M${x - MARK_SIZE} 0h${2 * MARK_SIZE}L${x} ${MARK_SIZE + 1}Z`;
}

interface WaveformOverviewProps {
  label: string;
  peaks: WaveformPeaks;
  durationMs: number;
  marks: readonly Mark[];
  height: number;
  /** The colour of the part that has played. */
  color: ColorName;
  getPositionMs(): number;
  onSeek(positionMs: number): void;
  onDrag?(positionMs: number): void;
  onDragEnd?(): void;
}

/** The whole track, as wide as its parent. A touch seeks. */
export function WaveformOverview({
  label,
  peaks,
  durationMs,
  marks,
  height,
  color,
  getPositionMs,
  onSeek,
  onDrag,
  onDragEnd,
}: WaveformOverviewProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useViewSize();
  const barPaths = useMemo(
    () => createBarPaths(peaks, width, height),
    [peaks, width, height],
  );
  const positionMs = useSampledState(
    () => Math.floor(getPositionMs() / 1000) * 1000,
  );
  const fraction = clamp(positionMs / durationMs, 0, 1);
  const playedBarCount = Math.round(fraction * barPaths.length);
  const markPaths = marks.map(mark =>
    createMarkPath((mark.positionMs / durationMs) * width),
  );

  function convertPointToMs({ x }: TouchPoint): number {
    return clamp(x / width, 0, 1) * durationMs;
  }

  const gesture = useTouchGesture({
    onTouchStart: point => onSeek(convertPointToMs(point)),
    onTouchMove: point => onDrag?.(convertPointToMs(point)),
    onTouchEnd: onDragEnd,
  });
  // The touch target extends upwards, over whatever is drawn there, without moving the waveform.
  const targetInset = Math.max(TOUCH_TARGET_SIZE - height, 0);

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={{ marginTop: -targetInset, paddingTop: targetInset }}
        onLayout={onLayout}
        {...getSliderAccessibilityProps({
          label,
          fraction,
          valueText: `${formatDuration(positionMs)} of ${formatDuration(durationMs)}`,
          onAdjust: direction =>
            onSeek(clamp(positionMs + direction * SEEK_STEP_MS, 0, durationMs)),
        })}
      >
        <Svg width="100%" height={height} strokeWidth={BAR_WIDTH}>
          <Path
            d={barPaths.slice(playedBarCount).join('')}
            stroke={colors.textSecondary}
            strokeOpacity={0.5}
          />
          <Path
            d={barPaths.slice(0, playedBarCount).join('')}
            stroke={colors[color]}
          />
          <Path d={markPaths.join('')} fill={colors[color]} />
          <Path
            d={`M${clamp(fraction * width, 1, width - 1)} 0V${height}`}
            stroke={colors.error}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
