import { socketAuthSchema } from '@halfsies/shared';
import { authenticateToken } from '../auth/sessions';
import { RequestError } from '../lib/errors';
import { Connection } from './connection';
import type { SocketContext } from './context';
import { dispatchEvent } from './dispatch';
import { unwatchRoom } from './roomHandlers';
import type { DeviceSocket } from './types';

const transportsWithHandshake = new WeakSet<DeviceSocket['conn']>();

/**
 * Socket.IO middleware. Until a handshake succeeds, Socket.IO starts another for every CONNECT packet, so one
 * unauthenticated transport could queue any number of queries.
 */
export function rejectRepeatedHandshake({ conn }: DeviceSocket, next: (error?: Error) => void): void {
  if (transportsWithHandshake.has(conn)) {
    conn.close();
    return next(new Error('The transport has already started a handshake'));
  }
  transportsWithHandshake.add(conn);
  next();
}

/** Socket.IO middleware. A refusal reaches the device as a `connect_error` whose message is the error code. */
export async function authenticateSocket(
  { db, logger }: SocketContext,
  socket: DeviceSocket,
  next: (error?: Error) => void,
): Promise<void> {
  try {
    const { data: auth } = socketAuthSchema.safeParse(socket.handshake.auth);
    const session = await authenticateToken(db, auth?.token);
    socket.data = { session, instanceKey: `${session.tokenHash}:${auth?.instanceId ?? socket.id}` };
    next();
  } catch (error) {
    if (error instanceof RequestError) return next(Object.assign(new Error(error.code), { data: error.toBody() }));
    // A Socket.IO client reconnects after a closed transport, but not after a middleware error.
    logger.error({ err: error }, 'Socket authentication failed');
    socket.conn.close();
    // Socket.IO holds the socket until `next` is called, and sends no error on a closed transport.
    next(new RequestError('unavailable'));
  }
}

export function acceptSocket(context: SocketContext, socket: DeviceSocket): void {
  const { registry, notifier, metrics, scheduleDispatch } = context;
  notifier.closePreviousSocket(socket.data.instanceKey);
  const connection: Connection = new Connection(socket, metrics, scheduleDispatch, (event) =>
    dispatchEvent(context, connection, event),
  );
  registry.addConnection(connection);
  metrics.connectedSockets.inc();

  socket.on('disconnect', () => {
    registry.removeConnection(connection);
    metrics.connectedSockets.dec();
    void unwatchRoom(context, connection, 'disconnected');
    // The connection's listeners are on the transport, so the transport must not serve another socket.
    socket.conn.close();
  });
}
