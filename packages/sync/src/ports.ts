import type {
  Acknowledgement,
  BroadcastName,
  BroadcastPayloads,
  DeviceEventName,
  DeviceEventPayloads,
  StrokePage,
} from '@halfsies/shared';

export type Unsubscribe = () => void;

/** `unauthorized` is final: the server rejected the session token, and the connection stops retrying. */
export type ConnectionStatus = 'connecting' | 'connected' | 'disconnected' | 'unauthorized';

/** One account's authenticated connection to the server. It reconnects by itself until `close`. */
export interface RealtimeConnection {
  getStatus(): ConnectionStatus;
  onStatusChange(listener: (status: ConnectionStatus) => void): Unsubscribe;
  onBroadcast<Name extends BroadcastName>(
    name: Name,
    listener: (payload: BroadcastPayloads[Name]) => void,
  ): Unsubscribe;
  /** Fires for everything that arrives: acknowledgements, broadcasts and heartbeats. */
  onPacket(listener: () => void): Unsubscribe;
  /** Sends without an acknowledgement. Does nothing while disconnected. */
  sendEvent<Name extends DeviceEventName>(name: Name, payload: DeviceEventPayloads[Name]): void;
  /** Rejects while disconnected, on a disconnect and on an acknowledgement timeout. Nothing is buffered. */
  sendRequest<Name extends DeviceEventName>(
    name: Name,
    payload: DeviceEventPayloads[Name],
  ): Promise<Acknowledgement<Name>>;
  /** Replaces the transport without waiting for a ping timeout or a backoff delay, unless its handshake just began. */
  reconnect(): void;
  close(): void;
}

/** Durable string storage on the device. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns the entries whose key starts with `prefix`, in key order. */
  getEntries(prefix: string): Promise<[key: string, value: string][]>;
  /** Applies all entries in one transaction; a null value deletes its key. Writes are applied in call order. */
  writeEntries(entries: readonly (readonly [key: string, value: string | null])[]): Promise<void>;
  deleteByPrefix(prefix: string): Promise<void>;
}

/** `GET /rooms/:code/strokes?after=afterRev&limit=limit`. Rejects on any failure. */
export type FetchStrokePage = (code: string, afterRev: number, limit: number) => Promise<StrokePage>;
