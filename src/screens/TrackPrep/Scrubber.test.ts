import { createStore } from 'zustand/vanilla';
import { Scrubber } from './Scrubber';

jest.useFakeTimers();

function createScrubber({ isPlaying = false } = {}) {
  const store = createStore(() => ({ isPlaying }));
  const player = {
    store,
    getPositionMs: jest.fn(() => 1000),
    seek: jest.fn(),
    play: () => store.setState({ isPlaying: true }),
    pause: () => store.setState({ isPlaying: false }),
  };
  return { player, scrubber: new Scrubber(player, 60_000) };
}

it('reports the target of a seek until the player has moved', () => {
  const { player, scrubber } = createScrubber();

  scrubber.seek(5000);
  expect(scrubber.getPositionMs()).toBe(5000);

  player.getPositionMs.mockReturnValue(5020);
  expect(scrubber.getPositionMs()).toBe(5020);
});

it('seeks once, at the end of a drag and its fling', () => {
  const { player, scrubber } = createScrubber();

  scrubber.scrubBy(200);
  scrubber.startFling({ targetMs: 9000, durationMs: 500 });
  for (let frameIndex = 0; frameIndex < 40; frameIndex++) {
    jest.advanceTimersByTime(16);
    scrubber.handleFrame();
  }

  expect(player.seek.mock.calls).toEqual([[9000]]);
});

it('reports the slope of a fling as its rate', () => {
  const { scrubber } = createScrubber();
  scrubber.scrubTo(9000);
  scrubber.startFling({ targetMs: 1000, durationMs: 1000 });

  jest.advanceTimersByTime(500);

  expect([scrubber.getPositionMs(), scrubber.getRate()]).toEqual([2000, -6]);
});

it('pauses playback only for the duration of a drag', () => {
  const { player, scrubber } = createScrubber({ isPlaying: true });

  scrubber.scrubBy(100);
  scrubber.scrubBy(100);
  expect(player.store.getState().isPlaying).toBe(false);

  scrubber.endScrub();
  expect(player.store.getState().isPlaying).toBe(true);
});

it('stops at the end of the track', () => {
  const { scrubber } = createScrubber();

  scrubber.scrubBy(100_000);

  expect(scrubber.getPositionMs()).toBe(60_000);
});

it('stays paused after a drag to the end of a playing track', () => {
  const { player, scrubber } = createScrubber({ isPlaying: true });

  scrubber.scrubTo(60_000);
  scrubber.endScrub();

  expect(player.store.getState().isPlaying).toBe(false);
});
