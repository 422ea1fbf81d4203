import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SeparationUsage } from '../../components/SeparationUsage';
import { Text } from '../../components/Text';
import { formatDate } from '../../formatting/values';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Fill, Panel, Row } from '../../theme/layout';

const Avatar = styled.View`
  width: 52px;
  height: 52px;
  align-items: center;
  justify-content: center;
  border-radius: 26px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

export function PlanPanel({ onUpgrade }: { onUpgrade(): void }) {
  const { email, premium, premiumUntil } = useCurrentUser();
  return (
    <Panel $padding={16} $gap={16}>
      <Row $gap={12}>
        <Avatar>
          <Icon name={premium ? 'crown' : 'account'} color="onFill" size={30} />
        </Avatar>
        <Fill>
          <Text variant="heading" numberOfLines={2}>
            {email}
          </Text>
          <Text variant="caption" color={premium ? 'accent' : 'textSecondary'}>
            {premium && premiumUntil
              ? `Premium until ${formatDate(premiumUntil)}`
              : 'Free plan'}
          </Text>
        </Fill>
      </Row>
      <SeparationUsage />
      {!premium && (
        <Button
          variant="accent"
          icon="crown-outline"
          label="Get Premium"
          onPress={onUpgrade}
        />
      )}
    </Panel>
  );
}
