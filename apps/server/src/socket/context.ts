import type { Database } from '../db/database';
import type { Logger } from '../lib/logger';
import type { Metrics } from '../lib/metrics';
import { StrokeWriter } from '../services/strokes/writer';
import { LiveStrokeRelay } from './liveStrokes';
import { createNotifier } from './notifier';
import { Reconciler } from './reconciler';
import { ConnectionRegistry } from './registry';
import type { SocketServer } from './types';

type Options = { io: SocketServer; isClustered: boolean; db: Database; logger: Logger; metrics: Metrics };

/** What the socket event handlers of one process share. */
export type SocketContext = ReturnType<typeof createSocketContext>;

export function createSocketContext({ io, isClustered, db, logger, metrics }: Options) {
  const registry = new ConnectionRegistry();
  const relay = new LiveStrokeRelay(io, registry);
  const reconciler = new Reconciler(db, registry, relay);
  const notifier = createNotifier({ io, isClustered, logger, registry, reconciler, relay });
  const writer = new StrokeWriter(db, metrics);
  return { io, db, logger, metrics, registry, relay, reconciler, notifier, writer };
}
