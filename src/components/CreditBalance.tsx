import styled from 'styled-components/native';
import { formatCount } from '../formatting/values';
import { useCurrentUser } from '../hooks/account/useCurrentUser';
import { Row } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';

export const CREDIT_ICON = 'circle-multiple';

const Frame = styled(Row)`
  padding: 6px 10px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

export function CreditBalance() {
  const { credits } = useCurrentUser();
  return (
    <Frame $gap={6}>
      <Icon name={CREDIT_ICON} size={18} color="warning" />
      <Text variant="caption">{formatCount(credits, 'credit')}</Text>
    </Frame>
  );
}
