import {
  runPendingWork,
  TestPhone,
} from '../../../dev/testing/library/TestPhone';

const DROP = {
  id: 'drop',
  trackId: 'song',
  name: 'Drop',
  positionMs: 40_000,
  order: 0,
};

let phone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new TestPhone();
});

async function addTrack(fields) {
  phone.server.addTrack({ durationMs: 120_000, marks: [DROP], ...fields });
  await phone.refreshLibrary();
  return phone.getTrack();
}

function getRequestedSegmentIndexes() {
  return phone.server.requests
    .flatMap(request => request.match(/segment-(\d+)/)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => first - second);
}

it('fetches only the 30 s after the drop of a locked track', async () => {
  const track = await addTrack({ source: 'curated', locked: true });

  await phone.library.auditionLoader.loadAudition(track);

  expect(getRequestedSegmentIndexes()).toEqual(
    Array.from({ length: 15 }, (_, index) => 20 + index),
  );
  expect(phone.getTrack().downloadState).not.toBe('complete');
});

it('shares its segments with a download that runs at the same time', async () => {
  const track = await addTrack({ marks: [] });

  phone.library.downloads.requestDownload('song');
  await phone.library.auditionLoader.loadAudition(track);
  await runPendingWork();

  expect(getRequestedSegmentIndexes()).toHaveLength(60);
  expect(phone.getTrack().downloadState).toBe('complete');
});

it('resolves to null when it is cancelled', async () => {
  const audition = phone.library.auditionLoader.loadAudition(await addTrack());

  phone.library.auditionLoader.cancelLoading();

  expect(await audition).toBeNull();
});
