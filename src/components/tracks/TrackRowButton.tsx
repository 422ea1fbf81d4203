import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useConfirm } from '../../contexts/OverlayContext';
import { formatCount } from '../../formatting/values';
import { useAudition } from '../../hooks/library/useAudition';
import { isJobRetryable, type Job } from '../../models/Job';
import {
  isTrackReady,
  isTrackUnseparated,
  type ReadyTrack,
  type Track,
} from '../../models/Track';
import { IconButton } from '../IconButton';

interface TrackRowButtonProps {
  track: Track;
  job: Job | undefined;
}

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

function RetryButton({ track, job }: TrackRowButtonProps) {
  const { jobSubmitter } = useAccountServices().library;
  const confirm = useConfirm();

  async function retryTrack() {
    if (!job) return jobSubmitter.submitSeparation(track.id);
    const isConfirmed =
      job.creditCost === 0 ||
      (await confirm({
        title: `Retry for ${formatCount(job.creditCost, 'credit')}?`,
        confirmLabel: 'Retry',
      }));
    if (isConfirmed) jobSubmitter.retryJob(job);
  }

  return (
    <IconButton
      icon="refresh"
      label={`Retry ${track.title}`}
      variant="accent"
      onPress={retryTrack}
    />
  );
}

/** Auditions a ready track, or retries one that failed. */
export function TrackRowButton({ track, job }: TrackRowButtonProps) {
  if (isTrackReady(track)) return <AuditionButton track={track} />;
  const canRetry = job ? isJobRetryable(job) : isTrackUnseparated(track);
  if (canRetry) return <RetryButton track={track} job={job} />;
  return (
    <IconButton
      icon="play"
      label={`Play ${track.title}`}
      variant="neutral"
      disabled
    />
  );
}
