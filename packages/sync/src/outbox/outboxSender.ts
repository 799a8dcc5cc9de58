import { countPoints, type Acknowledgement } from '@halfsies/shared';
import type { RealtimeConnection } from '../ports';
import type { Change } from '../storage/formats';
import type { Outbox, OutboxEntry } from './outbox';

/**
 * The send window, about 25 KB. Heartbeats and later requests queue behind it while their timeouts run, so its size
 * determines the slowest link that keeps a connection.
 */
const MAX_UNACKNOWLEDGED_POINTS = 2_500;
/** An event's other fields take about as many bytes as this many points. */
const OVERHEAD_POINTS_PER_ENTRY = 25;

/** The entries that await an acknowledgement on one transport. */
type SendWindow = { entries: Set<OutboxEntry>; pointCount: number; isOpen: boolean; lastRequest?: Promise<unknown> };

/** Records an acknowledgement. The entry stays in the outbox until the promise resolves. */
type AcknowledgementHandler = (entry: OutboxEntry, acknowledgement: Acknowledgement<Change['name']>) => Promise<void>;

/** Sends the outbox in order, pipelined. On each new transport it starts again from the oldest entry. */
export class OutboxSender {
  private sendWindow = createSendWindow();
  private readonly acknowledgedEntries = new Map<OutboxEntry, Promise<void>>();

  constructor(
    private readonly outbox: Outbox,
    private readonly connection: RealtimeConnection,
    private readonly onAcknowledgement: AcknowledgementHandler,
  ) {
    outbox.events.on('change', () => this.fillWindow());
    connection.onStatusChange(() => void this.resetWindow());
    void this.resetWindow();
  }

  /** True if an event sent now reaches the server after every entry. */
  hasSentAllEntries(): boolean {
    return this.sendWindow.isOpen && this.findUnsentEntry() === undefined;
  }

  async waitForAcknowledgedEntries(): Promise<void> {
    await Promise.all(this.acknowledgedEntries.values());
  }

  private async resetWindow(): Promise<void> {
    const sendWindow = createSendWindow();
    this.sendWindow = sendWindow;
    if (this.connection.getStatus() !== 'connected') return;
    await this.outbox.loadEntries();
    sendWindow.isOpen = true;
    this.fillWindow();
  }

  private fillWindow(): void {
    while (this.sendWindow.isOpen) {
      const entry = this.findUnsentEntry();
      if (!entry || !hasCapacity(this.sendWindow, entry)) return;
      void this.sendEntry(entry, this.sendWindow);
    }
  }

  private findUnsentEntry(): OutboxEntry | undefined {
    for (const entry of this.outbox.getEntries()) {
      if (!this.sendWindow.entries.has(entry) && !this.acknowledgedEntries.has(entry)) return entry;
    }
    return undefined;
  }

  private async sendEntry(entry: OutboxEntry, sendWindow: SendWindow): Promise<void> {
    const { name, payload } = entry.change;
    const pointCount = getSizeInPoints(entry);
    sendWindow.entries.add(entry);
    sendWindow.pointCount += pointCount;

    // The server may acknowledge the changes of one commit in any order, so each waits for the one before it.
    const request = Promise.all([this.connection.sendRequest(name, payload), sendWindow.lastRequest]).then(
      ([own]) => own,
    );
    sendWindow.lastRequest = request;
    const acknowledgement = await request.catch(() => null);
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
  return { entries: new Set(), pointCount: 0, isOpen: false };
}

function getSizeInPoints({ change }: OutboxEntry): number {
  return OVERHEAD_POINTS_PER_ENTRY + (change.name === 'stroke:end' ? countPoints(change.payload.points) : 0);
}

/** An entry that is larger than the window is sent alone. */
function hasCapacity({ entries, pointCount }: SendWindow, entry: OutboxEntry): boolean {
  return entries.size === 0 || pointCount + getSizeInPoints(entry) <= MAX_UNACKNOWLEDGED_POINTS;
}
