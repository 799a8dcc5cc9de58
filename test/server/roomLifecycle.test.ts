import { describe, expect, it } from 'vitest';
import { createDraft } from '../support/strokes';
import { connectWatcher, createActiveRoom, setRoomIdleDays, startFileServer } from './fixtures';

const server = await startFileServer();

function removeMember(caller, zone = caller.room.zone) {
  return caller.request('DELETE', `/rooms/${caller.room.code}/members/${zone}`);
}

async function joinAsNewUser(code: string) {
  return (await server.signIn('Newcomer')).request('POST', '/rooms/join', { code });
}

describe('leaving for good', () => {
  it("returns the room to waiting and keeps the guest's strokes", async () => {
    const { host, guest } = await createActiveRoom(server);
    const stroke = await guest.storeStroke();
    expect((await removeMember(guest)).status).toBe(204);

    expect((await host.waitForBroadcast('room:update', { status: 'waiting' })).members).toHaveLength(1);
    expect(await host.fetchStrokeIds()).toEqual([stroke.id]);
  });

  it("removes the room from the guest's devices and list", async () => {
    const { code, guest } = await createActiveRoom(server);
    await removeMember(guest);
    expect(await guest.waitForBroadcast('room:removed')).toEqual({ code, reason: 'not_a_member' });
    expect((await guest.request('GET', '/rooms/recent')).body).toEqual([]);
  });

  it("does not give a returning guest their previous seat's strokes", async () => {
    const { code, guest } = await createActiveRoom(server);
    const stroke = await guest.storeStroke();
    await removeMember(guest);

    expect((await guest.joinRoom(code)).seat).not.toBe(guest.room.seat);
    expect(await guest.fetchStrokes()).toMatchObject([{ mine: false }]);
    expect(await guest.setStatus(stroke.id, 'undone')).toMatchObject({ code: 'not_stroke_author' });
  });

  it('refuses a queued stroke from a previous seat', async () => {
    const { code, guest } = await createActiveRoom(server);
    await removeMember(guest);
    await guest.joinRoom(code);
    const draft = createDraft(guest.room, { seat: guest.room.seat });
    expect(await guest.sendEvent('stroke:end', draft)).toMatchObject({ code: 'not_a_member' });
  });

  it("gives the host's zone to nobody, and lets the guest draw on", async () => {
    const { code, host, guest } = await createActiveRoom(server);
    await removeMember(host);
    await guest.storeStroke();

    expect((await joinAsNewUser(code)).status).toBe(409);
    expect((await guest.request('GET', '/rooms/recent')).body).toMatchObject([
      { status: 'active', partnerName: 'Former artist' },
    ]);
  });

  it('closes a room without members', async () => {
    const { code, host, guest } = await createActiveRoom(server);
    await Promise.all([removeMember(host), removeMember(guest)]);
    expect((await joinAsNewUser(code)).status).toBe(410);
  });
});

describe('removing the guest', () => {
  it("stops the broadcasts to each of the guest's devices", async () => {
    const { code, host, guest } = await createActiveRoom(server);
    const guestTablet = await connectWatcher(await server.signIn('Gus', guest.id), code);
    await removeMember(host, 'right');
    await host.storeStroke(await host.startStroke());

    for (const device of [guest, guestTablet]) {
      await device.flushBroadcasts();
      expect(device.broadcasts).toEqual([{ name: 'room:removed', payload: { code, reason: 'removed_from_room' } }]);
    }
  });

  it("cancels the guest's live stroke", async () => {
    const { host, guest } = await createActiveRoom(server);
    const { id } = await guest.startStroke();
    await removeMember(host, 'right');
    await host.waitForBroadcast('stroke:cancel', { id });
    expect(await host.fetchStrokes()).toEqual([]);
  });

  it('bans that account only', async () => {
    const { code, host, guest } = await createActiveRoom(server);
    await removeMember(host, 'right');
    expect(await guest.request('POST', '/rooms/join', { code })).toMatchObject({
      status: 403,
      body: { code: 'removed_from_room' },
    });
    expect((await joinAsNewUser(code)).status).toBe(200);
  });

  it('does not let the guest remove the host', async () => {
    const { guest } = await createActiveRoom(server);
    expect(await removeMember(guest, 'left')).toMatchObject({ status: 403, body: { code: 'host_only' } });
  });
});

describe('inactivity', () => {
  async function createIdleRoom(dayCount: number) {
    const { code, host } = await createActiveRoom(server);
    const stroke = await host.storeStroke();
    await setRoomIdleDays(server, code, dayCount);
    return { code, host, stroke };
  }

  it('answers a join after 30 days with 410', async () => {
    const { code, host } = await createIdleRoom(30);
    expect(await host.request('POST', '/rooms/join', { code })).toMatchObject({
      status: 410,
      body: { code: 'room_closed' },
    });
  });

  it('lets a member view a closed room without reopening it', async () => {
    const { code, host, stroke } = await createIdleRoom(30);
    expect((await connectWatcher(host, code)).room.status).toBe('closed');
    expect(await host.fetchStrokeIds()).toEqual([stroke.id]);
    expect((await host.request('GET', '/rooms/recent')).body).toMatchObject([{ status: 'closed' }]);
  });

  it.each(['stroke:start', 'stroke:end', 'stroke:status'])('refuses %s in a closed room', async (name) => {
    const { code, host, stroke } = await createIdleRoom(30);
    const viewer = await connectWatcher(host, code);
    const payload = name === 'stroke:status' ? { ...stroke, status: 'undone' } : createDraft(host.room);
    expect(await viewer.sendEvent(name, payload)).toMatchObject({ ok: false, code: 'room_closed' });
  });

  it.each([
    ['drawing', ({ host }) => host.storeStroke()],
    ['undoing', ({ host, stroke }) => host.setStatus(stroke.id, 'undone')],
    ['joining', ({ host, code }) => host.joinRoom(code)],
    ['opening the room', ({ host, code }) => connectWatcher(host, code)],
  ])('counts %s as activity', async (_description, performAction) => {
    const fixture = await createIdleRoom(29);
    await performAction(fixture);
    const query = `select 1 from rooms where code = $1 and last_active_at > now() - interval '1 day'`;
    expect(await server.runSql(query, [fixture.code])).toHaveLength(1);
  });
});
