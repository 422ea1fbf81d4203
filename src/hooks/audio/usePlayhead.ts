import { useCallback, useMemo, useRef, useState } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { advancePlayhead, type PlayheadSample } from './advancePlayhead';
import { useAnimationFrame } from './useAnimationFrame';

interface PlayheadSource {
  getPositionMs(): number;
  /** Returns signed track milliseconds per real millisecond, and 0 when stopped. */
  getRate(): number;
}

export interface Playhead {
  /** For animated styles. Destructure it outside the worklet, which must not capture the playhead. */
  positionMs: SharedValue<number>;
  /** For the JS thread. */
  getPositionMs(): number;
}

function readSample(source: PlayheadSource): PlayheadSample {
  return {
    positionMs: source.getPositionMs(),
    rate: source.getRate(),
    timestampMs: Date.now(),
  };
}

/** Follows a player. The UI thread extrapolates between samples, so a busy JS thread causes no stutter. */
export function usePlayhead(source: PlayheadSource): Playhead {
  const [initialSample] = useState(() => readSample(source));
  const lastSampleRef = useRef(initialSample);
  const sample = useSharedValue(initialSample);
  const positionMs = useSharedValue(initialSample.positionMs);

  useAnimationFrame(() => {
    const last = lastSampleRef.current;
    const next = readSample(source);
    if (next.positionMs === last.positionMs && next.rate === last.rate) return;
    lastSampleRef.current = next;
    sample.set(next);
  });

  useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }: FrameInfo) => {
        'worklet';
        positionMs.set(
          advancePlayhead(
            positionMs.get(),
            sample.get(),
            Date.now(),
            timeSincePreviousFrame ?? 0,
          ),
        );
      },
      [positionMs, sample],
    ),
  );

  return useMemo(
    () => ({ positionMs, getPositionMs: () => source.getPositionMs() }),
    [positionMs, source],
  );
}
