import { useState } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import {
  AdjustableArea,
  type AdjustableProps,
} from './controls/AdjustableArea';
import { createArcPath, formatPolarPoint } from './controls/arcPath';
import {
  convertValueToFraction,
  type ControlRange,
} from './controls/controlRange';

const MAX_ANGLE_DEG = 135;
const DRAG_TRAVEL = 160;
const ARC_RADIUS = 19;
const BODY_RADIUS = 14;

function convertValueToAngleDeg(range: ControlRange, value: number): number {
  return (2 * convertValueToFraction(range, value) - 1) * MAX_ANGLE_DEG;
}

interface KnobProps extends Omit<AdjustableProps, 'getValue'> {
  value: number;
  size: number;
  color: ColorName;
}

/** Dragging up or to the right increases the value. The coloured arc starts at the value 0. */
export function Knob({ value, size, color, ...areaProps }: KnobProps) {
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const angleDeg = convertValueToAngleDeg(areaProps.range, value);
  const zeroAngleDeg = convertValueToAngleDeg(areaProps.range, 0);
  const pointerStart = formatPolarPoint(BODY_RADIUS * 0.3, angleDeg);
  const pointerEnd = formatPolarPoint(BODY_RADIUS * 0.85, angleDeg);

  return (
    <AdjustableArea
      {...areaProps}
      travel={DRAG_TRAVEL}
      getValue={() => value}
      getCoordinate={({ x, y }) => x - y}
      onPressedChange={setIsPressed}
    >
      <Svg width={size} height={size} viewBox="-22 -22 44 44">
        <Circle
          r={BODY_RADIUS}
          fill={colors.border}
          stroke={isPressed ? colors[color] : colors.textSecondary}
          strokeOpacity={isPressed ? 1 : 0.25}
        />
        <G fill="none" strokeWidth={2.5} strokeLinecap="round">
          <Path
            d={createArcPath(ARC_RADIUS, -MAX_ANGLE_DEG, MAX_ANGLE_DEG)}
            stroke={colors.border}
          />
          <Path
            d={createArcPath(ARC_RADIUS, zeroAngleDeg, angleDeg)}
            stroke={colors[color]}
          />
          <Path
            d={`M${pointerStart}L${pointerEnd}`}
            stroke={colors.text}
            strokeWidth={2}
          />
        </G>
      </Svg>
    </AdjustableArea>
  );
}
