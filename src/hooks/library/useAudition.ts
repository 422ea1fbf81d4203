import { useFocusEffect } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useToast } from '../../contexts/OverlayContext';
import {
  ERROR_MESSAGES,
  getErrorMessage,
} from '../../formatting/errorMessages';
import type { ReadyTrack } from '../../models/Track';

/** Returns the state and the action of one track's play button. */
export function useAudition(track: ReadyTrack) {
  const { engine, library } = useAccountServices();
  const { auditionLoader } = library;
  const showToast = useToast();
  const isDownloading = useStore(
    auditionLoader.store,
    state => state.loadingTrackId === track.id,
  );
  const playerStatus = useStore(engine.audition.store, state =>
    state.trackId === track.id ? state.status : 'idle',
  );
  const isActive =
    isDownloading || playerStatus === 'loading' || playerStatus === 'playing';

  async function toggleAudition() {
    auditionLoader.cancelLoading();
    engine.audition.stop();
    if (isActive) return;
    if (track.downloadState !== 'complete' && !onlineManager.isOnline()) {
      showToast(ERROR_MESSAGES.server_unreachable, 'offline');
      return;
    }
    try {
      const playableTrack = await auditionLoader.loadAudition(track);
      if (!playableTrack) return;
      await engine.audition.play(playableTrack);
      if (engine.audition.store.getState().status === 'failed') {
        showToast('This track could not be played.', 'error');
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return { isActive, isDownloading, toggleAudition };
}

/** Stops the audition when the screen that shows its stop button loses focus. */
export function useStopAuditionOnBlur(): void {
  const { engine, library } = useAccountServices();
  useFocusEffect(
    useCallback(
      () => () => {
        library.auditionLoader.cancelLoading();
        engine.audition.stop();
      },
      [engine, library],
    ),
  );
}
