import { useState } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import { useWaveform } from '../../../components/waveform/useWaveform';
import { WaveformOverview } from '../../../components/waveform/WaveformOverview';
import { Column, Fill, Row } from '../../../theme/layout';
import { useEditor } from '../EditorContext';
import { StemLanes } from './StemLanes';
import {
  DEFAULT_ZOOM,
  MAX_POINTS_PER_MS,
  MIN_POINTS_PER_MS,
  removeStretch,
  scaleZoom,
} from './zoom';

const OVERVIEW_HEIGHT = 38;
const ZOOM_STEP_FACTOR = 2;

/** Aligns the last icon, and not its touch target, with the screen's margin. */
const ZoomButtons = styled(Row)`
  margin-right: -8px;
`;

export function WaveformSection() {
  const { track, draft, scrubber } = useEditor();
  const waveform = useWaveform(track.id);
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);

  function stepZoom(factor: number) {
    setZoom(removeStretch(scaleZoom(zoom, factor)));
  }

  return (
    <Column $gap={4}>
      <Row $gap={4}>
        <Fill>
          <WaveformOverview
            label="Track overview"
            peaks={waveform}
            durationMs={track.durationMs}
            marks={draft.values.marks}
            height={OVERVIEW_HEIGHT}
            color="accent"
            getPositionMs={() => scrubber.getPositionMs()}
            onSeek={positionMs => scrubber.seek(positionMs)}
            onDrag={positionMs => scrubber.scrubTo(positionMs)}
            onDragEnd={() => scrubber.endScrub()}
          />
        </Fill>
        <ZoomButtons $gap={0}>
          <IconButton
            icon="magnify-minus-outline"
            label="Zoom out"
            color="textSecondary"
            disabled={zoom.pointsPerMs <= MIN_POINTS_PER_MS}
            onPress={() => stepZoom(1 / ZOOM_STEP_FACTOR)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label="Zoom in"
            color="textSecondary"
            disabled={zoom.pointsPerMs >= MAX_POINTS_PER_MS}
            onPress={() => stepZoom(ZOOM_STEP_FACTOR)}
          />
        </ZoomButtons>
      </Row>
      <StemLanes waveform={waveform} zoom={zoom} setZoom={setZoom} />
    </Column>
  );
}
