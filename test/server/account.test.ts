import { describe, expect, it } from 'vitest';
import { countByStatus, createActiveRoom, runConcurrently, startFileServer } from './fixtures';

const server = await startFileServer();

async function dumpDatabase() {
  const tables = await server.runSql(`select tablename from pg_tables where schemaname = 'public'`);
  const query = tables.map(({ tablename }) => `select t::text from ${tablename} t`).join(' union all ');
  return JSON.stringify(await server.runSql(query));
}

describe('PATCH /me', () => {
  it('shows the new name to the partner', async () => {
    const { host, guest } = await createActiveRoom(server);
    const { body } = await guest.request('PATCH', '/me', { displayName: ' Gus\u202E the <b>Great</b> ' });
    expect(body).toEqual({ id: guest.id, displayName: 'Gus the <b>Great</b>' });
    expect((await host.waitForBroadcast('room:update')).members[1].displayName).toBe(body.displayName);
  });

  it('refuses a name without visible characters', async () => {
    const user = await server.signIn('Ada');
    expect((await user.request('PATCH', '/me', { displayName: '\u200B\0' })).status).toBe(400);
    expect((await user.request('GET', '/me')).body.displayName).toBe('Ada');
  });
});

describe('saved colors', () => {
  const saveColors = (user, count: number) =>
    runConcurrently(count, (index) => user.request('POST', '/me/colors', { hex: String(100_000 + index) }));

  it('keeps one entry for two spellings of a color', async () => {
    const user = await server.signIn('Ada');
    await user.request('POST', '/me/colors', { hex: ' 1a2b3c ' });
    const { body } = await user.request('POST', '/me/colors', { hex: '#1A2B3C' });
    expect(body).toEqual([{ hex: '#1A2B3C', addedAt: expect.any(String) }]);
  });

  it("removes a color from the caller's list only", async () => {
    const [user, otherUser] = await runConcurrently(2, () => server.signIn('Ada'));
    await Promise.all([saveColors(user, 2), saveColors(otherUser, 2)]);
    expect((await user.request('DELETE', '/me/colors?hex=100000')).body).toMatchObject([{ hex: '#100001' }]);
    expect((await otherUser.request('GET', '/me/colors')).body).toHaveLength(2);
  });

  it('holds the limit under simultaneous requests', async () => {
    const user = await server.signIn('Ada');
    const responses = await saveColors(user, 40);
    expect(countByStatus(responses)).toEqual({ 200: 24, 409: 16 });
    expect(responses.find(({ status }) => status === 409).body.message).toBe('Limit 24 saved colors');
    expect((await user.request('GET', '/me/colors')).body).toHaveLength(24);
  });

  it('accepts an already saved color at the limit', async () => {
    const user = await server.signIn('Ada');
    await saveColors(user, 24);
    expect(countByStatus(await saveColors(user, 1))).toEqual({ 200: 1 });
  });
});

describe('DELETE /me', () => {
  it("leaves no row that holds the user's id or name", async () => {
    const { guest, host } = await createActiveRoom(server);
    await guest.request('PATCH', '/me', { displayName: 'Rumpelstiltskin' });
    await guest.request('POST', '/me/colors', { hex: 'abcdef' });
    await guest.storeStroke();
    await guest.createRoom();
    const banningRoom = await guest.joinRoom((await host.createRoom()).code);
    await host.request('DELETE', `/rooms/${banningRoom.code}/members/right`);
    expect(await dumpDatabase()).toContain(guest.id);

    expect((await guest.request('DELETE', '/me')).status).toBe(204);
    expect(await dumpDatabase()).not.toMatch(new RegExp(`${guest.id}|Rumpelstiltskin`));
  });

  it('revokes every session of the account', async () => {
    const { guest } = await createActiveRoom(server);
    await (await server.signIn('Gus', guest.id)).request('DELETE', '/me');
    await guest.waitForDisconnect();
    expect((await guest.request('GET', '/me')).status).toBe(401);
  });

  it('keeps the strokes and tells the partner at once', async () => {
    const { host, guest } = await createActiveRoom(server);
    const stroke = await host.storeStroke();
    await host.request('DELETE', '/me');
    await guest.flushBroadcasts();
    expect(guest.getPayloads('room:update').at(-1).members).toMatchObject([{ zone: 'right' }]);
    expect(await guest.fetchStrokeIds()).toEqual([stroke.id]);
  });

  it('leaves no seat behind when it races with joins', async () => {
    const [user, host] = await runConcurrently(2, () => server.signIn('Ada'));
    const rooms = await runConcurrently(8, () => host.createRoom());
    const responses = await runConcurrently(8, (index) =>
      index === 4 ? user.request('DELETE', '/me') : user.request('POST', '/rooms/join', rooms[index]),
    );
    expect(responses.filter(({ status }) => ![200, 204, 401].includes(status))).toEqual([]);
    expect(await dumpDatabase()).not.toContain(user.id);
  });
});
