import type { DeviceEventPayloads } from '@halfsies/shared';
import { RequestError } from '../lib/errors';
import { deleteExpiredPresenceRecords, type PresenceState } from '../services/presence';
import { recordRoomActivity } from '../services/roomStatus';
import { getSeat } from '../services/seats';
import type { Connection } from './connection';
import type { SocketContext } from './context';
import { releaseLiveStrokes } from './strokeHandlers';

export async function unwatchRoom(
  context: SocketContext,
  connection: Connection,
  state: Exclude<PresenceState, 'watching'>,
): Promise<void> {
  if (!connection.watch) return;
  const code = connection.watch.seat.roomCode;
  releaseLiveStrokes(context, connection);
  context.reconciler.queuePresence(connection, state);
  context.registry.removeWatch(connection);
  await context.notifier.notifyRoomsChanged([code]);
}

/** Joining the room that is already watched keeps the connection's live strokes. */
export async function watchRoom(
  context: SocketContext,
  connection: Connection,
  { code }: DeviceEventPayloads['room:join'],
) {
  const { db, registry, reconciler, notifier } = context;
  const seat = await getSeat(db, connection.session.userId, code);
  await Promise.all([recordRoomActivity(db, code), deleteExpiredPresenceRecords(db, seat.id)]);
  if (connection.watch?.seat.id !== seat.id) await unwatchRoom(context, connection, 'left');
  if (!connection.isOpen) throw new RequestError('unavailable');

  // The subscription precedes the read, so every change is either counted in the room's rev or broadcast.
  const watch = connection.watch ?? registry.addWatch(connection, seat);
  reconciler.queuePresence(connection, 'watching');
  await notifier.notifyRoomsChanged([code]);
  if (connection.watch !== watch) throw new RequestError('not_a_member');
  if (!watch.room) throw new Error('The room could not be read');

  // Deferred, so that the device gets the acknowledgement, then each live stroke's start, then its further points.
  setImmediate(() => {
    if (connection.watch !== watch) return;
    registry.subscribeToLiveStrokes(connection, code);
    notifier.requestLiveStrokes(code, connection.socket.id);
  });
  return { room: watch.room };
}
