import { findValidTokenHashes } from '../auth/sessions';
import type { Database } from '../db/database';
import { createCoalescedTask } from '../lib/coalescedTask';
import { savePresenceRecords, type PresenceRecord, type PresenceState } from '../services/presence';
import { loadRoomSnapshot } from '../services/roomSnapshots';
import { isUserBanned } from '../services/seats';
import type { Connection, Watch } from './connection';
import type { LiveStrokeRelay } from './liveStrokes';
import type { ConnectionRegistry } from './registry';
import { emitRoomChanges } from './roomUpdates';

/**
 * Brings connections in line with the database: their session, seat, room and partner's presence. It runs after every
 * such change, and periodically for all connections, which repairs whatever a lost Redis message left stale.
 */
export class Reconciler {
  private readonly queuedConnections = new Set<Connection>();
  /** Only runs write presence, and runs never overlap, so a late renewal cannot overwrite a disconnect. */
  private readonly queuedPresence = new Map<string, PresenceRecord>();
  private readonly requestRun = createCoalescedTask(async () => {
    const connections = [...this.queuedConnections];
    const records = [...this.queuedPresence.values()];
    this.queuedConnections.clear();
    this.queuedPresence.clear();
    await savePresenceRecords(this.db, records);
    if (connections.length > 0) await this.updateConnections(connections);
  });

  constructor(
    private readonly db: Database,
    private readonly registry: ConnectionRegistry,
    private readonly relay: LiveStrokeRelay,
  ) {}

  /** Queues the connection's presence in the room that it watches, for the next run. */
  queuePresence({ watch, socket, idleMs }: Connection, state: PresenceState): void {
    if (!watch) return;
    this.queuedPresence.set(`${watch.seat.id}:${socket.id}`, {
      seatId: watch.seat.id,
      socketId: socket.id,
      state,
      idleMs,
    });
  }

  reconcileConnections(connections: Iterable<Connection>): Promise<void> {
    for (const connection of connections) this.queuedConnections.add(connection);
    return this.requestRun();
  }

  reconcileRooms(codes: string[]): Promise<void> {
    return this.reconcileConnections(codes.flatMap((code) => this.registry.getWatchers(code)));
  }

  /** Also renews the presence leases. */
  reconcileAllConnections(): Promise<void> {
    const connections = this.registry.getAllConnections();
    for (const connection of connections) this.queuePresence(connection, 'watching');
    return this.reconcileConnections(connections);
  }

  private async updateConnections(connections: Connection[]): Promise<void> {
    // Captured before the queries: their result says nothing about a watch that starts while they run.
    const entries = connections.map((connection) => ({ connection, watch: connection.watch }));
    const snapshot = await loadRoomSnapshot(
      this.db,
      entries.flatMap(({ watch }) => watch?.seat.roomCode ?? []),
    );
    const validTokenHashes = await findValidTokenHashes(
      this.db,
      connections.map(({ session }) => session),
    );

    for (const { connection, watch } of entries) {
      if (!validTokenHashes.has(connection.session.tokenHash)) connection.abort('unauthorized');
      if (!watch || watch !== connection.watch) continue;

      const room = snapshot.findRoom(connection.session.userId, watch.seat.roomCode);
      if (room?.seat === watch.seat.id) emitRoomChanges(connection.socket, watch, room);
      else await this.evictWatcher(connection, watch);
    }
  }

  private async evictWatcher(connection: Connection, watch: Watch): Promise<void> {
    const code = watch.seat.roomCode;
    const isBanned = await isUserBanned(this.db, connection.session.userId, code);
    if (watch !== connection.watch) return;

    for (const draft of this.relay.takeStrokes(connection)) this.relay.broadcastCancel(connection, draft);
    this.registry.removeWatch(connection);
    connection.socket.emit('room:removed', { code, reason: isBanned ? 'removed_from_room' : 'not_a_member' });
  }
}
