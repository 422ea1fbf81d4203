import { fileURLToPath } from 'node:url';
import { parseConfig } from '../src/config.js';
import { createDispatcher } from '../src/jobs/dispatch/createDispatcher.js';
import { runUntilSignal } from '../src/shutdown.js';
import { startServer } from '../src/startServer.js';
import { assertFfmpegAvailable } from '../src/worker/decoding/ffmpeg.js';
import { DEMO_ACCOUNT, seedDemoAccount } from './fakes/accounts.js';
import { ControlledDispatcher } from './fakes/ControlledDispatcher.js';
import { createFakeServices } from './fakes/fakeServices.js';
import { addJobOutcomeRoute } from './fakes/jobOutcomeRoute.js';
import { DEVELOPMENT_MODEL_PATH } from './modelPath.js';

await assertFfmpegAvailable();
const config = parseConfig({
  DATA_DIRECTORY: fileURLToPath(new URL('../data', import.meta.url)),
  SEPARATION_MODEL_PATH: DEVELOPMENT_MODEL_PATH,
  ...process.env,
});
const services = createFakeServices(config);
const { logger } = services;
const dispatcher = new ControlledDispatcher(createDispatcher(config, logger));

const server = await startServer(
  config,
  { ...services, dispatcher },
  async (router, { database }) => {
    addJobOutcomeRoute(router, dispatcher);
    await seedDemoAccount(database);
  },
);
logger.info(
  `Sign in as ${DEMO_ACCOUNT.email} with the password ${DEMO_ACCOUNT.password}`,
);
await runUntilSignal(server, logger);
