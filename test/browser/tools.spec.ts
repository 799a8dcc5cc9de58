import { BRUSHES } from '@halfsies/shared';
import { expect, PAPER, SEEDED_INK, test } from './support/fixtures';

const NEON_GROUND = '#332E4D';

test('every brush in the sheet draws with that brush', async ({ host }) => {
  const device = await host.openCanvas();

  for (const brush of BRUSHES) {
    await device.tapControls('Brush', brush[0].toUpperCase() + brush.slice(1));
    await device.tapCanvas([500, 300]);
  }

  await expect.poll(async () => (await host.fetchStrokes()).map((stroke) => stroke.brush)).toEqual(BRUSHES);
});

test('neon explains itself, dims the zone, and undo restores it', async ({ host }) => {
  const device = await host.openCanvas();

  await device.tapControls('Brush', 'Neon');
  await expect(device.page.getByText('Neon dims your half')).toBeVisible();
  await device.tapCanvas([500, 300]);
  await device.expectColor([200, 600], NEON_GROUND);
  await device.tapControls('Undo');

  await device.expectColor([200, 600], PAPER);
});

test('the grid button reaches every grid and then none', async ({ host }) => {
  const device = await host.openCanvas();
  const listGroundColors = () => device.listColors({ x: 200, y: 200, width: 300, height: 300 });

  for (const label of ['Square', 'Dot', 'Isometric']) {
    await device.tapControls('Grid');
    await expect(device.getControl(`Grid: ${label}`)).toBeVisible();
    await expect.poll(listGroundColors).not.toHaveLength(1);
  }
  await device.tapControls('Grid');

  await expect.poll(listGroundColors).toEqual([PAPER]);
});

test('brush, size, color, stabilizer and grid are remembered', async ({ host }) => {
  const device = await host.openCanvas();
  await device.tapControls('Brush', 'Spray', 'Color', '#2FB457', 'Stabilizer', 'Grid');
  await device.getControl('Size').press('ArrowRight');

  await device.page.reload();

  for (const name of ['Brush: Spray', 'Color: #2FB457', 'Stabilizer: High', 'Grid: Square']) {
    await expect(device.getControl(name)).toBeVisible();
  }
  await expect(device.getText('17 px')).toBeVisible();
});

test('dragging the size slider past its end sets 64 px', async ({ host }) => {
  const device = await host.openCanvas();
  const { x, y, width } = await device.getControl('Size').boundingBox();

  await device.dispatchTouch('touchStart', { x: x + 50, y: y + 20 });
  for (const offset of [100, width + 10, width + 20])
    await device.dispatchTouch('touchMove', { x: x + offset, y: y + 20 });
  await device.liftFingers();

  await expect(device.getText('64 px')).toBeVisible();
});

test.describe('keyboard', () => {
  test('undoes and redoes', async ({ host }) => {
    await host.storeLine(500);
    const device = await host.openCanvas();
    await device.expectColor([500, 500], SEEDED_INK);

    await device.page.keyboard.press('ControlOrMeta+z');
    await device.expectColor([500, 500], PAPER);
    await device.page.keyboard.press('ControlOrMeta+Shift+z');
    await device.expectColor([500, 500], SEEDED_INK);
  });

  test('changes the size', async ({ host }) => {
    const device = await host.openCanvas();

    await device.page.keyboard.type(']]][');

    await expect(device.getText('20 px')).toBeVisible();
  });

  test('toggles the eraser', async ({ host }) => {
    const device = await host.openCanvas();

    await device.page.keyboard.press('e');
    await expect(device.getControl('Brush: Eraser')).toBeVisible();
    await device.page.keyboard.press('e');
    await expect(device.getControl('Brush: Marker')).toBeVisible();
  });

  test('types into the hex field without triggering shortcuts', async ({ host }) => {
    const device = await host.openCanvas();
    await device.tapControls('Color');

    await device.getControl('Hex color').clear();
    await device.getControl('Hex color').pressSequentially('ee00ee');

    await expect(device.getControl('Hex color')).toHaveValue('ee00ee');
  });

  test('closes a sheet with Escape', async ({ host }) => {
    const device = await host.openCanvas();
    await device.tapControls('Brush');
    await expect(device.page.getByRole('dialog')).toBeVisible();

    await device.page.keyboard.press('Escape');

    await expect(device.page.getByRole('dialog')).toBeHidden();
  });

  test('shows the focused control', async ({ host }) => {
    const device = await host.openCanvas();

    await device.page.keyboard.press('Tab');

    await expect(device.getControl('Leave')).toHaveCSS('outline', 'rgb(255, 210, 63) solid 2px');
  });
});
