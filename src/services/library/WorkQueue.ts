const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface WorkSource<Item> {
  /** Returns the items that need processing, in order. */
  getItems(): Item[];
  /** On success the item must leave `getItems`. A rejection schedules another attempt. */
  processItem(item: Item, signal: AbortSignal): Promise<void>;
  /** Receives the first of an item's consecutive errors. */
  onError(error: unknown): void;
}

/**
 * Processes one item at a time, with exponential backoff for each item. The items are derived
 * from persisted records, so the queue has no state that a restart could lose. It starts disabled.
 */
export class WorkQueue<Item extends { id: string }> {
  private isEnabled = false;
  private current: { id: string; controller: AbortController } | null = null;
  /** Highest priority first. */
  private priorityIds: string[] = [];
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();

  constructor(private readonly source: WorkSource<Item>) {}

  /** Disabling aborts the current item. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.cancelBackoff();
  }

  /** Makes every failed item eligible at once. */
  cancelBackoff(): void {
    for (const id of [...this.retryTimers.keys()]) this.clearRetryTimer(id);
    this.checkItems();
  }

  /** Puts `id` first. Another item in progress is aborted and resumed later. */
  prioritizeItem(id: string): void {
    this.priorityIds = [id, ...this.priorityIds.filter(other => other !== id)];
    this.clearRetryTimer(id);
    if (this.current?.id !== id) this.current?.controller.abort();
    this.checkItems();
  }

  /** Call it when the items may have changed. Aborts the current item if it is no longer listed. */
  checkItems(): void {
    const items = this.isEnabled ? this.source.getItems() : [];
    if (this.current) {
      const { id, controller } = this.current;
      if (!items.some(item => item.id === id)) controller.abort();
      return;
    }
    const nextItem = this.selectItem(items);
    if (nextItem) void this.runItem(nextItem);
  }

  private selectItem(items: Item[]): Item | undefined {
    const eligibleItems = items.filter(item => !this.retryTimers.has(item.id));
    const priorityItems = this.priorityIds.flatMap(
      id => eligibleItems.find(item => item.id === id) ?? [],
    );
    return priorityItems[0] ?? eligibleItems[0];
  }

  private async runItem(item: Item): Promise<void> {
    const controller = new AbortController();
    this.current = { id: item.id, controller };
    try {
      await this.source.processItem(item, controller.signal);
      this.failureCounts.delete(item.id);
      this.priorityIds = this.priorityIds.filter(id => id !== item.id);
    } catch (error) {
      if (!controller.signal.aborted) this.scheduleRetry(item.id, error);
    }
    this.current = null;
    this.checkItems();
  }

  private scheduleRetry(id: string, error: unknown): void {
    const failureCount = this.failureCounts.get(id) ?? 0;
    if (failureCount === 0) this.source.onError(error);
    this.failureCounts.set(id, failureCount + 1);
    const delayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
      MAX_RETRY_DELAY_MS,
    );
    const timer = setTimeout(() => {
      this.retryTimers.delete(id);
      this.checkItems();
    }, delayMs);
    this.retryTimers.set(id, timer);
  }

  private clearRetryTimer(id: string): void {
    const timer = this.retryTimers.get(id);
    if (timer !== undefined) clearTimeout(timer);
    this.retryTimers.delete(id);
  }
}
