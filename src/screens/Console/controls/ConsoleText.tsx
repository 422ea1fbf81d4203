import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../../components/Text';
import { THEMES } from '../../../theme/themes';

const { fonts } = THEMES.dark;

const variants = StyleSheet.create({
  title: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  name: { fontFamily: fonts.condensed, fontSize: 13, lineHeight: 15 },
  smallName: {
    fontFamily: fonts.condensed,
    fontSize: 10,
    lineHeight: 12,
    letterSpacing: -0.2,
  },
  caption: { fontFamily: fonts.condensed, fontSize: 11, lineHeight: 14 },
  message: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 17 },
  label: {
    fontFamily: fonts.condensed,
    fontSize: 12,
    lineHeight: 14,
    letterSpacing: 0.6,
  },
  smallLabel: {
    fontFamily: fonts.condensed,
    fontSize: 11,
    lineHeight: 13,
    letterSpacing: 0.3,
  },
  value: {
    fontFamily: fonts.condensed,
    fontSize: 12,
    lineHeight: 15,
    fontVariant: ['tabular-nums'],
  },
  number: {
    fontFamily: fonts.bold,
    fontSize: 17,
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
  },
});

export type ConsoleTextVariant = keyof typeof variants;

interface ConsoleTextProps extends Omit<TextProps, 'variant'> {
  variant: ConsoleTextVariant;
}

/** The Console never scrolls, so its text ignores the system's text size. */
export function ConsoleText({
  variant,
  style,
  ...textProps
}: ConsoleTextProps) {
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[variants[variant], style]}
      {...textProps}
    />
  );
}
