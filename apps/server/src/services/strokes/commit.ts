import type { Session } from '../../auth/sessions';
import { runTransaction, type Database } from '../../db/database';
import { RequestError } from '../../lib/errors';
import { loadCancellations } from './cancellations';
import { loadLockedRooms, saveLockedRooms } from './repository';
import { applyStrokeChange } from './rules';
import type { ChangeResult, StrokeChange } from './types';

export type ChangeRequest = { session: Session; change: StrokeChange };

/**
 * Applies `requests` in order in one transaction. A refusal is that request's outcome and affects no other.
 * A request whose room is locked by another transaction gets no outcome, and neither do that user's later requests.
 */
export function commitChanges<Request extends ChangeRequest>(
  db: Database,
  requests: Request[],
): Promise<Map<Request, ChangeResult | RequestError>> {
  const changes = requests.map((request) => request.change);
  const sessions = requests.map((request) => request.session);

  return runTransaction(db, async (tx) => {
    const { rooms, busyCodes, validTokenHashes } = await loadLockedRooms(tx, changes, sessions);
    const cancellations = await loadCancellations(tx, changes);
    const outcomes = new Map<Request, ChangeResult | RequestError>();
    const blockedUserIds = new Set<string>();
    for (const request of requests) {
      const { session, change } = request;
      if (busyCodes.has(change.code)) blockedUserIds.add(session.userId);
      if (blockedUserIds.has(session.userId)) continue;
      try {
        if (!validTokenHashes.has(session.tokenHash)) throw new RequestError('unauthorized');
        outcomes.set(request, applyStrokeChange(rooms.get(change.code), session.userId, change, cancellations));
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        outcomes.set(request, error);
      }
    }
    await saveLockedRooms(tx, rooms.values());
    await cancellations.saveChanges(tx);
    return outcomes;
  });
}
