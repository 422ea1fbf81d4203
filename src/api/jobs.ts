import type { ApiClient } from './ApiClient';
import type { JobRequest } from './generated/types.gen';
import { zJob, zJobList } from './generated/zod.gen';

export const JOBS_QUERY_KEY = ['jobs'] as const;

export async function fetchJobs(client: ApiClient) {
  return (await client.fetchJson(zJobList, { url: '/jobs' })).jobs;
}

/** A repeated `idempotencyKey` returns the first job and charges nothing. */
export function createJob(
  client: ApiClient,
  data: JobRequest,
  idempotencyKey: string,
) {
  return client.fetchJson(zJob, {
    method: 'POST',
    url: '/jobs',
    headers: { 'Idempotency-Key': idempotencyKey },
    data,
  });
}
