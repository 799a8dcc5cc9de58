import { performance } from 'node:perf_hooks';
import type { Draft, PointEncoder, Room } from '@halfsies/shared';
import type { Session } from '../auth/sessions';
import type { ScheduleCallback } from '../lib/batchScheduler';
import type { Metrics } from '../lib/metrics';
import type { Seat } from '../services/seats';
import { Inbox, type Dispatch, type ReceivedEvent } from './inbox';
import type { DeviceSocket } from './types';
import { getWebSocket } from './webSocketEngine';

/** Past this, the reader is disconnected; it reconnects and catches up over HTTP. */
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

type EnginePacket = { data?: string | Buffer };

/** A connection's subscription to one room. */
export type Watch = {
  seat: Seat;
  /** The room as last read for this device. Null while `room:join` is in progress. */
  room: Room | null;
  /** Every change up to this rev has been sent or announced to the device. */
  deliveredRev: number;
};

export type LiveStroke = { header: Omit<Draft, 'points' | 'seat'>; encoder: PointEncoder };

function isCallback(value: unknown): value is ReceivedEvent['acknowledge'] {
  return typeof value === 'function';
}

/** Socket.IO appends the acknowledgement callback, if the device asked for one, to the arguments that it sent. */
function convertToEvent(name: string, args: unknown[]): ReceivedEvent {
  const lastArgument = args.at(-1);
  return { name, payload: args[0], acknowledge: isCallback(lastArgument) ? lastArgument : undefined };
}

/** The server's state for one authenticated socket. */
export class Connection {
  readonly session: Session;
  readonly inbox: Inbox;
  /** By id, oldest first. A stroke can start before the previous one's `stroke:end` has left the device's outbox. */
  readonly liveStrokes = new Map<string, LiveStroke>();
  watch: Watch | null = null;
  lastChangeResult: Promise<unknown> = Promise.resolve();
  receivesLiveStrokes = false;
  isAborted = false;
  private lastContactTime = performance.now();
  private unsentBytes = 0;

  constructor(
    readonly socket: DeviceSocket,
    private readonly metrics: Metrics,
    scheduleDispatch: ScheduleCallback,
    dispatch: Dispatch,
  ) {
    this.session = socket.data.session;
    this.inbox = new Inbox(getWebSocket(socket.request), scheduleDispatch, dispatch);
    socket.onAny((name: string, ...args: unknown[]) => this.inbox.enqueueEvent(convertToEvent(name, args)));
    // The events that were read together with the disconnect are still waiting for the scheduler.
    socket.on('disconnecting', () => this.inbox.dispatchQueuedEvents());
    socket.on('disconnect', () => this.inbox.close());
    socket.conn.on('packet', (packet: EnginePacket) => {
      this.lastContactTime = performance.now();
      this.inbox.countReceivedBytes(packet.data?.length ?? 0);
    });
    socket.conn.on('drain', () => (this.unsentBytes = 0));
    socket.conn.on('packetCreate', (packet: EnginePacket) => this.countUnsentBytes(packet.data?.length ?? 0));
  }

  get isOpen(): boolean {
    return this.socket.connected && !this.isAborted;
  }

  /** The time since any packet, including a pong, arrived. */
  get idleMs(): number {
    return performance.now() - this.lastContactTime;
  }

  /** Closes the transport, so that the device reconnects and resends its unacknowledged changes in order. */
  abort(reason: 'fault' | 'unauthorized' | 'slow_reader'): void {
    if (this.isAborted) return;
    this.isAborted = true;
    this.inbox.close();
    this.metrics.abortedSockets.inc({ reason });
    // A graceful close first flushes the write buffer, which a slow reader prevents.
    if (reason === 'slow_reader') getWebSocket(this.socket.request).terminate();
    else this.socket.conn.close();
  }

  private countUnsentBytes(byteCount: number): void {
    this.unsentBytes += byteCount;
    if (this.unsentBytes > MAX_UNSENT_BYTES) this.abort('slow_reader');
  }
}
