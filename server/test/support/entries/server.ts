// An API process with fake services and scripted workers.
import { createFakeServices } from '../../../dev/fakes/fakeServices.js';
import { parseConfig } from '../../../src/config.js';
import { runUntilSignal } from '../../../src/shutdown.js';
import { startServer } from '../../../src/startServer.js';
import { WorkerScript } from '../WorkerScript.js';

const config = parseConfig(process.env);
const services = {
  ...createFakeServices(config),
  catalogPresets: [],
  dispatcher: new WorkerScript(config.DATA_DIRECTORY).createDispatcher(),
};
await runUntilSignal(await startServer(config, services), services.logger);
