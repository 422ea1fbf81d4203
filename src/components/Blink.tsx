import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.3;

export function Blink({
  periodMs,
  style,
  children,
}: ViewProps & { periodMs: number }) {
  const opacity = useSharedValue(1);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: periodMs / 2 });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity, periodMs]);

  return <Animated.View style={[style, blinkStyle]}>{children}</Animated.View>;
}
