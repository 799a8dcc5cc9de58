import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { openDatabase } from '../../apps/server/src/db/database';
import { createLogger } from '../../apps/server/src/lib/logger';
import { authenticateSocket } from '../../apps/server/src/socket/handshake';
import { startFileServer } from './fixtures';

const CONNECT_PACKET_PREFIX = '40';

const server = await startFileServer();

it('closes a transport that starts a second handshake before the first is answered', async () => {
  const { token } = await server.signIn('Hana');
  const webSocket = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`);
  onTestFinished(() => webSocket.terminate());
  await once(webSocket, 'message');

  const connectPacket = CONNECT_PACKET_PREFIX + JSON.stringify({ token });
  webSocket.send(connectPacket);
  webSocket.send(connectPacket);

  const nextEventName = await Promise.race(['message', 'close'].map((name) => once(webSocket, name).then(() => name)));
  expect(nextEventName).toBe('close');
});

it('completes the middleware after a database fault, so that Socket.IO releases the socket', async () => {
  const logger = createLogger('silent');
  const db = openDatabase(server.databaseUrl, logger);
  await db.$client.end();
  const socket = { handshake: { auth: { token: 'token' } }, conn: { close: vi.fn() } };
  const next = vi.fn();

  await authenticateSocket({ db, logger }, socket, next);

  expect(next).toHaveBeenCalledExactlyOnceWith(expect.any(Error));
  expect(next).toHaveBeenCalledAfter(socket.conn.close);
});
