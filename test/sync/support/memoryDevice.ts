import { randomUUID } from 'node:crypto';
import type { ErrorBody, Zone } from '@halfsies/shared';
import { createSyncClient, type FetchStrokePage } from '@halfsies/sync';
import { onTestFinished, vi } from 'vitest';
import { MemoryServer } from './memoryServer';
import { MemoryStorage } from './memoryStorage';

/** Runs every pending delivery and storage operation, without advancing the fake clock. */
export async function flushMicrotasks() {
  await vi.advanceTimersByTimeAsync(0);
}

/** Starts a sync client on the stand-in and opens the room. Pass another device's `items` to share its disk. */
export async function startMemoryDevice(
  server: MemoryServer,
  zone: Zone,
  { items, isOnline = true }: { items?: Map<string, string>; isOnline?: boolean } = {},
) {
  const connection = server.connect(zone);
  if (!isOnline) connection.setStatus('disconnected');
  const storage = new MemoryStorage(items);
  const errors: ErrorBody[] = [];
  const fetchStrokePage = vi.fn<FetchStrokePage>(async (_code, afterRev) => server.getStrokePage(zone, afterRev));
  const onError = (error: ErrorBody) => errors.push(error);
  const client = createSyncClient({ connection, storage, fetchStrokePage, createUuid: randomUUID, onError });
  const session = client.openRoom(server.code);
  await flushMicrotasks();

  async function setOnline(shouldConnect: boolean) {
    connection.setStatus(shouldConnect ? 'connected' : 'disconnected');
    await flushMicrotasks();
  }

  /** Starts a new client on a snapshot of the disk, as after a kill. */
  function restart(options: { isOnline: boolean }) {
    const snapshot = new Map(storage.items);
    connection.close();
    return startMemoryDevice(server, zone, { ...options, items: snapshot });
  }

  return { client, session, connection, storage, errors, fetchStrokePage, setOnline, restart };
}

/** Enables fake timers for the current test, and puts a host and a guest in a room. */
export async function startMemoryRoom() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const server = new MemoryServer();
  return { server, host: await startMemoryDevice(server, 'left'), guest: await startMemoryDevice(server, 'right') };
}
