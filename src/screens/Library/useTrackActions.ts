import type { IconName } from '../../components/Icon';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useConfirm } from '../../contexts/OverlayContext';
import type { DeckAssignment } from '../../hooks/library/useDeckLoader';
import { DECK_IDS } from '../../models/deck';
import { isCatalogTrack, type Track } from '../../models/Track';
import type { ColorName } from '../../theme/themes';

interface TrackAction {
  title: string;
  icon: IconName;
  color?: ColorName;
  onPress(): void;
}

export interface TrackActionHandlers {
  onLoad(assignment: DeckAssignment): void;
  onOpen(track: Track): void;
}

const DECK_ICONS = {
  A: 'alpha-a-box-outline',
  B: 'alpha-b-box-outline',
} as const;

/** Returns a function that lists what the user can do with a track in its current state. */
export function useTrackActions({ onLoad, onOpen }: TrackActionHandlers) {
  const { engine, library } = useAccountServices();
  const confirm = useConfirm();

  function getUnloadWarning(track: Track): string | undefined {
    const deckId = DECK_IDS.find(
      id => engine.decks[id].store.getState().track?.id === track.id,
    );
    return deckId && `It will be taken off deck ${deckId}.`;
  }

  async function removeDownload(track: Track) {
    const message = getUnloadWarning(track);
    const isConfirmed =
      !message ||
      (await confirm({
        title: 'Remove this download?',
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) await library.downloads.removeDownload(track.id);
  }

  async function deleteTrack(track: Track) {
    const isConfirmed = await confirm({
      title: `Delete “${track.title}”?`,
      message: `The track and its marks are deleted from all your devices. ${getUnloadWarning(track) ?? 'This can’t be undone.'}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await library.editor.deleteTrack(track.id);
  }

  function getDownloadAction(track: Track): TrackAction {
    if (track.downloadState === 'none') {
      return {
        title: 'Download',
        icon: 'cloud-download-outline',
        onPress: () => library.downloads.requestDownload(track.id),
      };
    }
    return {
      title:
        track.downloadState === 'queued'
          ? 'Cancel download'
          : 'Remove download',
      icon: 'cloud-off-outline',
      onPress: () => removeDownload(track),
    };
  }

  function getReadyActions(track: Track): TrackAction[] {
    const onPress = () => onOpen(track);
    if (track.locked)
      return [{ title: 'Unlock', icon: 'lock-open-outline', onPress }];
    return [
      ...DECK_IDS.map(deckId => ({
        title: `Load on deck ${deckId}`,
        icon: DECK_ICONS[deckId],
        onPress: () => onLoad({ deckId, track }),
      })),
      { title: 'Edit marks and grid', icon: 'flag-outline', onPress },
      getDownloadAction(track),
    ];
  }

  return (track: Track): TrackAction[] => {
    const actions = track.status === 'ready' ? getReadyActions(track) : [];
    if (isCatalogTrack(track)) return actions;
    return [
      ...actions,
      {
        title: 'Delete',
        icon: 'trash-can-outline',
        color: 'error',
        onPress: () => deleteTrack(track),
      },
    ];
  };
}
