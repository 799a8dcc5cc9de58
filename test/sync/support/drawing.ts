import { ZONE_RECTS, type StrokeStyle, type Zone } from '@halfsies/shared';
import type { RoomSession } from '@halfsies/sync';

export const MARKER: StrokeStyle = { brush: 'marker', color: '#112233', size: 8, opacity: 1 };

/** Starts a stroke of `pointCount` points and leaves the finger down. */
export function beginTestStroke(session: RoomSession, pointCount = 3) {
  const { x } = ZONE_RECTS[session.state.getState().room!.zone];
  const writer = session.beginStroke(MARKER, x, 0)!;
  const { content } = session.getLiveStrokes().at(-1)!;
  for (let index = 1; index < pointCount; index++) {
    writer.addPoint(x + ((index * 137) % 1000), (index * 211) % 1400, index * 16);
  }
  return { writer, content, id: content.id };
}

/** Draws a whole stroke and returns its id. */
export function drawStroke(session: RoomSession, pointCount?: number) {
  const { writer, id } = beginTestStroke(session, pointCount);
  writer.finish();
  return id;
}

export function drawStrokes(session: RoomSession, strokeCount: number, pointCount?: number) {
  return Array.from({ length: strokeCount }, () => drawStroke(session, pointCount));
}

export function getVisibleIds(session: RoomSession, zone: Zone = 'left') {
  return session.state.getState().strokes[zone].map(({ id }) => id);
}

export function getLiveIds(session: RoomSession) {
  return session.getLiveStrokes().map(({ content }) => content.id);
}
