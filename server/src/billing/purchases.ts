import { eq } from 'drizzle-orm';
import { getUserRow } from '../auth/users.js';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { type UserRow, users } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import { addLedgerEntry } from './ledger.js';
import { consumeReceipt, isRedeemedByUser } from './receipts.js';
import { unlockCuratedTracks } from './unlocks.js';
import { CREDITS_BY_PRODUCT_ID } from './verifiers.js';

function grantPremium(
  database: Database,
  user: UserRow,
  expiresAt: Date,
): void {
  // A restore delivers a subscription's renewals in any order.
  if (!user.premiumUntil || expiresAt > user.premiumUntil) {
    database
      .update(users)
      .set({ premiumUntil: expiresAt })
      .where(eq(users.id, user.id))
      .run();
  }
  unlockCuratedTracks(database, user.id);
}

export async function redeemPurchase(
  { database, purchaseVerifier }: AppContext,
  userId: string,
  encodedReceipt: string,
): Promise<void> {
  if (!purchaseVerifier) {
    throw new ApiError(
      'purchases_unavailable',
      'No PurchaseVerifier is configured',
    );
  }
  const purchase = await purchaseVerifier.verifyPurchase(
    encodedReceipt,
    userId,
  );
  if (!purchase) {
    throw new ApiError('invalid_receipt', 'The store did not confirm receipt');
  }
  const receipt = {
    type: 'purchase',
    transactionId: purchase.transactionId,
    userId,
  } as const;
  if (isRedeemedByUser(database, receipt)) return;

  database.transaction(() => {
    const user = getUserRow(database, userId);
    consumeReceipt(database, receipt);
    if (purchase.productId === 'premium_monthly') {
      grantPremium(database, user, purchase.expiresAt);
    } else {
      const delta = CREDITS_BY_PRODUCT_ID[purchase.productId];
      addLedgerEntry(database, userId, {
        delta,
        reason: 'purchase',
        jobId: null,
      });
    }
  });
}
