import styled from 'styled-components/native';
import { TOUCH_TARGET_SIZE } from '../theme/layout';
import type { ColorName } from '../theme/themes';
import { BUTTON_VARIANTS, ButtonFrame, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const SquareFrame = styled(ButtonFrame)`
  width: ${TOUCH_TARGET_SIZE}px;
  height: ${TOUCH_TARGET_SIZE}px;
`;

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  color?: ColorName;
}

/** A button whose `label` is read only by screen readers. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  color = BUTTON_VARIANTS[variant].content,
  isLoading = false,
  ...touchableProps
}: IconButtonProps) {
  return (
    <SquareFrame
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      $colors={BUTTON_VARIANTS[variant]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={26} color={color} />
      )}
    </SquareFrame>
  );
}
