import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderDescription {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  valueText: string;
  onAdjust(direction: -1 | 1): void;
}

/** The native accessibility value is an integer, so it is a percentage and the text carries the unit. */
export function getSliderAccessibilityProps({
  label,
  fraction,
  valueText,
  onAdjust,
}: SliderDescription): ViewProps {
  return {
    accessible: true,
    // iOS gives `role="slider"` no adjustable trait, and `role` would override this.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
