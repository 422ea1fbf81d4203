import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useConfirm } from '../../contexts/OverlayContext';
import { formatCount } from '../../formatting/values';
import { useLatestRef } from '../../hooks/useLatestRef';
import type { Job } from '../../models/Job';
import type { LibraryServices } from '../../services/library/createLibraryServices';
import { Row } from '../../theme/layout';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

const Actions = styled(Row)`
  flex-wrap: wrap;
`;

const Action = styled(Button)`
  flex-grow: 1;
`;

/** Removes the job together with the unfinished track that it created. */
function removeJob({ editor, importer }: LibraryServices, job: Job) {
  return job.trackId === null
    ? importer.discardJob(job.id)
    : editor.deleteTrack(job.trackId);
}

function getStoreReason({ error }: Job) {
  if (error === 'quota_exceeded') return 'quota';
  return error === 'insufficient_credits' ? 'credits' : null;
}

/** Cancels an unfinished job after a confirmation, or removes a failed one. */
export function RemoveJobButton({ job, title }: { job: Job; title: string }) {
  const { library } = useAccountServices();
  const confirm = useConfirm();
  const latestJob = useLatestRef(job);

  async function cancelJob() {
    const isConfirmed = await confirm({
      title: job.type === 'separate' ? 'Stop this import?' : 'Stop generating?',
      message:
        'You are not charged for a track that is stopped before it is ready.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    const { trackId } = latestJob.current;
    const track =
      trackId === null ? undefined : library.trackStore.getState().get(trackId);
    // A track that finished while the dialog was open has been paid for, so it stays.
    if (isConfirmed && track?.status !== 'ready')
      await removeJob(library, latestJob.current);
  }

  const hasFailed = job.status === 'failed';
  return (
    <IconButton
      icon="close"
      label={`${hasFailed ? 'Remove' : 'Cancel'} ${title}`}
      color="textSecondary"
      onPress={hasFailed ? () => removeJob(library, job) : cancelJob}
    />
  );
}

export function RetryJobButtons({ job }: { job: Job }) {
  const { library } = useAccountServices();
  const navigation = useNavigation();
  const reason = getStoreReason(job);
  const retryLabel =
    job.creditCost > 0
      ? `Retry for ${formatCount(job.creditCost, 'credit')}`
      : 'Retry';
  return (
    <Actions>
      {reason && (
        <Action
          label="Open Store"
          onPress={() => navigation.navigate('Store', { reason })}
        />
      )}
      <Action
        variant="accent"
        icon="refresh"
        label={retryLabel}
        onPress={() => library.jobSubmitter.retryJob(job)}
      />
    </Actions>
  );
}
