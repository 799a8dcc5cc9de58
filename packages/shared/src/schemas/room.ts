import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { parseRoomCode } from '../roomCode';
import { createUserInputSchema, revSchema, roomCodeSchema, timestampSchema, zoneSchema } from './common';

const roomStatusSchema = z.enum(['waiting', 'active', 'closed']);
export type RoomStatus = z.infer<typeof roomStatusSchema>;

const presenceSchema = z.object({
  zone: zoneSchema,
  online: z.boolean(),
  lastSeen: timestampSchema,
  /**
   * While `online` is false: for how much longer to display the member as online. It is what remains of
   * `PRESENCE_TIMEOUT_MS` after a dropped connection, and 0 after `room:leave`. A duration, because device clocks drift.
   */
  graceMs: z.int().nonnegative(),
});
export type Presence = z.infer<typeof presenceSchema>;

const memberSchema = presenceSchema.extend({ displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;

export const roomSchema = z.object({
  code: roomCodeSchema,
  status: roomStatusSchema,
  rev: revSchema,
  /** Changes after a database restore. Revs of different epochs are not comparable. */
  epoch: z.string(),
  /** The caller's zone and seat id. Leaving for good and joining again gives a new seat. */
  zone: zoneSchema,
  seat: z.string(),
  members: z.array(memberSchema),
});
export type Room = z.infer<typeof roomSchema>;

export const roomReferenceSchema = z.object({ code: roomCodeSchema });
export const memberReferenceSchema = roomReferenceSchema.extend({ zone: zoneSchema });

const roomCodeInputSchema = createUserInputSchema(parseRoomCode, ERROR_MESSAGES.invalid_room_code);
export const joinRequestSchema = z.object({ code: roomCodeInputSchema });

export const recentRoomListSchema = z.array(
  z.object({
    code: roomCodeSchema,
    status: roomStatusSchema,
    /** Null while the other seat is free; "Former artist" where the partner has gone and cannot be replaced. */
    partnerName: z.string().nullable(),
    lastActiveAt: timestampSchema,
    rev: revSchema,
  }),
);
export type RecentRoom = z.infer<typeof recentRoomListSchema>[number];
