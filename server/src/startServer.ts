import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp, createRouter } from './app.js';
import { seedCatalog } from './catalog/seedCatalog.js';
import { type Config, getDatabasePath, getMediaDirectory } from './config.js';
import type { AppContext, Services } from './context.js';
import { openDatabase } from './db/database.js';
import type { ApiRouter } from './http/ApiRouter.js';
import { JobScheduler } from './jobs/JobScheduler.js';
import { MediaStore } from './tracks/MediaStore.js';
import {
  assertDatabaseMatchesMedia,
  removeOrphanedFiles,
} from './tracks/orphanedFiles.js';

/** Long enough for the largest upload at 2.5 Mbit/s. */
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 2 * 60_000;
const SHUTDOWN_GRACE_PERIOD_MS = 3000;

interface RunningServer {
  url: string;
  context: AppContext;
  close(): Promise<void>;
}

function createContext(config: Config, services: Services): AppContext {
  const media = new MediaStore(getMediaDirectory(config));
  const database = openDatabase(getDatabasePath(config));
  const jobContext = { ...services, media, database };
  return {
    ...jobContext,
    scheduler: new JobScheduler(jobContext, config.JOB_TIMEOUT_MS),
  };
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_GRACE_PERIOD_MS,
  );
  await once(httpServer.close(), 'close');
  clearTimeout(timer);
}

/** `beforeListen` lets an entry point add routes or rows before the first request. */
export async function startServer(
  config: Config,
  services: Services,
  beforeListen?: (router: ApiRouter, context: AppContext) => Promise<void>,
): Promise<RunningServer> {
  const context = createContext(config, services);
  assertDatabaseMatchesMedia(context);
  await seedCatalog(context);
  const router = createRouter(context);
  await beforeListen?.(router, context);

  const httpServer = createApp(config, context, router).listen(
    config.PORT,
    config.HOST,
  );
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
  httpServer.timeout = IDLE_SOCKET_TIMEOUT_MS;
  httpServer.keepAliveTimeout = IDLE_SOCKET_TIMEOUT_MS;
  await once(httpServer, 'listening');

  // Recovery follows `listen`, so a second instance fails on the port before it touches the
  // first one's jobs. It is synchronous, so it completes before any request is handled.
  removeOrphanedFiles(context);
  context.scheduler.start();

  const { port } = httpServer.address() as AddressInfo;
  const url = `http://${config.HOST}:${port}`;
  context.logger.info({ url }, 'Server is listening');

  async function close(): Promise<void> {
    await Promise.all([closeHttpServer(httpServer), context.scheduler.stop()]);
    context.database.$client.close();
    await context.dispatcher.close();
  }
  return { url, context, close };
}
