import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTrack } from '../../hooks/library/useTracks';
import { isTrackReady } from '../../models/Track';
import type { ScreenProps } from '../../navigation/routes';
import { DraftEditor } from './DraftEditor';

export function TrackPrepScreen({
  navigation,
  route,
}: ScreenProps<'TrackPrep'>) {
  const track = useTrack(route.params.trackId);

  function returnToLibrary() {
    // Merging keeps the Library's tab.
    navigation.popTo('Library', undefined, { merge: true });
  }

  if (track && isTrackReady(track) && !track.locked) {
    return (
      <DraftEditor key={track.id} track={track} onSaved={returnToLibrary} />
    );
  }

  const backButton = (
    <Button
      variant="primary"
      label="Back to Library"
      onPress={returnToLibrary}
    />
  );
  return (
    <Screen title={track?.title ?? 'Track Prep'}>
      {track?.locked ? (
        <EmptyState
          icon="lock-outline"
          title="This track is locked"
          message="Unlock it in the Crate to edit its grid and marks."
        >
          {backButton}
        </EmptyState>
      ) : (
        <EmptyState
          icon="music-note-off-outline"
          title="This track was deleted"
          message="It was removed from your account, perhaps on another phone."
        >
          {backButton}
        </EmptyState>
      )}
    </Screen>
  );
}
