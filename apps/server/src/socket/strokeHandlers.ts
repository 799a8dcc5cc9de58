import { clampPointsToZone, type Draft, type StatusChange, type StrokeReference } from '@halfsies/shared';
import { RequestError } from '../lib/errors';
import type { StrokeChange, StrokeRecord } from '../services/strokes/types';
import { broadcastChange, getStoredFields } from './changeBroadcast';
import type { Connection } from './connection';
import type { SocketContext } from './context';

/** Commits `change` and, unless it was a repeat, broadcasts it. Returns the stored stroke, if there is one. */
async function storeChange(
  context: SocketContext,
  connection: Connection,
  change: StrokeChange,
): Promise<StrokeRecord | null> {
  const { stroke, isChanged } = await context.commitQueue.submitChange(connection, change);
  if (!stroke || !isChanged) return stroke;

  context.metrics.storedChanges.inc();
  broadcastChange(context, connection, change, stroke);
  for (const { watch } of context.registry.getWatchers(change.code)) {
    if (watch?.deliveredRev === stroke.rev - 1) watch.deliveredRev = stroke.rev;
  }
  return stroke;
}

function requireStroke(stroke: StrokeRecord | null): StrokeRecord {
  if (!stroke) throw new RequestError('stroke_not_found');
  return stroke;
}

/** Stores a change that supersedes a live stroke. On failure, the other devices are told to drop their live copy. */
async function settleLiveStroke(
  context: SocketContext,
  connection: Connection,
  change: StrokeChange,
): Promise<StrokeRecord | null> {
  const { relay } = context;
  const { userId } = connection.session;
  relay.assertNotDrawnByOtherUser(userId, change);
  const wasLive = relay.discardStroke(userId, change);
  try {
    return await storeChange(context, connection, change);
  } catch (error) {
    if (wasLive) relay.broadcastCancel(connection, change);
    throw error;
  }
}

export async function endStroke(context: SocketContext, connection: Connection, draft: Draft) {
  const points = clampPointsToZone(draft.points, draft.zone);
  const stroke = await settleLiveStroke(context, connection, { type: 'draft', isPartial: false, ...draft, points });
  return getStoredFields(requireStroke(stroke));
}

export async function cancelStroke(context: SocketContext, connection: Connection, reference: StrokeReference) {
  const stroke = await settleLiveStroke(context, connection, { type: 'cancel', ...reference });
  if (stroke && !stroke.isPartial) return {};
  context.relay.broadcastCancel(connection, reference);
  return { rev: stroke?.rev };
}

export async function changeStrokeStatus(context: SocketContext, connection: Connection, change: StatusChange) {
  const stroke = await storeChange(context, connection, { type: 'status', ...change });
  return { rev: requireStroke(stroke).rev };
}

/** If the part is not stored, the other devices are told to drop their live copy. */
async function storePart(context: SocketContext, connection: Connection, draft: Draft): Promise<void> {
  const stroke = await storeChange(context, connection, { type: 'draft', isPartial: true, ...draft }).catch(
    (error: unknown) => context.logger.warn({ err: error }, 'Failed to store a partial stroke'),
  );
  if (!stroke) context.relay.broadcastCancel(connection, draft);
}

/** Stores what has arrived of the connection's live strokes, or drops them if the connection was aborted. */
export function releaseLiveStrokes(context: SocketContext, connection: Connection): void {
  const { relay } = context;
  const seat = connection.watch?.seat.id;
  for (const draft of relay.takeStrokes(connection)) {
    // After an abort, a stored part would overtake the earlier changes that the device is about to resend.
    if (connection.isAborted) relay.broadcastCancel(connection, draft);
    else void storePart(context, connection, { ...draft, seat });
  }
}
