import { useEffect } from 'react';
import { useLatestRef } from '../useLatestRef';

const listeners = new Set<() => void>();
let frameRequestId = 0;

function runFrame(): void {
  frameRequestId = requestAnimationFrame(runFrame);
  listeners.forEach(listener => listener());
}

function subscribeToFrames(listener: () => void): () => void {
  if (listeners.size === 0) frameRequestId = requestAnimationFrame(runFrame);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) cancelAnimationFrame(frameRequestId);
  };
}

/** Calls `onFrame` on the JS thread once per display frame. All callers share one frame request. */
export function useAnimationFrame(onFrame: () => void): void {
  const onFrameRef = useLatestRef(onFrame);
  useEffect(() => subscribeToFrames(() => onFrameRef.current()), [onFrameRef]);
}
