import { createErrorResponse } from '../../../dev/testing/library/FakeLibraryServer';
import {
  GENERATION_PARAMS,
  GENERATION_PROMPT,
} from '../../../dev/testing/library/fixtures';
import {
  runPendingWork,
  TestPhone,
} from '../../../dev/testing/library/TestPhone';

let phone;
let server;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new TestPhone();
  server = phone.server;
});

function submitGeneration() {
  return phone.library.jobSubmitter.submitGeneration(
    GENERATION_PROMPT,
    GENERATION_PARAMS,
  );
}

async function createFailedJob() {
  await submitGeneration();
  Object.assign(server.jobs.get('job-0'), {
    status: 'failed',
    error: 'job_failed',
  });
  server.tracks.get('track-0').status = 'failed';
  await phone.library.refreshJobs();
  return phone.getJobs()[0];
}

it('lists an accepted generation and its track', async () => {
  await submitGeneration();

  expect(phone.getJobs()).toMatchObject([
    { id: 'job-0', params: GENERATION_PARAMS },
  ]);
  expect(phone.getTrack('track-0').status).toBe('rendering');
});

it('rejects with a refusal and keeps no job', async () => {
  server.interceptOnce(/POST/, () =>
    createErrorResponse(402, 'insufficient_credits'),
  );

  await expect(submitGeneration()).rejects.toMatchObject({
    code: 'insufficient_credits',
  });
  expect(phone.getJobs()).toEqual([]);
});

it('reports a failed job call without the description', async () => {
  server.interceptOnce(/POST/, () =>
    createErrorResponse(500, 'internal_error'),
  );

  await expect(submitGeneration()).rejects.toThrow();

  expect(phone.crashReporter.reports).toMatchObject([
    { operation: 'createJob' },
  ]);
  expect(JSON.stringify(phone.crashReporter.reports)).not.toContain('piano');
});

it('creates one job when the first response is lost', async () => {
  server.dropResponse(/POST/);

  await submitGeneration();
  await runPendingWork();

  expect(server.jobs.size).toBe(1);
  expect(phone.getJobs()).toMatchObject([{ id: 'job-0' }]);
});

it('keeps an accepted generation when fetching its track fails', async () => {
  server.interceptOnce(/GET \/tracks\//, () =>
    createErrorResponse(500, 'internal_error'),
  );

  await submitGeneration();
  await runPendingWork();

  expect(server.jobs.size).toBe(1);
  expect(phone.getJobs()).toMatchObject([{ id: 'job-0' }]);
});

it('downloads a track that finished before its job was confirmed', async () => {
  server.interceptOnce(/POST/, respond => {
    respond();
    server.tracks.get('track-0').status = 'ready';
    throw new Error('Connection lost');
  });

  await submitGeneration();
  await runPendingWork();

  expect(phone.getTrack('track-0').downloadState).toBe('complete');
});

it('replaces a failed job with its retry on the same track', async () => {
  const failedJob = await createFailedJob();

  phone.library.jobSubmitter.retryJob(failedJob);
  await runPendingWork();

  expect(phone.getJobs()).toMatchObject([
    { id: 'job-1', trackId: 'track-0', prompt: GENERATION_PROMPT },
  ]);
});

it('charges once when Retry is pressed twice', async () => {
  const failedJob = await createFailedJob();

  phone.library.jobSubmitter.retryJob(failedJob);
  phone.library.jobSubmitter.retryJob(failedJob);
  await runPendingWork();

  expect([...server.jobs.keys()]).toEqual(['job-0', 'job-1']);
});
