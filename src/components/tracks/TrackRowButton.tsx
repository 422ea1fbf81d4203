import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useAudition } from '../../hooks/library/useAudition';
import { isJobRetryable, type Job } from '../../models/Job';
import { isTrackReady, type ReadyTrack, type Track } from '../../models/Track';
import { IconButton } from '../IconButton';

function AuditionButton({ track }: { track: ReadyTrack }) {
  const { isActive, isDownloading, toggleAudition } = useAudition(track);
  return (
    <IconButton
      icon={isActive ? 'stop' : 'play'}
      label={`${isActive ? 'Stop' : 'Play'} ${track.title}`}
      variant={isActive ? 'primary' : 'neutral'}
      isLoading={isDownloading}
      onPress={toggleAudition}
    />
  );
}

interface TrackRowButtonProps {
  track: Track;
  job: Job | undefined;
}

/** Auditions a ready track, or retries one that failed. */
export function TrackRowButton({ track, job }: TrackRowButtonProps) {
  const { jobSubmitter } = useAccountServices().library;
  if (isTrackReady(track)) return <AuditionButton track={track} />;

  const canRetry = job ? isJobRetryable(job) : track.status === 'uploading';
  if (!canRetry) {
    return (
      <IconButton
        icon="play"
        label={`Play ${track.title}`}
        variant="neutral"
        disabled
      />
    );
  }
  return (
    <IconButton
      icon="refresh"
      label={`Retry ${track.title}`}
      variant="accent"
      onPress={() =>
        job
          ? jobSubmitter.retryJob(job)
          : jobSubmitter.submitSeparation(track.id)
      }
    />
  );
}
