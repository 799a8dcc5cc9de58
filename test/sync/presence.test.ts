import type { RoomSession } from '@halfsies/sync';
import { expect, test, vi } from 'vitest';
import { flushMicrotasks, startMemoryDevice, startMemoryRoom } from './support/memoryDevice';

function isPartnerOnline({ session }: { session: RoomSession }) {
  return session.state.getState().isPartnerOnline;
}

test('the partner is displayed as offline 15 s after their connection drops', async () => {
  const { host, guest } = await startMemoryRoom();
  await guest.setOnline(false);

  await vi.advanceTimersByTimeAsync(14_999);
  expect(isPartnerOnline(host)).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(isPartnerOnline(host)).toBe(false);
});

test("the timeout comes from graceMs, whatever the device's clock says of lastSeen", async () => {
  const { host } = await startMemoryRoom();
  const presence = { zone: 'right', online: false, lastSeen: '2001-01-01T00:00:00.000Z', graceMs: 4_000 };
  host.connection.deliverBroadcast('presence', presence);

  await vi.advanceTimersByTimeAsync(3_999);
  expect(isPartnerOnline(host)).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(isPartnerOnline(host)).toBe(false);
});

test('a partner who reconnects within the grace period stays online', async () => {
  const { host, guest } = await startMemoryRoom();
  await guest.setOnline(false);
  await vi.advanceTimersByTimeAsync(5_000);

  await guest.setOnline(true);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(isPartnerOnline(host)).toBe(true);
});

test('a partner who closes the room is offline at once', async () => {
  const { host, guest } = await startMemoryRoom();

  guest.session.close();
  await flushMicrotasks();

  expect(isPartnerOnline(host)).toBe(false);
});

test('the partner is offline for as long as this device is', async () => {
  const { host } = await startMemoryRoom();

  await host.setOnline(false);
  expect(isPartnerOnline(host)).toBe(false);
  await host.setOnline(true);
  expect(isPartnerOnline(host)).toBe(true);
});

test('the online flag in the stored room is not displayed', async () => {
  const { guest } = await startMemoryRoom();

  expect(isPartnerOnline(await guest.restart({ isOnline: false }))).toBe(false);
});

test("the account's other device does not count as the partner", async () => {
  const { server, host, guest } = await startMemoryRoom();
  guest.session.close();

  await startMemoryDevice(server, 'left');

  expect(isPartnerOnline(host)).toBe(false);
});

test("the device's own reconnect never reports the partner as known to be offline", async () => {
  const { host } = await startMemoryRoom();
  const knownValues = new Set<boolean>();
  host.session.state.subscribe((state) => state.isPresenceKnown && knownValues.add(state.isPartnerOnline));

  await host.setOnline(false);
  await host.setOnline(true);

  expect([...knownValues]).toEqual([true]);
});

test('a free seat is known to be offline', async () => {
  const { server, host } = await startMemoryRoom();
  await host.setOnline(false);
  const room = server.getRoom('left');
  vi.spyOn(server, 'getRoom').mockReturnValue({ ...room, members: room.members.slice(0, 1) });

  await host.setOnline(true);

  expect(host.session.state.getState()).toMatchObject({ isPresenceKnown: true, isPartnerOnline: false });
});
