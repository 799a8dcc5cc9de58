import { z } from 'zod';
import { MAX_SAVED_COLORS } from './constants';

/** Every error code of the HTTP and socket APIs, with the message that a user sees for it. */
export const ERROR_MESSAGES = {
  invalid_payload: 'That request was not valid',
  payload_too_large: 'That request was too large',
  not_found: 'Nothing is at this address',
  unauthorized: 'Please sign in again',
  sign_in_failed: 'Sign-in failed, try again',
  invalid_room_code: 'A code looks like blue-owl-17',
  room_not_found: 'No room has that code',
  room_full: 'Room is full',
  room_closed: 'This room is closed',
  removed_from_room: 'The host removed you from this room',
  not_a_member: 'You no longer have a seat in this room',
  host_only: 'Only the host can remove a guest',
  wrong_zone: 'Draw in your half',
  zone_full: 'Your half is full – start a new room to keep drawing',
  stroke_not_found: 'That stroke is not in this room',
  not_stroke_author: 'You can only change your own strokes',
  saved_color_limit: `Limit ${MAX_SAVED_COLORS} saved colors`,
  too_many_joins: 'Too many wrong codes – try again in a few minutes',
  too_many_rooms: 'Too many new rooms – try again in an hour',
  rate_limited: 'Too many requests – try again in a moment',
  unavailable: 'Halfsies is having trouble – try again',
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** `code` is an open string so that an installed app can display errors added to the server later. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
