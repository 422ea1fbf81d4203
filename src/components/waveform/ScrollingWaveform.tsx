import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import type { Playhead } from '../../hooks/audio/usePlayhead';
import { useSampledState } from '../../hooks/audio/useSampledState';
import type { BeatGrid } from '../../models/beatGrid';
import type { StemName } from '../../models/stems';
import type { Waveform } from './peakLevels';
import {
  getVisibleTileIndexes,
  TILE_WIDTH,
  type StemLayout,
} from './tileGeometry';
import { WaveformTile } from './WaveformTile';

const Viewport = styled.View`
  overflow: hidden;
  pointer-events: none;
`;

interface ScrollingWaveformProps {
  waveform: Waveform;
  grid: BeatGrid;
  durationMs: number;
  playhead: Playhead;
  width: number;
  height: number;
  /** The zoom level. Changing it redraws the tiles. */
  pointsPerMs: number;
  /** Stretches the drawn tiles about the playhead without redrawing them. */
  scaleX?: number;
  stemLayout: StemLayout;
  mutedStems?: readonly StemName[];
  /** Overlays that scroll with the track; position them at `left: positionMs * pointsPerMs`. */
  children?: ReactNode;
}

/** Keeps the playhead position at the horizontal centre. It handles no touches. */
export function ScrollingWaveform({
  grid,
  playhead,
  width,
  scaleX = 1,
  children,
  ...tileProps
}: ScrollingWaveformProps) {
  const { positionMs, getPositionMs } = playhead;
  const { pointsPerMs, durationMs, height } = tileProps;
  const centerTileIndex = useSampledState(() =>
    Math.floor((getPositionMs() * pointsPerMs) / TILE_WIDTH),
  );
  const tileIndexes = getVisibleTileIndexes(
    centerTileIndex,
    width / scaleX,
    durationMs * pointsPerMs,
  );

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX },
      { translateX: width / 2 - positionMs.get() * pointsPerMs },
    ],
  }));

  return (
    <Viewport style={{ width, height }}>
      <Animated.View
        testID="waveform-scroller"
        style={[StyleSheet.absoluteFill, scrollStyle]}
      >
        {tileIndexes.map(tileIndex => (
          <WaveformTile
            key={tileIndex}
            tileIndex={tileIndex}
            bpm={grid.bpm}
            gridOffsetMs={grid.gridOffsetMs}
            {...tileProps}
          />
        ))}
        {children}
      </Animated.View>
    </Viewport>
  );
}
