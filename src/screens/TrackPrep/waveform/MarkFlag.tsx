import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getSliderAccessibilityProps } from '../../../components/controls/getSliderAccessibilityProps';
import { Text } from '../../../components/Text';
import { usePlatform } from '../../../contexts/AppServicesContext';
import type { Mark } from '../../../models/Mark';
import { TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { useEditor } from '../EditorContext';
import { formatPosition } from '../numberText';
import {
  RULER_HEIGHT,
  snapToNearbyBeat,
  stepByBeats,
} from './timelineGeometry';
import { usePositionStyle, type Viewport } from './usePositionStyle';

const LINE_WIDTH = 2;
/** The part of the touch target that is left of the line. */
const HANDLE_INSET = 12;
const ACTIVATION_DISTANCE = 3;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -HANDLE_INSET - LINE_WIDTH / 2,
    pointerEvents: 'box-none',
  },
});

const Handle = styled.View`
  min-width: ${TOUCH_TARGET_SIZE}px;
  height: ${TOUCH_TARGET_SIZE}px;
  padding-left: ${HANDLE_INSET}px;
`;

const Shape = styled.View<{ $isDragged: boolean }>`
  background-color: ${({ theme, $isDragged }) => ($isDragged ? theme.colors.text : theme.colors.accent)};
`;

const Flag = styled(Shape)`
  height: ${RULER_HEIGHT}px;
  padding: 0px 8px;
  border-bottom-right-radius: ${({ theme }) => theme.radii.small}px;
`;

const Line = styled(Shape)`
  position: absolute;
  left: ${HANDLE_INSET}px;
  width: ${LINE_WIDTH}px;
  height: 100%;
  pointer-events: none;
`;

const Name = styled(Text)`
  font-size: 13px;
`;

export function MarkFlag({
  mark,
  viewport,
}: {
  mark: Mark;
  viewport: Viewport;
}) {
  const { track, draft, dispatch, scrubber } = useEditor();
  const { device } = usePlatform();
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  // The pan's own translation omits the distance travelled before it activates.
  const touchStartXRef = useRef(0);
  const isDragged = dragPositionMs !== null;
  const positionStyle = usePositionStyle(
    viewport,
    dragPositionMs ?? mark.positionMs,
  );

  function clampPosition(positionMs: number): number {
    return clamp(Math.round(positionMs), 0, track.durationMs);
  }

  function getDragPosition(absoluteX: number): number {
    const distance = absoluteX - touchStartXRef.current;
    const positionMs = mark.positionMs + distance / viewport.pointsPerMs;
    return clampPosition(
      snapToNearbyBeat(draft.values, positionMs, viewport.pointsPerMs),
    );
  }

  function moveMark(positionMs: number) {
    dispatch({ type: 'updateMark', markId: mark.id, fields: { positionMs } });
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ absoluteX }) => {
      touchStartXRef.current = absoluteX;
    })
    .onStart(() => {
      // Holds a playing waveform still under the finger.
      scrubber.scrubBy(0);
      device.playHaptic('impact');
    })
    .onUpdate(({ absoluteX }) => setDragPositionMs(getDragPosition(absoluteX)))
    .onEnd(({ absoluteX }, isCompleted) => {
      if (isCompleted) moveMark(getDragPosition(absoluteX));
      setDragPositionMs(null);
      scrubber.endScrub();
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => scrubber.seek(mark.positionMs));

  return (
    <Animated.View style={[styles.frame, positionStyle]}>
      <Line $isDragged={isDragged} />
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <Handle
          {...getSliderAccessibilityProps({
            label: `Position of ${mark.name}`,
            fraction: mark.positionMs / track.durationMs,
            valueText: formatPosition(mark.positionMs),
            onAdjust: direction =>
              moveMark(
                clampPosition(
                  stepByBeats(draft.values, mark.positionMs, direction),
                ),
              ),
          })}
        >
          <Flag $isDragged={isDragged}>
            <Name
              variant="heading"
              color="onFill"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {isDragged ? formatPosition(dragPositionMs) : mark.name}
            </Name>
          </Flag>
        </Handle>
      </GestureDetector>
    </Animated.View>
  );
}
