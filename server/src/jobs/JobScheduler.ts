import type { JobContext } from '../context.js';
import type { JobRow } from '../db/schema.js';
import { describeFailure, type TaskOutcome } from '../worker/protocol.js';
import { JobAttempt } from './JobAttempt.js';
import { findNextQueuedJob, listRunningJobs } from './queries.js';
import { JOB_TYPES, type JobType } from './schemas.js';
import {
  completeJob,
  recordFailure,
  requeueJob,
  startJob,
} from './transitions.js';

/** Picks up new remote workers, and retries after a database error. */
const POLL_INTERVAL_MS = 1000;

/** Hands queued jobs to idle workers and records their outcomes. The `jobs` table is the queue. */
export class JobScheduler {
  /** Keyed by job id. */
  private readonly runs = new Map<
    string,
    { attempt: JobAttempt; completion: Promise<void> }
  >();
  private pollTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly context: JobContext,
    private readonly jobTimeoutMs: number,
  ) {}

  start(): void {
    this.pollTimer = setInterval(() => this.dispatchJobs(), POLL_INTERVAL_MS);
    this.dispatchJobs();
  }

  /** Returns running jobs to the queue without counting their attempts. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    await this.abortAttempts(() => true);
  }

  cancelAttempts(trackIds: string[]): Promise<void> {
    return this.abortAttempts(job => trackIds.includes(job.trackId));
  }

  dispatchJobs(): void {
    if (this.isStopped) return;
    try {
      this.recoverInterruptedJobs();
      JOB_TYPES.forEach(type => this.startAttempts(type));
    } catch (error) {
      this.context.logger.error(error, 'Could not dispatch jobs');
    }
  }

  /** A job is running without an attempt after a server crash, or when its outcome could not be saved. */
  private recoverInterruptedJobs(): void {
    const { database, logger } = this.context;
    for (const job of listRunningJobs(database)) {
      if (this.runs.has(job.id)) continue;
      logger.warn({ jobId: job.id }, 'Recovering an interrupted job');
      recordFailure(
        database,
        job,
        describeFailure('The attempt was interrupted'),
      );
    }
  }

  private startAttempts(type: JobType): void {
    const { database, dispatcher } = this.context;
    while (
      this.findRuns(job => job.type === type).length <
      dispatcher.getWorkerCount(type)
    ) {
      const job = findNextQueuedJob(database, type);
      if (!job) return;
      const attempt = new JobAttempt(
        this.context,
        startJob(database, job),
        this.jobTimeoutMs,
      );
      this.runs.set(job.id, { attempt, completion: this.runAttempt(attempt) });
    }
  }

  private async runAttempt(attempt: JobAttempt): Promise<void> {
    const { job } = attempt;
    try {
      await this.recordOutcome(job, await attempt.run());
    } catch (error) {
      this.context.logger.error(
        { err: error, jobId: job.id },
        'Could not record the outcome',
      );
    }
    this.runs.delete(job.id);
    this.dispatchJobs();
  }

  private async recordOutcome(
    job: JobRow,
    outcome: TaskOutcome,
  ): Promise<void> {
    const { database, media, logger } = this.context;
    const { id: jobId, type, trackId, attemptCount } = job;
    if (outcome.type === 'done') {
      completeJob(database, job, outcome.result);
      logger.info({ jobId, type, trackId }, 'Job is done');
      await media.removeUpload(trackId);
    } else if (this.isStopped) {
      requeueJob(database, job, attemptCount - 1);
    } else {
      const { code, message } = outcome;
      logger.warn(
        { jobId, type, attemptCount, code, message },
        'Job attempt failed',
      );
      recordFailure(database, job, outcome);
    }
  }

  private findRuns(isMatch: (job: JobRow) => boolean) {
    return [...this.runs.values()].filter(run => isMatch(run.attempt.job));
  }

  private async abortAttempts(
    isMatch: (job: JobRow) => boolean,
  ): Promise<void> {
    const runs = this.findRuns(isMatch);
    runs.forEach(run => run.attempt.abort());
    await Promise.all(runs.map(run => run.completion));
  }
}
