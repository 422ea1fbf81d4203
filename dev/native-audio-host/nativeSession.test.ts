import { describe, expect, it, vi } from 'vitest';
import { createTestHost } from './createTestMixer';

const CALL_BEGAN = ['interruption', { type: 'began', shouldResume: false }];
const CALL_ENDED = ['interruption', { type: 'ended', shouldResume: true }];
const UNPLUGGED_ON_IOS = ['routeChange', { reason: 'OldDeviceUnavailable' }];

/** A player that pauses and resumes as the session asks. */
function createPlayer() {
  const { host, backend } = createTestHost();
  backend.keepAlive(backend.destination);
  const interruptions = [];
  let releasePlayback;
  const play = () => (releasePlayback = backend.session.acquirePlayback());
  const pause = () => releasePlayback();
  backend.session.subscribeToInterruptions(interruption => {
    interruptions.push(interruption);
    if (interruption === 'pause') pause();
    else play();
  });

  /** Renders until the context has `state`, which the library changes on another thread. */
  function renderUntilState(state) {
    return vi.waitUntil(
      () => {
        host.renderStalled(48_000);
        return backend.destination.context.state === state;
      },
      { interval: 1, timeout: 60_000 },
    );
  }
  return {
    host,
    system: host.system,
    interruptions,
    play,
    pause,
    renderUntilState,
  };
}

describe('interruptions', () => {
  it.each([
    ['a call', [CALL_BEGAN, CALL_ENDED], ['pause', 'resume']],
    [
      'another app',
      [CALL_BEGAN, ['interruption', { type: 'ended', shouldResume: false }]],
      ['pause'],
    ],
    ['unplugging on iOS', [UNPLUGGED_ON_IOS], ['pause']],
    ['unplugging on Android', [['becomingNoisy']], ['pause']],
    ['plugging in', [['routeChange', { reason: 'NewDeviceAvailable' }]], []],
    [
      'unplugging during a call',
      [CALL_BEGAN, UNPLUGGED_ON_IOS, CALL_ENDED],
      ['pause'],
    ],
    [
      'a call after unplugging',
      [UNPLUGGED_ON_IOS, CALL_BEGAN, CALL_ENDED],
      ['pause'],
    ],
    [
      'the notification buttons',
      [['playbackNotificationPause'], ['playbackNotificationPlay']],
      ['pause', 'resume'],
    ],
  ])('translates %s', (_, events, expectedInterruptions) => {
    const { host, play, interruptions } = createPlayer();
    play();
    for (const [name, event] of events) host.emitSystemEvent(name, event);
    expect(interruptions).toEqual(expectedInterruptions);
  });

  it('does not resume after a call that began while paused', () => {
    const { host, play, pause, interruptions } = createPlayer();
    play();
    pause();
    host.emitSystemEvent(...CALL_BEGAN);
    host.emitSystemEvent(...CALL_ENDED);
    expect(interruptions).toEqual([]);
  });
});

describe('lifecycle', () => {
  const RELEASED = {
    hasAudioFocus: false,
    mixesWithOtherApps: true,
    notificationState: null,
  };
  const PLAYING = {
    hasAudioFocus: true,
    mixesWithOtherApps: false,
    notificationState: 'playing',
  };

  it('lets other apps play until playback starts', () => {
    const { system, play } = createPlayer();
    expect(system).toMatchObject(RELEASED);
    play();
    expect(system).toMatchObject(PLAYING);
  });

  it('suspends and releases everything when playback ends in the background', async () => {
    const { host, system, play, pause, renderUntilState } = createPlayer();
    play();
    system.setAppState('background');
    await host.advance(480_000);
    expect(system).toMatchObject(PLAYING);

    pause();
    await renderUntilState('suspended');

    expect(system).toMatchObject(RELEASED);
  });

  it('renders again in the foreground', async () => {
    const { system, renderUntilState } = createPlayer();
    system.setAppState('background');
    await renderUntilState('suspended');
    system.setAppState('active');
    expect(await renderUntilState('running')).toBe(true);
  });

  it('keeps the focus through a call in the background and resumes after it', async () => {
    const { host, system, play, renderUntilState } = createPlayer();
    play();
    system.setAppState('background');
    host.emitSystemEvent(...CALL_BEGAN);
    await renderUntilState('suspended');
    expect(system).toMatchObject({
      hasAudioFocus: true,
      notificationState: 'paused',
    });

    host.emitSystemEvent(...CALL_ENDED);
    await renderUntilState('running');

    expect(system).toMatchObject(PLAYING);
  });
});

describe('timer', () => {
  it('ticks once per interval of rendered audio, and once after a stall', async () => {
    const { host } = createTestHost();
    const onTick = vi.fn();
    const stopTimer = host.nativeBackend.startTimer(40, onTick);

    for (const [index, frameCount] of [1920, 48_000, 1920].entries()) {
      host.renderStalled(frameCount);
      await vi.waitFor(() => expect(onTick).toHaveBeenCalledTimes(index + 1), {
        interval: 1,
        timeout: 60_000,
      });
    }
    stopTimer();
  });
});
