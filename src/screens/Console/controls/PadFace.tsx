import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../../../components/Icon';
import type { ColorName, Theme } from '../../../theme/themes';
import { ConsoleText, type ConsoleTextVariant } from './ConsoleText';

/** The face is inset from its touch target, so adjacent targets have no gap between them. */
export const PAD_INSET = 2;

type PadVariant = 'plain' | 'neutral' | 'outlined' | 'tinted' | 'filled';

const Frame = styled.View<{ $isDisabled: boolean }>`
  flex: 1;
  margin: ${PAD_INSET}px;
  align-items: center;
  justify-content: center;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  opacity: ${({ $isDisabled }) => ($isDisabled ? 0.45 : 1)};
  overflow: hidden;
`;

function getFrameColors(
  { colors }: Theme,
  variant: PadVariant,
  colorName: ColorName,
) {
  const color = colors[colorName];
  switch (variant) {
    case 'plain':
      return { borderColor: 'transparent' };
    case 'neutral':
      return { borderColor: colors.border };
    case 'outlined':
      return { borderColor: color };
    case 'tinted':
      return { borderColor: `${color}38`, backgroundColor: `${color}1a` };
    case 'filled':
      return { borderColor: color, backgroundColor: color };
  }
}

export interface PadFaceProps {
  variant?: PadVariant;
  color?: ColorName;
  /** The colour of the icon and text, unless the pad is filled. */
  contentColor?: ColorName;
  icon?: IconName;
  iconSize?: number;
  /** A large line above `text`. */
  heading?: string;
  text?: string;
  textVariant?: ConsoleTextVariant;
  isDisabled?: boolean;
  children?: ReactNode;
}

export function PadFace({
  variant = 'neutral',
  color = 'accent',
  contentColor = 'text',
  icon,
  iconSize = 20,
  heading,
  text,
  textVariant = 'label',
  isDisabled = false,
  children,
}: PadFaceProps) {
  const theme = useTheme();
  const textColor = variant === 'filled' ? 'onFill' : contentColor;
  return (
    <Frame
      style={getFrameColors(theme, variant, color)}
      $isDisabled={isDisabled}
    >
      {children}
      {icon && <Icon name={icon} size={iconSize} color={textColor} />}
      {heading !== undefined && (
        <ConsoleText variant="number" color={textColor}>
          {heading}
        </ConsoleText>
      )}
      {text !== undefined && (
        <ConsoleText
          variant={textVariant}
          color={textColor}
          align="center"
          numberOfLines={/\s/.test(text) ? 2 : 1}
        >
          {text}
        </ConsoleText>
      )}
    </Frame>
  );
}
