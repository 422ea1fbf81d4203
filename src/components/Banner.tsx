import styled from 'styled-components/native';
import { Fill, Row } from '../theme/layout';
import type { ColorName } from '../theme/themes';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const BANNER_TONES = {
  info: { icon: 'information-outline', color: 'accent' },
  success: { icon: 'check-circle-outline', color: 'melody' },
  offline: { icon: 'cloud-off-outline', color: 'warning' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'error' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

type BannerTone = keyof typeof BANNER_TONES;

const Frame = styled(Row)<{ $color: ColorName }>`
  min-height: 48px;
  padding-left: 12px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme, $color }) => `${theme.colors[$color]}1a`};
  border-width: 1px;
  border-color: ${({ theme, $color }) => `${theme.colors[$color]}47`};
`;

const Message = styled(Fill)`
  padding: 10px 12px 10px 4px;
`;

export interface BannerProps {
  message: string;
  tone?: BannerTone;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, tone = 'info', action }: BannerProps) {
  const { icon, color } = BANNER_TONES[tone];
  return (
    <Frame $color={color} role="alert" aria-live="polite">
      <Icon name={icon} color={color} size={22} />
      <Message>
        <Text variant="caption">{message}</Text>
      </Message>
      {action && <Button variant="link" {...action} />}
    </Frame>
  );
}
