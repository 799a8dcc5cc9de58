import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createBatchScheduler } from './batchScheduler';

it('runs a batch in order, before the ticks that its callbacks request', async () => {
  const scheduleCallback = createBatchScheduler();
  const calls: string[] = [];
  scheduleCallback(() => {
    calls.push('first');
    process.nextTick(() => calls.push('tick'));
  });
  scheduleCallback(() => calls.push('second'));
  expect(calls).toEqual([]);
  await waitForImmediate();
  expect(calls).toEqual(['first', 'second', 'tick']);
});

it('runs a callback that is scheduled during a batch in the next batch', async () => {
  const scheduleCallback = createBatchScheduler();
  const callback = vi.fn();
  scheduleCallback(() => scheduleCallback(callback));
  await waitForImmediate();
  expect(callback).not.toHaveBeenCalled();
  await waitForImmediate();
  expect(callback).toHaveBeenCalledOnce();
});
