import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordTable } from '../platform/LibraryStore';

type RecordMap<Item> = ReadonlyMap<string, Item>;

/** One account's records in memory, written through to a table. An unchanged record keeps its identity. */
export class RecordRepository<Item extends { id: string }> {
  readonly store: StoreApi<RecordMap<Item>>;
  private isClosed = false;

  constructor(
    private readonly table: RecordTable<Item>,
    private readonly userId: string,
  ) {
    const records = table.getRecords(userId);
    this.store = createStore<RecordMap<Item>>(
      () => new Map(records.map(record => [record.id, record])),
    );
  }

  getRecord(id: string): Item | undefined {
    return this.store.getState().get(id);
  }

  getRecords(): Item[] {
    return [...this.store.getState().values()];
  }

  saveRecords(records: readonly Item[]): void {
    const changedRecords = records.filter(
      record => !isDeepEqual(record, this.getRecord(record.id)),
    );
    if (this.isClosed || changedRecords.length === 0) return;
    this.table.saveRecords(this.userId, changedRecords);
    const nextRecords = new Map(this.store.getState());
    for (const record of changedRecords) nextRecords.set(record.id, record);
    this.store.setState(nextRecords, true);
  }

  /** Does nothing when the record no longer exists. */
  updateRecord(id: string, changes: Partial<Item>): void {
    const record = this.getRecord(id);
    if (record) this.saveRecords([{ ...record, ...changes }]);
  }

  removeRecords(shouldRemove: (record: Item) => boolean): void {
    const ids = this.getRecords()
      .filter(shouldRemove)
      .map(record => record.id);
    if (this.isClosed || ids.length === 0) return;
    this.table.removeRecords(this.userId, ids);
    const nextRecords = new Map(this.store.getState());
    for (const id of ids) nextRecords.delete(id);
    this.store.setState(nextRecords, true);
  }

  /** Ignores further writes, such as the result of a request that outlives the session. */
  close(): void {
    this.isClosed = true;
  }

  eraseTable(): void {
    this.table.removeRecords(this.userId, [...this.store.getState().keys()]);
  }
}
