import { expect } from 'vitest';
import type { TestServer } from '../support/server';
import { drawStroke, drawStrokes } from './support/drawing';
import { serverTest as test, waitForSamePicture } from './support/serverTest';
import type { TestDevice } from './support/testDevice';

/** The devices hold four strokes when the database is restored to the first. Returns that stroke's id. */
async function restoreToFirstStroke(server: TestServer, host: TestDevice, guest: TestDevice) {
  const [firstId] = drawStrokes(host.session, 4);
  await waitForSamePicture(host, guest);
  await Promise.all([host.goOffline(), guest.goOffline()]);
  await server.runSql('delete from strokes where room_code = $1 and rev > 1', [host.room.code]);
  await server.runSql('update rooms set rev = 1 where code = $1', [host.room.code]);
  // The step that docs/deployment.md gives the operator.
  await server.runSql('update rooms set epoch = gen_random_uuid()');
  return firstId;
}

test('after a restore, devices drop the lost strokes and send their unsent ones', async ({ server, devices }) => {
  const { host, guest } = devices;
  const firstId = await restoreToFirstStroke(server, host, guest);
  const unsentId = drawStroke(host.session);

  host.goOnline();
  guest.goOnline();

  expect(await waitForSamePicture(host, guest)).toMatchObject([{ id: firstId }, { id: unsentId }]);
});

test('after a restore, the load status is never complete for the emptied copy', async ({ server, devices }) => {
  const { host, guest } = devices;
  await restoreToFirstStroke(server, host, guest);
  const completeStrokeCounts = new Set<number>();
  guest.session.state.subscribe(({ loadStatus, strokes }) => {
    if (loadStatus === 'complete') completeStrokeCounts.add(strokes.left.length);
  });

  guest.goOnline();
  await waitForSamePicture(guest);

  expect([...completeStrokeCounts]).toEqual([1]);
});

test('after a restore, loadStrokes replaces the copy on disk', async ({ server, devices }) => {
  const { host, guest } = devices;
  const firstId = await restoreToFirstStroke(server, host, guest);
  guest.session.close();
  guest.goOnline();
  await guest.waitForStatus('connected');

  await guest.client.loadStrokes(guest.room.code);
  await guest.killApp();
  await guest.launchApp();

  expect(guest.session.state.getState().strokes.left).toMatchObject([{ id: firstId }]);
});
