import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { findTrackJob, getLatestJobs, type Job } from '../../models/Job';

/** Returns the local and the accepted jobs, newest first. The caller renders on every progress update. */
export function useJobs(): Job[] {
  const records = useStore(useAccountServices().library.jobStore);
  return useMemo(() => getLatestJobs([...records.values()]), [records]);
}

export function useTrackJob(trackId: string): Job | undefined {
  return useStore(useAccountServices().library.jobStore, records =>
    findTrackJob(records.values(), trackId),
  );
}
