import type { ScheduleCallback } from '../lib/batchScheduler';

/** A hand produces about 20 events a second. Events above this rate are delayed, never dropped. */
const MAX_EVENTS_PER_WINDOW = 500;
const RATE_WINDOW_MS = 100;
/** Stroke changes overlap up to this count, so that a long queue shares commits. They are stored in order. */
const MAX_PENDING_EVENTS = 100;
/** Above either limit the transport is paused, and TCP's flow control slows the sender. */
const MAX_QUEUED_EVENTS = 10_000;
const MAX_QUEUED_BYTES = 4 * 1024 * 1024;

/** These change which room is watched, so the events after them wait for their completion. */
const BLOCKING_EVENT_NAMES = new Set(['room:join', 'room:leave']);

export type ReceivedEvent = { name: string; payload: unknown; acknowledge?: (acknowledgement: object) => void };

type Transport = { pause(): void; resume(): void };
export type Dispatch = (event: ReceivedEvent) => Promise<void> | void;

/** Dispatches one socket's events in the order received, at a bounded rate and with bounded memory. */
export class Inbox {
  private readonly queue: ReceivedEvent[] = [];
  /** Received since the queue was last empty, which is an upper bound of its size. */
  private receivedBytes = 0;
  private pendingCount = 0;
  private isBlocked = false;
  private isPaused = false;
  private isClosed = false;
  private windowStartTime = 0;
  private windowEventCount = 0;
  private windowTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly transport: Transport,
    private readonly scheduleDispatch: ScheduleCallback,
    private readonly dispatch: Dispatch,
  ) {}

  countReceivedBytes(byteCount: number): void {
    this.receivedBytes += byteCount;
  }

  enqueueEvent(event: ReceivedEvent): void {
    if (this.isClosed) return;
    this.queue.push(event);
    // An earlier event in the queue is already waiting for the scheduler, a completion or the rate limit.
    if (this.queue.length === 1) this.scheduleDispatch(() => this.dispatchQueuedEvents());
    this.updateBackpressure();
  }

  /** Drops the queued events and ignores further ones. None of them was acknowledged, so the device resends them. */
  close(): void {
    this.isClosed = true;
    this.queue.length = 0;
    clearTimeout(this.windowTimer);
    this.updateBackpressure();
  }

  /** Dispatches as many events as the limits allow. */
  dispatchQueuedEvents(): void {
    while (this.queue[0] && !this.isBlocked && this.pendingCount < MAX_PENDING_EVENTS && this.consumeRateLimit()) {
      const event = this.queue[0];
      this.queue.shift();
      const completion = this.dispatch(event);
      if (completion) void this.trackCompletion(completion, BLOCKING_EVENT_NAMES.has(event.name));
    }
    this.updateBackpressure();
  }

  private async trackCompletion(completion: Promise<void>, isBlocking: boolean): Promise<void> {
    this.pendingCount += 1;
    if (isBlocking) this.isBlocked = true;
    await completion;
    if (isBlocking) this.isBlocked = false;
    this.pendingCount -= 1;
    this.dispatchQueuedEvents();
  }

  /** Returns false, and schedules another attempt, if the current window is exhausted. */
  private consumeRateLimit(): boolean {
    if (this.windowEventCount === MAX_EVENTS_PER_WINDOW) {
      const remainingMs = this.windowStartTime + RATE_WINDOW_MS - performance.now();
      if (remainingMs > 0) {
        clearTimeout(this.windowTimer);
        this.windowTimer = setTimeout(() => this.dispatchQueuedEvents(), remainingMs);
        return false;
      }
      this.windowEventCount = 0;
    }
    if (this.windowEventCount === 0) this.windowStartTime = performance.now();
    this.windowEventCount += 1;
    return true;
  }

  private updateBackpressure(): void {
    if (this.queue.length === 0) {
      this.receivedBytes = 0;
      if (this.isPaused) this.transport.resume();
      this.isPaused = false;
    } else if (!this.isPaused && (this.queue.length > MAX_QUEUED_EVENTS || this.receivedBytes > MAX_QUEUED_BYTES)) {
      this.transport.pause();
      this.isPaused = true;
    }
  }
}
