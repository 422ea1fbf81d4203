import type { Job as ServerJob } from '../api/generated/types.gen';

/** A separation or generation, from the user's request to its result. */
export interface Job extends Omit<ServerJob, 'trackId'> {
  /** Null until the upload or the accepted generation has created the track. */
  trackId: string | null;
  /**
   * True until the server accepts the job, which replaces this record with the server's.
   * The `id` of a local job is the idempotency key of its requests.
   */
  isLocal: boolean;
  /** The name of the picked file, on a local separation job. */
  fileName: string | null;
}

export function isJobActive({ status }: Job): boolean {
  return status === 'queued' || status === 'running';
}
