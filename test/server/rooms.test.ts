import { recentRoomListSchema, roomSchema } from '@halfsies/shared';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../../apps/server/src/db/database';
import { createLogger } from '../../apps/server/src/lib/logger';
import { createRoom } from '../../apps/server/src/services/rooms';
import { countByStatus, createActiveRoom, runConcurrently, startFileServer } from './fixtures';

const server = await startFileServer();

describe('creating a room', () => {
  async function prepareCollision() {
    const db = openDatabase(server.databaseUrl, createLogger('silent'));
    onTestFinished(() => db.$client.end());
    const user = await server.signIn('Ada');
    const { code: takenCode } = await user.createRoom();
    return { db, user, takenCode };
  }

  it('seats the creator on the left of a waiting room', async () => {
    const { status, body } = await (await server.signIn('Ada')).request('POST', '/rooms');
    expect(status).toBe(201);
    expect(roomSchema.parse(body)).toMatchObject({
      status: 'waiting',
      rev: 0,
      zone: 'left',
      members: [{ displayName: 'Ada' }],
    });
  });

  it('accepts a JSON content type without a body', async () => {
    const { token } = await server.signIn('Ada');
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    expect((await fetch(`${server.url}/rooms`, { method: 'POST', headers })).status).toBe(201);
  });

  it('generates another code after a collision', async () => {
    const { db, user, takenCode } = await prepareCollision();
    const createCode = vi.fn(() => 'unused-code-10').mockReturnValueOnce(takenCode);
    expect((await createRoom(db, user.id, createCode)).code).toBe('unused-code-10');
  });

  it('fails after five collisions', async () => {
    const { db, user, takenCode } = await prepareCollision();
    const createCode = vi.fn(() => takenCode);
    await expect(createRoom(db, user.id, createCode)).rejects.toThrow('room codes were taken');
    expect(createCode).toHaveBeenCalledTimes(5);
  });
});

describe('joining a room', () => {
  it('seats the guest on the right, given the code in uppercase with spaces', async () => {
    const { code } = await (await server.signIn('Ada')).createRoom();
    const room = await (await server.signIn('Bo')).joinRoom(`  ${code.toUpperCase()} `);
    expect(room).toMatchObject({
      code,
      status: 'active',
      zone: 'right',
      members: [{ displayName: 'Ada' }, { displayName: 'Bo' }],
    });
  });

  it("keeps a member's seat", async () => {
    const { code, host } = await createActiveRoom(server);
    expect(await host.joinRoom(code)).toMatchObject({ zone: 'left', seat: host.room.seat });
  });

  it.each([
    ['not a code', 400, 'invalid_room_code'],
    ['missing-room-10', 404, 'room_not_found'],
  ])('answers "%s" with %i', async (code, status, errorCode) => {
    const user = await server.signIn('Ada');
    expect(await user.request('POST', '/rooms/join', { code })).toMatchObject({ status, body: { code: errorCode } });
  });

  it('gives the seat to one of twenty simultaneous users', async () => {
    const host = await server.signIn('Ada');
    const { code } = await host.createRoom();
    const users = await runConcurrently(20, (index) => server.signIn(`User ${index}`));
    const responses = await Promise.all(users.map((user) => user.request('POST', '/rooms/join', { code })));

    expect(countByStatus(responses)).toEqual({ 200: 1, 409: 19 });
    expect(responses.find(({ status }) => status === 409).body.message).toBe('Room is full');
    const guest = users[responses.findIndex(({ status }) => status === 200)];
    expect((await host.joinRoom(code)).members.map((member) => member.displayName)).toEqual(['Ada', guest.displayName]);
  });
});

describe('GET /rooms/recent', () => {
  it("lists the caller's rooms by latest activity", async () => {
    const { code, host, guest } = await createActiveRoom(server);
    const waitingRoom = await host.createRoom();
    await guest.storeStroke();
    expect(recentRoomListSchema.parse((await host.request('GET', '/rooms/recent')).body)).toMatchObject([
      { code, status: 'active', partnerName: 'Gus', rev: 1 },
      { code: waitingRoom.code, status: 'waiting', partnerName: null, rev: 0 },
    ]);
  });
});

describe('database constraints', () => {
  it.each([
    ['seats_one_member_per_zone', `update seats set zone = 'left' where room_code = $1`],
    ['seats_one_per_member', `update seats set user_id = (select min(id) from users) where room_code = $1`],
    ['strokes_zone_matches_seat', `update strokes set zone = 'right' where room_code = $1`],
    ['strokes_size_range', 'update strokes set size = 65 where room_code = $1'],
    ['strokes_opacity_range', 'update strokes set opacity = 1.1 where room_code = $1'],
    ['strokes_point_count_range', 'update strokes set point_count = 5001 where room_code = $1'],
  ])('enforces %s', async (constraint, statement) => {
    const { code, host } = await createActiveRoom(server);
    await host.storeStroke();
    await expect(server.runSql(statement, [code])).rejects.toMatchObject({ constraint });
  });
});
