import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useViewSize } from '../../hooks/useViewSize';
import {
  areKeysCompatible,
  CAMELOT_KEYS,
  getKeyName,
  type CamelotKey,
} from '../../models/camelot';
import type { ColorName } from '../../theme/themes';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getWheelSegment } from './wheelGeometry';

const MAX_DIAMETERS = { phone: 304, tablet: 480 };
/** Gives wheel number 8 the hue of the accent colour. */
const HUE_OFFSET_DEGREES = 302;
/** Saturation and lightness. */
const SEGMENT_TONES = {
  dark: { compatible: '42%, 29%', other: '26%, 16%' },
  light: { compatible: '55%, 72%', other: '42%, 88%' },
};

const Frame = styled.View`
  width: 100%;
  align-self: center;
  align-items: center;
  justify-content: center;
`;

const KeyTarget = styled(Touchable)`
  position: absolute;
  align-items: center;
  justify-content: center;
`;

interface SegmentsProps {
  value: CamelotKey;
  radius: number;
  gapColor: ColorName;
}

function Segments({ value, radius, gapColor }: SegmentsProps) {
  const { name, colors } = useTheme();
  const diameter = 2 * radius;
  return (
    <Svg width={diameter} height={diameter}>
      {CAMELOT_KEYS.map(key => {
        const { path, rotationDegrees } = getWheelSegment(key, radius);
        const hue = (rotationDegrees + HUE_OFFSET_DEGREES) % 360;
        const tone =
          SEGMENT_TONES[name][
            areKeysCompatible(key, value) ? 'compatible' : 'other'
          ];
        return (
          <Path
            key={key}
            d={path}
            transform={`translate(${radius} ${radius}) rotate(${rotationDegrees})`}
            fill={key === value ? colors.accent : `hsl(${hue}, ${tone})`}
            stroke={colors[gapColor]}
            strokeWidth={2}
          />
        );
      })}
    </Svg>
  );
}

interface KeyOptionProps {
  camelotKey: CamelotKey;
  radius: number;
  isSelected: boolean;
  onPress(): void;
}

function KeyOption({
  camelotKey,
  radius,
  isSelected,
  onPress,
}: KeyOptionProps) {
  const { width, height, centerRadius, rotationDegrees } = getWheelSegment(
    camelotKey,
    radius,
  );
  return (
    <KeyTarget
      role="radio"
      aria-label={`${camelotKey}, ${getKeyName(camelotKey)}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={{
        width,
        height,
        left: radius - width / 2,
        top: radius - height / 2,
        transform: [
          { rotate: `${rotationDegrees}deg` },
          { translateY: -centerRadius },
        ],
      }}
    >
      <Text
        variant="heading"
        color={isSelected ? 'onFill' : 'text'}
        maxFontSizeMultiplier={1.15}
        style={{ transform: [{ rotate: `${-rotationDegrees}deg` }] }}
      >
        {camelotKey}
      </Text>
    </KeyTarget>
  );
}

interface KeyWheelProps {
  value: CamelotKey;
  /** The colour behind the wheel. */
  gapColor: ColorName;
  onChange(key: CamelotKey): void;
}

function KeyWheelView({ value, gapColor, onChange }: KeyWheelProps) {
  const { device } = usePlatform();
  const { width, onLayout } = useViewSize();
  const maxDiameter = MAX_DIAMETERS[useIsTablet() ? 'tablet' : 'phone'];
  const diameter = width || maxDiameter;

  function selectKey(key: CamelotKey) {
    device.playHaptic('selection');
    onChange(key);
  }

  return (
    <Frame
      role="radiogroup"
      aria-label="Key"
      style={{ maxWidth: maxDiameter, height: diameter }}
      onLayout={onLayout}
    >
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Segments value={value} radius={diameter / 2} gapColor={gapColor} />
      </View>
      <Text variant="display" aria-hidden>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" aria-hidden>
        {getKeyName(value)}
      </Text>
      {CAMELOT_KEYS.map(key => (
        <KeyOption
          key={key}
          camelotKey={key}
          radius={diameter / 2}
          isSelected={key === value}
          onPress={() => selectKey(key)}
        />
      ))}
    </Frame>
  );
}

/** The Camelot wheel: minor keys inside, major keys outside. Keys that mix with `value` are brighter. */
export const KeyWheel = memo(KeyWheelView);
