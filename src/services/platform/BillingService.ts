export type Product = {
  id: string;
  /** The price in the user's currency, as the provider formats it. */
  priceText: string;
} & ({ type: 'credits'; creditCount: number } | { type: 'premium' });

export interface CompletedPurchase {
  transactionId: string;
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  /** The purchase awaits approval. `restore` lists it once it completes. */
  | { status: 'pending'; transactionId: string }
  | { status: 'cancelled' };

/** An in-app purchase provider. Every method rejects when the provider fails. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Lists all completed purchases, without prompting the user. */
  restore(): Promise<CompletedPurchase[]>;
  /** Returns the receipt of the current Premium period, or null without a subscription. */
  entitlement(): Promise<string | null>;
}
