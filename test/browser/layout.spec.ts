import { expect, test } from './support/fixtures';

test('a short name is not truncated over the partner’s strip', async ({ host, guest }) => {
  await guest.user.request('PATCH', '/me', { displayName: 'Theodore' });
  const device = await host.openCanvas();

  const readOverflowWidths = () =>
    device.page
      .getByText('Theodore', { exact: true })
      .evaluateAll((tags) => tags.map((tag) => tag.scrollWidth - tag.clientWidth));

  await expect.poll(readOverflowWidths).toEqual([0, 0]);
});

test('every brush is in view on a phone held sideways', async ({ host }) => {
  const device = await host.openCanvas({ viewport: { width: 844, height: 390 } });

  await device.tapControls('Brush');

  await expect(device.getControl('Eraser')).toBeInViewport({ ratio: 1 });
});
