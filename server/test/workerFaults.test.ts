import { expect, it } from 'vitest';
import * as schema from '../src/db/schema.js';
import { TASK_STAGES } from '../src/worker/task.js';
import { createClient } from './support/ApiClient.js';
import { encodeSilence } from './support/audio.js';
import {
  assertBothJobsDone,
  assertBothJobsRefunded,
  startBothJobs,
  startPausedJobs,
} from './support/faultAssertions.js';
import { createTemporaryDirectory, listMediaEntries } from './support/files.js';
import { isProcessRunning } from './support/processes.js';
import { startTestServer, waitForReadyTracks } from './support/testServer.js';
import { FaultInjector } from './support/FaultInjector.js';

async function startServerWithWorkers(environment = {}) {
  const faultInjector = new FaultInjector(createTemporaryDirectory());
  const server = await startTestServer({
    dispatcher: faultInjector.createDispatcher(),
    environment,
  });
  return { faultInjector, server };
}

it(
  'finishes jobs whose workers are killed at each stage',
  { timeout: 300_000 },
  async () => {
    const { faultInjector, server } = await startServerWithWorkers();

    for (const stage of TASK_STAGES) {
      const { client, jobs, workerPids } = await startPausedJobs(
        server,
        faultInjector,
        stage,
      );
      workerPids.forEach(pid => process.kill(pid, 'SIGKILL'));

      await assertBothJobsDone(client, jobs);
      await client.delete('/me');
    }
  },
);

it('refunds jobs that crash their workers three times', async () => {
  const { faultInjector, server } = await startServerWithWorkers();
  const client = await createClient(server, { credits: 10 });
  faultInjector.setFault('crash', 'decoding');

  await assertBothJobsRefunded(
    client,
    await startBothJobs(client),
    'job_failed',
  );

  expect(faultInjector.listFaultedPids()).toHaveLength(2 * 3);
});

it('times out hung jobs and kills their workers', async () => {
  const { faultInjector, server } = await startServerWithWorkers({
    JOB_TIMEOUT_MS: '4000',
  });
  const client = await createClient(server, { credits: 10 });
  faultInjector.setFault('block', 'decoding');

  await assertBothJobsRefunded(
    client,
    await startBothJobs(client),
    'job_timeout',
  );

  expect(faultInjector.listFaultedPids().filter(isProcessRunning)).toEqual([]);
});

it('leaves no row, file or worker when an account is deleted during its jobs', async () => {
  const { faultInjector, server } = await startServerWithWorkers();
  const { client, jobs, workerPids } = await startPausedJobs(
    server,
    faultInjector,
    'packaging',
  );
  await client.saveEdits(jobs.separation.trackId, { title: 'Edited' });
  await client.post('/auth/password-reset', {
    email: (await client.getMe()).email,
  });

  await client.delete('/me');

  const rows = Object.values(schema).flatMap(table =>
    server.context.database.select().from(table).all(),
  );
  expect(rows).toEqual([
    { type: 'purchase', transactionId: expect.any(String), userId: null },
  ]);
  expect(listMediaEntries(server)).toEqual([]);
  expect(workerPids.filter(isProcessRunning)).toEqual([]);
});

it('keeps quotes, markup, path separators and leading dashes as text', async () => {
  const text = `-i ../../x\\y"; '$(id)' <svg onload="a">&amp;`;
  const { server } = await startServerWithWorkers();
  const client = await createClient(server, { credits: 10 });
  const content = await encodeSilence('tagged.flac', 3, [
    '-metadata',
    `title=${text}`,
    '-metadata',
    `artist=${text}`,
  ]);

  await client.createSeparationJob({ fileName: `${text}.wav` });
  await client.createSeparationJob({ content });
  await client.createGenerationJob({ prompt: text });

  expect(await waitForReadyTracks(client)).toMatchObject([
    { title: text },
    { title: text, artist: text },
    { title: text },
  ]);
  expect(
    listMediaEntries(server).filter(
      entry => !/^\w+\/[\da-f-]{36}(\.jpg)?$/.test(entry),
    ),
  ).toEqual([]);
});
