import { Button } from '../../components/Button';
import { CREDIT_ICON } from '../../components/CreditBalance';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/values';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Fill, Panel, Row } from '../../theme/layout';

export function BalancePanel({ onOpenStore }: { onOpenStore(): void }) {
  const { credits } = useCurrentUser();
  return (
    <Panel $padding={16} $gap={16}>
      <Row $gap={12}>
        <IconTile icon={CREDIT_ICON} color="warning" size={56} />
        <Fill>
          <Text variant="label" color="textSecondary">
            Balance
          </Text>
          <Text variant="display">{formatCount(credits, 'credit')}</Text>
        </Fill>
      </Row>
      <Button variant="accent" label="Get credits" onPress={onOpenStore} />
    </Panel>
  );
}
