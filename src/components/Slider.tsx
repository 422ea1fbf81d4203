import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useViewSize } from '../hooks/useViewSize';
import { TOUCH_TARGET_SIZE } from '../theme/layout';
import { convertValueToFraction } from './controls/controlRange';
import { getSliderAccessibilityProps } from './controls/getSliderAccessibilityProps';

const THUMB_SIZE = 24;
/** A vertical drag stays below this horizontal distance, so a surrounding list can scroll. */
const ACTIVATION_DISTANCE = 4;

const Area = styled.View`
  height: ${TOUCH_TARGET_SIZE}px;
  justify-content: center;
`;

const Track = styled.View`
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const FilledTrack = styled(Track)`
  background-color: ${({ theme }) => theme.colors.accent};
`;

const Thumb = styled.View<{ $isPressed: boolean }>`
  position: absolute;
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${THUMB_SIZE / 2}px;
  background-color: ${({ theme, $isPressed }) =>
    $isPressed ? theme.colors.accent : theme.colors.text};
`;

interface SliderProps {
  label: string;
  value: number;
  /** The value with its unit, for screen readers. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  /** Receives the last value of a drag, a tap or a screen reader action. */
  onChangeEnd?(value: number): void;
}

/** A form slider. Unlike a `Fader`, it moves to the touch. */
export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  onChangeEnd,
}: SliderProps) {
  const { width, onLayout } = useViewSize();
  const [isPressed, setIsPressed] = useState(false);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const fraction = convertValueToFraction({ min, max }, value);

  function convertXToValue(x: number): number {
    const offset = ((x - THUMB_SIZE / 2) / travel) * (max - min);
    return clamp(min + Math.round(offset / step) * step, min, max);
  }

  function commitValue(nextValue: number) {
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => setIsPressed(true))
    .onUpdate(({ x }) => onChange(convertXToValue(x)))
    .onEnd(({ x }) => commitValue(convertXToValue(x)))
    .onFinalize(() => setIsPressed(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => commitValue(convertXToValue(x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <Area
        onLayout={onLayout}
        {...getSliderAccessibilityProps({
          label,
          fraction,
          valueText,
          onAdjust: direction =>
            commitValue(clamp(value + direction * step, min, max)),
        })}
      >
        <Track>
          <FilledTrack style={{ width: fraction * travel + THUMB_SIZE / 2 }} />
        </Track>
        <Thumb style={{ left: fraction * travel }} $isPressed={isPressed} />
      </Area>
    </GestureDetector>
  );
}
