import {
  formatTrackStatus,
  type TrackStatus,
} from '../../formatting/trackStatus';
import { Fill, Row } from '../../theme/layout';
import type { ColorName } from '../../theme/themes';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export const STATUS_COLORS: Record<TrackStatus['state'], ColorName> = {
  waiting: 'textSecondary',
  running: 'accent',
  paused: 'warning',
  failed: 'error',
  idle: 'textSecondary',
};

export function TrackStatusLine({ status }: { status: TrackStatus }) {
  const label = (
    <Text variant="badge" color={STATUS_COLORS[status.state]}>
      {formatTrackStatus(status)}
    </Text>
  );
  if (status.state !== 'running') return label;
  return (
    <Row>
      {label}
      <Fill>
        <ProgressBar label={status.label} progress={status.progress} />
      </Fill>
    </Row>
  );
}
