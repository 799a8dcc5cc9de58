import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Inbox } from './inbox';

const HANDLER_DURATION_MS = 10;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createInbox(scheduleDispatch = (callback: () => void) => callback()) {
  const transport = { pause: vi.fn(), resume: vi.fn() };
  const dispatchedPayloads: unknown[] = [];
  const inbox = new Inbox(transport, scheduleDispatch, ({ name, payload }) => {
    dispatchedPayloads.push(payload);
    if (name !== 'stroke:points') return new Promise((resolve) => setTimeout(resolve, HANDLER_DURATION_MS));
  });
  function enqueueEvents(name: string, count: number) {
    for (let index = 0; index < count; index++) inbox.enqueueEvent({ name, payload: index });
  }
  return { inbox, transport, dispatchedPayloads, enqueueEvents };
}

it('dispatches the events of one read in one scheduled callback', async () => {
  const { dispatchedPayloads, enqueueEvents } = createInbox(setImmediate);
  enqueueEvents('stroke:points', 3);
  expect(dispatchedPayloads).toEqual([]);
  expect(vi.getTimerCount()).toBe(1);
  await vi.runAllTimersAsync();
  expect(dispatchedPayloads).toEqual([0, 1, 2]);
});

it('holds back the events behind room:join until it completes', async () => {
  const { dispatchedPayloads, enqueueEvents } = createInbox();
  enqueueEvents('room:join', 1);
  enqueueEvents('stroke:points', 1);
  expect(dispatchedPayloads).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(HANDLER_DURATION_MS);
  expect(dispatchedPayloads).toHaveLength(2);
});

it('keeps at most 100 changes in progress', async () => {
  const { dispatchedPayloads, enqueueEvents } = createInbox();
  enqueueEvents('stroke:end', 250);
  expect(dispatchedPayloads).toHaveLength(100);
  await vi.advanceTimersByTimeAsync(HANDLER_DURATION_MS);
  expect(dispatchedPayloads).toHaveLength(200);
});

it('delays events above the rate limit without dropping or reordering them', async () => {
  const { dispatchedPayloads, enqueueEvents } = createInbox();
  enqueueEvents('stroke:points', 2_000);
  expect(dispatchedPayloads).toHaveLength(500);
  await vi.runAllTimersAsync();
  expect(dispatchedPayloads).toEqual([...Array(2_000).keys()]);
});

it.each([
  { eventCount: 11_000, byteCount: 0 },
  { eventCount: 1, byteCount: 5_000_000 },
])(
  'pauses the transport while $eventCount events of $byteCount bytes are queued',
  async ({ eventCount, byteCount }) => {
    const { inbox, transport, enqueueEvents } = createInbox();
    enqueueEvents('room:join', 1);
    inbox.countReceivedBytes(byteCount);
    enqueueEvents('stroke:points', eventCount);
    expect(transport.pause).toHaveBeenCalledOnce();
    expect(transport.resume).not.toHaveBeenCalled();
    await vi.runAllTimersAsync();
    expect(transport.resume).toHaveBeenCalledOnce();
  },
);

it('dispatches nothing after close', async () => {
  const { inbox, dispatchedPayloads, enqueueEvents } = createInbox();
  enqueueEvents('room:join', 2);
  inbox.close();
  enqueueEvents('stroke:points', 1);
  await vi.runAllTimersAsync();
  expect(dispatchedPayloads).toHaveLength(1);
});
