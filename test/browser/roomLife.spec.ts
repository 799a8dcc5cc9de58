import { createLineDraft, expect, PAPER, SEEDED_INK, test } from './support/fixtures';

test('keeping the seat returns Home, from where the room opens again', async ({ guest }) => {
  const device = await guest.openCanvas();

  await device.tapControls('Leave', 'Keep my seat', guest.room.code);

  await expect(device.getText('Ben (you)')).toBeVisible();
});

test('a guest who leaves for good becomes "Former artist" and the room waits again', async ({ host, guest }) => {
  await guest.storeLine(300);
  const [hostDevice, guestDevice] = await Promise.all([host.openCanvas(), guest.openCanvas()]);

  await guestDevice.tapControls('Leave', 'Leave for good');

  await expect(guestDevice.getText('No rooms yet')).toBeVisible();
  await expect(hostDevice.getText('Former artist')).toBeVisible();
  await expect(hostDevice.getText('Waiting for partner – share code')).toBeVisible();
  await hostDevice.expectColor([1500, 300], SEEDED_INK, 'overview');
});

test('a new guest can erase over the former guest’s strokes but not undo them', async ({
  guest,
  server,
  createMember,
}) => {
  await guest.storeLine(300);
  await guest.user.request('DELETE', `/rooms/${guest.room.code}/members/right`);
  const user = await server.signIn('Cleo');
  const device = await createMember(user, await user.joinRoom(guest.room.code)).openCanvas();
  await device.expectColor([1500, 300], SEEDED_INK);
  await expect(device.getControl('Undo')).toBeDisabled();

  await device.tapControls('Brush', 'Eraser');
  await device.drawLine([1500, 200], [1500, 400]);

  await device.expectColor([1500, 300], PAPER);
});

test('the host removes a guest, who is out at once and cannot come back', async ({ host, guest }) => {
  const [hostDevice, guestDevice] = await Promise.all([host.openCanvas(), guest.openCanvas()]);

  await hostDevice.tapControls('Remove Ben', 'Remove guest');

  await expect(guestDevice.getText('The host removed you from this room')).toBeVisible();
  await guestDevice.page.reload();
  await expect(guestDevice.getText('The host removed you from this room')).toBeVisible();
  await expect(hostDevice.getText('Waiting for partner – share code')).toBeVisible();
});

test('a closed room can be viewed and not drawn in', async ({ host, server }) => {
  await host.storeLine(300);
  await server.runSql("update rooms set last_active_at = now() - interval '31 days' where code = $1", [host.room.code]);
  const device = await host.openCanvas();

  await device.drawLine([200, 600], [800, 600]);

  await device.expectColor([500, 300], SEEDED_INK);
  await device.expectColor([500, 600], PAPER);
  await expect(device.getText('This room is closed. You can still view and export the picture.')).toBeVisible();
});

test('the partner’s arrival is announced', async ({ host, guest }) => {
  const device = await host.openCanvas();
  await expect(device.getText('Offline')).toBeVisible();

  await guest.sendEvent('room:join', { code: guest.room.code });

  await expect(device.getText('Ben is here')).toBeVisible();
});

test('the partner shows as offline as soon as they leave the room', async ({ host, guest }) => {
  await guest.sendEvent('room:join', { code: guest.room.code });
  const device = await host.openCanvas();
  await expect(device.getText('Online')).toBeVisible();

  await guest.sendEvent('room:leave', {});

  await expect(device.getText('Offline')).toBeVisible({ timeout: 10_000 });
});

test('the partner’s pen and brush show while they draw', async ({ host, guest }) => {
  const device = await host.openCanvas();
  await guest.sendEvent('room:join', { code: guest.room.code });

  await guest.sendEvent('stroke:start', createLineDraft(guest.room, 300, { brush: 'neon', points: [1100, 300, 0] }));

  await expect(device.getText('Drawing with Neon')).toBeVisible();
  const penOutlineColor = '#0B0812';
  for (const region of ['view', 'overview']) {
    const listTipColors = () => device.listColors({ x: 1020, y: 220, width: 160, height: 160 }, region);
    await expect.poll(listTipColors).toEqual(expect.arrayContaining([penOutlineColor, SEEDED_INK]));
  }
});
