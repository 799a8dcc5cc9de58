import { MAX_POINTS_PER_STROKE } from '@halfsies/shared';
import { expect, test, vi } from 'vitest';
import { beginTestStroke, drawStrokes, getLiveIds, getVisibleIds } from './support/drawing';
import type { MemoryConnection } from './support/memoryConnection';
import { flushMicrotasks, startMemoryRoom } from './support/memoryDevice';

/** Leaves every `stroke:end` unanswered. Returns the list of their payloads. */
function blockStrokeEnds(connection: MemoryConnection) {
  const payloads: object[] = [];
  const sendRequest = connection.sendRequest.bind(connection);
  vi.spyOn(connection, 'sendRequest').mockImplementation((name, payload) =>
    name === 'stroke:end' ? new Promise(() => payloads.push(payload)) : sendRequest(name, payload),
  );
  return payloads;
}

test.each([
  { pointCount: 25, strokeCount: 150, expectedCount: 50 },
  { pointCount: MAX_POINTS_PER_STROKE, strokeCount: 10, expectedCount: 1 },
])(
  '$expectedCount strokes of $pointCount points are sent ahead of their acknowledgements',
  async ({ pointCount, strokeCount, expectedCount }) => {
    const { host } = await startMemoryRoom();
    const payloads = blockStrokeEnds(host.connection);

    const ids = drawStrokes(host.session, strokeCount, pointCount);
    await flushMicrotasks();

    expect(payloads).toMatchObject(ids.slice(0, expectedCount).map((id) => ({ id })));
  },
);

test('at 32 kbit/s, no change of a long queue waits 10 s for the link', async () => {
  const { host } = await startMemoryRoom();
  await host.setOnline(false);
  drawStrokes(host.session, 100, 200);
  const sendRequest = host.connection.sendRequest.bind(host.connection);
  const bytesPerMs = 4;
  const delaysMs: number[] = [];
  let arrivalTime = 0;
  vi.spyOn(host.connection, 'sendRequest').mockImplementation(async (name, payload) => {
    arrivalTime = Math.max(arrivalTime, Date.now()) + JSON.stringify(payload).length / bytesPerMs;
    delaysMs.push(arrivalTime - Date.now());
    await new Promise((resolve) => setTimeout(resolve, delaysMs.at(-1)));
    return sendRequest(name, payload);
  });

  await host.setOnline(true);
  await vi.runAllTimersAsync();

  expect(host.client.state.getState().pendingCount).toBe(0);
  expect(Math.max(...delaysMs)).toBeLessThan(10_000);
});

test('a live stroke is not streamed ahead of unsent entries', async () => {
  const { host } = await startMemoryRoom();
  blockStrokeEnds(host.connection);
  drawStrokes(host.session, 150);
  const sendEvent = vi.spyOn(host.connection, 'sendEvent');

  const { id } = beginTestStroke(host.session, 50);
  await vi.advanceTimersByTimeAsync(50);

  expect(getLiveIds(host.session)).toEqual([id]);
  expect(sendEvent).not.toHaveBeenCalled();
});

test('the counts report the progress of a draining queue', async () => {
  const { host } = await startMemoryRoom();
  await host.setOnline(false);
  drawStrokes(host.session, 3);
  const counts: string[] = [];
  host.client.state.subscribe(({ sentCount, pendingCount }) => counts.push(`${sentCount}+${pendingCount}`));

  await host.setOnline(true);

  expect(counts).toEqual(['0+3', '1+2', '2+1', '0+0']);
});

test("hasUnsentChanges ignores another room's entries", async () => {
  const { host } = await startMemoryRoom();
  await host.setOnline(false);
  drawStrokes(host.session, 1);

  const otherSession = host.client.openRoom('red-fox-42');
  await flushMicrotasks();

  expect(otherSession.state.getState()).toMatchObject({ isHydrated: true, hasUnsentChanges: false });
});

test('the order survives restarts with the clock set back', async () => {
  const { host, guest } = await startMemoryRoom();
  await host.setOnline(false);
  const earlierIds = drawStrokes(host.session, 10);
  await flushMicrotasks();

  vi.setSystemTime(Date.now() - 3_600_000);
  const restartedHost = await host.restart({ isOnline: false });
  const laterIds = drawStrokes(restartedHost.session, 10);
  await flushMicrotasks();
  await restartedHost.restart({ isOnline: true });

  expect(getVisibleIds(guest.session)).toEqual([...earlierIds, ...laterIds]);
});

test('refused strokes leave the outbox and the picture, with one error, and the rest is sent', async () => {
  const { host, guest } = await startMemoryRoom();
  const refusal = { ok: false, code: 'zone_full', message: 'Full' } as const;
  vi.spyOn(host.connection, 'sendRequest').mockResolvedValueOnce(refusal).mockResolvedValueOnce(refusal);

  const ids = drawStrokes(host.session, 3);
  await flushMicrotasks();

  expect(host.errors).toEqual([{ code: 'zone_full', message: 'Full' }]);
  expect(host.storage.getKeys('outbox/')).toEqual([]);
  expect(getVisibleIds(host.session)).toEqual([ids[2]]);
  expect(getVisibleIds(guest.session)).toEqual([ids[2]]);
});

test('resync replaces a connection that reports connected but does not answer', async () => {
  const { host } = await startMemoryRoom();
  vi.spyOn(host.connection, 'sendRequest').mockReturnValueOnce(new Promise(() => {}));
  const reconnect = vi.spyOn(host.connection, 'reconnect');

  host.client.resync();
  await vi.advanceTimersByTimeAsync(3_000);

  expect(reconnect).toHaveBeenCalledOnce();
});

test('resync keeps a connection that delivers other packets while the probe is unanswered', async () => {
  const { host, guest } = await startMemoryRoom();
  vi.spyOn(host.connection, 'sendRequest').mockReturnValueOnce(new Promise(() => {}));
  const reconnect = vi.spyOn(host.connection, 'reconnect');

  host.client.resync();
  drawStrokes(guest.session, 1);
  await vi.advanceTimersByTimeAsync(3_000);

  expect(reconnect).not.toHaveBeenCalled();
});

test.each([true, false])('resync keeps a connection that answers (room open: %s)', async (isRoomOpen) => {
  const { host } = await startMemoryRoom();
  if (!isRoomOpen) host.session.close();
  const reconnect = vi.spyOn(host.connection, 'reconnect');

  host.client.resync();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(reconnect).not.toHaveBeenCalled();
});
