import { expect, it, onTestFinished } from 'vitest';
import { connectClient } from '../../apps/server/src/db/client';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/sockets';
import { createDraft } from '../support/strokes';
import { startTcpProxy } from '../support/tcpProxy';
import { waitUntil } from '../support/waitUntil';
import {
  connectDevice,
  connectWatcher,
  createActiveRoom,
  getIds,
  runConcurrently,
  setSessionIdleDays,
  startFileServer,
  stopAfterTest,
} from './fixtures';

const server = await startFileServer();

/** Holds the locks that `statement` takes until the returned function is called. */
async function holdLocks(statement: string, values?: unknown[]) {
  const client = await connectClient(server.databaseUrl);
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('rollback');
}

function lockRoom(code: string) {
  return holdLocks('select 1 from rooms where code = $1 for no key update', [code]);
}

function blockWrites() {
  return holdLocks('lock table strokes in share mode');
}

async function waitForBlockedBackend() {
  const query = `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return waitUntil(async () => {
    const rows = await server.runSql(query);
    expect(rows).toHaveLength(1);
    return rows[0].pid;
  });
}

async function startServerBehindProxy() {
  const proxy = await stopAfterTest(startTcpProxy(server.databaseUrl));
  return { proxy, ...(await createActiveRoom(await stopAfterTest(startTestServer({ databaseUrl: proxy.url })))) };
}

it('neither acknowledges nor overtakes a change whose write fails', async () => {
  const { code, host, guest } = await createActiveRoom(server);
  const unblockWrites = await blockWrites();
  const drafts = Array.from({ length: 3 }, () => createDraft(host.room));
  const firstResult = Promise.allSettled([host.sendEvent('stroke:end', drafts[0])]);
  const backendPid = await waitForBlockedBackend();
  const secondResult = Promise.allSettled([host.sendEvent('stroke:end', drafts[1])]);
  await host.startStroke(drafts[2]);

  await server.runSql('select pg_terminate_backend($1)', [backendPid]);
  await unblockWrites();
  expect([...(await firstResult), ...(await secondResult)]).toMatchObject(Array(2).fill({ status: 'rejected' }));
  await guest.waitForBroadcast('stroke:cancel', { id: drafts[2].id });

  const reconnected = await connectWatcher(host, code);
  for (const draft of drafts) await reconnected.storeStroke(draft);
  expect(await guest.fetchStrokeIds()).toEqual(getIds(drafts));
});

it("stores the other rooms' changes of a batch in which one write fails", async () => {
  await server.runSql('alter table strokes add check (seed <> 13)');
  const [blockedRoom, failingRoom, healthyRoom] = await runConcurrently(3, () => createActiveRoom(server));
  // While one write is blocked, the next two accumulate into one batch.
  const unblockWrites = await blockWrites();
  const blockedWrite = blockedRoom.host.storeStroke();
  await waitForBlockedBackend();
  const results = Promise.allSettled([
    blockedWrite,
    failingRoom.host.storeStroke({ seed: 13 }),
    healthyRoom.host.storeStroke(),
  ]);
  await Promise.all([failingRoom.host.flushBroadcasts(), healthyRoom.host.flushBroadcasts()]);
  await unblockWrites();

  expect((await results).map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

it("stores other rooms' changes while one room is locked, and that room's afterwards", async () => {
  const [lockedRoom, otherRoom] = await runConcurrently(2, () => createActiveRoom(server));
  const unlockRoom = await lockRoom(lockedRoom.code);
  const blockedWrite = lockedRoom.host.storeStroke();
  await lockedRoom.host.flushBroadcasts();

  await otherRoom.host.storeStroke();
  await unlockRoom();

  const { id } = await blockedWrite;
  expect(await lockedRoom.host.fetchStrokeIds()).toEqual([id]);
});

it("stores none of a socket's later changes when a room's lock times out", async () => {
  const { code, host } = await createActiveRoom(server);
  const otherRoom = await host.createRoom();
  await lockRoom(code);

  const results = await Promise.allSettled([host.storeStroke(), host.sendEvent('stroke:end', createDraft(otherRoom))]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await host.fetchAllStrokes(otherRoom.code)).toEqual([]);
});

it('closes the transport instead of refusing a change when the session has expired', async () => {
  const { host } = await createActiveRoom(server);
  const draft = createDraft(host.room);
  await setSessionIdleDays(server, host.id, 91);
  const acknowledgements = [];
  host.socket.emit('stroke:end', draft, (acknowledgement) => acknowledgements.push(acknowledgement));
  await host.waitForDisconnect();
  expect(acknowledgements).toEqual([]);

  const device = await connectDevice(await server.signIn('Hana', host.id));
  expect(await device.sendEvent('stroke:end', createDraft(host.room))).toMatchObject({ ok: true, rev: 1 });
});

it('answers 503 while the database is unreachable, and then recovers', async () => {
  const { proxy, host } = await startServerBehindProxy();
  proxy.cut();
  for (const path of ['/health', '/me']) {
    expect(await host.request('GET', path)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  proxy.restore();
  await waitUntil(async () => expect((await host.request('GET', '/health')).status).toBe(200));
});

it('does not report a valid token as unauthorized while the database is unreachable', async () => {
  const { proxy, host } = await startServerBehindProxy();
  proxy.cut();
  await expect(connectSocket(host)).rejects.toThrow('transport close');
});

it('keeps relaying live strokes while the database is unreachable', async () => {
  const { proxy, host, guest } = await startServerBehindProxy();
  proxy.cut();
  const draft = await host.startStroke();
  expect(await guest.waitForBroadcast('stroke:start')).toEqual(draft);
});
