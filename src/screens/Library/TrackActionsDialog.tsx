import styled from 'styled-components/native';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { TrackArt } from '../../components/tracks/TrackArt';
import { formatDuration } from '../../formatting/values';
import { useTrack } from '../../hooks/library/useTracks';
import { getKeyName } from '../../models/camelot';
import type { Track } from '../../models/Track';
import { Divider } from '../../theme/layout';
import { useTrackActions, type TrackActionHandlers } from './useTrackActions';

const ART_SIZE = 64;

/** Cancels the rows' own padding, which aligns their icons with the title. */
const Actions = styled.View`
  margin: -8px -12px -12px;
`;

function getSummary({ artist, durationMs, key }: Track): string | undefined {
  const details = [
    durationMs && formatDuration(durationMs),
    key && getKeyName(key),
  ]
    .filter(Boolean)
    .join(' · ');
  return [artist, details].filter(Boolean).join('\n') || undefined;
}

interface TrackActionsDialogProps extends TrackActionHandlers {
  trackId: string;
  onClose(): void;
}

export function TrackActionsDialog({
  trackId,
  onClose,
  ...handlers
}: TrackActionsDialogProps) {
  const track = useTrack(trackId);
  const getActions = useTrackActions(handlers);
  if (!track) return null;
  return (
    <Dialog
      title={track.title}
      message={getSummary(track)}
      art={<TrackArt trackId={trackId} size={ART_SIZE} />}
      onClose={onClose}
    >
      <Divider />
      <Actions>
        {getActions(track).map(({ onPress, ...action }) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              // The action can open a confirmation, and iOS presents one modal at a time.
              requestAnimationFrame(onPress);
            }}
          />
        ))}
      </Actions>
    </Dialog>
  );
}
