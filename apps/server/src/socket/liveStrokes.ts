import {
  clampPointsToZone,
  countPoints,
  MAX_POINTS_PER_STROKE,
  pickStrokeContent,
  PointEncoder,
  type Draft,
  type PointBatch,
  type StrokeReference,
} from '@halfsies/shared';
import { createPayloadError, RequestError } from '../lib/errors';
import { assertDraftMatchesSeat, assertRoomOpen } from '../services/strokes/rules';
import type { Connection, LiveStroke } from './connection';
import type { LiveBroadcaster } from './liveBroadcaster';
import type { ConnectionRegistry } from './registry';

const MAX_LIVE_STROKES_PER_CONNECTION = 16;

function convertToDraft({ header, encoder }: LiveStroke): Draft {
  return { points: [...encoder.points], ...header };
}

/** Holds strokes in memory while they are being drawn, and relays them to the room's other devices. */
export class LiveStrokeRelay {
  constructor(
    private readonly registry: ConnectionRegistry,
    private readonly broadcaster: LiveBroadcaster,
  ) {}

  startStroke(connection: Connection, draft: Draft): void {
    const { watch, liveStrokes } = connection;
    if (watch?.room?.code !== draft.code) throw new RequestError('not_a_member');
    assertRoomOpen(watch.room);
    assertDraftMatchesSeat(draft, watch.seat);
    this.assertNotDrawnByOtherUser(connection.session.userId, draft);
    this.discardStroke(connection.session.userId, draft);

    const [oldestStroke] = liveStrokes.values();
    if (oldestStroke && liveStrokes.size >= MAX_LIVE_STROKES_PER_CONNECTION) {
      liveStrokes.delete(oldestStroke.header.id);
      this.broadcastCancel(connection, oldestStroke.header);
    }

    const { points, ...header } = pickStrokeContent(draft);
    const stroke: LiveStroke = { header: { code: draft.code, ...header }, encoder: new PointEncoder() };
    stroke.encoder.appendBatch(clampPointsToZone(points, draft.zone));
    liveStrokes.set(draft.id, stroke);
    this.broadcaster.emitToOthers(connection, draft.code, 'stroke:start', convertToDraft(stroke));
  }

  appendPoints(connection: Connection, { id, from, points }: PointBatch): void {
    const stroke = connection.liveStrokes.get(id);
    if (!stroke) throw new RequestError('stroke_not_found');
    if (from !== stroke.encoder.pointCount) throw createPayloadError('from', `Expected ${stroke.encoder.pointCount}`);
    if (from + countPoints(points) > MAX_POINTS_PER_STROKE) {
      throw createPayloadError('points', `Expected at most ${MAX_POINTS_PER_STROKE} points in a stroke`);
    }

    const clampedPoints = clampPointsToZone(points, stroke.header.zone);
    stroke.encoder.appendBatch(clampedPoints);
    this.broadcaster.emitToOthers(connection, stroke.header.code, 'stroke:points', { id, from, points: clampedPoints });
  }

  /**
   * Deletes the user's live stroke, and returns whether this process held it. It may be on another connection:
   * after a network switch, a device's previous socket stays open until its ping timeout.
   */
  discardStroke(userId: string, { code, id }: StrokeReference): boolean {
    return this.registry
      .getWatchers(code)
      .some((watcher) => watcher.session.userId === userId && watcher.liveStrokes.delete(id));
  }

  /** Deletes the connection's live strokes and returns them, oldest first. */
  takeStrokes(connection: Connection): Draft[] {
    const drafts = [...connection.liveStrokes.values()].map(convertToDraft);
    connection.liveStrokes.clear();
    return drafts;
  }

  assertNotDrawnByOtherUser(userId: string, { code, id }: StrokeReference): void {
    const author = this.registry.getWatchers(code).find((watcher) => watcher.liveStrokes.has(id));
    if (author && author.session.userId !== userId) throw new RequestError('not_stroke_author');
  }

  broadcastCancel(connection: Connection, { code, id }: StrokeReference): void {
    this.broadcaster.emitToOthers(connection, code, 'stroke:cancel', { code, id });
  }

  /** Sends this process's live strokes of a room, from their first point, to a socket on any process. */
  replayStrokes(code: string, socketId: string): void {
    for (const watcher of this.registry.getWatchers(code)) {
      if (watcher.socket.id === socketId) continue;
      for (const stroke of watcher.liveStrokes.values()) {
        this.broadcaster.emitStartToSocket(socketId, convertToDraft(stroke));
      }
    }
  }
}
