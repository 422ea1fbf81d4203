import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { Text } from './Text';

const Frame = styled.View`
  padding: 1px 6px;
  border-radius: ${({ theme }) => theme.radii.small}px;
  background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

export function Badge({ label, color }: { label: string; color?: ColorName }) {
  return (
    <Frame>
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Frame>
  );
}
