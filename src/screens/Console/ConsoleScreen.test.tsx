import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  isSharedValue,
  useAnimatedStyle,
  useFrameCallback,
} from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { FakeFileStore } from '../../../dev/fakes/FakeFileStore';
import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { FakeLibraryStore } from '../../../dev/fakes/FakeLibraryStore';
import { AudioEngine } from '../../audio/AudioEngine';
import { AccountServicesContext } from '../../contexts/AccountServicesContext';
import { AppServicesContext } from '../../contexts/AppServicesContext';
import { createLibraryServices } from '../../services/library/createLibraryServices';
import { THEMES } from '../../theme/themes';
import { ConsoleScreen } from './ConsoleScreen';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useFrameCallback: jest.fn(reanimated.useFrameCallback),
  };
});

const FRAME_DURATION_MS = 16;
const INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
const TRACK = {
  id: 'track-1',
  title: 'Golden Hour',
  durationMs: 120_000,
  bpm: 124,
  gridOffsetMs: 0,
  key: '8A',
  isVocal: true,
  marks: [{ id: 'mark-1', name: 'big drop', positionMs: 30_000, order: 0 }],
};

/** Returns an object on which every property and call yields the same object, and whose numeric value is 0. */
function createNullBackend() {
  const backend = new Proxy(() => {}, {
    get: (_, key) => (key === Symbol.toPrimitive ? () => 0 : backend),
    set: () => true,
    apply: () => backend,
  });
  return backend;
}

async function renderConsole() {
  const releaseWakeLock = jest.fn();
  const onRender = jest.fn();
  const platform = {
    crashReporter: new FakeCrashReporter(),
    device: {
      acquireWakeLock: jest.fn(() => releaseWakeLock),
      playHaptic() {},
    },
    fileStore: new FakeFileStore(),
    keyValueStore: new FakeKeyValueStore(),
    libraryStore: new FakeLibraryStore(),
  };
  const library = createLibraryServices({ platform, userId: 'user-1' });
  library.packageReader.readPeaks = async () => ({
    peaksPerSecond: 200,
    values: new Uint8Array(96_000).fill(40),
  });
  const engine = new AudioEngine({
    ...platform,
    backend: createNullBackend(),
    accountPath: 'user-1',
  });
  const startTimeMs = Date.now();
  for (const deck of Object.values(engine.decks)) {
    deck.store.setState({ status: 'ready', track: TRACK, isPlaying: true });
    deck.getPositionMs = () => Date.now() - startTimeMs;
    deck.getRate = () => 1;
  }

  render(
    <AppServicesContext value={{ platform }}>
      <AccountServicesContext value={{ engine, library }}>
        <QueryClientProvider client={new QueryClient()}>
          <ThemeProvider theme={THEMES.dark}>
            <SafeAreaInsetsContext value={INSETS}>
              <NavigationContainer>
                <Profiler id="console" onRender={onRender}>
                  <ConsoleScreen />
                </Profiler>
              </NavigationContainer>
            </SafeAreaInsetsContext>
          </ThemeProvider>
        </QueryClientProvider>
      </AccountServicesContext>
    </AppServicesContext>,
  );
  fireEvent(screen.getByTestId('console-safe-area'), 'layout', {
    nativeEvent: { layout: { width: 750, height: 365 } },
  });
  await advanceFrames(2);
  return {
    engine,
    library,
    device: platform.device,
    releaseWakeLock,
    onRender,
  };
}

async function advanceFrames(frameCount) {
  for (let frame = 0; frame < frameCount; frame++) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  }
}

function performAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Returns the names of captured variables that are not primitives, shared values or other worklets. */
function findUnsafeCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (value?.__closure) return findUnsafeCaptures(value);
    return Object(value) !== value || isSharedValue(value) ? [] : [name];
  });
}

beforeEach(() => jest.useFakeTimers());

it('renders on fewer than one frame in ten during steady playback', async () => {
  const { onRender } = await renderConsole();
  onRender.mockClear();

  await advanceFrames(300);

  expect(screen.getByLabelText('Deck A time left 1:55')).toBeOnTheScreen();
  expect(onRender.mock.calls.length).toBeLessThan(30);
});

it('sends no object or JS-thread function to the UI thread', async () => {
  await renderConsole();

  const calls = [
    ...useAnimatedStyle.mock.calls,
    ...useFrameCallback.mock.calls,
  ];

  expect(calls).not.toHaveLength(0);
  expect(calls.flatMap(([worklet]) => findUnsafeCaptures(worklet))).toEqual([]);
});

it('holds the wake lock until it unmounts', async () => {
  const { device, releaseWakeLock } = await renderConsole();
  expect(device.acquireWakeLock).toHaveBeenCalledTimes(1);
  expect(releaseWakeLock).not.toHaveBeenCalled();

  screen.unmount();

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

it('lets a screen reader mute, solo and fade stems', async () => {
  const { engine } = await renderConsole();

  performAction('Deck B drums', 'activate');
  performAction('Deck B bass', 'hold');
  performAction('Deck B vocal level', 'decrement');

  expect(engine.mixer.channels.B.store.getState()).toMatchObject({
    stemMutes: { drums: true },
    stemSolos: { bass: true },
    stemGains: { vocal: 0.9 },
  });
});

it('shows a notice when a new mark cannot be saved', async () => {
  const { engine, library } = await renderConsole();
  const marks = [0, 1].map(order => ({
    ...TRACK.marks[0],
    id: `mark-${order}`,
    order,
  }));
  act(() => engine.decks.A.store.setState({ track: { ...TRACK, marks } }));
  library.editor.addMark = () => {
    throw new Error('ENOSPC');
  };

  performAction('Deck A add mark', 'activate');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

it('closes the notice of a MIX blocker when the blocker ends', async () => {
  const { decks, transition } = (await renderConsole()).engine;
  act(() => decks.B.store.setState({ status: 'empty', track: null }));
  performAction('Mix', 'activate');
  expect(screen.getByText(/Load a track on both decks/)).toBeOnTheScreen();

  act(() => transition.store.setState({ blocker: null }));

  expect(screen.queryByText(/Load a track on both decks/)).toBeNull();
});

it("shows the recorder's error on one visit only", async () => {
  const { store } = (await renderConsole()).engine.recorder;
  act(() => store.setState({ error: 'writeFailed' }));
  expect(screen.getByText(/Recording stopped/)).toBeOnTheScreen();

  screen.unmount();

  expect(store.getState().error).toBeNull();
});
