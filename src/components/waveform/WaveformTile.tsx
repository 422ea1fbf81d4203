import { memo, useMemo } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { BeatGrid } from '../../models/beatGrid';
import type { StemName } from '../../models/stems';
import type { Waveform } from './peakLevels';
import {
  createLaneShapes,
  createStackedShapes,
  getGridLines,
  PATH_UNITS_PER_POINT,
  TILE_OVERLAP,
  TILE_WIDTH,
  type StemLayout,
  type TileRange,
} from './tileGeometry';

const LAYOUT_STYLES = {
  stacked: {
    createShapes: createStackedShapes,
    gridOpacity: 1,
    barLineWidth: 1.5,
  },
  lanes: { createShapes: createLaneShapes, gridOpacity: 0.55, barLineWidth: 1 },
};
const BEAT_LINE_OPACITY = 0.4;
const MUTED_STEM_OPACITY = 0.24;

const Frame = styled.View`
  position: absolute;
`;

/** Stacked shapes cover each other, so a muted stem gets an opaque blend in place of opacity. */
function getMutedColor(color: string, backgroundColor: string): string {
  return interpolateColor(
    MUTED_STEM_OPACITY,
    [0, 1],
    [backgroundColor, color],
    'RGB',
    { gamma: 1 },
  );
}

function createLinesPath(xs: readonly number[], height: number): string {
  return xs.map(x => `M${x.toFixed(2)} 0V${height}`).join('');
}

interface WaveformTileProps extends TileRange, BeatGrid {
  waveform: Waveform;
  durationMs: number;
  height: number;
  stemLayout: StemLayout;
  mutedStems?: readonly StemName[];
}

/** One fixed-width part of the stems and the beat grid, positioned in track coordinates. */
export const WaveformTile = memo(function WaveformTileContent({
  waveform,
  tileIndex,
  pointsPerMs,
  bpm,
  gridOffsetMs,
  durationMs,
  height,
  stemLayout,
  mutedStems,
}: WaveformTileProps) {
  const { colors } = useTheme();
  const { createShapes, gridOpacity, barLineWidth } = LAYOUT_STYLES[stemLayout];
  const shapes = useMemo(
    () => createShapes(waveform, { tileIndex, pointsPerMs }, height),
    [createShapes, waveform, tileIndex, pointsPerMs, height],
  );
  const { barXs, beatXs } = getGridLines({ bpm, gridOffsetMs }, durationMs, {
    tileIndex,
    pointsPerMs,
  });

  return (
    <Frame style={{ left: tileIndex * TILE_WIDTH }}>
      <Svg width={TILE_WIDTH + TILE_OVERLAP} height={height}>
        <G transform={`scale(1 ${1 / PATH_UNITS_PER_POINT})`}>
          {shapes.map(({ stem, path }) => (
            <Path
              key={stem}
              d={path}
              fill={
                mutedStems?.includes(stem)
                  ? getMutedColor(colors[stem], colors.surface)
                  : colors[stem]
              }
            />
          ))}
        </G>
        <Path
          d={createLinesPath(beatXs, height)}
          stroke={colors.text}
          strokeOpacity={BEAT_LINE_OPACITY * gridOpacity}
        />
        <Path
          d={createLinesPath(barXs, height)}
          stroke={colors.text}
          strokeOpacity={gridOpacity}
          strokeWidth={barLineWidth}
        />
      </Svg>
    </Frame>
  );
});
