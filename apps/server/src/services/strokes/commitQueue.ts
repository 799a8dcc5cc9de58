import { setTimeout as sleep } from 'node:timers/promises';
import type { Session } from '../../auth/sessions';
import { isStatementError, LOCK_TIMEOUT_MS, type Database } from '../../db/database';
import { createCoalescedTask } from '../../lib/coalescedTask';
import { RequestError } from '../../lib/errors';
import { groupBy } from '../../lib/groupBy';
import type { Metrics } from '../../lib/metrics';
import { commitChanges, type ChangeRequest } from './commit';
import type { ChangeResult, StrokeChange } from './types';

const MAX_BATCH_SIZE = 256;
const GROUP_COMMIT_DELAY_MS = 50;
const LOCK_RETRY_DELAY_MS = 10;

/** One socket. Its changes are stored in the order submitted. */
type Sender = { readonly session: Session };

type QueuedChange = ChangeRequest & {
  sender: Sender;
  /** Set when the change is first skipped because of a locked room. */
  lockDeadline?: number;
  resolve: (result: ChangeResult) => void;
  reject: (error: unknown) => void;
};

/** Stores the stroke changes of all of this process's sockets, many per transaction. */
export class StrokeCommitQueue {
  private queue: QueuedChange[] = [];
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
      if (outcomes.size < batch.length) await this.requeueChanges(batch.filter((entry) => !outcomes.has(entry)));
    } catch (error) {
      await this.isolateFault(batch, error);
    }
  }

  /** Moves all changes of the skipped users behind everyone else's, in order, so that they cannot fill every batch. */
  private async requeueChanges(skippedEntries: QueuedChange[]): Promise<void> {
    const now = performance.now();
    for (const entry of skippedEntries) {
      entry.lockDeadline ??= now + LOCK_TIMEOUT_MS;
      if (now > entry.lockDeadline)
        this.faultBySender.set(entry.sender, new Error('Timed out waiting for a room lock'));
    }
    const userIds = new Set(skippedEntries.map(({ session }) => session.userId));
    const isBlocked = ({ session }: QueuedChange) => userIds.has(session.userId);
    this.queue = [
      ...this.queue.filter((entry) => !isBlocked(entry)),
      ...skippedEntries,
      ...this.queue.filter(isBlocked),
    ];
    await sleep(LOCK_RETRY_DELAY_MS);
  }

  /** Bisects a rejected batch by sender, one transaction at a time, so that a bad write fails no other sender. */
  private async isolateFault(batch: QueuedChange[], error: unknown): Promise<void> {
    const senderBatches = [...groupBy(batch, (entry) => entry.sender).values()];
    if (senderBatches.length > 1 && isStatementError(error)) {
      const middleIndex = Math.floor(senderBatches.length / 2);
      await this.commitBatch(senderBatches.slice(0, middleIndex).flat());
      await this.commitBatch(senderBatches.slice(middleIndex).flat());
      return;
    }
    for (const entry of batch) {
      this.faultBySender.set(entry.sender, error);
      entry.reject(error);
    }
  }
}
