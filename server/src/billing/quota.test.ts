import { expect, it } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import {
  createSeededClient,
  setSystemTime,
  startTestServer,
} from '../../test/support/testServer.js';

const QUOTA_ERROR = matchError(402, 'quota_exceeded');

it('creates no job for a fourth separation in a month', async () => {
  const client = await createSeededClient(await startTestServer(), {
    freeSeparationsUsed: 2,
  });
  const fourthTrack = await client.uploadTrack();
  const thirdJob = await client.createSeparationJob();

  expect(await client.requestSeparation(fourthTrack.id)).toEqual(QUOTA_ERROR);
  expect(await client.listJobs()).toMatchObject([{ id: thirdJob.id }]);
});

it('refuses an upload when no quota is left', async () => {
  const client = await createSeededClient(await startTestServer(), {
    freeSeparationsUsed: 3,
  });

  expect(await client.requestUpload()).toEqual(QUOTA_ERROR);
});

it('accepts three of 20 concurrent separation requests', async () => {
  const client = await createClient(await startTestServer());
  const tracks = await Promise.all(
    Array.from({ length: 10 }, () => client.uploadTrack()),
  );

  const responses = await Promise.all(
    [...tracks, ...tracks].map(track => client.requestSeparation(track.id)),
  );

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
  expect(await client.getMe()).toMatchObject({ freeSeparationsUsed: 3 });
});

it('neither limits nor counts the separations of a Premium user', async () => {
  const client = await createSeededClient(await startTestServer(), {
    freeSeparationsUsed: 3,
  });
  await client.purchaseProduct('premium_monthly');

  await client.createSeparationJob();

  expect(await client.getMe()).toMatchObject({ freeSeparationsUsed: 3 });
});

it('releases the quota of a failed separation', async () => {
  const server = await startTestServer();
  const client = await createSeededClient(server, { freeSeparationsUsed: 1 });
  server.dispatcher.failNextJob(client.userId);

  await client.waitForJob(await client.createSeparationJob(), {
    status: 'failed',
  });

  expect(await client.getMe()).toMatchObject({ freeSeparationsUsed: 1 });
});

it('resets usage at the UTC month boundary', async () => {
  setSystemTime('2030-12-31T23:59:59.999Z');
  const client = await createSeededClient(await startTestServer(), {
    freeSeparationsUsed: 3,
  });
  expect(await client.getMe()).toMatchObject({
    freeSeparationsUsed: 3,
    periodStart: '2030-12-01',
  });

  setSystemTime('2031-01-01T00:00:00.000Z');
  await client.createSeparationJob();

  expect(await client.getMe()).toMatchObject({
    freeSeparationsUsed: 1,
    periodStart: '2031-01-01',
  });
});

it("does not release last month's failure into this month's quota", async () => {
  setSystemTime('2030-12-31T23:59:00Z');
  const server = await startTestServer();
  const client = await createClient(server);
  server.dispatcher.holdNextJob(client.userId);
  const decemberJob = await client.createSeparationJob();
  setSystemTime('2031-01-01T00:01:00Z');
  await client.createSeparationJob();

  server.dispatcher.releaseJob(client.userId, 'job_failed');
  await client.waitForJob(decemberJob, { status: 'failed' });

  expect(await client.getMe()).toMatchObject({ freeSeparationsUsed: 1 });
});
