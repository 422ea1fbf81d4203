import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TrackArt } from '../../components/tracks/TrackArt';
import { TrackFacts } from '../../components/tracks/TrackFacts';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { formatTrackStatus } from '../../formatting/trackStatus';
import { useTrackStatus } from '../../hooks/library/useTrackStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Column } from '../../theme/layout';
import { useEditor } from './EditorContext';

const ART_SIZE = 176;

const Frame = styled(Column)`
  flex-grow: 1;
  width: 100%;
  max-width: 300px;
  align-self: center;
  justify-content: center;
  padding-bottom: 60px;
`;

const Summary = styled(Column)`
  align-items: center;
  margin-bottom: 16px;
`;

/** Replaces the editor until the track's files are on the phone. */
export function DownloadProgress() {
  const { track } = useEditor();
  const { downloads } = useAccountServices().library;
  const isOnline = useIsOnline();
  const status = useTrackStatus(track);
  const isActive = status.state === 'running' || status.state === 'waiting';

  return (
    <Frame $gap={12}>
      <Summary $gap={12}>
        <TrackArt trackId={track.id} size={ART_SIZE} />
        <TrackFacts facts={track} />
      </Summary>
      <Text
        variant="title"
        role="heading"
        align="center"
        color={isActive ? 'text' : 'warning'}
      >
        {formatTrackStatus(status)}
      </Text>
      {isActive && <ProgressBar label="Download" progress={status.progress} />}
      <Text color="textSecondary" align="center">
        {isOnline
          ? 'The track opens as soon as its layers are on this phone.'
          : 'This track is not on this phone yet. It downloads when you reconnect.'}
      </Text>
      {isOnline && !isActive && (
        <Button
          variant="accent"
          icon="refresh"
          label="Try again"
          onPress={() => downloads.requestDownload(track.id)}
        />
      )}
    </Frame>
  );
}
