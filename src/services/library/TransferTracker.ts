import { createStore } from 'zustand/vanilla';

/** Each update renders, and background downloads share the thread with the Console. */
const MIN_UPDATE_INTERVAL_MS = 250;

export type TransferError = 'interrupted' | 'device_storage_full';

export interface Transfer {
  /** From 0 to 1. */
  progress: number;
  /** Why the last attempt failed; null while an attempt is making progress. */
  error: TransferError | null;
}

/** The state of uploads by job id and of downloads by track id. It is not persisted. */
export class TransferTracker {
  readonly store = createStore<Record<string, Transfer | undefined>>(
    () => ({}),
  );
  private readonly updateTimesMs = new Map<string, number>();

  getTransfer(id: string): Transfer | undefined {
    return this.store.getState()[id];
  }

  setProgress(id: string, progress: number): void {
    const elapsedMs = Date.now() - (this.updateTimesMs.get(id) ?? 0);
    const isRunning = this.getTransfer(id)?.error === null;
    if (isRunning && progress < 1 && elapsedMs < MIN_UPDATE_INTERVAL_MS) return;
    this.updateTimesMs.set(id, Date.now());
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
