import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { THEMES, type ColorName } from '../theme/themes';

export const MAX_FONT_SCALE = 1.6;

const { fonts } = THEMES.dark;

const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.condensed, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.condensed,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  number: {
    fontFamily: fonts.bold,
    fontSize: 18,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
  },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  /** The default also keeps a right-to-left title beside its icon or art. */
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
