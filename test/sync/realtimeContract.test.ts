import { randomUUID } from 'node:crypto';
import { roomSchema, strokeSchema, ZONES, type BroadcastName, type BroadcastPayloads } from '@halfsies/shared';
import { createSocketConnection, type RealtimeConnection } from '@halfsies/sync';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createDraft } from '../support/strokes';
import { waitUntil } from '../support/waitUntil';
import { MemoryServer } from './support/memoryServer';

const server = await startTestServer();
afterAll(() => server.stop());

async function connectToStandIn() {
  const standIn = new MemoryServer();
  return { code: standIn.code, connections: ZONES.map((zone) => standIn.connect(zone)) };
}

async function connectToServer() {
  const users = await Promise.all([server.signIn('Host'), server.signIn('Guest')]);
  const { code } = await users[0].createRoom();
  await users[1].joinRoom(code);
  return { code, connections: users.map(({ token }) => createSocketConnection({ url: server.url, token })) };
}

function waitForBroadcast<Name extends BroadcastName>(connection: RealtimeConnection, name: Name) {
  return new Promise<BroadcastPayloads[Name]>((resolve) => connection.onBroadcast(name, resolve));
}

describe.each([
  ['the in-memory stand-in', connectToStandIn],
  ['the real server', connectToServer],
])('%s', (_name, connectMembers) => {
  let code: string;
  let host: RealtimeConnection;
  let guest: RealtimeConnection;
  let draft: ReturnType<typeof createDraft>;

  beforeEach(async () => {
    const room = await connectMembers();
    code = room.code;
    [host, guest] = room.connections;
    draft = createDraft({ code, zone: 'left' });
    for (const connection of room.connections) {
      await waitUntil(() => expect(connection.getStatus()).toBe('connected'));
      await connection.sendRequest('room:join', { code });
    }
  });

  afterEach(() => {
    host.close();
    guest.close();
  });

  test('room:join is acknowledged with the room', async () => {
    const acknowledgement = await guest.sendRequest('room:join', { code });

    expect(acknowledgement).toEqual({ ok: true, room: expect.schemaMatching(roomSchema) });
    expect(acknowledgement).toMatchObject({ room: { code, zone: 'right', rev: 0, status: 'active' } });
  });

  test('room:leave is broadcast as presence without a grace period', async () => {
    const presences: unknown[] = [];
    host.onBroadcast('presence', (presence) => presences.push(presence));

    expect(await guest.sendRequest('room:leave', {})).toEqual({ ok: true });

    await waitUntil(() => expect(presences.at(-1)).toMatchObject({ zone: 'right', online: false, graceMs: 0 }));
  });

  test("a live stroke's events are acknowledged and relayed", async () => {
    const events = [
      ['stroke:start', draft],
      ['stroke:points', { id: draft.id, from: 3, points: [130, 115, 48] }],
      ['stroke:cancel', { code, id: draft.id }],
    ] as const;

    for (const [name, payload] of events) {
      const broadcast = waitForBroadcast(guest, name);
      expect(await host.sendRequest(name, payload)).toEqual({ ok: true });
      expect(await broadcast).toEqual(payload);
    }
  });

  test('a device that joins mid-stroke receives the stroke from its first point', async () => {
    await guest.sendRequest('room:leave', {});
    await host.sendRequest('stroke:start', { ...draft, points: [10, 10, 0] });
    await host.sendRequest('stroke:points', { id: draft.id, from: 1, points: [15, 12, 16] });
    const broadcast = waitForBroadcast(guest, 'stroke:start');

    await guest.sendRequest('room:join', { code });

    expect(await broadcast).toEqual({ ...draft, points: [10, 10, 0, 5, 2, 16] });
  });

  test('a live stroke is stored as a part when its connection closes', async () => {
    await host.sendRequest('stroke:start', draft);
    const broadcast = waitForBroadcast(guest, 'stroke:end');

    host.close();

    expect(await broadcast).toMatchObject({ ...draft, status: 'drawing', rev: 1 });
  });

  test('stroke:end is acknowledged and broadcast with the same stored fields', async () => {
    const broadcast = waitForBroadcast(guest, 'stroke:end');

    const { ok, ...storedFields } = await host.sendRequest('stroke:end', draft);

    expect({ ok, ...storedFields }).toMatchObject({ ok: true, rev: 1, order: 1, seq: 1, status: 'done' });
    expect(await broadcast).toEqual({ ...draft, ...storedFields, mine: false });
    expect(await broadcast).toEqual(expect.schemaMatching(strokeSchema));
  });

  test('stroke:status is acknowledged and broadcast with the next rev', async () => {
    await host.sendRequest('stroke:end', draft);
    const change = { code, id: draft.id, status: 'undone' } as const;
    const broadcast = waitForBroadcast(guest, 'stroke:status');

    expect(await host.sendRequest('stroke:status', change)).toEqual({ ok: true, rev: 2 });
    expect(await broadcast).toEqual({ ...change, rev: 2 });
  });

  test("a repeat is acknowledged with the stroke's own rev, and does not reverse an undo", async () => {
    const change = { code, id: draft.id, status: 'undone' } as const;
    await host.sendRequest('stroke:end', draft);
    await host.sendRequest('stroke:status', change);
    await guest.sendRequest('stroke:end', createDraft({ code, zone: 'right' }));

    expect(await host.sendRequest('stroke:end', draft)).toMatchObject({ ok: true, rev: 2, order: 1, status: 'undone' });
    expect(await host.sendRequest('stroke:status', change)).toEqual({ ok: true, rev: 2 });
  });

  test('a refusal names its cause', async () => {
    await host.sendRequest('stroke:end', draft);

    const acknowledgements = await Promise.all([
      guest.sendRequest('stroke:status', { code, id: draft.id, status: 'undone' }),
      guest.sendRequest('stroke:status', { code, id: randomUUID(), status: 'undone' }),
      guest.sendRequest('stroke:end', createDraft({ code, zone: 'left' })),
      guest.sendRequest('stroke:end', createDraft({ code, zone: 'right' }, { size: 65 })),
      guest.sendRequest('room:join', { code: 'no-room-10' }),
    ]);

    const expectedCodes = ['not_stroke_author', 'stroke_not_found', 'wrong_zone', 'invalid_payload', 'not_a_member'];
    expect(acknowledgements).toMatchObject(expectedCodes.map((errorCode) => ({ ok: false, code: errorCode })));
  });

  test('a request rejects while disconnected', async () => {
    host.close();

    await expect(host.sendRequest('stroke:end', draft)).rejects.toThrow('disconnected');
  });
});
