import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const Frame = styled.View`
  flex-grow: 1;
  width: 100%;
  max-width: 344px;
  align-self: center;
  align-items: center;
  justify-content: center;
  padding: 24px 16px;
  gap: 8px;
`;

const IconCircle = styled.View`
  width: 80px;
  height: 80px;
  margin-bottom: 8px;
  align-items: center;
  justify-content: center;
  border-radius: 40px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Actions = styled.View`
  align-self: stretch;
  margin-top: 12px;
  gap: 8px;
`;

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  iconColor = 'accent',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <Frame>
      <IconCircle>
        <Icon name={icon} size={36} color={iconColor} />
      </IconCircle>
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children && <Actions>{children}</Actions>}
    </Frame>
  );
}
