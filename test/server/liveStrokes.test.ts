import { describe, expect, it } from 'vitest';
import { createDraft } from '../support/strokes';
import { startTcpProxy } from '../support/tcpProxy';
import { createTestUser } from '../support/users';
import {
  connectDevice,
  connectWatcher,
  createActiveRoom,
  createPoints,
  runConcurrently,
  startFileServer,
  stopAfterTest,
} from './fixtures';

const server = await startFileServer();

describe('relaying', () => {
  it('relays the start and each clamped batch without storing them', async () => {
    const { host, guest } = await createActiveRoom(server);
    const draft = await host.startStroke();
    host.socket.emit('stroke:points', { id: draft.id, from: 3, points: [990, 50, 48, 50, 0, 16] });

    expect(await guest.waitForBroadcast('stroke:start')).toEqual(draft);
    expect(await guest.waitForBroadcast('stroke:points')).toEqual({
      id: draft.id,
      from: 3,
      points: [990, 50, 48, 9, 0, 16],
    });
    expect(await guest.fetchStrokes()).toEqual([]);
  });

  it('handles a start that is sent before room:join is acknowledged', async () => {
    const { code, host } = await createActiveRoom(server);
    const device = await connectDevice(host);
    device.socket.emit('room:join', { code });
    expect(await device.sendEvent('stroke:start', createDraft(host.room))).toEqual({ ok: true });
  });

  it('sends a device that joins mid-stroke all points so far', async () => {
    const { code, host, guest } = await createActiveRoom(server);
    const draft = await host.startStroke({ points: [10, 10, 0] });
    await host.sendEvent('stroke:points', { id: draft.id, from: 1, points: [30, 40, 16, 1, 1, 16] });
    const lateDevice = await connectWatcher(guest, code);
    expect(await lateDevice.waitForBroadcast('stroke:start')).toEqual({
      ...draft,
      points: [10, 10, 0, 20, 30, 16, 1, 1, 16],
    });
  });

  it('keeps a live stroke when its author joins the same room again', async () => {
    const { code, host } = await createActiveRoom(server);
    const { id } = await host.startStroke();
    await host.sendEvent('room:join', { code });
    expect(await host.sendEvent('stroke:points', { id, from: 3, points: [1, 1, 48] })).toEqual({ ok: true });
  });

  it('stops relaying a room when the socket joins another', async () => {
    const { host, guest } = await createActiveRoom(server);
    await guest.sendEvent('room:join', await guest.createRoom());
    await host.storeStroke(await host.startStroke());
    await guest.flushBroadcasts();
    expect(guest.broadcasts).toEqual([]);
  });

  it.each([
    { pointCount: 3, from: 4, reason: 'Expected 3' },
    { pointCount: 5_000, from: 5_000, reason: 'at most 5000 points' },
  ])('refuses a batch from index $from after $pointCount points', async ({ pointCount, from, reason }) => {
    const { host } = await createActiveRoom(server);
    const { id } = await host.startStroke({ points: createPoints(pointCount) });
    expect((await host.sendEvent('stroke:points', { id, from, points: [1, 1, 1] })).message).toContain(reason);
  });

  it("drops a socket's oldest live stroke beyond 16", async () => {
    const { code, host, guest } = await createActiveRoom(server);
    const [oldest] = await runConcurrently(17, () => host.startStroke());
    await guest.flushBroadcasts();
    expect(guest.getPayloads('stroke:cancel')).toEqual([{ code, id: oldest.id }]);
  });
});

