/** A one-shot timer with at most one pending callback. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | undefined;

  /** Schedules `callback`, replacing the pending one. */
  start(delayMs: number, callback: () => void): void {
    this.stop();
    this.handle = setTimeout(callback, delayMs);
  }

  stop(): void {
    clearTimeout(this.handle);
  }
}
