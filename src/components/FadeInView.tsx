import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_TIMING } from '../theme/animation';

/** Fades in on mount. Its content takes touches and focus from the first frame. */
export function FadeInView({ style, ...viewProps }: ViewProps) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, TRANSITION_TIMING)), [opacity]);

  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
