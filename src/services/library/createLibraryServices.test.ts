import { createJob } from '../../../dev/testing/library/fixtures';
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

it('hides a library from another account and keeps it for its owner', async () => {
  await phone.addDownloadedTrack();

  phone.launchApp('other-user');
  expect(phone.getTrack()).toBeUndefined();

  phone.launchApp('user');
  expect(phone.getTrack().downloadState).toBe('complete');
});

it('erases every record and file, also during a download', async () => {
  server.addTrack({ source: 'factory' });
  server.jobs.set('job', createJob({ status: 'done' }));
  const delayedResponse = server.delayResponse(/segment-6/);
  await phone.refreshLibrary();

  const erasure = phone.library.eraseLocalData();
  (await delayedResponse)();
  await erasure;
  await runPendingWork();

  expect(phone.getFilePaths()).toEqual([]);
  expect(phone.libraryStore.tracks.getRecords('user')).toEqual([]);
  expect(phone.libraryStore.jobs.getRecords('user')).toEqual([]);
});

it('writes only the track that changed in a refresh', async () => {
  const tracks = ['first', 'second', 'third'].map(id =>
    server.addTrack({ id }),
  );
  await phone.refreshLibrary();
  const saveRecords = jest.spyOn(phone.libraryStore.tracks, 'saveRecords');

  tracks[1].title = 'Renamed';
  await phone.refreshLibrary();

  expect(saveRecords.mock.calls).toMatchObject([['user', [{ id: 'second' }]]]);
});

it('does not change the track records for the progress of a job', async () => {
  server.addTrack({ status: 'separating' });
  server.jobs.set('job', createJob({ status: 'running' }));
  await phone.refreshLibrary();
  const records = phone.library.trackStore.getState();

  server.jobs.get('job').progress = 0.5;
  await phone.library.refreshJobs();

  expect(phone.getJobs()[0].progress).toBe(0.5);
  expect(phone.library.trackStore.getState()).toBe(records);
});

it('saves the tempo and key while the separation is running', async () => {
  const track = server.addTrack({ status: 'separating', bpm: null, key: null });
  server.jobs.set('job', createJob({ status: 'running' }));
  await phone.refreshLibrary();

  Object.assign(track, { bpm: 98, key: '4B' });
  await phone.library.refreshJobs();

  expect(phone.getTrack()).toMatchObject({ bpm: 98, key: '4B' });
});
