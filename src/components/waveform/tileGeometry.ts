import { clamp } from 'react-native-reanimated';
import {
  BEATS_PER_BAR,
  convertBeatToMs,
  convertMsToBeat,
  type BeatGrid,
} from '../../models/beatGrid';
import { STEM_NAMES, type StemName } from '../../models/stems';
import { getStemPeak, type Waveform } from './peakLevels';

export const TILE_WIDTH = 192;
/** Tiles overlap by this many points, which hides the antialiased seam between them. */
export const TILE_OVERLAP = 1;

const VERTICAL_MARGIN = 2;
const LANE_CENTER_LINE_WIDTH = 1;
/** The peaks of a mastered track are nearly constant, so the stack is expanded to show its beats. */
const EXPANSION_EXPONENT = 1.5;

/** From the centre line outwards. */
const STACK_ORDER: readonly StemName[] = ['drums', 'vocal', 'bass', 'melody'];

/** `stacked` nests the stems around one centre line; `lanes` gives each a quarter of the height. */
export type StemLayout = 'stacked' | 'lanes';

export interface TileRange {
  tileIndex: number;
  pointsPerMs: number;
}

interface StemShape {
  stem: StemName;
  path: string;
}

/** Path heights are integers in this fraction of a point, because integers convert to text faster. */
export const PATH_UNITS_PER_POINT = 8;

/** Returns the tiles under a viewport that is centred in tile `centerTileIndex`, and one more on each side. */
export function getVisibleTileIndexes(
  centerTileIndex: number,
  viewportWidth: number,
  contentWidth: number,
): number[] {
  const sideTileCount = Math.ceil(viewportWidth / 2 / TILE_WIDTH) + 1;
  const firstIndex = Math.max(centerTileIndex - sideTileCount, 0);
  const lastIndex = Math.min(
    centerTileIndex + sideTileCount,
    Math.ceil(contentWidth / TILE_WIDTH) - 1,
  );
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );
}

function getColumnPeaks(
  waveform: Waveform,
  stem: StemName,
  { tileIndex, pointsPerMs }: TileRange,
): number[] {
  const columnMs = 1 / pointsPerMs;
  return Array.from({ length: TILE_WIDTH + TILE_OVERLAP + 1 }, (_, x) =>
    getStemPeak(
      waveform,
      stem,
      (tileIndex * TILE_WIDTH + x - 0.5) * columnMs,
      columnMs,
    ),
  );
}

/** Returns an outline that is symmetric about `centerY`. A level of 1 reaches `radius`. */
function createEnvelopePath(
  levels: readonly number[],

  centerY: number,
  radius: number,
): string {
  const center = Math.round(centerY * PATH_UNITS_PER_POINT);
  const offsets = levels.map(level =>
    Math.round(level * radius * PATH_UNITS_PER_POINT),
  );
  const upperEdge = offsets.map((offset, x) => `${x} ${center - offset}`);
  const lowerEdge = offsets.map((offset, x) => `${x} ${center + offset}`);
  return `M${upperEdge.join(' ')} ${lowerEdge.reverse().join(' ')}Z`;
}

/** Returns the shapes in painting order. Each one is the sum of its stem and the stems inside it. */
export function createStackedShapes(
  waveform: Waveform,
  range: TileRange,
  height: number,
): StemShape[] {
  let totals: number[] = [];
  const stack = STACK_ORDER.map(stem => {
    totals = getColumnPeaks(waveform, stem, range).map(
      (peak, x) => peak + (totals[x] ?? 0),
    );
    return { stem, sums: totals };
  });
  const columnScales = totals.map(total => {
    const level = Math.min(total / waveform.referenceLevels.mixture, 1);
    return level ** EXPANSION_EXPONENT / Math.max(total, 1);
  });
  return stack.reverse().map(({ stem, sums }) => {
    const levels = sums.map((sum, x) => sum * columnScales[x]);
    return {
      stem,
      path: createEnvelopePath(
        levels,
        height / 2,
        height / 2 - VERTICAL_MARGIN,
      ),
    };
  });
}

export function createLaneShapes(
  waveform: Waveform,
  range: TileRange,
  height: number,
): StemShape[] {
  const laneHeight = height / STEM_NAMES.length;
  const radius = laneHeight / 2 - VERTICAL_MARGIN;
  const minLevel = LANE_CENTER_LINE_WIDTH / 2 / radius;
  return STEM_NAMES.map((stem, laneIndex) => {
    const levels = getColumnPeaks(waveform, stem, range).map(peak =>
      clamp(peak / waveform.referenceLevels.stem, minLevel, 1),
    );
    const centerY = (laneIndex + 0.5) * laneHeight;
    return { stem, path: createEnvelopePath(levels, centerY, radius) };
  });
}

/** Returns the x coordinates, relative to the tile, of its downbeats and of its other beats. */
export function getGridLines(
  grid: BeatGrid,
  durationMs: number,
  { tileIndex, pointsPerMs }: TileRange,
): { barXs: number[]; beatXs: number[] } {
  const tileX = tileIndex * TILE_WIDTH;
  const startMs = Math.max((tileX - TILE_OVERLAP) / pointsPerMs, 0);
  const endMs = Math.min(
    (tileX + TILE_WIDTH + TILE_OVERLAP) / pointsPerMs,
    durationMs,
  );
  const barXs: number[] = [];
  const beatXs: number[] = [];
  for (
    let beatIndex = Math.ceil(convertMsToBeat(grid, startMs));
    beatIndex <= convertMsToBeat(grid, endMs);
    beatIndex++
  ) {
    const x = convertBeatToMs(grid, beatIndex) * pointsPerMs - tileX;
    (beatIndex % BEATS_PER_BAR === 0 ? barXs : beatXs).push(x);
  }
  return { barXs, beatXs };
}
