import { PRESENCE_TIMEOUT_MS } from '@halfsies/shared';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { presences, seats } from '../db/schema';

export type PresenceState = typeof presences.$inferSelect.state;

/** `idleMs` is the time since the last contact: a duration, so that only the database's clock matters. */
export type PresenceRecord = { seatId: string; socketId: string; state: PresenceState; idleMs: number };

export const LEASE_RENEWAL_INTERVAL_MS = 2_500;
/** The members on a crashed process go offline when their leases expire. */
const LEASE_DURATION_MS = 3 * LEASE_RENEWAL_INTERVAL_MS;

const leaseCutoff = sql`now() - ${LEASE_DURATION_MS} * interval '1 millisecond'`;
const isOnline = sql<boolean | null>`(${presences.state} = 'watching' and ${presences.renewedAt} > ${leaseCutoff})`;
const idleMs = sql`extract(epoch from now() - ${presences.lastContactAt}) * 1000`;
const graceMs = sql<number | null>`
  case when ${isOnline} or ${presences.state} = 'left' then 0
  else greatest(0, ${PRESENCE_TIMEOUT_MS} - ${idleMs})::integer end`;

/** A lateral subquery for the presence of each row of `seats`: that of its online, or else its latest, socket. */
export function selectSeatPresence(db: Queryable) {
  return db
    .select({ online: isOnline.as('online'), lastSeen: presences.lastContactAt, graceMs: graceMs.as('grace_ms') })
    .from(presences)
    .where(eq(presences.seatId, seats.id))
    .orderBy(desc(isOnline), desc(presences.lastContactAt))
    .limit(1)
    .as('seat_presence');
}

export async function savePresenceRecords(db: Queryable, records: PresenceRecord[]): Promise<void> {
  if (records.length === 0) return;
  await db.execute(sql`
    insert into presences (seat_id, socket_id, state, last_contact_at)
    select "seatId", "socketId", state, now() - "idleMs" * interval '1 millisecond'
    from json_to_recordset(${JSON.stringify(records)})
      as record("seatId" uuid, "socketId" text, state presence_state, "idleMs" float8)
    on conflict (seat_id, socket_id) do update
    set state = excluded.state, last_contact_at = excluded.last_contact_at, renewed_at = now()`);
}

export async function deleteExpiredPresenceRecords(db: Queryable, seatId: string): Promise<void> {
  const contactCutoff = sql`now() - ${PRESENCE_TIMEOUT_MS} * interval '1 millisecond'`;
  await db.delete(presences).where(and(eq(presences.seatId, seatId), lt(presences.lastContactAt, contactCutoff)));
}

/** Ends every lease at once. Only for the start of a process that is known to be the only one. */
export async function endAllPresenceLeases(db: Queryable): Promise<void> {
  await db.update(presences).set({ state: 'disconnected' }).where(isOnline);
}
