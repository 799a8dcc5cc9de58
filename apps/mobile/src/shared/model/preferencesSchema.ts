import { STABILIZER_LEVELS } from '@halfsies/ink';
import { brushSchema, brushSizeSchema, colorSchema, recentRoomListSchema } from '@halfsies/shared';
import { z } from 'zod';
import { GRID_SPACINGS, GRID_TYPES } from '../config/grid';

/** A missing or unreadable field takes its default and leaves the others as stored. */
export const preferencesSchema = z.object({
  brush: brushSchema.catch('marker'),
  /** The brush to return to from the eraser. */
  lastInkBrush: brushSchema.catch('marker'),
  size: brushSizeSchema.catch(16),
  color: colorSchema.catch('#F0436E'),
  stabilizer: z.enum(STABILIZER_LEVELS).catch('medium'),
  gridType: z.enum(GRID_TYPES).catch('none'),
  gridSpacing: z.literal(GRID_SPACINGS).catch(24),
  hasSeenNeonNotice: z.boolean().catch(false),
  recentColors: z.array(colorSchema).catch([]),
  recentRooms: recentRoomListSchema.catch([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;
