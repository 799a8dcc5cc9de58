import type { Server as HttpServer } from 'node:http';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { PRESENCE_TIMEOUT_MS } from '@halfsies/shared';
import { createShardedAdapter } from '@socket.io/redis-adapter';
import { Server } from 'socket.io';
import type { Database } from '../db/database';
import type { Logger } from '../lib/logger';
import type { Metrics } from '../lib/metrics';
import type { RedisClients } from '../lib/redis';
import { LEASE_RENEWAL_INTERVAL_MS } from '../services/presence';
import { createSocketContext } from './context';
import { acceptSocket, authenticateSocket, rejectRepeatedHandshake } from './handshake';
import type { SocketServer } from './types';
import { WebSocketEngine } from './webSocketEngine';

const MAX_MESSAGE_BYTES = 256 * 1024;
const PING_INTERVAL_MS = 5_000;
const HANDSHAKE_TIMEOUT_MS = 10_000;

type Options = { db: Database; redis: RedisClients | undefined; logger: Logger; metrics: Metrics };

export function attachSocketServer(httpServer: HttpServer, { db, redis, logger, metrics }: Options) {
  let isDraining = false;
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    wsEngine: WebSocketEngine,
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PRESENCE_TIMEOUT_MS - PING_INTERVAL_MS,
    allowRequest: (_request, callback) => callback(null, !isDraining),
    adapter: redis && createShardedAdapter(redis.publisher, redis.subscriber, { channelPrefix: redis.keyPrefix }),
  });
  const context = createSocketContext({ cluster: redis ? io : null, db, logger, metrics });
  const { registry, reconciler, commitQueue, notifier } = context;

  io.use(rejectRepeatedHandshake);
  io.use((socket, next) => void authenticateSocket(context, socket, next));
  io.on('connection', (socket) => acceptSocket(context, socket));

  const reconcileTimer = setInterval(() => {
    reconciler
      .reconcileAllConnections()
      .catch((error: unknown) => logger.warn({ err: error }, 'Reconciliation failed'));
  }, LEASE_RENEWAL_INTERVAL_MS);

  /** Acknowledges the changes in progress, closes every socket, and stores their live strokes and presence. */
  async function drainSockets(): Promise<void> {
    isDraining = true;
    clearInterval(reconcileTimer);
    for (const connection of registry.getAllConnections()) connection.inbox.close();
    await commitQueue.flushQueue();
    // Acknowledgements are sent by continuations of the commits.
    await waitForImmediate();
    io.engine.close();
    await Promise.allSettled([commitQueue.flushQueue(), reconciler.reconcileAllConnections()]);
    await waitForImmediate();
  }

  return { notifier, drainSockets };
}
