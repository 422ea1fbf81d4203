import { expect, it, onTestFinished, vi } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import { listMediaEntries } from '../../test/support/files.js';
import {
  CURATED_PRESETS,
  startTestServer,
} from '../../test/support/testServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';

it('removes a finished track with its job and files, without a refund', async () => {
  const server = await startTestServer();
  const client = await createClient(server, { credits: 10 });

  for (const job of [
    await client.createGenerationJob(),
    await client.createSeparationJob(),
  ]) {
    await client.waitForJob(job, { status: 'done' });
    await client.delete(`/tracks/${job.trackId}`);
  }

  expect(await client.listJobs()).toEqual([]);
  expect(listMediaEntries(server)).toEqual([]);
  expect(await client.getMe()).toMatchObject({
    credits: 0,
    freeSeparationsUsed: 1,
  });
});

it('refunds the queued and running jobs of deleted tracks once', async () => {
  const server = await startTestServer();
  const client = await createClient(server, { credits: 20 });
  server.dispatcher.holdNextJob(client.userId);
  const runningJob = await client.createGenerationJob();
  const queuedJob = await client.createGenerationJob();
  await client.waitForJob(runningJob, { progress: 0.5 });

  await client.delete(`/tracks/${queuedJob.trackId}`);
  await client.delete(`/tracks/${runningJob.trackId}`);

  expect(await client.listLedgerDeltas()).toEqual([10, 10, -10, -10, 10, 10]);
  expect(listMediaEntries(server)).toEqual([]);
});

it('serves no stems of a job that is refunded after its package was written', async () => {
  const server = await startTestServer();
  const client = await createClient(server);
  const { media } = server.context;
  const publishPackage = media.publishPackage.bind(media);
  const pausedPublication = new Promise(resolve => {
    vi.spyOn(media, 'publishPackage').mockImplementation(async (...args) => {
      await publishPackage(...args);
      await new Promise(resumeJob => resolve(resumeJob));
    });
  });
  const { trackId } = await client.createSeparationJob();
  const resumeJob = await pausedPublication;
  onTestFinished(resumeJob);

  const download = await client.request(
    'GET',
    `/tracks/${trackId}/stems/segment-0000.opus`,
  );
  const deletion = client.delete(`/tracks/${trackId}`);
  await waitUntil(async () => expect(await client.listTracks()).toEqual([]));
  resumeJob();
  await deletion;

  expect(download).toEqual(matchError(409, 'track_not_ready'));
  expect(listMediaEntries(server)).toEqual([]);
  expect(await client.getMe()).toMatchObject({ freeSeparationsUsed: 0 });
});

it('refuses to delete a catalog track', async () => {
  const client = await createClient(
    await startTestServer({ catalogPresets: CURATED_PRESETS }),
  );

  expect(
    await client.request('DELETE', `/tracks/${CURATED_PRESETS[0].id}`),
  ).toEqual(matchError(404, 'not_found'));
  expect(await client.listTracks()).toHaveLength(2);
});

it("keeps other users' tracks when an account is deleted", async () => {
  const server = await startTestServer();
  const otherUser = await createClient(server);
  const track = await otherUser.uploadTrack();

  await (await createClient(server)).delete('/me');

  expect(await otherUser.listTracks()).toEqual([track]);
  expect(listMediaEntries(server)).toEqual([`uploads/${track.id}`]);
});
