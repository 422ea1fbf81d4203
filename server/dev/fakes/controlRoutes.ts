import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { emailSchema, sessionSchema } from '../../src/auth/schemas.js';
import { FREE_SEPARATION_LIMIT } from '../../src/billing/quota.js';
import type { RouteDefinitions } from '../../src/http/routeDefinition.js';
import { errorCodeSchema } from '../../src/models/errorCode.js';
import { camelotKeySchema, trackSchema } from '../../src/tracks/schemas.js';
import { DEMO_ACCOUNT } from './accounts.js';

const jobErrorSchema = z
  .object({ error: errorCodeSchema.optional() })
  .default({});

/** Routes for end-to-end tests. Each affects one user, so parallel tests can share a server. */
export const controlRoutes = {
  checkReady: {
    method: 'get',
    path: '/dev/ready',
    summary: 'Succeed once every catalog track is ready',
    isPublic: true,
    status: 204,
  },
  createUser: {
    method: 'post',
    path: '/dev/users',
    summary: 'Create a password account',
    isPublic: true,
    body: z
      .object({
        email: emailSchema.default(() => `${randomUUID()}@splitwax.test`),
        password: z.string().default(DEMO_ACCOUNT.password),
        credits: z.int().min(0).default(0),
        freeSeparationsUsed: z
          .int()
          .min(0)
          .max(FREE_SEPARATION_LIMIT)
          .default(0),
      })
      .prefault({}),
    status: 201,
    response: sessionSchema.extend({ email: z.string(), password: z.string() }),
  },
  createTrack: {
    method: 'post',
    path: '/dev/tracks',
    summary: 'Give the caller a ready imported track of fixture audio',
    body: z
      .object({
        title: z.string(),
        artist: z.string(),
        durationMs: z.int().positive(),
        bpm: z.int().positive(),
        key: camelotKeySchema,
        isVocal: z.boolean(),
        isGridConfident: z.boolean(),
        marks: z.array(z.object({ name: z.string(), positionMs: z.int() })),
      })
      .partial(),
    status: 201,
    response: trackSchema,
  },
  failNextJob: {
    method: 'post',
    path: '/dev/jobs/fail-next',
    summary: "Fail the caller's next job",
    body: jobErrorSchema,
    status: 204,
  },
  holdNextJob: {
    method: 'post',
    path: '/dev/jobs/hold-next',
    summary: "Hold the caller's next job at half progress",
    status: 204,
  },
  releaseJob: {
    method: 'post',
    path: '/dev/jobs/release',
    summary: 'Finish the held job, or fail it when `error` is given',
    body: jobErrorSchema,
    status: 204,
  },
  getLastMail: {
    method: 'get',
    path: '/dev/mail',
    summary: 'Get the last message to an address',
    isPublic: true,
    query: z.object({ email: emailSchema }),
    status: 200,
    response: z.object({
      to: z.string(),
      subject: z.string(),
      text: z.string(),
    }),
  },
} as const satisfies RouteDefinitions;
