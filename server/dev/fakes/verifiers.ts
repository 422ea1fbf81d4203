import { z } from 'zod';
import type { IdentityVerifier } from '../../src/auth/identityVerifier.js';
import type {
  PurchaseVerifier,
  RewardVerifier,
} from '../../src/billing/verifiers.js';

const PREMIUM_DURATION_MS = 30 * 24 * 60 * 60_000;

const purchaseSchema = z.object({
  productId: z.enum([
    'credits_10',
    'credits_50',
    'credits_150',
    'premium_monthly',
  ]),
  transactionId: z.string(),
});

/** Accepts `fake-purchase:<productId>:<transactionId>`. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyPurchase(receipt) {
    const match = /^fake-purchase:(?<productId>\w+):(?<transactionId>.+)$/.exec(
      receipt,
    );
    const purchase = purchaseSchema.safeParse(match?.groups).data;
    const expiresAt = new Date(Date.now() + PREMIUM_DURATION_MS);
    return purchase ? { ...purchase, expiresAt } : null;
  },
};

/** Accepts `fake-reward:<transactionId>`. */
export const fakeRewardVerifier: RewardVerifier = {
  async verifyReward(receipt) {
    const transactionId = /^fake-reward:(.+)$/.exec(receipt)?.[1];
    return transactionId ? { transactionId } : null;
  },
};

/** Accepts `fake-identity:<email>`, and passes other tokens to `realVerifier`. */
export function createFakeIdentityVerifier(
  realVerifier: IdentityVerifier,
): IdentityVerifier {
  return {
    async verifyIdentity(provider, identityToken) {
      const email = /^fake-identity:(.+)$/.exec(identityToken)?.[1];
      return email
        ? { provider, subject: email, email }
        : realVerifier.verifyIdentity(provider, identityToken);
    },
  };
}
