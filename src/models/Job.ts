import type { ErrorCode, Job as ServerJob } from '../api/generated/types.gen';

export type JobError = ErrorCode | 'file_unreadable' | 'device_storage_full';

/** A separation or generation, from the user's request to its result. */
export interface Job extends Omit<ServerJob, 'trackId' | 'error'> {
  /** Null until the upload or the accepted generation has created the track. */
  trackId: string | null;
  error: JobError | null;
  /**
   * True until the server accepts the job, which replaces this record with the server's.
   * The `id` of a local job is the idempotency key of its requests.
   */
  isLocal: boolean;
  /** The name of the picked file, on a local separation job. */
  fileName: string | null;
}

/** After these errors there is no input left that another attempt could use. */
const PERMANENT_ERRORS: readonly (JobError | null)[] = [
  'unsupported_file',
  'track_too_long',
  'file_too_large',
  'file_unreadable',
  'device_storage_full',
  'not_found',
];

export function convertServerJob(job: ServerJob): Job {
  return { ...job, isLocal: false, fileName: null };
}

export function isAwaitingUpload({ type, trackId }: Job): boolean {
  return type === 'separate' && trackId === null;
}

export function isJobActive({ status }: Job): boolean {
  return status === 'queued' || status === 'running';
}

export function isJobRetryable({ status, error }: Job): boolean {
  return status === 'failed' && !PERMANENT_ERRORS.includes(error);
}

/** Returns `jobs` newest first, without those that a local retry supersedes. */
export function getLatestJobs(jobs: readonly Job[]): Job[] {
  const retriedTrackIds = new Set(
    jobs.filter(job => job.isLocal).map(job => job.trackId),
  );
  return jobs
    .filter(job => job.isLocal || !retriedTrackIds.has(job.trackId))
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
}

export function findTrackJob(
  jobs: Iterable<Job>,
  trackId: string,
): Job | undefined {
  return getLatestJobs([...jobs].filter(job => job.trackId === trackId))[0];
}
