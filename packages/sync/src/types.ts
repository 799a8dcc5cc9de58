import type { Brush, ErrorBody, Room, StrokeContent, StrokeStyle, Zone } from '@halfsies/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { ConnectionStatus, FetchStrokePage, KeyValueStorage, RealtimeConnection, Unsubscribe } from './ports';

/** The subset of a zustand store that `useStore` needs. */
type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export type SyncClientOptions = {
  connection: RealtimeConnection;
  /** Storage that holds this account's data only. */
  storage: KeyValueStorage;
  fetchStrokePage: FetchStrokePage;
  createUuid: () => string;
  /** Called with a message for the user when the server refuses a change or the storage fails. */
  onError: (error: ErrorBody) => void;
};

export type SyncState = {
  connectionStatus: ConnectionStatus;
  /** Outbox entries, for all rooms, that the server has not acknowledged. */
  pendingCount: number;
  /** Entries acknowledged since the outbox was last empty. */
  sentCount: number;
};

/** One account's outbox and room copies on this device. */
export interface SyncClient {
  readonly state: ReadonlyStore<SyncState>;
  /** Stores the answer of a create or join request, so that the room opens without the network. */
  saveRoom(room: Room): Promise<void>;
  /** Starts watching a room, and closes the previous session. It never takes a seat. */
  openRoom(code: string): RoomSession;
  /** Brings a room's copy up to date if the server is reachable, without watching it, and returns its visible strokes. */
  loadStrokes(code: string): Promise<LoadedStrokes>;
  /** Deletes a room's copy, outbox entries and redo stack. */
  deleteRoom(code: string): Promise<void>;
  /** Reads the entries that other browser tabs have added to the outbox. Resolves to false if the read fails. */
  reloadOutbox(): Promise<boolean>;
  /** Reloads the outbox, verifies the connection and catches up. Call it in the foreground and on a network change. */
  resync(): void;
  /** Closes the connection and resolves once all storage writes have finished. */
  close(): Promise<void>;
}

/** A finished stroke that is not undone. It may still be in the outbox. */
export type VisibleStroke = StrokeContent & { createdAt: string };

/** Each list is in paint order and immutable: a change replaces the zone's list. */
export type StrokesByZone = Readonly<Record<Zone, readonly VisibleStroke[]>>;

/** A stroke that is being drawn, on this device or another. `content.points` and the tip change in place. */
export type LiveStroke = Readonly<{
  content: StrokeContent;
  tipX: number;
  tipY: number;
  /** True after `STROKE_STALL_TIMEOUT_MS` without new points. */
  isStalled: boolean;
}>;

/**
 * - `loading`: the disk read, the join or a catch-up is in progress.
 * - `retrying`: the copy is behind, and the last request for a page failed.
 * - `incomplete`: the copy is behind, and the server is unreachable.
 * - `complete`: no change is known to be missing.
 */
export type LoadStatus = 'loading' | 'retrying' | 'incomplete' | 'complete';

/** `strokes` include the server's changes up to `rev`, which is below the room's if a request failed. */
export type LoadedStrokes = { strokes: StrokesByZone; rev: number };

export type RoomSessionState = {
  /** Null until the disk or the server has supplied the room. */
  room: Room | null;
  /** Set when the server refuses the room or takes the seat away. */
  error: ErrorBody | null;
  /** False until the copy on disk has been read. */
  isHydrated: boolean;
  loadStatus: LoadStatus;
  /** The fraction of missed changes fetched so far, or null when no catch-up is running. */
  catchUpProgress: number | null;
  strokes: StrokesByZone;
  /** True while the outbox holds an entry for this room. */
  hasUnsentChanges: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** False while this device has not joined the room; `isPartnerOnline` is then false too. */
  isPresenceKnown: boolean;
  isPartnerOnline: boolean;
  /** The brush of the partner's live stroke, unless it has stalled. */
  partnerBrush: Brush | null;
};

/** An open room. `state` changes a few times per stroke; live strokes change per point, outside it. */
export interface RoomSession {
  readonly code: string;
  readonly state: ReadonlyStore<RoomSessionState>;
  getLiveStrokes(): readonly LiveStroke[];
  onLiveStrokesChange(listener: () => void): Unsubscribe;
  /** Starts a stroke in the own zone, at time 0. Returns null if the room is not loaded, closed or at its limit. */
  beginStroke(style: StrokeStyle, x: number, y: number): StrokeWriter | null;
  undo(): void;
  redo(): void;
  /** Stops watching and keeps the seat. A stroke in progress is finished first. */
  close(): void;
}

export interface StrokeWriter {
  /**
   * Rounds the point and clamps it to the zone. `time` is milliseconds since `beginStroke`.
   * At `MAX_POINTS_PER_STROKE` the line continues in a new stroke.
   */
  addPoint(x: number, y: number, time: number): void;
  /** Moves the stroke from the live strokes to `strokes` and the outbox, and clears the redo stack. */
  finish(): void;
  /** Removes the stroke from every device and keeps the redo stack. */
  cancel(): void;
}
