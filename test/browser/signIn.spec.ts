import { expect, test } from './support/fixtures';
import { openSignInPopup, routeGoogleToProvider, signInThroughPopup } from './support/session';

const FAILURE_MESSAGE = 'Sign-in failed, try again';

test('a new user sees their name and an empty room list, also after a reload', async ({ openDevice }) => {
  const device = await openDevice();
  await signInThroughPopup(device.page, 'Sam');
  await expect(device.getText('Sam')).toBeVisible();

  await device.page.reload();

  await expect(device.getText('Sam')).toBeVisible();
  await expect(device.getText('No rooms yet')).toBeVisible();
});

for (const [name, dismissPopup] of Object.entries({
  declining: (popup) => popup.getByRole('button', { name: 'Cancel' }).click({ noWaitAfter: true }),
  'closing the popup': (popup) => popup.close(),
})) {
  test(`${name} stays on Sign-in without an error`, async ({ openDevice }) => {
    const device = await openDevice();

    await dismissPopup(await openSignInPopup(device.page));

    await expect(device.getControl('Continue with Google')).toBeEnabled();
    await expect(device.getText(FAILURE_MESSAGE)).toBeHidden();
  });
}

for (const [name, handleRoute] of Object.entries({
  'an unreachable': (route) => route.abort(),
  'a silent': () => {},
})) {
  test(`${name} server fails the sign-in`, async ({ openDevice }) => {
    const device = await openDevice();
    await device.page.route('**/auth/google', handleRoute);

    await signInThroughPopup(device.page, 'Sam');

    await expect(device.getText(FAILURE_MESSAGE)).toBeVisible();
  });
}

test('the return route leads to Sign-in when no sign-in is pending', async ({ openDevice }) => {
  const device = await openDevice({ path: '/auth/return#id_token=stale&state=stale' });

  await expect(device.getControl('Continue with Google')).toBeEnabled();
});

test('Back from a room that was opened by an invite while signed out leads Home', async ({ host, openDevice }) => {
  const device = await openDevice({ path: `/room/${host.room.code}` });
  await signInThroughPopup(device.page, 'Omar');
  await device.waitForCanvas();

  await device.page.goBack();

  await expect(device.getControl('Create room')).toBeVisible();
});

test('Privacy opens without signing in', async ({ openDevice }) => {
  const device = await openDevice();

  await device.tapControls('Privacy');

  await expect(device.getText('What we keep')).toBeVisible();
});

test('Sign-in does not download CanvasKit', async ({ openDevice }) => {
  const device = await openDevice();
  await expect(device.getControl('Continue with Google')).toBeVisible();

  const urls = await device.page.evaluate(() => performance.getEntriesByType('resource').map((entry) => entry.name));

  expect(urls.filter((url) => url.endsWith('.wasm'))).toEqual([]);
});

test('the next user does not join the room that was open when a session ended', async ({ host, server }) => {
  const device = await host.openCanvas();
  await routeGoogleToProvider(device.page.context(), server.url);
  await host.user.request('POST', '/auth/sign-out');

  await signInThroughPopup(device.page, 'Pia');

  await expect(device.getText('No rooms yet')).toBeVisible();
});

test('an invite that is opened with a lapsed token continues after sign-in', async ({ host, openDevice, server }) => {
  const user = await server.signIn('Ravi');
  await user.request('POST', '/auth/sign-out');
  const device = await openDevice({ user, path: `/room/${host.room.code}` });
  await routeGoogleToProvider(device.page.context(), server.url);

  await signInThroughPopup(device.page, 'Ravi');

  await expect(device.getText('Ravi (you)')).toBeVisible();
});
