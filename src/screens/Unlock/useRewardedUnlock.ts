import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { unlockTrack } from '../../api/account';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import { TRACKS_QUERY_KEY } from '../../api/tracks';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useAppServices } from '../../contexts/AppServicesContext';

export function useRewardedUnlock(trackId: string) {
  const { apiClient, platform } = useAppServices();
  const { engine, library, rewardStore } = useAccountServices();
  const queryClient = useQueryClient();
  // Kept until the server answers, so that a failed request does not cost a second video.
  const { unredeemedReceipt } = useStore(rewardStore);

  async function showVideo(): Promise<string | null> {
    engine.audition.stop();
    const result = await platform.adService?.showRewarded().catch(() => null);
    if (!result) throw new ApiError('rewards_unavailable');
    return result.status === 'completed' ? result.receipt : null;
  }

  const unlock = useMutation({
    async mutationFn() {
      const receipt = unredeemedReceipt ?? (await showVideo());
      if (receipt === null) return 'dismissed';
      rewardStore.setState({ unredeemedReceipt: receipt });
      await unlockTrack(apiClient, { trackId, receipt });
      await queryClient.invalidateQueries({ queryKey: TRACKS_QUERY_KEY });
      library.downloads.requestDownload(trackId);
      rewardStore.setState({ unredeemedReceipt: null });
      return 'unlocked';
    },
    onError(error) {
      if (hasErrorCode(error, 'invalid_receipt', 'receipt_already_used')) {
        rewardStore.setState({ unredeemedReceipt: null });
      }
    },
  });

  return { unlock, hasWatchedVideo: unredeemedReceipt !== null };
}
