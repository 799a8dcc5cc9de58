import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createSocketConnection } from '@halfsies/sync';
import { Server, type Socket } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LOOPBACK_ADDRESS } from '../support/ports';
import { waitUntil } from '../support/waitUntil';

/** Connects to a bare Socket.IO server that answers no event and refuses one handshake per `refusalMessages` item. */
async function connectToBareServer(refusalMessages: string[] = []) {
  const httpServer = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(httpServer, 'listening');
  const sockets: Socket[] = [];
  const server = new Server(httpServer);
  server.use((_socket, next) => next(refusalMessages.length > 0 ? new Error(refusalMessages.shift()) : undefined));
  server.on('connection', (socket) => sockets.push(socket));

  const url = `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`;
  const connection = createSocketConnection({ url, token: 'token' });
  const statuses: string[] = [];
  connection.onStatusChange((status) => statuses.push(status));
  onTestFinished(async () => {
    vi.useRealTimers();
    connection.close();
    await server.close();
  });
  const waitForStatuses = (...expectedStatuses: string[]) =>
    waitUntil(() => expect(statuses).toEqual(expectedStatuses));
  return { connection, server, sockets, waitForStatuses };
}

test('a handshake that is refused as unauthorized is final', async () => {
  const { connection, waitForStatuses } = await connectToBareServer(['unauthorized']);
  await waitForStatuses('unauthorized');
  vi.useFakeTimers();

  connection.reconnect();

  // An attempt would have started its connect timeout.
  expect(vi.getTimerCount()).toBe(0);
});

test('a handshake that is refused for another reason is retried', async () => {
  const { waitForStatuses } = await connectToBareServer(['unavailable', 'unavailable']);

  await waitForStatuses('disconnected', 'connected');
});

test('a server-side disconnect is retried with the same instance id', async () => {
  const { sockets, waitForStatuses } = await connectToBareServer();
  await waitForStatuses('connected');

  sockets[0]!.disconnect();

  await waitForStatuses('connected', 'disconnected', 'connected');
  expect(sockets[0]!.handshake.auth).toEqual({ token: 'token', instanceId: expect.any(String) });
  expect(sockets[1]!.handshake.auth).toEqual(sockets[0]!.handshake.auth);
});

test('reconnect rejects pending requests without reporting an outage', async () => {
  const { connection, waitForStatuses } = await connectToBareServer();
  await waitForStatuses('connected');
  const request = connection.sendRequest('room:leave', {});

  connection.reconnect();

  await expect(request).rejects.toThrow('disconnected');
  await waitForStatuses('connected', 'connecting', 'connected');
});

test.each([
  { elapsedMs: 0, expectedCount: 1 },
  { elapsedMs: 3_000, expectedCount: 2 },
])('reconnect $elapsedMs ms into a handshake makes $expectedCount in all', async ({ elapsedMs, expectedCount }) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const { connection, server } = await connectToBareServer();
  let handshakeCount = 0;
  server.engine.on('connection', () => handshakeCount++);

  server.engine.once('connection', () => {
    vi.setSystemTime(Date.now() + elapsedMs);
    connection.reconnect();
  });

  expect(await new Promise((resolve) => connection.onStatusChange(resolve))).toBe('connected');
  expect(handshakeCount).toBe(expectedCount);
});

test('an acknowledgement is reported as a packet', async () => {
  const { connection, sockets, waitForStatuses } = await connectToBareServer();
  await waitForStatuses('connected');
  sockets[0]!.on('room:leave', (_payload, acknowledge) => acknowledge({ ok: true }));
  const onPacket = vi.fn();
  connection.onPacket(onPacket);

  await connection.sendRequest('room:leave', {});

  expect(onPacket).toHaveBeenCalled();
});

test('an acknowledgement timeout closes the transport', async () => {
  const { connection, waitForStatuses } = await connectToBareServer();
  await waitForStatuses('connected');
  // Socket.IO binds its timer functions when a socket is created.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  connection.reconnect();
  await waitForStatuses('connected', 'connecting', 'connected');

  const request = connection.sendRequest('room:leave', {});
  vi.advanceTimersByTime(15_000);

  await expect(request).rejects.toThrow('timed out');
  expect(connection.getStatus()).toBe('disconnected');
});
