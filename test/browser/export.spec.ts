import omggif from 'omggif';
import { PNG } from 'pngjs';
import { downloadFile, downloadPng } from './support/downloads';
import { DEFAULT_INK, expect, PAPER, SEEDED_INK, test } from './support/fixtures';
import { readPixelColor } from './support/pixels';

function readScaledColor(bitmap, [x, y]) {
  return readPixelColor(bitmap, (x * bitmap.width) / 2000, (y * bitmap.height) / 1400);
}

function measureColorDistance(first, second) {
  const [firstBytes, secondBytes] = [first, second].map((hex) => Buffer.from(hex.slice(1), 'hex'));
  return Math.max(...[0, 1, 2].map((index) => Math.abs(firstBytes[index] - secondBytes[index])));
}

for (const deviceScaleFactor of [1, 2, 3]) {
  test(`a standard export at pixel ratio ${deviceScaleFactor} is 2000×1400 and opaque`, async ({ host }) => {
    await host.storeLine(300);
    await host.storeLine(310, { brush: 'eraser' });
    const device = await host.openCanvas({ deviceScaleFactor });
    await device.tapControls('Export');

    const { width, height, data } = await downloadPng(device);

    expect([width, height]).toEqual([2000, 1400]);
    expect(data.every((value, index) => index % 4 !== 3 || value === 255)).toBe(true);
  });
}

test('the file is named after the room', async ({ host }) => {
  const device = await host.openCanvas();
  await device.tapControls('Export');

  const { name } = await downloadFile(device, 'Download');

  expect(name).toBe(`halfsies-${host.room.code}.png`);
});

test('wide neon in the corners and along the divider exports as it shows', async ({ host, guest }) => {
  await host.storeLine(0, { brush: 'neon', points: [0, 0, 0] });
  await host.storeLine(0, { brush: 'neon', points: [999, 0, 0, 0, 700, 50, 0, 699, 50] });
  const device = await guest.openCanvas({ viewport: { width: 1440, height: 900 } });
  await device.expectColor([500, 700], '#332E4D');
  const points = [
    [5, 5],
    [45, 10],
    [500, 700],
    [950, 700],
    [990, 1390],
    [1010, 700],
  ];
  const screenColors = [];
  for (const point of points) screenColors.push(await device.readColor(point));

  await device.tapControls('Export');
  const image = await downloadPng(device);

  const distances = points.map((point, index) =>
    measureColorDistance(readScaledColor(image, point), screenColors[index]),
  );
  expect(Math.max(...distances)).toBeLessThanOrEqual(8);
});

test('an export includes strokes that are not sent yet', async ({ host }) => {
  const device = await host.openCanvas();
  await device.page.context().setOffline(true);
  await device.drawLine([200, 500], [800, 500]);
  await device.tapControls('Export');

  expect(readPixelColor(await downloadPng(device), 500, 500)).toBe(DEFAULT_INK);
});

test.describe('replay', () => {
  const INK_POINTS = [
    [500, 300],
    [1500, 900],
  ];

  async function openReplay(host, guest) {
    await host.storeLine(300);
    await guest.storeLine(900);
    const device = await host.openCanvas();
    await device.tapControls('Export', 'Replay');
    return device;
  }

  async function readReplayColors(device) {
    const image = PNG.sync.read(await device.getControl('The picture being drawn').screenshot());
    return INK_POINTS.map((point) => readScaledColor(image, point));
  }

  test('plays both halves to the finished picture', async ({ host, guest }) => {
    const device = await openReplay(host, guest);

    await expect(device.getControl('Position')).toHaveAttribute('aria-valuenow', '100');

    await expect.poll(() => readReplayColors(device)).toEqual([SEEDED_INK, SEEDED_INK]);
  });

  test('scrubs back to the empty canvas', async ({ host, guest }) => {
    const device = await openReplay(host, guest);
    await expect(device.getControl('Play')).toBeVisible();

    await device.getControl('Position').press('Home');

    await expect.poll(() => readReplayColors(device)).toEqual([PAPER, PAPER]);
  });

  test('saves a looping GIF that runs from the empty canvas to the picture', async ({ host, guest }) => {
    const device = await openReplay(host, guest);

    const gif = new omggif.GifReader((await downloadFile(device, 'Save GIF')).bytes);

    const readFrameColors = (frameIndex) => {
      const frame = { width: gif.width, height: gif.height, data: new Uint8Array(gif.width * gif.height * 4) };
      for (let index = 0; index <= frameIndex; index++) gif.decodeAndBlitFrameRGBA(index, frame.data);
      return INK_POINTS.map((point) => readScaledColor(frame, point));
    };
    expect(gif.loopCount()).toBe(0);
    expect(readFrameColors(0)).toEqual([PAPER, PAPER]);
    expect(readFrameColors(gif.numFrames() - 1)).toEqual([SEEDED_INK, SEEDED_INK]);
  });
});
