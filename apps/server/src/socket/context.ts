import type { Database } from '../db/database';
import { createBatchScheduler } from '../lib/batchScheduler';
import type { Logger } from '../lib/logger';
import type { Metrics } from '../lib/metrics';
import { StrokeCommitQueue } from '../services/strokes/commitQueue';
import { LiveBroadcaster } from './liveBroadcaster';
import { LiveStrokeRelay } from './liveStrokes';
import { createNotifier } from './notifier';
import { Reconciler } from './reconciler';
import { ConnectionRegistry } from './registry';
import type { SocketServer } from './types';

/** `cluster` reaches the other processes, and is null without Redis. */
type Options = { cluster: SocketServer | null; db: Database; logger: Logger; metrics: Metrics };

/** What the socket event handlers of one process share. */
export type SocketContext = ReturnType<typeof createSocketContext>;

export function createSocketContext({ cluster, db, logger, metrics }: Options) {
  const registry = new ConnectionRegistry();
  const relay = new LiveStrokeRelay(registry, new LiveBroadcaster(registry, cluster));
  const reconciler = new Reconciler(db, registry, relay);
  const notifier = createNotifier({ cluster, logger, registry, reconciler, relay });
  const commitQueue = new StrokeCommitQueue(db, metrics);
  // On a busy core, reading from all sockets and then writing to all takes less CPU than alternating between the two.
  const scheduleDispatch = createBatchScheduler();
  return { cluster, db, logger, metrics, registry, relay, reconciler, notifier, commitQueue, scheduleDispatch };
}
