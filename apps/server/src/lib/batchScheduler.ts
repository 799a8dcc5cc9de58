export type ScheduleCallback = (callback: () => void) => void;

/**
 * Returns a function that defers callbacks until the event loop has finished its current round of I/O. They run in
 * order in one immediate, so, unlike with `setImmediate`, no `process.nextTick` callback runs between them.
 */
export function createBatchScheduler(): ScheduleCallback {
  const callbacks: (() => void)[] = [];

  function runCallbacks(): void {
    for (const callback of callbacks.splice(0)) callback();
  }

  return function scheduleCallback(callback) {
    if (callbacks.length === 0) setImmediate(runCallbacks);
    callbacks.push(callback);
  };
}
