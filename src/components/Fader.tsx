import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useSampledValue } from '../hooks/audio/useSampledValue';
import { useViewSize } from '../hooks/useViewSize';
import {
  AdjustableArea,
  type AdjustableProps,
} from './controls/AdjustableArea';
import { convertValueToFraction } from './controls/controlRange';

const CAP_COLOR = '#4a4f54';
const PRESSED_CAP_COLOR = '#6d747b';
const TICK_INDEXES = [0, 1, 2, 3, 4];
const TICK_LENGTH = 18;

/** `capLength` is measured along the direction of travel. */
const DIMENSIONS = {
  vertical: { capLength: 16, capBreadth: 30 },
  horizontal: { capLength: 22, capBreadth: 38 },
};

interface Size {
  $width: number;
  $height: number;
}

const Ticks = styled.View<{ $isVertical: boolean; $inset: number }>`
  flex-direction: ${({ $isVertical }) => ($isVertical ? 'column' : 'row')};
  align-items: center;
  justify-content: space-between;
  padding: ${({ $inset }) => $inset}px;
`;

const Tick = styled.View<Size>`
  width: ${({ $width }) => $width}px;
  height: ${({ $height }) => $height}px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const CapLine = styled(Tick)`
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.text};
`;

const Cap = styled(Tick)<{ $isPressed: boolean }>`
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.small}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.scrim};
  background-color: ${({ $isPressed }) =>
    $isPressed ? PRESSED_CAP_COLOR : CAP_COLOR};
`;

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  cap: { position: 'absolute' },
});

interface FaderProps extends AdjustableProps {
  orientation: 'vertical' | 'horizontal';
  hitSlop?: number;
  /** The track under the cap. */
  children: ReactNode;
}

/** Fills its parent. The value increases upwards or to the right. */
export function Fader({ orientation, children, ...areaProps }: FaderProps) {
  const isVertical = orientation === 'vertical';
  const { capLength, capBreadth } = DIMENSIONS[orientation];
  const { width, height, onLayout } = useViewSize();
  const travel = (isVertical ? height : width) - capLength;
  const [isPressed, setIsPressed] = useState(false);
  const fraction = useSampledValue(() =>
    convertValueToFraction(areaProps.range, areaProps.getValue()),
  );

  const capStyle = useAnimatedStyle(() => {
    const offset = (fraction.get() - 0.5) * travel;
    return {
      opacity: travel > 0 ? 1 : 0,
      transform: [
        isVertical ? { translateY: -offset } : { translateX: offset },
      ],
    };
  });

  function getSize(length: number, breadth: number): Size {
    return isVertical
      ? { $width: breadth, $height: length }
      : { $width: length, $height: breadth };
  }

  return (
    <AdjustableArea
      {...areaProps}
      style={styles.area}
      travel={travel}
      getCoordinate={({ x, y }) => (isVertical ? -y : x)}
      onLayout={onLayout}
      onPressedChange={setIsPressed}
    >
      <Ticks
        style={StyleSheet.absoluteFill}
        $isVertical={isVertical}
        $inset={capLength / 2}
      >
        {TICK_INDEXES.map(index => (
          <Tick key={index} {...getSize(1, TICK_LENGTH)} />
        ))}
      </Ticks>
      {children}
      <Animated.View style={[styles.cap, capStyle]}>
        <Cap {...getSize(capLength, capBreadth)} $isPressed={isPressed}>
          <CapLine {...getSize(2, capBreadth - 8)} />
        </Cap>
      </Animated.View>
    </AdjustableArea>
  );
}
