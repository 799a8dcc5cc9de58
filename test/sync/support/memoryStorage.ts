import type { KeyValueStorage } from '@halfsies/sync';

/** One process's handle on a disk. Several handles on the same `items` behave like browser tabs. */
export class MemoryStorage implements KeyValueStorage {
  /** Writes fail once this many more transactions have committed. At 0 it models a killed process or a broken disk. */
  remainingWriteCount = Infinity;

  constructor(readonly items = new Map<string, string>()) {}

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async getEntries(prefix: string) {
    return this.getKeys(prefix).map((key): [string, string] => [key, this.items.get(key)!]);
  }

  async writeEntries(entries: readonly (readonly [string, string | null])[]) {
    if (this.remainingWriteCount === 0) throw new Error('remainingWriteCount is 0');
    this.remainingWriteCount--;
    for (const [key, value] of entries) {
      if (value === null) this.items.delete(key);
      else this.items.set(key, value);
    }
  }

  deleteByPrefix(prefix: string) {
    return this.writeEntries(this.getKeys(prefix).map((key) => [key, null]));
  }

  getKeys(prefix: string) {
    return [...this.items.keys()].filter((key) => key.startsWith(prefix)).sort();
  }
}
