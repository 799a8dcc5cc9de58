import type { BroadcastName, BroadcastPayloads } from '@halfsies/shared';
import { afterAll, expect, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../support/server';
import { connectSocket } from '../support/sockets';
import { createDraft } from '../support/strokes';
import { createTestUser, type TestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

/** Starts a server for all tests of the calling file. */
export async function startFileServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return server;
}

/** Stops a server or proxy when the current test finishes. */
export async function stopAfterTest<Resource extends { stop: () => Promise<void> }>(starting: Promise<Resource>) {
  const resource = await starting;
  onTestFinished(resource.stop);
  return resource;
}

/** Connects a socket that records the broadcasts it receives. */
export async function connectDevice(user: TestUser, instanceId?: string) {
  const socket = await connectSocket(user, instanceId);
  onTestFinished(() => void socket.close());
  const broadcasts: { name: BroadcastName; payload: unknown }[] = [];
  socket.onAny((name, payload) => broadcasts.push({ name, payload }));

  const getPayloads = <Name extends BroadcastName>(name: Name) =>
    broadcasts.filter((broadcast) => broadcast.name === name).map(({ payload }) => payload as BroadcastPayloads[Name]);
  const sendEvent = (name: string, payload: unknown) => socket.emitWithAck(name, payload);

  return {
    socket,
    broadcasts,
    getPayloads,
    sendEvent,
    waitForBroadcast: <Name extends BroadcastName>(name: Name, fields: Partial<BroadcastPayloads[Name]> = {}) =>
      waitUntil(() => {
        const matcher = expect.objectContaining(fields);
        expect(getPayloads(name)).toContainEqual(matcher);
        return getPayloads(name).find((payload) => matcher.asymmetricMatch(payload));
      }),
    waitForDisconnect: () => waitUntil(() => expect(socket.connected).toBe(false)),
    /** A round trip, after which everything that the server had already sent has arrived. */
    flushBroadcasts: () => sendEvent('unknown-event', {}),
  };
}

export async function connectWatcher(user: TestUser, code: string, instanceId?: string) {
  const device = await connectDevice(user, instanceId);
  const { ok, room } = await device.sendEvent('room:join', { code });
  expect(ok).toBe(true);
  await device.flushBroadcasts();

  async function sendDraft(name: string, overrides = {}) {
    const draft = createDraft(room, overrides);
    expect(await device.sendEvent(name, draft)).toMatchObject({ ok: true });
    return draft;
  }

  return {
    ...user,
    ...device,
    room,
    startStroke: (overrides?: object) => sendDraft('stroke:start', overrides),
    storeStroke: (overrides?: object) => sendDraft('stroke:end', overrides),
    setStatus: (id: string, status: string) => device.sendEvent('stroke:status', { code, id, status }),
    fetchStrokes: () => user.fetchAllStrokes(code),
    fetchStrokeIds: async () => getIds(await user.fetchAllStrokes(code)),
  };
}

/** Creates a room that two new users watch. The guest connects through `guestUrl`. */
export async function createActiveRoom(server: Pick<TestServer, 'url' | 'signIn'>, guestUrl = server.url) {
  const hostUser = await server.signIn('Hana');
  const guestUser = createTestUser(guestUrl, await server.signIn('Gus'));
  const { code } = await hostUser.createRoom();
  await guestUser.joinRoom(code);
  const host = await connectWatcher(hostUser, code);
  const guest = await connectWatcher(guestUser, code);
  await host.waitForBroadcast('presence', { zone: 'right', online: true });
  host.broadcasts.length = 0;
  return { code, host, guest };
}

export function getIds(strokes: { id: string }[]) {
  return strokes.map((stroke) => stroke.id);
}

/** Encoded points that stay inside the left zone. */
export function createPoints(pointCount: number) {
  const deltas = Array.from({ length: pointCount - 1 }, (_, index) => (index % 2 ? [-100, -100, 16] : [100, 100, 16]));
  return [100, 100, 0, ...deltas.flat()];
}

export function countByStatus(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function runConcurrently<Result>(count: number, action: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

export function setRoomIdleDays(server: TestServer, code: string, dayCount: number) {
  return server.runSql(`update rooms set last_active_at = now() - $2 * interval '1 day' where code = $1`, [
    code,
    dayCount,
  ]);
}

export function setSessionIdleDays(server: TestServer, userId: string, dayCount: number) {
  return server.runSql(`update sessions set last_used_at = now() - $2 * interval '1 day' where user_id = $1`, [
    userId,
    dayCount,
  ]);
}
