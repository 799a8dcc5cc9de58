import { z } from 'zod';
import type { ErrorBody } from './errors';
import { roomReferenceSchema, type Presence, type Room } from './schemas/room';
import {
  draftSchema,
  pointBatchSchema,
  statusChangeSchema,
  strokeReferenceSchema,
  type Draft,
  type PointBatch,
  type StatusChange,
  type Stroke,
  type StrokeReference,
} from './schemas/stroke';

export const socketAuthSchema = z.object({
  token: z.string().min(1),
  /**
   * A random id that one running app keeps across its reconnects. The server then closes that app's previous socket,
   * so that events delayed on a half-open link cannot arrive after the resent ones.
   */
  instanceId: z.string().max(64).optional(),
});

/** The payload schema of each event that a device sends. */
export const DEVICE_EVENT_SCHEMAS = {
  'room:join': roomReferenceSchema,
  'room:leave': z.object({}),
  'stroke:start': draftSchema,
  'stroke:points': pointBatchSchema,
  'stroke:cancel': strokeReferenceSchema,
  'stroke:end': draftSchema,
  'stroke:status': statusChangeSchema,
} as const;

export type DeviceEventName = keyof typeof DEVICE_EVENT_SCHEMAS;
export type DeviceEventPayloads = { [Name in DeviceEventName]: z.infer<(typeof DEVICE_EVENT_SCHEMAS)[Name]> };

/** The fields that accompany `ok: true` in each event's acknowledgement. */
export type DeviceEventResults = {
  'room:join': { room: Room };
  'room:leave': object;
  'stroke:start': object;
  'stroke:points': object;
  /** `rev` is present if the server had stored a part of the stroke, which is now undone. */
  'stroke:cancel': { rev?: number };
  /** The stored stroke's state, which for a repeated event may be `undone`. */
  'stroke:end': Pick<Stroke, 'rev' | 'order' | 'seq' | 'status' | 'createdAt'>;
  'stroke:status': { rev: number };
};

/** `ok: false` is final. On a transient fault the server closes the transport instead of answering. */
export type Acknowledgement<Name extends DeviceEventName> =
  ({ ok: true } & DeviceEventResults[Name]) | ({ ok: false } & ErrorBody);

/** The payload of each event that the server sends to a room's devices. */
export type BroadcastPayloads = {
  'room:update': Room;
  /** The device's account lost its seat; the socket no longer watches the room. */
  'room:removed': { code: string; reason: 'not_a_member' | 'removed_from_room' };
  presence: Presence;
  'stroke:start': Draft;
  'stroke:points': PointBatch;
  'stroke:cancel': StrokeReference;
  'stroke:end': Stroke & { code: string };
  'stroke:status': StatusChange & { rev: number };
};
export type BroadcastName = keyof BroadcastPayloads;

/** Socket.IO's typed event maps. */
export type DeviceEventMap = {
  [Name in DeviceEventName]: (
    payload: DeviceEventPayloads[Name],
    acknowledge?: (acknowledgement: Acknowledgement<Name>) => void,
  ) => void;
};
export type BroadcastEventMap = { [Name in BroadcastName]: (payload: BroadcastPayloads[Name]) => void };
