import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { ApiError } from '../../api/ApiError';
import type { BannerProps } from '../../components/Banner';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useToast } from '../../contexts/OverlayContext';
import { getErrorMessage } from '../../formatting/errorMessages';
import { formatCount } from '../../formatting/values';
import type { PurchaseOutcome } from '../../services/account/Purchases';
import type { Product } from '../../services/platform/BillingService';

const DEFERRED_NOTICE: BannerProps = {
  tone: 'offline',
  message:
    'Your purchase is saved. It will be added as soon as Splitwax can be reached.',
};

function getOutcomeNotice(
  outcome: PurchaseOutcome,
  product: Product,
): BannerProps | null {
  switch (outcome) {
    case 'granted':
      return {
        tone: 'success',
        message:
          product.type === 'premium'
            ? 'Welcome to Premium.'
            : `${formatCount(product.creditCount, 'credit')} added.`,
      };
    case 'pending':
      return {
        message: 'Waiting for approval. It will be added once it is approved.',
      };
    case 'cancelled':
      return { message: 'Purchase cancelled. You were not charged.' };
    case 'deferred':
      return null;
  }
}

function getFailureNotice(error: Error): BannerProps {
  return {
    tone: 'error',
    message:
      error instanceof ApiError
        ? getErrorMessage(error)
        : 'The purchase did not go through. Please try again.',
  };
}

export function useStorePurchases() {
  const { purchases } = useAccountServices();
  const { device } = usePlatform();
  const showToast = useToast();
  const hasUnredeemedReceipt = useStore(
    purchases.store,
    state => state.unredeemedReceipts.length > 0,
  );
  const productsQuery = useQuery({
    queryKey: ['products'],
    queryFn: () => purchases.getProducts(),
  });
  const purchase = useMutation({
    mutationFn: (product: Product) => purchases.purchaseProduct(product.id),
    onSuccess(outcome) {
      if (outcome === 'granted') device.playHaptic('success');
    },
    onError: () => device.playHaptic('error'),
  });
  const restore = useMutation({
    mutationFn: () => purchases.restorePurchases(),
    onMutate: purchase.reset,
    onSuccess(restoredCount) {
      if (purchases.store.getState().unredeemedReceipts.length > 0) return;
      if (restoredCount > 0) showToast('Purchases restored.', 'success');
      else showToast('This account has no purchases to restore.');
    },
    onError: () =>
      showToast('Couldn’t restore your purchases. Try again.', 'error'),
  });
  const isBusy = purchase.isPending || restore.isPending;

  function getNotice(): BannerProps | null {
    if (isBusy) return null;
    if (hasUnredeemedReceipt) return DEFERRED_NOTICE;
    if (purchase.isError) return getFailureNotice(purchase.error);
    return purchase.isSuccess
      ? getOutcomeNotice(purchase.data, purchase.variables)
      : null;
  }

  return { productsQuery, purchase, restore, isBusy, notice: getNotice() };
}
