import { countPoints, type Acknowledgement } from '@halfsies/shared';
import { getRetryDelay } from '../backoff';
import type { RealtimeConnection } from '../ports';
import type { Change } from '../storage/formats';
import { Timer } from '../timer';
import type { Outbox, OutboxEntry } from './outbox';

/**
 * The send window, about 25 KB. Heartbeats and later requests queue behind it while their timeouts run, so its size
 * determines the slowest link that keeps a connection.
 */
const MAX_UNACKNOWLEDGED_POINTS = 2_500;
/** An event's other fields take about as many bytes as this many points. */
const OVERHEAD_POINTS_PER_ENTRY = 25;
/** Below the number of live strokes that the server holds for one socket. */
const MAX_OVERTAKEN_ENTRIES = 8;
/** After these, the entries in memory are sent anyway: with a broken storage they exist nowhere else. */
const MAX_READ_RETRIES = 5;

/** The state of one transport. */
type SendWindow = {
  /** The entries that await an acknowledgement, and their total size. */
  entries: Set<OutboxEntry>;
  pointCount: number;
  /** The strokes whose `stroke:start` has been sent, and whose end or cancel has not. */
  liveStrokeIds: Set<string>;
  isOpen: boolean;
};

/** Records an acknowledgement. The entry stays in the outbox until the promise resolves. */
type AcknowledgementHandler = (entry: OutboxEntry, acknowledgement: Acknowledgement<Change['name']>) => Promise<void>;

/** Sends the outbox in order, pipelined, each entry after its write. A new transport starts from the oldest entry. */
export class OutboxSender {
  private sendWindow = createSendWindow();
  private readonly readRetryTimer = new Timer();
  private readonly acknowledgedEntries = new Map<OutboxEntry, Promise<void>>();

  constructor(
    private readonly outbox: Outbox,
    private readonly connection: RealtimeConnection,
    private readonly onAcknowledgement: AcknowledgementHandler,
  ) {
    outbox.events.on('change', () => this.fillWindow());
    outbox.events.on('writeSettled', () => this.fillWindow());
    connection.onStatusChange(() => this.resetWindow());
    this.resetWindow();
  }

  /**
   * True if streaming a live stroke now cannot change the paint order. When a connection drops, the server stores its
   * live strokes oldest first, so a new one may overtake the end of a stroke that the server also holds as live.
   */
  canStream(): boolean {
    const { isOpen, liveStrokeIds } = this.sendWindow;
    let overtakenCount = 0;
    for (const { change, isWriting } of this.iterateUnsentEntries()) {
      const isUnknownStroke = change.name === 'stroke:end' && !liveStrokeIds.has(change.payload.id);
      overtakenCount++;
      if (!isWriting || isUnknownStroke || overtakenCount > MAX_OVERTAKEN_ENTRIES) return false;
    }
    return isOpen;
  }

  recordStrokeStart(strokeId: string): void {
    this.sendWindow.liveStrokeIds.add(strokeId);
  }

  async waitForAcknowledgedEntries(): Promise<void> {
    await Promise.all(this.acknowledgedEntries.values());
  }

  private resetWindow(): void {
    this.readRetryTimer.stop();
    this.sendWindow = createSendWindow();
    if (this.connection.getStatus() === 'connected') void this.openWindow(this.sendWindow, 0);
  }

  /** Reads the disk first, because it may hold older entries. */
  private async openWindow(sendWindow: SendWindow, retryCount: number): Promise<void> {
    const isLoaded = await this.outbox.loadEntries();
    if (sendWindow !== this.sendWindow) return;
    if (!isLoaded && retryCount < MAX_READ_RETRIES) {
      this.readRetryTimer.start(getRetryDelay(retryCount), () => void this.openWindow(sendWindow, retryCount + 1));
      return;
    }
    sendWindow.isOpen = true;
    this.fillWindow();
  }

  private fillWindow(): void {
    const { sendWindow } = this;
    for (const entry of this.iterateUnsentEntries()) {
      if (!sendWindow.isOpen || entry.isWriting || !hasCapacity(sendWindow, entry)) return;
      void this.sendEntry(entry, sendWindow);
    }
  }

  private *iterateUnsentEntries(): Generator<OutboxEntry> {
    for (const entry of this.outbox.getEntries()) {
      if (!this.sendWindow.entries.has(entry) && !this.acknowledgedEntries.has(entry)) yield entry;
    }
  }

  private async sendEntry(entry: OutboxEntry, sendWindow: SendWindow): Promise<void> {
    const { name, payload } = entry.change;
    const pointCount = getSizeInPoints(entry);
    sendWindow.liveStrokeIds.delete(payload.id);
    sendWindow.entries.add(entry);
    sendWindow.pointCount += pointCount;

    // The server acknowledges in the order sent, so the entries also complete in order.
    const acknowledgement = await this.connection.sendRequest(name, payload).catch(() => null);
    if (!acknowledgement) {
      // The transport has failed. No later entry may overtake this one on it.
      sendWindow.isOpen = false;
      return;
    }

    this.acknowledgedEntries.set(entry, this.completeEntry(entry, acknowledgement));
    sendWindow.entries.delete(entry);
    sendWindow.pointCount -= pointCount;
    this.fillWindow();
  }

  private async completeEntry(entry: OutboxEntry, acknowledgement: Acknowledgement<Change['name']>): Promise<void> {
    await this.onAcknowledgement(entry, acknowledgement);
    this.outbox.removeEntry(entry);
    this.acknowledgedEntries.delete(entry);
  }
}

function createSendWindow(): SendWindow {
  return { entries: new Set(), pointCount: 0, liveStrokeIds: new Set(), isOpen: false };
}

function getSizeInPoints({ change }: OutboxEntry): number {
  return OVERHEAD_POINTS_PER_ENTRY + (change.name === 'stroke:end' ? countPoints(change.payload.points) : 0);
}

/** An entry that is larger than the window is sent alone. */
function hasCapacity({ entries, pointCount }: SendWindow, entry: OutboxEntry): boolean {
  return entries.size === 0 || pointCount + getSizeInPoints(entry) <= MAX_UNACKNOWLEDGED_POINTS;
}
