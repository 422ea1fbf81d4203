import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Purchases } from './Purchases';

const RETRY_INTERVAL_MS = 15_000;

/** Redeems the billing provider's outstanding receipts until the returned function is called. */
export function startPurchaseSync(purchases: Purchases): () => void {
  // A provider failure needs no handling here, because the next run repeats the call.
  const redeemOutstanding = () =>
    purchases.redeemOutstandingPurchases().catch(() => {});
  const redeemAll = async (isActive: boolean) => {
    if (!isActive) return;
    await redeemOutstanding();
    await purchases.redeemEntitlement().catch(() => {});
  };

  void redeemAll(onlineManager.isOnline());
  const timer = setInterval(redeemOutstanding, RETRY_INTERVAL_MS);
  const unsubscribeFromNetwork = onlineManager.subscribe(redeemAll);
  const unsubscribeFromFocus = focusManager.subscribe(redeemAll);
  return () => {
    clearInterval(timer);
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}
