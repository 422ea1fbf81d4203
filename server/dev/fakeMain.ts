// The entry for end-to-end tests: the real API with the fake job processor and the control routes.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseConfig } from '../src/config.js';
import { runUntilSignal } from '../src/shutdown.js';
import { startServer } from '../src/startServer.js';
import { seedDemoAccount } from './fakes/accounts.js';
import { addControlRoutes } from './fakes/controlHandlers.js';
import { ControlledDispatcher } from './fakes/ControlledDispatcher.js';
import { FakeDispatcher } from './fakes/FakeDispatcher.js';
import { createFakeServices } from './fakes/fakeServices.js';
import { addJobOutcomeRoute } from './fakes/jobOutcomeRoute.js';

function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'splitwax-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

const config = parseConfig({
  AUTH_RATE_LIMIT: '1000000',
  LOG_LEVEL: 'error',
  ...process.env,
  DATA_DIRECTORY: process.env.DATA_DIRECTORY || createTemporaryDirectory(),
});
const services = createFakeServices(config);
// Unlimited workers, so that one test's held job does not delay another test.
const dispatcher = new ControlledDispatcher(
  new FakeDispatcher({ workerCount: Infinity, stageDurationMs: 400 }),
);

const server = await startServer(
  config,
  { ...services, dispatcher },
  async (router, context) => {
    addJobOutcomeRoute(router, dispatcher);
    addControlRoutes(router, {
      ...context,
      dispatcher,
      mailer: services.mailer,
    });
    await seedDemoAccount(context.database);
  },
);
await runUntilSignal(server, services.logger);
