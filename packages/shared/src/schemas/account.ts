import { z } from 'zod';
import { parseHexColor } from '../hexColor';
import { createUserInputSchema, timestampSchema } from './common';

export const userSchema = z.object({ id: z.string(), displayName: z.string() });
export type User = z.infer<typeof userSchema>;

export const authConfigSchema = z.object({ clientId: z.string() });

export const signInRequestSchema = z.object({ idToken: z.string().min(1), nonce: z.string().min(1) });
export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const renameRequestSchema = z.object({ displayName: z.string().trim().min(1, 'Enter a name') });

export const hexColorInputSchema = createUserInputSchema(parseHexColor, 'Use 6 digits, 0–9 and A–F');
export const savedColorRequestSchema = z.object({ hex: hexColorInputSchema });
export const savedColorListSchema = z.array(z.object({ hex: z.string(), addedAt: timestampSchema }));
export type SavedColor = z.infer<typeof savedColorListSchema>[number];
