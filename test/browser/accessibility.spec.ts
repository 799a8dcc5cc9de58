import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

async function expectNoSeriousViolation(device) {
  const { violations } = await new AxeBuilder({ page: device.page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** Checks the screen after each tap. */
async function checkScreens(device, controlNames) {
  for (const name of controlNames) {
    await device.tapControls(name);
    await test.step(`after ${name}`, () => expectNoSeriousViolation(device));
  }
}

test('axe finds nothing serious while signed out', async ({ openDevice }) => {
  const device = await openDevice({ path: '/privacy' });

  await checkScreens(device, ['Back', 'Privacy']);
});

test('axe finds nothing serious on a dead end, Home and Settings', async ({ guest, openDevice }) => {
  const device = await openDevice({ user: guest.user, path: '/room/nonexistent-room-10' });
  await expect(device.getText('No room has that code')).toBeVisible();
  await expectNoSeriousViolation(device);

  await checkScreens(device, ['Back to Home', 'Join', 'Settings', 'Delete account']);
});

test('axe finds nothing serious on Canvas and its tool sheets', async ({ host }) => {
  const device = await host.openCanvas();

  await checkScreens(device, ['Brush', 'Close', 'Color', 'Save color', 'Themes', 'Wheel', 'Eyedropper', 'Both']);
});

test('axe finds nothing serious on the room’s sheets', async ({ host, guest }) => {
  await guest.storeLine(500);
  const device = await host.openCanvas();

  await checkScreens(device, ['Export', 'Replay', 'Close', 'Remove Ben', 'Cancel', 'Leave']);
});
