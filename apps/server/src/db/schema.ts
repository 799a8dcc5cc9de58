import {
  BRUSHES,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  MAX_BRUSH_SIZE,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_POINTS_PER_STROKE,
  MIN_BRUSH_SIZE,
  ZONES,
} from '@halfsies/shared';
import { sql, type SQLWrapper } from 'drizzle-orm';
import * as pg from 'drizzle-orm/pg-core';

function defineTimestamp(name: string) {
  return pg.timestamp(name, { withTimezone: true }).notNull().defaultNow();
}

/** A reference to the user whose deletion also deletes the row. */
function defineOwnerId() {
  return pg
    .text('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

function defineRoomCode() {
  return pg
    .text('room_code')
    .notNull()
    .references(() => rooms.code);
}

function defineRangeCheck(name: string, value: SQLWrapper, min: number, max: number) {
  return pg.check(name, sql`${value} between ${min} and ${max}`.inlineParams());
}

export const zoneEnum = pg.pgEnum('zone', ZONES);
export const brushEnum = pg.pgEnum('brush', BRUSHES);
export const roomStatusEnum = pg.pgEnum('room_status', ['waiting', 'active', 'closed']);
export const strokeStatusEnum = pg.pgEnum('stroke_status', ['drawing', 'done', 'undone']);
export const presenceStateEnum = pg.pgEnum('presence_state', ['watching', 'disconnected', 'left']);

export const users = pg.pgTable(
  'users',
  {
    id: pg.text('id').primaryKey(),
    displayName: pg.text('display_name').notNull(),
    createdAt: defineTimestamp('created_at'),
  },
  (table) => [
    defineRangeCheck('users_name_length', sql`char_length(${table.displayName})`, 1, MAX_DISPLAY_NAME_LENGTH),
  ],
);

export const sessions = pg.pgTable(
  'sessions',
  {
    tokenHash: pg.text('token_hash').primaryKey(),
    userId: defineOwnerId(),
    lastUsedAt: defineTimestamp('last_used_at'),
  },
  (table) => [pg.index('sessions_by_user').on(table.userId)],
);

export const savedColors = pg.pgTable(
  'saved_colors',
  { userId: defineOwnerId(), hex: pg.text('hex').notNull(), addedAt: defineTimestamp('added_at') },
  (table) => [
    pg.primaryKey({ columns: [table.userId, table.hex] }),
    pg.check('saved_colors_hex_format', sql`${table.hex} ~ '^#[0-9A-F]{6}$'`),
  ],
);

/** Rows are never deleted, so a code is never reused. The host and the guest are the holders of its seats. */
export const rooms = pg.pgTable(
  'rooms',
  {
    code: pg.text('code').primaryKey(),
    status: roomStatusEnum('status').notNull().default('waiting'),
    rev: pg.integer('rev').notNull().default(0),
    /** The operator replaces it after a restore, which makes every device fetch the room again. */
    epoch: pg.uuid('epoch').notNull().defaultRandom(),
    canvasWidth: pg.integer('canvas_width').notNull().default(CANVAS_WIDTH),
    canvasHeight: pg.integer('canvas_height').notNull().default(CANVAS_HEIGHT),
    createdAt: defineTimestamp('created_at'),
    lastActiveAt: defineTimestamp('last_active_at'),
  },
  (table) => [pg.check('rooms_code_format', sql`${table.code} ~ '^[a-z]+-[a-z]+-[0-9]{2}$'`)],
);

/** One membership of a room. The row outlives the membership, because strokes refer to it. */
export const seats = pg.pgTable(
  'seats',
  {
    id: pg.uuid('id').primaryKey().defaultRandom(),
    roomCode: defineRoomCode(),
    zone: zoneEnum('zone').notNull(),
    /** The member, and the author of the seat's strokes. Null once the seat is vacated. */
    userId: pg.text('user_id').references(() => users.id),
    strokeCount: pg.integer('stroke_count').notNull().default(0),
    pointCount: pg.integer('point_count').notNull().default(0),
    joinedAt: defineTimestamp('joined_at'),
  },
  (table) => [
    pg.unique('seats_room_zone_id').on(table.roomCode, table.zone, table.id),
    pg.unique('seats_one_per_member').on(table.userId, table.roomCode),
    // A vacated left seat still counts, so the host's zone is never reassigned.
    pg
      .uniqueIndex('seats_one_member_per_zone')
      .on(table.roomCode, table.zone)
      .where(sql`${table.userId} is not null or ${table.zone} = 'left'`),
  ],
);

export const bans = pg.pgTable('bans', { userId: defineOwnerId(), roomCode: defineRoomCode() }, (table) => [
  pg.primaryKey({ columns: [table.userId, table.roomCode] }),
]);

/** One socket's presence in a room. The state `watching` is a lease that the socket's process renews. */
export const presences = pg.pgTable(
  'presences',
  {
    seatId: pg
      .uuid('seat_id')
      .notNull()
      .references(() => seats.id),
    socketId: pg.text('socket_id').notNull(),
    state: presenceStateEnum('state').notNull(),
    lastContactAt: defineTimestamp('last_contact_at'),
    renewedAt: defineTimestamp('renewed_at'),
  },
  (table) => [pg.primaryKey({ columns: [table.seatId, table.socketId] })],
);

/** The ids of the strokes that a seat cancelled most recently, oldest first. */
export const cancellations = pg.pgTable('cancellations', {
  seatId: pg
    .uuid('seat_id')
    .primaryKey()
    .references(() => seats.id),
  strokeIds: pg.uuid('stroke_ids').array().notNull(),
});

export const strokes = pg.pgTable(
  'strokes',
  {
    roomCode: pg.text('room_code').notNull(),
    id: pg.uuid('id').notNull(),
    seatId: pg.uuid('seat_id').notNull(),
    zone: zoneEnum('zone').notNull(),
    brush: brushEnum('brush').notNull(),
    color: pg.text('color').notNull(),
    size: pg.smallint('size').notNull(),
    opacity: pg.doublePrecision('opacity').notNull(),
    seed: pg.bigint('seed', { mode: 'number' }).notNull(),
    points: pg.json('points').$type<number[]>().notNull(),
    pointCount: pg.integer('point_count').notNull(),
    /** True for the part that was stored when the author's connection dropped, until `stroke:end` completes it. */
    isPartial: pg.boolean('is_partial').notNull(),
    status: strokeStatusEnum('status').notNull(),
    seq: pg.integer('seq').notNull(),
    order: pg.integer('paint_order').notNull(),
    rev: pg.integer('rev').notNull(),
    createdAt: defineTimestamp('created_at'),
  },
  (table) => [
    // With `id` first, the planner cannot use this index to scan a whole room.
    pg.primaryKey({ columns: [table.id, table.roomCode] }),
    pg.unique('strokes_by_rev').on(table.roomCode, table.rev),
    pg.foreignKey({
      name: 'strokes_zone_matches_seat',
      columns: [table.roomCode, table.zone, table.seatId],
      foreignColumns: [seats.roomCode, seats.zone, seats.id],
    }),
    pg.check('strokes_color_format', sql`${table.color} ~ '^#[0-9A-Fa-f]{6}$'`),
    defineRangeCheck('strokes_size_range', table.size, MIN_BRUSH_SIZE, MAX_BRUSH_SIZE),
    defineRangeCheck('strokes_opacity_range', table.opacity, 0, 1),
    defineRangeCheck('strokes_point_count_range', table.pointCount, 1, MAX_POINTS_PER_STROKE),
  ],
);
