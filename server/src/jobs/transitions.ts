import { and, eq } from 'drizzle-orm';
import { addLedgerEntry } from '../billing/ledger.js';
import { releaseQuota } from '../billing/quota.js';
import type { Database } from '../db/database.js';
import { type JobRow, jobs } from '../db/schema.js';
import { saveTrackResult, updateTrack } from '../tracks/updates.js';
import type { TaskFailure } from '../worker/protocol.js';
import type { TaskResult } from '../worker/task.js';

const MAX_ATTEMPT_COUNT = 3;

/** Returns false when the job is no longer running, as after the deletion of its track. */
export function updateRunningJob(
  database: Database,
  job: JobRow,
  columns: Partial<JobRow>,
): boolean {
  const { changes } = database
    .update(jobs)
    .set({ ...columns, lastRunAt: new Date() })
    .where(and(eq(jobs.id, job.id), eq(jobs.status, 'running')))
    .run();
  return changes > 0;
}

export function startJob(database: Database, job: JobRow): JobRow {
  return database
    .update(jobs)
    .set({
      status: 'running',
      attemptCount: job.attemptCount + 1,
      lastRunAt: new Date(),
    })
    .where(eq(jobs.id, job.id))
    .returning()
    .get();
}

export function completeJob(
  database: Database,
  job: JobRow,
  result: TaskResult,
): void {
  database.transaction(() => {
    if (
      updateRunningJob(database, job, {
        status: 'done',
        stage: null,
        progress: 1,
      })
    ) {
      saveTrackResult(database, job.trackId, result);
    }
  });
}

export function requeueJob(
  database: Database,
  job: JobRow,
  attemptCount: number,
): void {
  updateRunningJob(database, job, {
    status: 'queued',
    stage: null,
    progress: 0,
    attemptCount,
  });
}

/** Call it in the transaction that ends or deletes the job, so that it runs once. */
export function refundJob(
  database: Database,
  { id, userId, creditCost, quotaPeriodStart }: JobRow,
): void {
  if (userId && creditCost > 0) {
    addLedgerEntry(database, userId, {
      delta: creditCost,
      reason: 'refund',
      jobId: id,
    });
  }
  if (userId && quotaPeriodStart) {
    releaseQuota(database, userId, quotaPeriodStart);
  }
}

/** Queues the job again while another attempt may succeed, and otherwise fails and refunds it. */
export function recordFailure(
  database: Database,
  job: JobRow,
  failure: TaskFailure,
): void {
  if (failure.isRetryable && job.attemptCount < MAX_ATTEMPT_COUNT) {
    requeueJob(database, job, job.attemptCount);
    return;
  }
  database.transaction(() => {
    if (
      updateRunningJob(database, job, {
        status: 'failed',
        stage: null,
        error: failure.code,
      })
    ) {
      updateTrack(database, job.trackId, { status: 'failed' });
      refundJob(database, job);
    }
  });
}
