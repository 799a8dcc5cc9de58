import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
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
