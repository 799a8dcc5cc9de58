import { z } from 'zod';
import { BRUSHES, MAX_BRUSH_SIZE, MAX_POINTS_PER_STROKE, MAX_STROKES_PER_PAGE, MIN_BRUSH_SIZE } from '../constants';
import { countPoints, VALUES_PER_POINT } from '../points';
import { revSchema, roomCodeSchema, timestampSchema, zoneSchema } from './common';
import { roomSchema } from './room';

const strokeIdSchema = z.uuid().toLowerCase();

export const brushSchema = z.enum(BRUSHES);
export type Brush = z.infer<typeof brushSchema>;

export const brushSizeSchema = z.int().min(MIN_BRUSH_SIZE).max(MAX_BRUSH_SIZE);
export const colorSchema = z.string().regex(/^#[\da-f]{6}$/i, 'Expected #RRGGBB');

function isInt32List(value: unknown): boolean {
  return Array.isArray(value) && value.every((item) => typeof item === 'number' && item === (item | 0));
}

/** Not `z.array(z.int32())`, which runs a schema, and can build an issue, for each of a room's millions of values. */
const pointsSchema = z
  .custom<number[]>(isInt32List, 'Expected an array of 32-bit integers')
  .refine((points) => points.length > 0 && points.length % VALUES_PER_POINT === 0, 'Expected x, y, t triples')
  .refine((points) => countPoints(points) <= MAX_POINTS_PER_STROKE, `Expected at most ${MAX_POINTS_PER_STROKE} points`);

/** Everything that determines a stroke's pixels. */
export const strokeContentSchema = z.object({
  id: strokeIdSchema,
  zone: zoneSchema,
  brush: brushSchema,
  color: colorSchema,
  size: brushSizeSchema,
  opacity: z.number().min(0).max(1),
  seed: z.int(),
  points: pointsSchema,
});
export type StrokeContent = z.infer<typeof strokeContentSchema>;
export type StrokeStyle = Pick<StrokeContent, 'brush' | 'color' | 'size' | 'opacity'>;

export const draftSchema = strokeContentSchema.extend({
  code: roomCodeSchema,
  /** The seat that the stroke was drawn from. When present, the server refuses the stroke from any other seat. */
  seat: z.string().max(64).optional(),
});
export type Draft = z.infer<typeof draftSchema>;

const strokeStatusSchema = z.enum(['drawing', 'done', 'undone']);

export const strokeSchema = strokeContentSchema.extend({
  status: strokeStatusSchema,
  mine: z.boolean(),
  createdAt: timestampSchema,
  /** Index among the author's strokes. */
  seq: z.int(),
  /** Paint order in the room; never changes. */
  order: z.int(),
  /** The room's `rev` at this stroke's last change. */
  rev: revSchema,
});
export type Stroke = z.infer<typeof strokeSchema>;

export const pointBatchSchema = z.object({
  id: strokeIdSchema,
  /** Index of the batch's first point in its stroke. That point is absolute; the rest are deltas. */
  from: z.int().nonnegative().max(MAX_POINTS_PER_STROKE),
  points: pointsSchema,
});
export type PointBatch = z.infer<typeof pointBatchSchema>;

export const strokeReferenceSchema = z.object({ code: roomCodeSchema, id: strokeIdSchema });
export type StrokeReference = z.infer<typeof strokeReferenceSchema>;

export const statusChangeSchema = strokeReferenceSchema.extend({ status: strokeStatusSchema.exclude(['drawing']) });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const strokePageQuerySchema = z.object({
  after: z.coerce.number().pipe(revSchema).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_STROKES_PER_PAGE).default(MAX_STROKES_PER_PAGE),
});
export type StrokePageQuery = z.infer<typeof strokePageQuerySchema>;

export const strokePageSchema = roomSchema
  .pick({ seat: true, epoch: true })
  .extend({ strokes: z.array(strokeSchema), rev: revSchema, more: z.boolean() });
export type StrokePage = z.infer<typeof strokePageSchema>;
