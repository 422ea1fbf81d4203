import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { JOBS_QUERY_KEY } from '../../api/jobs';
import { TRACKS_QUERY_KEY } from '../../api/tracks';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { isJobActive } from '../../models/Job';
import {
  getTrackGroup,
  isTrackProcessing,
  type TrackGroup,
} from '../../models/Track';

const JOB_POLL_INTERVAL_MS = 1000;
const CATALOG_POLL_INTERVAL_MS = 2000;
const RECONNECT_INTERVAL_MS = 5000;
/** With no job or track to wait for, retrying less often saves the battery during a set. */
const IDLE_RECONNECT_INTERVAL_MS = 30_000;

function useIsProcessing(group: TrackGroup): boolean {
  return useStore(useAccountServices().library.trackStore, tracks =>
    [...tracks.values()]
      .filter(isTrackProcessing)
      .some(track => getTrackGroup(track) === group),
  );
}

/** The response goes into the local records, so the query holds only the state of the request. */
function useRefreshQuery(
  queryKey: readonly string[],
  refreshRecords: () => Promise<void>,
  pollIntervalMs: number | false,
) {
  const { trackStore } = useAccountServices().library;
  const reconnectIntervalMs =
    pollIntervalMs === false
      ? IDLE_RECONNECT_INTERVAL_MS
      : RECONNECT_INTERVAL_MS;
  return useQuery({
    queryKey,
    // A query without data forgets its error on each attempt, which would make the banner flicker.
    initialData: () => (trackStore.getState().size > 0 ? null : undefined),
    initialDataUpdatedAt: 0,
    queryFn: () => refreshRecords().then(() => null),
    // Without this list a caller that reads no property would render on every poll.
    notifyOnChangeProps: ['status', 'isPaused'],
    refetchInterval: ({ state }) =>
      state.status === 'error' ? reconnectIntervalMs : pollIntervalMs,
  });
}

/** Refreshes the track list, and polls it while the server renders the catalog. */
export function useTracksQuery() {
  const { refreshTracks } = useAccountServices().library;
  const pollIntervalMs = useIsProcessing('catalog') && CATALOG_POLL_INTERVAL_MS;
  return useRefreshQuery(TRACKS_QUERY_KEY, refreshTracks, pollIntervalMs);
}

/** Refreshes the job list, and polls it while one of the user's jobs is unfinished. */
export function useJobsQuery() {
  const { jobStore, refreshJobs } = useAccountServices().library;
  const hasActiveJob = useStore(jobStore, jobs =>
    [...jobs.values()].some(job => !job.isLocal && isJobActive(job)),
  );
  const pollIntervalMs =
    (useIsProcessing('own') || hasActiveJob) && JOB_POLL_INTERVAL_MS;
  return useRefreshQuery(JOBS_QUERY_KEY, refreshJobs, pollIntervalMs);
}
