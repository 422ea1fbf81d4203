import { useState } from 'react';
import styled from 'styled-components/native';
import type { Recording } from '../../audio/recording/RecordingLibrary';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { formatDuration } from '../../formatting/values';
import { useEngine } from '../../hooks/audio/useEngine';
import { useSampledState } from '../../hooks/audio/useSampledState';
import { Fill, Row } from '../../theme/layout';

const POSITION_RESOLUTION_MS = 250;
const SEEK_STEP_COUNT = 200;

const TimeText = styled(Text)`
  font-variant: tabular-nums;
`;

interface RecordingSeekBarProps {
  recording: Recording;
  /** Whether the player holds this recording. */
  isLoaded: boolean;
}

export function RecordingSeekBar({
  recording,
  isLoaded,
}: RecordingSeekBarProps) {
  const { player } = useEngine().recorder;
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(
    null,
  );
  const playedPositionMs = useSampledState(() =>
    isLoaded
      ? Math.floor(player.getPositionMs() / POSITION_RESOLUTION_MS) *
        POSITION_RESOLUTION_MS
      : 0,
  );
  const positionMs = draggedPositionMs ?? playedPositionMs;
  const { durationMs } = recording;

  function seekRecording(targetMs: number) {
    if (!isLoaded) player.play(recording);
    player.seek(targetMs);
    setDraggedPositionMs(null);
  }

  return (
    <Row>
      <TimeText variant="caption" color="textSecondary" aria-hidden>
        {formatDuration(positionMs)}
      </TimeText>
      <Fill>
        <Slider
          label={`Position in ${recording.title}`}
          value={positionMs}
          valueText={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
          min={0}
          max={durationMs}
          step={durationMs / SEEK_STEP_COUNT}
          onChange={setDraggedPositionMs}
          onChangeEnd={seekRecording}
        />
      </Fill>
      <TimeText variant="caption" color="textSecondary" aria-hidden>
        {formatDuration(durationMs)}
      </TimeText>
    </Row>
  );
}
