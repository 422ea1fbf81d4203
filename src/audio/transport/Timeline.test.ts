import { expect, it } from 'vitest';
import { Timeline } from './Timeline';

function createPlayingTimeline(loop = null) {
  const timeline = new Timeline(0);
  timeline.insertSpan({
    motion: 'playing',
    startFrame: 100,
    startTrackFrame: 1000,
    loop,
  });
  return timeline;
}

it('integrates the rate since the start of the span', () => {
  const timeline = createPlayingTimeline();

  timeline.rates.setRate({ frame: 200, rate: 1.5 });

  expect([50, 200, 300].map(frame => timeline.getTrackFrame(frame))).toEqual([
    0, 1100, 1250,
  ]);
});

it('plays into a loop and then wraps', () => {
  const timeline = createPlayingTimeline({
    startTrackFrame: 1050,
    lengthFrames: 100.5,
  });

  expect([120, 250, 360].map(frame => timeline.getTrackFrame(frame))).toEqual([
    1020, 1150, 1059,
  ]);
});

it('keeps a later span when an earlier one is inserted', () => {
  const timeline = createPlayingTimeline();

  timeline.insertSpan({
    motion: 'stopped',
    startFrame: 50,
    startTrackFrame: 7,
    loop: null,
  });

  expect([60, 110].map(frame => timeline.getTrackFrame(frame))).toEqual([
    7, 1010,
  ]);
});

it('returns the same positions after discarding its past', () => {
  const timeline = createPlayingTimeline();
  timeline.rates.setRate({ frame: 200, rate: 2 });
  timeline.rates.setRate({ frame: 300, rate: 0.5 });

  timeline.discardBefore(250);

  expect(timeline.getTrackFrame(400)).toBe(1000 + 100 + 200 + 50);
});
