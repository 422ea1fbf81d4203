import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import type { ModelSettings } from './worker/task.js';

const countSchema = z.coerce.number().int().nonnegative();
const pathSchema = z.string().transform(value => path.resolve(value));
const listSchema = z
  .string()
  .transform(value => value.split(/[\s,]+/).filter(Boolean))
  .default([]);

const configSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: countSchema.max(65_535).default(4000),
    DATA_DIRECTORY: pathSchema,
    SEPARATION_MODEL_PATH: pathSchema
      .refine(existsSync, {
        error: issue => `No file exists at ${issue.input}`,
      })
      .optional(),
    SEPARATION_THREAD_COUNT: countSchema
      .positive()
      .default(availableParallelism),
    JOB_TIMEOUT_MS: countSchema.positive().default(5 * 60_000),
    REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    APPLE_CLIENT_IDS: listSchema,
    GOOGLE_CLIENT_IDS: listSchema,
    TRUSTED_PROXY_COUNT: countSchema.default(0),
    AUTH_RATE_LIMIT: countSchema.positive().default(30),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(config => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'Required when SMTP_URL is set',
  });

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function getDatabasePath(config: Config): string {
  return path.join(config.DATA_DIRECTORY, 'splitwax.sqlite');
}

export function getMediaDirectory(config: Config): string {
  return path.join(config.DATA_DIRECTORY, 'media');
}

export function getModelSettings(config: Config): ModelSettings {
  if (!config.SEPARATION_MODEL_PATH) {
    throw new Error(
      'SEPARATION_MODEL_PATH is required on a machine that runs jobs',
    );
  }
  return {
    modelPath: config.SEPARATION_MODEL_PATH,
    cacheDirectory: path.join(config.DATA_DIRECTORY, 'cache'),
    threadCount: config.SEPARATION_THREAD_COUNT,
  };
}
