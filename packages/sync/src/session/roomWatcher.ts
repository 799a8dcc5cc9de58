import {
  ERROR_MESSAGES,
  getOppositeZone,
  type BroadcastName,
  type BroadcastPayloads,
  type ErrorBody,
  type Room,
} from '@halfsies/shared';
import { CatchUp } from '../copy/catchUp';
import type { RoomCopy } from '../copy/roomCopy';
import type { RemoteStrokes } from '../live/remoteStrokes';
import type { FetchStrokePage, RealtimeConnection, Unsubscribe } from '../ports';
import type { LoadStatus } from '../types';
import { PartnerPresence } from './partnerPresence';

type Options = {
  connection: RealtimeConnection;
  fetchStrokePage: FetchStrokePage;
  copy: RoomCopy;
  remoteStrokes: RemoteStrokes;
  /** The room was joined on a new transport. */
  onJoin: () => void;
  /** The error, the partner's presence or the load status changed. */
  onChange: () => void;
};

/** The inbound half of a session: joins the room on every transport and applies what the server sends. */
export class RoomWatcher {
  isJoined = false;
  error: ErrorBody | null = null;
  readonly presence: PartnerPresence;
  readonly catchUp: CatchUp;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: Options) {
    this.presence = new PartnerPresence(() => this.publishPresence());
    this.catchUp = new CatchUp(options.copy, options.fetchStrokePage, options.onChange);
  }

  private get isStarted(): boolean {
    return this.subscriptions.length > 0;
  }

  getLoadStatus(): LoadStatus {
    const { connection, copy } = this.options;
    if (!this.isJoined) {
      const isJoining = !this.error && ['connecting', 'connected'].includes(connection.getStatus());
      if (isJoining) return 'loading';
      return copy.isBehind ? 'incomplete' : 'complete';
    }
    if (!copy.isBehind) return 'complete';
    return this.catchUp.isRetrying ? 'retrying' : 'loading';
  }

  start(): void {
    const { connection, copy, remoteStrokes } = this.options;
    this.subscriptions = [
      connection.onStatusChange((status) => {
        this.markNotJoined();
        if (status === 'connected') void this.joinRoom();
      }),
      copy.events.on('change', () => this.reconcileWithCopy()),
      this.subscribe('room:update', (room) => this.applyRoom(room)),
      this.subscribe('room:removed', ({ reason }) => this.setError({ code: reason, message: ERROR_MESSAGES[reason] })),
      this.subscribe('presence', (presence) => {
        if (this.isJoined && presence.zone !== copy.room?.zone) this.presence.applyPresence(presence);
      }),
      this.subscribe('stroke:start', (draft) => remoteStrokes.startStroke(draft, copy.strokes.get(draft.id)?.rev)),
      this.subscribe('stroke:points', (batch) => remoteStrokes.appendBatch(batch)),
      this.subscribe('stroke:cancel', ({ id }) => remoteStrokes.cancelStroke(id)),
      this.subscribe('stroke:end', (stroke) => copy.applyStroke(stroke)),
      this.subscribe('stroke:status', ({ id, status, rev }) => copy.applyStatus(id, status, rev)),
    ];
    void this.joinRoom();
  }

  stop(): void {
    if (!this.isStarted) return;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.markNotJoined();
    this.options.connection.sendEvent('room:leave', {});
  }

  /** Safe to repeat. A request that fails is not retried here, because the next transport joins again. */
  async joinRoom(): Promise<void> {
    const { connection, copy, remoteStrokes, onJoin } = this.options;
    if (!this.isStarted) return;
    remoteStrokes.markAllStale();
    const acknowledgement = await connection.sendRequest('room:join', { code: copy.code }).catch(() => null);
    if (!acknowledgement || !this.isStarted || connection.getStatus() !== 'connected') return;
    if (!acknowledgement.ok) {
      this.setError({ code: acknowledgement.code, message: acknowledgement.message });
      return;
    }

    const wasJoined = this.isJoined;
    this.error = null;
    this.isJoined = true;
    this.applyRoom(acknowledgement.room);
    if (!wasJoined) onJoin();
  }

  private applyRoom(room: Room): void {
    this.options.copy.applyRoom(room);
    this.presence.applyPresence(room.members.find((member) => member.zone !== room.zone) ?? null);
  }

  private reconcileWithCopy(): void {
    this.catchUp.setEnabled(this.isJoined);
    if (this.isJoined && !this.options.copy.isBehind) this.options.remoteStrokes.expireStaleStrokes();
  }

  private publishPresence(): void {
    const { copy, remoteStrokes, onChange } = this.options;
    const isPartnerOffline = this.isJoined && !this.presence.isOnline;
    if (isPartnerOffline && copy.room) remoteStrokes.expireZoneStrokes(getOppositeZone(copy.room.zone));
    onChange();
  }

  private setError(error: ErrorBody): void {
    this.error = error;
    this.markNotJoined();
  }

  private markNotJoined(): void {
    this.isJoined = false;
    this.catchUp.setEnabled(false);
    this.presence.markUnknown();
  }

  /** Filters out the broadcasts of the previously watched room that were already in transit. */
  private subscribe<Name extends BroadcastName>(name: Name, listener: (payload: BroadcastPayloads[Name]) => void) {
    return this.options.connection.onBroadcast(name, (payload) => {
      if (!('code' in payload) || payload.code === this.options.copy.code) listener(payload);
    });
  }
}
