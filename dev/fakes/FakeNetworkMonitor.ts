import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../src/services/platform/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly store = createStore<boolean>(() => true);

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.store.getState());
    return this.store.subscribe(isOnline => listener(isOnline));
  }

  setOnline(isOnline: boolean): void {
    this.store.setState(isOnline);
  }
}
