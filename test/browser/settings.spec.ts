import { expect, SEEDED_INK, test } from './support/fixtures';

function readDeviceStorage(device) {
  return device.page.context().storageState({ indexedDB: true }).then(JSON.stringify);
}

test('the stabilizer and grid in Settings are the ones on Canvas', async ({ host, openDevice }) => {
  const device = await openDevice({ user: host.user });

  await device.tapControls('Settings', 'Low', 'Isometric', 'Back', host.room.code);

  await expect(device.getControl('Stabilizer: Low')).toBeVisible();
  await expect(device.getControl('Grid: Isometric')).toBeVisible();
});

for (const control of ['Save', 'Back']) {
  test(`a new name reaches the partner as text after ${control}`, async ({ host, guest, openDevice }) => {
    const partnerDevice = await guest.openCanvas();
    const device = await openDevice({ user: host.user, path: '/settings' });

    await device.getControl('Display name').fill('<b>Ada</b> 🎨');
    await device.tapControls(control);

    await expect(partnerDevice.getText('<b>Ada</b> 🎨')).toBeVisible();
  });
}

test('an empty name is refused with the reason', async ({ host, openDevice }) => {
  const device = await openDevice({ user: host.user, path: '/settings' });

  await device.getControl('Display name').fill('   ');

  await expect(device.getText('Enter a name')).toBeVisible();
  await expect(device.getControl('Save')).toBeHidden();
});

test('deleting the account shows "Former artist" to the partner and keeps the strokes', async ({
  host,
  guest,
  openDevice,
}) => {
  await host.storeLine(700);
  const partnerDevice = await guest.openCanvas();
  const device = await openDevice({ user: host.user, path: '/settings' });

  await device.tapControls('Delete account', 'Delete forever');

  await expect(device.getControl('Continue with Google')).toBeVisible();
  await expect(partnerDevice.getText('Former artist')).toBeVisible();
  await partnerDevice.expectColor([500, 700], SEEDED_INK, 'overview');
});

test('signing out revokes the token', async ({ host, openDevice }) => {
  const device = await openDevice({ user: host.user });

  await device.tapControls('Sign out');

  await expect(device.getControl('Continue with Google')).toBeVisible();
  await expect.poll(() => host.user.request('GET', '/me')).toMatchObject({ status: 401 });
});

test('signing out offline signs out the other tabs too', async ({ host, openDevice, server }) => {
  const device = await openDevice({ user: host.user });
  const otherPage = await device.page.context().newPage();
  await otherPage.goto(server.url);
  await expect(otherPage.getByLabel('Create room')).toBeVisible();
  await device.page.context().setOffline(true);

  await device.tapControls('Sign out');

  await expect(otherPage.getByLabel('Continue with Google')).toBeVisible();
});

test('signing out leaves nothing of the account on the device', async ({ host }) => {
  const device = await host.openCanvas();
  await device.drawLine([200, 500], [800, 500]);
  await device.tapControls('Leave');
  await expect(device.getControl('Leave for good')).toBeEnabled();
  expect(await readDeviceStorage(device)).toContain(host.room.code);

  await device.tapControls('Keep my seat', 'Sign out');

  await expect(device.getControl('Continue with Google')).toBeVisible();
  expect(await readDeviceStorage(device)).not.toMatch(new RegExp(`${host.room.code}|${host.user.id}`));
});

test('preferences in format version 1 open whole', async ({ host, openDevice }) => {
  const device = await openDevice({ user: host.user, path: '/privacy' });
  const stored =
    '{"version":1,"state":{"brush":"pencil","size":5,"color":"#12705A","stabilizer":"low","gridType":"dot","gridSpacing":32}}';
  await device.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`halfsies.preferences.${host.user.id}`, stored],
  );

  await device.tapControls('Back', host.room.code);

  for (const name of ['Brush: Pencil', 'Color: #12705A', 'Stabilizer: Low', 'Grid: Dot']) {
    await expect(device.getControl(name)).toBeVisible();
  }
});
