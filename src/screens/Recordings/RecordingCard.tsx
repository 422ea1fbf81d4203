import styled from 'styled-components/native';
import { useStore } from 'zustand';
import type { Recording } from '../../audio/recording/RecordingLibrary';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate, formatDuration } from '../../formatting/values';
import { useEngine } from '../../hooks/audio/useEngine';
import { Fill, Panel, Row } from '../../theme/layout';
import { RecordingActions } from './RecordingActions';
import { RecordingSeekBar } from './RecordingSeekBar';

const ART_SIZE = 48;
const BYTES_PER_MEGABYTE = 1_000_000;

const Summary = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

function describeRecording({
  durationMs,
  createdAtMs,
  byteCount,
}: Recording): string {
  const megabytes = (byteCount / BYTES_PER_MEGABYTE).toFixed(1);
  return `${formatDuration(durationMs)} · ${formatDate(createdAtMs)} · ${megabytes} MB`;
}

interface RecordingCardProps {
  recording: Recording;
  /** The selected card shows its seek bar and actions. */
  isSelected: boolean;
  onSelect(): void;
}

export function RecordingCard({
  recording,
  isSelected,
  onSelect,
}: RecordingCardProps) {
  const { player } = useEngine().recorder;
  const status = useStore(player.store, state =>
    state.recordingId === recording.id ? state.status : 'idle',
  );
  const isPlaying = status === 'playing';

  function togglePlayback() {
    onSelect();
    if (isPlaying) player.pause();
    else player.play(recording);
  }

  return (
    <Panel $padding={12} $gap={8}>
      <Row $gap={12}>
        <Summary aria-expanded={isSelected} onPress={onSelect}>
          <IconTile
            icon="waveform"
            color={isSelected ? 'accent' : 'textSecondary'}
            size={ART_SIZE}
          />
          <Fill>
            <Text variant="heading" numberOfLines={isSelected ? 3 : 1}>
              {recording.title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeRecording(recording)}
            </Text>
          </Fill>
        </Summary>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={`${isPlaying ? 'Pause' : 'Play'} ${recording.title}`}
          variant={isPlaying ? 'primary' : 'neutral'}
          onPress={togglePlayback}
        />
      </Row>
      {status === 'failed' && (
        <Banner
          tone="error"
          message="This recording can’t be read. Press play to try again."
        />
      )}
      {isSelected && (
        <>
          <RecordingSeekBar
            recording={recording}
            isLoaded={status !== 'idle'}
          />
          <RecordingActions recording={recording} />
        </>
      )}
    </Panel>
  );
}
