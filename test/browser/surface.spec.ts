import { createHash } from 'node:crypto';
import { DEFAULT_INK, expect, SEEDED_INK, test } from './support/fixtures';

/** Does what a browser does when it is short of graphics memory. */
function discardAndRestoreCanvas({ page }) {
  return page.locator('canvas').evaluate((canvas) => {
    canvas.getContext('2d').reset();
    canvas.dispatchEvent(new Event('contextrestored'));
  });
}

async function hashCanvas({ page }) {
  const uri = await page.locator('canvas').evaluate((canvas) => canvas.toDataURL());
  return createHash('sha256').update(uri).digest('hex');
}

test('the picture returns after the browser discards and restores the canvas', async ({ host }) => {
  await host.storeLine(500);
  const device = await host.openCanvas();
  await device.expectColor([500, 500], SEEDED_INK);

  await discardAndRestoreCanvas(device);

  await device.expectColor([500, 500], SEEDED_INK);
});

test('repainting only what changed gives the pixels of a whole frame', async ({ host, guest }) => {
  const device = await host.openCanvas();
  await device.tapControls('Grid');
  await guest.storeLine(500, { brush: 'airbrush' });
  await device.drawLine([100, 100], [900, 900]);
  await device.drawLine([900, 100], [100, 900]);
  await device.expectColor([300, 700], DEFAULT_INK);
  await device.tapControls('Undo');
  await expect.poll(() => device.listColors({ x: 280, y: 680, width: 40, height: 40 })).not.toContain(DEFAULT_INK);
  const incrementalHash = await hashCanvas(device);

  await discardAndRestoreCanvas(device);

  expect(await hashCanvas(device)).toBe(incrementalHash);
});

test('the screen blends a highlighter with the paper at 0.35', async ({ host }) => {
  await host.storeLine(500, { brush: 'highlighter', color: '#FF0000' });

  const device = await host.openCanvas();

  await device.expectColor([400, 500], '#FFA6A6');
});
