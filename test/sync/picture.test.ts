import type { RoomSession } from '@halfsies/sync';
import { expect, test, vi } from 'vitest';
import { beginTestStroke, drawStroke, drawStrokes, getLiveIds, getVisibleIds } from './support/drawing';
import { flushMicrotasks, startMemoryDevice, startMemoryRoom } from './support/memoryDevice';

/** Records, at every notification, how many times the stroke would be painted. */
function recordPaintCounts(session: RoomSession, strokeId: string) {
  const paintCounts = new Set<number>();
  const recordCount = () =>
    paintCounts.add([...getLiveIds(session), ...getVisibleIds(session)].filter((id) => id === strokeId).length);
  session.state.subscribe(recordCount);
  session.onLiveStrokesChange(recordCount);
  return paintCounts;
}

test.each(['host', 'guest'] as const)('the %s paints a stroke exactly once from live to stored', async (role) => {
  const room = await startMemoryRoom();
  const { writer, id } = beginTestStroke(room.host.session);
  await flushMicrotasks();
  const paintCounts = recordPaintCounts(room[role].session, id);

  writer.finish();
  await flushMicrotasks();

  expect(getVisibleIds(room[role].session)).toEqual([id]);
  expect(paintCounts).toEqual(new Set([1]));
});

test.each(['host', 'guest'] as const)('the %s paints a stroke exactly once across a reconnect', async (role) => {
  const room = await startMemoryRoom();
  const { writer, id, content } = beginTestStroke(room.host.session);
  await vi.advanceTimersByTimeAsync(50);
  const paintCounts = recordPaintCounts(room[role].session, id);

  await room.host.setOnline(false);
  await room.host.setOnline(true);
  writer.addPoint(500, 500, 100);
  await vi.advanceTimersByTimeAsync(50);
  expect(room[role].session.getLiveStrokes()).toMatchObject([{ content }]);
  writer.finish();
  await flushMicrotasks();

  expect(room[role].session.state.getState().strokes.left).toMatchObject([content]);
  expect(paintCounts).toEqual(new Set([1]));
});

test('an acknowledgement keeps the identity of the stroke lists', async () => {
  const { host } = await startMemoryRoom();
  drawStrokes(host.session, 3);
  const { strokes } = host.session.state.getState();

  await flushMicrotasks();

  expect(host.client.state.getState().pendingCount).toBe(0);
  expect(host.session.state.getState().strokes).toBe(strokes);
});

test('a new stroke replaces only its own zone list, and keeps the other stroke objects', async () => {
  const { host, guest } = await startMemoryRoom();
  drawStroke(host.session);
  drawStroke(guest.session);
  await flushMicrotasks();
  const before = host.session.state.getState().strokes;

  drawStroke(guest.session);
  await flushMicrotasks();

  const after = host.session.state.getState().strokes;
  expect(after.left).toBe(before.left);
  expect([before.right.length, after.right.length]).toEqual([1, 2]);
  expect(after.right[0]).toBe(before.right[0]);
});

test('two devices of one account end with the paint order that the server assigned', async () => {
  const { server, host } = await startMemoryRoom();
  const tablet = await startMemoryDevice(server, 'left');
  await host.setOnline(false);
  const offlineId = drawStroke(host.session);
  const onlineId = drawStroke(tablet.session);
  await flushMicrotasks();

  await host.setOnline(true);

  expect(getVisibleIds(host.session)).toEqual([onlineId, offlineId]);
  expect(getVisibleIds(tablet.session)).toEqual([onlineId, offlineId]);
});

test('unacknowledged strokes keep their order when only the later one is known to be stored', async () => {
  const { server, host } = await startMemoryRoom();
  const sendRequest = host.connection.sendRequest.bind(host.connection);
  vi.spyOn(host.connection, 'sendRequest').mockImplementation(
    (name, payload) => new Promise(() => sendRequest(name, payload)),
  );
  host.fetchStrokePage.mockRejectedValue(new Error('503'));
  const ids = drawStrokes(host.session, 2);
  await flushMicrotasks();

  const [laterStroke] = server.getStrokePage('left', 1).strokes;
  host.connection.deliverBroadcast('stroke:end', { ...laterStroke, code: server.code });
  await flushMicrotasks();

  expect(getVisibleIds(host.session)).toEqual(ids);
});

test('loadStrokes fetches a room that is not open', async () => {
  const { server, host, guest } = await startMemoryRoom();
  guest.session.close();
  const ids = drawStrokes(host.session, 250);
  await flushMicrotasks();

  const { strokes } = await guest.client.loadStrokes(server.code);

  expect(strokes.left.map(({ id }) => id)).toEqual(ids);
});

test('loadStrokes makes one request for a copy that is up to date', async () => {
  const { server, host } = await startMemoryRoom();
  drawStroke(host.session);
  await flushMicrotasks();

  await host.client.loadStrokes(server.code);

  expect(host.fetchStrokePage).toHaveBeenCalledOnce();
});

test('loadStrokes returns stored and unsent strokes while offline', async () => {
  const { server, host } = await startMemoryRoom();
  const storedId = drawStroke(host.session);
  await flushMicrotasks();
  await host.setOnline(false);
  const unsentId = drawStroke(host.session);
  host.session.close();

  const { strokes } = await host.client.loadStrokes(server.code);

  expect(strokes.left.map(({ id }) => id)).toEqual([storedId, unsentId]);
});

test('loadStrokes continues with smaller pages after a failure', async () => {
  const { server, host, guest } = await startMemoryRoom();
  guest.session.close();
  drawStrokes(host.session, 150);
  await flushMicrotasks();
  guest.fetchStrokePage.mockRejectedValueOnce(new Error('Timeout'));

  await guest.client.loadStrokes(server.code);

  expect(guest.fetchStrokePage.mock.calls.map(([, , limit]) => limit)).toEqual([1_000, 100, 100]);
});

test('loadStrokes reports the rev that it reached before a request failed', async () => {
  const { server, host, guest } = await startMemoryRoom();
  guest.session.close();
  drawStrokes(host.session, 150);
  await flushMicrotasks();
  guest.fetchStrokePage.mockResolvedValueOnce(server.getStrokePage('right', 0)).mockRejectedValue(new Error('503'));

  expect(await guest.client.loadStrokes(server.code)).toMatchObject({ rev: 100 });
});

test('the first open of a room reuses the strokes that loadStrokes fetched', async () => {
  const { server, host, guest } = await startMemoryRoom();
  const ids = drawStrokes(host.session, 2);
  guest.session.close();
  await guest.client.deleteRoom(server.code);
  await guest.client.loadStrokes(server.code);

  const restartedGuest = await guest.restart({ isOnline: true });

  expect(getVisibleIds(restartedGuest.session)).toEqual(ids);
  expect(restartedGuest.fetchStrokePage).not.toHaveBeenCalled();
});
