import { MAX_POINTS_PER_ZONE, MAX_STROKES_PER_ZONE } from '@halfsies/shared';
import { describe, expect, it } from 'vitest';
import { createDraft } from '../support/strokes';
import { startTcpProxy } from '../support/tcpProxy';
import {
  countByStatus,
  createActiveRoom,
  createPoints,
  getIds,
  runConcurrently,
  startFileServer,
  stopAfterTest,
} from './fixtures';

const METRICS_TOKEN = 'metrics-token-for-tests';
const server = await startFileServer({ environment: { TRUST_PROXY: 'loopback', METRICS_TOKEN } });

describe('rate limits', () => {
  function joinMissingRoom(user, address: string) {
    const headers = {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      'x-forwarded-for': address,
    };
    return fetch(`${server.url}/rooms/join`, { method: 'POST', headers, body: '{"code":"missing-room-10"}' });
  }

  it('refuses even a correct code after 10 failed joins', async () => {
    const user = await server.signIn('Ada');
    const { code } = await (await server.signIn('Bo')).createRoom();
    expect(countByStatus(await runConcurrently(15, () => joinMissingRoom(user, '192.0.2.1')))).toEqual({
      404: 10,
      429: 5,
    });

    const response = await user.request('POST', '/rooms/join', { code });
    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_joins' } });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('does not count successful joins', async () => {
    const user = await server.signIn('Ada');
    const { code } = await user.createRoom();
    for (let attempt = 0; attempt < 12; attempt++) expect((await user.joinRoom(code)).code).toBe(code);
  });

  it('limits failed joins per address across accounts', async () => {
    for (const user of await runConcurrently(20, () => server.signIn('Ada'))) {
      await runConcurrently(10, () => joinMissingRoom(user, '192.0.2.2'));
    }
    const user = await server.signIn('Bo');
    expect((await joinMissingRoom(user, '192.0.2.2')).status).toBe(429);
    expect((await joinMissingRoom(user, '192.0.2.3')).status).toBe(404);
  });

  it('limits an account to 60 new rooms an hour', async () => {
    const user = await server.signIn('Ada');
    const responses = await runConcurrently(62, () => user.request('POST', '/rooms'));
    expect(countByStatus(responses)).toEqual({ 201: 60, 429: 2 });
    expect(responses.find(({ status }) => status === 429).body.code).toBe('too_many_rooms');
  });
});

describe('size limits', () => {
  it.each([
    ['stroke_count', MAX_STROKES_PER_ZONE - 1],
    ['point_count', MAX_POINTS_PER_ZONE - 3],
  ])("refuses a stroke past the zone's %s limit, in that zone only", async (column, count) => {
    const { host, guest } = await createActiveRoom(server);
    await server.runSql(`update seats set ${column} = $1 where id = $2`, [count, host.room.seat]);
    await host.storeStroke();

    const draft = await host.startStroke();
    expect(await host.sendEvent('stroke:end', draft)).toMatchObject({ ok: false, code: 'zone_full' });
    await guest.waitForBroadcast('stroke:cancel', { id: draft.id });
    await guest.storeStroke();
  });

  it('refuses a stroke of 5,001 points', async () => {
    const { host } = await createActiveRoom(server);
    const { message } = await host.sendEvent('stroke:end', createDraft(host.room, { points: createPoints(5_001) }));
    expect(message).toContain('at most 5000 points');
  });

  it('closes a socket that sends more than 256 KB in one message', async () => {
    const { host } = await createActiveRoom(server);
    await expect(host.sendEvent('room:leave', { padding: 'x'.repeat(256 * 1024) })).rejects.toThrow('disconnected');
  });

  it('refuses an HTTP body over 16 KB', async () => {
    const response = await (await server.signIn('Ada')).request('PATCH', '/me', { displayName: 'x'.repeat(16 * 1024) });
    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});

describe('flow control', () => {
  const points = createPoints(5_000);

  async function checkSlowReaderAborted() {
    const response = await fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${METRICS_TOKEN}` } });
    return (await response.text()).includes('halfsies_aborted_sockets_total{reason="slow_reader"} 1');
  }

  it('stores a burst of 12 MB in order', async () => {
    const { host, guest } = await createActiveRoom(server);
    guest.socket.close();
    const drafts = await runConcurrently(220, () => host.storeStroke({ points }));
    expect(await host.fetchStrokeIds()).toEqual(getIds(drafts));
  });

  it('disconnects a stalled reader and keeps the writer', async () => {
    const proxy = await stopAfterTest(startTcpProxy(server.url));
    const { host } = await createActiveRoom(server, proxy.url);
    proxy.silence();
    // Each round relays about 3 MB; the kernel's buffers absorb the first few.
    for (let round = 0; round < 20 && !(await checkSlowReaderAborted()); round++) {
      await runConcurrently(50, () => host.startStroke({ points }));
    }
    expect(await checkSlowReaderAborted()).toBe(true);
    expect(host.socket.connected).toBe(true);
  });
});
