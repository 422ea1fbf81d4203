import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { unlockTrack } from '../../api/account';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import { TRACKS_QUERY_KEY } from '../../api/tracks';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useAppServices } from '../../contexts/AppServicesContext';

export function useRewardedUnlock(trackId: string) {
  const { apiClient, platform } = useAppServices();
  const { engine, library } = useAccountServices();
  const queryClient = useQueryClient();
  // Kept until the server answers, so that a failed request does not cost a second video.
  const [savedReceipt, setSavedReceipt] = useState<string | null>(null);

  async function showVideo(): Promise<string | null> {
    engine.audition.stop();
    const result = await platform.adService?.showRewarded().catch(() => null);
    if (!result) throw new ApiError('rewards_unavailable');
    return result.status === 'completed' ? result.receipt : null;
  }

  const unlock = useMutation({
    async mutationFn() {
      const receipt = savedReceipt ?? (await showVideo());
      if (receipt === null) return 'dismissed';
      setSavedReceipt(receipt);
      await unlockTrack(apiClient, { trackId, receipt });
      await queryClient.invalidateQueries({ queryKey: TRACKS_QUERY_KEY });
      library.downloads.requestDownload(trackId);
      return 'unlocked';
    },
    onError(error) {
      if (hasErrorCode(error, 'invalid_receipt', 'receipt_already_used')) {
        setSavedReceipt(null);
      }
    },
  });

  return { unlock, hasWatchedVideo: savedReceipt !== null };
}
