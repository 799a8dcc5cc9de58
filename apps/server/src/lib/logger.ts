import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import { getRootCause } from './errors';

export type Logger = FastifyBaseLogger;

/** Omits the message, which can quote query parameters or a URL. */
function serializeError(error: unknown) {
  const cause = getRootCause(error);
  const lines = (cause.stack ?? '').replace(cause.message, '').split('\n');
  return { type: cause.constructor.name, code: cause.code, stack: lines.slice(1).join('\n') };
}

/** Logs the route pattern, because a URL can hold a room code. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Creates a JSON logger whose output holds no name, token, room code, IP address or stroke. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
