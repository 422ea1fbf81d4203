import type { StoreApi } from 'zustand/vanilla';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import { createPersistedStore } from '../createPersistedStore';
import type { BillingService } from '../platform/BillingService';
import type { KeyValueStore } from '../platform/KeyValueStore';

interface PurchasesOptions {
  billingService: BillingService | null;
  keyValueStore: KeyValueStore;
  accountPath: string;
  /** False after a sign-out or an account switch, when requests carry another token. */
  isAccountActive(): boolean;
  /** Sends a receipt to the server, which grants it at most once. */
  redeemReceipt(receipt: string): Promise<void>;
}

interface PurchasesState {
  /** Paid for, and not yet accepted or refused by the server. */
  unredeemedReceipts: string[];
  /** Awaiting approval at the provider. */
  pendingTransactionIds: string[];
}

/** `deferred` means that the user has paid and the server has not granted the purchase yet. */
export type PurchaseOutcome = 'granted' | 'deferred' | 'pending' | 'cancelled';

export class Purchases {
  readonly store: StoreApi<PurchasesState>;

  constructor(private readonly options: PurchasesOptions) {
    this.store = createPersistedStore<PurchasesState>(
      options.keyValueStore,
      `${options.accountPath}/purchases`,
      { unredeemedReceipts: [], pendingTransactionIds: [] },
    );
  }

  async getProducts() {
    return this.getBillingService().getProducts();
  }

  async purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    const result = await this.getBillingService().purchase(productId);
    if (result.status === 'purchased') {
      return this.redeemReceipt(result.receipt);
    }
    if (result.status === 'pending') {
      this.addEntry('pendingTransactionIds', result.transactionId);
    }
    return result.status;
  }

  /** Returns the number of the provider's purchases that the server holds for this account. */
  async restorePurchases(): Promise<number> {
    const purchases = await this.getBillingService().restore();
    return this.redeemReceipts(purchases.map(({ receipt }) => receipt));
  }

  /** Redeems the current Premium period, which changes when the subscription renews. */
  async redeemEntitlement(): Promise<void> {
    const receipt = await this.options.billingService?.entitlement();
    if (receipt && this.options.isAccountActive()) {
      await this.options.redeemReceipt(receipt);
    }
  }

  /** Redeems deferred purchases, and pending ones that have been approved. */
  async redeemOutstandingPurchases(): Promise<void> {
    await this.redeemReceipts(this.store.getState().unredeemedReceipts);

    const { pendingTransactionIds } = this.store.getState();
    if (pendingTransactionIds.length === 0) return;
    for (const purchase of await this.getBillingService().restore()) {
      if (!pendingTransactionIds.includes(purchase.transactionId)) continue;
      await this.redeemReceipts([purchase.receipt]);
      this.removeEntry('pendingTransactionIds', purchase.transactionId);
    }
  }

  /** Returns the number granted. A refused receipt does not stop the others. */
  private async redeemReceipts(receipts: string[]): Promise<number> {
    let grantedCount = 0;
    for (const receipt of receipts) {
      const outcome = await this.redeemReceipt(receipt).catch(() => null);
      if (outcome === 'granted') grantedCount++;
    }
    return grantedCount;
  }

  /** Saves `receipt` first, so that a failed request or an app kill cannot lose it. */
  private async redeemReceipt(receipt: string): Promise<PurchaseOutcome> {
    this.addEntry('unredeemedReceipts', receipt);
    if (!this.options.isAccountActive()) return 'deferred';
    try {
      await this.options.redeemReceipt(receipt);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_receipt', 'receipt_already_used')) {
        return 'deferred';
      }
      this.removeEntry('unredeemedReceipts', receipt);
      throw error;
    }
    this.removeEntry('unredeemedReceipts', receipt);
    return 'granted';
  }

  private addEntry(listName: keyof PurchasesState, entry: string): void {
    const entries = this.store.getState()[listName];
    if (entries.includes(entry)) return;
    this.store.setState({ [listName]: [...entries, entry] });
  }

  private removeEntry(listName: keyof PurchasesState, entry: string): void {
    this.store.setState(state => ({
      [listName]: state[listName].filter(other => other !== entry),
    }));
  }

  private getBillingService(): BillingService {
    if (!this.options.billingService) {
      throw new ApiError('purchases_unavailable');
    }
    return this.options.billingService;
  }
}
