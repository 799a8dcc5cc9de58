import { randomUUID } from 'node:crypto';
import { ZONES, type ErrorBody, type Room } from '@halfsies/shared';
import {
  createSocketConnection,
  createSyncClient,
  type ConnectionStatus,
  type RoomSession,
  type SyncClient,
} from '@halfsies/sync';
import { expect } from 'vitest';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';
import { createTestUser, type TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { createLossyConnection, type LossyConnection } from './lossyConnection';
import { MemoryStorage } from './memoryStorage';

/** A real sync client with its own disk, connected to a real server through its own TCP proxy. */
export class TestDevice {
  client!: SyncClient;
  session!: RoomSession;
  connection!: LossyConnection;
  storage = new MemoryStorage();
  errors: ErrorBody[] = [];

  private constructor(
    public user: TestUser,
    readonly room: Room,
    readonly proxy: TcpProxy,
  ) {}

  static async start(user: TestUser, room: Room) {
    const device = new TestDevice(user, room, await startTcpProxy(user.serverUrl));
    await device.launchApp();
    await device.client.saveRoom(room);
    return device;
  }

  /** Starts a client on the device's disk and opens the room. */
  async launchApp() {
    const errors: ErrorBody[] = [];
    this.errors = errors;
    this.storage = new MemoryStorage(this.storage.items);
    this.connection = createLossyConnection(createSocketConnection({ url: this.proxy.url, token: this.user.token }));
    this.client = createSyncClient({
      connection: this.connection,
      storage: this.storage,
      fetchStrokePage: createTestUser(this.proxy.url, this.user).fetchStrokePage,
      createUuid: randomUUID,
      onError: (error) => errors.push(error),
    });
    await this.openRoom();
  }

  async openRoom(code = this.room.code) {
    this.session = this.client.openRoom(code);
    await new Promise<void>((resolve) => this.session.state.subscribe(({ isHydrated }) => isHydrated && resolve()));
  }

  /** Ends the client so that it can neither write nor send anything more. The link stays cut. */
  async killApp() {
    this.storage.remainingWriteCount = 0;
    this.proxy.cut();
    this.connection.close();
    await this.client.close();
  }

  async goOffline() {
    this.proxy.cut();
    await this.waitForStatus('disconnected');
  }

  /** Restores the link and skips the backoff delay. */
  goOnline() {
    this.proxy.restore();
    if (this.connection.getStatus() === 'disconnected' || this.connection.isDroppingInbound)
      this.connection.reconnect();
  }

  waitForStatus(status: ConnectionStatus) {
    return waitUntil(() => expect(this.client.state.getState().connectionStatus).toBe(status));
  }

  /** The timeout restarts with each acknowledgement, so it does not limit the length of the queue. */
  async waitForEmptyOutbox() {
    const getPendingCount = () => this.client.state.getState().pendingCount;
    while (getPendingCount() > 0) {
      const previousCount = getPendingCount();
      await waitUntil(() => expect(getPendingCount(), 'pendingCount').toBeLessThan(previousCount));
    }
  }

  /** Waits until the screen shows exactly those of `storedStrokes` that are not undone. */
  async waitForPicture(storedStrokes: { id: string; zone: string; status: string; points: number[] }[]) {
    for (const zone of ZONES) {
      const expectedStrokes = storedStrokes.filter((stroke) => stroke.zone === zone && stroke.status !== 'undone');
      await waitUntil(() => {
        const strokes = this.session.state.getState().strokes[zone];
        expect(strokes.length, `stroke count of the ${zone} zone`).toBe(expectedStrokes.length);
        expect(strokes.map(formatStroke)).toEqual(expectedStrokes.map(formatStroke));
      });
    }
  }

  async stop() {
    await this.client.close();
    await this.proxy.stop();
  }
}

/** Comparing strings is far faster than a deep comparison of every point. */
function formatStroke({ id, points }: { id: string; points: number[] }) {
  return `${id} ${JSON.stringify(points)}`;
}
