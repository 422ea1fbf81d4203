import type { KeyValueStore } from '../../src/services/platform/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  private readonly values = new Map<string, string>();

  getItem(key: string): string | null {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): void {
    this.values.set(key, value);
  }

  removeItem(key: string): void {
    this.values.delete(key);
  }

  getKeys(): string[] {
    return [...this.values.keys()];
  }
}
