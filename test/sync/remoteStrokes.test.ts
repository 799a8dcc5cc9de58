import { expect, test, vi } from 'vitest';
import { beginTestStroke, getLiveIds, getVisibleIds } from './support/drawing';
import { flushMicrotasks, startMemoryDevice, startMemoryRoom } from './support/memoryDevice';

/** The host is mid-stroke, and the guest has just received every point. */
async function startLiveStroke() {
  const room = await startMemoryRoom();
  const stroke = beginTestStroke(room.host.session, 3);
  await vi.advanceTimersByTimeAsync(50);
  return { ...room, ...stroke };
}

test('a stroke without new points is displayed as done after 10 s', async () => {
  const { guest, content } = await startLiveStroke();

  await vi.advanceTimersByTimeAsync(9_999);
  expect(guest.session.getLiveStrokes()).toMatchObject([{ isStalled: false }]);
  expect(guest.session.state.getState().partnerBrush).toBe('marker');

  await vi.advanceTimersByTimeAsync(1);
  expect(guest.session.getLiveStrokes()).toMatchObject([{ isStalled: true, content }]);
  expect(guest.session.state.getState().partnerBrush).toBeNull();
});

test('a stalled stroke resumes with the next point', async () => {
  const { guest, writer, content } = await startLiveStroke();
  await vi.advanceTimersByTimeAsync(10_000);

  writer.addPoint(400, 300, 10_100);
  await vi.advanceTimersByTimeAsync(50);

  expect(guest.session.getLiveStrokes()).toMatchObject([{ isStalled: false, content, tipX: 400, tipY: 300 }]);
  expect(guest.session.state.getState().partnerBrush).toBe('marker');
});

test('a stroke whose author is killed is kept as far as it got, and can be undone', async () => {
  const { host, guest, content } = await startLiveStroke();

  const restartedHost = await host.restart({ isOnline: true });
  expect(getLiveIds(guest.session)).toEqual([]);
  expect(guest.session.state.getState().strokes.left).toMatchObject([content]);

  restartedHost.session.undo();
  await flushMicrotasks();
  expect(getVisibleIds(guest.session)).toEqual([]);
});

test("the account's other device shows the live stroke, but not as the partner's", async () => {
  const { server, content } = await startLiveStroke();

  const tablet = await startMemoryDevice(server, 'left');

  expect(tablet.session.getLiveStrokes()).toMatchObject([{ content }]);
  expect(tablet.session.state.getState().partnerBrush).toBeNull();
});

test('a stroke that was cancelled during an outage is removed after the reconnect', async () => {
  const { guest, writer, id } = await startLiveStroke();
  await guest.setOnline(false);
  writer.cancel();
  await flushMicrotasks();
  expect(getLiveIds(guest.session)).toEqual([id]);

  await guest.setOnline(true);
  await vi.advanceTimersByTimeAsync(1_000);

  expect(getLiveIds(guest.session)).toEqual([]);
});

test('a stroke whose cancel was lost is removed soon after it stalls', async () => {
  const { guest, writer } = await startLiveStroke();
  vi.spyOn(guest.connection, 'deliverBroadcast').mockReturnValueOnce();
  writer.cancel();

  await vi.advanceTimersByTimeAsync(10_000);
  expect(getLiveIds(guest.session)).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(getLiveIds(guest.session)).toEqual([]);
});

test('a stroke whose finger rests stays displayed as done', async () => {
  const { guest, content } = await startLiveStroke();

  await vi.advanceTimersByTimeAsync(35_000);

  expect(guest.session.getLiveStrokes()).toMatchObject([{ isStalled: true, content }]);
});

test('a stroke that the server never stored is removed once its author is offline', async () => {
  const { guest, id } = await startLiveStroke();
  const presence = { zone: 'left', online: false, lastSeen: new Date().toISOString(), graceMs: 5_000 };
  guest.connection.deliverBroadcast('presence', presence);

  await vi.advanceTimersByTimeAsync(5_000);
  expect(getLiveIds(guest.session)).toEqual([id]);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(getLiveIds(guest.session)).toEqual([]);
});

test('a stroke stays live through a resync', async () => {
  const { guest, id } = await startLiveStroke();
  const liveCounts = new Set<number>();
  guest.session.onLiveStrokesChange(() => liveCounts.add(guest.session.getLiveStrokes().length));

  guest.client.resync();
  await vi.advanceTimersByTimeAsync(5_000);

  expect(liveCounts).toEqual(new Set([1]));
  expect(getLiveIds(guest.session)).toEqual([id]);
});

test('a stroke that grew during an outage is complete after the reconnect', async () => {
  const { guest, writer, content } = await startLiveStroke();
  await guest.setOnline(false);
  writer.addPoint(400, 300, 100);
  await vi.advanceTimersByTimeAsync(50);

  await guest.setOnline(true);

  expect(guest.session.getLiveStrokes()).toMatchObject([{ content }]);
});

test('a batch that overlaps known points adds only the new ones', async () => {
  const { guest, id, content } = await startLiveStroke();

  guest.connection.deliverBroadcast('stroke:points', { id, from: 0, points: [...content.points, 1, 2, 3] });
  await flushMicrotasks();

  expect(guest.session.getLiveStrokes()[0]!.content.points).toEqual([...content.points, 1, 2, 3]);
});

test('a batch that follows a lost batch is ignored', async () => {
  const { guest, id, content } = await startLiveStroke();

  guest.connection.deliverBroadcast('stroke:points', { id, from: 4, points: [900, 900, 200] });
  await flushMicrotasks();

  expect(guest.session.getLiveStrokes()).toMatchObject([{ content }]);
});

test('a start that arrives after the end does not make the stroke live again', async () => {
  const { server, guest, writer, id, content } = await startLiveStroke();
  writer.finish();
  await flushMicrotasks();

  guest.connection.deliverBroadcast('stroke:start', { ...content, code: server.code });
  await flushMicrotasks();

  expect(getLiveIds(guest.session)).toEqual([]);
  expect(getVisibleIds(guest.session)).toEqual([id]);
});

test("a repeated start of the device's own stroke is ignored", async () => {
  const { server, host, id, content } = await startLiveStroke();

  host.connection.deliverBroadcast('stroke:start', { ...content, code: server.code });
  await flushMicrotasks();

  expect(getLiveIds(host.session)).toEqual([id]);
});

test('a broadcast for another room is ignored', async () => {
  const { guest, id } = await startLiveStroke();

  guest.connection.deliverBroadcast('stroke:cancel', { code: 'red-fox-42', id });
  await flushMicrotasks();

  expect(getLiveIds(guest.session)).toEqual([id]);
});

test('closing the clients mid-stroke leaves no timer running', async () => {
  const { host, guest, writer } = await startLiveStroke();
  writer.addPoint(1, 1, 100);

  await guest.client.close();
  await host.client.close();

  expect(vi.getTimerCount()).toBe(0);
});
