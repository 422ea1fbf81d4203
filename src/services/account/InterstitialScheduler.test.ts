import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { InterstitialScheduler } from './InterstitialScheduler';

const MINUTE_MS = 60_000;
const FREE_USER = { premium: false };

function createFixture({ isAudioActive = false } = {}) {
  const showInterstitial = jest.fn(async () => {});
  const keyValueStore = new FakeKeyValueStore();
  const createScheduler = () =>
    new InterstitialScheduler({
      adService: { showInterstitial },
      keyValueStore,
      isAudioActive: () => isAudioActive,
    });
  return { scheduler: createScheduler(), createScheduler, showInterstitial };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows one ad for every 10 minutes', async () => {
  const { scheduler, showInterstitial } = createFixture();

  for (let minute = 1; minute <= 39; minute++) {
    jest.advanceTimersByTime(MINUTE_MS);
    await scheduler.showIfDue(FREE_USER);
  }

  expect(showInterstitial).toHaveBeenCalledTimes(3);
});

it.each([
  [9, 1],
  [10, 2],
])(
  'after a restart %i minutes past the first ad has shown %i',
  async (minuteCount, expectedAdCount) => {
    const { scheduler, createScheduler, showInterstitial } = createFixture();
    jest.advanceTimersByTime(10 * MINUTE_MS);
    await scheduler.showIfDue(FREE_USER);

    jest.advanceTimersByTime(minuteCount * MINUTE_MS);
    await createScheduler().showIfDue(FREE_USER);

    expect(showInterstitial).toHaveBeenCalledTimes(expectedAdCount);
  },
);

it('shows no ad to a Premium user', async () => {
  const { scheduler, showInterstitial } = createFixture();
  jest.advanceTimersByTime(60 * MINUTE_MS);

  await scheduler.showIfDue({ premium: true });

  expect(showInterstitial).not.toHaveBeenCalled();
});

it('shows no ad while audio is active', async () => {
  const { scheduler, showInterstitial } = createFixture({
    isAudioActive: true,
  });
  jest.advanceTimersByTime(60 * MINUTE_MS);

  await scheduler.showIfDue(FREE_USER);

  expect(showInterstitial).not.toHaveBeenCalled();
});
