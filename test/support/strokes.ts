import { randomUUID } from 'node:crypto';
import { clampPointsToZone, ZONE_RECTS, type Draft, type Room, type StrokeContent } from '@halfsies/shared';
import { openDatabase, runTransaction, type Queryable } from '../../apps/server/src/db/database';
import { createLogger } from '../../apps/server/src/lib/logger';
import { lockRooms } from '../../apps/server/src/services/roomStatus';
import { getMemberIds } from '../../apps/server/src/services/seats';
import { Cancellations } from '../../apps/server/src/services/strokes/cancellations';
import { loadLockedRooms, saveLockedRooms } from '../../apps/server/src/services/strokes/repository';
import { applyStrokeChange } from '../../apps/server/src/services/strokes/rules';

const SEED_BATCH_SIZE = 2_000;

/** A valid three-point marker stroke in the zone of `room`. */
export function createDraft({ code, zone }: Pick<Room, 'code' | 'zone'>, overrides: Partial<Draft> = {}): Draft {
  const points = [ZONE_RECTS[zone].x + 100, 100, 0, 10, 5, 16, 10, 5, 16];
  return {
    code,
    id: randomUUID(),
    zone,
    brush: 'marker',
    color: '#112233',
    size: 8,
    opacity: 1,
    seed: 1,
    points,
    ...overrides,
  };
}

async function storeBatch(tx: Queryable, code: string, contents: readonly StrokeContent[]): Promise<void> {
  const drafts = contents.map((content) => ({
    ...content,
    code,
    points: clampPointsToZone(content.points, content.zone),
  }));
  // Unlike `loadLockedRooms`, this waits for the lock.
  await lockRooms(tx, [code]);
  const { rooms } = await loadLockedRooms(tx, drafts);
  const memberIds = await getMemberIds(tx, code);
  for (const draft of drafts) {
    const authorId = memberIds[draft.zone];
    if (authorId === undefined) throw new Error(`The ${draft.zone} zone has no member`);
    applyStrokeChange(rooms.get(code), authorId, { ...draft, type: 'draft', isPartial: false }, new Cancellations());
  }
  await saveLockedRooms(tx, rooms.values());
}

/** Stores `contents` in order, bypassing the sockets, each as a stroke of the current member of its zone. */
export async function seedStrokes(
  databaseUrl: string,
  code: string,
  contents: readonly StrokeContent[],
): Promise<void> {
  const db = openDatabase(databaseUrl, createLogger('silent'));
  try {
    for (let offset = 0; offset < contents.length; offset += SEED_BATCH_SIZE) {
      await runTransaction(db, (tx) => storeBatch(tx, code, contents.slice(offset, offset + SEED_BATCH_SIZE)));
    }
  } finally {
    await db.$client.end();
  }
}
