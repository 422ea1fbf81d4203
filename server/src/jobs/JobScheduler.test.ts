import { expect, it, vi } from 'vitest';
import { FakeDispatcher } from '../../dev/fakes/FakeDispatcher.js';
import { createClient } from '../../test/support/ApiClient.js';
import {
  CURATED_PRESETS,
  startTestServer,
  waitForReadyTracks,
} from '../../test/support/testServer.js';
import { jobs } from '../db/schema.js';

/** Jobs stay queued until `addWorker`. */
async function startServerWithoutWorkers(catalogPresets = []) {
  const options = { workerCount: 0, stageDurationMs: 0 };
  const dispatcher = new FakeDispatcher(options);
  const runTask = vi.spyOn(dispatcher, 'runTask');
  return {
    server: await startTestServer({ dispatcher, catalogPresets }),
    addWorker: () => options.workerCount++,
    listRequests: () => runTask.mock.calls.map(([request]) => request),
  };
}

it('finishes a generation while a separation is running', async () => {
  const server = await startTestServer();
  const client = await createClient(server, { credits: 10 });
  server.dispatcher.holdNextJob(client.userId);
  const separation = await client.waitForJob(
    await client.createSeparationJob(),
    { progress: 0.5 },
  );

  await client.waitForJob(await client.createGenerationJob(), {
    status: 'done',
  });

  expect(await client.get(`/jobs/${separation.id}`)).toMatchObject({
    status: 'running',
  });
});

it("alternates between users instead of draining one user's queue", async () => {
  const { server, addWorker, listRequests } = await startServerWithoutWorkers();
  const first = await createClient(server, { credits: 30 });
  const second = await createClient(server, { credits: 20 });
  for (const client of [first, first, first, second, second])
    await client.createGenerationJob();

  addWorker();
  await waitForReadyTracks(first);

  expect(listRequests().map(request => request.userId)).toEqual(
    [first, second, first, second, first].map(client => client.userId),
  );
});

it("runs a user's generation before older catalog jobs", async () => {
  const { server, addWorker, listRequests } =
    await startServerWithoutWorkers(CURATED_PRESETS);
  const client = await createClient(server, { credits: 10 });
  await client.createGenerationJob();

  addWorker();
  await waitForReadyTracks(client);

  expect(listRequests().map(request => request.task)).toMatchObject([
    { type: 'generate' },
    { catalogId: CURATED_PRESETS[0].id },
    { catalogId: CURATED_PRESETS[1].id },
  ]);
});

it('gives two jobs with the same request different seeds', async () => {
  const { server, addWorker, listRequests } = await startServerWithoutWorkers();
  const client = await createClient(server, { credits: 20 });
  addWorker();

  await Promise.all([
    client.createGenerationJob(),
    client.createGenerationJob(),
  ]);
  await waitForReadyTracks(client);

  expect(
    new Set(listRequests().map(({ task }) => task.request.seed)).size,
  ).toBe(2);
});

it('does not count a clean shutdown as an attempt', async () => {
  const server = await startTestServer({
    dispatcher: new FakeDispatcher({
      workerCount: 1,
      stageDurationMs: 600_000,
    }),
  });
  const client = await createClient(server, { credits: 10 });
  const job = await client.createGenerationJob();

  for (let count = 0; count < 4; count++) await server.restart();

  expect(await client.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'running',
  });
  expect(server.context.database.select().from(jobs).all()).toMatchObject([
    { attemptCount: 1 },
  ]);
});
