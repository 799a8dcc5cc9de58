import { describe, expect, it } from 'vitest';
import { connectSocket } from '../support/sockets';
import { createDraft } from '../support/strokes';
import { sendHttpRequest } from '../support/users';
import { connectDevice, connectWatcher, createActiveRoom, startFileServer } from './fixtures';

const logLines: string[] = [];
const server = await startFileServer({ onLogLine: (line) => logLines.push(line) });

describe('without a session', () => {
  it.each([
    ['POST', '/auth/sign-out'],
    ['GET', '/me'],
    ['PATCH', '/me'],
    ['DELETE', '/me'],
    ['GET', '/me/colors'],
    ['POST', '/me/colors'],
    ['DELETE', '/me/colors?hex=000000'],
    ['POST', '/rooms'],
    ['POST', '/rooms/join'],
    ['GET', '/rooms/recent'],
    ['DELETE', '/rooms/blue-owl-17/members/left'],
    ['GET', '/rooms/blue-owl-17/strokes'],
  ])('%s %s answers 401', async (method, path) => {
    for (const token of [undefined, 'unknown-token']) {
      expect((await sendHttpRequest(server.url + path, method, undefined, token)).status).toBe(401);
    }
  });

  it.each([undefined, '', 'unknown-token', { length: 1 }])('refuses a socket with the token %o', async (token) => {
    await expect(connectSocket({ serverUrl: server.url, token })).rejects.toThrow('unauthorized');
  });
});

describe('a non-member', () => {
  it.each([
    ['GET', 'strokes'],
    ['DELETE', 'members/left'],
    ['DELETE', 'members/right'],
  ])('cannot tell a room from an unknown code with %s %s', async (method, path) => {
    const { code } = await createActiveRoom(server);
    const outsider = await server.signIn('Oz');
    const { status, body } = await outsider.request(method, `/rooms/${code}/${path}`);
    expect(status).toBe(404);
    expect(await outsider.request(method, `/rooms/missing-room-10/${path}`)).toMatchObject({ status, body });
  });

  it.each(['room:join', 'stroke:start', 'stroke:end', 'stroke:status', 'stroke:cancel'])(
    'changes nothing with %s',
    async (name) => {
      const { code, host } = await createActiveRoom(server);
      const stroke = await host.storeStroke();
      const outsider = await connectDevice(await server.signIn('Oz'));

      for (const draft of [stroke, createDraft(host.room, { seat: host.room.seat })]) {
        expect(await outsider.sendEvent(name, { ...draft, status: 'undone' })).toMatchObject({
          ok: false,
          code: 'not_a_member',
        });
      }
      await host.flushBroadcasts();
      expect(host.broadcasts.filter((broadcast) => broadcast.name !== 'room:update')).toEqual([]);
      expect((await host.fetchStrokePage(code, 0)).rev).toBe(1);
    },
  );

  it("receives none of the room's broadcasts", async () => {
    const { code, host } = await createActiveRoom(server);
    const user = await server.signIn('Oz');
    const outsider = await connectWatcher(user, (await user.createRoom()).code);
    await outsider.sendEvent('room:join', { code });
    await host.storeStroke(await host.startStroke());
    await outsider.flushBroadcasts();
    expect(outsider.broadcasts).toEqual([]);
  });
});

describe('the partner', () => {
  it.each(['stroke:end', 'stroke:status', 'stroke:cancel'])(
    "cannot change the author's stored stroke with %s",
    async (name) => {
      const { host, guest } = await createActiveRoom(server);
      const { id, points } = await host.storeStroke();
      const payload = { ...createDraft(guest.room, { id }), status: 'undone' };
      expect(await guest.sendEvent(name, payload)).toMatchObject({ ok: false, code: 'not_stroke_author' });
      expect(await host.fetchStrokes()).toMatchObject([{ points, status: 'done', rev: 1 }]);
    },
  );

  it.each(['stroke:start', 'stroke:points', 'stroke:end', 'stroke:cancel'])(
    "cannot use the id of the author's live stroke in %s",
    async (name) => {
      const { host, guest } = await createActiveRoom(server);
      const draft = await host.startStroke();
      const payload = { ...createDraft(guest.room, { id: draft.id }), from: 3 };
      expect(await guest.sendEvent(name, payload)).toMatchObject({ ok: false });
      expect(await host.sendEvent('stroke:end', draft)).toMatchObject({ ok: true, rev: 1 });
    },
  );

  it("never receives the author's user id or seat", async () => {
    const { code, host, guest } = await createActiveRoom(server);
    await host.storeStroke(await host.startStroke({ seat: host.room.seat }));
    await host.request('PATCH', '/me', { displayName: 'Hannah' });
    await guest.flushBroadcasts();
    const received = [
      guest.broadcasts,
      await guest.joinRoom(code),
      await guest.fetchStrokes(),
      await guest.request('GET', '/rooms/recent'),
    ];
    expect(JSON.stringify(received)).not.toMatch(new RegExp(`${host.id}|${host.room.seat}`));
  });
});

describe('the log', () => {
  it('holds no personal data, also when queries fail', async () => {
    logLines.length = 0;
    const { code, host } = await createActiveRoom(server);
    await server.runSql(`alter table users add check (display_name <> 'Hannibal')`);
    await server.runSql(`alter table strokes add check (color <> '#BADBAD')`);
    await host.fetchStrokes();
    await host.request('GET', `/unknown/${code}`);
    await host.request('GET', `/rooms/${code}%zz/strokes`);
    await host.request('PATCH', '/me', { displayName: 'Hannibal' });
    await expect(host.storeStroke({ color: '#BADBAD' })).rejects.toThrow('disconnected');

    const log = logLines.join('');
    expect(log).toMatch(/Request failed.*Socket event failed/s);
    for (const value of [code, host.id, host.token, 'Hana', 'Hannibal', 'BADBAD', '127.0.0.1']) {
      expect(log).not.toContain(value);
    }
  });
});
