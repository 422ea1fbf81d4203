import { QueryClient } from '@tanstack/react-query';
import { redeemPurchase, USER_QUERY_KEY } from '../api/account';
import { hasErrorCode } from '../api/ApiError';
import type { User } from '../api/generated/types.gen';
import { AudioEngine } from '../audio/AudioEngine';
import { InterstitialScheduler } from './account/InterstitialScheduler';
import { Purchases } from './account/Purchases';
import { startPurchaseSync } from './account/startPurchaseSync';
import { getAccountPath } from './accountPaths';
import type { AppServices } from './createAppServices';
import { createPersistedStore } from './createPersistedStore';
import { createLibraryServices } from './library/createLibraryServices';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount === 0 && hasErrorCode(error, 'server_unreachable'),
      },
      // A mutation fails visibly when offline; it does not wait for the connection.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Creates and starts the services of a signed-in account. */
export function createAccountServices(
  { platform, apiClient, session }: AppServices,
  initialUser: User,
) {
  const { keyValueStore, fileStore } = platform;
  const userId = initialUser.id;
  const accountPath = getAccountPath(userId);
  const queryClient = createQueryClient();
  const library = createLibraryServices({ platform, apiClient, userId });
  const engine = new AudioEngine({
    backend: platform.audioBackend,
    packageReader: library.packageReader,
    fileStore,
    keyValueStore,
    accountPath,
  });
  const purchases = new Purchases({
    billingService: platform.billingService,
    keyValueStore,
    accountPath,
    isAccountActive: () => session.store.getState().user?.id === userId,
    async redeemReceipt(receipt) {
      const user = await redeemPurchase(apiClient, receipt);
      queryClient.setQueryData(USER_QUERY_KEY, user);
      void queryClient.invalidateQueries();
    },
  });
  const rewardStore = createPersistedStore<{
    unredeemedReceipt: string | null;
  }>(keyValueStore, `${accountPath}/reward`, { unredeemedReceipt: null });
  const interstitialScheduler = new InterstitialScheduler({
    adService: platform.adService,
    keyValueStore,
    isAudioActive: () =>
      engine.store.getState().isAnyDeckPlaying ||
      engine.audition.store.getState().trackId !== null,
  });

  library.start(engine);
  const stopPurchaseSync = startPurchaseSync(purchases);
  const unsubscribeFromSession = session.store.subscribe((state, previous) => {
    const isTokenReplaced =
      previous.isExpired && !state.isExpired && state.user?.id === userId;
    if (isTokenReplaced) void queryClient.invalidateQueries();
  });

  let isDisposed = false;
  function dispose(): void {
    if (isDisposed) return;
    isDisposed = true;
    unsubscribeFromSession();
    stopPurchaseSync();
    library.dispose();
    engine.dispose();
    queryClient.clear();
  }

  return {
    initialUser,
    accountPath,
    queryClient,
    library,
    engine,
    purchases,
    rewardStore,
    interstitialScheduler,
    dispose,
  };
}

export type AccountServices = ReturnType<typeof createAccountServices>;
