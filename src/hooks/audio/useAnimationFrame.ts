import { useEffect } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';
import { useLatestRef } from '../useLatestRef';

const listeners = new Set<() => void>();
let frameRequestId: number | null = null;
let appStateSubscription: NativeEventSubscription | null = null;

function runFrame(): void {
  frameRequestId = requestAnimationFrame(runFrame);
  listeners.forEach(listener => listener());
}

/** While the app is not active, iOS fires frame requests without delay, so the loop must not run. */
function updateFrameLoop(): void {
  if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
  const { currentState } = AppState;
  const isIdle =
    listeners.size === 0 ||
    currentState === 'background' ||
    currentState === 'inactive';
  frameRequestId = isIdle ? null : requestAnimationFrame(runFrame);
}

function subscribeToFrames(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) {
    appStateSubscription = AppState.addEventListener('change', updateFrameLoop);
    updateFrameLoop();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    appStateSubscription?.remove();
    updateFrameLoop();
  };
}

/** Calls `onFrame` on the JS thread once per display frame. All callers share one frame request. */
export function useAnimationFrame(onFrame: () => void): void {
  const onFrameRef = useLatestRef(onFrame);
  useEffect(() => subscribeToFrames(() => onFrameRef.current()), [onFrameRef]);
}
