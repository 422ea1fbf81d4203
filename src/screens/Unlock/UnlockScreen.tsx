import { useStore } from 'zustand';
import { Banner, type BannerProps } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DialogActions } from '../../components/DialogActions';
import { DialogCard } from '../../components/DialogCard';
import { Text } from '../../components/Text';
import { TrackArt } from '../../components/tracks/TrackArt';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useToast } from '../../contexts/OverlayContext';
import {
  ERROR_MESSAGES,
  getErrorMessage,
} from '../../formatting/errorMessages';
import { useTrack } from '../../hooks/library/useTracks';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { Fill, Row } from '../../theme/layout';
import { useRewardedUnlock } from './useRewardedUnlock';

/** Returns the reason why a video cannot play now, or null. */
function useVideoBlocker(): BannerProps | null {
  const { adService } = usePlatform();
  const { isAnyDeckPlaying } = useStore(useAccountServices().engine.store);
  const isOnline = useIsOnline();
  if (!adService) return { message: ERROR_MESSAGES.rewards_unavailable };
  if (!isOnline)
    return { tone: 'offline', message: ERROR_MESSAGES.server_unreachable };
  if (isAnyDeckPlaying) return { message: 'Pause the decks to watch a video.' };
  return null;
}

export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>) {
  const { trackId } = route.params;
  const title = useTrack(trackId)?.title ?? 'this track';
  const blocker = useVideoBlocker();
  const showToast = useToast();
  const { unlock, hasWatchedVideo } = useRewardedUnlock(trackId);

  function startUnlock() {
    unlock.mutate(undefined, {
      onSuccess(outcome) {
        if (outcome !== 'unlocked') return;
        showToast(`You unlocked ${title}.`, 'success');
        navigation.goBack();
      },
    });
  }

  function getNotice(): BannerProps | null {
    if (unlock.isError) {
      return { tone: 'error', message: getErrorMessage(unlock.error) };
    }
    return unlock.data === 'dismissed'
      ? { message: 'The video was closed early, so the track is still locked.' }
      : null;
  }

  const notice = blocker ?? getNotice();
  return (
    <DialogCard title={`Unlock ${title}`} onClose={navigation.goBack}>
      <Row $gap={16}>
        <TrackArt trackId={trackId} size={80} />
        <Fill>
          <Text color="textSecondary">
            Watch a short video to the end, and this track is yours for good.
          </Text>
        </Fill>
      </Row>
      {notice && <Banner {...notice} />}
      <DialogActions
        cancelLabel="Not now"
        onCancel={navigation.goBack}
        confirmButton={{
          icon: hasWatchedVideo ? 'lock-open-outline' : 'play',
          label: hasWatchedVideo ? 'Unlock' : 'Watch video',
          disabled: blocker !== null,
          isLoading: unlock.isPending,
          onPress: startUnlock,
        }}
      />
      <Button
        variant="link"
        label="Get them all with Premium"
        onPress={() => {
          // A screen pushed above a modal would be presented inside it.
          navigation.popToTop();
          navigation.navigate('Store');
        }}
      />
    </DialogCard>
  );
}
