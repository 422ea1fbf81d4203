import { memo } from 'react';
import styled from 'styled-components/native';
import { usePlatform } from '../../contexts/AppServicesContext';
import type { TrackStatus } from '../../formatting/trackStatus';
import { useTrackJob } from '../../hooks/library/useJobs';
import { useTrackStatus } from '../../hooks/library/useTrackStatus';
import { isCatalogTrack, type Track } from '../../models/Track';
import { Fill, Row } from '../../theme/layout';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StemLevelBars } from './StemLevelBars';
import { TrackArt } from './TrackArt';
import { TrackDescription } from './TrackDescription';
import { getFactLabels } from './TrackFacts';
import { TrackRowButton } from './TrackRowButton';
import { TrackStatusLine } from './TrackStatusLine';

const ART_SIZE = 56;
const ACTIONS_HIT_SLOP = { left: 14 };

const Frame = styled(Row)`
  gap: 0px;
  padding-right: 8px;
`;

const Content = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 8px;
`;

const ArtFrame = styled.View`
  width: ${ART_SIZE}px;
  height: ${ART_SIZE}px;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

const Footnote = styled.View`
  min-height: 16px;
  max-width: 220px;
  margin-bottom: -2px;
  justify-content: center;
`;

const ActionsButton = styled(Touchable)`
  width: 30px;
  margin-left: -8px;
  align-self: stretch;
  align-items: center;
  justify-content: center;
`;

interface TrackRowProps {
  track: Track;
  /** Replaces the stem levels. */
  note?: string;
  /** True while a deck waits for this track's download. */
  isPending: boolean;
  onPress(track: Track): void;
  onOpenActions?(track: Track): void;
}

function renderFootnote(track: Track, status: TrackStatus, note?: string) {
  const isQueuedDownload =
    status.step === 'download' && status.state === 'waiting';
  if (status.state !== 'idle' && !isQueuedDownload)
    return <TrackStatusLine status={status} />;
  if (note) {
    return (
      <Text variant="badge" color="accent">
        {note}
      </Text>
    );
  }
  return track.stemLevels && <StemLevelBars levels={track.stemLevels} />;
}

function TrackRowView(props: TrackRowProps) {
  const { track, note, isPending, onPress, onOpenActions } = props;
  const { device } = usePlatform();
  const job = useTrackJob(track.id);
  const status = useTrackStatus(track, job);
  const { title, artist } = track;
  const label = [title, artist, ...getFactLabels(track), status.label, note];
  const hasActions = track.status === 'ready' || !isCatalogTrack(track);
  const openActions =
    onOpenActions && hasActions ? () => onOpenActions(track) : undefined;

  function handleLongPress() {
    device.playHaptic('impact');
    openActions?.();
  }

  return (
    <Frame>
      <Content
        aria-label={label.filter(Boolean).join(', ')}
        aria-busy={isPending}
        onPress={() => onPress(track)}
        onLongPress={openActions && handleLongPress}
      >
        <ArtFrame>
          {isPending ? (
            <Spinner />
          ) : (
            <TrackArt trackId={track.id} size={ART_SIZE} />
          )}
        </ArtFrame>
        <Fill>
          <TrackDescription track={track} />
          <Footnote>{renderFootnote(track, status, note)}</Footnote>
        </Fill>
      </Content>
      {openActions && (
        <ActionsButton
          aria-label={`More for ${title}`}
          hitSlop={ACTIONS_HIT_SLOP}
          onPress={openActions}
        >
          <Icon name="dots-vertical" size={20} color="textSecondary" />
        </ActionsButton>
      )}
      <TrackRowButton track={track} job={job} />
    </Frame>
  );
}

/** Subscribes to its own progress, so the list does not render for it. */
export const TrackRow = memo(TrackRowView);
