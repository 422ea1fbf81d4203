import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

/** The visible part of the track. */
export interface Viewport {
  width: number;
  pointsPerMs: number;
  centerMs: SharedValue<number>;
}

/** Returns the style that keeps a view's left edge on `positionMs` while the waveform scrolls. */
export function usePositionStyle(
  { width, pointsPerMs, centerMs }: Viewport,
  positionMs: number,
) {
  return useAnimatedStyle(() => ({
    transform: [
      { translateX: width / 2 + (positionMs - centerMs.get()) * pointsPerMs },
    ],
  }));
}
