import { fork } from 'node:child_process';
import type { Logger } from 'pino';
import { type Config, getModelSettings } from '../../config.js';
import { LocalDispatcher } from './LocalDispatcher.js';
import { RedisDispatcher } from './RedisDispatcher.js';
import type { TaskDispatcher } from './TaskDispatcher.js';

export function createLocalDispatcher(config: Config): TaskDispatcher {
  const entryUrl = new URL(import.meta.resolve('../../worker/main.js'));
  const settings = JSON.stringify(getModelSettings(config));
  return new LocalDispatcher(() => fork(entryUrl, [settings]));
}

export function createDispatcher(
  config: Config,
  logger: Logger,
): TaskDispatcher {
  return config.REDIS_URL
    ? new RedisDispatcher(config.REDIS_URL, logger)
    : createLocalDispatcher(config);
}
