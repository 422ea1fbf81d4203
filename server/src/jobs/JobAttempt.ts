import { mkdir } from 'node:fs/promises';
import type { JobContext } from '../context.js';
import { writeWithoutSync } from '../db/database.js';
import type { JobRow } from '../db/schema.js';
import { saveTrackMetadata } from '../tracks/updates.js';
import {
  describeFailure,
  type TaskOutcome,
  TaskTimeoutError,
  type TaskUpdate,
} from '../worker/protocol.js';
import type { TaskStage } from '../worker/task.js';
import { createTask } from './createTask.js';
import { updateRunningJob } from './transitions.js';

/** Smaller advances are not saved, which bounds the number of writes per job. */
const MIN_PROGRESS_STEP = 0.01;

/** One run of a job: dispatches its task, saves its updates and publishes its files. */
export class JobAttempt {
  private readonly abortController = new AbortController();
  private savedProgress?: { stage: TaskStage; progress: number };

  constructor(
    private readonly context: JobContext,
    readonly job: JobRow,
    /** The longest time that the task may run without reporting an update. */
    private readonly timeoutMs: number,
  ) {}

  /** Never rejects. Once it resolves, the attempt touches no file or row. */
  async run(): Promise<TaskOutcome> {
    const { media } = this.context;
    try {
      return await media.withTemporaryPath(async outputDirectory => {
        await mkdir(outputDirectory);
        const outcome = await this.dispatchTask(outputDirectory);
        this.abortController.signal.throwIfAborted();
        if (outcome.type === 'done') {
          if (outcome.result.hasArt)
            media.publishArt(this.job.trackId, outputDirectory);
          await media.publishPackage(this.job.trackId, outputDirectory);
        }
        return outcome;
      });
    } catch (error) {
      return describeFailure(error);
    }
  }

  abort(reason?: unknown): void {
    this.abortController.abort(reason);
  }

  private async dispatchTask(outputDirectory: string): Promise<TaskOutcome> {
    const { signal } = this.abortController;
    signal.throwIfAborted();
    const timer = setTimeout(
      () =>
        this.abort(
          new TaskTimeoutError(
            `The task reported no progress for ${this.timeoutMs} ms`,
          ),
        ),
      this.timeoutMs,
    );
    try {
      return await this.context.dispatcher.runTask({
        task: createTask(this.context, this.job, outputDirectory),
        userId: this.job.userId,
        signal,
        onUpdate: update => {
          timer.refresh();
          writeWithoutSync(this.context.database, () =>
            this.saveUpdate(update, outputDirectory),
          );
        },
      });
    } finally {
      clearTimeout(timer);
    }
  }

  private saveUpdate(update: TaskUpdate, outputDirectory: string): void {
    const { database, media } = this.context;
    try {
      if (update.type === 'progress') {
        this.saveProgress(update.stage, update.progress);
        return;
      }
      if (update.metadata.hasArt)
        media.publishArt(this.job.trackId, outputDirectory);
      saveTrackMetadata(database, this.job.trackId, update.metadata);
    } catch (error) {
      this.abort(error);
    }
  }

  private saveProgress(stage: TaskStage, progress: number): void {
    const saved = this.savedProgress;
    if (saved?.stage === stage && progress - saved.progress < MIN_PROGRESS_STEP)
      return;
    this.savedProgress = { stage, progress: Math.min(progress, 1) };
    updateRunningJob(this.context.database, this.job, this.savedProgress);
  }
}
