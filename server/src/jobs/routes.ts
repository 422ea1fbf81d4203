import { z } from 'zod';
import {
  idempotencyHeadersSchema,
  type RouteDefinitions,
} from '../http/routeDefinition.js';
import { jobListSchema, jobRequestSchema, jobSchema } from './schemas.js';

export const jobRoutes = {
  listJobs: {
    method: 'get',
    path: '/jobs',
    summary:
      "List up to 30 of the caller's jobs: the unfinished ones, then the most recently ended",
    status: 200,
    response: jobListSchema,
  },
  createJob: {
    method: 'post',
    path: '/jobs',
    summary: 'Queue a job, reserving quota or debiting credits',
    headers: idempotencyHeadersSchema,
    body: jobRequestSchema,
    status: 201,
    response: jobSchema,
    errorCodes: [
      'quota_exceeded',
      'insufficient_credits',
      'not_found',
      'job_conflict',
      'idempotency_conflict',
      'too_many_jobs',
    ],
  },
  getJob: {
    method: 'get',
    path: '/jobs/:jobId',
    summary: "Get a job's status and progress",
    params: z.object({ jobId: z.string() }),
    status: 200,
    response: jobSchema,
    errorCodes: ['not_found'],
  },
} as const satisfies RouteDefinitions;
