import { setTimeout as sleep } from 'node:timers/promises';
import type { Session } from '../../auth/sessions';
import type { Database } from '../../db/database';
import { createCoalescedTask } from '../../lib/coalescedTask';
import { RequestError } from '../../lib/errors';
import { groupBy } from '../../lib/groupBy';
import type { Metrics } from '../../lib/metrics';
import { commitChanges, type ChangeRequest } from './commit';
import type { ChangeResult, StrokeChange } from './types';

const MAX_BATCH_SIZE = 256;
const GROUP_COMMIT_DELAY_MS = 50;

/** One socket. Its changes are stored in the order submitted. */
type Sender = { readonly session: Session };

type QueuedChange = ChangeRequest & {
  sender: Sender;
  resolve: (result: ChangeResult) => void;
  reject: (error: unknown) => void;
};

/** Stores the stroke changes of all of this process's sockets, many per transaction. */
export class StrokeWriter {
  private readonly queue: QueuedChange[] = [];
  /** After a transient fault a sender's later changes fail too, so that none overtakes the failed one. */
  private readonly faultBySender = new WeakMap<Sender, unknown>();

  /** Resolves once every change submitted so far has settled. */
  readonly flushQueue = createCoalescedTask(() => this.drainQueue());

  constructor(
    private readonly db: Database,
    private readonly metrics: Metrics,
  ) {}

  /** Resolves after the commit. Rejects with a `RequestError` on a refusal, and with any other error on a fault. */
  submitChange(sender: Sender, change: StrokeChange): Promise<ChangeResult> {
    return new Promise((resolve, reject) => {
      this.queue.push({ sender, session: sender.session, change, resolve, reject });
      void this.flushQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    while (this.queue.length > 0) {
      const batch = this.takeBatch();
      if (batch.length > 0) await this.commitBatch(batch);
      // Under load, waiting makes the next batch larger. A single busy room never waits.
      const roomCount = new Set(batch.map(({ change }) => change.code)).size;
      if (roomCount > 1 && this.queue.length < MAX_BATCH_SIZE) await sleep(GROUP_COMMIT_DELAY_MS);
    }
  }

  private takeBatch(): QueuedChange[] {
    const batch: QueuedChange[] = [];
    for (const entry of this.queue.splice(0, MAX_BATCH_SIZE)) {
      if (this.faultBySender.has(entry.sender)) entry.reject(this.faultBySender.get(entry.sender));
      else batch.push(entry);
    }
    return batch;
  }

  private async commitBatch(batch: QueuedChange[]): Promise<void> {
    try {
      const stopTimer = this.metrics.commitDuration.startTimer();
      const outcomes = await commitChanges(this.db, batch);
      stopTimer();
      for (const [entry, outcome] of outcomes) {
        if (outcome instanceof RequestError) entry.reject(outcome);
        else entry.resolve(outcome);
      }
    } catch (error) {
      await this.isolateFault(batch, error);
    }
  }

  /** Retries each sender of a failed batch in its own transaction, so that a bad write fails no other sender. */
  private async isolateFault(batch: QueuedChange[], error: unknown): Promise<void> {
    const senderBatches = [...groupBy(batch, (entry) => entry.sender).values()];
    if (senderBatches.length > 1) {
      await Promise.all(senderBatches.map((senderBatch) => this.commitBatch(senderBatch)));
      return;
    }
    for (const entry of batch) {
      this.faultBySender.set(entry.sender, error);
      entry.reject(error);
    }
  }
}
