import { expect, it } from 'vitest';
import {
  createSeededClient,
  startTestServer,
} from '../../test/support/testServer.js';

it('keeps an unfinished job in the list of 30 when 30 newer jobs have ended', async () => {
  const server = await startTestServer();
  const client = await createSeededClient(server, { credits: 10 });
  server.dispatcher.holdNextJob(client.userId);
  const separation = await client.waitForJob(
    await client.createSeparationJob(),
    { progress: 0.5 },
  );
  server.dispatcher.setJobOutcome(client.userId, 'fail');

  for (let count = 0; count < 30; count++) {
    await client.waitForJob(await client.createGenerationJob(), {
      status: 'failed',
    });
  }

  const jobs = await client.listJobs();
  expect(jobs).toHaveLength(30);
  expect(jobs[0]).toEqual(separation);
});
