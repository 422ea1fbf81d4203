import { useStore } from 'zustand';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { getTrackStatus, type TrackStatus } from '../../formatting/trackStatus';
import type { Job } from '../../models/Job';
import type { Track } from '../../models/Track';
import { useIsOnline } from '../useIsOnline';

/** Subscribes to one transfer, so that its progress renders only the caller. */
export function useTrackStatus(
  track: Track | undefined,
  job?: Job,
): TrackStatus {
  const { transferStore } = useAccountServices().library;
  const transferId = job?.isLocal ? job.id : track?.id;
  const transfer = useStore(transferStore, transfers =>
    transferId === undefined ? undefined : transfers[transferId],
  );
  return getTrackStatus({ track, job, transfer, isOnline: useIsOnline() });
}
