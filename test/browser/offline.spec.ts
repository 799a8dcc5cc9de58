import { startTcpProxy } from '../support/tcpProxy';
import { DEFAULT_INK, expect, SEEDED_INK, test } from './support/fixtures';
import { blockApi } from './support/network';
import { signInThroughPopup } from './support/session';

const BANNER_TEXT = 'Offline – strokes will sync when connected';

async function drawOffline(device, heights) {
  await device.page.context().setOffline(true);
  await expect(device.getText(BANNER_TEXT)).toBeVisible();
  for (const y of heights) await device.drawLine([200, y], [800, y]);
  await device.expectColor([790, heights.at(-1)], DEFAULT_INK);
}

test('the picture survives a reload of both devices and a restart of the server', async ({ host, guest, server }) => {
  const devices = await Promise.all([host.openCanvas(), guest.openCanvas()]);
  await devices[0].drawLine([200, 300], [800, 300]);
  await devices[1].drawLine([1200, 300], [1800, 300]);

  await server.restart();

  for (const device of devices) {
    await device.page.reload();
    await device.showBothHalves();
    await device.expectColor([500, 300], DEFAULT_INK);
    await device.expectColor([1500, 300], DEFAULT_INK);
  }
});

test('the banner clears when the network returns without a connection change event', async ({ host }) => {
  const device = await host.openCanvas();
  // Chromium fires that event only when the speed changes.
  const speed = { latency: 50, downloadThroughput: 1e7, uploadThroughput: 1e7 };
  await device.cdp.send('Network.enable');
  await device.cdp.send('Network.emulateNetworkConditions', { ...speed, offline: true });
  await expect(device.getText(BANNER_TEXT)).toBeVisible();

  await device.cdp.send('Network.emulateNetworkConditions', { ...speed, offline: false });

  await expect(device.getText(BANNER_TEXT)).toBeHidden();
});

test('strokes drawn offline arrive in order after the page is closed and opened later', async ({ host, server }) => {
  const device = await host.openCanvas();
  const context = device.page.context();
  await drawOffline(device, [200, 400, 600]);
  await device.page.close();
  expect(await host.fetchStrokes()).toEqual([]);

  await context.setOffline(false);
  await (await context.newPage()).goto(server.url);

  await expect.poll(async () => (await host.fetchStrokes()).map((stroke) => stroke.points[1])).toEqual([200, 400, 600]);
});

test('a recent room opens while the server is out of reach, then catches up and sends', async ({
  host,
  guest,
  server,
}) => {
  const device = await host.openCanvas();
  await device.drawLine([200, 200], [800, 200]);
  await expect.poll(guest.fetchStrokes).toHaveLength(1);
  const restoreApi = await blockApi(device.page);
  await device.page.goto(server.url);
  await guest.storeLine(700);

  await device.tapControls(host.room.code);
  await device.expectColor([500, 200], DEFAULT_INK);
  await device.drawLine([200, 500], [800, 500]);
  restoreApi();

  await device.expectColor([1500, 700], SEEDED_INK, 'overview');
  await expect.poll(guest.fetchStrokes).toHaveLength(3);
});

test('a link that goes silent shows the banner and loses nothing', async ({ host, guest, server }) => {
  const proxy = await startTcpProxy(server.url);
  const device = await host.openCanvas({ origin: proxy.url });

  proxy.silence();
  await device.drawLine([200, 500], [800, 500]);
  await guest.storeLine(700);
  await expect(device.getText(BANNER_TEXT)).toBeVisible({ timeout: 40_000 });
  proxy.cut();
  proxy.restore();

  await device.expectColor([1500, 700], SEEDED_INK, 'overview');
  await expect.poll(guest.fetchStrokes).toHaveLength(2);
  await proxy.stop();
});

test('strokes still go out when NetInfo says offline and the socket is healthy', async ({ host }) => {
  const device = await host.openCanvas();
  await device.page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    navigator.connection.dispatchEvent(new Event('change'));
  });
  await expect(device.getText(BANNER_TEXT)).toBeVisible();

  await device.drawLine([200, 500], [800, 500]);

  await expect.poll(host.fetchStrokes).toHaveLength(1);
});

test('the queue survives a lapsed token and is sent after signing in again', async ({ openDevice, server }) => {
  const device = await openDevice();
  await signInThroughPopup(device.page, 'Lena');
  await device.tapControls('Create room');
  await device.waitForCanvas();
  await drawOffline(device, [500]);
  const userIdSql = "(select id from users where display_name = 'Lena')";
  await server.runSql(`update sessions set last_used_at = now() - interval '91 days' where user_id = ${userIdSql}`);
  await server.restart();

  await device.page.context().setOffline(false);
  await signInThroughPopup(device.page, 'Lena');

  await expect
    .poll(() =>
      server.runSql(`select id from strokes where seat_id in (select id from seats where user_id = ${userIdSql})`),
    )
    .toHaveLength(1);
});

test('signing out warns about unsent strokes', async ({ host }) => {
  const device = await host.openCanvas();
  await drawOffline(device, [500]);

  await device.tapControls('Leave', 'Keep my seat', 'Sign out');

  await expect(device.getControl('Sign out anyway')).toBeVisible();
});

test('redo survives a reload', async ({ host }) => {
  await host.storeLine(500);
  const device = await host.openCanvas();
  await device.tapControls('Undo');
  await expect.poll(host.fetchStrokes).toMatchObject([{ status: 'undone' }]);

  await device.page.reload();
  await device.tapControls('Redo');

  await device.expectColor([500, 500], SEEDED_INK);
});
