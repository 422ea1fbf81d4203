import { useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useAnimationFrame } from './useAnimationFrame';

/** Mirrors `getValue` into a shared value on every frame in which it changes, without rendering. */
export function useSampledValue(getValue: () => number): SharedValue<number> {
  const [initialValue] = useState(getValue);
  const sharedValue = useSharedValue(initialValue);
  // Reading a shared value on the JS thread blocks on the UI thread, so the last value is kept here.
  const lastValueRef = useRef(initialValue);

  useAnimationFrame(() => {
    const value = getValue();
    if (value === lastValueRef.current) return;
    lastValueRef.current = value;
    sharedValue.set(value);
  });

  return sharedValue;
}
