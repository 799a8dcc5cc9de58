import { screen, waitFor } from '@testing-library/react-native';
import { findFreePort, LOOPBACK_ADDRESS } from '../support/ports';
import { killApp, launchApp, pressButton } from './support/app';
import { drawLine, launchIntoNewRoom, OWN_ZONE_END, waitForCanvas, waitForStoredStrokes } from './support/room';

function loadDeviceStorage() {
  let storageModule;
  jest.isolateModules(() => (storageModule = jest.requireActual('../../apps/mobile/src/shared/lib/deviceStorage')));
  return storageModule.deviceStorage;
}

function countOutboxEntries(): number {
  return device.database.all("SELECT key FROM entries WHERE key LIKE '%outbox%'").length;
}

test('strokes drawn offline survive a kill and are sent in order on the next launch', async () => {
  const { user, code } = await launchIntoNewRoom();
  await launchApp({ services: { serverUrl: `http://${LOOPBACK_ADDRESS}:${await findFreePort()}` } });
  await pressButton(new RegExp(`^${code}`));
  await waitForCanvas(code);
  await screen.findByText('Offline – strokes will sync when connected');
  for (const x of [50, 100, 150]) drawLine({ x, y: 400 }, OWN_ZONE_END);
  await waitFor(() => expect(countOutboxEntries()).toBe(3));

  await launchApp();

  const startXs = (await waitForStoredStrokes(user, code, 3)).map(({ points }) => points[0]);
  expect(startXs).toEqual(startXs.toSorted((first, second) => first - second));
  await waitFor(() => expect(countOutboxEntries()).toBe(0));
});

describe('the SQLite storage', () => {
  test('keeps a 10 MB value across a restart', async () => {
    const value = '0123456789'.repeat(1_000_000);
    await loadDeviceStorage().writeEntries([['key', value]]);

    await killApp();

    expect((await loadDeviceStorage().getItem('key')) === value).toBe(true);
  });

  test('applies none of a batch that fails', async () => {
    const storage = loadDeviceStorage();

    await expect(
      storage.writeEntries([
        ['valid', 'value'],
        [null, 'value'],
      ]),
    ).rejects.toMatchObject({
      message: expect.stringContaining('NOT NULL'),
    });

    expect(await storage.getItem('valid')).toBeNull();
  });

  test('applies concurrent writes in call order', async () => {
    const storage = loadDeviceStorage();

    await Promise.all(['first', null, 'last'].map((value) => storage.writeEntries([['key', value]])));

    expect(await storage.getItem('key')).toBe('last');
  });

  test('treats SQL wildcards in a prefix as text', async () => {
    const storage = loadDeviceStorage();
    await storage.writeEntries([
      ['a%/1', 'deleted'],
      ['ab/1', 'kept'],
    ]);

    await storage.deleteByPrefix('a%/');

    expect(await storage.getEntries('a')).toEqual([['ab/1', 'kept']]);
  });
});
