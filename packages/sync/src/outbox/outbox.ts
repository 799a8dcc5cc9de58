import type { ErrorBody, StrokeReference } from '@halfsies/shared';
import { createNanoEvents } from 'nanoevents';
import { getRetryDelay } from '../backoff';
import type { DeviceStorage } from '../storage/deviceStorage';
import { OUTBOX_FORMAT, OUTBOX_KEY_PREFIX, type Change, type OutboxRecord } from '../storage/formats';
import { Timer } from '../timer';

const UNREADABLE_ENTRY_ERROR: ErrorBody = {
  code: 'outbox_entry_unreadable',
  message: 'An unsent stroke on this device was damaged and could not be sent',
};

export type OutboxEntry = OutboxRecord & {
  key: string;
  /** True once the entry is known to be on disk. */
  isStored: boolean;
  /** True until the entry's first write has succeeded or failed. */
  isWriting: boolean;
};

type OutboxEvents = {
  /** An entry for `stroke` was added or removed. */
  change: (stroke: StrokeReference) => void;
  /** An entry's `isWriting` became false. */
  writeSettled: () => void;
};

/**
 * The changes, for all rooms, that the server has not acknowledged, oldest first.
 * Each entry has its own random key, so browser tabs that share the storage never overwrite each other.
 */
export class Outbox {
  readonly events = createNanoEvents<OutboxEvents>();
  private entries = new Set<OutboxEntry>();
  private readonly entriesByStrokeId = new Map<string, OutboxEntry[]>();
  private readonly seenKeys = new Set<string>();
  /** Entries whose write or deletion has yet to start, or has failed. */
  private readonly unsavedEntries = new Set<OutboxEntry>();
  private readonly writeRetryTimer = new Timer();
  private writeRetryCount = 0;
  private lastSequence = 0;
  private isClosed = false;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly createUuid: () => string,
    private readonly onError: (error: ErrorBody) => void,
  ) {}

  getEntries(): ReadonlySet<OutboxEntry> {
    return this.entries;
  }

  getRoomEntries(code: string): OutboxEntry[] {
    return [...this.entries].filter((entry) => entry.change.payload.code === code);
  }

  hasRoomEntries(code: string): boolean {
    for (const entry of this.entries) {
      if (entry.change.payload.code === code) return true;
    }
    return false;
  }

  getStrokeEntries(strokeId: string): readonly OutboxEntry[] {
    return this.entriesByStrokeId.get(strokeId) ?? [];
  }

  addChange(seat: string, change: Change): void {
    // The clock orders entries across tabs; `lastSequence` keeps the order if the clock is set back.
    const sequence = Math.max(Date.now(), this.lastSequence + 1);
    const key = OUTBOX_KEY_PREFIX + this.createUuid();
    const entry = {
      sequence,
      seat,
      createdAt: new Date().toISOString(),
      change,
      key,
      isStored: false,
      isWriting: true,
    };
    this.indexEntry(entry);
    this.saveEntry(entry);
    this.events.emit('change', change.payload);
  }

  removeEntry(entry: OutboxEntry): void {
    if (!this.entries.delete(entry)) return;
    const { payload } = entry.change;
    const remainingEntries = this.getStrokeEntries(payload.id).filter((other) => other !== entry);
    if (remainingEntries.length > 0) this.entriesByStrokeId.set(payload.id, remainingEntries);
    else this.entriesByStrokeId.delete(payload.id);
    this.saveEntry(entry);
    this.events.emit('change', payload);
  }

  /**
   * Reconciles the entries with the disk, where an earlier run or another tab may have added or deleted some.
   * Resolves to false if the read fails.
   */
  async loadEntries(): Promise<boolean> {
    const storedEntries = [...this.entries].filter((entry) => entry.isStored);
    const items = await this.storage.readEntries(OUTBOX_KEY_PREFIX);
    if (!items) return false;

    // Another tab delivered these. Only a status change is unsafe to repeat, since it could reverse a later one.
    const keys = new Set(items.map(([key]) => key));
    for (const entry of storedEntries) {
      if (entry.change.name === 'stroke:status' && !keys.has(entry.key)) this.removeEntry(entry);
    }

    const newEntries = items.flatMap(([key, text]) =>
      this.seenKeys.has(key) ? [] : (this.parseEntry(key, text) ?? []),
    );
    for (const entry of newEntries) this.indexEntry(entry);
    this.entries = new Set([...this.entries].sort(compareSequence));
    for (const entry of newEntries) this.events.emit('change', entry.change.payload);
    return true;
  }

  /** Retries the failed writes one last time. Call it before closing the storage. */
  close(): void {
    this.isClosed = true;
    this.writeUnsavedEntries();
  }

  private parseEntry(key: string, text: string): OutboxEntry | null {
    const record = OUTBOX_FORMAT.parse(text);
    if (record) return { ...record, key, isStored: true, isWriting: false };
    this.seenKeys.add(key);
    if (!OUTBOX_FORMAT.isNewerVersion(text)) {
      this.onError(UNREADABLE_ENTRY_ERROR);
      void this.storage.writeItem(key, null);
    }
    return null;
  }

  private indexEntry(entry: OutboxEntry): void {
    const strokeId = entry.change.payload.id;
    this.entries.add(entry);
    this.entriesByStrokeId.set(strokeId, [...this.getStrokeEntries(strokeId), entry].sort(compareSequence));
    this.seenKeys.add(entry.key);
    this.lastSequence = Math.max(this.lastSequence, entry.sequence);
  }

  /** Retries earlier failures in the same transaction: an undo on disk without its redo would hide the stroke. */
  private saveEntry(entry: OutboxEntry): void {
    this.unsavedEntries.add(entry);
    this.writeUnsavedEntries();
  }

  private writeUnsavedEntries(): void {
    this.writeRetryTimer.stop();
    for (const entry of this.unsavedEntries) void this.writeEntry(entry);
    this.unsavedEntries.clear();
  }

  private scheduleWriteRetry(entry: OutboxEntry): void {
    if (this.isClosed) return;
    this.unsavedEntries.add(entry);
    this.writeRetryTimer.start(getRetryDelay(this.writeRetryCount), () => {
      this.writeRetryCount++;
      this.writeUnsavedEntries();
    });
  }

  /** Stores `entry` if it is in the outbox, and deletes it from the disk otherwise. */
  private async writeEntry(entry: OutboxEntry): Promise<void> {
    const { sequence, seat, createdAt, change } = entry;
    const text = this.entries.has(entry) ? OUTBOX_FORMAT.serialize({ sequence, seat, createdAt, change }) : null;
    if (await this.storage.writeItem(entry.key, text)) {
      entry.isStored = text !== null;
      this.writeRetryCount = 0;
    } else {
      this.scheduleWriteRetry(entry);
    }
    if (!entry.isWriting) return;
    entry.isWriting = false;
    this.events.emit('writeSettled');
  }
}

function compareSequence(first: OutboxEntry, second: OutboxEntry): number {
  return first.sequence - second.sequence;
}
