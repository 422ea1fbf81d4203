import { z } from 'zod';
import { errorCodeSchema } from '../models/errorCode.js';
import { camelotKeySchema, trackIdSchema } from '../tracks/schemas.js';
import { TASK_STAGES } from '../worker/task.js';

export const JOB_TYPES = ['separate', 'generate'] as const;
const JOB_STATUSES = ['queued', 'running', 'done', 'failed'] as const;

const generationParamsSchema = z
  .object({
    bpm: z.int().min(70).max(180),
    key: camelotKeySchema,
    lengthSec: z.int().min(60).max(180),
    isVocal: z.boolean(),
  })
  .meta({ id: 'GenerationParams' });

const separationJobRequestSchema = z
  .object({
    type: z.literal('separate'),
    trackId: trackIdSchema.describe(
      'An uploaded track, or an imported track that failed.',
    ),
  })
  .meta({ id: 'SeparationJobRequest' });

const generationJobRequestSchema = z
  .object({
    type: z.literal('generate'),
    prompt: z.string().trim().min(10).max(300).meta({ id: 'GenerationPrompt' }),
    params: generationParamsSchema,
    trackId: trackIdSchema
      .optional()
      .describe(
        'A generated track that failed, to retry it. Omit it to create a track.',
      ),
  })
  .meta({ id: 'GenerationJobRequest' });

export const jobRequestSchema = z
  .discriminatedUnion('type', [
    separationJobRequestSchema,
    generationJobRequestSchema,
  ])
  .meta({ id: 'JobRequest' });

export const jobSchema = z
  .object({
    id: z.string(),
    type: z.enum(JOB_TYPES).meta({ id: 'JobType' }),
    trackId: z.string(),
    status: z.enum(JOB_STATUSES).meta({ id: 'JobStatus' }),
    stage: z.union([z.enum(TASK_STAGES).meta({ id: 'JobStage' }), z.null()]),
    progress: z.number().min(0).max(1),
    creditCost: z.int(),
    error: z.union([errorCodeSchema, z.null()]),
    prompt: z.string().nullable(),
    params: z.union([generationParamsSchema, z.null()]),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Job' });

export const jobListSchema = z
  .object({ jobs: z.array(jobSchema) })
  .meta({ id: 'JobList' });

export type GenerationJobRequest = z.infer<typeof generationJobRequestSchema>;
export type JobRequest = z.infer<typeof jobRequestSchema>;
export type Job = z.infer<typeof jobSchema>;
export type JobType = Job['type'];
