import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  max,
  ne,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { cacheStatement, type Database } from '../db/database.js';
import { type JobRow, jobs } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import type { Job, JobType } from './schemas.js';

/** More than a user's limit of unfinished jobs, so the list also shows those that just ended. */
const MAX_LISTED_JOB_COUNT = 30;

const otherJobs = alias(jobs, 'other_jobs');
const isUnfinished = inArray(jobs.status, ['queued', 'running']);

/** Clients poll these queries, so they read only the columns that a response needs. */
const PRESENTED_COLUMNS = {
  id: jobs.id,
  type: jobs.type,
  trackId: jobs.trackId,
  status: jobs.status,
  stage: jobs.stage,
  progress: jobs.progress,
  creditCost: jobs.creditCost,
  error: jobs.error,
  request: jobs.request,
  createdAt: jobs.createdAt,
};

function presentJob(row: Pick<JobRow, keyof typeof PRESENTED_COLUMNS>): Job {
  const generation = row.request?.type === 'generate' ? row.request : null;
  return {
    id: row.id,
    type: row.type,
    trackId: row.trackId,
    status: row.status,
    stage: row.stage,
    progress: row.progress,
    creditCost: row.creditCost,
    error: row.error,
    prompt: generation?.prompt ?? null,
    params: generation?.params ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export function getJob(database: Database, userId: string, jobId: string): Job {
  const row = database
    .select(PRESENTED_COLUMNS)
    .from(jobs)
    .where(and(eq(jobs.id, jobId), eq(jobs.userId, userId)))
    .get();
  if (!row) throw new ApiError('not_found', `Job ${jobId} does not exist`);
  return presentJob(row);
}

const getJobListStatement = cacheStatement(database => {
  const retries = database
    .select({ id: otherJobs.id })
    .from(otherJobs)
    .where(
      and(
        eq(otherJobs.trackId, jobs.trackId),
        gt(otherJobs.sequenceNumber, jobs.sequenceNumber),
      ),
    );
  return database
    .select(PRESENTED_COLUMNS)
    .from(jobs)
    .where(
      and(
        eq(jobs.userId, sql.placeholder('userId')),
        or(ne(jobs.status, 'failed'), notExists(retries)),
      ),
    )
    .orderBy(desc(isUnfinished), desc(jobs.lastRunAt))
    .limit(MAX_LISTED_JOB_COUNT)
    .prepare();
});

export function listJobs(database: Database, userId: string): Job[] {
  return getJobListStatement(database).all({ userId }).map(presentJob);
}

export function listUnfinishedJobs(
  database: Database,
  condition: SQL,
): JobRow[] {
  return database.select().from(jobs).where(and(isUnfinished, condition)).all();
}

export function listRunningJobs(database: Database): JobRow[] {
  return database.select().from(jobs).where(eq(jobs.status, 'running')).all();
}

/**
 * Round-robin over users: a job waits from its creation or from its user's last run, whichever is
 * later, and the longest wait goes first. Catalog jobs go last.
 */
export function findNextQueuedJob(
  database: Database,
  type: JobType,
): JobRow | undefined {
  const userLastRunAt = database
    .select({ value: max(otherJobs.lastRunAt) })
    .from(otherJobs)
    .where(and(eq(otherJobs.userId, jobs.userId), eq(otherJobs.type, type)));
  return database
    .select()
    .from(jobs)
    .where(and(eq(jobs.status, 'queued'), eq(jobs.type, type)))
    .orderBy(
      isNull(jobs.userId),
      sql`max(${jobs.createdAt}, coalesce(${userLastRunAt}, 0))`,
      jobs.sequenceNumber,
    )
    .limit(1)
    .get();
}
