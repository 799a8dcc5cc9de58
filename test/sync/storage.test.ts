import { expect, test, vi } from 'vitest';
import { beginTestStroke, drawStroke, drawStrokes, getVisibleIds } from './support/drawing';
import { flushMicrotasks, startMemoryRoom } from './support/memoryDevice';

const SEGMENT_PREFIX = 'room/blue-owl-17/segment/';

const killCases = [true, false].flatMap((isRoomOpen) =>
  [0, 1, 2, 3, 4].map((writeCount) => ({ isRoomOpen, writeCount })),
);

test.each(killCases)(
  'a kill after $writeCount writes of a drain keeps every stroke in the offline picture (room open: $isRoomOpen)',
  async ({ isRoomOpen, writeCount }) => {
    const { host } = await startMemoryRoom();
    await host.setOnline(false);
    const ids = drawStrokes(host.session, 150);
    if (!isRoomOpen) host.session.close();
    await flushMicrotasks();

    host.storage.remainingWriteCount = writeCount;
    await host.setOnline(true);
    const restartedHost = await host.restart({ isOnline: false });

    expect(getVisibleIds(restartedHost.session)).toEqual(ids);
  },
);

test('a storage failure is reported once, and the strokes are still sent', async () => {
  const { host, guest } = await startMemoryRoom();
  await host.setOnline(false);
  host.storage.remainingWriteCount = 0;

  const ids = drawStrokes(host.session, 3);
  host.session.undo();
  await flushMicrotasks();
  await host.setOnline(true);

  expect(host.errors).toMatchObject([{ code: 'storage_failed' }]);
  expect(getVisibleIds(guest.session)).toEqual(ids.slice(0, 2));
});

/** The host is offline and has drawn a stroke whose outbox write failed. The storage works again. */
async function failOutboxWrite() {
  const { host } = await startMemoryRoom();
  await host.setOnline(false);
  host.storage.remainingWriteCount = 0;
  const unsavedId = drawStroke(host.session);
  await flushMicrotasks();
  host.storage.remainingWriteCount = Infinity;
  return { host, unsavedId };
}

test('an entry whose write failed is stored with the next one', async () => {
  const { host, unsavedId } = await failOutboxWrite();

  const nextId = drawStroke(host.session);
  await flushMicrotasks();
  const restartedHost = await host.restart({ isOnline: false });

  expect(getVisibleIds(restartedHost.session)).toEqual([unsavedId, nextId]);
});

test('an entry whose write failed is stored without a further change', async () => {
  const { host, unsavedId } = await failOutboxWrite();

  await vi.runOnlyPendingTimersAsync();
  const restartedHost = await host.restart({ isOnline: false });

  expect(getVisibleIds(restartedHost.session)).toEqual([unsavedId]);
});

test('an entry whose write failed is stored on close', async () => {
  const { host, unsavedId } = await failOutboxWrite();

  await host.client.close();
  const restartedHost = await host.restart({ isOnline: false });

  expect(getVisibleIds(restartedHost.session)).toEqual([unsavedId]);
});

test('a write that keeps failing is not retried after close', async () => {
  const { host } = await failOutboxWrite();
  host.storage.remainingWriteCount = 0;

  await host.client.close();
  await vi.runOnlyPendingTimersAsync();

  expect(vi.getTimerCount()).toBe(0);
});

test('an undo whose deletion failed does not outlive its redo on disk', async () => {
  const { host, guest } = await startMemoryRoom();
  const id = drawStroke(host.session);
  await host.setOnline(false);
  host.session.undo();
  await flushMicrotasks();
  host.storage.remainingWriteCount = 0;
  await host.setOnline(true);

  host.storage.remainingWriteCount = Infinity;
  host.session.redo();
  await flushMicrotasks();
  await host.restart({ isOnline: true });

  expect(getVisibleIds(guest.session)).toEqual([id]);
});

/** The guest has received three strokes, and the write of the second one's segment failed. */
async function failSegmentWrite() {
  const { host, guest } = await startMemoryRoom();
  const ids = [];
  for (const remainingWriteCount of [Infinity, 0, Infinity]) {
    guest.storage.remainingWriteCount = remainingWriteCount;
    ids.push(drawStroke(host.session));
    await flushMicrotasks();
  }
  return { guest, ids };
}

test('a stroke whose segment could not be written is fetched again after a restart', async () => {
  const { guest, ids } = await failSegmentWrite();

  const restartedGuest = await guest.restart({ isOnline: true });

  expect(getVisibleIds(restartedGuest.session)).toEqual(ids);
});

