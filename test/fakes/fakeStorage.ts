import type { Storage } from '../../libs/common/services';

/** An in-memory `Storage` whose calls can be made to fail. */
export class FakeStorage implements Storage {
  readonly values = new Map<string, string>();
  /** `getItem` rejects for these keys. */
  readonly unreadableKeys = new Set<string>();
  /** The number of upcoming writes that reject. */
  failingWriteCount = 0;
  /** The number of writes that succeeded. */
  writeCount = 0;

  /** Stores each string of `entries` as it is, and any other value as JSON. */
  constructor(entries: object = {}) {
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(
        key,
        typeof value === 'string' ? value : JSON.stringify(value),
      );
    }
  }

  failNextWrite(): void {
    this.failingWriteCount = 1;
  }

  readJson(key: string): unknown {
    return JSON.parse(this.values.get(key) ?? 'null');
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`simulated read failure for key "${key}"`);
    }
    return this.values.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet({ [key]: value });
  }

  async multiSet(entries: Record<string, string>): Promise<void> {
    this.beginWrite();
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async multiRemove(keys: string[]): Promise<void> {
    this.beginWrite();
    keys.forEach(key => this.values.delete(key));
  }

  private beginWrite(): void {
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      throw new Error('simulated write failure');
    }
    this.writeCount += 1;
  }
}
