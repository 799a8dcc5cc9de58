import type { StrokePage } from '@halfsies/shared';
import { and, eq, getTableColumns, gt, lt, lte, min, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { strokes } from '../../db/schema';
import { getRoom } from '../roomSnapshots';

/** These bound a page's memory, and how long serializing it blocks the event loop. */
const MAX_REVS_PER_PAGE = 1_000;
const MAX_POINTS_PER_PAGE = 60_000;

/** Returns the strokes that changed after `afterRev`, in rev order. */
export async function getStrokePage(db: Database, userId: string, code: string, afterRev: number): Promise<StrokePage> {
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
    .where(and(isChangedAfterRev, lt(strokes.rev, sql`${firstRev} + ${MAX_REVS_PER_PAGE}`)))
    .as('candidates');

  const { id, zone, brush, color, size, opacity, seed, points, status, seq, order, rev, createdAt } = candidates;
  const mine = sql<boolean>`${candidates.seatId} = ${room.seat}`;
  const rows = await db
    .select({ id, zone, brush, color, size, opacity, seed, points, status, seq, order, rev, createdAt, mine })
    .from(candidates)
    .where(lte(candidates.runningPointCount, MAX_POINTS_PER_PAGE))
    .orderBy(rev);

  const pageRev = rows.at(-1)?.rev ?? room.rev;
  return {
    strokes: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    rev: pageRev,
    more: pageRev < room.rev,
  };
}