describe('a partial stroke', () => {
  async function createPartialStroke() {
    const { code, host, guest } = await createActiveRoom(server);
    const draft = await host.startStroke();
    host.socket.close();
    await guest.waitForBroadcast('stroke:end', { id: draft.id });
    return { code, draft, guest, host: await connectWatcher(host, code) };
  }

  it('is stored when its author disconnects', async () => {
    const { draft, guest } = await createPartialStroke();
    expect(await guest.fetchStrokes()).toMatchObject([{ id: draft.id, points: draft.points, status: 'drawing' }]);
  });

  it('includes the points that arrive together with the disconnect', async () => {
    const { host, guest } = await createActiveRoom(server);
    const { id } = await host.startStroke({ points: [10, 10, 0] });
    host.socket.emit('stroke:points', { id, from: 1, points: [15, 15, 16] });
    host.socket.close();
    expect(await guest.waitForBroadcast('stroke:end')).toMatchObject({ points: [10, 10, 0, 5, 5, 16] });
  });

  it('is stored when its author sends room:leave', async () => {
    const { host, guest } = await createActiveRoom(server);
    const draft = await host.startStroke();
    await host.sendEvent('room:leave', {});
    expect(await guest.waitForBroadcast('stroke:end')).toMatchObject(draft);
  });

  it('keeps its order when stroke:end completes it', async () => {
    const { draft, host, guest } = await createPartialStroke();
    await guest.storeStroke();
    const { points } = await host.storeStroke({ id: draft.id, points: createPoints(10) });
    expect((await guest.fetchStrokes())[0]).toMatchObject({ id: draft.id, points, status: 'done', order: 1, rev: 3 });
  });

  it('stays undone when stroke:end completes it', async () => {
    const { draft, host } = await createPartialStroke();
    await host.setStatus(draft.id, 'undone');
    const { points } = await host.storeStroke({ id: draft.id, points: createPoints(10) });
    expect(await host.fetchStrokes()).toMatchObject([{ points, status: 'undone' }]);
  });

  it('grows when its author resumes it and disconnects again', async () => {
    const { draft, host, guest } = await createPartialStroke();
    const { points } = await host.startStroke({ id: draft.id, points: createPoints(10) });
    host.socket.close();
    expect(await guest.waitForBroadcast('stroke:end', { rev: 2 })).toMatchObject({ points, order: 1 });
  });

  it('is marked undone by stroke:cancel', async () => {
    const { code, draft, host, guest } = await createPartialStroke();
    expect(await host.sendEvent('stroke:cancel', draft)).toEqual({ ok: true, rev: 2 });
    expect(await guest.waitForBroadcast('stroke:status')).toEqual({ code, id: draft.id, status: 'undone', rev: 2 });
  });
});

describe('stroke:cancel', () => {
  it.each(['the same', 'a new'])('removes a live stroke when sent on %s socket', async (socketKind) => {
    const { code, host, guest } = await createActiveRoom(server);
    const { id } = await host.startStroke();
    const sender = socketKind === 'a new' ? await connectDevice(host) : host;
    expect(await sender.sendEvent('stroke:cancel', { code, id })).toEqual({ ok: true });
    expect(await guest.waitForBroadcast('stroke:cancel')).toEqual({ code, id });

    await host.sendEvent('room:leave', {});
    const laterStroke = await host.storeStroke();
    expect(await guest.fetchStrokeIds()).toEqual([laterStroke.id]);
  });

  it('does not affect a finished stroke', async () => {
    const { host } = await createActiveRoom(server);
    expect(await host.sendEvent('stroke:cancel', await host.storeStroke())).toEqual({ ok: true });
    expect(await host.fetchStrokes()).toMatchObject([{ status: 'done', rev: 1 }]);
  });
});

describe('reconnecting with the same instanceId', () => {
  it('ignores an undo that was delayed on the previous socket', async () => {
    const { code, host } = await createActiveRoom(server);
    const { id } = await host.storeStroke();
    const proxy = await stopAfterTest(startTcpProxy(server.url));
    const previousDevice = await connectDevice(createTestUser(proxy.url, host), 'instance-1');
    proxy.silence();
    previousDevice.socket.emit('stroke:status', { code, id, status: 'undone' });

    const device = await connectWatcher(host, code, 'instance-1');
    await device.setStatus(id, 'undone');
    await device.setStatus(id, 'done');
    proxy.restore();
    await previousDevice.waitForDisconnect();
    expect(await host.fetchStrokes()).toMatchObject([{ status: 'done', rev: 3 }]);
  });
});
