import {
  clampPointsToZone,
  countPoints,
  DEVICE_EVENT_SCHEMAS,
  forEachPoint,
  MAX_POINTS_PER_STROKE,
  MAX_POINTS_PER_ZONE,
  MAX_STROKES_PER_ZONE,
  PointEncoder,
} from '@halfsies/shared';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { beginTestStroke, drawStroke, drawStrokes, getLiveIds, getVisibleIds, MARKER } from './support/drawing';
import { flushMicrotasks, startMemoryRoom } from './support/memoryDevice';

test('a point is in the live stroke before anything is sent', async () => {
  const { host } = await startMemoryRoom();
  const writer = host.session.beginStroke(MARKER, 10, 20)!;
  const listener = vi.fn();
  host.session.onLiveStrokesChange(listener);

  writer.addPoint(15.4, 29.6, 16.2);

  expect(listener).toHaveBeenCalledOnce();
  expect(host.session.getLiveStrokes()).toMatchObject([
    { content: { points: [10, 20, 0, 5, 10, 16] }, tipX: 15, tipY: 30 },
  ]);
});

test('points cause no state update on either device', async () => {
  const { host, guest } = await startMemoryRoom();
  const { writer } = beginTestStroke(host.session);
  await flushMicrotasks();
  const listener = vi.fn();
  for (const { session } of [host, guest]) session.state.subscribe(listener);

  for (let index = 0; index < 100; index++) writer.addPoint(index, index, index * 16);
  await vi.advanceTimersByTimeAsync(50);

  expect(listener).not.toHaveBeenCalled();
});

test('a batch is sent 50 ms after the previous one', async () => {
  const { host, guest } = await startMemoryRoom();
  beginTestStroke(host.session, 4);

  await vi.advanceTimersByTimeAsync(49);
  const { points } = guest.session.getLiveStrokes()[0]!.content;
  expect(countPoints(points)).toBe(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(countPoints(points)).toBe(4);
});

test('a point sends an overdue batch without waiting for its timer', async () => {
  const { host, guest } = await startMemoryRoom();
  const { writer } = beginTestStroke(host.session, 4);
  const clock = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 50);

  writer.addPoint(200, 200, 200);
  clock.mockRestore();
  await flushMicrotasks();

  expect(countPoints(guest.session.getLiveStrokes()[0]!.content.points)).toBe(5);
});

test('a batch is sent as soon as it holds 20 points', async () => {
  const { host, guest } = await startMemoryRoom();
  const { content } = beginTestStroke(host.session, 1 + 20 + 19);
  await flushMicrotasks();

  expect(guest.session.getLiveStrokes()[0]!.content.points).toEqual(content.points.slice(0, 21 * 3));
});

test('at the point limit the line continues in a new stroke from the same point', async () => {
  const { host, guest } = await startMemoryRoom();
  drawStroke(host.session, MAX_POINTS_PER_STROKE + 2);
  await flushMicrotasks();

  const [first, second] = guest.session.state.getState().strokes.left;
  const decoder = new PointEncoder();
  decoder.appendBatch(first!.points);
  expect(decoder.pointCount).toBe(MAX_POINTS_PER_STROKE);
  expect(countPoints(second!.points)).toBe(3);
  expect(second!.points.slice(0, 3)).toEqual([decoder.lastX, decoder.lastY, 0]);
  expect(second!.points[5]).toBe(16);
});

