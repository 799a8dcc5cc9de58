import { pickStrokeContent, type DeviceEventResults } from '@halfsies/shared';
import type { StrokeChange, StrokeRecord } from '../services/strokes/types';
import { getRoomChannel, getSeatChannel } from './channels';
import type { Connection } from './connection';
import type { SocketContext } from './context';

export function getStoredFields({
  rev,
  order,
  seq,
  status,
  createdAt,
}: StrokeRecord): DeviceEventResults['stroke:end'] {
  return { rev, order, seq, status, createdAt: createdAt.toISOString() };
}

/** Sends a committed change to the room's other devices: directly on this process, and through Redis to the rest. */
export function broadcastChange(
  { cluster, registry }: SocketContext,
  author: Connection,
  change: StrokeChange,
  record: StrokeRecord,
): void {
  const { code, id } = change;
  const localWatchers = registry.getWatchers(code).filter((watcher) => watcher !== author);
  const remoteSockets = cluster?.except([author, ...localWatchers].map(({ socket }) => socket.id));

  if (change.type !== 'draft') {
    const statusChange = { code, id, status: change.type === 'cancel' ? 'undone' : change.status, rev: record.rev };
    for (const { socket } of localWatchers) socket.emit('stroke:status', statusChange);
    remoteSockets?.to(getRoomChannel(code)).emit('stroke:status', statusChange);
    return;
  }

  const stroke = { code, ...pickStrokeContent(change), ...getStoredFields(record) };
  for (const { socket, watch } of localWatchers) {
    socket.emit('stroke:end', { mine: watch?.seat.id === record.seatId, ...stroke });
  }
  const seatChannel = getSeatChannel(record.seatId);
  remoteSockets
    ?.to(getRoomChannel(code))
    .except(seatChannel)
    .emit('stroke:end', { mine: false, ...stroke });
  remoteSockets?.to(seatChannel).emit('stroke:end', { mine: true, ...stroke });
}
