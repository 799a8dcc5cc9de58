import { eq, getTableColumns, sql } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../../db/database';
import { cancellations, seats } from '../../db/schema';
import type { StrokeChange } from './types';

/** An id is needed only until a half-open socket times out. */
const MAX_IDS_PER_SEAT = 100;

/**
 * A transaction's working copy of the recently cancelled stroke ids. A half-open socket on another process may still
 * hold a cancelled stroke as live, and would otherwise store it as a part when it times out.
 */
export class Cancellations {
  constructor(private readonly idsBySeat = new Map<string, string[]>()) {}

  hasStroke(seatId: string, strokeId: string): boolean {
    return this.idsBySeat.get(seatId)?.includes(strokeId) ?? false;
  }

  addStroke(seatId: string, strokeId: string): void {
    this.idsBySeat.set(seatId, [...(this.idsBySeat.get(seatId) ?? []), strokeId].slice(-MAX_IDS_PER_SEAT));
  }

  async saveChanges(tx: Queryable): Promise<void> {
    if (this.idsBySeat.size === 0) return;
    await tx
      .insert(cancellations)
      .values(Array.from(this.idsBySeat, ([seatId, strokeIds]) => ({ seatId, strokeIds })))
      .onConflictDoUpdate({ target: cancellations.seatId, set: { strokeIds: sql`excluded.stroke_ids` } });
  }
}

/** Runs no query unless `changes` include a cancel or a part. The caller holds the locks of their rooms. */
export async function loadCancellations(tx: Queryable, changes: StrokeChange[]): Promise<Cancellations> {
  const codes = changes
    .filter((change) => change.type === 'cancel' || (change.type === 'draft' && change.isPartial))
    .map((change) => change.code);
  if (codes.length === 0) return new Cancellations();
  const rows = await tx
    .select(getTableColumns(cancellations))
    .from(cancellations)
    .innerJoin(seats, eq(seats.id, cancellations.seatId))
    .where(isAnyOf(seats.roomCode, codes));
  return new Cancellations(new Map(rows.map(({ seatId, strokeIds }) => [seatId, strokeIds])));
}
