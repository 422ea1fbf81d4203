import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Fill, Row } from '../theme/layout';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Frame = styled(Row)`
  min-height: 52px;
  padding: 8px 12px;
  gap: 12px;
`;

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
  iconColor?: ColorName;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  color,
  iconColor = color ?? 'textSecondary',
  accessory,
  onPress,
}: ListRowProps) {
  const content = (
    <Frame>
      {icon && <Icon name={icon} color={iconColor} />}
      <Fill>
        <Text variant="heading" color={color}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </Fill>
      {accessory}
    </Frame>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
