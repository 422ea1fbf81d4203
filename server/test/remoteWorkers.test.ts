import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { RedisDispatcher } from '../src/jobs/dispatch/RedisDispatcher.js';
import { createClient } from './support/ApiClient.js';
import {
  assertBothJobsDone,
  startPausedJobs,
} from './support/faultAssertions.js';
import { createTemporaryDirectory, listMediaEntries } from './support/files.js';
import { isProcessRunning, spawnEntry } from './support/processes.js';
import { startTestServer } from './support/testServer.js';
import { waitUntil } from './support/waitUntil.js';
import { FaultInjector } from './support/FaultInjector.js';

const redisUrl = process.env.TEST_REDIS_URL;

function startRemoteWorker() {
  const faultInjector = new FaultInjector(createTemporaryDirectory());
  const { kill } = spawnEntry('test/support/entries/remoteWorker.ts', {
    REDIS_URL: redisUrl,
    FAULT_DIRECTORY: faultInjector.directory,
  });
  return { faultInjector, kill };
}

async function startJobsOnPausedWorker() {
  const server = await startTestServer({
    dispatcher: new RedisDispatcher(redisUrl, pino({ level: 'silent' })),
  });
  const worker = startRemoteWorker();
  return {
    server,
    worker,
    ...(await startPausedJobs(server, worker.faultInjector, 'rendering')),
  };
}

describe.runIf(redisUrl)('with TEST_REDIS_URL', () => {
  it('runs jobs on two workers at once, and finishes those of a killed worker', async () => {
    const { server, client, worker, jobs } = await startJobsOnPausedWorker();
    startRemoteWorker();
    const otherUser = await createClient(server);
    await otherUser.waitForJob(await otherUser.createSeparationJob(), {
      status: 'done',
    });
    await otherUser.delete('/me');
    await client.waitForJob(jobs.separation, {
      status: 'running',
      progress: 0.5,
    });

    await worker.kill('SIGKILL');

    await assertBothJobsDone(client, jobs);
  });

  it('queues jobs again when the only worker is killed', async () => {
    const { client, worker, jobs } = await startJobsOnPausedWorker();

    await worker.kill('SIGKILL');

    await client.waitForJob(jobs.separation, { status: 'queued' });
    await client.waitForJob(jobs.generation, { status: 'queued' });
  });

  it("stops a deleted account's remote tasks", async () => {
    const { server, client, workerPids } = await startJobsOnPausedWorker();

    await client.delete('/me');

    await waitUntil(() =>
      expect(workerPids.filter(isProcessRunning)).toEqual([]),
    );
    expect(listMediaEntries(server)).toEqual([]);
  });
});
