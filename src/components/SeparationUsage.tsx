import { formatDate } from '../formatting/values';
import { useCurrentUser } from '../hooks/account/useCurrentUser';
import { Column, Fill, Row } from '../theme/layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

function getNextPeriodStart(periodStart: string): Date {
  const date = new Date(periodStart);
  date.setUTCMonth(date.getUTCMonth() + 1);
  return date;
}

export function SeparationUsage() {
  const { premium, freeSeparationsUsed, freeSeparationLimit, periodStart } =
    useCurrentUser();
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
            Resets on {formatDate(getNextPeriodStart(periodStart))}
          </Text>
        </>
      )}
    </Column>
  );
}
