import type { RoomCopy } from './roomCopy';

export type RoomCopyLease = {
  copy: RoomCopy;
  /** Resolves when `copy` has been read from disk. */
  loaded: Promise<void>;
  release: () => Promise<void>;
};

/**
 * Shares one reference-counted `RoomCopy` per room between the open session, the outbox and one-off reads.
 * The copy released last stays in memory, so that an outbox draining for a room that is not open loads it once.
 */
export class RoomCopyCache {
  private readonly slots = new Map<string, { copy: RoomCopy; loaded: Promise<void>; leaseCount: number }>();

  constructor(private readonly createCopy: (code: string) => RoomCopy) {}

  acquireCopy(code: string): RoomCopyLease {
    const slot = this.slots.get(code) ?? this.createSlot(code);
    slot.leaseCount++;
    const release = async () => {
      await slot.copy.waitUntilSaved();
      slot.leaseCount--;
      for (const [otherCode, { leaseCount }] of this.slots) {
        if (otherCode !== code && leaseCount === 0) this.slots.delete(otherCode);
      }
    };
    return { copy: slot.copy, loaded: slot.loaded, release };
  }

  /** Runs `task` on the loaded copy, and resolves once its changes are saved. */
  async runWithCopy<Result>(code: string, task: (copy: RoomCopy) => Result | Promise<Result>): Promise<Result> {
    const { copy, loaded, release } = this.acquireCopy(code);
    try {
      await loaded;
      return await task(copy);
    } finally {
      await release();
    }
  }

  async waitUntilSaved(): Promise<void> {
    await Promise.all(Array.from(this.slots.values(), ({ copy, loaded }) => loaded.then(() => copy.waitUntilSaved())));
  }

  private createSlot(code: string) {
    const copy = this.createCopy(code);
    const slot = { copy, loaded: copy.loadFromDisk(), leaseCount: 0 };
    this.slots.set(code, slot);
    return slot;
  }
}
