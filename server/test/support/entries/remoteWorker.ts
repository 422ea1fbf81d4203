// A remote worker with injected faults and a short lock, so that its crash is detected quickly.
import { pino } from 'pino';
import { RedisTaskConsumer } from '../../../src/jobs/dispatch/RedisTaskConsumer.js';
import { runUntilSignal } from '../../../src/shutdown.js';
import { FaultInjector } from '../FaultInjector.js';

const logger = pino();
const consumer = new RedisTaskConsumer({
  redisUrl: process.env.REDIS_URL,
  lockDurationMs: 3000,
  dispatcher: new FaultInjector(process.env.FAULT_DIRECTORY).createDispatcher(),
  logger,
});
await runUntilSignal(consumer, logger);
