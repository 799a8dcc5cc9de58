import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createCoalescedTask } from './coalescedTask';

it('serves all requests made during a run with one further run', async () => {
  const events: string[] = [];
  const requestRun = createCoalescedTask(async () => {
    events.push('start');
    await waitForImmediate();
    events.push('end');
  });
  const firstRun = requestRun();
  await Promise.resolve();
  await Promise.all([firstRun, requestRun(), requestRun()]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('runs again after a failure', async () => {
  const requestRun = createCoalescedTask(vi.fn().mockRejectedValueOnce(new Error('failure')));
  await expect(requestRun()).rejects.toThrow('failure');
  await expect(requestRun()).resolves.toBeUndefined();
});
