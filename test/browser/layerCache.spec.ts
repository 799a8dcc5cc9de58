import { seedStrokes } from '../support/strokes';
import { createLineDraft, expect, PAPER, SEEDED_INK, test } from './support/fixtures';

/** Runs in the page. It opens the database only if the app has, so as not to create it without its store. */
async function countCachedLayers() {
  if (!(await indexedDB.databases()).some(({ name }) => name === 'halfsies-cache')) return 0;
  const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await getResult(indexedDB.open('halfsies-cache'));
  return getResult(database.transaction('entries').objectStore('entries').count());
}

/** Visits a room with a line at y = 300 and many later ones at y = 900, then restarts the app on Home. */
async function cacheLargeRoom(server, host) {
  const firstLine = createLineDraft(host.room, 300);
  const laterLines = Array.from({ length: 250 }, () => createLineDraft(host.room, 900));
  await seedStrokes(server.databaseUrl, host.room.code, [firstLine, ...laterLines]);
  const device = await host.openCanvas();
  await expect.poll(() => device.page.evaluate(countCachedLayers)).toBe(1);
  await device.page.goto(server.url);
  return { device, firstLine };
}

test('a cached room shows its old strokes and those drawn since', async ({ server, host }) => {
  const { device } = await cacheLargeRoom(server, host);
  await host.storeLine(600);

  await device.tapControls(host.room.code);

  for (const y of [300, 600, 900]) await device.expectColor([500, y], SEEDED_INK);
});

test('a cached stroke that was undone on another device disappears', async ({ server, host }) => {
  const { device, firstLine } = await cacheLargeRoom(server, host);
  await host.sendEvent('stroke:status', { code: host.room.code, id: firstLine.id, status: 'undone' });

  await device.tapControls(host.room.code);

  await device.expectColor([500, 900], SEEDED_INK);
  await device.expectColor([500, 300], PAPER);
});

test('signing out deletes the cached layers', async ({ server, host }) => {
  const { device } = await cacheLargeRoom(server, host);

  await device.tapControls('Sign out');

  await expect(device.getControl('Continue with Google')).toBeVisible();
  expect(await device.page.evaluate(countCachedLayers)).toBe(0);
});
