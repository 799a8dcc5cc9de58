import { ROOM_CODE_PATTERN } from '@halfsies/shared';
import { downloadPng } from './support/downloads';
import { DEFAULT_INK, expect, PAPER, SEEDED_INK, test } from './support/fixtures';
import { listColors, readPixelColor } from './support/pixels';
import { signInThroughPopup } from './support/session';

test('acceptance 1: create a room', async ({ openDevice, server }) => {
  const device = await openDevice();
  await signInThroughPopup(device.page, 'Noor');

  await device.tapControls('Create room');

  await expect(device.getText('Waiting for partner – share code')).toBeVisible();
  const code = await device.getControl('Copy code').innerText();
  expect(code).toMatch(ROOM_CODE_PATTERN);
  expect(await server.runSql('select status from rooms where code = $1', [code])).toEqual([{ status: 'waiting' }]);
});

test('acceptance 2: join with a code', async ({ host, openDevice, server }) => {
  const hostDevice = await host.openCanvas();
  const user = await server.signIn('Ben');
  const guestDevice = await openDevice({ user });

  await guestDevice.getControl('Room code').fill(`  ${host.room.code.toUpperCase()} `);
  await guestDevice.tapControls('Join');

  await expect(guestDevice.getText('Ada')).toBeVisible();
  await expect(hostDevice.getText('Ben')).toBeVisible();
  expect(await user.joinRoom(host.room.code)).toMatchObject({ zone: 'right', status: 'active' });
});

test('acceptance 3: room full', async ({ guest, openDevice, server }) => {
  const device = await openDevice({ user: await server.signIn('Cleo') });

  await device.getControl('Room code').fill(guest.room.code);
  await device.tapControls('Join');

  await expect(device.getText('Room is full')).toBeVisible();
  const { members } = await guest.user.joinRoom(guest.room.code);
  expect(members.map((member) => member.displayName)).toEqual(['Ada', 'Ben']);
});

test('acceptance 4: live strokes', async ({ host, guest }) => {
  const [author, viewer] = await Promise.all([host.openCanvas(), guest.openCanvas()]);
  await viewer.showBothHalves();

  await author.pressAt([100, 500]);
  await author.moveTo([400, 500]);
  await viewer.expectColor([250, 500], DEFAULT_INK);
  await viewer.expectColor([650, 500], PAPER);
  await author.moveTo([800, 500]);
  await viewer.expectColor([650, 500], DEFAULT_INK);
  await author.liftFingers();

  await expect(viewer.getText('Drawing with Marker')).toBeHidden();
  expect(await guest.fetchStrokes()).toMatchObject([{ brush: 'marker', status: 'done' }]);
});

test('acceptance 5: zone clamp', async ({ guest }) => {
  const device = await guest.openCanvas();
  await device.showBothHalves();

  await device.drawLine([1500, 500], [500, 500]);

  await expect(device.getText('Draw in your half')).toBeVisible();
  await device.expectColor([1030, 500], DEFAULT_INK);
  expect(await device.listColors({ x: 400, y: 400, width: 590, height: 200 })).toEqual([PAPER]);
});

test('acceptance 6: own-only undo and redo', async ({ host, guest }) => {
  const [author, viewer] = await Promise.all([host.openCanvas(), guest.openCanvas()]);
  for (const y of [300, 600]) {
    await author.drawLine([200, y], [800, y]);
    await viewer.drawLine([1200, y], [1800, y]);
  }

  await author.tapControls('Undo', 'Undo');
  await author.expectColor([500, 300], PAPER);
  await author.tapControls('Redo');

  for (const device of [author, viewer]) {
    await device.showBothHalves();
    await device.expectColor([500, 300], DEFAULT_INK);
    await device.expectColor([500, 600], PAPER);
    await device.expectColor([1500, 300], DEFAULT_INK);
    await device.expectColor([1500, 600], DEFAULT_INK);
  }
});

test('acceptance 7: hex validation', async ({ host }) => {
  const device = await host.openCanvas();
  await device.tapControls('Color');

  await device.getControl('Hex color').fill('12FG45');
  await expect(device.getText('Use 6 digits, 0–9 and A–F')).toBeVisible();
  await expect(device.getControl('Hex color')).toHaveCSS('color', 'rgb(255, 107, 94)');
  await expect(device.getControl('Apply')).toBeDisabled();

  await device.getControl('Hex color').fill('#1a2b3c');
  await device.tapControls('Apply');
  await expect(device.getControl('Color: #1A2B3C').locator('div')).toHaveCSS('background-color', 'rgb(26, 43, 60)');
});

test('acceptance 8: saved-color limit', async ({ host }) => {
  for (let index = 10; index < 34; index++) await host.user.request('POST', '/me/colors', { hex: `#0000${index}` });
  const device = await host.openCanvas();

  await device.tapControls('Color', 'Save color');

  await expect(device.getText('Limit 24 saved colors')).toBeInViewport();
  await expect(device.getText('24 / 24')).toBeVisible();
});

test('acceptance 9: HD export', async ({ host }) => {
  await host.storeLine(300);
  const device = await host.openCanvas();
  await device.tapControls('Grid', 'Export', 'HD 2x');

  const image = await downloadPng(device);

  expect([image.width, image.height]).toEqual([4000, 2800]);
  expect(readPixelColor(image, 1000, 600)).toBe(SEEDED_INK);
  expect(listColors(image, { x: 1800, y: 1000, width: 400, height: 200 })).toEqual([PAPER]);
});

test('acceptance 10: offline queue', async ({ host, guest }) => {
  const [author, viewer] = await Promise.all([host.openCanvas(), guest.openCanvas()]);
  const banner = author.getText('Offline – strokes will sync when connected');
  await viewer.showBothHalves();

  await author.page.context().setOffline(true);
  await expect(banner).toBeVisible();
  for (const y of [200, 400, 600]) await author.drawLine([200, y], [800, y]);
  expect(await guest.fetchStrokes()).toEqual([]);
  await author.page.context().setOffline(false);

  await expect(banner).toBeHidden();
  for (const y of [200, 400, 600]) await viewer.expectColor([500, y], DEFAULT_INK);
  expect((await guest.fetchStrokes()).map((stroke) => stroke.points[1])).toEqual([200, 400, 600]);
});

test('acceptance 11: invite link', async ({ host, openDevice }) => {
  const device = await openDevice({ path: `/room/${host.room.code}`, zone: 'right' });

  await signInThroughPopup(device.page, 'Ines');

  await expect(device.getText('Ines (you)')).toBeVisible();
  await device.drawLine([1200, 300], [1800, 300]);
  await expect.poll(host.fetchStrokes).toMatchObject([{ zone: 'right' }]);
});
