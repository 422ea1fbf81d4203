import styled from 'styled-components/native';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import {
  isTrackProcessing,
  isTrackReady,
  type Track,
} from '../../models/Track';
import { Fill, Panel, Row } from '../../theme/layout';

const Frame = styled(Panel)`
  margin-top: 8px;
  padding: 12px;
  gap: 12px;
`;

/** Visible while a new server renders its catalog. */
export function CatalogProgress({ tracks }: { tracks: readonly Track[] }) {
  if (!tracks.some(isTrackProcessing)) return null;
  const readyCount = tracks.filter(isTrackReady).length;
  return (
    <Frame>
      <Row $gap={12}>
        <Spinner />
        <Fill>
          <Text variant="heading">
            {readyCount} of {tracks.length} tracks ready
          </Text>
          <Text variant="caption" color="textSecondary">
            The Crate is being made. You can play each track as soon as it is
            ready.
          </Text>
        </Fill>
      </Row>
      <ProgressBar label="Crate" progress={readyCount / tracks.length} />
    </Frame>
  );
}
