import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_TIMING } from '../theme/animation';

interface SlidingViewProps extends ViewProps {
  /** The horizontal offset, as a percentage of the view's width. A change is animated. */
  offsetPct: number;
}

export function SlidingView({
  offsetPct,
  style,
  ...viewProps
}: SlidingViewProps) {
  const animatedPct = useDerivedValue(() =>
    withTiming(offsetPct, TRANSITION_TIMING),
  );
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedPct.get()}%` }],
  }));
  return <Animated.View {...viewProps} style={[style, offsetStyle]} />;
}
