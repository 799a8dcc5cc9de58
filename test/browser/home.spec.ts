import { PNG } from 'pngjs';
import { DEFAULT_INK, expect, SEEDED_INK, test } from './support/fixtures';
import { blockApi } from './support/network';
import { readPixelColor } from './support/pixels';

async function readThumbnailColor(device, code, [x, y]) {
  const uri = await device.getControl(code).locator('img').getAttribute('src');
  const image = PNG.sync.read(Buffer.from(uri.split(',')[1], 'base64'));
  return readPixelColor(image, (x * image.width) / 2000, (y * image.height) / 1400);
}

for (const [text, message] of [
  ['hello', 'A code looks like blue-owl-17'],
  ['nonexistent-room-10', 'No room has that code'],
]) {
  test(`joining "${text}" shows "${message}"`, async ({ openDevice, server }) => {
    const device = await openDevice({ user: await server.signIn('Ben') });

    await device.getControl('Room code').fill(text);
    await device.tapControls('Join');

    await expect(device.getText(message)).toBeVisible();
  });
}

test('joining a closed room says that it is closed', async ({ host, openDevice, server }) => {
  await host.user.request('DELETE', `/rooms/${host.room.code}/members/left`);
  const device = await openDevice({ user: await server.signIn('Ben') });

  await device.getControl('Room code').fill(host.room.code);
  await device.getControl('Room code').press('Enter');

  await expect(device.getText('This room is closed')).toBeVisible();
});

test('a shared invite message joins the room when it is pasted as a code', async ({ host, openDevice, server }) => {
  const hostDevice = await host.openCanvas({ permissions: ['clipboard-read', 'clipboard-write'] });
  await hostDevice.tapControls('Share link');
  const message = await hostDevice.page.evaluate(() => navigator.clipboard.readText());
  const device = await openDevice({ user: await server.signIn('Ben') });

  await device.getControl('Room code').fill(message);
  await device.tapControls('Join');

  expect(message).toContain(`${server.url}/room/${host.room.code}`);
  await expect(device.getText('Ben (you)')).toBeVisible();
});

test('Copy code copies the code alone', async ({ host }) => {
  const device = await host.openCanvas({ permissions: ['clipboard-read', 'clipboard-write'] });

  await device.tapControls('Copy code');

  expect(await device.page.evaluate(() => navigator.clipboard.readText())).toBe(host.room.code);
});

test('a failed request can be retried', async ({ openDevice, server }) => {
  const device = await openDevice({ user: await server.signIn('Ada') });
  await device.page.route('**/rooms', (route) => route.abort(), { times: 1 });
  await device.tapControls('Create room');
  await expect(device.getText('Can’t reach Halfsies – check your connection')).toBeVisible();

  await device.tapControls('Retry');

  await device.waitForCanvas();
});

test('a recent room whose seat is gone says so and leaves the list', async ({ guest, openDevice }) => {
  const device = await openDevice({ user: guest.user });
  await expect(device.getText('with Ada')).toBeVisible();
  await guest.user.request('DELETE', `/rooms/${guest.room.code}/members/right`);

  await device.tapControls(guest.room.code);
  await expect(device.getText('You no longer have a seat in this room')).toBeVisible();
  await device.tapControls('Back to Home');

  await expect(device.getText('No rooms yet')).toBeVisible();
});

test('a recent room shows what the partner has drawn', async ({ host, guest, openDevice }) => {
  await guest.storeLine(700);

  const device = await openDevice({ user: host.user });

  expect(await readThumbnailColor(device, host.room.code, [1500, 700])).toBe(SEEDED_INK);
});

test('a recent room shows unsent strokes while the server is out of reach', async ({ host }) => {
  const device = await host.openCanvas();
  await blockApi(device.page);
  await device.page.reload();
  await device.getControl('Size').press('End');
  await device.drawLine([200, 500], [800, 500]);

  await device.tapControls('Leave', 'Keep my seat');

  await expect.poll(() => readThumbnailColor(device, host.room.code, [500, 500])).toBe(DEFAULT_INK);
});

test('the system’s Back leads from a room to Home and keeps the seat', async ({ guest, openDevice }) => {
  const device = await openDevice({ user: guest.user });
  await device.tapControls(guest.room.code);
  await device.waitForCanvas();

  await device.page.goBack();

  await expect(device.getText('with Ada')).toBeVisible();
});

test('a seat that was lost while the app was closed is reported on Home', async ({ host, guest, openDevice }) => {
  const device = await openDevice({ user: guest.user });
  await expect(device.getText('with Ada')).toBeVisible();
  await host.user.request('DELETE', `/rooms/${guest.room.code}/members/right`);

  await device.page.reload();

  await expect(device.getText(`You no longer have a seat in ${guest.room.code}`)).toBeVisible();
});
