import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { getUserRow } from '../auth/users.js';
import { addLedgerEntry } from '../billing/ledger.js';
import { reserveQuota } from '../billing/quota.js';
import type { Database } from '../db/database.js';
import { type JobRow, jobs, tracks, type UserRow } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import { normalizeText } from '../models/trackText.js';
import { getOwnTrack } from '../tracks/queries.js';
import type { Track } from '../tracks/schemas.js';
import { updateTrack } from '../tracks/updates.js';
import { listUnfinishedJobs } from './queries.js';
import type { GenerationJobRequest, JobRequest } from './schemas.js';

const MAX_UNFINISHED_JOB_COUNT = 20;
const MAX_SHORT_TRACK_LENGTH_SEC = 120;
const SHORT_TRACK_CREDIT_COST = 10;
const LONG_TRACK_CREDIT_COST = 15;

interface JobSubmission {
  userId: string;
  idempotencyKey: string;
  request: JobRequest;
}

type JobCharge = Pick<JobRow, 'trackId' | 'creditCost' | 'quotaPeriodStart'>;

function findJobId(
  database: Database,
  { userId, idempotencyKey, request }: JobSubmission,
): string | undefined {
  const job = database
    .select()
    .from(jobs)
    .where(
      and(eq(jobs.userId, userId), eq(jobs.idempotencyKey, idempotencyKey)),
    )
    .get();
  if (job && !isDeepStrictEqual(job.request, request)) {
    throw new ApiError(
      'idempotency_conflict',
      `Idempotency-Key ${idempotencyKey} was used with another body`,
    );
  }
  return job?.id;
}

function assertBelowJobLimit(database: Database, userId: string): void {
  const jobCount = listUnfinishedJobs(database, eq(jobs.userId, userId)).length;
  if (jobCount >= MAX_UNFINISHED_JOB_COUNT) {
    throw new ApiError(
      'too_many_jobs',
      `At most ${MAX_UNFINISHED_JOB_COUNT} jobs may be queued or running`,
    );
  }
}

function assertTrackNeedsJob(
  { id, source, status }: Track,
  expectedSource: Track['source'],
): void {
  if (
    source !== expectedSource ||
    (status !== 'uploading' && status !== 'failed')
  ) {
    throw new ApiError(
      'job_conflict',
      `Track ${id} has source ${source} and status ${status}`,
    );
  }
}

function prepareSeparation(
  database: Database,
  user: UserRow,
  trackId: string,
): JobCharge {
  assertTrackNeedsJob(getOwnTrack(database, user.id, trackId), 'imported');
  const quotaPeriodStart = reserveQuota(database, user);
  updateTrack(database, trackId, { status: 'separating' });
  return { trackId, creditCost: 0, quotaPeriodStart };
}

function upsertGeneratedTrack(
  database: Database,
  userId: string,
  { trackId, prompt, params }: GenerationJobRequest,
): string {
  const { bpm, key, isVocal } = params;
  const columns = {
    status: 'rendering',
    title: normalizeText(prompt) ?? 'New track',
    bpm,
    key,
    isVocal,
  } as const;
  if (trackId) {
    assertTrackNeedsJob(getOwnTrack(database, userId, trackId), 'generated');
    updateTrack(database, trackId, columns);
    return trackId;
  }
  const id = randomUUID();
  database
    .insert(tracks)
    .values({ id, ownerId: userId, source: 'generated', ...columns })
    .run();
  return id;
}

function prepareGeneration(
  database: Database,
  user: UserRow,
  request: GenerationJobRequest,
  jobId: string,
): JobCharge {
  const trackId = upsertGeneratedTrack(database, user.id, request);
  const creditCost =
    request.params.lengthSec <= MAX_SHORT_TRACK_LENGTH_SEC
      ? SHORT_TRACK_CREDIT_COST
      : LONG_TRACK_CREDIT_COST;
  if (user.credits < creditCost) {
    throw new ApiError(
      'insufficient_credits',
      `creditCost is ${creditCost}, but the balance is ${user.credits}`,
    );
  }
  addLedgerEntry(database, user.id, {
    delta: -creditCost,
    reason: 'generate',
    jobId,
  });
  return { trackId, creditCost, quotaPeriodStart: null };
}

/** Charges for the job and queues it in one transaction. Returns the job's id. */
export function createJob(
  database: Database,
  submission: JobSubmission,
): string {
  const existingJobId = findJobId(database, submission);
  if (existingJobId) return existingJobId;
  const { userId, request } = submission;
  assertBelowJobLimit(database, userId);

  return database.transaction(() => {
    const id = randomUUID();
    const user = getUserRow(database, userId);
    const charge =
      request.type === 'separate'
        ? prepareSeparation(database, user, request.trackId)
        : prepareGeneration(database, user, request, id);
    database
      .insert(jobs)
      .values({ id, type: request.type, ...submission, ...charge })
      .run();
    return id;
  });
}
