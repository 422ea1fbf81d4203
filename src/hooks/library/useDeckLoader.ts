import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useConfirm, useToast } from '../../contexts/OverlayContext';
import { ERROR_MESSAGES } from '../../formatting/errorMessages';
import { getTransferErrorMessage } from '../../formatting/trackStatus';
import type { DeckId } from '../../models/deck';
import { isTrackLoadable, isTrackReady, type Track } from '../../models/Track';
import { useIsOnline } from '../useIsOnline';

export interface DeckAssignment {
  deckId: DeckId;
  track: Track;
}

const NO_TRACK_IDS: readonly string[] = [];

function getReplaceQuestion(playingDeckIds: DeckId[]) {
  return {
    title:
      playingDeckIds.length > 1
        ? 'Both decks are playing'
        : `Deck ${playingDeckIds[0]} is playing`,
    message: 'Loading a new track stops the music on that deck.',
    confirmLabel: 'Load anyway',
    isDestructive: true,
  };
}

/**
 * Loads tracks on decks, after any download and confirmation that they need. A request that is
 * still downloading is dropped by a newer one, by leaving the screen and by going offline.
 */
export function useDeckLoader() {
  const { engine, library } = useAccountServices();
  const { device } = usePlatform();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const latestRequest = useRef(NO_TRACK_IDS);
  const [pendingTrackIds, setPendingTrackIds] = useState(NO_TRACK_IDS);

  const setRequest = useCallback((trackIds: readonly string[]) => {
    latestRequest.current = trackIds;
    setPendingTrackIds(trackIds);
  }, []);
  useFocusEffect(
    useCallback(
      () => (isOnline ? () => setRequest(NO_TRACK_IDS) : undefined),
      [isOnline, setRequest],
    ),
  );

  /** Tells the user what prevents loading, if anything does. */
  function checkAvailability(tracks: Track[]): boolean {
    const lockedTrack = tracks.find(track => track.locked);
    if (!tracks.every(isTrackReady)) {
      showToast(ERROR_MESSAGES.track_not_ready);
    } else if (lockedTrack) {
      navigation.navigate('Unlock', { trackId: lockedTrack.id });
    } else if (!isOnline && !tracks.every(isTrackLoadable)) {
      showToast(ERROR_MESSAGES.server_unreachable, 'offline');
    } else {
      return true;
    }
    return false;
  }

  async function downloadTracks(trackIds: string[]): Promise<boolean> {
    setRequest(trackIds);
    const result = await library.downloads.downloadTracks(trackIds);
    if (latestRequest.current !== trackIds) return false;
    setRequest(NO_TRACK_IDS);
    if (result !== 'complete' && result !== 'cancelled') {
      showToast(getTransferErrorMessage(result), 'error');
    }
    return result === 'complete';
  }

  async function confirmReplacement(deckIds: DeckId[]): Promise<boolean> {
    const playingDeckIds = deckIds.filter(
      deckId => engine.decks[deckId].store.getState().isPlaying,
    );
    return (
      playingDeckIds.length === 0 || confirm(getReplaceQuestion(playingDeckIds))
    );
  }

  /** Resolves to true when the decks have started to load. */
  async function loadDecks(assignments: DeckAssignment[]): Promise<boolean> {
    const tracks = assignments.map(({ track }) => track);
    const canLoad =
      checkAvailability(tracks) &&
      (await downloadTracks(tracks.map(track => track.id))) &&
      (await confirmReplacement(assignments.map(({ deckId }) => deckId)));
    if (!canLoad) return false;
    device.playHaptic('impact');
    for (const { deckId, track } of assignments) {
      const latestTrack = library.trackStore.getState().get(track.id);
      if (latestTrack && isTrackLoadable(latestTrack)) {
        void engine.decks[deckId].load(latestTrack);
      }
    }
    return true;
  }

  return { loadDecks, pendingTrackIds };
}
