import type { Draft, PointBatch, StrokeReference } from '@halfsies/shared';
import { getLiveChannel } from './channels';
import type { Connection } from './connection';
import type { ConnectionRegistry } from './registry';
import type { SocketServer } from './types';

type LiveEvent = ['stroke:start', Draft] | ['stroke:points', PointBatch] | ['stroke:cancel', StrokeReference];

/**
 * Delivers live-stroke events, which are most of the traffic. It emits to this process's sockets directly: that costs
 * less than an adapter broadcast and does not wait for Redis.
 */
export class LiveBroadcaster {
  constructor(
    private readonly registry: ConnectionRegistry,
    private readonly cluster: SocketServer | null,
  ) {}

  emitToOthers(sender: Connection, code: string, ...[name, ...args]: LiveEvent): void {
    const localWatchers = this.registry.getWatchers(code);
    for (const watcher of localWatchers) {
      if (watcher !== sender && watcher.receivesLiveStrokes) watcher.socket.emit(name, ...args);
    }
    this.cluster
      ?.to(getLiveChannel(code))
      .except(localWatchers.map((watcher) => watcher.socket.id))
      .emit(name, ...args);
  }

  emitStartToSocket(socketId: string, draft: Draft): void {
    const localWatcher = this.registry.getWatchers(draft.code).find((watcher) => watcher.socket.id === socketId);
    if (localWatcher) localWatcher.socket.emit('stroke:start', draft);
    else this.cluster?.to(socketId).emit('stroke:start', draft);
  }
}
