import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useJobs } from '../../hooks/library/useJobs';
import { isJobActive } from '../../models/Job';
import { Row } from '../../theme/layout';

const Frame = styled(Row)`
  flex-wrap: wrap;
  padding-top: 8px;
`;

const Shortcut = styled(Touchable)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-width: 48%;
  min-height: 48px;
  padding: 0px 12px;
  border-radius: ${({ theme }) => theme.radii.large}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

function JobCountBadge() {
  const jobs = useJobs();
  const activeCount = jobs.filter(isJobActive).length;
  const failedCount = jobs.filter(job => job.status === 'failed').length;
  if (activeCount > 0)
    return <Badge label={`${activeCount} active`} color="accent" />;
  return (
    failedCount > 0 && <Badge label={`${failedCount} failed`} color="error" />
  );
}

export function LibraryShortcuts() {
  const navigation = useNavigation();
  return (
    <Frame>
      <Shortcut onPress={() => navigation.navigate('Jobs')}>
        <Icon name="progress-clock" size={22} color="accent" />
        <Text>Jobs</Text>
        <JobCountBadge />
      </Shortcut>
      <Shortcut onPress={() => navigation.navigate('Recordings')}>
        <Icon name="record-circle-outline" size={22} color="error" />
        <Text>Recordings</Text>
      </Shortcut>
    </Frame>
  );
}
