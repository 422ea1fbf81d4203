import { access, constants } from 'node:fs/promises';
import { pino } from 'pino';
import { getMediaDirectory, parseConfig } from './config.js';
import { createLocalDispatcher } from './jobs/dispatch/createDispatcher.js';
import { RedisTaskConsumer } from './jobs/dispatch/RedisTaskConsumer.js';
import { runUntilSignal } from './shutdown.js';
import { assertFfmpegAvailable } from './worker/decoding/ffmpeg.js';

const LOCK_DURATION_MS = 30_000;

const config = parseConfig(process.env);
if (!config.REDIS_URL) {
  throw new Error('REDIS_URL is required for a remote worker');
}
await assertFfmpegAvailable();
await access(getMediaDirectory(config), constants.W_OK);

const logger = pino({ level: config.LOG_LEVEL });
const consumer = new RedisTaskConsumer({
  redisUrl: config.REDIS_URL,
  lockDurationMs: LOCK_DURATION_MS,
  dispatcher: createLocalDispatcher(config),
  logger,
});
logger.info('Worker started');
await runUntilSignal(consumer, logger);
