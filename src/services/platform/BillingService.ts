export type Product = {
  id: string;
  /** The price in the user's currency, as the provider formats it. */
  priceText: string;
} & ({ type: 'credits'; creditCount: number } | { type: 'premium' });

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  /** The purchase awaits approval. `restore` returns its receipt once it completes. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** An in-app purchase provider. Every method rejects when the provider fails. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the receipts of all completed purchases. */
  restore(): Promise<string[]>;
  /** Returns the receipt of the current Premium period, or null without a subscription. */
  entitlement(): Promise<string | null>;
}
