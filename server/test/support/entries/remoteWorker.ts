// A remote worker with scripted tasks and a short lock, so that its crash is detected quickly.
import { pino } from 'pino';
import { RedisTaskConsumer } from '../../../src/jobs/dispatch/RedisTaskConsumer.js';
import { runUntilSignal } from '../../../src/shutdown.js';
import { WorkerScript } from '../WorkerScript.js';

const logger = pino();
const consumer = new RedisTaskConsumer({
  redisUrl: process.env.REDIS_URL,
  lockDurationMs: 3000,
  dispatcher: new WorkerScript(process.env.SCRIPT_DIRECTORY).createDispatcher(),
  logger,
});
await runUntilSignal(consumer, logger);
