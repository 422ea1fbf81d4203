import { useState, type ReactNode, type Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Column, Row, TOUCH_TARGET_SIZE } from '../theme/layout';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

/** Android draws the selection in exactly the given colour; iOS lightens it. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '66' : 'ff';

const Frame = styled(Row)<{ $outline: ColorName }>`
  padding-left: 12px;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  border-color: ${({ theme, $outline }) => theme.colors[$outline]};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0px;
  min-height: ${TOUCH_TARGET_SIZE}px;
  padding: 10px 12px 10px 0px;
  outline-style: solid;
  outline-width: 0px;
  font-family: ${({ theme }) => theme.fonts.medium};
  font-size: 17px;
  color: ${({ theme }) => theme.colors.text};
`;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, for a field whose placeholder explains it. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Shown inside the field, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusOutline = isFocused ? 'accent' : 'border';
  const note = error ?? hint;
  return (
    <Column $gap={6}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <Frame $outline={error ? 'error' : focusOutline}>
        {icon && <Icon name={icon} size={22} color="textSecondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={theme.colors.textSecondary}
          cursorColor={theme.colors.accent}
          selectionHandleColor={theme.colors.accent}
          selectionColor={theme.colors.accent + SELECTION_ALPHA}
          keyboardAppearance={theme.name}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </Frame>
      {note !== undefined && (
        <Text
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}
