import { nanoid } from 'nanoid/non-secure';
import { ApiError } from '../../api/ApiError';
import type { Track as ServerTrack } from '../../api/generated/types.gen';
import { getLatestJobs, type Job } from '../../models/Job';
import type { LibraryContext } from './LibraryContext';
import { mergeTrack } from './mergeTrack';

export function createLocalJob(fields: Pick<Job, 'type'> & Partial<Job>): Job {
  return {
    id: nanoid(),
    trackId: null,
    status: 'queued',
    stage: null,
    progress: 0,
    creditCost: 0,
    error: null,
    prompt: null,
    params: null,
    createdAt: new Date().toISOString(),
    isLocal: true,
    fileName: null,
    ...fields,
  };
}

/** Returns the jobs that wait to be sent, oldest first. */
export function getQueuedLocalJobs({ jobs }: LibraryContext): Job[] {
  return getLatestJobs(jobs.getRecords())
    .filter(job => job.isLocal && job.status === 'queued')
    .reverse();
}

/** Returns the fields of a local job whose request failed with `error`. */
export function getFailureFields(error: unknown): Partial<Job> {
  const isRefusal =
    error instanceof ApiError && error.code !== 'server_unreachable';
  return { status: 'failed', error: isRefusal ? error.code : 'internal_error' };
}

/** Saves a track that a job from this phone created, and queues its download. */
export function saveJobTrack(
  { tracks }: LibraryContext,
  serverTrack: ServerTrack,
): void {
  const track = mergeTrack(serverTrack, tracks.getRecord(serverTrack.id));
  const shouldQueue =
    track.downloadState === 'none' && track.syncState !== 'deleted';
  tracks.saveRecords([
    shouldQueue ? { ...track, downloadState: 'queued' } : track,
  ]);
}
