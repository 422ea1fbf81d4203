import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useAnimationFrame } from './useAnimationFrame';

function setAppState(state) {
  AppState.currentState = state;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
}

beforeEach(() => jest.useFakeTimers());

it('pauses in the background and resumes when the app is active', () => {
  const onFrame = jest.fn();
  renderHook(() => useAnimationFrame(onFrame));

  setAppState('background');
  jest.runOnlyPendingTimers();
  expect(onFrame).not.toHaveBeenCalled();

  setAppState('active');
  jest.runOnlyPendingTimers();
  expect(onFrame).toHaveBeenCalledTimes(1);
});

it('keeps calling the remaining listener after another one unmounts', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  const { unmount } = renderHook(() => useAnimationFrame(first));
  renderHook(() => useAnimationFrame(second));

  unmount();
  jest.runOnlyPendingTimers();

  expect(first).not.toHaveBeenCalled();
  expect(second).toHaveBeenCalledTimes(1);
});
