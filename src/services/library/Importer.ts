import { zUploadByteCount } from '../../api/generated/zod.gen';
import {
  isAwaitingUpload,
  isJobRetryable,
  type Job,
  type JobError,
} from '../../models/Job';
import type { PickedFile } from '../platform/FilePicker';
import { isTransientError, throwIfAborted } from './errors';
import { uploadAudioFile } from './httpTransfers';
import type { LibraryContext } from './LibraryContext';
import {
  createLocalJob,
  getFailureFields,
  getQueuedLocalJobs,
  saveJobTrack,
} from './localJobs';
import { WorkQueue } from './WorkQueue';

const DEFAULT_FILE_NAME = 'Untitled';

function findSizeError(byteCount: number): JobError | null {
  if (byteCount === 0) return 'unsupported_file';
  const isAllowed = zUploadByteCount.safeParse(byteCount).success;
  return isAllowed ? null : 'file_too_large';
}

/** Copies picked files and uploads them. `JobSubmitter` then creates their separation jobs. */
export class Importer {
  readonly queue: WorkQueue<Job>;
  private readonly directory: string;

  constructor(private readonly context: LibraryContext) {
    this.directory = `${context.accountPath}/imports`;
    this.queue = new WorkQueue({
      getItems: () => getQueuedLocalJobs(context).filter(isAwaitingUpload),
      processItem: (job, signal) => this.attemptUpload(job, signal),
      onError: error => context.crashReporter.reportError(error, 'uploadTrack'),
    });
  }

  /** Resolves when the import would survive a restart. A refused file becomes a failed job. */
  async importFile(file: PickedFile): Promise<void> {
    const job = createLocalJob({
      type: 'separate',
      fileName: file.fileName || DEFAULT_FILE_NAME,
    });
    const error =
      (await this.checkFile(file)) ?? (await this.copyFile(file, job.id));
    if (error) await this.saveFailure({ ...job, status: 'failed', error });
    else this.context.jobs.saveRecords([job]);
  }

  /** Cancels or dismisses a job that has no track. */
  async discardJob(jobId: string): Promise<void> {
    this.context.jobs.removeRecords(job => job.id === jobId);
    await this.removeCopy(jobId);
  }

  /** Removes the copies that an app kill left without a job. */
  async removeOrphanedCopies(): Promise<void> {
    const { fileStore, jobs } = this.context;
    for (const { fileName } of await fileStore.listFiles(this.directory)) {
      const job = jobs.getRecord(fileName);
      if (!job || !isAwaitingUpload(job)) await this.removeCopy(fileName);
    }
  }

  private async checkFile({ byteCount }: PickedFile): Promise<JobError | null> {
    // A cloud provider can report 0 or no size for a file that it has yet to fetch.
    if (!byteCount || byteCount < 0) return null;
    const hasSpace =
      byteCount <= (await this.context.fileStore.getFreeByteCount());
    return (
      findSizeError(byteCount) ?? (hasSpace ? null : 'device_storage_full')
    );
  }

  private async copyFile(
    { uri }: PickedFile,
    jobId: string,
  ): Promise<JobError | null> {
    const { fileStore } = this.context;
    try {
      await fileStore.copyPickedFile(uri, this.getCopyPath(jobId));
    } catch {
      return 'file_unreadable';
    }
    const copies = await fileStore.listFiles(this.directory);
    const copy = copies.find(({ fileName }) => fileName === jobId);
    return copy ? findSizeError(copy.byteCount) : 'file_unreadable';
  }

  private async attemptUpload(job: Job, signal: AbortSignal): Promise<void> {
    const { crashReporter, transfers } = this.context;
    try {
      await this.uploadCopy(job, signal);
    } catch (error) {
      if (signal.aborted || isTransientError(error)) {
        transfers.setError(job.id, 'interrupted');
        throw error;
      }
      crashReporter.reportError(error, 'uploadTrack');
      await this.saveFailure({ ...job, ...getFailureFields(error) });
    }
    transfers.clearTransfer(job.id);
  }

  private async uploadCopy(job: Job, signal: AbortSignal): Promise<void> {
    const { fileStore, jobs, transfers } = this.context;
    const path = this.getCopyPath(job.id);
    const hasCopy = await fileStore.hasFile(path);
    throwIfAborted(signal);
    if (!hasCopy) {
      jobs.updateRecord(job.id, { status: 'failed', error: 'file_unreadable' });
      return;
    }
    const track = await uploadAudioFile(this.context, {
      path,
      fileName: job.fileName ?? DEFAULT_FILE_NAME,
      idempotencyKey: job.id,
      signal,
      onProgress: progress => transfers.setProgress(job.id, progress),
    });
    throwIfAborted(signal);
    jobs.updateRecord(job.id, { trackId: track.id });
    saveJobTrack(this.context, track);
    await this.removeCopy(job.id);
  }

  private async saveFailure(job: Job): Promise<void> {
    this.context.jobs.saveRecords([job]);
    if (!isJobRetryable(job)) await this.removeCopy(job.id);
  }

  private removeCopy(jobId: string): Promise<void> {
    return this.context.fileStore.removePath(this.getCopyPath(jobId));
  }

  private getCopyPath(jobId: string): string {
    return `${this.directory}/${jobId}`;
  }
}
