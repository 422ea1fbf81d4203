import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getSliderAccessibilityProps } from '../../../components/controls/getSliderAccessibilityProps';
import { Icon } from '../../../components/Icon';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { TRANSITION_TIMING } from '../../../theme/animation';
import { TOUCH_TARGET_SIZE } from '../../../theme/layout';

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  draggedRow: { zIndex: 1 },
});

const Content = styled.View<{ $isDragged: boolean; $hasDivider: boolean }>`
  flex: 1;
  flex-direction: row;
  border-top-width: 1px;
  border-color: ${({ theme, $hasDivider }) => ($hasDivider ? theme.colors.surfaceElevated : 'transparent')};
  background-color: ${({ theme, $isDragged }) => ($isDragged ? theme.colors.surfaceElevated : theme.colors.surface)};
`;

const Handle = styled.View`
  width: ${TOUCH_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;

interface SortableRowProps {
  /** The drag handle's name for screen readers, which adjust it like a slider. */
  label: string;
  index: number;
  rowCount: number;
  height: number;
  children: ReactNode;
  onDragOver(index: number): void;
  onDrop(index: number): void;
}

export function SortableRow({
  label,
  index,
  rowCount,
  height,
  children,
  onDragOver,
  onDrop,
}: SortableRowProps) {
  const { device } = usePlatform();
  const [isDragged, setIsDragged] = useState(false);
  const dragRef = useRef({ startY: 0, startIndex: index, index });
  const dragY = useSharedValue<number | null>(null);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          dragY.get() ?? withTiming(index * height, TRANSITION_TIMING),
      },
    ],
  }));

  // Without a minimum distance the pan activates before the surrounding ScrollView can.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteY }) => {
      dragRef.current = { startY: absoluteY, startIndex: index, index };
      setIsDragged(true);
      device.playHaptic('impact');
    })
    .onUpdate(({ absoluteY }) => {
      const drag = dragRef.current;
      const fractionalIndex = clamp(
        drag.startIndex + (absoluteY - drag.startY) / height,
        0,
        rowCount - 1,
      );
      dragY.set(fractionalIndex * height);
      if (Math.round(fractionalIndex) === drag.index) return;
      drag.index = Math.round(fractionalIndex);
      device.playHaptic('selection');
      onDragOver(drag.index);
    })
    .onFinalize((_, isCompleted) => {
      dragY.set(null);
      setIsDragged(false);
      onDrop(isCompleted ? dragRef.current.index : dragRef.current.startIndex);
    });

  return (
    <Animated.View
      role="listitem"
      style={[
        styles.row,
        isDragged && styles.draggedRow,
        { height },
        offsetStyle,
      ]}
    >
      <Content $isDragged={isDragged} $hasDivider={index > 0}>
        <GestureDetector gesture={pan}>
          <Handle
            {...getSliderAccessibilityProps({
              label,
              fraction: 1 - index / rowCount,
              valueText: `${index + 1} of ${rowCount}`,
              onAdjust: direction =>
                onDrop(clamp(index - direction, 0, rowCount - 1)),
            })}
          >
            <Icon
              name="drag-horizontal-variant"
              size={22}
              color={isDragged ? 'accent' : 'textSecondary'}
            />
          </Handle>
        </GestureDetector>
        {children}
      </Content>
    </Animated.View>
  );
}
