import { MAX_POINTS_PER_STROKE } from '@halfsies/shared';
import { describe, expect } from 'vitest';
import { createDraft, seedStrokes } from '../support/strokes';
import { waitUntil } from '../support/waitUntil';
import { beginTestStroke, drawStroke, drawStrokes, getLiveIds, getVisibleIds } from './support/drawing';
import { serverTest as test, startRoom, waitForSamePicture, waitUntilJoined } from './support/serverTest';

function getIds(strokes: { id: string }[]) {
  return strokes.map(({ id }) => id);
}

// Concurrent, so that the other tests run during the first one's 15 s ping timeout.
describe('sync with the real server', { concurrent: true, timeout: 120_000 }, () => {
  test('a link that goes silent mid-stroke is reported, and the pictures match afterwards', async ({ devices }) => {
    const { host, guest } = devices;
    const { writer, content } = beginTestStroke(host.session);
    await waitUntil(() => expect(getLiveIds(guest.session)).toEqual([content.id]));

    host.proxy.silence();
    writer.addPoint(500, 500, 100);
    writer.finish();
    const laterId = drawStroke(host.session);
    const guestId = drawStroke(guest.session);
    await host.waitForStatus('disconnected');
    host.proxy.restore();

    await waitForSamePicture(host, guest);
    expect(guest.session.state.getState().strokes).toMatchObject({
      left: [content, { id: laterId }],
      right: [{ id: guestId }],
    });
  });

  test('a cut at any one message stores every stroke once, in order', async ({ devices: { host, guest } }) => {
    const expectedStrokes = [];
    host.connection.onStatusChange((status) => status === 'disconnected' && host.goOnline());
    for (let cutIndex = 0, wasCut = true; wasCut; cutIndex++) {
      let messageCount = 0;
      host.connection.onMessage = () => {
        if (messageCount++ !== cutIndex) return;
        host.connection.isDroppingInbound = true;
        host.proxy.cut();
        host.proxy.restore();
      };

      const { writer, content } = beginTestStroke(host.session, 21);
      await waitUntil(() => expect(guest.session.getLiveStrokes()).toMatchObject([{ content }]));
      writer.finish();
      const [secondId, thirdId] = drawStrokes(host.session, 2);
      host.session.undo();
      host.session.undo();
      host.session.redo();
      expectedStrokes.push(
        { ...content, status: 'done' },
        { id: secondId, status: 'done' },
        { id: thirdId, status: 'undone' },
      );

      expect(await waitForSamePicture(host, guest)).toMatchObject(expectedStrokes);
      wasCut = messageCount > cutIndex;
      await waitUntilJoined(host);
    }
    // A round has 10 events and 6 acknowledgements, and draws 3 strokes.
    expect(expectedStrokes.length).toBeGreaterThan(16 * 3);
  });

  test('an app that starts without the server opens the room, draws and later catches up', async ({ devices }) => {
    const { host, guest } = devices;
    const knownId = drawStroke(guest.session);
    await waitForSamePicture(host, guest);
    await host.killApp();
    const missedId = drawStroke(guest.session);
    await guest.waitForEmptyOutbox();

    await host.launchApp();
    await host.waitForStatus('disconnected');
    expect(getVisibleIds(host.session, 'right')).toEqual([knownId]);
    const offlineIds = drawStrokes(host.session, 3);
    host.proxy.restore();

    expect(getIds(await waitForSamePicture(host, guest))).toEqual([knownId, missedId, ...offlineIds]);
  });

  test('a queue survives a token that expires during an outage', async ({ server, devices: { host, guest } }) => {
    await host.goOffline();
    const ids = drawStrokes(host.session, 3);
    await server.runSql("update sessions set last_used_at = now() - interval '91 days' where user_id = $1", [
      host.user.id,
    ]);
    host.goOnline();
    await host.waitForStatus('unauthorized');
    await host.client.close();

    host.user = await server.signIn('Host', host.user.id);
    await host.launchApp();

    expect(getIds(await waitForSamePicture(host, guest))).toEqual(ids);
  });

  test('a database failure acknowledges nothing, and the strokes are sent again in order', async ({
    ownServer,
    databaseProxy,
    startDevice,
  }) => {
    const { host, guest } = await startRoom(ownServer, startDevice);

    databaseProxy.silence();
    const earlierIds = drawStrokes(host.session, 3);
    await waitUntil(() => expect(getLiveIds(guest.session)).toEqual(earlierIds));
    databaseProxy.cut();
    await host.waitForStatus('disconnected');
    const laterIds = drawStrokes(host.session, 2);
    expect(host.client.state.getState().pendingCount).toBe(5);
    databaseProxy.restore();

    expect(getIds(await waitForSamePicture(host, guest))).toEqual([...earlierIds, ...laterIds]);
    expect(host.errors).toEqual([]);
  });

  test('a second device with an old copy catches up and loses no newer stroke', async ({ devices, startDevice }) => {
    const { host, guest } = devices;
    const tablet = await startDevice(host.user, host.room);
    const [keptId] = drawStrokes(host.session, 2);
    await waitForSamePicture(host, tablet);
    await tablet.killApp();
    host.session.undo();
    const newerIds = drawStrokes(host.session, 3);
    await host.waitForEmptyOutbox();

    await tablet.launchApp();
    const tabletId = drawStroke(tablet.session);
    tablet.goOnline();

    await waitForSamePicture(host, guest, tablet);
    expect(getVisibleIds(tablet.session)).toEqual([keptId, ...newerIds, tabletId]);
  });

  test("undo and redo work while the partner is mid-stroke, and leave the partner's stroke alone", async ({
    devices,
  }) => {
    const { host, guest } = devices;
    const hostId = drawStroke(host.session);
    const { writer, content } = beginTestStroke(guest.session);
    await waitUntil(() => expect(host.session.getLiveStrokes()).toMatchObject([{ content }]));

    host.session.undo();
    expect(await waitForSamePicture(host, guest)).toMatchObject([{ id: hostId, status: 'undone' }]);
    host.session.redo();
    expect(await waitForSamePicture(host, guest)).toMatchObject([{ id: hostId, status: 'done' }]);

    expect(host.session.getLiveStrokes()).toMatchObject([{ content }]);
    writer.finish();
    expect(await waitForSamePicture(host, guest)).toMatchObject([{ id: hostId }, content]);
  });

  test('opening a room of 10,000 strokes while the partner draws misses no stroke and disconnects nobody', async ({
    server,
    devices,
  }) => {
    const { host, guest } = devices;
    guest.session.close();
    const seededDrafts = Array.from({ length: 10_000 }, () => createDraft(host.room));
    await seedStrokes(server.databaseUrl, host.room.code, seededDrafts);
    const statuses: string[] = [];
    for (const { connection } of [host, guest]) connection.onStatusChange((status) => statuses.push(status));

    const drawnIds = [drawStroke(host.session)];
    await guest.openRoom();
    const unsubscribe = guest.session.state.subscribe((state, previousState) => {
      const isPage = state.strokes.left.length - previousState.strokes.left.length > 100;
      if (isPage) drawnIds.push(drawStroke(host.session));
    });
    await waitUntil(() => expect(getVisibleIds(guest.session).length).toBeGreaterThan(10_000));
    unsubscribe();

    expect(getIds(await waitForSamePicture(host, guest))).toEqual([...getIds(seededDrafts), ...drawnIds]);
    expect(drawnIds.length).toBeGreaterThan(5);
    expect(statuses).toEqual([]);
  });

  test('10 MB of queued strokes arrive after the app is killed', async ({ devices: { host, guest } }) => {
    await host.goOffline();
    const ids = drawStrokes(host.session, 180, MAX_POINTS_PER_STROKE);
    await waitUntil(() => expect(host.storage.getKeys('outbox/').length).toBe(ids.length));
    expect([...host.storage.items.values()].join('').length).toBeGreaterThan(10_000_000);

    await host.killApp();
    host.proxy.restore();
    await host.launchApp();

    expect(getIds(await waitForSamePicture(host, guest))).toEqual(ids);
  });

  test('a network change that leaves the socket healthy does not interrupt a stroke', async ({ devices }) => {
    const { host, guest } = devices;
    const { writer, content } = beginTestStroke(host.session);

    host.client.resync();
    writer.addPoint(500, 500, 100);
    await waitUntil(() => expect(guest.session.getLiveStrokes()).toMatchObject([{ content }]));
    writer.finish();

    expect(await waitForSamePicture(host, guest)).toMatchObject([content]);
  });

  test('the outbox drains for a room that is not open, past the refusals of a closed one', async ({
    server,
    devices,
  }) => {
    const { host, guest } = devices;
    const closedRoom = await host.user.createRoom();
    await host.client.saveRoom(closedRoom);
    await host.goOffline();
    await host.openRoom(closedRoom.code);
    drawStrokes(host.session, 2);
    await host.openRoom();
    const ids = drawStrokes(host.session, 2);
    host.session.close();
    await server.runSql("update rooms set last_active_at = now() - interval '31 days' where code = $1", [
      closedRoom.code,
    ]);

    host.goOnline();
    await host.waitForEmptyOutbox();

    expect(getIds(await waitForSamePicture(guest))).toEqual(ids);
    expect(host.errors).toMatchObject([{ code: 'room_closed' }]);
  });

  test('strokes queued from an earlier seat are not stored under the new one', async ({ devices: { host, guest } }) => {
    const storedId = drawStroke(guest.session);
    await guest.waitForEmptyOutbox();
    await guest.goOffline();
    drawStroke(guest.session);
    await guest.user.request('DELETE', `/rooms/${guest.room.code}/members/right`);
    const { seat } = await guest.user.joinRoom(guest.room.code);

    guest.goOnline();
    await waitUntil(() => expect(guest.session.state.getState().room?.seat).toBe(seat));

    expect(getIds(await waitForSamePicture(host, guest))).toEqual([storedId]);
    expect(guest.session.state.getState().canUndo).toBe(false);
  });

  test('a sign-out ends the connection as unauthorized', async ({ devices: { host } }) => {
    await host.user.request('POST', '/auth/sign-out');

    await host.waitForStatus('unauthorized');
  });
});
