import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Fill, Panel, Row } from '../../theme/layout';

export function SeparationUsage() {
  const { premium, freeSeparationsUsed, freeSeparationLimit } =
    useCurrentUser();
  const label = premium
    ? 'Separations with Premium'
    : 'Free separations used this month';
  return (
    <Panel $padding={12} $gap={8}>
      <Row>
        <Fill>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        </Fill>
        <Text variant="number">
          {premium
            ? 'Unlimited'
            : `${freeSeparationsUsed}/${freeSeparationLimit}`}
        </Text>
      </Row>
      {!premium && (
        <ProgressBar
          label={label}
          progress={Math.min(1, freeSeparationsUsed / freeSeparationLimit)}
        />
      )}
    </Panel>
  );
}
