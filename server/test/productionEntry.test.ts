import { expect, it } from 'vitest';
import { DEMO_ACCOUNT } from '../dev/fakes/accounts.js';
import { DEVELOPMENT_MODEL_PATH } from '../dev/modelPath.js';
import { createClient } from './support/ApiClient.js';
import { createTemporaryDirectory } from './support/files.js';
import { spawnEntry, startServerProcess } from './support/processes.js';
import { waitUntil } from './support/waitUntil.js';

/** CI sets `dist/main.js` after the build. */
const entryPath = process.env.TEST_PRODUCTION_ENTRY ?? 'src/main.ts';

function startProductionServer() {
  return startServerProcess({
    entryPath,
    environment: {
      SEPARATION_MODEL_PATH: DEVELOPMENT_MODEL_PATH,
      SEPARATION_THREAD_COUNT: '1',
    },
  });
}

it('has no seeded login, fake verifier or control route', async () => {
  const server = await startProductionServer();
  const client = await createClient(server);
  const { id: trackId } = (await client.listTracks()).find(
    track => track.locked,
  );
  const getErrorCode = async (path, body, method = 'POST') =>
    (await client.request(method, path, body)).body.code;

  expect(await getErrorCode('/auth/sign-in', DEMO_ACCOUNT)).toBe(
    'invalid_credentials',
  );
  expect(
    await getErrorCode('/purchases', { receipt: 'fake-purchase:credits_50:1' }),
  ).toBe('purchases_unavailable');
  expect(
    await getErrorCode('/unlocks', { trackId, receipt: 'fake-reward:1' }),
  ).toBe('rewards_unavailable');
  expect(
    await getErrorCode('/auth/platform', {
      provider: 'apple',
      identityToken: 'fake-identity:dj@example.com',
    }),
  ).toBe('platform_unavailable');
  expect(await getErrorCode('/auth/password-reset', DEMO_ACCOUNT)).toBe(
    'password_reset_unavailable',
  );
  expect(await getErrorCode('/dev/users', {})).toBe('not_found');
  expect(
    await getErrorCode('/dev/job-outcome', { outcome: 'fail' }, 'PUT'),
  ).toBe('not_found');
  expect(await server.kill('SIGTERM')).toBe(0);
});

it.runIf(process.env.TEST_PRODUCTION_ENTRY)(
  'separates an upload and renders the catalog with the built workers',
  { timeout: 300_000 },
  async () => {
    const server = await startProductionServer();
    const client = await createClient(server);

    await client.waitForJob(await client.createSeparationJob(), {
      status: 'done',
    });
    await waitUntil(async () =>
      expect((await client.listTracks())[0].status).toBe('ready'),
    );

    expect(await server.kill('SIGTERM')).toBe(0);
  },
);

it('refuses to start without SEPARATION_MODEL_PATH', async () => {
  const entry = spawnEntry(entryPath, {
    DATA_DIRECTORY: createTemporaryDirectory(),
  });

  expect(await entry.waitForExit()).toBe(1);
  expect(entry.output).toContain('SEPARATION_MODEL_PATH is required');
});

it('says at startup that ffmpeg is missing', async () => {
  const directory = createTemporaryDirectory();
  const entry = spawnEntry(entryPath, {
    DATA_DIRECTORY: directory,
    PATH: directory,
  });

  expect(await entry.waitForExit()).toBe(1);
  expect(entry.output).toContain('ffmpeg was not found');
});
