/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests made before a run starts
 * share it. The returned promise settles with a run that started after the request.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return function requestRun() {
    if (queuedRun === null) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      lastRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
