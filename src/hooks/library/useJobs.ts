import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import {
  findTrackJob,
  getLatestJobs,
  isJobActive,
  type Job,
} from '../../models/Job';

/** Returns the local and the accepted jobs, newest first. The caller renders on every progress update. */
export function useJobs(): Job[] {
  const records = useStore(useAccountServices().library.jobStore);
  return useMemo(() => getLatestJobs([...records.values()]), [records]);
}

/** Returns the unfinished jobs that have not created their track yet, such as an upload. */
export function useTracklessJobs(): Job[] {
  return useStore(
    useAccountServices().library.jobStore,
    useShallow(records =>
      [...records.values()].filter(
        job => job.trackId === null && isJobActive(job),
      ),
    ),
  );
}

export function useTrackJob(trackId: string): Job | undefined {
  return useStore(useAccountServices().library.jobStore, records =>
    findTrackJob(records.values(), trackId),
  );
}
