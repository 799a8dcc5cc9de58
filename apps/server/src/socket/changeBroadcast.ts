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

function mayHaveOtherDevice({ cluster, registry }: SocketContext, author: Connection, code: string): boolean {
  const isOtherDevice = (watcher: Connection) => watcher !== author && watcher.session.userId === author.session.userId;
  return cluster !== null || registry.getWatchers(code).some(isOtherDevice);
}

/** Sends a committed change to the room's other devices. */
export function broadcastChange(
  context: SocketContext,
  author: Connection,
  change: StrokeChange,
  record: StrokeRecord,
): void {
  const { code, id } = change;
  const roomChannel = getRoomChannel(code);
  if (change.type !== 'draft') {
    const status = change.type === 'cancel' ? 'undone' : change.status;
    author.socket.to(roomChannel).emit('stroke:status', { code, id, status, rev: record.rev });
    return;
  }

  const stroke = { code, ...pickStrokeContent(change), ...getStoredFields(record) };
  const seatChannel = getSeatChannel(record.seatId);
  author.socket
    .to(roomChannel)
    .except(seatChannel)
    .emit('stroke:end', { mine: false, ...stroke });
  // A broadcast encodes its payload even if nobody receives it.
  if (mayHaveOtherDevice(context, author, code)) {
    author.socket.to(seatChannel).emit('stroke:end', { mine: true, ...stroke });
  }
}
