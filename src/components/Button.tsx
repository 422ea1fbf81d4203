import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  outline: ColorName | null;
  fill: ColorName | null;
  content: ColorName;
}

export const BUTTON_VARIANTS = {
  primary: { outline: 'accent', fill: 'accent', content: 'onFill' },
  accent: { outline: 'accent', fill: null, content: 'text' },
  neutral: { outline: 'border', fill: null, content: 'text' },
  danger: { outline: 'error', fill: null, content: 'error' },
  link: { outline: null, fill: null, content: 'accent' },
  plain: { outline: null, fill: null, content: 'text' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export const ButtonFrame = styled(Touchable)<{ $colors: ButtonColors }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  border-color: ${({ theme, $colors }) =>
    $colors.outline ? theme.colors[$colors.outline] : 'transparent'};
  background-color: ${({ theme, $colors }) =>
    $colors.fill ? theme.colors[$colors.fill] : 'transparent'};
`;

const LabelledFrame = styled(ButtonFrame)`
  min-height: 48px;
  padding: 4px 12px;
  gap: 8px;
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'neutral',
  isLoading = false,
  onPress,
  ...touchableProps
}: ButtonProps) {
  const colors = BUTTON_VARIANTS[variant];
  return (
    <LabelledFrame
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      {...touchableProps}
      $colors={colors}
    >
      {isLoading && <Spinner color={colors.content} />}
      {!isLoading && icon && (
        <Icon name={icon} size={22} color={colors.content} />
      )}
      <Label variant="heading" color={colors.content} align="center">
        {label}
      </Label>
    </LabelledFrame>
  );
}
