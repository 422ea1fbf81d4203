import { createStore } from 'zustand/vanilla';

export type TransferError = 'interrupted' | 'device_storage_full';

export interface Transfer {
  /** From 0 to 1, in steps of 0.01. */
  progress: number;
  /** Why the last attempt failed; null while an attempt is making progress. */
  error: TransferError | null;
}

/** The state of uploads by job id and of downloads by track id. It is not persisted. */
export class TransferTracker {
  readonly store = createStore<Record<string, Transfer | undefined>>(
    () => ({}),
  );

  getTransfer(id: string): Transfer | undefined {
    return this.store.getState()[id];
  }

  setProgress(id: string, exactProgress: number): void {
    const progress = Math.floor(exactProgress * 100) / 100;
    const transfer = this.getTransfer(id);
    if (transfer?.progress === progress && transfer.error === null) return;
    this.store.setState({ [id]: { progress, error: null } });
  }

  setError(id: string, error: TransferError): void {
    const progress = this.getTransfer(id)?.progress ?? 0;
    this.store.setState({ [id]: { progress, error } });
  }

  clearTransfer(id: string): void {
    this.store.setState({ [id]: undefined });
  }
}
