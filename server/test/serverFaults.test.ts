import { expect, it } from 'vitest';
import { TASK_STAGES } from '../src/worker/task.js';
import { createClient, matchError } from './support/ApiClient.js';
import {
  assertBothJobsDone,
  assertBothJobsRefunded,
  startBothJobs,
  startPausedJobs,
} from './support/faultAssertions.js';
import { listMediaEntries } from './support/files.js';
import { isProcessRunning, startServerProcess } from './support/processes.js';
import { FaultInjector } from './support/FaultInjector.js';

/** Blocks of 512 or 1024 bytes. A longer write fails partway, as on a full disk, without a mount. */
const FILE_SIZE_LIMIT = '16384';

async function startFaultServer(options?) {
  const server = await startServerProcess(options);
  return { server, faultInjector: new FaultInjector(server.dataDirectory) };
}

it(
  'finishes jobs after the server is killed at each stage',
  { timeout: 300_000 },
  async () => {
    const { server, faultInjector } = await startFaultServer();

    for (const stage of TASK_STAGES) {
      const { client, jobs } = await startPausedJobs(
        server,
        faultInjector,
        stage,
      );
      await server.kill('SIGKILL');
      await server.start();

      await assertBothJobsDone(client, jobs);
      await client.delete('/me');
    }
  },
);

it('shuts down cleanly on SIGTERM and finishes the jobs after a restart', async () => {
  const { server, faultInjector } = await startFaultServer();
  const { client, jobs, workerPids } = await startPausedJobs(
    server,
    faultInjector,
    'decoding',
  );

  expect(await server.kill('SIGTERM')).toBe(0);
  expect(workerPids.filter(isProcessRunning)).toEqual([]);
  expect(listMediaEntries(server)).toEqual([
    `uploads/${jobs.separation.trackId}`,
  ]);

  await server.start();
  await assertBothJobsDone(client, jobs);
});

it('refuses an upload that does not fit on the disk, and keeps nothing', async () => {
  const { server } = await startFaultServer({ fileSizeLimit: FILE_SIZE_LIMIT });
  const client = await createClient(server);

  const response = await client.requestUpload({
    content: Buffer.alloc(32 * 2 ** 20),
  });

  expect(response).toEqual(matchError(507, 'storage_full'));
  expect(await client.listTracks()).toEqual([]);
  expect(listMediaEntries(server)).toEqual([]);
});

it('refunds jobs whose output does not fit on the disk', async () => {
  const { server, faultInjector } = await startFaultServer({
    fileSizeLimit: FILE_SIZE_LIMIT,
  });
  const client = await createClient(server, { credits: 10 });
  faultInjector.setFault('fillDisk', 'packaging');

  await assertBothJobsRefunded(
    client,
    await startBothJobs(client),
    'storage_full',
  );
});
