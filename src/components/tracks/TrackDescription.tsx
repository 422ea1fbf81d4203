import { memo } from 'react';
import styled from 'styled-components/native';
import { DECK_IDS } from '../../models/deck';
import type { Track } from '../../models/Track';
import { Row } from '../../theme/layout';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { DeckBadge } from './DeckBadge';
import { TrackFacts } from './TrackFacts';

const Title = styled(Text)`
  flex-shrink: 1;
`;

function getAvailabilityIcon({
  locked,
  status,
  downloadState,
}: Track): IconName | null {
  if (locked) return 'lock';
  if (status !== 'ready' || downloadState === 'complete') return null;
  return downloadState === 'queued' ? 'progress-download' : 'cloud-outline';
}

function TrackDescriptionView({ track }: { track: Track }) {
  const icon = getAvailabilityIcon(track);
  return (
    <>
      <Row $gap={5}>
        <Title variant="heading" numberOfLines={1}>
          {track.title}
        </Title>
        {icon && <Icon name={icon} size={16} color="textSecondary" />}
        {DECK_IDS.map(deckId => (
          <DeckBadge key={deckId} deckId={deckId} trackId={track.id} />
        ))}
      </Row>
      {track.source === 'imported' && track.artist !== null && (
        <Text
          variant="caption"
          color="textSecondary"

          numberOfLines={1}
        >
          {track.artist}
        </Text>
      )}
      <TrackFacts facts={track} />
    </>
  );
}

export const TrackDescription = memo(TrackDescriptionView);