test('a copy with a gap in its revs opens offline as incomplete', async () => {
  const { guest } = await failSegmentWrite();

  const restartedGuest = await guest.restart({ isOnline: false });

  expect(restartedGuest.session.state.getState().loadStatus).toBe('incomplete');
});

test.each([
  ['truncated', (text: string) => text.slice(0, -5)],
  ['of another version', (text: string) => text.replace('"version":1', '"version":2')],
  ['missing its points', (text: string) => text.replace('"points"', '"dots"')],
])('a segment that is %s is fetched again', async (_description, corruptText) => {
  const { host, guest } = await startMemoryRoom();
  for (let index = 0; index < 3; index++) {
    drawStroke(host.session);
    await flushMicrotasks();
  }
  const [key, text] = (await guest.storage.getEntries(SEGMENT_PREFIX))[0]!;
  guest.storage.items.set(key, corruptText(text));

  const restartedGuest = await guest.restart({ isOnline: true });

  expect(getVisibleIds(restartedGuest.session)).toEqual(getVisibleIds(host.session));
  expect(restartedGuest.storage.items.has(key)).toBe(false);
});

test('an unreadable room record costs no unsent stroke', async () => {
  const { host, guest } = await startMemoryRoom();
  const storedId = drawStroke(host.session);
  await flushMicrotasks();
  await host.setOnline(false);
  const unsentId = drawStroke(host.session);
  await flushMicrotasks();
  host.storage.items.set('room/blue-owl-17/room', '');

  const restartedHost = await host.restart({ isOnline: true });

  expect(getVisibleIds(restartedHost.session)).toEqual([storedId, unsentId]);
  expect(getVisibleIds(guest.session)).toEqual([storedId, unsentId]);
});

test('an unreadable outbox entry is reported and deleted, and the others are sent', async () => {
  const { host, guest } = await startMemoryRoom();
  await host.setOnline(false);
  const ids = drawStrokes(host.session, 3);
  await flushMicrotasks();
  const [key] = (await host.storage.getEntries('outbox/')).find(([, text]) => text.includes(ids[0]!))!;
  host.storage.items.set(key, '{"version":1,"da');

  const restartedHost = await host.restart({ isOnline: true });

  expect(getVisibleIds(guest.session)).toEqual(ids.slice(1));
  expect(restartedHost.errors).toMatchObject([{ code: 'outbox_entry_unreadable' }]);
  expect(restartedHost.storage.getKeys('outbox/')).toEqual([]);
});

test('an outbox entry of a later version is left for the release that wrote it', async () => {
  const { host } = await startMemoryRoom();
  host.storage.items.set('outbox/later', '{"version":2,"data":{}}');

  const restartedHost = await host.restart({ isOnline: true });

  expect(restartedHost.errors).toEqual([]);
  expect(restartedHost.storage.getKeys('outbox/')).toEqual(['outbox/later']);
});

test('strokes saved one by one are merged into a few segments that need no fetch', async () => {
  const { host } = await startMemoryRoom();
  const ids = [];
  for (let index = 0; index < 1_000; index++) {
    ids.push(drawStroke(host.session));
    await flushMicrotasks();
  }

  const restartedHost = await host.restart({ isOnline: true });

  expect(restartedHost.storage.getKeys(SEGMENT_PREFIX).length).toBeLessThan(40);
  expect(restartedHost.fetchStrokePage).not.toHaveBeenCalled();
  expect(getVisibleIds(restartedHost.session)).toEqual(ids);
});

test('repeated undo and redo of a long stroke does not grow the disk', async () => {
  const { host } = await startMemoryRoom();
  drawStroke(host.session, 5_000);
  await flushMicrotasks();
  const measureBytes = () => [...host.storage.items.values()].join('').length;
  const initialBytes = measureBytes();

  for (let index = 0; index < 100; index++) {
    host.session.undo();
    host.session.redo();
    await flushMicrotasks();
  }

  expect(measureBytes()).toBeLessThan(4 * initialBytes);
});

test('close saves the stroke in progress', async () => {
  const { host } = await startMemoryRoom();
  const { id } = beginTestStroke(host.session);

  await host.client.close();
  const restartedHost = await host.restart({ isOnline: false });

  expect(getVisibleIds(restartedHost.session)).toEqual([id]);
});

test('nothing is written after close', async () => {
  const { server, host } = await startMemoryRoom();
  await host.client.close();
  host.storage.items.clear();

  await host.client.saveRoom(server.getRoom('left'));
  await flushMicrotasks();

  expect(host.storage.getKeys('')).toEqual([]);
});
