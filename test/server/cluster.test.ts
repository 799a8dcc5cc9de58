import { once } from 'node:events';
import { connect } from 'node:net';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { getDatabaseName } from '../../apps/server/src/db/client';
import { createLogger } from '../../apps/server/src/lib/logger';
import { connectRedis } from '../../apps/server/src/lib/redis';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { LOOPBACK_ADDRESS } from '../support/ports';
import { startServerProcess, startTestServer } from '../support/server';
import { startTcpProxy } from '../support/tcpProxy';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';
import {
  connectDevice,
  connectWatcher,
  countByStatus,
  createActiveRoom,
  getIds,
  runConcurrently,
  stopAfterTest,
} from './fixtures';

const REDIS_URL = process.env.REDIS_URL || 'redis://localhost:6379';

async function checkRedisReachable() {
  const { hostname, port } = new URL(REDIS_URL);
  const socket = connect(Number(port || 6379), hostname);
  const [connection] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return connection.status === 'fulfilled';
}

let database: TestDatabase;

/** Starts two servers at once, with the host on the first and the guest on the second. */
async function startCluster(startSecondServer = startTestServer) {
  const redisProxy = await stopAfterTest(startTcpProxy(REDIS_URL));
  const options = { databaseUrl: database.url, redisUrl: redisProxy.url };
  const servers = await Promise.all([
    stopAfterTest(startTestServer(options)),
    stopAfterTest(startSecondServer(options)),
  ]);
  return { servers, redisProxy, ...(await createActiveRoom(servers[0], servers[1].url)) };
}

/** Starts strokes until one arrives, because Redis drops what is published before a subscription takes effect. */
function waitForRelay(sender, receiver) {
  receiver.broadcasts.length = 0;
  return waitUntil(async () => {
    await sender.sendEvent('stroke:cancel', await sender.startStroke());
    expect(receiver.getPayloads('stroke:start')).not.toEqual([]);
  });
}

describe.skipIf(!(await checkRedisReachable()))('two servers with Redis', { timeout: 60_000 }, () => {
  beforeAll(async () => {
    database = await createTestDatabase();
    return database.drop;
  });

  it('relays live and stored changes', async () => {
    const { host, guest } = await startCluster();
    const draft = await host.startStroke();
    await host.sendEvent('stroke:points', { id: draft.id, from: 3, points: [1, 1, 48] });
    await host.storeStroke(draft);
    await host.setStatus(draft.id, 'undone');

    await guest.waitForBroadcast('stroke:status');
    const names = new Set(guest.broadcasts.map(({ name }) => name).filter((name) => name.startsWith('stroke:')));
    expect([...names]).toEqual(['stroke:start', 'stroke:points', 'stroke:end', 'stroke:status']);
  });

  it('sends a stored stroke once to each other device, as mine only to those of its author', async () => {
    const { servers, code, host, guest } = await startCluster();
    const localGuest = await connectWatcher(createTestUser(servers[0].url, guest), code);
    const localHost = await connectWatcher(host, code);
    const remoteHost = await connectWatcher(createTestUser(servers[1].url, host), code);
    await waitForRelay(host, remoteHost);

    const { id } = await host.storeStroke();
    await host.setStatus(id, 'undone');

    const devices = [localGuest, guest, localHost, remoteHost];
    await Promise.all(devices.map((device) => device.waitForBroadcast('stroke:status')));
    const mineFlags = devices.map((device) => device.getPayloads('stroke:end').map((stroke) => stroke.mine));
    expect(mineFlags).toEqual([[false], [false], [true], [true]]);
  });

  it('replays a live stroke to a device that joins on the other server', async () => {
    const { code, host, guest } = await startCluster();
    const draft = await host.startStroke();
    await guest.waitForBroadcast('stroke:start');
    const lateDevice = await connectWatcher(guest, code);
    expect(await lateDevice.waitForBroadcast('stroke:start')).toEqual(draft);
  });

  it('shares presence', async () => {
    const { host, guest } = await startCluster();
    await guest.sendEvent('room:leave', {});
    expect(await host.waitForBroadcast('presence')).toMatchObject({ zone: 'right', online: false, graceMs: 0 });
  });

  it('shares rate limits', async () => {
    const { servers, host } = await startCluster();
    const responses = await runConcurrently(14, (index) =>
      createTestUser(servers[index % 2].url, host).request('POST', '/rooms/join', { code: 'missing-room-10' }),
    );
    expect(countByStatus(responses)).toEqual({ 404: 10, 429: 4 });
  });

  it("keeps the client's address out of Redis", async () => {
    const { host } = await startCluster();
    const { publisher, subscriber } = await connectRedis(REDIS_URL, '', createLogger('silent'));
    onTestFinished(() => [publisher, subscriber].forEach((client) => client.disconnect()));
    await host.request('POST', '/rooms/join', { code: 'missing-room-10' });

    const keys = (await publisher.keys(`halfsies:${getDatabaseName(database.url)}:*`)).join();
    expect(keys).toContain('address:');
    expect(keys).not.toContain(LOOPBACK_ADDRESS);
  });

  describe.each(['reachable', 'cut'])('with Redis %s', (redisState) => {
    it('closes the socket of a session that signs out on the other server', async () => {
      const { servers, redisProxy, guest } = await startCluster();
      if (redisState === 'cut') redisProxy.cut();
      expect((await createTestUser(servers[0].url, guest).request('POST', '/auth/sign-out')).status).toBe(204);
      await guest.waitForDisconnect();
    });

    it('stores no part of a live stroke that its author cancels through the other server', async () => {
      const { servers, redisProxy, host } = await startCluster();
      if (redisState === 'cut') redisProxy.cut();
      const draft = await host.startStroke();
      await (await connectDevice(createTestUser(servers[1].url, host))).sendEvent('stroke:cancel', draft);
      await host.sendEvent('room:leave', {});
      const laterStroke = await host.storeStroke();
      expect(await host.fetchStrokeIds()).toEqual([laterStroke.id]);
    });

    it('evicts a guest who is removed on the other server', async () => {
      const { code, redisProxy, host, guest } = await startCluster();
      if (redisState === 'cut') redisProxy.cut();
      await host.request('DELETE', `/rooms/${code}/members/right`);
      expect(await guest.waitForBroadcast('room:removed')).toEqual({ code, reason: 'removed_from_room' });
    });
  });

  it.each(['cut', 'silence'])('stores and announces strokes during a Redis %s, then relays again', async (fault) => {
    const { redisProxy, host, guest } = await startCluster();
    redisProxy[fault]();
    const drafts = [await host.storeStroke(), await guest.storeStroke()];
    for (const member of [host, guest]) {
      await member.waitForBroadcast('room:update', { rev: 2 });
      expect(await member.fetchStrokeIds()).toEqual(getIds(drafts));
    }
    redisProxy.restore();
    await waitForRelay(host, guest);
  });

  it('takes the members of a killed process offline and keeps their strokes', async () => {
    const { servers, code, host, guest } = await startCluster(startServerProcess);
    const drafts = [await guest.storeStroke(), await guest.startStroke()];
    await servers[1].kill();
    await host.waitForBroadcast('presence', { zone: 'right', online: false });

    const reconnected = await connectWatcher(createTestUser(servers[0].url, guest), code);
    await reconnected.storeStroke(drafts[1]);
    await host.waitForBroadcast('stroke:end', { rev: 2 });
    expect(getIds(host.getPayloads('stroke:end'))).toEqual(getIds(drafts));
    expect(await reconnected.fetchStrokeIds()).toEqual(getIds(drafts));
  });
});
