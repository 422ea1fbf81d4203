import { getUser } from '../auth/users.js';
import type { AppContext } from '../context.js';
import type { ApiRouter } from '../http/ApiRouter.js';
import { getTrack } from '../tracks/queries.js';
import { listLedgerEntries } from './ledger.js';
import { redeemPurchase } from './purchases.js';
import { billingRoutes } from './routes.js';
import { redeemReward } from './unlocks.js';

export function addBillingRoutes(router: ApiRouter, context: AppContext): void {
  const { database } = context;

  router.addRoute(billingRoutes.getLedger, ({ userId }) => ({
    entries: listLedgerEntries(database, userId),
  }));
  router.addRoute(billingRoutes.redeemPurchase, async ({ userId, body }) => {
    await redeemPurchase(context, userId, body.receipt);
    return getUser(database, userId);
  });
  router.addRoute(billingRoutes.unlockTrack, async ({ userId, body }) => {
    await redeemReward(context, userId, body);
    return getTrack(database, userId, body.trackId);
  });
}
