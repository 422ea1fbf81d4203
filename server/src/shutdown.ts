import type { Logger } from 'pino';

/** Waits for SIGTERM or SIGINT, closes `service` and exits. Repeated signals are ignored. */
export async function runUntilSignal(
  service: { close(): Promise<void> },
  logger: Logger,
): Promise<never> {
  const signal = await new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ signal }, 'Shutting down');
  await service.close();
  process.exit(0);
}
