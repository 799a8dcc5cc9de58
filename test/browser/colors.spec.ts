import { DEFAULT_INK, expect, SEEDED_INK, test } from './support/fixtures';

async function openColorSheet(member) {
  const device = await member.openCanvas();
  await device.tapControls('Color');
  return device;
}

test('a theme swatch applies at once and the next stroke uses it', async ({ host }) => {
  const device = await openColorSheet(host);

  await device.tapControls('Themes', '#2E8C8A');
  await device.drawLine([200, 500], [800, 500]);

  await device.expectColor([500, 500], '#2E8C8A');
});

test('the wheel keeps its hue when the saturation passes through zero', async ({ host }) => {
  const device = await openColorSheet(host);
  await device.tapControls('Wheel');

  await device.getControl('Saturation').press('Home');
  await device.getControl('Saturation').press('End');
  await device.tapControls('Apply');

  await expect(device.getControl('Color: #FF3366')).toBeVisible();
});

test('a saved color follows the account to another device', async ({ host }) => {
  const firstDevice = await openColorSheet(host);
  await firstDevice.tapControls('Save color');
  await expect(firstDevice.getText('1 / 24')).toBeVisible();

  const secondDevice = await openColorSheet(host);

  await expect(secondDevice.getControl(`Saved ${DEFAULT_INK}`)).toBeVisible();
});

for (const [name, removeColor] of Object.entries({
  'a long press': (swatch) => swatch.click({ delay: 1_500 }),
  'the Delete key': (swatch) => swatch.press('Delete'),
})) {
  test(`${name} removes a saved color`, async ({ host }) => {
    await host.user.request('POST', '/me/colors', { hex: '#123456' });
    const device = await openColorSheet(host);

    await removeColor(device.getControl('Saved #123456'));

    await expect(device.getText('0 / 24')).toBeVisible();
  });
}

test('the previous color is one tap away', async ({ host }) => {
  const device = await openColorSheet(host);
  await device.tapControls('#000000');

  await device.tapControls('Color', `Recent ${DEFAULT_INK}`);

  await expect(device.getControl(`Color: ${DEFAULT_INK}`)).toBeVisible();
});

test('the eyedropper picks a color from the partner’s half', async ({ host, guest }) => {
  await guest.storeLine(500);
  const device = await host.openCanvas();
  await device.showBothHalves();
  await device.expectColor([1500, 500], SEEDED_INK);

  await device.tapControls('Color', 'Eyedropper');
  await device.tapCanvas([1500, 500]);
  await device.drawLine([200, 500], [800, 500]);

  await device.expectColor([500, 500], SEEDED_INK);
});
