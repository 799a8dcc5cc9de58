import type { Seat } from '../services/seats';
import { getLiveChannel, getRoomChannel, getSeatChannel } from './channels';
import type { Connection, Watch } from './connection';

/** This process's connections, indexed by app instance and by the room that they watch. */
export class ConnectionRegistry {
  private readonly connectionsByInstance = new Map<string, Connection>();
  private readonly watchersByCode = new Map<string, readonly Connection[]>();

  addConnection(connection: Connection): void {
    this.connectionsByInstance.set(connection.socket.data.instanceKey, connection);
  }

  removeConnection(connection: Connection): void {
    const { instanceKey } = connection.socket.data;
    if (this.findInstanceConnection(instanceKey) === connection) this.connectionsByInstance.delete(instanceKey);
  }

  findInstanceConnection(instanceKey: string): Connection | undefined {
    return this.connectionsByInstance.get(instanceKey);
  }

  getAllConnections(): Connection[] {
    return [...this.connectionsByInstance.values()];
  }

  getWatchers(code: string): readonly Connection[] {
    return this.watchersByCode.get(code) ?? [];
  }

  getUserConnections(userId: string): Connection[] {
    return this.getAllConnections().filter((connection) => connection.session.userId === userId);
  }

  addWatch(connection: Connection, seat: Seat): Watch {
    connection.watch = { seat, room: null, deliveredRev: 0 };
    this.watchersByCode.set(seat.roomCode, [...this.getWatchers(seat.roomCode), connection]);
    void connection.socket.join([getRoomChannel(seat.roomCode), getSeatChannel(seat.id)]);
    return connection.watch;
  }

  subscribeToLiveStrokes(connection: Connection, code: string): void {
    connection.receivesLiveStrokes = true;
    void connection.socket.join(getLiveChannel(code));
  }

  removeWatch(connection: Connection): void {
    if (!connection.watch) return;
    const { id: seatId, roomCode } = connection.watch.seat;
    connection.watch = null;
    connection.receivesLiveStrokes = false;

    const watchers = this.getWatchers(roomCode).filter((watcher) => watcher !== connection);
    if (watchers.length > 0) this.watchersByCode.set(roomCode, watchers);
    else this.watchersByCode.delete(roomCode);

    for (const channel of [getRoomChannel(roomCode), getSeatChannel(seatId), getLiveChannel(roomCode)]) {
      void connection.socket.leave(channel);
    }
  }
}
