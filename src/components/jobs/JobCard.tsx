import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import styled from 'styled-components/native';
import { formatTrackStatus } from '../../formatting/trackStatus';
import { useTrack } from '../../hooks/library/useTracks';
import { useTrackStatus } from '../../hooks/library/useTrackStatus';
import { isJobRetryable, type Job } from '../../models/Job';
import { Panel, Row } from '../../theme/layout';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { TrackArt } from '../tracks/TrackArt';
import { TrackFacts } from '../tracks/TrackFacts';
import { STATUS_COLORS } from '../tracks/TrackStatusLine';
import { RemoveJobButton, RetryJobButtons } from './JobActions';
import { JobSteps } from './JobSteps';

const ART_SIZE = 56;

const Details = styled.View`
  flex: 1;
  gap: 2px;
`;

function JobCardView({ job }: { job: Job }) {
  const navigation = useNavigation();
  const track = useTrack(job.trackId);
  const status = useTrackStatus(track, job);
  const title = track?.title ?? job.fileName ?? 'New track';
  const facts = track ?? job.params;
  const isFinished = status.state === 'idle';
  const hasFailed = status.state === 'failed';

  return (
    <Panel role="group" aria-label={title} $padding={12} $gap={12}>
      <Row $gap={12}>
        {track ? (
          <TrackArt trackId={track.id} size={ART_SIZE} />
        ) : (
          <IconTile
            icon={job.type === 'separate' ? 'file-music-outline' : 'creation'}
            size={ART_SIZE}
            color="textSecondary"
          />
        )}

        <Details>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {facts && <TrackFacts facts={facts} />}
          <Text
            variant="caption"
            color={STATUS_COLORS[status.state]}
            role={hasFailed ? 'alert' : undefined}
          >
            {formatTrackStatus(status)}
          </Text>
        </Details>
        {isFinished && track ? (
          <Button
            label="Open"
            aria-label={`Open ${title}`}
            onPress={() =>
              navigation.navigate('TrackPrep', { trackId: track.id })
            }
          />
        ) : (
          job.status !== 'done' && <RemoveJobButton job={job} title={title} />
        )}
      </Row>
      {job.prompt !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          “{job.prompt}”
        </Text>
      )}
      {isJobRetryable(job) && <RetryJobButtons job={job} />}
      {!hasFailed && !isFinished && (
        <JobSteps type={job.type} status={status} />
      )}
    </Panel>
  );
}

/** An import or generation with its progress, its error, or a link to its track. */
export const JobCard = memo(JobCardView);
