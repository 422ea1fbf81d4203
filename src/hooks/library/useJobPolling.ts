import { useEffect } from 'react';
import { USER_QUERY_KEY } from '../../api/account';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { isJobActive } from '../../models/Job';
import type { LibraryServices } from '../../services/library/createLibraryServices';
import { useJobsQuery } from './useLibraryQueries';

/** Changes when the server accepts a job, ends one, or cancels one with its track. */
function getChargeSignature({ jobStore, trackStore }: LibraryServices): string {
  const jobStates = [...jobStore.getState().values()]
    .filter(job => !job.isLocal)
    .map(job => [job.id, isJobActive(job)]);
  return JSON.stringify([trackStore.getState().size, jobStates]);
}

/** Keeps the jobs current, and with them the account's credits and separation count. */
export function useJobPolling(): void {
  const { library, queryClient } = useAccountServices();
  useJobsQuery();

  useEffect(() => {
    let signature = getChargeSignature(library);
    function refreshUser() {
      const previousSignature = signature;
      signature = getChargeSignature(library);
      if (signature === previousSignature) return;
      void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
    }
    const unsubscribeJobs = library.jobStore.subscribe(refreshUser);
    const unsubscribeTracks = library.trackStore.subscribe(refreshUser);
    return () => {
      unsubscribeJobs();
      unsubscribeTracks();
    };
  }, [library, queryClient]);
}
