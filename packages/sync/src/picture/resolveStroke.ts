import type { Stroke } from '@halfsies/shared';
import type { OutboxRecord } from '../storage/formats';
import type { VisibleStroke } from '../types';

/** Above every order that the server assigns, so that unsent strokes are painted last. */
const UNSENT_ORDER_OFFSET = 2 ** 32;

export type ResolvedStroke = { stroke: VisibleStroke; order: number; isMine: boolean; isVisible: boolean };

export function resolveStoredStroke(stored: Stroke): ResolvedStroke {
  return { stroke: stored, order: stored.order, isMine: stored.mine, isVisible: stored.status !== 'undone' };
}

/** Predicts a stroke's state once the server has applied `pendingRecords` to `stored`. Null if it has no content. */
export function resolveStroke(
  stored: Stroke | undefined,
  pendingRecords: readonly OutboxRecord[],
): ResolvedStroke | null {
  let resolved: ResolvedStroke | null = stored ? resolveStoredStroke(stored) : null;
  for (const { change, sequence, createdAt } of pendingRecords) {
    if (change.name === 'stroke:end') {
      // A stored order is ignored until the acknowledgement: it would put the stroke below earlier unacknowledged ones.
      const order = UNSENT_ORDER_OFFSET + sequence;
      const isVisible: boolean = resolved?.isVisible ?? true;
      resolved = { stroke: { ...change.payload, createdAt }, order, isMine: true, isVisible };
    } else if (resolved) {
      resolved.isVisible = change.name === 'stroke:status' && change.payload.status === 'done';
    }
  }
  return resolved;
}
