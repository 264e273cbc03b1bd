import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** In-memory storage that fails on demand. It also serves as `SecureStorage`. */
export class FakeStorage implements KeyValueStorage {
  /** Keys in write order, one element for each written value. */
  readonly writtenKeys: string[] = [];
  /** Number of values that can still be written; every later write rejects. */
  remainingWriteCount = Infinity;
  shouldFailReads = false;

  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string) {
    this.assertReadable();
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    await this.multiSet([[key, value]]);
  }

  async removeItem(key: string) {
    await this.multiRemove([key]);
  }

  async getAllKeys() {
    this.assertReadable();
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    this.assertReadable();
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  /** Not atomic, as on iOS: entries before the failing one stay written. */
  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) {
      if (this.remainingWriteCount <= 0) throw new Error(`Simulated write failure for key "${key}"`);
      this.remainingWriteCount -= 1;
      this.values.set(key, value);
      this.writtenKeys.push(key);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }

  private assertReadable() {
    if (this.shouldFailReads) throw new Error('Simulated read failure');
  }
}
