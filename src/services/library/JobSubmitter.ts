import { ApiError, hasErrorCode } from '../../api/ApiError';
import type { GenerationParams } from '../../api/generated/types.gen';
import { zJobRequest } from '../../api/generated/zod.gen';
import { createJob } from '../../api/jobs';
import { fetchTrack } from '../../api/tracks';
import { convertServerJob, isAwaitingUpload, type Job } from '../../models/Job';
import { isTransientError } from './errors';
import type { LibraryContext } from './LibraryContext';
import {
  createLocalJob,
  getFailureFields,
  getQueuedLocalJobs,
  saveJobTrack,
} from './localJobs';
import { WorkQueue } from './WorkQueue';

/**
 * Creates jobs on the server. Each is saved locally before it is sent, so a lost connection or a
 * restart sends it again with the same idempotency key, and the user is charged once.
 */
export class JobSubmitter {
  readonly queue: WorkQueue<Job>;
  /** Jobs whose first attempt is made by `submitGeneration` and not by the queue. */
  private readonly foregroundJobIds = new Set<string>();

  constructor(private readonly context: LibraryContext) {
    this.queue = new WorkQueue({
      getItems: () =>
        getQueuedLocalJobs(context).filter(
          job => !isAwaitingUpload(job) && !this.foregroundJobIds.has(job.id),
        ),
      processItem: job => this.attemptSubmission(job),
      onError: error => this.reportError(error),
    });
  }

  /** Rejects with the server's refusal. Without a connection it resolves, and the job stays queued locally. */
  async submitGeneration(
    prompt: string,
    params: GenerationParams,
  ): Promise<void> {
    const job = createLocalJob({ type: 'generate', prompt, params });
    this.foregroundJobIds.add(job.id);
    this.context.jobs.saveRecords([job]);
    try {
      await this.sendJob(job);
    } catch (error) {
      if (isTransientError(error)) return;
      this.reportError(error);
      this.context.jobs.removeRecords(({ id }) => id === job.id);
      throw error;
    } finally {
      this.foregroundJobIds.delete(job.id);
      this.queue.checkItems();
    }
  }

  /** Queues the separation of an uploaded track that has no job. */
  submitSeparation(trackId: string): void {
    this.context.jobs.saveRecords([
      createLocalJob({ type: 'separate', trackId }),
    ]);
  }

  retryJob({ id, isLocal, type, trackId, prompt, params }: Job): void {
    const { jobs } = this.context;
    if (isLocal) {
      jobs.updateRecord(id, { status: 'queued', error: null });
      return;
    }
    // A key derived from the failed job makes a second press, on any phone, a replay.
    jobs.saveRecords([
      createLocalJob({ id: `retry-${id}`, type, trackId, prompt, params }),
    ]);
  }

  private async attemptSubmission(job: Job): Promise<void> {
    const { jobs, transfers } = this.context;
    try {
      await this.sendJob(job);
    } catch (error) {
      if (isTransientError(error)) {
        transfers.setError(job.id, 'interrupted');
        throw error;
      }
      this.reportError(error);
      jobs.updateRecord(job.id, getFailureFields(error));
    }
    transfers.clearTransfer(job.id);
  }

  private async sendJob(job: Job): Promise<void> {
    const { apiClient, jobs } = this.context;
    const request = zJobRequest.parse({
      ...job,
      trackId: job.trackId ?? undefined,
    });
    const serverJob = await createJob(apiClient, request, job.id);
    const track = await this.fetchJobTrack(serverJob.trackId);
    const isTrackDeleted = job.trackId !== null && !jobs.getRecord(job.id);
    if (isTrackDeleted) return;

    saveJobTrack(this.context, track);
    jobs.saveRecords([convertServerJob(serverJob)]);
    jobs.removeRecords(
      ({ id, trackId }) =>
        id === job.id || (trackId === track.id && id !== serverJob.id),
    );
  }

  /** The job is already charged, so a failure is made transient: the request is replayed with the same key. */
  private async fetchJobTrack(trackId: string) {
    try {
      return await fetchTrack(this.context.apiClient, trackId);
    } catch (error) {
      throw hasErrorCode(error, 'not_found')
        ? error
        : new ApiError('server_unreachable');
    }
  }

  private reportError(error: unknown): void {
    this.context.crashReporter.reportError(error, 'createJob');
  }
}
