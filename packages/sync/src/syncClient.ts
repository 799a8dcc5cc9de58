import type { Acknowledgement } from '@halfsies/shared';
import { createStore } from 'zustand/vanilla';
import { applyAcknowledgement } from './copy/applyAcknowledgement';
import { fetchRemainingPages } from './copy/catchUp';
import { RoomCopy } from './copy/roomCopy';
import { RoomCopyCache } from './copy/roomCopyCache';
import { Outbox, type OutboxEntry } from './outbox/outbox';
import { OutboxSender } from './outbox/outboxSender';
import { Picture } from './picture/picture';
import { createRoomSession, type OpenRoomSession } from './session/roomSession';
import { DeviceStorage } from './storage/deviceStorage';
import type { Change } from './storage/formats';
import type { LoadedStrokes, SyncClient, SyncClientOptions, SyncState } from './types';

/** A phone that wakes may report a dead socket as connected; `resync` replaces one that is silent for this long. */
const PROBE_TIMEOUT_MS = 3_000;

export function createSyncClient(options: SyncClientOptions): SyncClient {
  const { connection, fetchStrokePage, createUuid, onError } = options;
  const storage = new DeviceStorage(options.storage, onError);
  const outbox = new Outbox(storage, createUuid, onError);
  const outboxLoaded = outbox.loadEntries();
  const sender = new OutboxSender(outbox, connection, recordAcknowledgement);
  const copies = new RoomCopyCache(createCopy);
  const state = createStore<SyncState>(() => ({
    connectionStatus: connection.getStatus(),
    pendingCount: 0,
    sentCount: 0,
  }));
  /** A long queue that is refused for one reason is reported once. */
  const reportedErrorCodes = new Set<string>();
  let session: OpenRoomSession | null = null;

  connection.onStatusChange((connectionStatus) => state.setState({ connectionStatus }));
  outbox.events.on('change', updateCounts);

  function updateCounts(): void {
    const previous = state.getState();
    const pendingCount = outbox.getEntries().size;
    if (pendingCount === previous.pendingCount) return;
    if (pendingCount === 0) reportedErrorCodes.clear();
    const sentCount = pendingCount === 0 ? 0 : previous.sentCount + Math.max(previous.pendingCount - pendingCount, 0);
    state.setState({ pendingCount, sentCount });
  }

  /** Resolves once the copy is on disk, so that a stroke is always in the outbox, the copy or both. */
  async function recordAcknowledgement(
    { change, seat }: OutboxEntry,
    acknowledgement: Acknowledgement<Change['name']>,
  ): Promise<void> {
    if (acknowledgement.ok) {
      await copies.runWithCopy(change.payload.code, (copy) => {
        if (copy.room?.seat === seat) applyAcknowledgement(copy, change, acknowledgement);
      });
    } else if (!reportedErrorCodes.has(acknowledgement.code)) {
      reportedErrorCodes.add(acknowledgement.code);
      onError({ code: acknowledgement.code, message: acknowledgement.message });
    }
  }

  function createCopy(code: string): RoomCopy {
    const copy = new RoomCopy(code, storage, createUuid);
    copy.events.on('newSeat', (seat) => removeOutboxEntries(code, seat));
    return copy;
  }

  function removeOutboxEntries(code: string, retainedSeat?: string): void {
    for (const entry of outbox.getRoomEntries(code)) {
      if (entry.seat !== retainedSeat) outbox.removeEntry(entry);
    }
  }

  async function loadStrokes(copy: RoomCopy): Promise<LoadedStrokes> {
    if (connection.getStatus() !== 'disconnected') await fetchRemainingPages(copy, fetchStrokePage);
    await outboxLoaded;
    const picture = new Picture(copy, outbox);
    picture.addInitialStrokes();
    return { strokes: picture.getStrokes(), rev: copy.cursor };
  }

  async function deleteRoom(copy: RoomCopy): Promise<void> {
    await outboxLoaded;
    removeOutboxEntries(copy.code);
    await copy.clear();
  }

  async function probeConnection(): Promise<void> {
    const timeout = setTimeout(() => connection.reconnect(), PROBE_TIMEOUT_MS);
    // On a slow link the request queues behind the outbox, so any packet counts as an answer.
    const unsubscribe = connection.onPacket(() => clearTimeout(timeout));
    if (session && !session.isClosed()) await session.rejoinRoom();
    else await connection.sendRequest('room:leave', {}).catch(() => null);
    clearTimeout(timeout);
    unsubscribe();
  }

  return {
    state,
    saveRoom: (room) => copies.runWithCopy(room.code, (copy) => copy.applyRoom(room)),
    openRoom(code) {
      session?.close();
      session = createRoomSession(copies.acquireCopy(code), { ...options, storage, outbox, outboxLoaded, sender });
      return session;
    },
    loadStrokes: (code) => copies.runWithCopy(code, loadStrokes),
    deleteRoom: (code) => copies.runWithCopy(code, deleteRoom),
    reloadOutbox: () => outbox.loadEntries(),
    resync() {
      void outbox.loadEntries();
      if (connection.getStatus() === 'connected') void probeConnection();
      else connection.reconnect();
    },
    async close() {
      session?.close();
      connection.close();
      await sender.waitForAcknowledgedEntries();
      await copies.waitUntilSaved();
      outbox.close();
      await storage.close();
    },
  };
}
