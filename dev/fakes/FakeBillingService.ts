import { nanoid } from 'nanoid/non-secure';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../../src/services/createPersistedStore';
import type {
  BillingService,
  CompletedPurchase,
  Product,
  PurchaseResult,
} from '../../src/services/platform/BillingService';
import type { KeyValueStore } from '../../src/services/platform/KeyValueStore';
import type { ControlStore } from '../controls/controlStore';

const PREMIUM_PRODUCT_ID = 'premium_monthly';

const PRODUCTS: Product[] = [
  { id: PREMIUM_PRODUCT_ID, type: 'premium', priceText: '$6.99' },
  { id: 'credits_10', type: 'credits', creditCount: 10, priceText: '$0.99' },
  { id: 'credits_50', type: 'credits', creditCount: 50, priceText: '$3.99' },
  { id: 'credits_150', type: 'credits', creditCount: 150, priceText: '$9.99' },
];

interface PurchaseHistory {
  purchases: (CompletedPurchase & { productId: string })[];
}

/** A pending purchase is approved when the billing outcome stops being `pending`. */
export class FakeBillingService implements BillingService {
  private readonly historyStore: StoreApi<PurchaseHistory>;

  constructor(
    private readonly controlStore: ControlStore,
    keyValueStore: KeyValueStore,
  ) {
    this.historyStore = createPersistedStore<PurchaseHistory>(
      keyValueStore,
      'fakePurchases',
      { purchases: [] },
    );
  }

  async getProducts(): Promise<Product[]> {
    this.throwOnOutcome('unavailable');
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    this.throwOnOutcome('fail', 'unavailable');
    const { billing } = this.controlStore.getState();
    if (billing === 'cancel') return { status: 'cancelled' };

    const transactionId = nanoid();
    const receipt = `fake-purchase:${productId}:${transactionId}`;
    this.historyStore.setState(({ purchases }) => ({
      purchases: [{ transactionId, receipt, productId }, ...purchases],
    }));
    return billing === 'pending'
      ? { status: 'pending', transactionId }
      : { status: 'purchased', receipt };
  }

  async restore() {
    this.throwOnOutcome('fail', 'unavailable');
    const { billing } = this.controlStore.getState();
    return billing === 'pending' ? [] : this.historyStore.getState().purchases;
  }

  async entitlement(): Promise<string | null> {
    const purchase = (await this.restore()).find(
      ({ productId }) => productId === PREMIUM_PRODUCT_ID,
    );
    return purchase?.receipt ?? null;
  }

  private throwOnOutcome(...outcomes: string[]): void {
    const { billing } = this.controlStore.getState();
    if (outcomes.includes(billing)) {
      throw new Error(`The billing outcome is set to ${billing}`);
    }
  }
}
