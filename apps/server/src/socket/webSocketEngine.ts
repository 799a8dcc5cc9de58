import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type ServerOptions, type WebSocket } from 'ws';

/** Without this, a peer that never answers the close frame holds its buffers, and a shutdown, for 30 s. */
const CLOSE_OPTIONS = { closeTimeout: 2_000 };

const webSocketByRequest = new WeakMap<IncomingMessage, WebSocket>();

/** Socket.IO's `wsEngine`. It records each WebSocket, because Socket.IO has no API to pause or terminate one. */
export class WebSocketEngine extends WebSocketServer {
  constructor(options: ServerOptions) {
    super({ ...options, ...CLOSE_OPTIONS });
  }

  override handleUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
    onUpgrade: (webSocket: WebSocket, request: IncomingMessage) => void,
  ): void {
    super.handleUpgrade(request, stream, head, (webSocket) => {
      webSocketByRequest.set(request, webSocket);
      onUpgrade(webSocket, request);
    });
  }
}

export function getWebSocket(request: IncomingMessage): WebSocket {
  const webSocket = webSocketByRequest.get(request);
  if (!webSocket) throw new Error('request was not upgraded by WebSocketEngine');
  return webSocket;
}
