// An API process with fake services and workers with injected faults.
import { createFakeServices } from '../../../dev/fakes/fakeServices.js';
import { parseConfig } from '../../../src/config.js';
import { runUntilSignal } from '../../../src/shutdown.js';
import { startServer } from '../../../src/startServer.js';
import { FaultInjector } from '../FaultInjector.js';

const config = parseConfig(process.env);
const services = {
  ...createFakeServices(config),
  catalogPresets: [],
  dispatcher: new FaultInjector(config.DATA_DIRECTORY).createDispatcher(),
};
await runUntilSignal(await startServer(config, services), services.logger);
