import { PRESENCE_TIMEOUT_MS } from '@halfsies/shared';
import { expect, it } from 'vitest';
import { startTcpProxy } from '../support/tcpProxy';
import { connectWatcher, createActiveRoom, startFileServer, stopAfterTest } from './fixtures';

const server = await startFileServer();

it('reports both members online to the second that joins', async () => {
  const { guest } = await createActiveRoom(server);
  expect(guest.room.members).toMatchObject([{ online: true }, { online: true }]);
});

it('reports room:leave without a grace period', async () => {
  const { host, guest } = await createActiveRoom(server);
  await guest.sendEvent('room:leave', {});
  expect(await host.waitForBroadcast('presence')).toMatchObject({ zone: 'right', online: false, graceMs: 0 });
});

it('reports a closed connection with a grace period', async () => {
  const { host, guest } = await createActiveRoom(server);
  guest.socket.close();
  const { graceMs } = await host.waitForBroadcast('presence', { zone: 'right', online: false });
  expect(graceMs).toBeGreaterThan(0);
  expect(graceMs).toBeLessThanOrEqual(PRESENCE_TIMEOUT_MS);
});

it('keeps a member online while another of their devices watches', async () => {
  const { code, host, guest } = await createActiveRoom(server);
  await connectWatcher(guest, code);
  await guest.sendEvent('room:leave', {});
  const { room } = await host.sendEvent('room:join', { code });
  expect(room.members[1].online).toBe(true);
  expect(host.getPayloads('presence')).toEqual([]);
});

it('counts the grace period of a silent connection from its last contact', async () => {
  const proxy = await stopAfterTest(startTcpProxy(server.url));
  const { host } = await createActiveRoom(server, proxy.url);
  proxy.silence();
  const presence = await host.waitForBroadcast('presence');
  expect(presence).toMatchObject({ zone: 'right', online: false });
  expect(presence.graceMs).toBeLessThan(PRESENCE_TIMEOUT_MS / 2);
});
