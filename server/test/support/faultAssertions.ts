import { expect } from 'vitest';
import { createClient } from './ApiClient.js';
import { listMediaEntries } from './files.js';
import { waitUntil } from './waitUntil.js';

/** Starts one job of each type for a client that has bought 10 credits. */
export async function startBothJobs(client) {
  return {
    separation: await client.createSeparationJob(),
    generation: await client.createGenerationJob(),
  };
}

/** Starts both jobs for a new user, and waits until their workers pause at `stage`. Later tasks run normally. */
export async function startPausedJobs(server, faultInjector, stage) {
  const client = await createClient(server, { credits: 10 });
  const earlierPidCount = faultInjector.listFaultedPids().length;
  faultInjector.setFault('pause', stage);
  const jobs = await startBothJobs(client);
  const workerPids = await waitUntil(() => {
    const pids = faultInjector.listFaultedPids().slice(earlierPidCount);
    expect(pids).toHaveLength(2);
    return pids;
  });
  faultInjector.clearFault();
  return { client, jobs, workerPids };
}

/** Both jobs finish, with one track, one charge and one set of files each. */
export async function assertBothJobsDone(client, { separation, generation }) {
  await client.waitForJob(separation, { status: 'done' });
  await client.waitForJob(generation, { status: 'done' });

  expect(await client.listTracks()).toMatchObject([
    { status: 'ready' },
    { status: 'ready' },
  ]);
  expect(await client.getMe()).toMatchObject({
    credits: 0,
    freeSeparationsUsed: 1,
  });
  expect(await client.listLedgerDeltas()).toEqual([10, -10]);
  const expectedEntries = [
    `art/${generation.trackId}.jpg`,
    `packages/${generation.trackId}`,
    `packages/${separation.trackId}`,
  ];
  await waitUntil(() =>
    expect(listMediaEntries(client.server)).toEqual(expectedEntries.sort()),
  );
}

/** Both jobs fail with `error` and are refunded once. Their partial output is removed. */
export async function assertBothJobsRefunded(
  client,
  { separation, generation },
  error,
) {
  await client.waitForJob(separation, { status: 'failed', error });
  await client.waitForJob(generation, { status: 'failed', error });

  expect(await client.listTracks()).toMatchObject([
    { status: 'failed' },
    { status: 'failed' },
  ]);
  expect(await client.getMe()).toMatchObject({
    credits: 10,
    freeSeparationsUsed: 0,
  });
  expect(await client.listLedgerDeltas()).toEqual([10, -10, 10]);
  expect(
    listMediaEntries(client.server).filter(entry => !entry.startsWith('art/')),
  ).toEqual([`uploads/${separation.trackId}`]);
}
