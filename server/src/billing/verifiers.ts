export const CREDITS_BY_PRODUCT_ID = {
  credits_10: 10,
  credits_50: 50,
  credits_150: 150,
};

/** `transactionId` is unique across stores. Each renewal of a subscription has its own. */
type VerifiedPurchase = { transactionId: string } & (
  | { productId: keyof typeof CREDITS_BY_PRODUCT_ID }
  | { productId: 'premium_monthly'; expiresAt: Date }
);

export interface PurchaseVerifier {
  /** Returns null when the store does not confirm `receipt` for this user. */
  verifyPurchase(
    receipt: string,
    userId: string,
  ): Promise<VerifiedPurchase | null>;
}

export interface RewardVerifier {
  /** Returns null when the ad provider does not confirm that this user completed the video. */
  verifyReward(
    receipt: string,
    userId: string,
  ): Promise<{ transactionId: string } | null>;
}
