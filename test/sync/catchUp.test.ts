import { expect, test, vi } from 'vitest';
import { drawStroke, drawStrokes, getVisibleIds } from './support/drawing';
import { flushMicrotasks, startMemoryRoom } from './support/memoryDevice';

/** The host draws a stroke whose broadcasts never reach the guest, although its connection stays up. */
async function loseBroadcasts() {
  const room = await startMemoryRoom();
  const deliverBroadcast = vi.spyOn(room.guest.connection, 'deliverBroadcast').mockReturnValue();
  const missedId = drawStroke(room.host.session);
  await flushMicrotasks();
  deliverBroadcast.mockRestore();
  return { ...room, missedId };
}

test('consecutive revs need no fetch', async () => {
  const { host, guest } = await startMemoryRoom();

  for (const { session } of [host, guest, host]) {
    drawStrokes(session, 2);
    session.undo();
    await flushMicrotasks();
  }

  expect(getVisibleIds(guest.session)).toHaveLength(2);
  expect(host.fetchStrokePage).not.toHaveBeenCalled();
  expect(guest.fetchStrokePage).not.toHaveBeenCalled();
});

test('a gap in the revs is fetched', async () => {
  const { host, guest, missedId } = await loseBroadcasts();

  const nextId = drawStroke(host.session);
  await flushMicrotasks();

  expect(getVisibleIds(guest.session)).toEqual([missedId, nextId]);
});

test('a room:update with a higher rev starts a catch-up', async () => {
  const { server, guest, missedId } = await loseBroadcasts();

  guest.connection.deliverBroadcast('room:update', server.getRoom('right'));
  await flushMicrotasks();

  expect(getVisibleIds(guest.session)).toEqual([missedId]);
});

test('resync starts a catch-up', async () => {
  const { guest, missedId } = await loseBroadcasts();

  guest.client.resync();
  await flushMicrotasks();

  expect(getVisibleIds(guest.session)).toEqual([missedId]);
});

test('a failed fetch is retried', async () => {
  const { guest, missedId } = await loseBroadcasts();
  guest.fetchStrokePage.mockRejectedValueOnce(new Error('503')).mockRejectedValueOnce(new Error('503'));

  guest.client.resync();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(guest.fetchStrokePage).toHaveBeenCalledTimes(3);
  expect(getVisibleIds(guest.session)).toEqual([missedId]);
});

test('after a failure, the rest of that catch-up asks for smaller pages', async () => {
  const { host, guest } = await startMemoryRoom();
  guest.fetchStrokePage.mockRejectedValueOnce(new Error('Timeout'));

  for (const strokeCount of [150, 1]) {
    await guest.setOnline(false);
    drawStrokes(host.session, strokeCount);
    await flushMicrotasks();
    await guest.setOnline(true);
    await vi.advanceTimersByTimeAsync(1_000);
  }

  expect(guest.fetchStrokePage.mock.calls.map(([, , limit]) => limit)).toEqual([1_000, 100, 100, 1_000]);
});

test('the progress rises page by page and ends as null', async () => {
  const { host, guest } = await startMemoryRoom();
  await guest.setOnline(false);
  drawStrokes(host.session, 400);
  await flushMicrotasks();
  const progressValues = new Set<number | null>();
  guest.session.state.subscribe(({ catchUpProgress }) => progressValues.add(catchUpProgress));

  await guest.setOnline(true);

  expect([...progressValues].filter((value) => value !== null)).toEqual([0, 0.25, 0.5, 0.75]);
  expect(guest.session.state.getState().catchUpProgress).toBeNull();
});

test('the load status is loading from the new connection until the copy has caught up', async () => {
  const { guest, missedId } = await loseBroadcasts();
  await guest.setOnline(false);
  const incompleteStatuses = new Set<string>();
  guest.session.state.subscribe(({ loadStatus }) => {
    if (!getVisibleIds(guest.session).includes(missedId)) incompleteStatuses.add(loadStatus);
  });

  guest.connection.setStatus('connected');
  expect(guest.session.state.getState().loadStatus).toBe('loading');
  await flushMicrotasks();

  expect([...incompleteStatuses]).toEqual(['loading']);
  expect(guest.session.state.getState().loadStatus).toBe('complete');
});

test('the load status is retrying while requests fail', async () => {
  const { guest } = await loseBroadcasts();
  guest.fetchStrokePage.mockRejectedValueOnce(new Error('503'));

  guest.client.resync();
  await flushMicrotasks();
  expect(guest.session.state.getState().loadStatus).toBe('retrying');

  await vi.advanceTimersByTimeAsync(1_000);
  expect(guest.session.state.getState().loadStatus).toBe('complete');
});

test('the load status is incomplete after a disconnect during a catch-up', async () => {
  const { guest } = await loseBroadcasts();
  guest.fetchStrokePage.mockReturnValue(new Promise(() => {}));
  guest.client.resync();
  await flushMicrotasks();

  await guest.setOnline(false);

  expect(guest.session.state.getState().loadStatus).toBe('incomplete');
});

test('the load status is complete offline if no change is known to be missing', async () => {
  const { guest } = await startMemoryRoom();

  await guest.setOnline(false);

  expect(guest.session.state.getState().loadStatus).toBe('complete');
});

test('after a restart only the revs above the stored cursor are fetched', async () => {
  const { server, host, guest } = await startMemoryRoom();
  drawStrokes(host.session, 5);
  await flushMicrotasks();
  await guest.setOnline(false);
  drawStroke(host.session);

  const restartedGuest = await guest.restart({ isOnline: true });

  expect(restartedGuest.fetchStrokePage.mock.calls).toEqual([[server.code, 5, 1_000]]);
  expect(getVisibleIds(restartedGuest.session)).toHaveLength(6);
});
