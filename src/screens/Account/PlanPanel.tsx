import styled from 'styled-components/native';
import type { User } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatDate } from '../../formatting/values';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Column, Fill, Panel, Row } from '../../theme/layout';

const Avatar = styled.View`
  width: 52px;
  height: 52px;
  align-items: center;
  justify-content: center;
  border-radius: 26px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

function getNextPeriodStart(periodStart: string): Date {
  const date = new Date(periodStart);
  date.setUTCMonth(date.getUTCMonth() + 1);
  return date;
}

function SeparationUsage({ user }: { user: User }) {
  const { premium, freeSeparationsUsed, freeSeparationLimit } = user;
  const usedFraction = freeSeparationsUsed / freeSeparationLimit;
  return (
    <Column>
      <Row>
        <Fill>
          <Text>Separations this month</Text>
        </Fill>
        <Text variant="number">
          {premium
            ? 'Unlimited'
            : `${freeSeparationsUsed}/${freeSeparationLimit}`}
        </Text>
      </Row>
      {!premium && (
        <>
          <ProgressBar
            label="Free separations used"
            progress={usedFraction}
            color={usedFraction < 1 ? 'accent' : 'warning'}
          />
          <Text variant="caption" color="textSecondary">
            Resets on {formatDate(getNextPeriodStart(user.periodStart))}
          </Text>
        </>
      )}
    </Column>
  );
}

export function PlanPanel({ onUpgrade }: { onUpgrade(): void }) {
  const user = useCurrentUser();
  const { email, premium, premiumUntil } = user;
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
      <SeparationUsage user={user} />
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
