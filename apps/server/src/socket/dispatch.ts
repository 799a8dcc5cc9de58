import {
  DEVICE_EVENT_SCHEMAS,
  type DeviceEventName,
  type DeviceEventPayloads,
  type DeviceEventResults,
} from '@halfsies/shared';
import { z } from 'zod';
import { createPayloadError, RequestError } from '../lib/errors';
import type { Connection } from './connection';
import type { SocketContext } from './context';
import type { ReceivedEvent } from './inbox';
import { unwatchRoom, watchRoom } from './roomHandlers';
import { cancelStroke, changeStrokeStatus, endStroke } from './strokeHandlers';

/** A handler that returns no promise has finished, and its acknowledgement has no further fields. */
type Handler<Payload, Result> = (
  context: SocketContext,
  connection: Connection,
  payload: Payload,
) => Promise<Result> | void;

const SCHEMAS: { [Name in DeviceEventName]: z.ZodType<DeviceEventPayloads[Name]> } = DEVICE_EVENT_SCHEMAS;

function defineHandler<Name extends DeviceEventName>(
  name: Name,
  handler: Handler<DeviceEventPayloads[Name], DeviceEventResults[Name]>,
): [string, Handler<unknown, object>] {
  const schema = z.compile<z.ZodType<DeviceEventPayloads[Name]>>(SCHEMAS[name]);
  return [name, (context, connection, payload) => handler(context, connection, schema.parse(payload))];
}

/** Makes the results of a connection's changes, and so their acknowledgements, settle in the order received. */
function preserveOrder<Payload, Result>(
  handler: (context: SocketContext, connection: Connection, payload: Payload) => Promise<Result>,
): Handler<Payload, Result> {
  return (context, connection, payload) => {
    const result = handler(context, connection, payload);
    const orderedResult = Promise.allSettled([connection.lastChangeResult, result]).then(() => result);
    connection.lastChangeResult = orderedResult;
    return orderedResult;
  };
}

const HANDLERS = new Map([
  defineHandler('room:join', watchRoom),
  defineHandler('room:leave', (context, connection) => unwatchRoom(context, connection, 'left').then(() => ({}))),
  defineHandler('stroke:start', ({ relay }, connection, draft) => relay.startStroke(connection, draft)),
  defineHandler('stroke:points', ({ relay }, connection, batch) => relay.appendPoints(connection, batch)),
  defineHandler('stroke:end', preserveOrder(endStroke)),
  defineHandler('stroke:cancel', preserveOrder(cancelStroke)),
  defineHandler('stroke:status', preserveOrder(changeStrokeStatus)),
]);

/** Returns null for a transient fault. */
function convertToRefusal(error: unknown): RequestError | null {
  const [issue] = error instanceof z.ZodError ? error.issues : [];
  if (issue) return createPayloadError(issue.path.join('.'), issue.message);
  return error instanceof RequestError ? error : null;
}

/** `ok: false` is final for the device, so whatever could succeed on a retry closes the transport instead. */
function reportFailure(context: SocketContext, connection: Connection, event: ReceivedEvent, error: unknown): void {
  const refusal = convertToRefusal(error);
  if (refusal === null) {
    context.logger.error({ err: error, event: event.name }, 'Socket event failed');
    connection.abort('fault');
  } else if (refusal.code === 'unauthorized') {
    connection.abort('unauthorized');
  } else {
    event.acknowledge?.({ ok: false, ...refusal.toBody() });
  }
}

/** Validates, handles and acknowledges one event. Returns a promise, which never rejects, if that is asynchronous. */
export function dispatchEvent(
  context: SocketContext,
  connection: Connection,
  event: ReceivedEvent,
): Promise<void> | void {
  try {
    const handler = HANDLERS.get(event.name);
    if (!handler) throw createPayloadError('event', 'Unknown name');
    const result = handler(context, connection, event.payload);
    if (!result) return event.acknowledge?.({ ok: true });
    return result.then(
      (fields) => event.acknowledge?.({ ok: true, ...fields }),
      (error: unknown) => reportFailure(context, connection, event, error),
    );
  } catch (error) {
    reportFailure(context, connection, event, error);
  }
}
