import { DEFAULT_INK, expect, PAPER, SEEDED_INK, test } from './support/fixtures';

/** Spreads two fingers around `center` to `factor` times their distance. The second finger lands late. */
async function pinchOut(device, center, factor) {
  const { x, y } = await device.toScreenPoint(center);
  const createFingers = (radius) => [
    { x: x - radius, y },
    { x: x + radius, y },
  ];
  await device.dispatchTouch('touchStart', createFingers(20)[0]);
  await device.page.waitForTimeout(80);
  await device.dispatchTouch('touchStart', ...createFingers(20));
  await device.dispatchTouch('touchMove', ...createFingers(20 * factor));
  await device.liftFingers();
}

async function dispatchPen(device, type, point) {
  const position = await device.toScreenPoint(point);
  const buttons = type === 'mouseReleased' ? 0 : 1;
  await device.cdp.send('Input.dispatchMouseEvent', {
    type,
    ...position,
    button: 'left',
    buttons,
    clickCount: 1,
    pointerType: 'pen',
  });
}

test('two taps leave two separate marks', async ({ host }) => {
  const device = await host.openCanvas();

  await device.tapCanvas([300, 500]);
  await device.tapCanvas([700, 500]);

  await device.expectColor([300, 500], DEFAULT_INK);
  await device.expectColor([700, 500], DEFAULT_INK);
  await device.expectColor([500, 500], PAPER);
});

test('a name tag lets touches through', async ({ host }) => {
  const device = await host.openCanvas();

  await device.drawLine([100, 30], [100, 400]);

  await device.expectColor([100, 200], DEFAULT_INK);
});

test('a pinch with a late second finger leaves no ink and keeps redo', async ({ host }) => {
  await host.storeLine(300);
  const device = await host.openCanvas();
  await device.tapControls('Undo');

  await pinchOut(device, [500, 700], 2);
  await device.tapControls('Redo');

  await expect.poll(host.fetchStrokes).toMatchObject([{ status: 'done', color: SEEDED_INK, rev: 3 }]);
});

test('a pinch zooms around the fingers, and the view is then drawn sharp', async ({ host }) => {
  await host.storeLine(500, { size: 16 });
  const device = await host.openCanvas();

  await pinchOut(device, [500, 500], 7);

  // Positions are those of the view before the pinch, where the line is now seven times as thick.
  await device.expectColor([500, 540], SEEDED_INK);
  const countEdgeColors = async () => (await device.listColors({ x: 700, y: 500, width: 7, height: 150 })).length;
  await expect.poll(countEdgeColors).toBeLessThanOrEqual(3);
});

test('Ctrl and the wheel zoom around the pointer', async ({ host }) => {
  await host.storeLine(500);
  const device = await host.openCanvas({ viewport: { width: 1000, height: 700 }, isMobile: false });
  const { x, y } = await device.toScreenPoint([500, 500]);
  await device.page.mouse.move(x, y);

  await device.page.keyboard.down('Control');
  for (let notch = 0; notch < 5; notch++) await device.page.mouse.wheel(0, -100);

  await device.expectColor([500, 580], SEEDED_INK);
  await expect(device.getControl('Both')).toBeVisible();
});

test('a touch that the system takes over leaves no ink', async ({ host }) => {
  const device = await host.openCanvas();
  await device.pressAt([10, 500]);
  await device.expectColor([10, 500], DEFAULT_INK);

  await device.dispatchTouch('touchCancel');

  await device.expectColor([10, 500], PAPER);
  await expect(device.getControl('Undo')).toBeDisabled();
});

for (const order of ['before', 'after']) {
  test(`a palm that lands ${order} the stylus does nothing`, async ({ host }) => {
    const device = await host.openCanvas();

    if (order === 'before') await device.pressAt([700, 1000]);
    await dispatchPen(device, 'mousePressed', [200, 300]);
    await dispatchPen(device, 'mouseMoved', [210, 300]);
    if (order === 'after') await device.pressAt([700, 1000]);
    await device.moveTo([800, 1100]);
    await dispatchPen(device, 'mouseMoved', [800, 300]);
    await dispatchPen(device, 'mouseReleased', [800, 300]);
    await device.liftFingers();

    await device.expectColor([600, 300], DEFAULT_INK);
    await device.expectColor([700, 1000], PAPER);
    await expect.poll(host.fetchStrokes).toHaveLength(1);
  });
}

test('tapping the overview looks elsewhere', async ({ host, guest }) => {
  await guest.storeLine(500);
  const device = await host.openCanvas();

  await device.dispatchTouch('touchStart', await device.toScreenPoint([1800, 700], 'overview'));
  await device.liftFingers();

  // The view has moved 800 canvas pixels to the right.
  await device.expectColor([700, 500], SEEDED_INK);
});

test('rotation keeps the picture and the view', async ({ host }) => {
  await host.storeLine(500);
  const device = await host.openCanvas();
  await device.showBothHalves();

  await device.page.setViewportSize({ width: 844, height: 390 });
  await device.expectColor([500, 500], SEEDED_INK);
  await device.page.setViewportSize({ width: 390, height: 844 });

  await device.expectColor([500, 500], SEEDED_INK);
  await expect(device.getControl('Both')).toBeChecked();
});

test('a touch that starts in the partner’s half is ignored, with the hint', async ({ host }) => {
  const device = await host.openCanvas();

  await device.drawLine([1100, 500], [500, 500]);

  await expect(device.getText('Draw in your half')).toBeVisible();
  await expect(device.getControl('Undo')).toBeDisabled();
});

test('a tap right after a fast stroke reaches its button', async ({ host }) => {
  const device = await host.openCanvas();
  const startSeconds = Date.now() / 1000;
  const events = ['touchStart', 'touchMove', 'touchMove', 'touchMove', 'touchMove', 'touchEnd'].map((type, index) => ({
    type,
    timestamp: startSeconds + index / 60,
    touchPoints: type === 'touchEnd' ? [] : [{ x: 60 + index * 50, y: 450 }],
  }));

  await Promise.all(events.map((event) => device.cdp.send('Input.dispatchTouchEvent', event)));
  await device.tapControls('Grid');

  await expect(device.getControl('Grid: Square')).toBeVisible();
});
