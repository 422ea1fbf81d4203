import { createErrorResponse } from '../../../dev/testing/library/FakeLibraryServer';
import {
  runPendingWork,
  TestPhone,
} from '../../../dev/testing/library/TestPhone';

const CONTENT_URI =
  'content://com.android.providers.media.documents/document/audio%3A42';

let phone;
let server;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new TestPhone();
  server = phone.server;
  phone.fileStore.externalFiles.set(CONTENT_URI, Buffer.from('audio'));
  return runPendingWork();
});

async function importFile(fields = {}) {
  await phone.library.importer.importFile({
    uri: CONTENT_URI,
    fileName: 'song.mp3',
    byteCount: 5,
    ...fields,
  });
  await runPendingWork();
}

it('uploads, separates and downloads a picked file', async () => {
  await importFile();

  server.jobs.get('job-0').status = 'done';
  server.tracks.get('track-0').status = 'ready';
  await phone.library.refreshJobs();
  await runPendingWork();

  expect(phone.getTrack('track-0').downloadState).toBe('complete');
});

it('removes its copy after the upload', async () => {
  await importFile();

  expect(phone.getFilePaths()).toEqual([]);
});

it('imports a content URI that has no name, extension or size', async () => {
  await importFile({ fileName: null, byteCount: null });

  expect(phone.getTrack('track-0')).toMatchObject({
    title: 'Untitled',
    status: 'separating',
  });
});

it.each(['Été 50% #2 (микс).m4a', '../a&b=c?.mp3'])(
  'sends the file name %s unchanged',
  async fileName => {
    await importFile({ fileName });

    expect(server.tracks.get('track-0').title).toBe(fileName);
  },
);

it.each([
  ['upload', /POST \/tracks/],
  ['job creation', /POST \/jobs/],
])(
  'counts once when the response to the %s is lost and the app restarts',
  async (_, pattern) => {
    server.dropResponse(pattern);
    await importFile();

    phone.launchApp();
    await runPendingWork();

    expect([server.tracks.size, server.jobs.size]).toEqual([1, 1]);
    expect(phone.getJobs()).toMatchObject([{ id: 'job-0', isLocal: false }]);
  },
);

it('sends nothing while offline and resumes on reconnect', async () => {
  phone.networkMonitor.setOnline(false);
  await importFile();
  expect(server.requests).toEqual([]);

  phone.networkMonitor.setOnline(true);
  await runPendingWork();

  expect(server.jobs.size).toBe(1);
});

it('refuses a file over 1 GiB before copying it', async () => {
  const copyPickedFile = jest.spyOn(phone.fileStore, 'copyPickedFile');

  await importFile({ byteCount: 1024 ** 3 + 1 });

  expect(phone.getJobs()).toMatchObject([{ error: 'file_too_large' }]);
  expect(copyPickedFile).not.toHaveBeenCalled();
});

it.each([
  [
    'unsupported_file',
    () => phone.fileStore.externalFiles.set(CONTENT_URI, Buffer.alloc(0)),
  ],
  ['file_unreadable', () => phone.fileStore.externalFiles.clear()],
  ['device_storage_full', () => (phone.fileStore.capacityByteCount = 4)],
  [
    'track_too_long',
    () =>
      server.interceptOnce(/POST/, () =>
        createErrorResponse(422, 'track_too_long'),
      ),
  ],
])('fails with %s and leaves no file', async (error, injectFault) => {
  injectFault();

  await importFile();

  expect(phone.getJobs()).toMatchObject([{ status: 'failed', error }]);
  expect(phone.getFilePaths()).toEqual([]);
});

it('retries a refused upload from its copy, also after a restart', async () => {
  server.interceptOnce(/POST/, () =>
    createErrorResponse(402, 'quota_exceeded'),
  );
  await importFile();
  phone.launchApp();
  await runPendingWork();

  phone.library.jobSubmitter.retryJob(phone.getJobs()[0]);
  await runPendingWork();

  expect(phone.getTrack('track-0').status).toBe('separating');
});

it('creates no job for an upload that was cancelled', async () => {
  const delayedResponse = server.delayResponse(/POST \/tracks/);
  await importFile();

  await phone.library.importer.discardJob(phone.getJobs()[0].id);
  (await delayedResponse)();
  await runPendingWork();

  expect([server.jobs.size, phone.getJobs(), phone.getFilePaths()]).toEqual([
    0,
    [],
    [],
  ]);
});

it('removes a copy that an app kill left without a job', async () => {
  await phone.fileStore.writeText('accounts/user/imports/orphan', 'audio');

  phone.launchApp();
  await runPendingWork();

  expect(phone.getFilePaths()).toEqual([]);
});
