import { useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Text } from '../../../components/Text';
import type { Waveform } from '../../../components/waveform/peakLevels';
import { ScrollingWaveform } from '../../../components/waveform/ScrollingWaveform';
import { usePlayhead } from '../../../hooks/audio/usePlayhead';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useViewSize } from '../../../hooks/useViewSize';
import { STEM_NAMES } from '../../../models/stems';
import { Panel } from '../../../theme/layout';
import { STEM_STYLES } from '../../../theme/stemStyles';
import { useEditor } from '../EditorContext';
import { BarRuler } from './BarRuler';
import { MarkFlag } from './MarkFlag';
import { ScrubArea, type ZoomProps } from './ScrubArea';
import { getBeatsPerLine, RULER_HEIGHT } from './timelineGeometry';

const LANE_TO_WINDOW_HEIGHT_RATIOS = { phone: 0.059, tablet: 0.075 };
const MIN_LANE_HEIGHT = 36;
const MAX_LANE_HEIGHT = 104;

const LaneLabel = styled.View`
  position: absolute;
  left: 4px;
  padding: 0px 4px;
  border-radius: ${({ theme }) => theme.radii.small}px;
  background-color: ${({ theme }) => `${theme.colors.surface}e6`};
  pointer-events: none;
`;

const PlayheadLine = styled.View`
  position: absolute;
  top: ${RULER_HEIGHT}px;
  bottom: 0px;
  left: 50%;
  width: 2px;
  margin-left: -1px;
  background-color: ${({ theme }) => theme.colors.error};
  pointer-events: none;
`;

export function StemLanes({
  waveform,
  zoom,
  setZoom,
}: ZoomProps & { waveform: Waveform }) {
  const { track, draft, scrubber } = useEditor();
  const { bpm, gridOffsetMs, marks } = draft.values;
  const playhead = usePlayhead(scrubber);
  const { width, onLayout } = useViewSize();
  const windowHeight = useWindowDimensions().height;
  const heightRatio =
    LANE_TO_WINDOW_HEIGHT_RATIOS[useIsTablet() ? 'tablet' : 'phone'];
  const laneHeight = clamp(
    Math.round(windowHeight * heightRatio),
    MIN_LANE_HEIGHT,
    MAX_LANE_HEIGHT,
  );
  const { pointsPerMs, tilePointsPerMs } = zoom;
  const viewport = { width, pointsPerMs, centerMs: playhead.positionMs };

  return (
    <Panel onLayout={onLayout}>
      <BarRuler viewport={viewport} />
      <ScrollingWaveform
        waveform={waveform}
        grid={{ bpm: bpm / getBeatsPerLine(bpm, pointsPerMs), gridOffsetMs }}
        durationMs={track.durationMs}
        playhead={playhead}
        width={width}
        height={laneHeight * STEM_NAMES.length}
        pointsPerMs={tilePointsPerMs}
        scaleX={pointsPerMs / tilePointsPerMs}
        stemLayout="lanes"
      />
      <ScrubArea zoom={zoom} setZoom={setZoom} />
      {marks.map(mark => (
        <MarkFlag key={mark.id} mark={mark} viewport={viewport} />
      ))}
      {STEM_NAMES.map((stem, laneIndex) => (
        <LaneLabel
          key={stem}
          aria-hidden
          style={{ top: RULER_HEIGHT + laneIndex * laneHeight }}
        >
          <Text variant="label" color={stem} allowFontScaling={false}>
            {STEM_STYLES[stem].label}
          </Text>
        </LaneLabel>
      ))}
      <PlayheadLine />
    </Panel>
  );
}
