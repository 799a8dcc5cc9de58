import { expect, test, vi } from 'vitest';
import { beginTestStroke, drawStroke, getLiveIds, getVisibleIds } from './support/drawing';
import { flushMicrotasks, startMemoryDevice, startMemoryRoom } from './support/memoryDevice';
import type { MemoryStorage } from './support/memoryStorage';

const WRITE_DELAY_MS = 100;

function delayWrites(storage: MemoryStorage) {
  const writeEntries = storage.writeEntries.bind(storage);
  vi.spyOn(storage, 'writeEntries').mockImplementation(async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
    await writeEntries(entries);
  });
}

test('a change is sent after its outbox write', async () => {
  const { server, host } = await startMemoryRoom();
  delayWrites(host.storage);
  const id = drawStroke(host.session);

  await vi.advanceTimersByTimeAsync(WRITE_DELAY_MS - 1);
  expect(server.strokes.has(id)).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(server.strokes.has(id)).toBe(true);
});

test("the next live stroke reaches the partner during the previous stroke's write", async () => {
  const { host, guest } = await startMemoryRoom();
  delayWrites(host.storage);

  const ids = [drawStroke(host.session), beginTestStroke(host.session).id];
  await flushMicrotasks();

  expect(getLiveIds(guest.session)).toEqual(ids);
});

test("a disconnect during the previous stroke's write keeps the paint order", async () => {
  const { host, guest } = await startMemoryRoom();
  delayWrites(host.storage);
  const ids = [drawStroke(host.session), drawStroke(host.session)];
  await flushMicrotasks();

  host.connection.reconnect();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(getVisibleIds(guest.session)).toEqual(ids);
});

test('a live stroke does not overtake a stroke that was never streamed', async () => {
  const { host, guest } = await startMemoryRoom();
  delayWrites(host.storage);
  host.connection.reconnect();
  drawStroke(host.session);
  await flushMicrotasks();

  beginTestStroke(host.session);
  await flushMicrotasks();

  expect(getLiveIds(guest.session)).toEqual([]);
});

test('a new stroke does not overtake older entries whose read failed', async () => {
  const { server, host, guest } = await startMemoryRoom();
  const otherTab = await startMemoryDevice(server, 'left', { items: host.storage.items, isOnline: false });
  const olderId = drawStroke(otherTab.session);
  await host.setOnline(false);
  await vi.advanceTimersByTimeAsync(1);
  vi.spyOn(host.storage, 'getEntries').mockRejectedValueOnce(new Error('SQLITE_BUSY'));

  await host.setOnline(true);
  const newerId = drawStroke(host.session);
  await vi.advanceTimersByTimeAsync(1_000);

  expect(getVisibleIds(guest.session)).toEqual([olderId, newerId]);
});

test('strokes are sent even if the outbox stays unreadable', async () => {
  const { host, guest } = await startMemoryRoom();
  vi.spyOn(host.storage, 'getEntries').mockRejectedValue(new Error('SQLITE_CORRUPT'));
  host.connection.reconnect();

  const id = drawStroke(host.session);
  await vi.advanceTimersByTimeAsync(8_000);

  expect(getVisibleIds(guest.session)).toEqual([id]);
});
