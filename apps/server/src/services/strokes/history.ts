import { MAX_POINTS_PER_STROKE, type StrokePage, type StrokePageQuery } from '@halfsies/shared';
import { and, eq, getTableColumns, gt, lt, lte, min, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { strokes } from '../../db/schema';
import { getRoom } from '../roomSnapshots';

/** With `limit`, this bounds a page's bytes, and how long serializing it blocks the event loop. */
const POINT_BUDGET_PER_STROKE = 60;

/** Returns up to `limit` of the strokes that changed after `afterRev`, in rev order. */
export async function getStrokePage(
  db: Database,
  userId: string,
  code: string,
  { after: afterRev, limit }: StrokePageQuery,
): Promise<StrokePage> {
  const maxPointCount = Math.max(limit * POINT_BUDGET_PER_STROKE, MAX_POINTS_PER_STROKE);
  const room = await getRoom(db, userId, code);
  const runningPointCount = sql`sum(${strokes.pointCount}) over (order by ${strokes.rev})`.as('running_point_count');
  const isChangedAfterRev = and(eq(strokes.roomCode, code), gt(strokes.rev, afterRev));
  const firstRev = db
    .select({ rev: min(strokes.rev) })
    .from(strokes)
    .where(isChangedAfterRev);
  // A range of revs, not a LIMIT: expecting an average room, the planner would sort a large one whole for every page.
  const candidates = db
    .select({ ...getTableColumns(strokes), runningPointCount })
    .from(strokes)
    .where(and(isChangedAfterRev, lt(strokes.rev, sql`${firstRev} + ${limit}`)))
    .as('candidates');

  const { id, zone, brush, color, size, opacity, seed, points, status, seq, order, rev, createdAt } = candidates;
  const mine = sql<boolean>`${candidates.seatId} = ${room.seat}`;
  const rows = await db
    .select({ id, zone, brush, color, size, opacity, seed, points, status, seq, order, rev, createdAt, mine })
    .from(candidates)
    .where(lte(candidates.runningPointCount, maxPointCount))
    .orderBy(rev);

  const pageRev = rows.at(-1)?.rev ?? room.rev;
  return {
    strokes: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    rev: pageRev,
    more: pageRev < room.rev,
    seat: room.seat,
    epoch: room.epoch,
  };
}
