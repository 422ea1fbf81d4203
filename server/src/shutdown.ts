import type { Logger } from 'pino';

/** Closing a Redis connection waits for as long as Redis is unreachable. */
const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Waits for SIGTERM or SIGINT, closes `service` and exits. Repeated signals are ignored. */
export async function runUntilSignal(
  service: { close(): Promise<void> },
  logger: Logger,
): Promise<never> {
  const signal = await new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    logger.error(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await service.close();
  process.exit(0);
}
