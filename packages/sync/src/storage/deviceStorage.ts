import type { ErrorBody } from '@halfsies/shared';
import type { KeyValueStorage } from '../ports';

const STORAGE_ERROR: ErrorBody = {
  code: 'storage_failed',
  message: 'Can’t save on this device – stay online to keep your strokes',
};

/**
 * Wraps the storage port so that no operation rejects: a failure goes to `onError`, and syncing continues from memory.
 * Operations run in call order, and consecutive writes that are waiting share one transaction.
 */
export class DeviceStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private openBatch: { entries: Map<string, string | null>; result: Promise<boolean> } | null = null;
  private isFailureReported = false;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onError: (error: ErrorBody) => void,
  ) {}

  readItem(key: string): Promise<string | null> {
    return this.enqueueOperation(() => this.storage.getItem(key), null);
  }

  /** Resolves to null if the read fails. */
  readEntries(prefix: string): Promise<[key: string, value: string][] | null> {
    return this.enqueueOperation(() => this.storage.getEntries(prefix), null);
  }

  /** A null `value` deletes `key`. Resolves to false if the transaction fails. */
  writeItem(key: string, value: string | null): Promise<boolean> {
    if (!this.openBatch) {
      const entries = new Map<string, string | null>();
      this.openBatch = { entries, result: this.enqueueOperation(() => this.commitBatch(entries), false) };
    }
    this.openBatch.entries.set(key, value);
    return this.openBatch.result;
  }

  deleteByPrefix(prefix: string): Promise<void> {
    return this.enqueueOperation(() => this.storage.deleteByPrefix(prefix), undefined);
  }

  /** Waits for the pending operations and ignores later ones, so that nothing is written after a sign-out. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastOperation;
  }

  private async commitBatch(entries: Map<string, string | null>): Promise<boolean> {
    if (this.openBatch?.entries === entries) this.openBatch = null;
    await this.storage.writeEntries([...entries]);
    // A full disk still accepts deletions, so only a stored value shows that the failure is over.
    if ([...entries.values()].some((value) => value !== null)) this.isFailureReported = false;
    return true;
  }

  private enqueueOperation<Result>(operation: () => Promise<Result>, fallback: Result): Promise<Result> {
    if (this.isClosed) return Promise.resolve(fallback);
    this.openBatch = null;
    const result = this.lastOperation.then(operation).catch(() => {
      if (!this.isFailureReported) this.onError(STORAGE_ERROR);
      this.isFailureReported = true;
      return fallback;
    });
    this.lastOperation = result;
    return result;
  }
}
