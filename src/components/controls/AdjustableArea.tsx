import { useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useSampledState } from '../../hooks/audio/useSampledState';
import {
  convertValueToFraction,
  offsetValue,
  type ControlRange,
} from './controlRange';
import { getSliderAccessibilityProps } from './getSliderAccessibilityProps';
import {
  useTouchGesture,
  type TouchHandlers,
  type TouchPoint,
} from './useTouchGesture';

/** A touch that moves less than this many points is a tap. */
const TAP_SLOP = 2;
const DOUBLE_TAP_INTERVAL_MS = 350;

export interface AdjustableProps {
  label: string;
  range: ControlRange;
  /** Called on every frame, so the control also follows automation. */
  getValue(): number;
  formatValue(value: number): string;
  onChange(value: number): void;
  onTouchStart?(): void;
}

interface AdjustableAreaProps
  extends AdjustableProps, Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  /** The drag distance, in points, that covers the whole range. */
  travel: number;
  hitSlop?: number;
  /** Projects a touch onto the axis along which the value increases. */
  getCoordinate(point: TouchPoint): number;
  onPressedChange(isPressed: boolean): void;
}

/** The behaviour of a fader or knob: relative drag, double tap to reset, and screen reader actions. */
export function AdjustableArea({
  label,
  range,
  travel,
  getValue,
  getCoordinate,
  formatValue,
  onChange,
  onTouchStart,
  onPressedChange,
  ...viewProps
}: AdjustableAreaProps) {
  const { device } = usePlatform();
  const valueText = useSampledState(() => formatValue(getValue()));
  const dragRef = useRef({ startValue: 0, startCoordinate: 0, isTap: true });
  const lastTapTimeMsRef = useRef(-Infinity);

  function changeValue(value: number) {
    if (value === range.defaultValue && value !== getValue()) {
      device.playHaptic('selection');
    }
    onChange(value);
  }

  const touchHandlers: TouchHandlers = {
    onTouchStart(point) {
      onTouchStart?.();
      onPressedChange(true);
      dragRef.current = {
        startValue: getValue(),
        startCoordinate: getCoordinate(point),
        isTap: true,
      };
    },
    onTouchMove(point) {
      const drag = dragRef.current;
      const distance = getCoordinate(point) - drag.startCoordinate;
      if (drag.isTap && Math.abs(distance) < TAP_SLOP) return;
      drag.isTap = false;
      const offset = (distance / travel) * (range.max - range.min);
      changeValue(offsetValue(range, drag.startValue, offset));
    },
    onTouchEnd(isCancelled) {
      onPressedChange(false);
      if (isCancelled || !dragRef.current.isTap) return;
      const nowMs = Date.now();
      if (nowMs - lastTapTimeMsRef.current < DOUBLE_TAP_INTERVAL_MS) {
        changeValue(range.defaultValue);
      }
      lastTapTimeMsRef.current = nowMs;
    },
  };
  const gesture = useTouchGesture(touchHandlers, viewProps.hitSlop);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...viewProps}
        {...getSliderAccessibilityProps({
          label,
          valueText,
          fraction: convertValueToFraction(range, getValue()),
          onAdjust(direction) {
            onTouchStart?.();
            onChange(offsetValue(range, getValue(), direction * range.step));
          },
        })}
      />
    </GestureDetector>
  );
}