test('any numbers produce valid events, with points inside the zone and time that never decreases', async () => {
  const { guest } = await startMemoryRoom();
  const spies = [vi.spyOn(guest.connection, 'sendEvent'), vi.spyOn(guest.connection, 'sendRequest')];
  const number = fc.oneof(fc.double(), fc.double({ min: -100, max: 2100 }), fc.constantFrom(NaN, Infinity, -Infinity));
  const style = fc.record({ brush: fc.constant(MARKER.brush), color: fc.string(), size: number, opacity: number });
  const points = fc.array(fc.tuple(number, number, number), { maxLength: 50, size: 'max' });

  const property = fc.asyncProperty(style, number, number, points, async (strokeStyle, x, y, strokePoints) => {
    const writer = guest.session.beginStroke(strokeStyle, x, y);
    for (const point of strokePoints) writer?.addPoint(...point);
    writer?.finish();
    await flushMicrotasks();

    for (const [name, payload] of spies.flatMap((spy) => spy.mock.calls.splice(0))) {
      const sentPoints = (payload as { points: number[] }).points;
      const times: number[] = [];
      forEachPoint(sentPoints, (_x, _y, time) => times.push(time));
      expect(DEVICE_EVENT_SCHEMAS[name].safeParse(payload).error).toBeUndefined();
      expect(clampPointsToZone(sentPoints, 'right')).toEqual(sentPoints);
      expect(times).toEqual(times.toSorted((first, second) => first - second));
    }
  });
  await fc.assert(property, { seed: 1 });
  expect(getVisibleIds(guest.session, 'right').length).toBeGreaterThan(50);
});

test('a cancelled stroke leaves no ink on either device', async () => {
  const { server, host, guest } = await startMemoryRoom();
  const { writer } = beginTestStroke(host.session);
  await vi.advanceTimersByTimeAsync(80);

  writer.cancel();
  await flushMicrotasks();

  expect([...getLiveIds(host.session), ...getLiveIds(guest.session), ...server.strokes.keys()]).toEqual([]);
});

test('a cancel hides the part that the server stored when the connection dropped', async () => {
  const { host, guest } = await startMemoryRoom();
  const { writer, id } = beginTestStroke(host.session);
  await flushMicrotasks();
  await host.setOnline(false);
  expect(getVisibleIds(guest.session)).toEqual([id]);

  writer.cancel();
  await host.setOnline(true);

  expect([...getVisibleIds(host.session), ...getVisibleIds(guest.session)]).toEqual([]);
});

test('a writer ignores calls after it has finished', async () => {
  const { host, guest } = await startMemoryRoom();
  const { writer } = beginTestStroke(host.session, 3);
  writer.finish();

  writer.addPoint(1, 1, 100);
  writer.cancel();
  writer.finish();
  await flushMicrotasks();

  expect(guest.session.state.getState().strokes.left.map(({ points }) => countPoints(points))).toEqual([3]);
});

test('closing the session finishes the stroke in progress', async () => {
  const { server, host } = await startMemoryRoom();
  const { content } = beginTestStroke(host.session);

  host.session.close();
  await flushMicrotasks();

  expect([...server.strokes.values()]).toMatchObject([{ ...content, status: 'done' }]);
});

test('a closed room is read-only', async () => {
  const { server, host } = await startMemoryRoom();
  drawStroke(host.session);
  await host.client.saveRoom({ ...server.getRoom('left'), status: 'closed' });

  expect(host.session.beginStroke(MARKER, 1, 1)).toBeNull();
  expect(host.session.state.getState().canUndo).toBe(false);
});

test('a full zone refuses a stroke before it is drawn, and reports why', async () => {
  const { host } = await startMemoryRoom();
  await host.setOnline(false);
  drawStrokes(host.session, MAX_POINTS_PER_ZONE / MAX_POINTS_PER_STROKE, MAX_POINTS_PER_STROKE);

  expect(host.session.beginStroke(MARKER, 1, 1)).toBeNull();
  expect(host.errors).toMatchObject([{ code: 'zone_full' }]);
});

test("undone strokes in the copy count towards the zone's stroke limit", async () => {
  const { server, host } = await startMemoryRoom();
  drawStroke(host.session);
  host.session.undo();
  await flushMicrotasks();
  const page = server.getStrokePage('left', 0);
  const strokes = Array.from({ length: MAX_STROKES_PER_ZONE - 1 }, (_, index) => ({
    ...page.strokes[0]!,
    id: `stroke-${index}`,
  }));
  host.fetchStrokePage.mockResolvedValueOnce({ ...page, strokes });
  await host.client.loadStrokes(server.code);

  const session = host.client.openRoom(server.code);
  await flushMicrotasks();

  expect(session.beginStroke(MARKER, 1, 1)).toBeNull();
  expect(host.errors).toMatchObject([{ code: 'zone_full' }]);
});
