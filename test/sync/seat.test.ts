import { ERROR_MESSAGES } from '@halfsies/shared';
import { expect, test, vi } from 'vitest';
import { drawStroke, drawStrokes, getVisibleIds, MARKER } from './support/drawing';
import { flushMicrotasks, startMemoryRoom } from './support/memoryDevice';

/** The guest has a stored, an undone and an unsent stroke when another device leaves for good and joins again. */
async function replaceGuestSeat() {
  const room = await startMemoryRoom();
  const [storedId] = drawStrokes(room.guest.session, 2);
  room.guest.session.undo();
  await flushMicrotasks();
  await room.guest.setOnline(false);
  drawStrokes(room.guest.session, 2);
  room.guest.session.undo();
  room.server.seats.right = 'second-seat';
  return { ...room, storedId };
}

test("a new seat keeps the earlier seat's stored strokes but cannot undo or redo them", async () => {
  const { guest, storedId } = await replaceGuestSeat();

  await guest.setOnline(true);

  expect(getVisibleIds(guest.session, 'right')).toEqual([storedId]);
  expect(guest.session.state.getState()).toMatchObject({ canUndo: false, canRedo: false });
});

test("a new seat discards the earlier seat's outbox entries", async () => {
  const { server, guest } = await replaceGuestSeat();

  await guest.client.saveRoom(server.getRoom('right'));
  await flushMicrotasks();

  expect(guest.client.state.getState().pendingCount).toBe(0);
  expect(guest.storage.getKeys('')).toEqual([`room/${server.code}/room`]);
});

test('a page that was requested from the earlier seat is discarded', async () => {
  const { server, host, guest } = await startMemoryRoom();
  drawStroke(guest.session);
  await flushMicrotasks();
  await guest.setOnline(false);
  drawStroke(host.session);
  await flushMicrotasks();
  guest.fetchStrokePage.mockImplementationOnce(async () => {
    const page = server.getStrokePage('right', 0);
    server.seats.right = 'second-seat';
    await guest.client.saveRoom(server.getRoom('right'));
    return page;
  });

  await guest.setOnline(true);
  await vi.runOnlyPendingTimersAsync();

  expect(getVisibleIds(guest.session, 'right')).toHaveLength(1);
  expect(guest.session.state.getState().canUndo).toBe(false);
});

test('strokes fetched without opening the room cannot be undone from a later seat', async () => {
  const { server, guest } = await startMemoryRoom();
  const id = drawStroke(guest.session);
  await flushMicrotasks();
  guest.session.close();
  await guest.client.deleteRoom(server.code);
  await guest.client.loadStrokes(server.code);
  server.seats.right = 'second-seat';

  const { session } = await guest.restart({ isOnline: true });

  expect(getVisibleIds(session, 'right')).toEqual([id]);
  expect(session.state.getState().canUndo).toBe(false);
});

test('room:removed sets the error and stops drawing', async () => {
  const { server, guest } = await startMemoryRoom();

  guest.connection.deliverBroadcast('room:removed', { code: server.code, reason: 'removed_from_room' });
  await flushMicrotasks();

  expect(guest.session.state.getState().error).toEqual({
    code: 'removed_from_room',
    message: ERROR_MESSAGES.removed_from_room,
  });
  expect(guest.session.beginStroke(MARKER, 1500, 10)).toBeNull();
});

test('a refused join sets the error', async () => {
  const { guest } = await startMemoryRoom();

  const session = guest.client.openRoom('red-fox-42');
  await flushMicrotasks();

  expect(session.state.getState()).toMatchObject({ room: null, isHydrated: true, error: { code: 'not_a_member' } });
});

test('deleteRoom leaves nothing of the room on disk', async () => {
  const { server, guest } = await replaceGuestSeat();
  guest.session.close();

  await guest.client.deleteRoom(server.code);

  expect(guest.storage.getKeys('')).toEqual([]);
  expect(guest.client.state.getState().pendingCount).toBe(0);
});
