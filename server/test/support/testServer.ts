import { expect, onTestFinished, vi } from 'vitest';
import { createAccount, DEMO_ACCOUNT } from '../../dev/fakes/accounts.js';
import { ControlledDispatcher } from '../../dev/fakes/ControlledDispatcher.js';
import { FakeDispatcher } from '../../dev/fakes/FakeDispatcher.js';
import { createFakeServices } from '../../dev/fakes/fakeServices.js';
import { CATALOG_PRESETS } from '../../src/catalog/presets.js';
import { parseConfig } from '../../src/config.js';
import { startServer } from '../../src/startServer.js';
import { ApiClient } from './ApiClient.js';
import { createTemporaryDirectory } from './files.js';
import { waitUntil } from './waitUntil.js';

export const CURATED_PRESETS = CATALOG_PRESETS.filter(
  preset => preset.source === 'curated',
).slice(0, 2);

/**
 * Starts the API in this process, for the current test. By default it has fake services,
 * one fake worker per job type and an empty catalog.
 */
export async function startTestServer({
  environment = {},
  dataDirectory = createTemporaryDirectory(),
  dispatcher = new FakeDispatcher({ workerCount: 1, stageDurationMs: 0 }),
  ...serviceOverrides
} = {}) {
  const config = parseConfig({
    PORT: '0',
    LOG_LEVEL: 'silent',
    DATA_DIRECTORY: dataDirectory,
    ...environment,
  });
  const services = {
    ...createFakeServices(config),
    catalogPresets: [],
    dispatcher: new ControlledDispatcher(dispatcher),
    ...serviceOverrides,
  };
  const server = {
    ...services,
    ...(await startServer(config, services)),
    dataDirectory,
    async restart() {
      await server.close();
      Object.assign(server, await startServer(config, services));
    },
  };
  onTestFinished(() => server.close());
  return Object.assign(server, { anonymousClient: new ApiClient(server) });
}

export function waitForReadyTracks(client) {
  return waitUntil(async () => {
    const tracks = await client.listTracks();
    expect(tracks.filter(track => track.status !== 'ready')).toEqual([]);
    return tracks;
  });
}

/** Sets the clock of this process until the end of the test. Timers keep running. */
export function setSystemTime(time) {
  vi.setSystemTime(time);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

/** Creates an account with a balance or usage that would take many requests to reach. */
export async function createSeededClient(
  server,
  { credits = 0, freeSeparationsUsed = 0 },
) {
  const seed = { ...DEMO_ACCOUNT, credits, freeSeparationsUsed };
  const { token, user } = await createAccount(server.context.database, seed);
  return new ApiClient(server, token, user.id);
}
