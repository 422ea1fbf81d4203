import {
  createErrorResponse,
  FILE_BYTE_COUNT,
  getFileContent,
} from '../../../dev/testing/library/FakeLibraryServer';
import {
  runFirstRetry,
  runPendingWork,
  TestPhone,
} from '../../../dev/testing/library/TestPhone';

const SEGMENT_PATH = 'accounts/user/tracks/song/segment-6.opus';

let phone;
let server;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new TestPhone();
  server = phone.server;
});

function recordCompletionOrder() {
  const trackIds = new Set();
  phone.library.trackStore.subscribe(tracks => {
    for (const { id, downloadState } of tracks.values()) {
      if (downloadState === 'complete') trackIds.add(id);
    }
  });
  return trackIds;
}

describe('the background download', () => {
  it('fetches the unlocked catalog in order', async () => {
    const completedIds = recordCompletionOrder();
    server.addTrack({ id: 'house', source: 'factory' });
    server.addTrack({ id: 'locked', source: 'curated', locked: true });
    server.addTrack({ id: 'afrobeats', source: 'factory' });

    await phone.refreshLibrary();

    expect([...completedIds]).toEqual(['house', 'afrobeats']);
  });

  it('starts a curated track once it is unlocked', async () => {
    const track = server.addTrack({ source: 'curated', locked: true });
    await phone.refreshLibrary();

    track.locked = false;
    await phone.refreshLibrary();

    expect(phone.getTrack().downloadState).toBe('complete');
  });

  it('leaves the tracks from another phone on the server', async () => {
    server.addTrack({ source: 'imported' });

    await phone.refreshLibrary();

    expect(phone.getFilePaths()).toEqual([]);
  });

  it('yields to a track that the user asks for', async () => {
    const completedIds = recordCompletionOrder();
    for (const id of ['first', 'second', 'third'])
      server.addTrack({ id, source: 'factory' });
    const delayedResponse = server.delayResponse(/first\/stems\/segment-2/);
    await phone.refreshLibrary();

    phone.library.downloads.requestDownload('third');
    (await delayedResponse)();
    await runPendingWork();

    expect([...completedIds]).toEqual(['third', 'first', 'second']);
  });
});

describe.each([
  [
    'ends at 60%',
    respond => ({
      status: 200,
      data: respond().data.subarray(0, 0.6 * FILE_BYTE_COUNT),
    }),
  ],
  [
    'has the right length and other bytes',
    () => ({ status: 200, data: getFileContent('other') }),
  ],
  ['stalls until its timeout', () => Promise.reject(new Error('Timed out'))],
  ['returns a 401 body', () => createErrorResponse(401, 'unauthorized')],
  [
    'returns an HTML error page',
    () => ({ status: 502, data: Buffer.from('<h1>Bad Gateway</h1>') }),
  ],
])('when a segment %s', (_, injectFault) => {
  beforeEach(async () => {
    server.addTrack({ source: 'factory' });
    server.interceptOnce(/segment-6/, injectFault);
    await phone.refreshLibrary();
  });

  it('does not mark the track complete or keep the file', () => {
    expect(phone.getTrack().downloadState).toBe('queued');
    expect(
      phone.getFilePaths().filter(path => path.startsWith(SEGMENT_PATH)),
    ).toEqual([]);
  });

  it('resumes by itself', async () => {
    await runFirstRetry();

    expect(phone.getTrack().downloadState).toBe('complete');
    expect(phone.fileStore.files.get(SEGMENT_PATH)).toEqual(
      getFileContent('segment-6.opus'),
    );
  });

  it('fetches no verified segment again after a restart', async () => {
    phone.launchApp();
    await runPendingWork();

    // Ten segments and one repetition.
    expect(
      server.requests.filter(request => request.includes('segment')),
    ).toHaveLength(11);
  });
});

it('reports a 401 on a segment as an expired token', async () => {
  server.addTrack({ source: 'factory' });
  server.interceptOnce(/segment/, () =>
    createErrorResponse(401, 'unauthorized'),
  );

  await phone.refreshLibrary();

  expect(phone.onUnauthorized).toHaveBeenCalledTimes(1);
});

it('starts again when the package changed between two attempts', async () => {
  const track = server.addTrack({ source: 'factory' });
  server.dropResponse(/segment-6/);
  await phone.refreshLibrary();

  track.durationMs = 22_000;
  await runFirstRetry();

  expect(
    server.requests.filter(request => request.includes('segment-0')),
  ).toHaveLength(2);
});

it('reports device_storage_full when a track exceeds the free space', async () => {
  server.addTrack();
  await phone.refreshLibrary();
  jest
    .spyOn(phone.fileStore, 'getFreeByteCount')
    .mockResolvedValue(5 * FILE_BYTE_COUNT);

  expect(await phone.library.downloads.downloadTracks(['song'])).toBe(
    'device_storage_full',
  );
});

it('completes a track whose art fails to download', async () => {
  server.dropResponse(/art$/);

  await phone.addDownloadedTrack({ artUri: '/tracks/song/art' });

  expect(phone.getTrack().downloadState).toBe('complete');
});

it('reads a track offline after the documents directory has moved', async () => {
  await phone.addDownloadedTrack({ artUri: '/tracks/song/art' });

  server.intercept = () => Promise.reject(new Error('Offline'));
  phone.fileStore.rootUri = 'file:///moved';
  phone.launchApp();

  const { packageReader } = phone.library;
  expect(packageReader.getFileUri('song', 'segment-6.opus')).toBe(
    `file:///moved/${SEGMENT_PATH}`,
  );
  expect(await packageReader.loadArt('song')).toBe(
    'file:///moved/accounts/user/art/song.jpg',
  );
  expect((await packageReader.readPeaks('song')).values).toHaveLength(
    FILE_BYTE_COUNT,
  );
});

it('downloads again the files that a restored backup lacks', async () => {
  await phone.addDownloadedTrack();

  phone.fileStore.files.clear();
  phone.launchApp();
  await runPendingWork();

  expect(phone.getFilePaths()).toContain(SEGMENT_PATH);
});

describe('removeDownload', () => {
  it('keeps a catalog track off the phone across a restart', async () => {
    await phone.addDownloadedTrack({ source: 'factory' });

    await phone.library.downloads.removeDownload('song');
    phone.launchApp();
    await phone.refreshLibrary();

    expect(phone.getFilePaths()).toEqual([]);
  });

  it('leaves no file from a transfer that was in progress', async () => {
    server.addTrack({ source: 'factory' });
    const delayedResponse = server.delayResponse(/segment-6/);
    await phone.refreshLibrary();

    const removal = phone.library.downloads.removeDownload('song');
    (await delayedResponse)();
    await removal;
    await runPendingWork();

    expect(phone.getFilePaths()).toEqual([]);
  });

  it('can be undone before it has finished', async () => {
    await phone.addDownloadedTrack();
    const expectedPaths = phone.getFilePaths().sort();

    void phone.library.downloads.removeDownload('song');
    await phone.library.downloads.downloadTracks(['song']);

    expect(phone.getFilePaths().sort()).toEqual(expectedPaths);
  });
});
