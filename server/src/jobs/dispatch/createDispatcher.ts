import { fork } from 'node:child_process';
import type { Logger } from 'pino';
import { type Config, getModelSettings } from '../../config.js';
import { LocalDispatcher } from './LocalDispatcher.js';
import { RedisDispatcher } from './RedisDispatcher.js';
import type { TaskDispatcher } from './TaskDispatcher.js';

export function createLocalDispatcher(config: Config): TaskDispatcher {
  const entryUrl = new URL(import.meta.resolve('../../worker/main.js'));
  const settings = JSON.stringify(getModelSettings(config));
  // The speech synthesizer runs on node:wasi, which warns when it is imported.
  const execArgv = [
    ...process.execArgv,
    '--disable-warning=ExperimentalWarning',
  ];
  return new LocalDispatcher(() => fork(entryUrl, [settings], { execArgv }));
}

export function createDispatcher(
  config: Config,
  logger: Logger,
): TaskDispatcher {
  return config.REDIS_URL
    ? new RedisDispatcher(config.REDIS_URL, logger)
    : createLocalDispatcher(config);
}
