// Socket.IO room names. Each is longer than 20 characters, the length by which the Redis adapter detects a socket id.

/** Receives the room's stored changes. */
export function getRoomChannel(code: string): string {
  return `stored-changes-of-room:${code}`;
}

/** Receives the seat's own stored strokes, which carry `mine: true`. */
export function getSeatChannel(seatId: string): string {
  return `stored-changes-of-seat:${seatId}`;
}

/** Receives the room's strokes while they are being drawn. */
export function getLiveChannel(code: string): string {
  return `live-strokes-of-room:${code}`;
}
