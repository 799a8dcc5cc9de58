import type { Logger } from '../lib/logger';
import type { LiveStrokeRelay } from './liveStrokes';
import type { Reconciler } from './reconciler';
import type { ConnectionRegistry } from './registry';
import type { SocketServer } from './types';

type Options = {
  cluster: SocketServer | null;
  logger: Logger;
  registry: ConnectionRegistry;
  reconciler: Reconciler;
  relay: LiveStrokeRelay;
};

export type Notifier = ReturnType<typeof createNotifier>;

/** Delivers notifications to this process and, through the adapter, to all others. Its promises never reject. */
export function createNotifier({ cluster, logger, registry, reconciler, relay }: Options) {
  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'Reconciliation failed; the periodic run will repeat it');
  }

  function reconcileRooms(codes: string[]): Promise<void> {
    return reconciler.reconcileRooms(codes).catch(logFailure);
  }

  function reconcileUser(userId: string): Promise<void> {
    return reconciler.reconcileConnections(registry.getUserConnections(userId)).catch(logFailure);
  }

  function closeInstanceSocket(instanceKey: string): void {
    registry.findInstanceConnection(instanceKey)?.socket.conn.close(true);
  }

  cluster?.on('instance:connected', closeInstanceSocket);
  cluster?.on('rooms:changed', (codes) => void reconcileRooms(codes));
  cluster?.on('sessions:deleted', (userId) => void reconcileUser(userId));
  cluster?.on('live:replay', (code, socketId) => relay.replayStrokes(code, socketId));

  return {
    /** Call after a change to the rooms' members, names, status or presence. */
    async notifyRoomsChanged(codes: string[]): Promise<void> {
      // The local run comes first, because it writes the presence that the other processes read.
      await reconcileRooms(codes);
      cluster?.serverSideEmit('rooms:changed', codes);
    },

    async notifySessionsDeleted(userId: string): Promise<void> {
      cluster?.serverSideEmit('sessions:deleted', userId);
      await reconcileUser(userId);
    },

    /** Call before registering the instance's new connection. */
    closePreviousSocket(instanceKey: string): void {
      closeInstanceSocket(instanceKey);
      cluster?.serverSideEmit('instance:connected', instanceKey);
    },

    requestLiveStrokes(code: string, socketId: string): void {
      relay.replayStrokes(code, socketId);
      cluster?.serverSideEmit('live:replay', code, socketId);
    },
  };
}
