import {
  countPoints,
  draftSchema,
  MAX_POINTS_PER_STROKE,
  revSchema,
  roomSchema,
  statusChangeSchema,
  strokeReferenceSchema,
  type Stroke,
} from '@halfsies/shared';
import { z } from 'zod';

/** A JSON format, stored as `{version, data}`. */
class StoredFormat<Data> {
  constructor(
    private readonly version: number,
    private readonly schema: z.ZodType<Data>,
  ) {}

  serialize(data: Data): string {
    return JSON.stringify({ version: this.version, data });
  }

  /** Returns null if `text` is null, malformed or of another version. */
  parse(text: string | null): Data | null {
    const envelope = parseEnvelope(text);
    return envelope?.version === this.version ? (this.schema.safeParse(envelope.data).data ?? null) : null;
  }

  /** True if a later release wrote `text`, for example in another browser tab. */
  isNewerVersion(text: string): boolean {
    return (parseEnvelope(text)?.version ?? 0) > this.version;
  }
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

function parseEnvelope(text: string | null): z.infer<typeof envelopeSchema> | null {
  try {
    return text === null ? null : envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

// Strokes are valid when written, so reading checks only their outline: a schema pass over every point would take
// several times as long as parsing the JSON.
function isPointList(value: unknown): boolean {
  return Array.isArray(value) && countPoints(value as number[]) <= MAX_POINTS_PER_STROKE;
}

function isStroke(value: Partial<Stroke> | null): boolean {
  return (
    typeof value?.id === 'string' &&
    (value.zone === 'left' || value.zone === 'right') &&
    Number.isInteger(value.order) &&
    Number.isInteger(value.rev) &&
    isPointList(value.points)
  );
}

const changeSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('stroke:end'), payload: draftSchema.extend({ points: z.custom<number[]>(isPointList) }) }),
  z.object({ name: z.literal('stroke:status'), payload: statusChangeSchema }),
  z.object({ name: z.literal('stroke:cancel'), payload: strokeReferenceSchema }),
]);
/** A socket event that the server stores. */
export type Change = z.infer<typeof changeSchema>;

const outboxRecordSchema = z.object({
  sequence: z.int(),
  seat: z.string(),
  createdAt: z.string(),
  change: changeSchema,
});
export type OutboxRecord = z.infer<typeof outboxRecordSchema>;

export const OUTBOX_FORMAT = new StoredFormat(1, outboxRecordSchema);

export const ROOM_FORMAT = new StoredFormat(1, roomSchema);

export const REDO_STACK_FORMAT = new StoredFormat(1, z.array(z.string()));

export const SEGMENT_FORMAT = new StoredFormat(
  1,
  z.object({
    seat: z.string(),
    epoch: z.string(),
    revRanges: z.array(z.tuple([revSchema, revSchema])),
    strokes: z.custom<Stroke[]>((value) => Array.isArray(value) && value.every(isStroke)),
  }),
);

export const OUTBOX_KEY_PREFIX = 'outbox/';

export function getRoomKeys(code: string) {
  const prefix = `room/${code}/`;
  return { prefix, room: `${prefix}room`, redoStack: `${prefix}redo`, segmentPrefix: `${prefix}segment/` };
}
