import { DEFAULT_INK, expect, SEEDED_INK, test } from './support/fixtures';
import { Device } from './support/Device';
import { blockApi } from './support/network';

const STROKE_PAGE_PATTERN = /\/strokes\?/;

/** Leaves a stroke in the outbox through a second tab that cannot reach the server. */
async function drawInOtherTab(device) {
  const context = device.page.context();
  const page = await context.newPage();
  await blockApi(page);
  await page.goto(device.page.url());
  const otherTab = new Device(page, await context.newCDPSession(page), 'left');
  await otherTab.waitForCanvas();
  await otherTab.drawLine([200, 500], [800, 500]);
  await otherTab.expectColor([790, 500], DEFAULT_INK);
  await page.close();
}

async function openWithoutServer(member) {
  const device = await member.openCanvas();
  await blockApi(device.page);
  await device.page.reload();
  await device.waitForCanvas();
  return device;
}

/** Opens a room with one stored stroke, which the device fails to fetch. */
async function openWithFailingPages(member, openDevice) {
  const device = await openDevice({ user: member.user });
  await device.page.route(STROKE_PAGE_PATTERN, (route) => route.abort());
  await member.storeLine(500);
  await device.tapControls(member.room.code);
  return device;
}

test('signing out warns about another tab’s unsent stroke', async ({ host }) => {
  const device = await openWithoutServer(host);
  await drawInOtherTab(device);

  await device.tapControls('Leave', 'Keep my seat', 'Sign out');

  await expect(device.getControl('Sign out anyway')).toBeVisible();
});

test('leaving for good waits for another tab’s unsent stroke', async ({ host }) => {
  const device = await openWithoutServer(host);
  await drawInOtherTab(device);

  await device.tapControls('Leave', 'Leave for good');

  await expect(device.getText('You can leave for good once your last strokes have been sent.')).toBeVisible();
});

test('a failing catch-up says so and is retried', async ({ host, openDevice }) => {
  const device = await openWithFailingPages(host, openDevice);
  await expect(device.getControl('Loading failed – trying again')).toBeVisible();

  await device.page.unroute(STROKE_PAGE_PATTERN);

  await device.expectColor([500, 500], SEEDED_INK);
});

test('export names missing strokes and can continue without them', async ({ host, openDevice }) => {
  const device = await openWithFailingPages(host, openDevice);

  await device.tapControls('Export', 'Continue without them');

  await expect(device.getControl('Download')).toBeVisible();
});
