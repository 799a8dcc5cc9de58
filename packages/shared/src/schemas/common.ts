import { z } from 'zod';
import { ZONES } from '../constants';
import { ERROR_MESSAGES } from '../errors';
import { MAX_ROOM_CODE_LENGTH, ROOM_CODE_PATTERN } from '../roomCode';

export const zoneSchema = z.enum(ZONES);
export const timestampSchema = z.iso.datetime();
export const revSchema = z.int32().nonnegative();
export const roomCodeSchema = z
  .string()
  .max(MAX_ROOM_CODE_LENGTH, ERROR_MESSAGES.invalid_room_code)
  .regex(ROOM_CODE_PATTERN, ERROR_MESSAGES.invalid_room_code);

/** A schema for typed or pasted text: its output is what `parse` returns, and null fails with `message`. */
export function createUserInputSchema(parse: (text: string) => string | null, message: string) {
  return z.string().transform(parse).pipe(z.string(message));
}
